import { NativeModules } from 'react-native';

/**
 * Returns `EXPO_PUBLIC_API_URL`, which the bundler inlines. Without it, a debug
 * build uses the proxy of the Metro server that served its bundle.
 */
export function getApiBaseUrl(): string {
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL;
  if (configuredUrl) {
    return configuredUrl;
  }
  if (!__DEV__) {
    throw new Error('EXPO_PUBLIC_API_URL was unset when the bundle was built.');
  }
  const { scriptURL } = NativeModules.SourceCode.getConstants();
  return `${new URL(scriptURL).origin}/api`;
}
