import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { spacing, typography } from '../../constants/theme';
import { formatMoney } from '../../domain/money';
import {
  isSmallSample,
  listMedians,
  type HistoryMonth,
  type MonthlyMedian,
  type PriceHistory,
} from '../../domain/priceHistory';
import { CONDITIONS } from '../../domain/sale';
import { formatCount } from '../../domain/text';
import { AppText } from '../common/AppText';
import { CONDITION_COLORS, CONDITION_LABELS } from '../prices/conditions';
import { getFontScale, GLYPH_WIDTH_RATIO } from '../prices/textMetrics';
import { MARKER_SIZE, SeriesMarker } from './SeriesMarker';

/** The width of "Median of 99 sales" at a font scale of 1. */
const CAPTION_WIDTH = 120;

interface MonthMediansProps {
  medians: HistoryMonth['medians'];
  history: PriceHistory;
}

/** Both medians of one month. It is also the chart's legend. */
export function MonthMedians({
  medians,
  history,
}: MonthMediansProps): ReactElement {
  // The same width for every month, so that a selection never moves the chart.
  const flexBasis = computeColumnWidth(history);
  return (
    <View style={styles.row}>
      {CONDITIONS.map(condition => {
        const median = medians[condition];
        return (
          <View
            key={condition}
            accessible
            style={[styles.median, { flexBasis }]}
          >
            <View style={styles.legend}>
              <Svg aria-hidden width={MARKER_SIZE} height={MARKER_SIZE}>
                <SeriesMarker
                  condition={condition}
                  isHollow={!median || isSmallSample(median)}
                  x={MARKER_SIZE / 2}
                  y={MARKER_SIZE / 2}
                />
              </Svg>
              <AppText variant="label" color={CONDITION_COLORS[condition]}>
                {CONDITION_LABELS[condition]}
              </AppText>
            </View>
            <AppText
              variant="price"
              color={median ? 'textPrimary' : 'textSecondary'}
            >
              {median ? formatMoney(median.medianCents, history.currency) : '–'}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {describeSample(median)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

function describeSample(median: MonthlyMedian | null): string {
  if (!median) {
    return 'No sales';
  }
  return median.saleCount === 1
    ? 'Only 1 sale'
    : `Median of ${formatCount(median.saleCount, 'sale')}`;
}

function computeColumnWidth(history: PriceHistory): number {
  const amounts = listMedians(history).map(median => median.medianCents);
  const longestAmount = formatMoney(Math.max(...amounts), history.currency);
  const amountWidth =
    longestAmount.length * typography.price.fontSize * GLYPH_WIDTH_RATIO;
  return Math.max(amountWidth, CAPTION_WIDTH) * getFontScale();
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  median: { flexGrow: 1, minWidth: '50%' },
  legend: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
