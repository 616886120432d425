import {
  expectText,
  openScreen,
  pressControl,
  scrollToText,
  test,
  updateScenario,
} from '../support/app';
import { captureScreen } from '../support/capture';

test('plan and currency', async ({ page }) => {
  await openScreen(page, 'Settings');
  await expectText(page, 'European Central Bank');
  await captureScreen(page, 'settings-free');

  await updateScenario(page, { tier: 'pro' });
  await pressControl(page, 'Restore purchases');
  await expectText(page, 'Castmark Pro restored');
  await captureScreen(page, 'settings-pro-restored');

  await pressControl(page, /^Display currency/);
  await expectText(page, 'Euro (EUR)');
  await captureScreen(page, 'settings-currency');
});

test('about, privacy and terms', async ({ page }) => {
  await openScreen(page, 'Settings');
  await scrollToText(page, 'Castmark is independent');
  await captureScreen(page, 'settings-about');

  await pressControl(page, /^What leaves your phone/);
  await expectText(page, 'Your garage stays here');
  await captureScreen(page, 'settings-privacy');

  await pressControl(page, 'Back');
  await pressControl(page, 'Terms of use');
  await expectText(page, 'Prices are past sales');
  await captureScreen(page, 'settings-terms');
});
