import type { ComponentType, Ref } from 'react';

import type { Point, Rect, Size } from '../../domain/geometry';

export type CameraPermission = 'notDetermined' | 'granted' | 'denied';

/** A temporary JPEG with upright pixels and no EXIF metadata. */
export interface Photo extends Size {
  uri: string;
  /** The value that `FormData.append` takes to upload the photo. */
  formDataValue: Blob | { uri: string; name: string; type: string };
}

export interface CaptureOptions {
  /** The limit for the longer side in pixels, applied after the crop. */
  maxDimension: number;
  /** Selects the region to keep from the upright full-resolution image. */
  selectCrop?: (imageSize: Size) => Rect;
  isSilent?: boolean;
}

export interface CameraHandle {
  capturePhoto(options: CaptureOptions): Promise<Photo>;
  /** Focuses on `point`, in the coordinates of the viewfinder. */
  focusAt(point: Point): Promise<void>;
}

export interface ViewfinderProps {
  ref: Ref<CameraHandle>;
  /** What the user points at, which selects the zoom and capture quality. */
  subject: 'card' | 'base' | 'pegs';
  isActive: boolean;
  isTorchOn: boolean;
  /** Called each time the session starts and `capturePhoto` becomes usable. */
  onReady: () => void;
  onError: (error: Error) => void;
}

export interface Camera {
  /** Fills its parent with the image, centered and scaled to cover it. */
  Viewfinder: ComponentType<ViewfinderProps>;
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  openPermissionSettings(): Promise<void>;
  deletePhoto(photo: Photo): Promise<void>;
}
