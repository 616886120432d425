import { Platform } from 'react-native';
import RNFS from 'react-native-fs';

/** Reads a UTF-8 file from the Android assets or the iOS main bundle. */
export function readBundledFile(name: string): Promise<string> {
  return Platform.OS === 'android'
    ? RNFS.readFileAssets(name, 'utf8')
    : RNFS.readFile(`${RNFS.MainBundlePath}/${name}`, 'utf8');
}

/** Copies a bundled file to `destinationPath`, replacing an existing file. */
export async function copyBundledFile(
  name: string,
  destinationPath: string,
): Promise<void> {
  // On iOS, `copyFile` rejects when the destination exists.
  await deleteFileIfPresent(destinationPath);
  if (Platform.OS === 'android') {
    await RNFS.copyFileAssets(name, destinationPath);
  } else {
    await RNFS.copyFile(`${RNFS.MainBundlePath}/${name}`, destinationPath);
  }
}

export async function deleteFileIfPresent(path: string): Promise<void> {
  if (await RNFS.exists(path)) {
    await RNFS.unlink(path);
  }
}
