import { expect } from '@playwright/test';
import { formatISO } from 'date-fns/formatISO';
import { subMonths } from 'date-fns/subMonths';

import { buildSales } from '../../dev/testing/saleFixture';
import {
  expectText,
  openReleaseScreen,
  pressControl,
  scrollToText,
  test,
  updateScenario,
} from '../support/app';
import { captureScreen } from '../support/capture';
import { blockExchangeRates, stubSales } from '../support/sales';

function formatMonthsAgo(monthCount: number) {
  return formatISO(subMonths(Date.now(), monthCount), {
    representation: 'date',
  });
}

test('history and comps', async ({ page }) => {
  await openReleaseScreen(page, 'History', 'HKL08', { tier: 'pro' });
  await expectText(page, /converted at/);
  await pressControl(page, 'Previous month');
  await captureScreen(page, 'history');
  await scrollToText(page, 'All sales');
  await captureScreen(page, 'history-month-sales');

  await pressControl(page, 'All sales');
  await expectText(page, 'Carded (14)');
  await captureScreen(page, 'comps');
  await scrollToText(page, /Completed sales/);
  await captureScreen(page, 'comps-end');
});

test('history with a gap and wide amounts', async ({ page }) => {
  await blockExchangeRates(page);
  await stubSales(
    page,
    [0, 2, 3, 4].flatMap(monthCount => {
      const overrides = {
        currency: 'CAD',
        soldAt: formatMonthsAgo(monthCount),
      };
      return [
        ...buildSales([234567 - monthCount ** 2 * 4100], overrides),
        ...buildSales([123456 - monthCount * 5200], {
          ...overrides,
          condition: 'loose',
        }),
      ];
    }),
  );
  await openReleaseScreen(page, 'History', 'FYG10', { tier: 'pro' });
  await scrollToText(page, 'Sold in');
  await captureScreen(page, 'history-wide');
  await pressControl(page, 'Previous month');
  await captureScreen(page, 'history-gap');
  await pressControl(page, 'All sales');
  await scrollToText(page, 'Carded (4)');
  await captureScreen(page, 'comps-wide');
});

test('sales of one month and one condition', async ({ page }) => {
  await stubSales(page, buildSales([450, 600], { soldAt: formatMonthsAgo(1) }));
  await openReleaseScreen(page, 'History', 'HKG87', { tier: 'pro' });
  await expectText(page, /Only one month has sales/);
  await captureScreen(page, 'history-single-month');

  await pressControl(page, 'All sales');
  await pressControl(page, 'Loose (0)', 'radio');
  await captureScreen(page, 'comps-empty-condition');
});

test('history without sales', async ({ page }) => {
  await openReleaseScreen(page, 'History', 'JJK28', {
    tier: 'pro',
    api: 'error',
  });
  await expectText(page, 'Prices unavailable');
  await captureScreen(page, 'history-failed');

  await updateScenario(page, { network: 'offline' });
  await expectText(page, 'Offline – prices unavailable');
  await captureScreen(page, 'history-offline');

  await updateScenario(page, { api: 'server', network: 'online' });
  await expectText(page, 'No recent sales');
  await captureScreen(page, 'history-no-sales');
});

test('history while loading and locked', async ({ page }) => {
  await openReleaseScreen(page, 'History', 'HKL08');
  await expectText(page, 'See price history with Pro');
  await captureScreen(page, 'history-locked');

  await openReleaseScreen(page, 'History', 'HKG87', {
    tier: 'pro',
    api: 'delay',
  });
  await expect(page.getByLabel('Loading sold prices')).toBeVisible();
  await captureScreen(page, 'history-loading');
});
