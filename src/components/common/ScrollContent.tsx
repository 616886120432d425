import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';

interface ScrollContentProps {
  ref?: Ref<ScrollView>;
  children: ReactNode;
}

/** The scrolling body of a screen, with screen padding and evenly spaced children. */
export function ScrollContent({
  ref,
  children,
}: ScrollContentProps): ReactElement {
  return (
    <ScrollView
      ref={ref}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.lg,
  },
});
