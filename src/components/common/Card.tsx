import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii } from '../../constants/theme';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  return <View style={[cardStyles.card, style]} {...viewProps} />;
}

/** Exported for pressable cards, which apply it to a `Touchable`. */
export const cardStyles = StyleSheet.create({
  card: {
    padding: 14,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
});
