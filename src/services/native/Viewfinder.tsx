import { useKeepAwake } from 'expo-keep-awake';
import {
  type ReactElement,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  type CameraRef,
  CommonResolutions,
  usePhotoOutput,
} from 'react-native-vision-camera';

import type { ViewfinderProps } from '../types/camera';
import { capturePhoto } from './photoCapture';

// A base fills the guide at zoom 2 from beyond the minimum focus distance.
// Card and base share a resolution, because changing it restarts the session.
const SETTINGS_BY_SUBJECT = {
  card: { zoom: 1, resolution: CommonResolutions.UHD_4_3 },
  base: { zoom: 2, resolution: CommonResolutions.UHD_4_3 },
  pegs: { zoom: 1, resolution: CommonResolutions.QHD_4_3 },
};

export function Viewfinder({
  ref,
  subject,
  isActive,
  isTorchOn,
  onReady,
  onError,
}: ViewfinderProps): ReactElement {
  const { zoom, resolution } = SETTINGS_BY_SUBJECT[subject];
  const cameraRef = useRef<CameraRef>(null);
  const [startCount, setStartCount] = useState(0);
  const photoOutput = usePhotoOutput({
    targetResolution: resolution,
    containerFormat: 'jpeg',
  });

  useImperativeHandle(
    ref,
    () => ({
      capturePhoto: options => capturePhoto(photoOutput, options),
      focusAt: async point =>
        cameraRef.current?.focusTo(point).catch(ignoreControlError),
    }),
    [photoOutput],
  );

  // Android rejects these controls before the session starts and resets them
  // when it stops. The `zoom` and `torchMode` props handle neither case.
  useEffect(() => {
    const controller = cameraRef.current?.controller;
    if (startCount === 0 || controller === undefined) {
      return;
    }
    controller
      .setZoom(Math.min(zoom, controller.maxZoom))
      .catch(ignoreControlError);
    if (controller.device.hasTorch) {
      controller
        .setTorchMode(isTorchOn ? 'on' : 'off')
        .catch(ignoreControlError);
    }
  }, [startCount, zoom, isTorchOn]);

  function handleStarted(): void {
    setStartCount(count => count + 1);
    onReady();
  }

  return (
    <>
      {isActive && subject === 'pegs' && <WakeLock />}
      <Camera
        ref={cameraRef}
        style={StyleSheet.absoluteFill}
        device="back"
        outputs={[photoOutput]}
        isActive={isActive}
        // Photos match the viewfinder even when the phone is tilted or flat.
        orientationSource="interface"
        resizeMode="cover"
        // The default Android surface does not support layering or transitions.
        implementationMode="compatible"
        onStarted={handleStarted}
        onError={onError}
      />
    </>
  );
}

/** Prevents the screen from locking, since sweeping pegs involves no touch. */
function WakeLock(): null {
  useKeepAwake();
  return null;
}

/**
 * A focus, zoom or torch request rejects when a newer request cancels it or the
 * device lacks the control. The session stays usable in both cases.
 */
function ignoreControlError(): void {}
