import {
  createScenario,
  type Scenario,
} from '../../../../dev/standIns/scenario';
import {
  buildRelease,
  buildSuperRelease,
} from '../../../../dev/testing/catalogFixture';
import { buildDelta } from '../../../../dev/testing/deltaFixture';
import { buildGarageItem } from '../../../../dev/testing/garageFixture';
import {
  buildBundledCatalog,
  createEmptyDatabase,
  type CatalogEntry,
} from '../../../../dev/testing/testDatabase';
import { searchReleases } from '../../searchService';
import type { Database, SqlExecutor } from '../../types/database';
import {
  installCatalogDelta,
  InvalidDeltaError,
} from '../catalogDeltaInstaller';
import { CATALOG_VERSION } from '../catalogInstaller';
import { saveGarageItem } from '../garageRepository';
import { migrateDatabase } from '../migrations';
import { prepareDatabase } from '../prepareDatabase';
import { loadChaseReleases, loadReleases } from '../releaseRepository';
import { loadStoredValue } from '../storedValueRepository';

const OWNED_RELEASE = buildSuperRelease();
const NEW_RELEASE = buildSuperRelease({
  toyNumber: 'JPD29',
  castingName: 'Twin Mill',
});

let bundledCatalog: ReturnType<typeof buildBundledCatalog>;
let scenario: Scenario;
let database: Database;

beforeEach(async () => {
  bundledCatalog = buildBundledCatalog([OWNED_RELEASE]);
  scenario = createScenario({});
  database = await createEmptyDatabase(bundledCatalog, scenario);
});

async function launchWithGarage() {
  await prepareDatabase(database);
  await saveGarageItem(
    database,
    buildGarageItem({ releaseId: OWNED_RELEASE.id }),
  );
}

function replaceBundledCatalog(entries: CatalogEntry[], version: number) {
  Object.assign(bundledCatalog, buildBundledCatalog(entries, version));
}

async function findReleases(text: string) {
  return (await searchReleases(database, { text, filters: {} })).releases;
}

/** Loads the schema and every table's rows. */
async function dumpDatabase() {
  const objects = await database.execute<{ type: string; name: string }>(
    'SELECT type, name FROM sqlite_schema ORDER BY name',
  );
  const tables = objects.filter(({ type }) => type === 'table');
  const rows = await Promise.all(
    tables.map(({ name }) => database.execute(`SELECT * FROM ${name}`)),
  );
  return { objects, rows };
}

type Operation = (target: Database) => Promise<void>;

/** Fails the transaction statement at `failureIndex`. Tells whether it was reached. */
async function runWithFailure(operation: Operation, failureIndex: number) {
  const failure = new Error('Interrupted');
  let statementCount = 0;
  const wrapTransaction = (transaction: SqlExecutor): SqlExecutor => ({
    execute: (sql, parameters) =>
      statementCount++ === failureIndex
        ? Promise.reject(failure)
        : transaction.execute(sql, parameters),
  });
  await operation({
    ...database,
    runTransaction: callback =>
      database.runTransaction(transaction =>
        callback(wrapTransaction(transaction)),
      ),
  }).catch(error => expect(error).toBe(failure));
  return statementCount > failureIndex;
}

/** Interrupts `operation` at each statement in turn. Returns the dump after each. */
async function interruptUntilComplete(operation: Operation) {
  const dumps = [];
  while (await runWithFailure(operation, dumps.length)) {
    dumps.push(await dumpDatabase());
  }
  expect(dumps.length).toBeGreaterThan(1);
  return dumps;
}

test('a first launch completes after interruptions at every statement', async () => {
  await interruptUntilComplete(migrateDatabase);
  await interruptUntilComplete(prepareDatabase);

  expect(await findReleases('supra')).toEqual([OWNED_RELEASE]);
});

