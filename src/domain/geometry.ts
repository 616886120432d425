export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A rectangle whose `x` and `y` are its top-left corner. */
export type Rect = Point & Size;

export function getCenter({ x, y, width, height }: Rect): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

export function measureCenterDistance(first: Rect, second: Rect): number {
  const [a, b] = [getCenter(first), getCenter(second)];
  return Math.hypot(a.x - b.x, a.y - b.y);
}

/** Moves each edge outward by `margin`, or inward when it is negative. */
export function expandRect(rect: Rect, margin: number): Rect {
  return {
    x: rect.x - margin,
    y: rect.y - margin,
    width: rect.width + 2 * margin,
    height: rect.height + 2 * margin,
  };
}

/** Returns the smallest rectangle that contains `a` and `b`. */
export function getBoundingRect(a: Rect, b: Rect): Rect {
  const x = Math.min(a.x, b.x);
  const y = Math.min(a.y, b.y);
  return {
    x,
    y,
    width: Math.max(a.x + a.width, b.x + b.width) - x,
    height: Math.max(a.y + a.height, b.y + b.height) - y,
  };
}

export function hasOverlap(a: Rect, b: Rect): boolean {
  const { width, height } = getBoundingRect(a, b);
  return width < a.width + b.width && height < a.height + b.height;
}

/** Returns the largest rectangle of `aspectRatio` that is centered in `bounds`. */
export function fitRect(aspectRatio: number, bounds: Rect): Rect {
  const width = Math.min(bounds.width, bounds.height * aspectRatio);
  const height = width / aspectRatio;
  const center = getCenter(bounds);
  return { x: center.x - width / 2, y: center.y - height / 2, width, height };
}

/** Maps `rect` from image pixels to a view that the centered image covers. */
export function mapImageRectToView(
  rect: Rect,
  imageSize: Size,
  viewSize: Size,
): Rect {
  const scale = getCoverScale(imageSize, viewSize);
  return mapCenteredRect(rect, imageSize, viewSize, scale);
}

/** The inverse of `mapImageRectToView`. */
export function mapViewRectToImage(
  rect: Rect,
  viewSize: Size,
  imageSize: Size,
): Rect {
  const scale = 1 / getCoverScale(imageSize, viewSize);
  return mapCenteredRect(rect, viewSize, imageSize, scale);
}

function getCoverScale(imageSize: Size, viewSize: Size): number {
  return Math.max(
    viewSize.width / imageSize.width,
    viewSize.height / imageSize.height,
  );
}

/** Maps `rect` between two coordinate systems whose centers coincide. */
function mapCenteredRect(
  rect: Rect,
  sourceSize: Size,
  targetSize: Size,
  scale: number,
): Rect {
  return {
    x: (rect.x - sourceSize.width / 2) * scale + targetSize.width / 2,
    y: (rect.y - sourceSize.height / 2) * scale + targetSize.height / 2,
    width: rect.width * scale,
    height: rect.height * scale,
  };
}
