import { z } from 'zod';

import type { Database } from '../types/database';
import {
  loadStoredValue,
  saveStoredValue,
  type StoredValue,
} from './storedValueRepository';

const CATALOG_TABLES = ['castings', 'releases', 'chase_entries'];

export const CATALOG_VERSION: StoredValue<number> = {
  key: 'catalogVersion',
  schema: z.int(),
  defaultValue: 0,
};

/** Replaces the catalog tables if the bundled catalog is newer. User tables stay. */
export async function installBundledCatalog(database: Database): Promise<void> {
  const bundledVersion = await database.getBundledCatalogVersion();
  if (bundledVersion <= (await loadStoredValue(database, CATALOG_VERSION))) {
    return;
  }
  await database.runWithBundledCatalog(() =>
    database.runTransaction(async transaction => {
      for (const table of CATALOG_TABLES) {
        await transaction.execute(`DELETE FROM main.${table}`);
        await transaction.execute(
          `INSERT INTO main.${table} SELECT * FROM bundled.${table}`,
        );
      }
      await saveStoredValue(transaction, CATALOG_VERSION, bundledVersion);
    }),
  );
}