describe('a later launch', () => {
  beforeEach(launchWithGarage);

  test('writes nothing', async () => {
    expect(await runWithFailure(prepareDatabase, 0)).toBe(false);
  });

  test('makes a newer bundled catalog searchable', async () => {
    replaceBundledCatalog([OWNED_RELEASE, NEW_RELEASE], 2);

    await prepareDatabase(database);

    expect(await findReleases('twin mill')).toEqual([NEW_RELEASE]);
  });

  test('keeps the garage and the indexes under a newer bundled catalog', async () => {
    const garageItems = await database.execute('SELECT * FROM garage_items');
    const { objects } = await dumpDatabase();
    replaceBundledCatalog([OWNED_RELEASE, NEW_RELEASE], 2);

    await prepareDatabase(database);

    expect(await dumpDatabase()).toEqual({
      objects,
      rows: expect.arrayContaining([garageItems]),
    });
  });

  test('retires an owned release that the newer bundled catalog lacks', async () => {
    replaceBundledCatalog([NEW_RELEASE], 2);

    await prepareDatabase(database);

    expect(await findReleases('supra')).toEqual([]);
    expect(await loadReleases(database, [OWNED_RELEASE.id])).toHaveLength(1);
  });

  test('keeps a downloaded version that is newer than the bundled one', async () => {
    await installCatalogDelta(database, buildDelta([NEW_RELEASE], 3));
    replaceBundledCatalog([OWNED_RELEASE], 2);

    await prepareDatabase(database);

    expect(await findReleases('twin mill')).toEqual([NEW_RELEASE]);
  });

  test('changes nothing when interrupted at any statement', async () => {
    const expected = await dumpDatabase();
    replaceBundledCatalog([NEW_RELEASE], 2);

    const dumps = await interruptUntilComplete(prepareDatabase);

    expect(dumps).toEqual(dumps.map(() => expected));
  });

  test('starts with the installed catalog on a full disk', async () => {
    const expected = await dumpDatabase();
    replaceBundledCatalog([NEW_RELEASE], 2);
    scenario.updateState({ disk: 'full' });

    await prepareDatabase(database);

    expect(await dumpDatabase()).toEqual(expected);
  });
});

describe('a delta', () => {
  beforeEach(launchWithGarage);

  test('stores its version', async () => {
    await installCatalogDelta(database, buildDelta([NEW_RELEASE], 5));

    expect(await loadStoredValue(database, CATALOG_VERSION)).toBe(5);
  });

  test('makes a new release searchable, with all its fields', async () => {
    const release = buildRelease({
      ...NEW_RELEASE,
      collectorNumber: '018/250',
      series: 'HW Dream Garage 1/5',
      baseCodes: ['V01', 'V02'],
      imageUrl: 'https://example.com/twin-mill.jpg',
    });

    await installCatalogDelta(database, buildDelta([release]));

    expect(await findReleases('twin mill')).toEqual([release]);
  });

  test("replaces a renamed casting's search terms", async () => {
    const renamedRelease = { ...OWNED_RELEASE, castingName: 'Toyota Celica' };

    await installCatalogDelta(database, buildDelta([renamedRelease]));

    expect(await findReleases('celica')).toEqual([renamedRelease]);
    expect(await findReleases('supra')).toEqual([]);
  });

  test.each([
    ['an older version', buildDelta([], 0)],
    ['records but no new version', buildDelta([NEW_RELEASE], 1)],
    ['an unknown casting', { ...buildDelta([NEW_RELEASE]), castings: [] }],
    ['an unknown release', { ...buildDelta([NEW_RELEASE]), releases: [] }],
  ])(
    'is refused, and changes nothing, with %s',
    async (_description, delta) => {
      const expected = await dumpDatabase();

      await expect(installCatalogDelta(database, delta)).rejects.toThrow(
        InvalidDeltaError,
      );

      expect(await dumpDatabase()).toEqual(expected);
    },
  );

  test('changes nothing when interrupted at any statement', async () => {
    const expected = await dumpDatabase();

    const dumps = await interruptUntilComplete(failingDatabase =>
      installCatalogDelta(failingDatabase, buildDelta([NEW_RELEASE])),
    );

    expect(dumps).toEqual(dumps.map(() => expected));
  });

  test('changes nothing on a full disk', async () => {
    const expected = await dumpDatabase();
    scenario.updateState({ disk: 'full' });

    await expect(
      installCatalogDelta(database, buildDelta([NEW_RELEASE])),
    ).rejects.toThrow('disk is full');

    expect(await dumpDatabase()).toEqual(expected);
  });
});

describe('a retired release', () => {
  beforeEach(async () => {
    await launchWithGarage();
    await installCatalogDelta(
      database,
      buildDelta([{ ...OWNED_RELEASE, isRetired: true }]),
    );
  });

  test.each(['supra', 'HKL08', 'HKL', ''])('is not found by %p', async text => {
    expect(await findReleases(text)).toEqual([]);
  });

  test('leaves its chase list', async () => {
    expect(await loadChaseReleases(database, 2023, 2023)).toEqual([]);
  });

  test('still loads by id', async () => {
    expect(await loadReleases(database, [OWNED_RELEASE.id])).toEqual([
      { ...OWNED_RELEASE, chaseKind: null },
    ]);
  });
});
