import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { colors } from '../../constants/theme';

const HEIGHT_BELOW_INSET = 90;

/** Keeps the header legible over a bright camera image. */
export function HeaderScrim(): ReactElement {
  const gradientId = useId();
  const height = useSafeAreaInsets().top + HEIGHT_BELOW_INSET;
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.background} stopOpacity={0.95} />
            <Stop
              offset={0.7}
              stopColor={colors.background}
              stopOpacity={0.88}
            />
            <Stop offset={1} stopColor={colors.background} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
