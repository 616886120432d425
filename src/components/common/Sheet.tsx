import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, spacing } from '../../constants/theme';
import { ActionBar } from './ActionBar';
import { AppText } from './AppText';
import type { ButtonProps } from './Button';
import { FadeInView } from './FadeInView';
import { IconButton } from './IconButton';

interface SheetProps {
  title: string;
  /** A short uppercase line above the title. */
  overline?: string;
  actions?: ButtonProps[];
  onClose: () => void;
  children: ReactNode;
}

/** A modal bottom sheet with scrolling content, open while it is mounted. */
export function Sheet({
  title,
  overline,
  actions,
  onClose,
  children,
}: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.overlay, { paddingTop: insets.top + spacing.sm }]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <FadeInView
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: insets.bottom }]}
        >
          <View style={styles.header}>
            <View style={styles.titles}>
              {overline !== undefined && (
                <AppText variant="label" color="accent">
                  {overline}
                </AppText>
              )}
              <AppText variant="title" role="heading">
                {title}
              </AppText>
            </View>
            <IconButton label="Close" icon={X} onPress={onClose} />
          </View>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {actions && <ActionBar actions={actions} />}
        </FadeInView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  overlay: {
    flex: 1,
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surfaceSunken,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.screen,
    paddingBottom: spacing.sm,
  },
  titles: { flex: 1, gap: 2 },
  content: {
    gap: 10,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.md,
  },
});
