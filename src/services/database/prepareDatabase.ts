import type { Database } from '../types/database';
import { installBundledCatalog } from './catalogInstaller';
import { migrateDatabase } from './migrations';

/** Each step is atomic, so the next call resumes after an interruption. */
export async function prepareDatabase(database: Database): Promise<void> {
  await database.open();
  await migrateDatabase(database);
  await installBundledCatalog(database);
}
