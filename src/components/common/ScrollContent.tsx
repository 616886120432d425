import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { spacing } from '../../constants/theme';

interface ScrollContentProps {
  ref?: Ref<ScrollView>;
  onScroll?: ScrollViewProps['onScroll'];
  children: ReactNode;
}

/** The scrolling body of a screen, with screen padding and evenly spaced children. */
export function ScrollContent({
  ref,
  onScroll,
  children,
}: ScrollContentProps): ReactElement {
  return (
    <ScrollView
      ref={ref}
      onScroll={onScroll}
      scrollEventThrottle={16}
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
