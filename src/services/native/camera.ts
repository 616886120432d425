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

export const camera: Camera = {
  Viewfinder,
  getPermission: async () =>
    PERMISSION_BY_STATUS[VisionCamera.cameraPermissionStatus],
  requestPermission: async () =>
    (await VisionCamera.requestCameraPermission()) ? 'granted' : 'denied',
  openPermissionSettings: () => Linking.openSettings(),
  deletePhoto: photo => deleteFileIfPresent(photo.uri),
};
