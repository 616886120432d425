import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';

import { useServices } from '../context/ServicesContext';
import type { Point } from '../domain/geometry';
import { logRecoverableError } from '../services/logging';
import type {
  CameraHandle,
  CaptureOptions,
  Photo,
  ViewfinderProps,
} from '../services/types/camera';
import { useCameraPermission } from './useCameraPermission';
import { useIsForeground } from './useDeviceState';

export interface CameraController {
  /** Whether the permission is granted and the camera has not failed. */
  isAvailable: boolean;
  /** Whether the camera is running, which `runWithPhoto` requires. */
  isReady: boolean;
  isTorchOn: boolean;
  viewfinderProps: Omit<ViewfinderProps, 'subject'>;
  toggleTorch: () => void;
  focusAt: (point: Point) => void;
  restartCamera: () => void;
  /** Captures a photo for `operation` and deletes it when that settles. */
  runWithPhoto: <Result>(
    options: CaptureOptions,
    operation: (photo: Photo) => Promise<Result>,
  ) => Promise<Result>;
}

/** Runs the camera while the screen is focused and the app is in the foreground. */
export function useCameraController(isPaused = false): CameraController {
  const { camera } = useServices();
  const { permission } = useCameraPermission();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const ref = useRef<CameraHandle>(null);
  const [hasStarted, setHasStarted] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  const isAvailable = permission === 'granted' && !hasFailed;
  const isActive = isAvailable && isFocused && isForeground && !isPaused;
  useEffect(() => {
    if (!isActive) {
      setHasStarted(false);
      setIsTorchOn(false);
    }
  }, [isActive]);

  const onReady = useCallback(() => setHasStarted(true), []);
  const onError = useCallback((error: Error) => {
    logRecoverableError(error);
    setHasFailed(true);
  }, []);

  const runWithPhoto: CameraController['runWithPhoto'] = useCallback(
    async (options, operation) => {
      if (!ref.current) {
        throw new Error('runWithPhoto requires a mounted Viewfinder.');
      }
      const photo = await ref.current.capturePhoto(options);
      try {
        return await operation(photo);
      } finally {
        await camera.deletePhoto(photo).catch(logRecoverableError);
      }
    },
    [camera],
  );

  return {
    isAvailable,
    isReady: isActive && hasStarted,
    isTorchOn,
    viewfinderProps: { ref, isActive, isTorchOn, onReady, onError },
    toggleTorch: () => setIsTorchOn(!isTorchOn),
    focusAt: point => ref.current?.focusAt(point),
    restartCamera: () => setHasFailed(false),
    runWithPhoto,
  };
}
