import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { spacing, typography } from '../../constants/theme';
import { formatMoney } from '../../domain/money';
import {
  listMedianCents,
  type HistoryMonth,
  type PriceHistory,
} from '../../domain/priceHistory';
import { CONDITIONS } from '../../domain/sale';
import { formatCount, joinParts } from '../../domain/text';
import { AppText } from '../common/AppText';
import { CONDITION_COLORS, CONDITION_LABELS } from '../prices/conditions';
import { getFontScale, GLYPH_WIDTH_RATIO } from '../prices/textMetrics';
import { MARKER_SIZE, SeriesMarker } from './SeriesMarker';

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
  const flexBasis = computeMaxMedianWidth(history);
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
            <AppText
              variant="price"
              color={median ? 'textPrimary' : 'textSecondary'}
            >
              {median ? formatMoney(median.medianCents, history.currency) : '–'}
            </AppText>
            <View style={styles.legend}>
              <Svg aria-hidden width={MARKER_SIZE} height={MARKER_SIZE}>
                <SeriesMarker
                  condition={condition}
                  x={MARKER_SIZE / 2}
                  y={MARKER_SIZE / 2}
                />
              </Svg>
              <AppText
                variant="caption"
                color={CONDITION_COLORS[condition]}
                style={styles.legendText}
              >
                {joinParts([
                  CONDITION_LABELS[condition],
                  formatCount(median?.saleCount ?? 0, 'sale'),
                ])}
              </AppText>
            </View>
          </View>
        );
      })}
    </View>
  );
}

function computeMaxMedianWidth(history: PriceHistory): number {
  const maxCents = Math.max(...listMedianCents(history));
  const characterCount = formatMoney(maxCents, history.currency).length;
  const fontSize = typography.price.fontSize * getFontScale();
  return characterCount * fontSize * GLYPH_WIDTH_RATIO;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  median: { flexGrow: 1, minWidth: '50%' },
  legend: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  legendText: { flexShrink: 1 },
});
