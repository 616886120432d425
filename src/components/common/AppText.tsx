import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import {
  colors,
  typography,
  type ColorName,
  type TextVariant,
} from '../../constants/theme';

/** The largest system text scale at which a 320-point screen still fits. */
export const MAX_FONT_SCALE = 1.5;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}
