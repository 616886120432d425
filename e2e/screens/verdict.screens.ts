import { expect, type Page } from '@playwright/test';

import { buildSales } from '../../dev/testing/saleFixture';
import {
  expectText,
  openReleaseScreen,
  openScreen,
  scrollToText,
  test,
  updateScenario,
} from '../support/app';
import { captureScreen } from '../support/capture';
import { blockExchangeRates, stubSales } from '../support/sales';

/** A 4:3 image with a light background, like most of the wiki's photos. */
const PHOTO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="480" height="360">
  <rect width="480" height="360" fill="#E9E6E0"/>
  <ellipse cx="240" cy="268" rx="215" ry="16" fill="#BDB9B1"/>
  <path d="M24 240v-58l96-14 54-52h122l66 56 94 20v48z" fill="#B3152B"/>
  <path d="M142 168l40-40h108l46 42z" fill="#20242C"/>
  <g fill="#C9CDD4" stroke="#15161A" stroke-width="16">
    <circle cx="116" cy="236" r="28"/><circle cx="366" cy="236" r="28"/>
  </g>
</svg>`;

/** The seed catalog has no photos, so this adds one through a catalog delta. */
async function stubPhoto(page: Page, toyNumber: string) {
  const reply = await page.request.get('/api/catalog/delta?from=0');
  const catalog = await reply.json();
  const release = catalog.releases.find(
    (entry: { toyNumber: string }) => entry.toyNumber === toyNumber,
  );
  const imageUrl = new URL('/photo.svg', reply.url()).href;
  const json = {
    version: catalog.version + 1,
    castings: [],
    releases: [{ ...release, imageUrl }],
    chaseEntries: [],
  };
  await page.route('**/api/catalog/delta*', route => route.fulfill({ json }));
  await page.route(imageUrl, route =>
    route.fulfill({ body: PHOTO_SVG, contentType: 'image/svg+xml' }),
  );
}

test('verdict of a release on the Super list', async ({ page }) => {
  await openReleaseScreen(page, 'Verdict', 'HKL08');
  await expectText(page, /converted at/);
  await captureScreen(page, 'verdict-super');
  await scrollToText(page, 'Sold prices');
  await captureScreen(page, 'verdict-super-prices');
  await scrollToText(page, 'All sales');
  await captureScreen(page, 'verdict-super-links');
  await scrollToText(page, 'Collector number');
  await captureScreen(page, 'verdict-super-details');
});

test('verdict with a photo', async ({ page }) => {
  await stubPhoto(page, 'HKL08');
  await openReleaseScreen(page, 'Verdict', 'HKL08');
  await expect(page.locator('img[src$="photo.svg"]')).toHaveJSProperty(
    'complete',
    true,
  );
  await expectText(page, /converted at/);
  await captureScreen(page, 'verdict-photo');
});

test('verdicts with few or no sales', async ({ page }) => {
  await openReleaseScreen(page, 'Verdict', 'HKG12');
  await expectText(page, 'Not enough sales');
  await captureScreen(page, 'verdict-few-sales');

  await openReleaseScreen(page, 'Verdict', '13351', { api: 'empty' });
  await expectText(page, 'Not enough sales');
  await captureScreen(page, 'verdict-treasure-hunt-no-sales');
});

test('verdict of a year with incomplete lists', async ({ page }) => {
  await page.clock.setSystemTime('2027-01-09');
  await openReleaseScreen(page, 'Verdict', 'JNY29', { api: 'empty' });
  await expectText(page, 'Treasure Hunt: not so far');
  await captureScreen(page, 'verdict-incomplete-list');
});

test('verdict of an unknown release', async ({ page }) => {
  await openScreen(page, 'Verdict', { params: { releaseId: 'unknown' } });
  await expectText(page, "Couldn't open this release");
  await captureScreen(page, 'verdict-unknown-release');
});

test('verdict with a long name and wide amounts', async ({ page }) => {
  await blockExchangeRates(page);
  await stubSales(page, [
    ...buildSales([123456, 234567, 180000], { currency: 'CAD' }),
    ...buildSales([95000], { currency: 'GBP' }),
    ...buildSales([12800000, 15450000, 21000000], {
      currency: 'JPY',
      condition: 'loose',
    }),
  ]);
  await openReleaseScreen(page, 'Verdict', 'FYG10');
  await expectText(page, 'CA$1,234.56–CA$2,345.67');
  await captureScreen(page, 'verdict-long-name');
  await scrollToText(page, 'Sold prices');
  await captureScreen(page, 'verdict-wide-ranges');
  await scrollToText(page, /sale left out/);
  await captureScreen(page, 'verdict-wide-sales');
});

test('verdict without cached prices', async ({ page }) => {
  await openReleaseScreen(page, 'Verdict', 'HKG87', { api: 'error' });
  await expectText(page, 'Prices unavailable');
  await scrollToText(page, 'Sold prices');
  await captureScreen(page, 'verdict-failed');

  await updateScenario(page, { network: 'offline' });
  await expectText(page, 'Offline – prices unavailable');
  await captureScreen(page, 'verdict-offline');

  await updateScenario(page, { api: 'delay', network: 'online' });
  await expect(page.getByLabel('Loading sold prices')).toBeVisible();
  await captureScreen(page, 'verdict-loading');
});

test('verdict with cached prices', async ({ page }) => {
  await openReleaseScreen(page, 'Verdict', 'HKG12');
  await expectText(page, 'Median');

  await openReleaseScreen(page, 'Verdict', 'HKG12', { api: 'error' });
  await expectText(page, "Couldn't update prices");
  await scrollToText(page, 'Sold prices');
  await captureScreen(page, 'verdict-cached-failed');

  await updateScenario(page, { network: 'offline' });
  await expectText(page, 'Offline – prices unavailable');
  await captureScreen(page, 'verdict-cached-offline');

  await updateScenario(page, { api: 'delay', network: 'online' });
  await expectText(page, 'Updating prices');
  await captureScreen(page, 'verdict-cached-loading');
});
