import { Mutex } from 'async-mutex';
import type { SqlJsStatic } from 'sql.js';

import type {
  Database,
  SqlExecutor,
  SqlValue,
} from '../../src/services/types/database';
import type { Scenario } from './scenario';

const WRITE_PATTERN = /^\s*(INSERT|UPDATE|DELETE|CREATE)\b/;

const DISK_DELAY_MS = 10_000;

export interface BundledCatalog {
  version: number;
  loadBytes(): Promise<Uint8Array>;
}

interface SqlJsDatabaseOptions {
  sqlJs: SqlJsStatic;
  scenario: Scenario;
  bundledCatalog: BundledCatalog;
  /** The content of an existing database file. */
  bytes?: Uint8Array;
  /** Receives the database file after each committed write. */
  saveBytes?: (bytes: Uint8Array) => Promise<void>;
}

/** SQLite in WebAssembly, for the preview, the tests and the benchmarks. */
export function createSqlJsDatabase({
  sqlJs,
  scenario,
  bundledCatalog,
  bytes,
  saveBytes,
}: SqlJsDatabaseOptions): Database {
  const connection = new sqlJs.Database(bytes);
  const mutex = new Mutex();

  const executor: SqlExecutor = {
    async execute<Row>(sql: string, parameters?: SqlValue[]) {
      const { disk } = scenario.getState();
      if (disk === 'full' && WRITE_PATTERN.test(sql)) {
        throw new Error('database or disk is full');
      }
      if (disk === 'unreadable') {
        throw new Error('disk I/O error');
      }
      if (disk === 'delay') {
        await new Promise(resolve => setTimeout(resolve, DISK_DELAY_MS));
      }
      const statement = connection.prepare(sql, parameters);
      try {
        const rows: Row[] = [];
        while (statement.step()) {
          rows.push(statement.getAsObject() as Row);
        }
        return rows;
      } finally {
        statement.free();
      }
    },
  };

  function runTransaction<Result>(
    operation: (transaction: SqlExecutor) => Promise<Result>,
  ): Promise<Result> {
    return mutex.runExclusive(async () => {
      connection.run('BEGIN');
      const result = await operation(executor).catch(error => {
        connection.run('ROLLBACK');
        throw error;
      });
      connection.run('COMMIT');
      await saveBytes?.(connection.export());
      return result;
    });
  }

  return {
    async open() {
      if (scenario.getState().disk === 'unreadable') {
        throw new Error('unable to open database file');
      }
    },
    execute: (sql, parameters) =>
      WRITE_PATTERN.test(sql)
        ? runTransaction(() => executor.execute(sql, parameters))
        : mutex.runExclusive(() => executor.execute(sql, parameters)),
    runTransaction,
    getBundledCatalogVersion: async () => bundledCatalog.version,
    async runWithBundledCatalog(operation) {
      const catalog = new sqlJs.Database(await bundledCatalog.loadBytes());
      const [files] = catalog.exec('SELECT file FROM pragma_database_list');
      connection.run('ATTACH ? AS bundled', files?.values[0]);
      try {
        await operation();
      } finally {
        connection.run('DETACH bundled');
        catalog.close();
      }
    },
  };
}
