import { Linking } from 'react-native';

import { logRecoverableError } from './logging';

export function isHttpsUrl(url: string): boolean {
  return /^https:\/\/\S+$/i.test(url);
}

/**
 * Opens `url` outside the app. Resolves to false when its scheme is not https
 * or the system cannot open it, and never rejects.
 */
export async function openHttpsUrl(url: string): Promise<boolean> {
  if (!isHttpsUrl(url)) {
    return false;
  }
  try {
    await Linking.openURL(url);
    return true;
  } catch (error) {
    logRecoverableError(error);
    return false;
  }
}
