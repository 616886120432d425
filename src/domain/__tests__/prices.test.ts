import { buildSales, summarizeSales } from '../../../dev/testing/saleFixture';
import { computeMedianCents, selectRecentComps } from '../prices';

const exchangeRates = {
  publishedOn: '2027-01-08',
  rates: { EUR: 1, USD: 1.25 },
};

function listPrices(count: number) {
  return Array.from({ length: count }, (_, index) => (index + 1) * 100);
}

beforeEach(() => jest.setSystemTime(Date.parse('2027-01-09T12:00:00Z')));

describe('summarizePrices', () => {
  test('gives no range for two sales', () => {
    expect(summarizeSales(buildSales([100, 200])).carded.range).toBeNull();
  });

  test('gives a range for three sales', () => {
    expect(summarizeSales(buildSales([500, 100, 200])).carded.range).toEqual({
      lowCents: 100,
      medianCents: 200,
      highCents: 500,
      saleCount: 3,
    });
  });

  test.each([
    { saleCount: 9, lowCents: 100, highCents: 900 },
    { saleCount: 10, lowCents: 200, highCents: 900 },
    { saleCount: 19, lowCents: 200, highCents: 1800 },
    { saleCount: 20, lowCents: 300, highCents: 1800 },
  ])('trims a whole tenth of $saleCount sales from each end', expected => {
    const summary = summarizeSales(buildSales(listPrices(expected.saleCount)));

    expect(summary.carded.range).toMatchObject(expected);
  });

  test('marks the trimmed sales', () => {
    const { comps } = summarizeSales(buildSales(listPrices(10))).carded;

    expect(comps.filter(comp => comp.isTrimmed)).toMatchObject([
      { priceCents: 100 },
      { priceCents: 1000 },
    ]);
  });

  test('ignores sales that are not clean', () => {
    const summary = summarizeSales(buildSales([1, 2, 3], { clean: false }));

    expect(summary.carded).toMatchObject({ range: null, comps: [] });
  });

  test('keeps a sale of 180 days ago and drops an older one', () => {
    const summary = summarizeSales([
      ...buildSales([100], { soldAt: '2026-07-13' }),
      ...buildSales([200], { soldAt: '2026-07-12' }),
    ]);

    expect(summary.carded.comps).toMatchObject([{ soldAt: '2026-07-13' }]);
  });

  describe('with sales in two currencies', () => {
    const buildMixedSales = () => [
      ...buildSales([1000, 1500, 2000]),
      ...buildSales([4000], { currency: 'EUR' }),
    ];

    test('converts them to the display currency', () => {
      const summary = summarizeSales(buildMixedSales(), {
        displayCurrency: 'EUR',
        exchangeRates,
      });

      expect(summary.carded).toMatchObject({
        currency: 'EUR',
        range: { lowCents: 800, highCents: 4000, saleCount: 4 },
      });
    });

    test('omits a sale without an exchange rate from the range', () => {
      expect(summarizeSales(buildMixedSales()).carded.range).toMatchObject({
        highCents: 2000,
        saleCount: 3,
      });
    });

    test('uses the currency of most sales when there are no rates', () => {
      const summary = summarizeSales(buildMixedSales(), {
        displayCurrency: 'GBP',
      });

      expect(summary.carded.currency).toBe('USD');
    });
  });
});

test('the median of an even count is the rounded mean of the middle two', () => {
  expect(computeMedianCents([900, 100, 200, 305])).toBe(253);
});

test('the recent comps are the newest three of each condition', () => {
  const summary = summarizeSales([
    ...buildSales([100, 200, 300, 400]),
    ...buildSales([50], { condition: 'loose', soldAt: '2026-10-01' }),
  ]);

  const prices = selectRecentComps(summary).map(comp => comp.priceCents);
  expect(prices).toEqual([100, 200, 300, 50]);
});
