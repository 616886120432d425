import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, colors, radii, sizes } from '../../constants/theme';
import { listYears, type YearRange } from '../../domain/searchFilters';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

const CELL_PADDING = 3;

interface YearGridProps {
  availableRange: YearRange;
  selectedRange: YearRange | undefined;
  cellRole: 'checkbox' | 'radio';
  onSelect: (year: number) => void;
}

export function YearGrid({
  availableRange,
  selectedRange,
  cellRole,
  onSelect,
}: YearGridProps): ReactElement {
  const selectedYears = selectedRange ? listYears(selectedRange) : [];
  return (
    <View style={styles.grid}>
      {listYears(availableRange).map(year => {
        const isSelected = selectedYears.includes(year);
        const isEndpoint =
          year === selectedRange?.firstYear || year === selectedRange?.lastYear;
        return (
          <Touchable
            key={year}
            role={cellRole}
            label={String(year)}
            aria-checked={isSelected}
            onPress={() => onSelect(year)}
            style={styles.target}
          >
            <View
              style={[
                styles.cell,
                isSelected && styles.selected,
                isEndpoint && styles.endpoint,
              ]}
            >
              <AppText
                variant="code"
                color={isEndpoint ? 'textInverse' : 'textPrimary'}
              >
                {year}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -CELL_PADDING,
  },
  // Five widths of exactly 20% can round to more than one row.
  target: { width: '19.99%', padding: CELL_PADDING },
  cell: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.image,
    backgroundColor: colors.surfaceRaised,
  },
  selected: { backgroundColor: applyOpacity(colors.accent, 0.28) },
  endpoint: { backgroundColor: colors.accent },
});
