import {
  expectText,
  openScreen,
  pressControl,
  scrollToText,
  test,
} from '../support/app';
import { captureScreen } from '../support/capture';

test('chase lists', async ({ page }) => {
  await page.clock.setSystemTime(new Date(2027, 0, 15));
  await openScreen(page, 'ChaseLists');
  await expectText(page, 'announced so far');
  await captureScreen(page, 'chase-lists-partial');

  await page.getByRole('heading', { name: 'Super Treasure Hunts' }).hover();
  await page.mouse.wheel(0, 1000);
  await scrollToText(page, /^Treasure Hunts$/);
  await captureScreen(page, 'chase-lists-scrolled');

  await pressControl(page, 'Year 2027');
  await expectText(page, 'Choose a year');
  await captureScreen(page, 'chase-lists-year-sheet');

  await pressControl(page, '1995', 'radio');
  await expectText(page, 'Supers began in 2007');
  await captureScreen(page, 'chase-lists-before-supers');
});

test('chase list with an owned car', async ({ page }) => {
  await page.clock.setSystemTime(new Date(2026, 11, 15));
  await openScreen(page, 'ChaseLists');
  await pressControl(page, /Super list/);
  await pressControl(page, 'Add to garage');
  await pressControl(page, 'Save to garage');
  await pressControl(page, 'Back');
  await expectText(page, '1 of 15 owned');
  await captureScreen(page, 'chase-lists-owned');
});

test('chase lists of a year without entries', async ({ page }) => {
  await page.clock.setSystemTime(new Date(2035, 0, 15));
  await openScreen(page, 'ChaseLists');
  await expectText(page, 'No 2035 list yet');
  await captureScreen(page, 'chase-lists-empty');
});
