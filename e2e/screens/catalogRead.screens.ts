import {
  expectText,
  openScreen,
  pressControl,
  test,
  updateScenario,
} from '../support/app';
import { captureScreen } from '../support/capture';
import { EMPTY_GARAGE_TEXT } from '../support/garage';
import { enterSearchText } from '../support/search';

test('search and chase lists while the catalog loads', async ({ page }) => {
  await openScreen(page, 'Garage');
  await expectText(page, EMPTY_GARAGE_TEXT);
  await updateScenario(page, { disk: 'delay' });

  await pressControl(page, 'Search', 'tab');
  await page.getByLabel('Loading releases').waitFor();
  await captureScreen(page, 'search-loading');

  await pressControl(page, 'Chase Lists', 'tab');
  await page.getByLabel('Loading chase lists').waitFor();
  await captureScreen(page, 'chase-lists-loading');
});

test('search and chase lists with an unreadable catalog', async ({ page }) => {
  await openScreen(page, 'Garage');
  await expectText(page, EMPTY_GARAGE_TEXT);
  await updateScenario(page, { disk: 'unreadable' });

  await pressControl(page, 'Search', 'tab');
  await expectText(page, "Couldn't read the catalog");
  await captureScreen(page, 'search-error');

  await pressControl(page, 'Chase Lists', 'tab');
  await expectText(page, "Couldn't read the catalog");
  await captureScreen(page, 'chase-lists-error');
});

test('compare with an unreadable catalog, then a slow one', async ({
  page,
}) => {
  await openScreen(page, 'Search');
  await enterSearchText(page, '2023 82 supra');
  await pressControl(page, 'Compare');
  await pressControl(page, /HKG87/, 'checkbox');
  await pressControl(page, /HKL08/, 'checkbox');
  await updateScenario(page, { disk: 'unreadable' });

  await pressControl(page, 'Compare');
  await expectText(page, "Couldn't read the catalog");
  await captureScreen(page, 'compare-error');

  await pressControl(page, 'Back');
  await updateScenario(page, { disk: 'delay' });
  await pressControl(page, 'Compare');
  await page.getByLabel('Loading releases').waitFor();
  await captureScreen(page, 'compare-loading');
});
