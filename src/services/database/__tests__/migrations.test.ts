import { createEmptyDatabase } from '../../../../dev/testing/testDatabase';
import { migrateDatabase } from '../migrations';

const FIRST_MIGRATION = [
  'CREATE TABLE notes (text)',
  "INSERT INTO notes VALUES ('mint')",
];
const SECOND_MIGRATION = ['ALTER TABLE notes ADD COLUMN rating DEFAULT 5'];

async function createFirstVersionDatabase() {
  const database = await createEmptyDatabase();
  await migrateDatabase(database, [FIRST_MIGRATION]);
  return database;
}

test('runs only the pending migrations and keeps the rows', async () => {
  const database = await createFirstVersionDatabase();

  await migrateDatabase(database, [FIRST_MIGRATION, SECOND_MIGRATION]);

  expect(await database.execute('SELECT * FROM notes')).toEqual([
    { text: 'mint', rating: 5 },
  ]);
});

test('rolls back a migration that fails midway', async () => {
  const database = await createFirstVersionDatabase();
  const failingMigration = ['DELETE FROM notes', 'DROP TABLE missing'];

  await expect(
    migrateDatabase(database, [FIRST_MIGRATION, failingMigration]),
  ).rejects.toThrow('no such table');

  expect(await database.execute('SELECT * FROM notes')).toEqual([
    { text: 'mint' },
  ]);
});

test('rejects a database written by a newer app version', async () => {
  const database = await createFirstVersionDatabase();

  await expect(migrateDatabase(database, [])).rejects.toThrow(
    'schema version 1 is newer',
  );
});
