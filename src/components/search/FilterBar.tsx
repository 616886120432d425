import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { fonts, spacing } from '../../constants/theme';
import {
  formatColorFamily,
  formatYearRange,
  type SearchFilters,
} from '../../domain/searchFilters';
import { formatCount } from '../../domain/text';
import { useCatalogYearRange } from '../../hooks/useSearch';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { ColorSheet } from './ColorSheet';
import { YearRangeSheet } from './YearRangeSheet';

type SheetName = 'Years' | 'Color';

interface FilterBarProps {
  filters: SearchFilters;
  resultCount: number | undefined;
  onChange: (filters: SearchFilters) => void;
}

export function FilterBar({
  filters,
  resultCount,
  onChange,
}: FilterBarProps): ReactElement {
  const { casting, yearRange, colorFamily } = filters;
  const catalogYearRange = useCatalogYearRange();
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const closeSheet = (): void => setSheetName(null);

  function updateFilters(changes: SearchFilters): void {
    onChange({ ...filters, ...changes });
    closeSheet();
  }

  function renderSheetChip(name: SheetName): ReactElement {
    return (
      <Chip
        label={name}
        trailingIcon={ChevronDown}
        onPress={() => {
          Keyboard.dismiss();
          setSheetName(name);
        }}
      />
    );
  }

  function renderActiveChip(
    filterName: keyof SearchFilters,
    label: string,
  ): ReactElement {
    return (
      <Chip
        isActive
        label={label}
        accessibilityLabel={`Remove filter ${label}`}
        trailingIcon={X}
        onPress={() => updateFilters({ [filterName]: undefined })}
      />
    );
  }

  return (
    <>
      <View style={styles.bar}>
        {casting && renderActiveChip('casting', casting.name)}
        {yearRange
          ? renderActiveChip('yearRange', formatYearRange(yearRange))
          : renderSheetChip('Years')}
        {colorFamily
          ? renderActiveChip('colorFamily', formatColorFamily(colorFamily))
          : renderSheetChip('Color')}
        {resultCount !== undefined && (
          <AppText
            variant="badge"
            color="textSecondary"
            align="right"
            accessibilityLiveRegion="polite"
            style={styles.count}
          >
            {formatCount(resultCount, 'release')}
          </AppText>
        )}
      </View>
      {sheetName === 'Years' && catalogYearRange && (
        <YearRangeSheet
          availableRange={catalogYearRange}
          onSelect={range => updateFilters({ yearRange: range })}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'Color' && (
        <ColorSheet
          onSelect={family => updateFilters({ colorFamily: family })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  count: { flex: 1, minWidth: 56, fontFamily: fonts.mono, letterSpacing: -0.2 },
});
