import RNFS from 'react-native-fs';
import Share from 'react-native-share';

import { fileSharing } from '../fileSharing';

jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  writeFile: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const FILE = { name: 'garage.csv', mimeType: 'text/csv', content: '"Citroën"' };

beforeEach(() => jest.clearAllMocks());

test('writes the content to the cache as UTF-8', async () => {
  await fileSharing.shareTextFile(FILE);

  expect(RNFS.writeFile).toHaveBeenCalledWith(
    '/cache/garage.csv',
    '"Citroën"',
    'utf8',
  );
});

test('opens a share sheet that resolves on cancellation', async () => {
  await fileSharing.shareTextFile(FILE);

  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/garage.csv',
    type: 'text/csv',
    failOnCancel: false,
  });
});

test('shares nothing when the write fails', async () => {
  jest.mocked(RNFS.writeFile).mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(fileSharing.shareTextFile(FILE)).rejects.toThrow('ENOSPC');
  expect(Share.open).not.toHaveBeenCalled();
});
