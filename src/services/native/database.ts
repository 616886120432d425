import RNFS from 'react-native-fs';
import {
  NitroSQLite,
  type NitroSQLiteConnection,
} from 'react-native-nitro-sqlite';
import { z } from 'zod';

import type { Database, SqlExecutor, SqlValue } from '../types/database';
import { copyBundledFile, deleteFileIfPresent, readBundledFile } from './files';

const DATABASE_NAME = 'castmark.db';

const catalogManifestSchema = z.object({ version: z.number().int() });

export function createDatabase(): Database {
  let connection: NitroSQLiteConnection | null = null;
  let lastOperation: Promise<unknown> = Promise.resolve();

  function runExclusively<Result>(
    operation: (executor: SqlExecutor) => Promise<Result>,
  ): Promise<Result> {
    const result = lastOperation.then(() => {
      if (connection === null) {
        throw new Error(`${DATABASE_NAME} is not open. Call open() first.`);
      }
      return operation(createExecutor(connection));
    });
    lastOperation = result.catch(() => undefined);
    return result;
  }

  const database: Database = {
    async open(): Promise<void> {
      connection ??= openConnection();
      // Android has no temporary directory that SQLite can find, so a large
      // sort or statement journal fails unless it stays in memory.
      await database.execute('PRAGMA temp_store = MEMORY');
    },
    execute: (sql, parameters) =>
      runExclusively(executor => executor.execute(sql, parameters)),
    runTransaction: operation =>
      runExclusively(executor => runTransaction(executor, operation)),
    getBundledCatalogVersion,
    runWithBundledCatalog: operation =>
      runWithBundledCatalog(database, operation),
  };
  return database;
}

function openConnection(): NitroSQLiteConnection {
  try {
    return NitroSQLite.open({ name: DATABASE_NAME });
  } catch (error) {
    if (!String(error).includes('is already open')) {
      throw error;
    }
    // The native connection outlives a reload of the JavaScript runtime.
    NitroSQLite.native.close(DATABASE_NAME);
    return NitroSQLite.open({ name: DATABASE_NAME });
  }
}

function createExecutor(connection: NitroSQLiteConnection): SqlExecutor {
  return {
    async execute<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]> {
      const { rows } = await connection.executeAsync(sql, parameters);
      return rows._array as Row[];
    },
  };
}

// The library's `transaction` leaves the transaction open when COMMIT fails,
// and replaces the error that `operation` throws with one of its own class.
async function runTransaction<Result>(
  executor: SqlExecutor,
  operation: (transaction: SqlExecutor) => Promise<Result>,
): Promise<Result> {
  await executor.execute('BEGIN');
  try {
    const result = await operation(executor);
    await executor.execute('COMMIT');
    return result;
  } catch (error) {
    // ROLLBACK fails when SQLite has already rolled back, as after SQLITE_FULL.
    await executor.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

async function getBundledCatalogVersion(): Promise<number> {
  const manifest = await readBundledFile('catalog.json');
  return catalogManifestSchema.parse(JSON.parse(manifest)).version;
}

async function runWithBundledCatalog(
  executor: SqlExecutor,
  operation: () => Promise<void>,
): Promise<void> {
  // SQLite cannot open an Android asset in place.
  const copyPath = `${RNFS.DocumentDirectoryPath}/bundled-catalog.sqlite`;
  try {
    await copyBundledFile('catalog.sqlite', copyPath);
    await executor.execute('ATTACH DATABASE ? AS bundled', [copyPath]);
    try {
      await operation();
    } finally {
      await executor.execute('DETACH DATABASE bundled');
    }
  } finally {
    await deleteFileIfPresent(copyPath);
  }
}
