import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { applyOpacity, colors, spacing } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

interface LabeledCardProps {
  label: string;
  isHighlighted?: boolean;
  children: ReactNode;
}

export function LabeledCard({
  label,
  isHighlighted = false,
  children,
}: LabeledCardProps): ReactElement {
  return (
    <Card style={[styles.card, isHighlighted && styles.highlighted]}>
      <AppText
        variant="label"
        role="heading"
        color={isHighlighted ? 'accent' : 'textSecondary'}
      >
        {label}
      </AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  highlighted: {
    borderColor: applyOpacity(colors.accent, 0.4),
    backgroundColor: applyOpacity(colors.accent, 0.1),
  },
});
