import { z } from 'zod';

import { logRecoverableError } from '../logging';
import type { Database, SqlExecutor } from '../types/database';
import { indexCastings } from './searchIndexRepository';
import {
  loadStoredValue,
  saveStoredValue,
  type StoredValue,
} from './storedValueRepository';

const BUNDLED_TABLES = ['castings', 'releases', 'chase_entries'];

export const CATALOG_VERSION: StoredValue<number> = {
  key: 'catalogVersion',
  schema: z.int(),
  defaultValue: 0,
};

/**
 * Installs the bundled catalog if it is newer. User tables stay. A failure, as
 * on a full disk, rejects only when there is no earlier catalog to start with.
 */
export async function installBundledCatalog(database: Database): Promise<void> {
  const bundledVersion = await database.getBundledCatalogVersion();
  const installedVersion = await loadStoredValue(database, CATALOG_VERSION);
  if (installedVersion === CATALOG_VERSION.defaultValue) {
    await replaceCatalog(database, bundledVersion);
  } else if (installedVersion < bundledVersion) {
    await replaceCatalog(database, bundledVersion).catch(logRecoverableError);
  }
}

function replaceCatalog(database: Database, version: number): Promise<void> {
  return database.runWithBundledCatalog(() =>
    database.runTransaction(async transaction => {
      await runWithoutReleaseIndexes(transaction, copyBundledTables);
      await indexBundledCastings(transaction);
      await saveStoredValue(transaction, CATALOG_VERSION, version);
    }),
  );
}

/** Creating an index after a bulk insert is faster than maintaining it during one. */
async function runWithoutReleaseIndexes(
  transaction: SqlExecutor,
  operation: (transaction: SqlExecutor) => Promise<void>,
): Promise<void> {
  const indexes = await transaction.execute<{ name: string; sql: string }>(
    `SELECT name, sql FROM main.sqlite_schema
     WHERE type = 'index' AND tbl_name = 'releases' AND sql IS NOT NULL`,
  );
  for (const { name } of indexes) {
    await transaction.execute(`DROP INDEX main.${name}`);
  }
  await operation(transaction);
  for (const { sql } of indexes) {
    await transaction.execute(sql);
  }
}

async function copyBundledTables(transaction: SqlExecutor): Promise<void> {
  // A garage item can reference a release that the bundled catalog lacks.
  await transaction.execute(
    `UPDATE main.releases SET is_retired = 1
     WHERE id NOT IN (SELECT id FROM bundled.releases)`,
  );
  await transaction.execute('DELETE FROM main.chase_entries');
  for (const table of BUNDLED_TABLES) {
    await transaction.execute(
      `INSERT OR REPLACE INTO main.${table} SELECT * FROM bundled.${table}`,
    );
  }
}

async function indexBundledCastings(transaction: SqlExecutor): Promise<void> {
  const rows = await transaction.execute<
    Record<'id' | 'name' | 'aliases', string>
  >('SELECT id, name, aliases FROM bundled.castings');
  await indexCastings(
    transaction,
    rows.map(row => ({ ...row, aliases: JSON.parse(row.aliases) })),
  );
}
