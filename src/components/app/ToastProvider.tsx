import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { ToastContext, type ToastContent } from '../../context/ToastContext';
import { Toast } from '../common/Toast';

const MESSAGE_TIMEOUT_MS = 3_000;

const ACTION_TIMEOUT_MS = 10_000;

/** Shows one toast above `children`, where it outlasts the screen that opened it. */
export function ToastProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [toast, setToast] = useState<ToastContent | null>(null);

  useEffect(() => {
    if (toast?.tone !== 'success') {
      return;
    }
    const timeoutMs = toast.action ? ACTION_TIMEOUT_MS : MESSAGE_TIMEOUT_MS;
    const timer = setTimeout(() => setToast(null), timeoutMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <Toast
          key={toast.message}
          {...toast}
          onDismiss={() => setToast(null)}
        />
      )}
    </ToastContext>
  );
}
