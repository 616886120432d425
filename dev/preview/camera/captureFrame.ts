import type { CaptureOptions, Photo } from '../../../src/services/types/camera';

const JPEG_QUALITY = 0.85;

/** Encodes what `element` shows as a JPEG whose `uri` is an object URL. */
export async function captureFrame(
  element: HTMLImageElement | HTMLVideoElement,
  { maxDimension, selectCrop }: CaptureOptions,
): Promise<Photo> {
  const size =
    element instanceof HTMLVideoElement
      ? { width: element.videoWidth, height: element.videoHeight }
      : { width: element.naturalWidth, height: element.naturalHeight };
  const crop = selectCrop?.(size) ?? { x: 0, y: 0, ...size };
  const scale = Math.min(1, maxDimension / Math.max(crop.width, crop.height));
  const width = Math.round(crop.width * scale);
  const height = Math.round(crop.height * scale);

  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d')!;
  context.imageSmoothingQuality = 'high';
  context.scale(scale, scale);
  context.drawImage(element, -crop.x, -crop.y, size.width, size.height);
  const blob = await canvas.convertToBlob({
    type: 'image/jpeg',
    quality: JPEG_QUALITY,
  });
  return { uri: URL.createObjectURL(blob), width, height, formDataValue: blob };
}
