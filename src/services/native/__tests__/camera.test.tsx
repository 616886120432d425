import { act, render } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { createRef } from 'react';
import { Camera, VisionCamera } from 'react-native-vision-camera';

import type { CameraHandle, ViewfinderProps } from '../../types/camera';
import { createCamera } from '../camera';
import { Viewfinder } from '../Viewfinder';

jest.mock('../files', () => ({}));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(),
  CommonResolutions: {},
  usePhotoOutput: jest.fn(),
  VisionCamera: {
    cameraPermissionStatus: 'denied',
    requestCameraPermission: jest.fn(),
  },
}));

describe('permission', () => {
  test.each([
    ['not-determined', 'notDetermined'],
    ['authorized', 'granted'],
    ['denied', 'denied'],
    ['restricted', 'denied'],
  ] as const)('maps the status %s to %s', async (status, expected) => {
    jest.replaceProperty(VisionCamera, 'cameraPermissionStatus', status);

    expect(await createCamera().getPermission()).toBe(expected);
  });

  test.each([
    [true, 'granted'],
    [false, 'denied'],
  ])('maps the request result %s to %s', async (isGranted, expected) => {
    jest
      .mocked(VisionCamera.requestCameraPermission)
      .mockResolvedValue(isGranted);

    expect(await createCamera().requestPermission()).toBe(expected);
  });

  test.each([
    ['not-determined', 'denied'],
    ['authorized', 'granted'],
  ] as const)(
    'after a denied request, maps %s to %s',
    async (status, expected) => {
      const camera = createCamera();
      jest
        .mocked(VisionCamera.requestCameraPermission)
        .mockResolvedValue(false);
      await camera.requestPermission();

      jest.replaceProperty(VisionCamera, 'cameraPermissionStatus', status);

      expect(await camera.getPermission()).toBe(expected);
    },
  );
});

describe('Viewfinder', () => {
  function renderViewfinder(props: Partial<ViewfinderProps> = {}) {
    const controller = {
      device: { hasTorch: true },
      maxZoom: 8,
      setZoom: jest.fn().mockResolvedValue(undefined),
      setTorchMode: jest.fn().mockResolvedValue(undefined),
    };
    const focusTo = jest.fn();
    const nativeCamera = Camera as unknown as jest.Mock;
    nativeCamera.mockImplementation(cameraProps => {
      cameraProps.ref.current = { controller, focusTo };
      return null;
    });
    const ref = createRef<CameraHandle>();
    render(
      <Viewfinder
        ref={ref}
        subject="card"
        isActive
        isTorchOn
        onReady={jest.fn()}
        onError={jest.fn()}
        {...props}
      />,
    );
    const startSession = () =>
      act(() => nativeCamera.mock.lastCall[0].onStarted());
    return { controller, focusTo, ref, startSession };
  }

  test('calls onReady when the session starts', () => {
    const onReady = jest.fn();

    renderViewfinder({ onReady }).startSession();

    expect(onReady).toHaveBeenCalledTimes(1);
  });

  test('sets no control before the session starts', () => {
    const { controller } = renderViewfinder();

    expect(controller.setZoom).not.toHaveBeenCalled();
    expect(controller.setTorchMode).not.toHaveBeenCalled();
  });

  test('turns the torch on again after each session start', () => {
    const { controller, startSession } = renderViewfinder();

    startSession();
    startSession();

    expect(controller.setTorchMode.mock.calls).toEqual([['on'], ['on']]);
  });

  test('ignores isTorchOn on a device without a torch', () => {
    const { controller, startSession } = renderViewfinder();
    controller.device.hasTorch = false;

    startSession();

    expect(controller.setTorchMode).not.toHaveBeenCalled();
  });

  test.each([
    [8, 2],
    [1.5, 1.5],
  ])('with maxZoom %d, shows a base at zoom %d', (maxZoom, expected) => {
    const { controller, startSession } = renderViewfinder({ subject: 'base' });
    controller.maxZoom = maxZoom;

    startSession();

    expect(controller.setZoom).toHaveBeenCalledWith(expected);
  });

  test.each([
    ['pegs', true, true],
    ['pegs', false, false],
    ['card', true, false],
  ] as const)(
    'with subject %s and isActive %s, holding a wake lock is %s',
    (subject, isActive, expected) => {
      const { mock } = jest.mocked(useKeepAwake).mockClear();

      renderViewfinder({ subject, isActive });

      expect(mock.calls.length > 0).toBe(expected);
    },
  );

  test('resolves a cancelled focus request', async () => {
    const { focusTo, ref } = renderViewfinder();
    focusTo.mockRejectedValue(new Error('Cancelled'));

    await expect(ref.current?.focusAt({ x: 1, y: 2 })).resolves.toBeUndefined();
    expect(focusTo).toHaveBeenCalledWith({ x: 1, y: 2 });
  });
});
