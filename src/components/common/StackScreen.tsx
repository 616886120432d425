import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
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
  /** Fades the glow, from 1 to 0. */
  glowOpacity?: SharedValue<number>;
  children: ReactNode;
}

/** The frame of a pushed screen: safe areas, header and keyboard avoidance. */
export function StackScreen({
  title,
  dismissButton = 'back',
  onDismiss,
  glowColor,
  glowOpacity,
  children,
}: StackScreenProps): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const glowStyle = useAnimatedStyle(() => ({
    opacity: glowOpacity?.get() ?? 1,
  }));
  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
      {glowColor !== undefined && (
        <Animated.View style={[styles.glow, glowStyle]}>
          <Glow color={glowColor} />
        </Animated.View>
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
  glow: {
    position: 'absolute',
    top: -130,
    left: -130,
    right: -130,
    height: 520,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
  },
  title: {
    flex: 1,
    marginRight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
  },
  body: { flex: 1 },
});
