import type { ReactElement } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useIsCompact } from '../../hooks/useIsCompact';
import { Button, type ButtonProps } from './Button';

/** Above this text scale, an icon would force a one-word label to break. */
const MAX_ICON_FONT_SCALE = 1.2;

interface ActionBarProps {
  actions: ButtonProps[];
}

/** Equally wide buttons below a screen's scrolling content. */
export function ActionBar({ actions }: ActionBarProps): ReactElement {
  const isLabelWidthLimited =
    useIsCompact() || PixelRatio.getFontScale() > MAX_ICON_FONT_SCALE;
  const hasRoomForIcons = !isLabelWidthLimited || actions.length === 1;
  return (
    <View style={styles.bar}>
      {actions.map(action => (
        <Button
          key={action.label}
          {...action}
          icon={hasRoomForIcons ? action.icon : undefined}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: 10,
  },
  button: { flex: 1, paddingHorizontal: spacing.xs },
});
