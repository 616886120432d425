import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler } from 'react-native';

import {
  buildRelease,
  buildSuperRelease,
} from '../../../../dev/testing/catalogFixture';
import {
  advanceTime,
  flushUpdates,
  pressControl,
} from '../../../../dev/testing/renderApp';
import {
  answerQuestions,
  renderSuperCheck,
} from '../../../../dev/testing/superCheck';
import { DOUBLE_TAP_INTERVAL_MS } from '../StepActionBar';

const PAINT_QUESTION = 'Is the paint a deep metallic spectral finish?';
const TIRES_QUESTION = 'Are the tires rubber on a two-piece wheel?';

test('step 1 asks about the paint and gives the listed color', async () => {
  await renderSuperCheck('HKL08');
  expect(
    screen.getByRole('heading', { name: PAINT_QUESTION }),
  ).toBeOnTheScreen();
  expect(screen.getByText('Spectraflame red')).toBeOnTheScreen();
});

test('step 2 asks about the tires and gives the listed wheels', async () => {
  await renderSuperCheck('HKL08');
  await answerQuestions('No');
  expect(
    screen.getByRole('heading', { name: TIRES_QUESTION }),
  ).toBeOnTheScreen();
  expect(screen.getByText('Real Riders, 10-spoke')).toBeOnTheScreen();
});

describe('the double-tap guard', () => {
  beforeEach(async () => {
    await renderSuperCheck('HKL08');
    await advanceTime(DOUBLE_TAP_INTERVAL_MS);
  });

  test('keeps the second tap from answering step 2', async () => {
    await pressControl('Yes');
    await pressControl('Yes');
    expect(screen.getByText(TIRES_QUESTION)).toBeOnTheScreen();
  });

  test('keeps the second tap from closing the result', async () => {
    await answerQuestions('Yes');
    await pressControl('Yes');
    await pressControl('See sold prices');
    expect(screen.getByText("It's a Super")).toBeOnTheScreen();
  });

  test('does not show the buttons as disabled', async () => {
    await pressControl('Yes');
    expect(screen.getByRole('button', { name: 'Yes' })).toBeEnabled();
  });
});

test('screen readers hear each step and the result', async () => {
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);
  announce.mockClear();
  await renderSuperCheck('HKL08');
  await answerQuestions('Yes', 'Yes');
  expect(announce.mock.calls.flat()).toEqual([
    `Step 1 of 2. ${PAINT_QUESTION}`,
    `Step 2 of 2. ${TIRES_QUESTION}`,
    "It's a Super. Both tells match the official list.",
  ]);
});

describe('step 2 returns to step 1 with its answer', () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

  beforeEach(async () => {
    await renderSuperCheck('HKL08');
    await answerQuestions('Unsure');
  });

  test('on the Back button', async () => {
    await pressControl('Back');
    expect(screen.getByText('You answered Unsure')).toBeOnTheScreen();
  });

  test('on Android Back', async () => {
    const [, handleBackPress] = addBackListener.mock.lastCall!;
    await act(async () => handleBackPress());
    expect(screen.getByText('You answered Unsure')).toBeOnTheScreen();
  });

  test('on the iOS swipe', async () => {
    fireEvent(screen.getByText(TIRES_QUESTION), 'nativeDismissCancelled', {
      nativeEvent: { dismissCount: 1 },
    });
    await flushUpdates();
    expect(screen.getByText('You answered Unsure')).toBeOnTheScreen();
  });
});

test('a reference image enlarges with its diagram', async () => {
  await renderSuperCheck('HKL08');
  await pressControl(/^Regular paint/);
  expect(screen.getByText('The metal never shows through.')).toBeOnTheScreen();
});

test('the choice of a loose car carries over to step 2', async () => {
  await renderSuperCheck('HKL08');
  await pressControl('Loose', 'radio');
  await answerQuestions('Yes');
  expect(screen.getByText(/with a fingernail/)).toBeOnTheScreen();
});

test('a recent car has supporting marks', async () => {
  await renderSuperCheck('HKL08');
  expect(screen.getByText(/small TH/)).toBeOnTheScreen();
  expect(screen.getByText(/gold flame/)).toBeOnTheScreen();
});

test('an early car has no supporting marks', async () => {
  await renderSuperCheck('HKL08', {
    releases: [buildSuperRelease({ year: 2009 })],
  });
  expect(screen.queryByText('Supporting marks')).toBeNull();
});

test('a Super without a recorded color says so', async () => {
  await renderSuperCheck('HKL08', {
    releases: [buildSuperRelease({ color: null })],
  });
  expect(screen.getByText('No color listed for this Super')).toBeOnTheScreen();
});

describe('a Super listed without either tell', () => {
  beforeEach(() =>
    renderSuperCheck('FYG10', {
      releases: [
        buildSuperRelease({
          toyNumber: 'FYG10',
          color: 'Unpainted',
          wheelType: 'Micro5SP',
        }),
        buildRelease({ color: 'Silver', wheelType: 'Micro5SP' }),
      ],
    }),
  );

  test('says which colors to compare', () => {
    expect(screen.getByText('Silver')).toBeOnTheScreen();
    expect(
      screen.getByText(/Answer Yes if your car is unpainted/),
    ).toBeOnTheScreen();
  });

  test('says that both versions have the same wheels', async () => {
    await answerQuestions('Yes');
    expect(
      screen.getByText(/Both versions do, so the paint decides/),
    ).toBeOnTheScreen();
  });

  test('does not claim plastic tires from a code without RR', async () => {
    await answerQuestions('Yes');
    expect(
      screen.getByText("The list doesn't say whether its tires are rubber."),
    ).toBeOnTheScreen();
  });

  test('does not claim spectral paint in the evidence', async () => {
    await answerQuestions('Yes', 'Yes');
    expect(screen.getByText("Paint like the Super's")).toBeOnTheScreen();
  });

  test('settles unsure paint by its color', async () => {
    await answerQuestions('Unsure', 'Yes');
    expect(
      screen.getByText(/Answer Yes if your car is unpainted/),
    ).toBeOnTheScreen();
  });
});
