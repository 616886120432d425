import {
  useCallback,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../constants/theme';
import { ToastContext, type ToastContent } from '../../context/ToastContext';
import { Toast } from '../common/Toast';

/** Clears the tab bar and an `ActionBar`. */
const BOTTOM_OFFSET = 72;

/** Shows toasts above `children`, where they outlast the screen that opened them. */
export function ToastProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const insets = useSafeAreaInsets();
  const [toasts, setToasts] = useState<ToastContent[]>([]);

  const showToast = useCallback((toast: ToastContent) => {
    setToasts(current => [
      toast,
      ...current.filter(({ subjectId }) => subjectId !== toast.subjectId),
    ]);
  }, []);

  function dismissToast(toast: ToastContent): void {
    setToasts(current => current.filter(other => other !== toast));
  }

  /**
   * Runs on each touch, so that a confirmation does not cover the controls of
   * the next screen. Returning false leaves the touch to its target.
   */
  function dismissConfirmations(): false {
    toasts
      .filter(({ tone, action }) => tone === 'success' && !action)
      .forEach(dismissToast);
    return false;
  }

  return (
    <ToastContext value={showToast}>
      <View
        onStartShouldSetResponderCapture={dismissConfirmations}
        style={styles.content}
      >
        {children}
      </View>
      <View style={[styles.stack, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
        {toasts.map(toast => (
          <Toast
            key={`${toast.subjectId}:${toast.message}`}
            content={toast}
            onDismiss={() => dismissToast(toast)}
          />
        ))}
      </View>
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  stack: {
    position: 'absolute',
    left: spacing.screen,
    right: spacing.screen,
    gap: spacing.xs,
  },
});
