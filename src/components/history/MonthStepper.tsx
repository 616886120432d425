import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { formatMonth } from '../../domain/dates';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';

interface MonthStepperProps {
  /** ISO months in ascending order. */
  months: string[];
  selectedMonth: string;
  onSelectMonth: (month: string) => void;
}

/** Full-size targets for changing the month, since chart columns can be narrow. */
export function MonthStepper({
  months,
  selectedMonth,
  onSelectMonth,
}: MonthStepperProps): ReactElement {
  const selectedIndex = months.indexOf(selectedMonth);
  const steps = [
    {
      label: 'Previous month',
      icon: ChevronLeft,
      month: months[selectedIndex - 1],
    },
    {
      label: 'Next month',
      icon: ChevronRight,
      month: months[selectedIndex + 1],
    },
  ];
  return (
    <View style={styles.row}>
      <View accessible style={styles.title}>
        <AppText variant="label" color="textSecondary">
          Sold in
        </AppText>
        <AppText variant="heading">{formatMonth(selectedMonth)}</AppText>
      </View>
      {months.length > 1 &&
        steps.map(({ label, icon, month }) => (
          <IconButton
            key={label}
            label={label}
            icon={icon}
            isDisabled={!month}
            onPress={() => month && onSelectMonth(month)}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1, gap: 2 },
});
