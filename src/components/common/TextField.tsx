import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { colors, fonts, radii, sizes, spacing } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText, MAX_FONT_SCALE } from './AppText';

/** The appearance of every text input. */
export const TEXT_INPUT_PROPS = {
  keyboardAppearance: 'dark',
  maxFontSizeMultiplier: MAX_FONT_SCALE,
  placeholderTextColor: colors.textSecondary,
  selectionColor: colors.accent,
} satisfies TextInputProps;

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  ref?: Ref<TextInput>;
  label: string;
  error?: string;
  /** Controls beside the input. */
  trailing?: ReactNode;
  onFocus?: () => void;
  onBlur?: () => void;
}

export function TextField({
  label,
  error,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <AppText variant="label" color="textSecondary" aria-hidden>
        {label}
      </AppText>
      <View style={styles.row}>
        <TextInput
          {...TEXT_INPUT_PROPS}
          aria-label={label}
          onFocus={() => {
            setIsFocused(true);
            onFocus?.();
          }}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          style={[
            styles.input,
            isFocused && styles.focused,
            error !== undefined && styles.invalid,
            style,
          ]}
          {...inputProps}
        />
        {trailing}
      </View>
      {error !== undefined && (
        <AppText variant="caption" color="negative" role="alert">
          {error}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button,
    padding: 14,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
    color: colors.textPrimary,
    fontFamily: fonts.medium,
    fontSize: 16,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.negative },
});
