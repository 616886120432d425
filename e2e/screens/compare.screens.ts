import {
  expectText,
  openScreen,
  pressControl,
  scrollToText,
  test,
} from '../support/app';
import { captureScreen } from '../support/capture';
import { enterSearchText } from '../support/search';

test('compare', async ({ page }) => {
  await openScreen(page, 'Search');
  await enterSearchText(page, '2023 82 supra');
  await pressControl(page, 'Compare');
  await pressControl(page, /HKG87/, 'checkbox');
  await captureScreen(page, 'compare-selection');

  await pressControl(page, /HKL08/, 'checkbox');
  await pressControl(page, 'Compare');
  await expectText(page, 'Wheel type');
  await captureScreen(page, 'compare-two');

  await pressControl(page, 'Back');
  await enterSearchText(page, '82 supra white');
  await pressControl(page, /HRV97/, 'checkbox');
  await enterSearchText(page, '82 supra silver');
  await pressControl(page, /JJK28/, 'checkbox');
  await captureScreen(page, 'compare-selection-full');

  await pressControl(page, 'Compare');
  await expectText(page, 'Wheel type');
  await captureScreen(page, 'compare-four');

  await scrollToText(page, 'Series');
  await page
    .getByRole('button', { name: 'Open JJK28' })
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'compare-four-scrolled');
});
