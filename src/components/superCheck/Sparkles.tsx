import SparkleIcon from 'lucide-react-native/icons/sparkle';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';

import { colors } from '../../constants/theme';

const STAGGER_MS = 60;
const SPRING_CONFIG = { duration: 600, dampingRatio: 0.6 };

/** `x` and `y` are the final offset from the center, in points. */
const SPARKLES = [
  { x: -128, y: -38, size: 22, color: colors.treasureHunt },
  { x: 130, y: -40, size: 28, color: colors.treasureHunt },
  { x: -140, y: 30, size: 12, color: colors.textPrimary },
  { x: 142, y: 2, size: 14, color: colors.textPrimary },
  { x: -72, y: -46, size: 10, color: colors.textPrimary },
  { x: 56, y: -46, size: 12, color: colors.textPrimary },
  { x: 138, y: 44, size: 10, color: colors.treasureHunt },
];

type SparkleProps = (typeof SPARKLES)[number] & { delayMs: number };

function Sparkle({ x, y, size, color, delayMs }: SparkleProps): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withDelay(delayMs, withSpring(1, SPRING_CONFIG)));
  }, [delayMs, progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: x * progress.get() },
      { translateY: y * progress.get() },
      { scale: progress.get() },
    ],
  }));

  return (
    <Animated.View style={[styles.sparkle, animatedStyle]}>
      <SparkleIcon size={size} fill={color} strokeWidth={0} />
    </Animated.View>
  );
}

/** Sparkles that spring from the parent's center, unless Reduce Motion is enabled. */
export function Sparkles(): ReactElement {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
      {SPARKLES.map((sparkle, index) => (
        <Sparkle key={index} {...sparkle} delayMs={index * STAGGER_MS} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  sparkle: { position: 'absolute' },
});
