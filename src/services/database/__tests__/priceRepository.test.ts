import { buildSales } from '../../../../dev/testing/saleFixture';
import { createPreparedDatabase } from '../../../../dev/testing/testDatabase';
import type { Database } from '../../types/database';
import {
  DISPLAY_CURRENCY,
  EXCHANGE_RATES,
  loadCurrencySettings,
} from '../currencyRepository';
import {
  cacheSales,
  loadCachedSales,
  saveCurrencySetting,
} from '../priceRepository';

const RATES = { publishedOn: '2027-01-08', rates: { EUR: 1, USD: 1.25 } };

let database: Database;

function buildEntry(pricesInCents: number[]) {
  const sales = buildSales(pricesInCents);
  return { releaseId: 'HKL08', sales, fetchedAt: Date.now() };
}

function loadRangeRows() {
  return database.execute('SELECT * FROM price_ranges');
}

beforeEach(async () => {
  database = await createPreparedDatabase();
  await cacheSales(database, [buildEntry([1000, 2000, 3000])]);
});

test('loads the cached sales with their time', async () => {
  expect(await loadCachedSales(database, 'HKL08')).toEqual(
    buildEntry([1000, 2000, 3000]),
  );
});

test('loads null for a release without cached sales', async () => {
  expect(await loadCachedSales(database, 'HKG87')).toBeNull();
});

test('stores a range only for a condition that has one', async () => {
  expect(await loadRangeRows()).toMatchObject([
    { condition: 'carded', currency: 'USD', median_cents: 2000 },
  ]);
});

test('deletes a range when too few sales remain', async () => {
  await cacheSales(database, [buildEntry([1000])]);

  expect(await loadRangeRows()).toEqual([]);
});

test('recomputes the ranges when a currency setting changes', async () => {
  await saveCurrencySetting(database, EXCHANGE_RATES, RATES);
  await saveCurrencySetting(database, DISPLAY_CURRENCY, 'EUR');

  expect(await loadRangeRows()).toMatchObject([
    { currency: 'EUR', median_cents: 1600 },
  ]);
});

test('keeps the previous setting when the recomputation fails', async () => {
  await database.execute('DROP TABLE price_ranges');

  await expect(
    saveCurrencySetting(database, DISPLAY_CURRENCY, 'EUR'),
  ).rejects.toThrow('price_ranges');

  expect(await loadCurrencySettings(database)).toMatchObject({
    displayCurrency: 'USD',
  });
});
