import { buildSales, summarizeSales } from '../../../dev/testing/saleFixture';
import { buildPriceHistory } from '../priceHistory';
import type { Sale } from '../sale';

function buildHistory(...sales: Sale[][]) {
  return buildPriceHistory(summarizeSales(sales.flat()));
}

beforeEach(() => jest.setSystemTime(Date.parse('2027-01-09T12:00:00Z')));

test('has no months when there are no sales', () => {
  expect(buildHistory().months).toEqual([]);
});

test('computes a separate median for each condition', () => {
  const { months } = buildHistory(
    buildSales([1000, 3000, 1200]),
    buildSales([400, 500], { condition: 'loose' }),
  );

  expect(months[0]?.medians).toEqual({
    carded: { medianCents: 1200, saleCount: 3 },
    loose: { medianCents: 450, saleCount: 2 },
  });
});

test('keeps a month without sales between two with sales', () => {
  const { months } = buildHistory(
    buildSales([100], { soldAt: '2026-11-30' }),
    buildSales([300], { soldAt: '2027-01-01' }),
  );

  expect(months).toMatchObject([
    { month: '2026-11', medians: { carded: { medianCents: 100 } } },
    { month: '2026-12', medians: { carded: null }, comps: [] },
    { month: '2027-01', medians: { carded: { medianCents: 300 } } },
  ]);
});

test('counts the sales that the range trims', () => {
  const { months } = buildHistory(
    buildSales(Array(10).fill(500), { soldAt: '2026-12-05' }),
  );

  expect(months[0]?.medians.carded?.saleCount).toBe(10);
});

test('marks no sale as trimmed', () => {
  const { comps } = buildHistory(buildSales(Array(10).fill(500)));

  expect(comps.filter(comp => comp.isTrimmed)).toEqual([]);
});

test('never puts two currencies on one axis', () => {
  const { currency, months } = buildHistory(
    buildSales([1000, 2000]),
    buildSales([90000], { condition: 'loose', currency: 'JPY' }),
  );

  expect(currency).toBe('USD');
  expect(months[0]?.medians.loose).toBeNull();
});
