import type { z } from 'zod';

import { logRecoverableError } from './logging';
import type { SecureStorage } from './types/device';

/** Returns the JSON value of `key`, or null if it is absent, invalid or unreadable. */
export async function loadSecureValue<Value>(
  secureStorage: SecureStorage,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  try {
    const json = await secureStorage.getItem(key);
    return json === null ? null : schema.parse(JSON.parse(json));
  } catch (error) {
    logRecoverableError(error);
    return null;
  }
}
