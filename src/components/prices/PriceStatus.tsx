import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { formatDateTime } from '../../domain/dates';
import type { Prices } from '../../hooks/usePrices';
import { AppText } from '../common/AppText';
import { Notice } from '../common/Notice';
import { UNAVAILABLE_TEXTS } from './priceTexts';

/** Explains why `prices` are cached or absent. Fresh prices render nothing. */
export function PriceStatus({
  prices: { status, summary, refetchPrices },
}: {
  prices: Prices;
}): ReactElement | null {
  const savedAt = summary && formatDateTime(summary.fetchedAt);
  const cacheMessage = savedAt && `Showing prices saved ${savedAt}.`;

  if (status === 'offline') {
    const { title, message } = UNAVAILABLE_TEXTS.offline;
    return (
      <Notice icon={WifiOff} title={title} message={cacheMessage ?? message} />
    );
  }
  if (status === 'failed') {
    const { title, message } = UNAVAILABLE_TEXTS.failed;
    return (
      <Notice
        tone="error"
        title={summary ? "Couldn't update prices" : title}
        message={cacheMessage ?? message}
        action={{ label: 'Try again', onPress: refetchPrices }}
      />
    );
  }
  if (status === 'loading' && summary) {
    return (
      <View style={styles.updating}>
        <ActivityIndicator aria-hidden color={colors.textSecondary} />
        <AppText variant="caption" color="textSecondary" style={styles.text}>
          Updating prices saved {savedAt}
        </AppText>
      </View>
    );
  }
  return null;
}

const styles = StyleSheet.create({
  updating: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
