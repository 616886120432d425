import type { SecureStorage } from '../../src/services/types/device';
import type { Scenario } from './scenario';

/** Keeps its items in `items`, which is `localStorage` in the preview. */
export function createFakeSecureStorage(
  scenario: Scenario,
  items: Record<string, string>,
): SecureStorage {
  function assertReadable(): void {
    if (scenario.getState().keychain === 'unreadable') {
      throw new Error('The keychain is unreadable.');
    }
  }

  return {
    async getItem(key) {
      assertReadable();
      return items[key] ?? null;
    },
    async setItem(key, value) {
      assertReadable();
      items[key] = value;
    },
  };
}
