import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { formatDate } from '../../domain/dates';
import { useGaragePriceRefresh } from '../../hooks/useGarageValue';
import type { Prices } from '../../hooks/usePrices';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { UNAVAILABLE_TEXTS } from '../prices/priceTexts';

const ICON_SIZE = 15;

const STATUS_ICONS: Record<Prices['status'], ReactElement> = {
  fresh: <Clock size={ICON_SIZE} color={colors.textSecondary} />,
  loading: <ActivityIndicator aria-hidden color={colors.accent} />,
  offline: <WifiOff size={ICON_SIZE} color={colors.accent} />,
  failed: <CircleAlert size={ICON_SIZE} color={colors.negative} />,
};

const TEXTS_WITHOUT_PRICES: Record<Prices['status'], string> = {
  fresh: 'Not enough sales to price these cars',
  loading: 'Updating prices…',
  offline: UNAVAILABLE_TEXTS.offline.title,
  failed: UNAVAILABLE_TEXTS.failed.title,
};

/** Each text continues with the date of the cached prices. */
const TEXTS_BEFORE_DATE: Record<Prices['status'], string> = {
  fresh: 'Sold prices as of',
  loading: 'Updating prices from',
  offline: 'Offline – prices from',
  failed: "Couldn't update prices from",
};

/** Refreshes stale prices while mounted, and shows their date and status. */
export function PriceRefreshStatus({
  pricedAt,
}: {
  pricedAt: number | null;
}): ReactElement {
  const { status, refetchPrices } = useGaragePriceRefresh();
  return (
    <View style={styles.row}>
      {STATUS_ICONS[status]}
      <AppText
        variant="caption"
        color={status === 'fresh' ? 'textSecondary' : 'textPrimary'}
        accessibilityLiveRegion="polite"
        style={styles.text}
      >
        {pricedAt === null
          ? TEXTS_WITHOUT_PRICES[status]
          : `${TEXTS_BEFORE_DATE[status]} ${formatDate(pricedAt)}`}
      </AppText>
      {status === 'failed' && (
        <Button variant="link" label="Try again" onPress={refetchPrices} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: spacing.xl,
  },
  text: { flex: 1 },
});
