import fc from 'fast-check';

import { runInTimeZone } from '../../../dev/testing/timeZone';
import type { CurrencySettings } from '../currency';
import { formatDate } from '../dates';
import { buildPriceHistory } from '../priceHistory';
import { listConvertedCents, summarizePrices } from '../prices';
import { CONDITIONS, type Sale } from '../sale';

const FETCHED_AT = Date.parse('2027-01-01T00:30:00Z');

const conditionArbitrary = fc.constantFrom(...CONDITIONS);

const saleArbitrary = fc.record<Sale>({
  id: fc.uuid(),
  condition: conditionArbitrary,
  soldAt: fc
    .integer({ min: Date.parse('2026-06-01'), max: FETCHED_AT })
    .map(timestamp => new Date(timestamp).toISOString().slice(0, 10)),
  // The constant produces equal prices, which trimming must order stably.
  priceCents: fc.oneof(fc.integer({ min: 1, max: 1e7 }), fc.constant(500)),
  currency: fc.constantFrom('USD', 'USD', 'USD', 'EUR', 'GBP'),
  url: fc.constant('https://example.com/sale'),
  clean: fc.constantFrom(true, true, true, false),
});

const salesArbitrary = fc.uniqueArray(saleArbitrary, {
  selector: sale => sale.id,
  maxLength: 90,
  size: 'max',
});

const settingsArbitrary = fc.record<CurrencySettings>({
  displayCurrency: fc.constantFrom('USD', 'EUR', 'JPY'),
  exchangeRates: fc.constantFrom(null, {
    publishedOn: '2026-12-31',
    rates: { EUR: 1, USD: 1.17, JPY: 171.3 },
  }),
});

function summarizeSales(sales: Sale[], settings: CurrencySettings) {
  return summarizePrices(
    { releaseId: 'HKL08', sales, fetchedAt: FETCHED_AT },
    settings,
  );
}

/** Computes everything that the screens derive from `sales`. */
function computeResults(sales: Sale[], settings: CurrencySettings) {
  const summary = summarizeSales(sales, settings);
  const history = buildPriceHistory(summary);
  const dates = history.comps.map(comp => formatDate(comp.soldAt));
  return { summary, history, dates };
}

test("a condition's prices do not depend on the other condition's sales", () => {
  fc.assert(
    fc.property(
      salesArbitrary,
      settingsArbitrary,
      conditionArbitrary,
      (sales, settings, condition) => {
        const ownSales = sales.filter(sale => sale.condition === condition);

        expect(summarizeSales(sales, settings)[condition]).toEqual(
          summarizeSales(ownSales, settings)[condition],
        );
      },
    ),
  );
});

test('a range exists exactly when three or more sales are usable', () => {
  fc.assert(
    fc.property(
      salesArbitrary,
      settingsArbitrary,
      conditionArbitrary,
      (sales, settings, condition) => {
        const { range, comps } = summarizeSales(sales, settings)[condition];

        expect(range !== null).toBe(listConvertedCents(comps).length >= 3);
      },
    ),
  );
});

test('the median is between the low and the high', () => {
  fc.assert(
    fc.property(
      salesArbitrary,
      settingsArbitrary,
      conditionArbitrary,
      (sales, settings, condition) => {
        const { range } = summarizeSales(sales, settings)[condition];
        fc.pre(range !== null);

        expect(range.medianCents).toBeGreaterThanOrEqual(range.lowCents);
        expect(range.medianCents).toBeLessThanOrEqual(range.highCents);
      },
    ),
  );
});

test('the order of the sales changes nothing', () => {
  const permutationsArbitrary = salesArbitrary.chain(sales =>
    fc.tuple(
      fc.constant(sales),
      fc.shuffledSubarray(sales, { minLength: sales.length }),
    ),
  );

  fc.assert(
    fc.property(
      permutationsArbitrary,
      settingsArbitrary,
      ([sales, shuffledSales], settings) => {
        expect(computeResults(shuffledSales, settings)).toEqual(
          computeResults(sales, settings),
        );
      },
    ),
  );
});

test('the time zone changes nothing', () => {
  // The extreme offsets, and a zone whose clocks change at midnight.
  const timeZoneArbitrary = fc.constantFrom(
    'Pacific/Kiritimati',
    'Pacific/Pago_Pago',
    'America/Santiago',
  );

  fc.assert(
    fc.property(
      salesArbitrary,
      settingsArbitrary,
      timeZoneArbitrary,
      (sales, settings, timeZone) => {
        const getResults = () => computeResults(sales, settings);

        expect(runInTimeZone(timeZone, getResults)).toEqual(
          runInTimeZone('UTC', getResults),
        );
      },
    ),
  );
});
