import { Linking } from 'react-native';
import {
  type PermissionStatus,
  VisionCamera,
} from 'react-native-vision-camera';

import type { Camera, CameraPermission } from '../types/camera';
import { deleteFileIfPresent } from './files';
import { Viewfinder } from './Viewfinder';

const PERMISSION_BY_STATUS: Record<PermissionStatus, CameraPermission> = {
  'not-determined': 'notDetermined',
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
};

export function createCamera(): Camera {
  let wasRequestDenied = false;

  return {
    Viewfinder,
    async getPermission(): Promise<CameraPermission> {
      const status = VisionCamera.cameraPermissionStatus;
      // Android reports 'not-determined' until the user denies a second request.
      return status === 'not-determined' && wasRequestDenied
        ? 'denied'
        : PERMISSION_BY_STATUS[status];
    },
    async requestPermission(): Promise<CameraPermission> {
      wasRequestDenied = !(await VisionCamera.requestCameraPermission());
      return wasRequestDenied ? 'denied' : 'granted';
    },
    openPermissionSettings: () => Linking.openSettings(),
    deletePhoto: photo => deleteFileIfPresent(photo.uri),
  };
}
