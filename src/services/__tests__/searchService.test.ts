import fc from 'fast-check';

import { buildRelease } from '../../../dev/testing/catalogFixture';
import {
  createPreparedDatabase,
  type CatalogEntry,
} from '../../../dev/testing/testDatabase';
import type { SearchFilters } from '../../domain/searchFilters';
import { SEARCH_PAGE_SIZE } from '../database/searchRepository';
import { searchReleases } from '../searchService';
import type { Database } from '../types/database';

function buildEntry(
  toyNumber: string,
  castingName: string,
  year: number,
  overrides: Partial<CatalogEntry> = {},
): CatalogEntry {
  return { ...buildRelease({ toyNumber, castingName, year }), ...overrides };
}

const ENTRIES = [
  buildEntry('HKG27', 'Volvo P1800 Gasser', 2023),
  buildEntry('P1800', 'Twin Mill II', 2009),
  buildEntry('HKK10', 'Eroded Twin Mill II', 2023),
  buildEntry('57126', 'Golden Arrow', 2003),
  buildEntry('1967', 'Fire Eater', 1982),
  buildEntry('13351', "'67 Camaro", 1995, { colorFamily: 'white' }),
  buildEntry('FJW46', "'67 Camaro Convertible", 2018),
  buildEntry('GHC10', "'69 Camaro", 2020, { colorFamily: 'blue' }),
  buildEntry('J3247', 'Bone Shaker', 2006),
  buildEntry('X1641', 'Baja Bone Shaker', 2013),
  buildEntry('W3099', 'Shark Bite', 2012),
  buildEntry('R0951', 'Nissan Skyline GT-R (BNR34)', 2010),
  buildEntry('CFH19', 'Lamborghini Huracán', 2015),
  buildEntry('HTF22', 'Purple Passion', 2024, { aliases: ['Gold Passion'] }),
  buildEntry('13350', 'Purple Passion', 1995, { colorFamily: 'gold' }),
  buildEntry('HKL08', "'82 Toyota Supra", 2023),
  buildEntry('JJK28', "'82 Toyota Supra", 2026),
  buildEntry('K7612', "'69 Pontiac GTO", 2007),
  buildEntry('K7612S', "'69 Pontiac GTO", 2007),
  buildEntry('DJF85', 'Volkswagen Drag Bus', 2016),
  buildEntry('J3434', "'55 Chevy (2006)", 2006),
  buildEntry('HCV05', "'55 Chevy (2006)", 2022, { colorFamily: 'gray' }),
  buildEntry('HKC98', "'55 Chevy Panel", 2023),
];

let database: Database;

beforeAll(async () => {
  database = await createPreparedDatabase(ENTRIES);
});

function searchText(text: string, filters: SearchFilters = {}) {
  return searchReleases(database, { text, filters });
}

async function findToyNumbers(text: string, filters?: SearchFilters) {
  const { releases } = await searchText(text, filters);
  return releases.map(release => release.toyNumber);
}

describe('by toy number', () => {
  test.each([
    'hkg27',
    'HKG27-N9C0',
    'hkg27n9c0',
    'HKG 27',
    ' "hkg27" ',
    'volvo hkg27',
    'hkg2',
  ])('%p finds HKG27', async text => {
    expect(await findToyNumbers(text)).toEqual(['HKG27']);
  });

  test('ignores the package code of a numeric toy number', async () => {
    expect(await findToyNumbers('13351-0910')).toEqual(['13351']);
  });

  test('finds the Super that shares a printed number', async () => {
    expect(await findToyNumbers('k7612')).toEqual(['K7612', 'K7612S']);
  });

  test('lists the toy number before a name that holds it', async () => {
    expect(await findToyNumbers('p1800')).toEqual(['P1800', 'HKG27']);
  });
});

