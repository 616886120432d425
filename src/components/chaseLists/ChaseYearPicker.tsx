import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../constants/theme';
import { FIRST_CHASE_YEAR } from '../../domain/chaseLists';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { Sheet } from '../common/Sheet';
import { Touchable } from '../common/Touchable';
import { YearGrid } from '../search/YearGrid';

interface ChaseYearPickerProps {
  year: number;
  currentYear: number;
  onChange: (year: number) => void;
}

export function ChaseYearPicker({
  year,
  currentYear,
  onChange,
}: ChaseYearPickerProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <View style={styles.picker}>
        <IconButton
          label="Previous year"
          icon={ChevronLeft}
          onPress={() => onChange(year - 1)}
          isDisabled={year <= FIRST_CHASE_YEAR}
        />
        <Touchable
          label={`Year ${year}`}
          onPress={() => setIsSheetOpen(true)}
          style={styles.yearButton}
        >
          <AppText variant="title">{year}</AppText>
          <ChevronDown size={18} color={colors.textSecondary} />
        </Touchable>
        <IconButton
          label="Next year"
          icon={ChevronRight}
          onPress={() => onChange(year + 1)}
          isDisabled={year >= currentYear}
        />
      </View>
      {isSheetOpen && (
        <Sheet title="Choose a year" onClose={() => setIsSheetOpen(false)}>
          <YearGrid
            availableRange={{
              firstYear: FIRST_CHASE_YEAR,
              lastYear: currentYear,
            }}
            selectedRange={{ firstYear: year, lastYear: year }}
            cellRole="radio"
            onSelect={selectedYear => {
              onChange(selectedYear);
              setIsSheetOpen(false);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picker: {
    flexDirection: 'row',
    gap: spacing.sm,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.screen,
  },
  yearButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceTranslucent,
  },
});
