import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Rect } from '../domain/geometry';

/** Returns a view's rectangle in its parent, null until measured, and its `onLayout`. */
export function useLayoutRect(): [
  Rect | null,
  (event: LayoutChangeEvent) => void,
] {
  const [rect, setRect] = useState<Rect | null>(null);
  return [rect, event => setRect(event.nativeEvent.layout)];
}
