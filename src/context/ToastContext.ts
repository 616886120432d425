import { createContext, use } from 'react';

export interface ToastContent {
  message: string;
  /** A success disappears after a timeout; an error stays until it is dismissed. */
  tone: 'success' | 'error';
  action?: { label: string; onPress: () => void };
}

type ShowToast = (content: ToastContent) => void;

export const ToastContext = createContext<ShowToast | null>(null);

/** Returns the function that shows a toast, which replaces the current one. */
export function useShowToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) {
    throw new Error('useShowToast requires a ToastProvider ancestor.');
  }
  return showToast;
}
