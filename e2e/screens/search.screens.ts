import {
  expectText,
  openScreen,
  pressControl,
  setUsedCount,
  test,
} from '../support/app';
import { captureScreen } from '../support/capture';
import { enterSearchText, getResultRows } from '../support/search';

test('search', async ({ page }) => {
  await page.clock.setSystemTime(new Date(2026, 11, 15));
  await openScreen(page, 'Search');
  await expectText(page, '2026 Super list');
  await captureScreen(page, 'search-start');

  await enterSearchText(page, 'lamborgini');
  await expectText(page, 'No exact match');
  await captureScreen(page, 'search-approximate');

  await enterSearchText(page, 'Gold Passion');
  await expectText(page, 'another name for Purple Passion');
  await captureScreen(page, 'search-alias');

  await getResultRows(page).filter({ hasText: '13350' }).click();
  await pressControl(page, 'Back');
  await enterSearchText(page, 'zzzz');
  await expectText(page, 'No releases found');
  await captureScreen(page, 'search-no-results');

  await pressControl(page, 'Clear search');
  await expectText(page, 'Recent');
  await captureScreen(page, 'search-recent');
});

test('search filters', async ({ page }) => {
  await openScreen(page, 'Search');
  await enterSearchText(page, 'mustang');
  await pressControl(page, 'Years');
  await pressControl(page, '2018', 'checkbox');
  await pressControl(page, '2026', 'checkbox');
  await captureScreen(page, 'search-year-sheet');

  await pressControl(page, 'Show 2018–2026');
  await captureScreen(page, 'search-results');

  await pressControl(page, 'Color');
  await expectText(page, 'Body color');
  await captureScreen(page, 'search-color-sheet');

  await pressControl(page, 'Brown');
  await enterSearchText(page, 'volvo gasser');
  await expectText(page, 'Your filters may be hiding it.');
  await captureScreen(page, 'search-filtered-out');
});

test('search of one casting at the quota limit', async ({ page }) => {
  const casting = {
    id: '2013-hot-wheels-chevy-camaro-special-edition',
    name: '2013 Hot Wheels Chevy Camaro Special Edition',
  };
  await setUsedCount(page, 5);
  await openScreen(page, 'Search', { params: { filters: { casting } } });
  await getResultRows(page).first().waitFor();
  await captureScreen(page, 'search-casting');
});
