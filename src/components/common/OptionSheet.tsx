import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, sizes } from '../../constants/theme';
import { AppText } from './AppText';
import { ListCard } from './ListCard';
import type { Option } from './SegmentedControl';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

interface OptionSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** A sheet that selects one option and then closes. */
export function OptionSheet<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  function selectOption(option: Option<Value>): void {
    onChange(option.value);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <ListCard>
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.label}
              role="radio"
              label={option.label}
              aria-checked={isSelected}
              onPress={() => selectOption(option)}
              style={styles.row}
            >
              <AppText
                variant="bodyStrong"
                color={isSelected ? 'accent' : 'textPrimary'}
                style={styles.label}
              >
                {option.label}
              </AppText>
              {isSelected && <Check size={sizes.icon} color={colors.accent} />}
            </Touchable>
          );
        })}
      </ListCard>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: sizes.button },
  label: { flex: 1 },
});
