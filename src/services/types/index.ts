import type { Api } from './api';
import type { Billing } from './billing';
import type { Camera } from './camera';
import type { Database } from './database';
import type {
  FileSharing,
  Haptics,
  Network,
  SecureStorage,
  TextRecognizer,
} from './device';

/** All I/O of the app. The entry point passes one implementation to `App`. */
export interface Services {
  api: Api;
  billing: Billing;
  camera: Camera;
  database: Database;
  fileSharing: FileSharing;
  haptics: Haptics;
  network: Network;
  secureStorage: SecureStorage;
  textRecognizer: TextRecognizer;
}
