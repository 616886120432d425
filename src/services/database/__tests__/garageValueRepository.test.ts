import {
  cacheMedian,
  createGarageServices,
} from '../../../../dev/testing/garageFixture';
import { describeTotals } from '../../../domain/garageTotals';
import { EXCHANGE_RATES } from '../currencyRepository';
import { loadGarageTotals } from '../garageValueRepository';
import { saveCurrencySetting } from '../priceRepository';

test('sums quantity times median and quantity times paid', async () => {
  const { database } = await createGarageServices([
    { quantity: 2, paidEachCents: 350 },
    { quantity: 1, paidEachCents: 100 },
    { quantity: 3, paidEachCents: 125, releaseId: 'HKL08' },
  ]);
  await cacheMedian(database, 'HKG12', 700);
  await cacheMedian(database, 'HKL08', 4200);

  expect(await loadGarageTotals(database)).toMatchObject({
    worth: { cents: 147_00 },
    paid: { cents: 11_75 },
    differenceCents: 135_25,
    unpricedCount: 0,
  });
});

test('counts an item without a range for its condition in paid only', async () => {
  const { database } = await createGarageServices([
    { condition: 'loose', quantity: 3, paidEachCents: 200 },
  ]);
  await cacheMedian(database, 'HKG12', 700, { condition: 'carded' });

  expect(await loadGarageTotals(database)).toMatchObject({
    worth: { cents: 0 },
    paid: { cents: 600 },
    unpricedCount: 1,
  });
});

test('distinguishes an unknown price paid from zero', async () => {
  const { database } = await createGarageServices([
    { paidEachCents: null },
    { paidEachCents: 0 },
  ]);

  expect((await loadGarageTotals(database)).unknownPaidCount).toBe(1);
});

test('dates the totals by the oldest range', async () => {
  const { database } = await createGarageServices([{}, { releaseId: 'HKL08' }]);
  const fetchedAt = Date.now() - 5000;
  await cacheMedian(database, 'HKG12', 700);
  await cacheMedian(database, 'HKL08', 4200, { fetchedAt });

  expect((await loadGarageTotals(database)).pricedAt).toBe(fetchedAt);
});

describe('with amounts in several currencies', () => {
  async function createMixedDatabase() {
    const { database } = await createGarageServices([
      { paidEachCents: 100 },
      { paidEachCents: 400, currency: 'EUR', releaseId: 'HKL08' },
    ]);
    await cacheMedian(database, 'HKG12', 700);
    await cacheMedian(database, 'HKL08', 4000, { currency: 'EUR' });
    return database;
  }

  test('converts them and names the date of the rates', async () => {
    const database = await createMixedDatabase();
    await saveCurrencySetting(database, EXCHANGE_RATES, {
      publishedOn: '2027-01-08',
      rates: { EUR: 1, USD: 1.25 },
    });

    const totals = await loadGarageTotals(database);

    expect(totals).toMatchObject({
      worth: { cents: 5700 },
      paid: { cents: 600 },
    });
    expect(describeTotals(totals)).toEqual([
      'Converted at Jan 8, 2027 exchange rates.',
    ]);
  });

  test('omits and names those without an exchange rate', async () => {
    const totals = await loadGarageTotals(await createMixedDatabase());

    expect(totals).toMatchObject({
      worth: { cents: 700 },
      paid: { cents: 100 },
    });
    expect(describeTotals(totals)).toEqual([
      'Left out for lack of an exchange rate: €40.00 of worth, €4.00 paid.',
    ]);
  });
});
