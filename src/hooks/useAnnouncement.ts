import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Announces `message`, if any, to screen readers on mount and whenever it changes. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message !== undefined) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
