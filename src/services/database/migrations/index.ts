import type { Database } from '../../types/database';
import { INITIAL_SCHEMA } from './001InitialSchema';

/** Append only: `PRAGMA user_version` counts the migrations that have run. */
const MIGRATIONS: string[][] = [INITIAL_SCHEMA];

/** Runs the pending `migrations` in one transaction. */
export async function migrateDatabase(
  database: Database,
  migrations = MIGRATIONS,
): Promise<void> {
  const [row] = await database.execute<{ user_version: number }>(
    'PRAGMA user_version',
  );
  const schemaVersion = row?.user_version ?? 0;
  if (schemaVersion > migrations.length) {
    throw new Error(
      `Database schema version ${schemaVersion} is newer than the supported version ${migrations.length}.`,
    );
  }
  if (schemaVersion < migrations.length) {
    await database.runTransaction(async transaction => {
      for (const statement of migrations.slice(schemaVersion).flat()) {
        await transaction.execute(statement);
      }
      await transaction.execute(`PRAGMA user_version = ${migrations.length}`);
    });
  }
}
