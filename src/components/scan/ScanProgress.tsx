import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { ScanStep } from '../../hooks/useScan';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { FadeInView } from '../common/FadeInView';

const STEP_LABELS: Record<ScanStep, string> = {
  identifying: 'Identifying…',
  updatingCatalog: 'Updating catalog…',
};

interface ScanProgressProps {
  step: ScanStep;
  onCancel: () => void;
}

export function ScanProgress({
  step,
  onCancel,
}: ScanProgressProps): ReactElement {
  const label = STEP_LABELS[step];
  useAnnouncement(label);

  return (
    <FadeInView style={styles.pill}>
      <ActivityIndicator aria-hidden color={colors.accent} />
      <AppText variant="bodyStrong" style={styles.label}>
        {label}
      </AppText>
      <Button variant="link" label="Cancel" onPress={onCancel} />
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  label: { flexShrink: 1 },
});
