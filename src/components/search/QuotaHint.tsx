import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '../../constants/theme';
import { describeQuotaCost } from '../../domain/quotaText';
import { useIsPro } from '../../hooks/useEntitlement';
import { useRemainingFreeCount } from '../../hooks/useQuota';
import { AppText } from '../common/AppText';

interface QuotaHintProps {
  freeActivity: 'Browsing' | 'Comparing';
}

/** Tells a free user what opening a release costs. */
export function QuotaHint({
  freeActivity,
}: QuotaHintProps): ReactElement | null {
  const isPro = useIsPro();
  const remainingCount = useRemainingFreeCount();
  if (isPro || remainingCount === undefined) {
    return null;
  }
  return (
    <View style={styles.hint}>
      <Ticket size={sizes.icon} color={colors.accent} />
      <AppText variant="caption" color="textSecondary" style={styles.text}>
        {`${freeActivity} is free. ${describeQuotaCost('Opening a release', remainingCount)}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
