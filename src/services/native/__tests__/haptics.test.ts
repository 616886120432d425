import { impactAsync, notificationAsync } from 'expo-haptics';

import { haptics } from '../haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));

test('plays a tick as a light impact', () => {
  haptics.playFeedback('tick');

  expect(impactAsync).toHaveBeenCalledWith('light');
});

test('plays a success as a notification', () => {
  haptics.playFeedback('success');

  expect(notificationAsync).toHaveBeenCalledWith('success');
});
