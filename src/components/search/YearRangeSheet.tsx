import { useState, type ReactElement } from 'react';

import {
  formatYearRange,
  selectYear,
  type YearRange,
} from '../../domain/searchFilters';
import { AppText } from '../common/AppText';
import { Sheet } from '../common/Sheet';
import { YearGrid } from './YearGrid';

interface YearRangeSheetProps {
  availableRange: YearRange;
  onSelect: (range: YearRange | undefined) => void;
  onClose: () => void;
}

export function YearRangeSheet({
  availableRange,
  onSelect,
  onClose,
}: YearRangeSheetProps): ReactElement {
  const [range, setRange] = useState<YearRange>();
  const label = `Show ${range ? formatYearRange(range) : 'all years'}`;
  return (
    <Sheet
      title="Release years"
      actions={[{ label, onPress: () => onSelect(range) }]}
      onClose={onClose}
    >
      <AppText variant="caption" color="textSecondary">
        Tap one year, or two for a range.
      </AppText>
      <YearGrid
        availableRange={availableRange}
        selectedRange={range}
        cellRole="checkbox"
        onSelect={year => setRange(selectYear(range, year))}
      />
    </Sheet>
  );
}
