import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { applyOpacity, colors, radii, sizes } from '../../constants/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  leadingIcon?: LucideIcon;
  trailingIcon?: LucideIcon;
  isActive?: boolean;
  isDisabled?: boolean;
}

/** A small pill button, for filters and header actions. */
export function Chip({
  label,
  onPress,
  accessibilityLabel = label,
  leadingIcon: LeadingIcon,
  trailingIcon: TrailingIcon,
  isActive = false,
  isDisabled = false,
}: ChipProps): ReactElement {
  const color = isActive ? 'accent' : 'textPrimary';
  return (
    <Touchable
      label={accessibilityLabel}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[styles.chip, isActive && styles.active]}
    >
      {LeadingIcon && <LeadingIcon size={16} color={colors[color]} />}
      <AppText variant="captionStrong" color={color} style={styles.label}>
        {label}
      </AppText>
      {TrailingIcon && <TrailingIcon size={16} color={colors[color]} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  label: { flexShrink: 1 },
  active: {
    borderColor: applyOpacity(colors.accent, 0.5),
    backgroundColor: applyOpacity(colors.accent, 0.14),
  },
});
