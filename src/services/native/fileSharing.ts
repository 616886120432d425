import RNFS from 'react-native-fs';
import Share from 'react-native-share';

import type { FileSharing } from '../types/device';

export const fileSharing: FileSharing = {
  // The file stays in the cache, because the receiving Android app may read it
  // after the share sheet closes. The library can share no other directory.
  async shareTextFile({ name, mimeType, content }): Promise<void> {
    const path = `${RNFS.CachesDirectoryPath}/${name}`;
    await RNFS.writeFile(path, content, 'utf8');
    await Share.open({
      url: `file://${path}`,
      type: mimeType,
      failOnCancel: false,
    });
  },
};
