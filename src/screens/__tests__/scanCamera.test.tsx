import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  pressControl,
  renderApp,
  returnToForeground,
} from '../../../dev/testing/renderApp';

function reportLayouts() {
  fireEvent(screen.getByTestId('camera-view'), 'layout', {
    nativeEvent: { layout: { x: 0, y: 0, width: 400, height: 800 } },
  });
  fireEvent(screen.getByTestId('guide-area'), 'layout', {
    nativeEvent: { layout: { x: 10, y: 100, width: 380, height: 500 } },
  });
}

afterEach(() => act(() => focusManager.setFocused(undefined)));

describe('permission', () => {
  test('starts the camera after the user grants it', async () => {
    await renderApp('Scan', { scenario: { permission: 'notDetermined' } });
    expect(screen.queryByTestId('active-viewfinder')).toBeNull();

    await pressControl('Start scanning');

    expect(screen.getByTestId('active-viewfinder')).toBeOnTheScreen();
  });

  test('links to Search when it is denied', async () => {
    await renderApp('Scan', { scenario: { permission: 'denied' } });

    await pressControl('Search instead');

    expect(screen.getByRole('tab', { name: 'Search' })).toBeSelected();
  });

  test('is read again on return from the system settings', async () => {
    await renderApp('Scan', { scenario: { permission: 'denied' } });
    await pressControl('Open Settings');

    await returnToForeground();

    expect(screen.getByTestId('active-viewfinder')).toBeOnTheScreen();
  });
});

describe('the camera', () => {
  test('stops when another tab opens', async () => {
    await renderApp('Scan');

    await pressControl('Peg Check', 'tab');

    expect(
      screen.queryByTestId('active-viewfinder', {
        includeHiddenElements: true,
      }),
    ).toBeNull();
  });

  test('stops in the background', async () => {
    await renderApp('Scan');

    act(() => focusManager.setFocused(false));

    expect(screen.queryByTestId('active-viewfinder')).toBeNull();
  });

  test('restarts after a failure', async () => {
    const { scenario } = await renderApp('Scan', {
      scenario: { camera: 'error' },
    });
    scenario.updateState({ camera: 'working' });

    await pressControl('Try again');

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });

  test('turns the torch off when it stops', async () => {
    await renderApp('Scan');
    await pressControl('Turn light on');

    await pressControl('Peg Check', 'tab');
    await pressControl('Scan', 'tab');

    expect(screen.getByLabelText('Turn light on')).toBeOnTheScreen();
  });

  test('focuses on a tap, in viewfinder coordinates', async () => {
    const { camera } = await renderApp('Scan');
    reportLayouts();

    fireEvent(screen.getByTestId('focus-area'), 'responderRelease', {
      nativeEvent: { locationX: 50, locationY: 60 },
    });

    expect(camera.handle.focusAt).toHaveBeenCalledWith({ x: 60, y: 160 });
  });

  test.each([
    ['Card', undefined],
    ['Loose base', { x: 550, y: 1250, width: 1900, height: 1000 }],
  ])('in the mode %s crops to %j', async (modeLabel, expectedCrop) => {
    const { camera } = await renderApp('Scan');
    reportLayouts();

    await pressControl(modeLabel, 'radio');
    await pressControl('Take photo');

    const [{ selectCrop }] = camera.handle.capturePhoto.mock.calls[0];
    expect(selectCrop?.({ width: 3000, height: 4000 })).toEqual(expectedCrop);
  });
});
