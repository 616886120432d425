import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  applyOpacity,
  colors,
  radii,
  spacing,
  type ColorName,
} from '../../constants/theme';
import { AppText } from './AppText';

export interface BadgeProps {
  label: string;
  color?: ColorName;
}

export function Badge({
  label,
  color = 'textSecondary',
}: BadgeProps): ReactElement {
  return (
    <View
      style={[
        styles.badge,
        { backgroundColor: applyOpacity(colors[color], 0.14) },
      ]}
    >
      <AppText variant="badge" color={color}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.pill,
  },
});
