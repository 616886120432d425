import type { Rect } from './geometry';

export interface RecognizedLine {
  text: string;
  /** In pixels of the upright photo. */
  frame: Rect;
}
