import { useIsFocused } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { GarageSort } from '../../domain/garage';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { OptionSheet } from '../common/OptionSheet';

const SORT_LABELS: Record<GarageSort, string> = {
  newest: 'Newest',
  oldest: 'Oldest',
  name: 'Name',
  year: 'Release year',
  paid: 'Highest paid',
  worth: 'Highest worth',
};

interface SortBarProps {
  title: string;
  sorts: GarageSort[];
  sort: GarageSort;
  onChange: (sort: GarageSort) => void;
}

export function SortBar({
  title,
  sorts,
  sort,
  onChange,
}: SortBarProps): ReactElement {
  const isFocused = useIsFocused();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <View style={styles.bar}>
      <AppText variant="title" role="heading" style={styles.title}>
        {title}
      </AppText>
      <Chip
        label={SORT_LABELS[sort]}
        accessibilityLabel={`Sort by: ${SORT_LABELS[sort]}`}
        trailingIcon={ChevronDown}
        onPress={() => {
          Keyboard.dismiss();
          setIsSheetOpen(true);
        }}
      />
      {isSheetOpen && isFocused && (
        <OptionSheet
          title="Sort by"
          options={sorts.map(value => ({ value, label: SORT_LABELS[value] }))}
          value={sort}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, marginRight: spacing.sm },
});
