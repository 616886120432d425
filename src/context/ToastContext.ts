import { createContext, use } from 'react';

export interface ToastContent {
  message: string;
  /** A success disappears after a timeout; an error stays until it is dismissed. */
  tone: 'success' | 'error';
  action?: { label: string; onPress: () => void };
  /** A toast replaces the one with an equal `subjectId`, and stacks on others. */
  subjectId?: string;
}

type ShowToast = (content: ToastContent) => void;

export const ToastContext = createContext<ShowToast | null>(null);

export function useShowToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) {
    throw new Error('useShowToast requires a ToastProvider ancestor.');
  }
  return showToast;
}
