import { Platform } from 'react-native';

/** The store that sells Pro on this device. */
export const STORE =
  Platform.OS === 'android'
    ? {
        name: 'Google Play',
        subscriptionsUrl: 'https://play.google.com/store/account/subscriptions',
      }
    : {
        name: 'App Store',
        subscriptionsUrl: 'https://apps.apple.com/account/subscriptions',
      };
