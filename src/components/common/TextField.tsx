import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { colors, fonts, radii, sizes } from '../../constants/theme';
import { AppText, MAX_FONT_SCALE } from './AppText';

/** The appearance of every text input. */
export const TEXT_INPUT_PROPS = {
  keyboardAppearance: 'dark',
  maxFontSizeMultiplier: MAX_FONT_SCALE,
  placeholderTextColor: colors.textSecondary,
  selectionColor: colors.accent,
} satisfies TextInputProps;

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  error?: string;
  onBlur?: () => void;
}

export function TextField({
  label,
  error,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <AppText variant="label" color="textSecondary" aria-hidden>
        {label}
      </AppText>
      <TextInput
        {...TEXT_INPUT_PROPS}
        aria-label={label}
        onFocus={() => setIsFocused(true)}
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
      {error !== undefined && (
        <AppText
          variant="caption"
          color="negative"
          role="alert"
          aria-live="polite"
        >
          {error}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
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
