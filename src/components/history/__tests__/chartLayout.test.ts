import {
  buildSales,
  summarizeSales,
} from '../../../../dev/testing/saleFixture';
import { buildPriceHistory } from '../../../domain/priceHistory';
import { computeChartLayout } from '../chartLayout';

function computeLayout(centsByDate: Record<string, number>) {
  const sales = Object.entries(centsByDate).flatMap(([soldAt, cents]) =>
    buildSales([cents], { soldAt }),
  );
  return computeChartLayout(buildPriceHistory(summarizeSales(sales)), 300);
}

beforeEach(() => jest.setSystemTime(Date.parse('2027-01-09T12:00:00Z')));

test('interrupts the line at a month without sales', () => {
  const { series } = computeLayout({
    '2026-08-15': 100,
    '2026-09-15': 200,
    '2026-11-15': 300,
    '2026-12-15': 400,
  });

  expect(series[0]?.path.match(/[ML]/g)).toEqual(['M', 'L', 'M', 'L']);
});

test('gives a single median an axis around it', () => {
  const { ticks } = computeLayout({ '2026-12-15': 4000 });

  expect(ticks.map(tick => tick.label)).toEqual([
    '$38',
    '$39',
    '$40',
    '$41',
    '$42',
  ]);
});

test('draws a median at the height of its tick', () => {
  const { ticks, series } = computeLayout({
    '2026-11-15': 2000,
    '2026-12-15': 5000,
  });

  expect(series[0]?.points[1]?.y).toBe(
    ticks.find(tick => tick.label === '$50')!.y,
  );
});

test('makes the point of a month with fewer than 3 sales hollow', () => {
  const { series } = computeLayout({
    '2026-11-01': 100,
    '2026-11-02': 200,
    '2026-12-01': 100,
    '2026-12-02': 200,
    '2026-12-03': 300,
  });

  expect(series[0]?.points.map(point => point.isHollow)).toEqual([true, false]);
});
