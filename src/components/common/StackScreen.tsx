import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { Glow } from './Glow';
import { IconButton } from './IconButton';

const DISMISS_BUTTONS = {
  back: { label: 'Back', icon: ChevronLeft },
  close: { label: 'Close', icon: X },
};

interface StackScreenProps {
  title?: string;
  dismissButton?: keyof typeof DISMISS_BUTTONS;
  /** Replaces the default action of the dismiss button, which is to go back. */
  onDismiss?: () => void;
  /** The color of a glow behind the top of the screen. */
  glowColor?: string;
  children: ReactNode;
}

/** The frame of a pushed screen: safe areas, header and keyboard avoidance. */
export function StackScreen({
  title,
  dismissButton = 'back',
  onDismiss,
  glowColor,
  children,
}: StackScreenProps): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
      {glowColor !== undefined && (
        <Glow color={glowColor} style={styles.glow} />
      )}
      <View style={[styles.header, { marginTop: insets.top }]}>
        <IconButton
          {...DISMISS_BUTTONS[dismissButton]}
          onPress={onDismiss ?? navigation.goBack}
        />
        {title !== undefined && (
          <AppText
            variant="bodyStrong"
            role="heading"
            align="center"
            numberOfLines={1}
            style={styles.title}
          >
            {title}
          </AppText>
        )}
      </View>
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background, overflow: 'hidden' },
  glow: { top: -130, left: -130, right: -130, height: 520 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1, marginRight: sizes.touchTarget },
  body: { flex: 1 },
});
