import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import { buildLine } from '../../../dev/testing/testCamera';
import { colors } from '../../constants/theme';
import { SAMPLE_INTERVAL_MS } from '../../hooks/usePegSampler';

/** Starts a session in which the recognizer returns one line for each text. */
async function startSession(...texts: string[]) {
  const services = await renderApp('PegCheck');
  services.textRecognizer.recognizeLines.mockResolvedValue(
    texts.map((text, index) => buildLine(text, 400 + index * 200)),
  );
  await pressControl('Start Peg Check');
  fireEvent(screen.getByTestId('camera-view'), 'layout', {
    nativeEvent: { layout: { x: 0, y: 0, width: 300, height: 400 } },
  });
  return services;
}

beforeEach(() => jest.setSystemTime(new Date(2023, 5, 1, 12)));

describe('outlines', () => {
  test("a Super's toy number gets a solid red outline around it", async () => {
    await startSession('HKL08-N9C0');

    expect(screen.getByTestId('outline-HKL08')).toHaveStyle({
      borderStyle: 'solid',
      borderColor: colors.superTreasureHunt,
      left: 142,
      top: 92,
    });
  });

  test("a Treasure Hunt's toy number gets a gold outline", async () => {
    jest.setSystemTime(new Date(1995, 5, 1));

    await startSession('13351');

    expect(screen.getByTestId('outline-13351')).toHaveStyle({
      borderColor: colors.treasureHunt,
    });
  });

  test('a name gets a dashed outline', async () => {
    await startSession("'82 TOYOTA SUPRA");

    expect(screen.getByTestId('outline-HKL08')).toHaveStyle({
      borderStyle: 'dashed',
    });
  });

  test.each([
    ['a toy number is below', 'HKL08', { top: 218 }],
    ['a name is above', "'82 TOYOTA SUPRA", { bottom: 208 }],
  ])('the label of %s its outline', async (_, text, expectedStyle) => {
    await startSession('', '', text);

    expect(screen.getByTestId('label-HKL08')).toHaveStyle(expectedStyle);
  });

  test('the back of the regular version gets no outline', async () => {
    await startSession('HKG87-N9C0', "'82 TOYOTA SUPRA");

    expect(screen.getByText('Nothing found yet')).toBeOnTheScreen();
  });

  test.each([2022, 2024])('in %d the 2023 list matches too', async year => {
    jest.setSystemTime(new Date(year, 5, 1));

    await startSession('HKL08');

    expect(screen.getByText('Super list · 2023')).toBeOnTheScreen();
  });
});

describe('finds', () => {
  test('remain after the card leaves the frame', async () => {
    const { textRecognizer } = await startSession('HKL08');
    textRecognizer.recognizeLines.mockResolvedValue([]);

    await advanceTime(SAMPLE_INTERVAL_MS);

    expect(screen.queryByTestId('outline-HKL08')).toBeNull();
    expect(screen.getByText('1 worth a look')).toBeOnTheScreen();
  });

  test('remain after a visit to the Verdict', async () => {
    await startSession('HKL08');

    await pressControl(/HKL08/);
    await pressControl('Back');

    expect(screen.getByText('1 worth a look')).toBeOnTheScreen();
  });

  test.each([
    ['HKL08', 1],
    ["'82 TOYOTA SUPRA", 0],
  ])('repeated samples of %s give %d haptic ticks', async (text, tickCount) => {
    const { haptics } = await startSession(text);

    await advanceTime(SAMPLE_INTERVAL_MS);

    expect(haptics.playFeedback).toHaveBeenCalledTimes(tickCount);
  });
});

describe('sampling', () => {
  test('takes one photo in each interval', async () => {
    const { camera } = await startSession();

    await advanceTime(3 * SAMPLE_INTERVAL_MS);

    expect(camera.handle.capturePhoto).toHaveBeenCalledTimes(4);
  });

  test('waits for a slow recognizer, also across a pause', async () => {
    const { camera, textRecognizer } = await startSession();
    textRecognizer.recognizeLines.mockReturnValue(new Promise(() => {}));
    await advanceTime(SAMPLE_INTERVAL_MS);

    await pressControl('Pause');
    await pressControl('Resume');
    await advanceTime(3 * SAMPLE_INTERVAL_MS);

    expect(camera.handle.capturePhoto).toHaveBeenCalledTimes(2);
  });

  test.each([
    ['Pause', 'button'],
    ['Done', 'button'],
    ['Scan', 'tab'],
  ])('stops on the %s %s', async (name, role) => {
    const { camera } = await startSession();

    await pressControl(name, role);
    await advanceTime(3 * SAMPLE_INTERVAL_MS);

    expect(camera.handle.capturePhoto).toHaveBeenCalledTimes(1);
  });

  test('deletes each photo, also when the recognizer fails', async () => {
    const { camera, textRecognizer } = await startSession();
    textRecognizer.recognizeLines.mockRejectedValue(new Error('Failure'));

    await advanceTime(SAMPLE_INTERVAL_MS);

    expect(camera.deletePhoto).toHaveBeenCalledTimes(2);
  });

  test('continues after a single failure', async () => {
    const { textRecognizer } = await startSession('HKL08');
    textRecognizer.recognizeLines.mockRejectedValueOnce(new Error('Failure'));

    await advanceTime(SAMPLE_INTERVAL_MS);
    await advanceTime(SAMPLE_INTERVAL_MS);

    expect(screen.getByTestId('outline-HKL08')).toBeOnTheScreen();
  });

  test('resumes on retry after repeated failures', async () => {
    const { textRecognizer } = await startSession();
    textRecognizer.recognizeLines.mockRejectedValue(new Error('Failure'));
    await advanceTime(3 * SAMPLE_INTERVAL_MS);
    textRecognizer.recognizeLines.mockResolvedValue([buildLine('HKL08')]);

    await pressControl('Try again');
    await advanceTime(SAMPLE_INTERVAL_MS);

    expect(screen.getByText('1 worth a look')).toBeOnTheScreen();
  });
});
