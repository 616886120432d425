import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import { formatMonth, formatShortMonth } from '../../domain/dates';
import { formatMoney } from '../../domain/money';
import type { HistoryMonth, PriceHistory } from '../../domain/priceHistory';
import { CONDITIONS } from '../../domain/sale';
import { formatCount } from '../../domain/text';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { computeChartLayout, PLOT_HEIGHT } from './chartLayout';
import { HistoryPlot } from './HistoryPlot';

/** The largest text scale at which seven month labels fit in 320 points. */
const MAX_LABEL_SCALE = 1.15;

interface HistoryChartProps {
  history: PriceHistory;
  selectedMonth: string;
  onSelectMonth: (month: string) => void;
}

/** The line chart. The labels of its month columns are its text alternative. */
export function HistoryChart({
  history,
  selectedMonth,
  onSelectMonth,
}: HistoryChartProps): ReactElement {
  const [width, setWidth] = useState(0);
  const layout = computeChartLayout(history, width);
  return (
    <View onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <View
        role="radiogroup"
        aria-label="Median sold price by month"
        style={[styles.columns, { marginLeft: layout.axisWidth }]}
      >
        {history.months.map(entry => {
          const isSelected = entry.month === selectedMonth;
          return (
            <Touchable
              key={entry.month}
              role="radio"
              label={describeMonth(entry, history.currency)}
              aria-checked={isSelected}
              onPress={() => onSelectMonth(entry.month)}
              style={styles.column}
            >
              <View style={[styles.band, isSelected && styles.selectedBand]}>
                <AppText
                  variant="badge"
                  color={isSelected ? 'textPrimary' : 'textSecondary'}
                  align="center"
                  maxFontSizeMultiplier={MAX_LABEL_SCALE}
                >
                  {formatShortMonth(entry.month)}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.plot]}>
        {width > 0 && <HistoryPlot layout={layout} />}
      </View>
    </View>
  );
}

function describeMonth(
  { month, medians }: HistoryMonth,
  currency: string,
): string {
  const descriptions = CONDITIONS.map(condition => {
    const median = medians[condition];
    if (!median) {
      return `no ${condition} sales`;
    }
    const price = formatMoney(median.medianCents, currency);
    const sales = formatCount(median.saleCount, 'sale');
    return median.saleCount === 1
      ? `only 1 ${condition} sale at ${price}`
      : `${condition} median ${price} from ${sales}`;
  });
  return `${formatMonth(month)}: ${descriptions.join(', ')}`;
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center' },
  band: {
    width: '100%',
    maxWidth: 42,
    paddingTop: PLOT_HEIGHT,
    paddingBottom: spacing.sm,
    borderRadius: radii.image,
    overflow: 'hidden',
  },
  selectedBand: { backgroundColor: colors.surfaceTranslucent },
  plot: { pointerEvents: 'none' },
});
