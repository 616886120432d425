import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

import type { Haptics } from '../types/device';

export const haptics: Haptics = {
  playFeedback(kind): void {
    const playback =
      kind === 'tick'
        ? impactAsync(ImpactFeedbackStyle.Light)
        : notificationAsync(NotificationFeedbackType.Success);
    // Feedback is optional, and a device may have no vibration motor.
    playback.catch(() => undefined);
  },
};
