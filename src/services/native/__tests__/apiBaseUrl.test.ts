import { NativeModules } from 'react-native';

import { getApiBaseUrl } from '../apiBaseUrl';

afterEach(() => {
  delete process.env.EXPO_PUBLIC_API_URL;
  Object.assign(globalThis, { __DEV__: true });
});

test('returns the configured URL', () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.example.com';

  expect(getApiBaseUrl()).toBe('https://api.example.com');
});

test('defaults to the Metro proxy in a debug build', () => {
  NativeModules.SourceCode.getConstants = () => ({
    scriptURL: 'http://10.0.2.2:8081/index.bundle?platform=android',
  });

  expect(getApiBaseUrl()).toBe('http://10.0.2.2:8081/api');
});

test('has no default in a release build', () => {
  Object.assign(globalThis, { __DEV__: false });

  expect(getApiBaseUrl).toThrow('EXPO_PUBLIC_API_URL');
});
