import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { colors, radii } from '../../constants/theme';
import type { Point } from '../../domain/geometry';

const RING_SIZE = 64;
const RING_DURATION_MS = 900;

interface FocusAreaProps {
  /** Receives the tapped point in the coordinates of the parent. */
  onTap: (point: Point) => void;
}

/** Fills its parent and marks each tap with a ring. */
export function FocusArea({ onTap }: FocusAreaProps): ReactElement {
  const [ringCenter, setRingCenter] = useState<Point | null>(null);
  useEffect(() => {
    if (ringCenter) {
      const timer = setTimeout(() => setRingCenter(null), RING_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [ringCenter]);

  function handleRelease({ nativeEvent }: GestureResponderEvent): void {
    const point = { x: nativeEvent.locationX, y: nativeEvent.locationY };
    setRingCenter(point);
    onTap(point);
  }

  return (
    <View
      testID="focus-area"
      onStartShouldSetResponder={() => true}
      onResponderRelease={handleRelease}
      style={StyleSheet.absoluteFill}
    >
      {ringCenter && (
        <View
          style={[styles.ring, { left: ringCenter.x, top: ringCenter.y }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    width: RING_SIZE,
    height: RING_SIZE,
    margin: -RING_SIZE / 2,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.accent,
    pointerEvents: 'none',
  },
});
