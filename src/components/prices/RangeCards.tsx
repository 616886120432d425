import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { spacing } from '../../constants/theme';
import { formatMoneyRange } from '../../domain/money';
import type { ConditionPrices } from '../../domain/prices';
import { ConversionNote } from './ConversionNote';
import { RangeCard } from './RangeCard';
import { computeRangeLayout, RANGE_CARD_GAP } from './rangeLayout';
import { getFontScale } from './textMetrics';

/** The width of "Not enough sales", in characters of a range. */
const NO_RANGE_CHARACTER_COUNT = 13;

/** One card for each of `groups`, sized for the widest range. */
export function RangeCards({
  groups,
}: {
  groups: ConditionPrices[];
}): ReactElement {
  const frame = useSafeAreaFrame();
  const [rowWidth, setRowWidth] = useState(frame.width - 2 * spacing.screen);
  const { isStacked, fontSize } = computeRangeLayout({
    rowWidth,
    cardCount: groups.length,
    characterCount: Math.max(...groups.map(countRangeCharacters)),
    fontScale: getFontScale(),
  });

  return (
    <View
      style={styles.stack}
      onLayout={event => setRowWidth(event.nativeEvent.layout.width)}
    >
      <View style={isStacked ? styles.stack : styles.row}>
        {groups.map(prices => (
          <RangeCard
            key={prices.condition}
            prices={prices}
            fontSize={fontSize}
            style={!isStacked && styles.column}
          />
        ))}
      </View>
      <ConversionNote groups={groups} />
    </View>
  );
}

function countRangeCharacters({ range, currency }: ConditionPrices): number {
  return range
    ? formatMoneyRange(range.lowCents, range.highCents, currency).length
    : NO_RANGE_CHARACTER_COUNT;
}

const styles = StyleSheet.create({
  stack: { gap: RANGE_CARD_GAP },
  row: { flexDirection: 'row', gap: RANGE_CARD_GAP },
  column: { flex: 1 },
});
