import { createApi } from '../api/client';
import type { Services } from '../types';
import { getApiBaseUrl } from './apiBaseUrl';
import { billing } from './billing';
import { createCamera } from './camera';
import { createDatabase } from './database';
import { fileSharing } from './fileSharing';
import { haptics } from './haptics';
import { createNetwork } from './network';
import { secureStorage } from './secureStorage';
import { textRecognizer } from './textRecognizer';

export function createNativeServices(): Services {
  return {
    api: createApi(getApiBaseUrl()),
    billing,
    camera: createCamera(),
    database: createDatabase(),
    fileSharing,
    haptics,
    network: createNetwork(),
    secureStorage,
    textRecognizer,
  };
}