describe('by name', () => {
  test.each(['67 camaro', '’67 Camaro', 'camaro 1967', '1967 camaro'])(
    '%p lists the exact name before a newer, longer one',
    async text => {
      expect(await findToyNumbers(text)).toEqual(['13351', 'FJW46']);
    },
  );

  test.each([
    ['boneshaker', ['J3247', 'X1641']],
    ['hot wheels bone shaker', ['J3247', 'X1641']],
    ['skyline gtr', ['R0951']],
    ['gtr r34', ['R0951']],
    ['huracan', ['CFH19']],
    ['lambo', ['CFH19']],
    ['vw bus', ['DJF85']],
    ['twin mill 2', ['P1800', 'HKK10']],
    ['2023 supra', ['HKL08']],
    ['blue camaro', ['GHC10']],
    ['grey chevy', ['HCV05']],
  ])('%p finds %p without a correction', async (text, expected) => {
    const { releases, correctedText } = await searchText(text);

    expect(releases.map(release => release.toyNumber)).toEqual(expected);
    expect(correctedText).toBeUndefined();
  });

  test('lists equal matches newest first', async () => {
    expect(await findToyNumbers('camaro')).toEqual(['GHC10', 'FJW46', '13351']);
  });

  test('lists a matching name before a matching alias', async () => {
    expect(await findToyNumbers('gold')).toEqual(['57126', 'HTF22', '13350']);
  });

  test('lists the color that a card name states first', async () => {
    expect(await findToyNumbers('Gold Passion')).toEqual(['13350', 'HTF22']);
  });
});

describe('a casting name with a debut year', () => {
  test.each(['55 chevy', "'55 Chevy (2006)"])(
    'is an exact match of %p',
    async text => {
      expect(await findToyNumbers(text)).toEqual(['HCV05', 'J3434', 'HKC98']);
    },
  );

  test('matches that year only in the releases of that year', async () => {
    expect(await findToyNumbers('2006 chevy')).toEqual(['J3434']);
  });
});

describe('approximate matches', () => {
  test.each([
    ['lamborgini', 'lamborghini'],
    ['lamborgi', 'lamborghini'],
    ['kamaro', 'camaro'],
    ['toyota surpa', 'toyota supra'],
    ['bone shakr', 'bone shaker'],
    ['sky line', 'skyline'],
    ['HKLO8', 'hkl08'],
  ])('corrects %p to %p', async (text, expected) => {
    expect((await searchText(text)).correctedText).toBe(expected);
  });

  test('never substitutes another toy number', async () => {
    expect(await findToyNumbers('HKG28')).toEqual([]);
  });
});

describe('filters', () => {
  test('a year range includes both ends', async () => {
    const yearRange = { firstYear: 1995, lastYear: 2018 };

    expect(await findToyNumbers('camaro', { yearRange })).toEqual([
      'FJW46',
      '13351',
    ]);
  });

  test('a color applies to a toy number too', async () => {
    expect(await findToyNumbers('HKG27', { colorFamily: 'pink' })).toEqual([]);
  });

  test.each<[SearchFilters, string[]]>([
    [{ colorFamily: 'gold' }, ['13350']],
    [{ yearRange: { firstYear: 2024, lastYear: 2026 } }, ['JJK28', 'HTF22']],
    [{ casting: { id: 'Bone Shaker', name: 'Bone Shaker' } }, ['J3247']],
  ])('%j works without text', async (filters, expected) => {
    expect(await findToyNumbers(' ', filters)).toEqual(expected);
  });
});

describe('unusual text', () => {
  test.each([
    '%',
    '_',
    '"',
    "'; DROP TABLE releases; --",
    'トヨタ',
    'constructor',
  ])('%p finds nothing', async text => {
    expect(await findToyNumbers(text)).toEqual([]);
  });

  test('any text gets a count that agrees with its results', () =>
    fc.assert(
      fc.asyncProperty(fc.string({ maxLength: 80 }), async text => {
        const { releases, totalCount } = await searchText(text);
        expect(releases).toHaveLength(totalCount);
      }),
    ));
});

test('consecutive pages hold each release once', async () => {
  const ids = Array.from(
    { length: SEARCH_PAGE_SIZE + 5 },
    (_, index) => `id${index}`,
  );
  const pagedDatabase = await createPreparedDatabase(
    ids.map(id => buildRelease({ id })),
  );

  const pages = await Promise.all(
    [0, SEARCH_PAGE_SIZE].map(offset =>
      searchReleases(pagedDatabase, { text: 'supra', filters: {} }, offset),
    ),
  );

  const foundIds = pages.flatMap(page => page.releases.map(({ id }) => id));
  expect(foundIds.sort()).toEqual(ids.sort());
});
