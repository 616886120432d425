import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useIsCompact } from '../../hooks/useIsCompact';
import { Button, type ButtonProps } from './Button';

interface ActionBarProps {
  actions: ButtonProps[];
}

/** Equally wide buttons below a screen's scrolling content. */
export function ActionBar({ actions }: ActionBarProps): ReactElement {
  const hasRoomForIcons = !useIsCompact() || actions.length === 1;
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
  button: { flex: 1, paddingHorizontal: spacing.sm },
});
