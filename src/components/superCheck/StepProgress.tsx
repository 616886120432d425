import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import { TELLS } from '../../domain/superCheck';

export function StepProgress({
  stepNumber,
}: {
  stepNumber: number;
}): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Super Check progress"
      aria-valuemin={0}
      aria-valuemax={TELLS.length}
      aria-valuenow={stepNumber}
      style={styles.track}
    >
      {TELLS.map((tell, index) => (
        <View
          key={tell}
          style={[styles.segment, index < stepNumber && styles.reached]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    gap: 6,
    marginHorizontal: spacing.screen,
    marginBottom: spacing.md,
  },
  segment: {
    flex: 1,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
  reached: { backgroundColor: colors.accent },
});
