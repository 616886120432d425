import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '../../constants/theme';
import type { ToastContent } from '../../context/ToastContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from './AppText';
import { Button } from './Button';
import { FadeInView } from './FadeInView';
import { Touchable } from './Touchable';

const MESSAGE_TIMEOUT_MS = 3_000;

const ACTION_TIMEOUT_MS = 10_000;

interface ToastProps {
  content: ToastContent;
  onDismiss: () => void;
}

export function Toast({ content, onDismiss }: ToastProps): ReactElement {
  const { message, tone, action } = content;
  useAnnouncement(message);

  const onTimeout = useEffectEvent(onDismiss);
  useEffect(() => {
    if (content.tone !== 'success') {
      return;
    }
    const timeoutMs = content.action ? ACTION_TIMEOUT_MS : MESSAGE_TIMEOUT_MS;
    const timer = setTimeout(() => onTimeout(), timeoutMs);
    return () => clearTimeout(timer);
  }, [content]);

  return (
    <FadeInView role="status" style={styles.toast}>
      {tone === 'success' ? (
        <CircleCheck size={sizes.icon} color={colors.positive} />
      ) : (
        <CircleAlert size={sizes.icon} color={colors.negative} />
      )}
      <AppText variant="captionStrong" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Button
          variant="link"
          label={action.label}
          onPress={() => {
            onDismiss();
            action.onPress();
          }}
        />
      )}
      {tone === 'error' && (
        <Touchable label="Dismiss" onPress={onDismiss} style={styles.dismiss}>
          <X size={18} color={colors.textSecondary} />
        </Touchable>
      )}
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 6px 24px ${colors.scrim}`,
  },
  message: { flex: 1, padding: 10 },
  dismiss: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: -spacing.md,
  },
});
