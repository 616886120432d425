import { buildSuperRelease } from '../../../../dev/testing/catalogFixture';
import { createPreparedDatabase } from '../../../../dev/testing/testDatabase';
import {
  loadSiblingReleases,
  loadSuperCheck,
  saveSuperCheck,
} from '../superCheckRepository';

const CHECK = { paint: 'yes', tires: 'yes', checkedAt: 1000 } as const;

test('a later check replaces the stored one', async () => {
  const database = await createPreparedDatabase();
  const laterCheck = { paint: 'no', tires: 'unsure', checkedAt: 2000 } as const;
  await saveSuperCheck(database, 'HKL08', CHECK);
  await saveSuperCheck(database, 'HKL08', laterCheck);
  expect(await loadSuperCheck(database, 'HKL08')).toEqual(laterCheck);
});

test('a check belongs to one release', async () => {
  const database = await createPreparedDatabase();
  await saveSuperCheck(database, 'HKG87', CHECK);
  expect(await loadSuperCheck(database, 'HKL08')).toBeNull();
});

test('siblings have the same casting and year', async () => {
  const database = await createPreparedDatabase();
  const siblings = await loadSiblingReleases(database, buildSuperRelease());
  expect(siblings.map(({ id }) => id)).toEqual(['HKG87']);
});

test('siblings exclude retired releases', async () => {
  const database = await createPreparedDatabase();
  await database.execute(
    "UPDATE releases SET is_retired = 1 WHERE id = 'HKG87'",
  );
  expect(await loadSiblingReleases(database, buildSuperRelease())).toEqual([]);
});
