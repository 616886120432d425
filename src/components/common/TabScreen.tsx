import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes, spacing } from '../../constants/theme';
import { AppText } from './AppText';

interface TabScreenProps {
  title: string;
  /** Controls at the end of the header. */
  headerActions?: ReactNode;
  /** Fills the screen behind the header and the children. */
  background?: ReactNode;
  children: ReactNode;
}

/** The frame of a tab: the top safe area and a large title. */
export function TabScreen({
  title,
  headerActions,
  background,
  children,
}: TabScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <View style={StyleSheet.absoluteFill}>{background}</View>
      <View style={[styles.header, { marginTop: insets.top + spacing.sm }]}>
        <AppText
          variant="display"
          role="heading"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.title}
        >
          {title}
        </AppText>
        {headerActions}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background, overflow: 'hidden' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.screen,
  },
  title: { flex: 1 },
});
