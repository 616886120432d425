import { useCallback, useRef, useState, type Ref } from 'react';
import type { ScrollView, ScrollViewProps, ViewProps } from 'react-native';
import {
  clamp,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';

interface HeroScroll {
  scrollViewRef: Ref<ScrollView>;
  /** The part of the hero that has not scrolled out of view, from 1 to 0. */
  visibleFraction: SharedValue<number>;
  isHidden: boolean;
  onHeroLayout: ViewProps['onLayout'];
  onScroll: ScrollViewProps['onScroll'];
  scrollPastHero: () => void;
}

/** Tracks the hero, which is the first child of a scroll view. */
export function useHeroScroll(): HeroScroll {
  const scrollViewRef = useRef<ScrollView>(null);
  const heroHeight = useRef(Infinity);
  const visibleFraction = useSharedValue(1);
  const [isHidden, setIsHidden] = useState(false);
  const scrollPastHero = useCallback(() => {
    const y = Math.ceil(heroHeight.current);
    scrollViewRef.current?.scrollTo({ y, animated: false });
  }, []);
  return {
    scrollViewRef,
    scrollPastHero,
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
