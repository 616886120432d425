import { Platform } from 'react-native';
import RNFS from 'react-native-fs';

import {
  copyBundledFile,
  deleteFileIfPresent,
  readBundledFile,
} from '../files';

jest.mock('react-native-fs', () => ({
  MainBundlePath: '/bundle',
  copyFile: jest.fn(),
  copyFileAssets: jest.fn(),
  exists: async (path: string) => path === '/existing',
  readFile: async (path: string) => `file ${path}`,
  readFileAssets: async (name: string) => `asset ${name}`,
  unlink: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test.each([
  ['android', 'asset catalog.json'],
  ['ios', 'file /bundle/catalog.json'],
] as const)('reads a bundled file on %s', async (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(await readBundledFile('catalog.json')).toBe(expected);
});

test.each([
  ['android', RNFS.copyFileAssets, 'catalog.sqlite'],
  ['ios', RNFS.copyFile, '/bundle/catalog.sqlite'],
] as const)(
  'copies a bundled file on %s',
  async (platform, copyFile, source) => {
    jest.replaceProperty(Platform, 'OS', platform);

    await copyBundledFile('catalog.sqlite', '/copy');

    expect(copyFile).toHaveBeenCalledWith(source, '/copy');
  },
);

test('deletes an existing destination of a copy', async () => {
  await copyBundledFile('catalog.sqlite', '/existing');

  expect(RNFS.unlink).toHaveBeenCalledWith('/existing');
});

test('does not unlink an absent file', async () => {
  await deleteFileIfPresent('/absent');

  expect(RNFS.unlink).not.toHaveBeenCalled();
});
