import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import initSqlJs from 'sql.js';

import {
  MIN_RELEASE_COUNT,
  validateApiUrl,
  validateCatalog,
} from '../releaseConfiguration';

describe('validateApiUrl', () => {
  test('accepts an https URL', () => {
    expect(validateApiUrl('https://api.example.com/v1')).toBeNull();
  });

  test.each([undefined, ''])('reports %p as unset', apiUrl => {
    expect(validateApiUrl(apiUrl)).toMatch(/^EXPO_PUBLIC_API_URL .* unset\.$/);
  });

  test.each(['http://api.example.com', 'api.example.com', 'https://'])(
    'rejects %s and quotes it',
    apiUrl => {
      expect(validateApiUrl(apiUrl)).toContain(`"${apiUrl}"`);
    },
  );
});

describe('validateCatalog', () => {
  let directory: string;

  beforeEach(() => {
    directory = mkdtempSync(path.join(tmpdir(), 'castmark-catalog-'));
  });

  afterEach(() => rmSync(directory, { recursive: true }));

  async function writeCatalog(releaseSeries: string[]) {
    const { Database } = await initSqlJs();
    const database = new Database();
    database.run(
      'CREATE TABLE releases AS SELECT value AS series FROM json_each(?)',
      [JSON.stringify(releaseSeries)],
    );
    writeFileSync(path.join(directory, 'catalog.sqlite'), database.export());
    writeFileSync(path.join(directory, 'catalog.json'), '{"version": 1}');
    database.close();
  }

  const FULL_CATALOG = Array<string>(MIN_RELEASE_COUNT).fill('Mainline');

  test('accepts a full catalog', async () => {
    await writeCatalog(FULL_CATALOG);

    expect(await validateCatalog(directory)).toBeNull();
  });

  test('rejects a catalog with too few releases', async () => {
    await writeCatalog(FULL_CATALOG.slice(1));

    expect(await validateCatalog(directory)).toContain('has 17999 releases');
  });

  test('rejects a full catalog with a sample release', async () => {
    await writeCatalog([...FULL_CATALOG, 'Sample']);

    expect(await validateCatalog(directory)).toContain('development catalog');
  });

  test.each(['catalog.sqlite', 'catalog.json'])(
    'rejects a directory without %s',
    async name => {
      await writeCatalog(FULL_CATALOG);
      rmSync(path.join(directory, name));

      expect(await validateCatalog(directory)).toContain(
        `${name} does not exist`,
      );
    },
  );

  test('rejects a file that is not a SQLite database', async () => {
    await writeCatalog(FULL_CATALOG);
    writeFileSync(path.join(directory, 'catalog.sqlite'), 'plain text');

    expect(await validateCatalog(directory)).toContain('is not a catalog');
  });
});
