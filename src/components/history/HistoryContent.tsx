import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { formatMonth } from '../../domain/dates';
import {
  buildPriceHistory,
  isSmallSample,
  listMedians,
  type PriceHistory,
} from '../../domain/priceHistory';
import { MIN_SALE_COUNT, type PriceSummary } from '../../domain/prices';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { SectionHeader } from '../common/SectionHeader';
import { ConversionNote } from '../prices/ConversionNote';
import { SaleList } from '../prices/SaleList';
import { HistoryChart } from './HistoryChart';
import { MonthMedians } from './MonthMedians';
import { MonthStepper } from './MonthStepper';

interface HistoryContentProps {
  /** Must hold at least one comp. */
  summary: PriceSummary;
  header: ReactElement;
  onOpenComps: () => void;
}

/** The chart, and the sales of the selected month, which is at first the newest. */
export function HistoryContent({
  summary,
  header,
  onOpenComps,
}: HistoryContentProps): ReactElement {
  const history = useMemo(() => buildPriceHistory(summary), [summary]);
  const { months, currency } = history;
  const [requestedMonth, setRequestedMonth] = useState<string>();
  const { month, medians, comps } =
    months.find(entry => entry.month === requestedMonth) ?? months.at(-1)!;
  const selection = { selectedMonth: month, onSelectMonth: setRequestedMonth };

  return (
    <SaleList
      group={{ comps, currency }}
      emptyText={`We have no sale from ${formatMonth(month)}.`}
    >
      {header}
      <Card style={styles.card}>
        <MonthStepper
          months={months.map(entry => entry.month)}
          {...selection}
        />
        <MonthMedians medians={medians} history={history} />
        <HistoryChart history={history} {...selection} />
        <AppText variant="caption" color="textSecondary">
          {describeChart(history)}
        </AppText>
      </Card>
      <ConversionNote groups={[history]} />
      <SectionHeader
        title={`${formatMonth(month)} sales`}
        action={{ label: 'All sales', onPress: onOpenComps }}
      />
    </SaleList>
  );
}

function describeChart(history: PriceHistory): string {
  if (history.months.length === 1) {
    return "Only one month has sales, so there's no trend yet.";
  }
  return listMedians(history).some(isSmallSample)
    ? `Hollow points have fewer than ${MIN_SALE_COUNT} sales.`
    : "Each point is that month's median.";
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
