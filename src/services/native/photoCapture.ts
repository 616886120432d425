import type { Image } from 'react-native-nitro-image';
import type { CameraPhotoOutput } from 'react-native-vision-camera';

import type { Rect } from '../../domain/geometry';
import type { CaptureOptions, Photo } from '../types/camera';

const JPEG_QUALITY = 85;

export async function capturePhoto(
  output: Pick<CameraPhotoOutput, 'capturePhoto'>,
  { maxDimension, selectCrop, isSilent = false }: CaptureOptions,
): Promise<Photo> {
  let image = await captureImage(output, isSilent);
  // On Android, a step that changes nothing shares its bitmap with its input,
  // so no image is disposed before the last step ends.
  const allocatedImages = [image];
  try {
    if (selectCrop !== undefined) {
      // On iOS, a crop ignores the orientation flag and a resize applies it.
      image = await image.resizeAsync(image.width, image.height);
      allocatedImages.push(image);
      const { width, height } = image;
      image = await cropImage(image, selectCrop({ width, height }));
      allocatedImages.push(image);
    }
    image = await limitImageSize(image, maxDimension);
    allocatedImages.push(image);
    return await saveImage(image);
  } finally {
    allocatedImages.forEach(allocatedImage => allocatedImage.dispose());
  }
}

async function captureImage(
  output: Pick<CameraPhotoOutput, 'capturePhoto'>,
  isSilent: boolean,
): Promise<Image> {
  const photo = await output.capturePhoto(
    { flashMode: 'off', enableShutterSound: !isSilent },
    {},
  );
  try {
    return await photo.toImageAsync();
  } finally {
    photo.dispose();
  }
}

/** Crops `image` to the part of `region` that lies inside it. */
function cropImage(image: Image, region: Rect): Promise<Image> {
  return image.cropAsync(
    Math.max(0, Math.round(region.x)),
    Math.max(0, Math.round(region.y)),
    Math.min(image.width, Math.round(region.x + region.width)),
    Math.min(image.height, Math.round(region.y + region.height)),
  );
}

/** Resizes at scale 1 too, because that makes the pixels upright on iOS. */
function limitImageSize(image: Image, maxDimension: number): Promise<Image> {
  const scale = Math.min(1, maxDimension / Math.max(image.width, image.height));
  return image.resizeAsync(
    Math.round(image.width * scale),
    Math.round(image.height * scale),
  );
}

/** Encodes the pixels only, so the file has none of the camera's metadata. */
async function saveImage(image: Image): Promise<Photo> {
  const path = await image.saveToTemporaryFileAsync('jpg', JPEG_QUALITY);
  const uri = `file://${path}`;
  return {
    uri,
    width: image.width,
    height: image.height,
    formDataValue: { uri, name: 'photo.jpg', type: 'image/jpeg' },
  };
}
