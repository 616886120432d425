import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';

import { applyOpacity, colors, radii, spacing } from '../../constants/theme';
import type { ComparedAttribute } from '../../domain/comparison';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { columnStyles } from './columnStyles';

const MISSING_VALUE_LABEL = 'Not listed';

interface AttributeRowProps {
  attribute: ComparedAttribute;
  /** Names each value's release for screen readers. */
  columnNames: string[];
  /** The table's horizontal offset, which the label follows to stay visible. */
  scrollOffset: SharedValue<number>;
}

export function AttributeRow({
  attribute: { label, values, isCode, hasDifference },
  columnNames,
  scrollOffset,
}: AttributeRowProps): ReactElement {
  const labelStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: scrollOffset.get() }],
  }));
  const valueVariant = isCode ? 'code' : 'captionStrong';
  return (
    <View style={styles.attribute}>
      <Animated.View
        accessible
        role="heading"
        aria-label={hasDifference ? `${label}, differs` : label}
        style={[styles.label, labelStyle]}
      >
        <AppText variant="label" color="textSecondary">
          {label}
        </AppText>
        {hasDifference && <Badge label="Differs" color="accent" />}
      </Animated.View>
      <View style={columnStyles.row}>
        {values.map((value, index) => (
          <View
            key={index}
            accessible
            role="group"
            aria-label={`${columnNames[index]}: ${value ?? MISSING_VALUE_LABEL}`}
            style={[
              columnStyles.column,
              styles.cell,
              hasDifference && value !== null && styles.highlighted,
            ]}
          >
            <AppText
              variant={value === null ? 'caption' : valueVariant}
              color={value === null ? 'textSecondary' : 'textPrimary'}
            >
              {value ?? MISSING_VALUE_LABEL}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  attribute: { gap: spacing.xs },
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.sm,
    minHeight: 22,
  },
  cell: {
    padding: 10,
    borderRadius: radii.image,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  highlighted: {
    borderColor: applyOpacity(colors.accent, 0.35),
    backgroundColor: applyOpacity(colors.accent, 0.12),
  },
});
