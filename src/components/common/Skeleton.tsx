import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors, radii, spacing } from '../../constants/theme';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  /** What is loading, for screen readers: "Loading sold prices". */
  label: string;
  blockHeight: number;
  blockCount?: number;
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({
  label,
  blockHeight,
  blockCount = 1,
  style,
}: SkeletonProps): ReactElement {
  const opacity = useSharedValue(0.9);
  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(0.45, { duration: PULSE_DURATION_MS }), -1, true),
    );
  }, [opacity]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      style={[styles.container, style, animatedStyle]}
    >
      {Array.from({ length: blockCount }, (_, index) => (
        <View key={index} style={[styles.block, { height: blockHeight }]} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  block: { borderRadius: radii.card, backgroundColor: colors.surfaceRaised },
});
