import { getGenericPassword, setGenericPassword } from 'react-native-keychain';

import { secureStorage } from '../secureStorage';

jest.mock('react-native-keychain', () => {
  const credentialsByService = new Map();
  return {
    ACCESSIBLE: {},
    STORAGE_TYPE: {},
    getGenericPassword: jest.fn(
      async ({ service }) => credentialsByService.get(service) ?? false,
    ),
    setGenericPassword: jest.fn(async (username, password, { service }) => {
      credentialsByService.set(service, { username, password });
      return { service };
    }),
  };
});

test('stores each key separately', async () => {
  await secureStorage.setItem('first', '1');
  await secureStorage.setItem('second', '2');

  expect(await secureStorage.getItem('first')).toBe('1');
});

test('returns null for an absent key', async () => {
  expect(await secureStorage.getItem('absent')).toBeNull();
});

test('rejects when the keychain is unreadable', async () => {
  jest.mocked(getGenericPassword).mockRejectedValueOnce(new Error('Locked'));

  await expect(secureStorage.getItem('first')).rejects.toThrow('Locked');
});

test('rejects when the keychain reports a failed write', async () => {
  jest.mocked(setGenericPassword).mockResolvedValueOnce(false);

  await expect(secureStorage.setItem('first', '1')).rejects.toThrow('"first"');
});
