import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  colors,
  spacing,
  type ColorName,
  type TextVariant,
} from '../../constants/theme';
import { describeTotals, formatDifference } from '../../domain/garageTotals';
import { formatMoney } from '../../domain/money';
import { useGarageTotals } from '../../hooks/useGarageValue';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Glow } from '../common/Glow';
import { Skeleton } from '../common/Skeleton';
import { PriceRefreshStatus } from './PriceRefreshStatus';

/** The Pro header: what the whole garage is worth, against what it cost. */
export function ValueCard(): ReactElement {
  const totals = useGarageTotals();
  if (!totals) {
    return <Skeleton label="Loading garage value" blockHeight={168} />;
  }
  const { worth, paid, differenceCents, unpricedCount } = totals;
  const currency = totals.settings.displayCurrency;
  const sentences = describeTotals(totals);
  const hasDifference = worth.isKnown && paid.isKnown;

  return (
    <Card style={styles.card}>
      <Glow color={colors.accentGlow} intensity={0.5} style={styles.glow} />
      <View>
        <Figure
          label="Total worth"
          value={worth.isKnown ? formatMoney(worth.cents, currency) : null}
          variant="priceLarge"
        />
        <PriceRefreshStatus pricedAt={totals.pricedAt} />
      </View>
      <View style={styles.figures}>
        <Figure
          label="Paid"
          value={paid.isKnown ? formatMoney(paid.cents, currency) : null}
        />
        <Figure
          label="Difference"
          value={
            hasDifference ? formatDifference(differenceCents, currency) : null
          }
          color={selectDifferenceColor(differenceCents)}
        />
        <View>
          {unpricedCount > 0 && (
            <Badge
              label={`${unpricedCount.toLocaleString('en-US')} unpriced`}
            />
          )}
        </View>
      </View>
      {sentences.length > 0 && (
        <AppText variant="caption" color="textSecondary">
          {sentences.join(' ')}
        </AppText>
      )}
    </Card>
  );
}

interface FigureProps {
  label: string;
  value: string | null;
  variant?: TextVariant;
  color?: ColorName;
}

function Figure({
  label,
  value,
  variant = 'priceSmall',
  color,
}: FigureProps): ReactElement {
  return (
    <View accessible role="group" aria-label={`${label} ${value ?? 'unknown'}`}>
      <AppText variant="label" color="textSecondary">
        {label}
      </AppText>
      <AppText
        variant={variant}
        color={value === null ? 'textSecondary' : color}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {value ?? '—'}
      </AppText>
    </View>
  );
}

function selectDifferenceColor(cents: number): ColorName {
  if (cents === 0) {
    return 'textPrimary';
  }
  return cents > 0 ? 'positive' : 'negative';
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  glow: { top: -170, bottom: 0, left: '25%', right: -200 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    paddingTop: 10,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
