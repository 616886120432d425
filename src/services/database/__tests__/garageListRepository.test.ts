import {
  cacheMedian,
  createGarageServices,
} from '../../../../dev/testing/garageFixture';
import type { GarageItem, GarageRequest } from '../../../domain/garage';
import type { Database } from '../../types/database';
import { EXCHANGE_RATES } from '../currencyRepository';
import { GARAGE_PAGE_SIZE, loadGaragePage } from '../garageListRepository';
import { saveCurrencySetting } from '../priceRepository';

const ITEMS: Partial<GarageItem>[] = [
  {
    id: 'volvo',
    releaseId: 'HKG27',
    paidEachCents: 500,
    note: 'Swap meet, 50% off',
  },
  {
    id: 'supra',
    releaseId: 'JJK28',
    paidEachCents: null,
    quantity: 4,
    note: '誕生日',
  },
  { id: 'camaro', releaseId: '13351', paidEachCents: 900, condition: 'loose' },
];

async function loadItemIds(
  database: Database,
  request: Partial<GarageRequest>,
  offset = 0,
) {
  const { entries } = await loadGaragePage(
    database,
    { filterText: '', sort: 'newest', ...request },
    offset,
  );
  return entries.map(entry => entry.item.id);
}

test.each([
  ['newest', ['camaro', 'supra', 'volvo']],
  ['oldest', ['volvo', 'supra', 'camaro']],
  ['year', ['supra', 'volvo', 'camaro']],
  ['paid', ['camaro', 'volvo', 'supra']],
] as const)('sorts by %s', async (sort, expectedIds) => {
  const { database } = await createGarageServices(ITEMS);

  expect(await loadItemIds(database, { sort })).toEqual(expectedIds);
});

test('sorts by casting name', async () => {
  const { database } = await createGarageServices([
    { id: 'sample', releaseId: 'HKG12' },
    ...ITEMS,
  ]);

  expect(await loadItemIds(database, { sort: 'name' })).toEqual([
    'camaro',
    'supra',
    'sample',
    'volvo',
  ]);
});

test('sorts by quantity times median, with unpriced items last', async () => {
  const { database } = await createGarageServices(ITEMS);
  await cacheMedian(database, 'HKG27', 1000);
  await cacheMedian(database, 'JJK28', 300);

  expect(await loadItemIds(database, { sort: 'worth' })).toEqual([
    'supra',
    'volvo',
    'camaro',
  ]);
});

test('compares amounts of different currencies through the exchange rates', async () => {
  const { database } = await createGarageServices([
    { id: 'dollars', paidEachCents: 10_00 },
    { id: 'yen', paidEachCents: 400_00, currency: 'JPY' },
  ]);
  await saveCurrencySetting(database, EXCHANGE_RATES, {
    publishedOn: '2027-01-08',
    rates: { USD: 1.25, JPY: 160 },
  });

  expect(await loadItemIds(database, { sort: 'paid' })).toEqual([
    'dollars',
    'yen',
  ]);
});

test.each([
  ['VOLV', ['volvo']],
  ['1967 camaro', ['camaro']],
  ["'67 Camaro (1983)", ['camaro']],
  ['’82 Toyotá', ['supra']],
  ['jjk2', ['supra']],
  ['white 1995', ['camaro']],
  ['green', ['volvo']],
  ['loose', ['camaro']],
  ['swap MEET', ['volvo']],
  ['誕生', ['supra']],
  ['%', ['volvo']],
  ["' OR 1=1 --", []],
  ['volvo camaro', []],
])('filters by %p', async (filterText, expectedIds) => {
  const { database } = await createGarageServices(ITEMS);

  expect(await loadItemIds(database, { filterText })).toEqual(expectedIds);
});

test('counts the cars of the matching items by quantity', async () => {
  const { database } = await createGarageServices(ITEMS);

  const page = await loadGaragePage(
    database,
    { filterText: 'white', sort: 'newest' },
    0,
  );

  expect(page).toMatchObject({ matchingCarCount: 5, totalCarCount: 6 });
});

test('pages through items that tie without repeating or skipping one', async () => {
  const itemCount = GARAGE_PAGE_SIZE + 5;
  const { database } = await createGarageServices(
    Array(itemCount).fill({ addedAt: 0 }),
  );
  const request = { filterText: 'sample coupe', sort: 'paid' } as const;

  const firstPage = await loadItemIds(database, request);
  const secondPage = await loadItemIds(database, request, GARAGE_PAGE_SIZE);

  expect(secondPage).toHaveLength(5);
  expect(new Set([...firstPage, ...secondPage]).size).toBe(itemCount);
});

test('lists an item whose release is retired', async () => {
  const { database } = await createGarageServices([{}]);
  await database.execute('UPDATE releases SET is_retired = 1');

  expect(await loadItemIds(database, { filterText: 'sample' })).toEqual([
    'item-0',
  ]);
});
