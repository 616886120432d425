import { del, get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import sqlJsWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';

import type { Database } from '../../src/services/types/database';
import { createSqlJsDatabase } from '../standIns/database';
import type { Scenario } from '../standIns/scenario';

const DATABASE_KEY = 'castmark.db';

/** Creates a database that IndexedDB keeps across reloads. */
export async function createBrowserDatabase(
  scenario: Scenario,
): Promise<Database> {
  const manifest = await (await fetch('/catalog.json')).json();
  return createSqlJsDatabase({
    sqlJs: await initSqlJs({ locateFile: () => sqlJsWasmUrl }),
    scenario,
    bundledCatalog: {
      version: manifest.version,
      loadBytes: async () => (await fetch('/catalog.sqlite')).bytes(),
    },
    bytes: await get(DATABASE_KEY),
    saveBytes: bytes => set(DATABASE_KEY, bytes),
  });
}

export function deleteBrowserDatabase(): Promise<void> {
  return del(DATABASE_KEY);
}
