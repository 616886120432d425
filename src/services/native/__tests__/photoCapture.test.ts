import type { CaptureOptions } from '../../types/camera';
import { capturePhoto } from '../photoCapture';

/** Captures a 3000 × 4000 photo and records each call on its native objects. */
function startCapture(options: CaptureOptions, saveError?: Error) {
  const steps: string[] = [];
  const undisposedObjects = new Set<object>();

  function trackDisposal(properties: object) {
    undisposedObjects.add(properties);
    return {
      ...properties,
      dispose: () => undisposedObjects.delete(properties),
    };
  }

  function createImage(width: number, height: number): object {
    return trackDisposal({
      width,
      height,
      async resizeAsync(newWidth: number, newHeight: number) {
        steps.push(`resize ${newWidth}x${newHeight}`);
        return createImage(newWidth, newHeight);
      },
      async cropAsync(
        left: number,
        top: number,
        right: number,
        bottom: number,
      ) {
        steps.push(`crop ${left},${top} to ${right},${bottom}`);
        return createImage(right - left, bottom - top);
      },
      saveToTemporaryFileAsync: async () =>
        saveError ? Promise.reject(saveError) : '/cache/1.jpg',
    });
  }

  const nativePhoto = trackDisposal({
    toImageAsync: async () => createImage(3000, 4000),
  });
  const output = { capturePhoto: jest.fn().mockResolvedValue(nativePhoto) };
  return {
    result: capturePhoto(output, options),
    output,
    steps,
    undisposedObjects,
  };
}

test('returns an uploadable file within maxDimension', async () => {
  const uri = 'file:///cache/1.jpg';

  expect(await startCapture({ maxDimension: 1600 }).result).toEqual({
    uri,
    width: 1200,
    height: 1600,
    formDataValue: { uri, name: 'photo.jpg', type: 'image/jpeg' },
  });
});

test('redraws a small image upright without enlarging it', async () => {
  const { result, steps } = startCapture({ maxDimension: 5000 });
  await result;

  expect(steps).toEqual(['resize 3000x4000']);
});

test('crops the upright full-resolution image before resizing', async () => {
  const { result, steps } = startCapture({
    maxDimension: 1500,
    selectCrop: ({ width, height }) => ({
      x: 0,
      y: height / 4,
      width,
      height: 1000,
    }),
  });
  await result;

  expect(steps).toEqual([
    'resize 3000x4000',
    'crop 0,1000 to 3000,2000',
    'resize 1500x500',
  ]);
});

test('rounds the crop and clamps it to the image', async () => {
  const { result, steps } = startCapture({
    maxDimension: 1500,
    selectCrop: () => ({ x: -20, y: 10.6, width: 3100, height: 4100 }),
  });
  await result;

  expect(steps).toContain('crop 0,11 to 3000,4000');
});

test('disables the shutter sound for a silent capture', async () => {
  const { result, output } = startCapture({
    maxDimension: 800,
    isSilent: true,
  });
  await result;

  expect(output.capturePhoto).toHaveBeenCalledWith(
    expect.objectContaining({ enableShutterSound: false }),
    {},
  );
});

test('disposes every native object', async () => {
  const { result, undisposedObjects } = startCapture({
    maxDimension: 800,
    selectCrop: size => ({ x: 0, y: 0, ...size }),
  });
  await result;

  expect(undisposedObjects.size).toBe(0);
});

test('disposes every native object when saving fails', async () => {
  const { result, undisposedObjects } = startCapture(
    { maxDimension: 800 },
    new Error('ENOSPC'),
  );

  await expect(result).rejects.toThrow('ENOSPC');
  expect(undisposedObjects.size).toBe(0);
});
