import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

import type { RecognizedLine } from '../../src/domain/recognizedText';
import type {
  CaptureOptions,
  Photo,
  ViewfinderProps,
} from '../../src/services/types/camera';
import { createFakeCameraPermission } from '../standIns/cameraPermission';
import type { Scenario } from '../standIns/scenario';
import { useSimulatedCameraError } from '../standIns/useSimulatedCameraError';

export const TEST_PHOTO: Photo = {
  uri: 'file:///photo.jpg',
  width: 1200,
  height: 1600,
  formDataValue: {
    uri: 'file:///photo.jpg',
    name: 'photo.jpg',
    type: 'image/jpeg',
  },
};

/** Builds a line of `TEST_PHOTO` whose top edge is at `y`. */
export function buildLine(text: string, y = 0): RecognizedLine {
  return { text, frame: { x: 600, y, width: 200, height: 40 } };
}

/** A camera whose viewfinder has the test id "active-viewfinder" while it runs. */
export function createTestCamera(scenario: Scenario) {
  const handle = {
    capturePhoto: jest.fn(async (_options: CaptureOptions) => TEST_PHOTO),
    focusAt: jest.fn(async () => {}),
  };

  function Viewfinder({ ref, isActive, onReady, onError }: ViewfinderProps) {
    useImperativeHandle(ref, () => handle);
    useSimulatedCameraError(scenario, onError);
    useEffect(() => {
      if (isActive) {
        onReady();
      }
    }, [isActive, onReady]);
    return isActive && <View testID="active-viewfinder" />;
  }

  return {
    ...createFakeCameraPermission(scenario),
    Viewfinder,
    deletePhoto: jest.fn(async () => {}),
    handle,
  };
}
