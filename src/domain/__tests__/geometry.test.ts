import fc from 'fast-check';

import {
  fitRect,
  hasOverlap,
  mapImageRectToView,
  mapViewRectToImage,
} from '../geometry';

describe('mapImageRectToView', () => {
  const rect = { x: 600, y: 400, width: 200, height: 40 };

  test.each([
    ['the same shape', [1200, 1600], [300, 400], [150, 100, 50, 10]],
    ['a narrower view', [1200, 1600], [400, 800], [200, 200, 100, 20]],
    ['a landscape view', [1200, 1600], [600, 400], [300, 0, 100, 20]],
    ['a landscape image', [1600, 1200], [300, 600], [50, 200, 100, 20]],
  ])('maps for %s', (_, image, view, [x, y, width, height]) => {
    const imageSize = { width: image[0], height: image[1] };
    const viewSize = { width: view[0], height: view[1] };

    expect(mapImageRectToView(rect, imageSize, viewSize)).toEqual({
      x,
      y,
      width,
      height,
    });
  });
});

test('mapViewRectToImage inverts mapImageRectToView for any sizes', () => {
  const length = fc.integer({ min: 1, max: 5000 });
  const anySize = fc.record({ width: length, height: length });
  const anyRect = fc.record({
    x: length,
    y: length,
    width: length,
    height: length,
  });

  fc.assert(
    fc.property(anyRect, anySize, anySize, (rect, imageSize, viewSize) => {
      const viewRect = mapImageRectToView(rect, imageSize, viewSize);

      expect(mapViewRectToImage(viewRect, viewSize, imageSize)).toEqual({
        x: expect.closeTo(rect.x),
        y: expect.closeTo(rect.y),
        width: expect.closeTo(rect.width),
        height: expect.closeTo(rect.height),
      });
    }),
  );
});

test.each([
  [0.5, { x: 60, y: 20, width: 100, height: 200 }],
  [2, { x: 10, y: 70, width: 200, height: 100 }],
])('fitRect centers the aspect ratio %d', (aspectRatio, expectedRect) => {
  const bounds = { x: 10, y: 20, width: 200, height: 200 };

  expect(fitRect(aspectRatio, bounds)).toEqual(expectedRect);
});

test.each([
  [9, true],
  [10, false],
])('hasOverlap of 10-point squares %d apart is %s', (x, expected) => {
  const square = { x: 0, y: 0, width: 10, height: 10 };

  expect(hasOverlap(square, { ...square, x })).toBe(expected);
});
