import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { colors, fonts, radii, sizes, spacing } from '../../constants/theme';
import { TEXT_INPUT_PROPS } from './TextField';
import { Touchable } from './Touchable';

const MAX_QUERY_LENGTH = 80;

interface SearchFieldProps {
  ref?: Ref<TextInput>;
  label: string;
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({
  ref,
  label,
  placeholder,
  value,
  onChangeText,
}: SearchFieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <Search size={sizes.icon} color={colors.textSecondary} />
      <TextInput
        {...TEXT_INPUT_PROPS}
        ref={ref}
        aria-label={label}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <Touchable
          label="Clear text"
          onPress={() => onChangeText('')}
          style={styles.clearButton}
        >
          <X size={18} color={colors.textSecondary} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 10,
    color: colors.textPrimary,
    fontFamily: fonts.bold,
    fontSize: 15,
  },
  clearButton: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
