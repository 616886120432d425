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
