import { useId, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

interface GlowProps {
  color: string;
  /** The opacity at the center. */
  intensity?: number;
  /** Overrides the default position, which fills the parent. */
  style?: StyleProp<ViewStyle>;
}

/** A radial gradient behind its later siblings, transparent at its edges. */
export function Glow({
  color,
  intensity = 0.45,
  style,
}: GlowProps): ReactElement {
  const gradientId = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.glow, style]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
      >
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0} stopColor={color} stopOpacity={intensity} />
            <Stop
              offset={0.55}
              stopColor={color}
              stopOpacity={intensity * 0.36}
            />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  glow: { pointerEvents: 'none' },
});
