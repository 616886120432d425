import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { formatMoneyRange, formatShortMoney } from '../../domain/money';
import {
  listConvertedCents,
  MIN_SALE_COUNT,
  type ConditionPrices,
} from '../../domain/prices';
import { formatCount } from '../../domain/text';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { CONDITION_COLORS, CONDITION_LABELS } from './conditions';
import { RangePlot } from './RangePlot';

interface RangeCardProps {
  prices: ConditionPrices;
  /** The size of the range's text. */
  fontSize: number;
  style?: StyleProp<ViewStyle>;
}

/** One condition's range, or the reason that it has none. */
export function RangeCard({
  prices,
  fontSize,
  style,
}: RangeCardProps): ReactElement {
  const { condition, currency, range, comps } = prices;
  const color = CONDITION_COLORS[condition];
  return (
    <Card accessible testID={`${condition}-range`} style={[styles.card, style]}>
      <View style={styles.header}>
        <AppText variant="label" color={color}>
          {CONDITION_LABELS[condition]}
        </AppText>
        {range && (
          <AppText variant="badge" color="textSecondary">
            {formatCount(range.saleCount, 'sale')}
          </AppText>
        )}
      </View>
      {range ? (
        <>
          <AppText variant="price" style={{ fontSize }}>
            {formatMoneyRange(range.lowCents, range.highCents, currency)}
          </AppText>
          <RangePlot range={range} comps={comps} color={colors[color]} />
          <AppText variant="caption" color="textSecondary">
            Median{' '}
            <AppText variant="code">
              {formatShortMoney(range.medianCents, currency)}
            </AppText>
          </AppText>
        </>
      ) : (
        <>
          <AppText variant="bodyStrong" style={styles.noRange}>
            Not enough sales
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {describeSaleCount(prices)} A range needs {MIN_SALE_COUNT}.
          </AppText>
        </>
      )}
    </Card>
  );
}

function describeSaleCount({ comps, currency }: ConditionPrices): string {
  const usableCount = listConvertedCents(comps).length;
  if (comps.length === 0) {
    return 'None on record.';
  }
  return usableCount < comps.length
    ? `${usableCount} priced in ${currency}.`
    : `${usableCount} sold so far.`;
}

const styles = StyleSheet.create({
  card: { gap: 2 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
  noRange: { marginVertical: spacing.xs },
});
