import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { spacing } from '../../constants/theme';
import { formatMoney } from '../../domain/money';
import type { HistoryMonth } from '../../domain/priceHistory';
import { CONDITIONS } from '../../domain/sale';
import { formatCount, joinParts } from '../../domain/text';
import { AppText } from '../common/AppText';
import { CONDITION_COLORS, CONDITION_LABELS } from '../prices/conditions';
import { MARKER_SIZE, SeriesMarker } from './SeriesMarker';

interface MonthMediansProps {
  medians: HistoryMonth['medians'];
  currency: string;
}

/** Both medians of one month. It is also the chart's legend. */
export function MonthMedians({
  medians,
  currency,
}: MonthMediansProps): ReactElement {
  return (
    <View style={styles.row}>
      {CONDITIONS.map(condition => {
        const median = medians[condition];
        return (
          <View key={condition} accessible style={styles.median}>
            <AppText
              variant="price"
              color={median ? 'textPrimary' : 'textSecondary'}
            >
              {median ? formatMoney(median.medianCents, currency) : '–'}
            </AppText>
            <View style={styles.legend}>
              <Svg aria-hidden width={MARKER_SIZE} height={MARKER_SIZE}>
                <SeriesMarker
                  condition={condition}
                  x={MARKER_SIZE / 2}
                  y={MARKER_SIZE / 2}
                />
              </Svg>
              <AppText variant="caption" color={CONDITION_COLORS[condition]}>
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

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  median: { minWidth: '48%' },
  legend: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
