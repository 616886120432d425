import { useRef, useState } from 'react';
import type { ScrollViewProps, ViewProps } from 'react-native';
import {
  clamp,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';

interface HeroScroll {
  /** The part of the hero that has not scrolled out of view, from 1 to 0. */
  visibleFraction: SharedValue<number>;
  isHidden: boolean;
  onHeroLayout: ViewProps['onLayout'];
  onScroll: ScrollViewProps['onScroll'];
}

/** Tracks the hero, which is the first child of a scroll view. */
export function useHeroScroll(): HeroScroll {
  const heroHeight = useRef(Infinity);
  const visibleFraction = useSharedValue(1);
  const [isHidden, setIsHidden] = useState(false);
  return {
    visibleFraction,
    isHidden,
    onHeroLayout({ nativeEvent }) {
      heroHeight.current = nativeEvent.layout.height;
    },
    onScroll({ nativeEvent }) {
      const hiddenFraction = nativeEvent.contentOffset.y / heroHeight.current;
      visibleFraction.set(clamp(1 - hiddenFraction, 0, 1));
      setIsHidden(hiddenFraction >= 1);
    },
  };
}
