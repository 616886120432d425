import { expect } from '@playwright/test';

import {
  expectText,
  openScreen,
  pressControl,
  test,
  updateScenario,
} from '../support/app';
import { captureScreen } from '../support/capture';

const OUTCOME_TEXTS = [
  ['cancel', 'Purchase cancelled'],
  ['pending', 'Waiting for approval'],
  ['failure', "The purchase didn't go through"],
  ['delay', 'Waiting for the store'],
] as const;

test('plans and each outcome without Pro', async ({ page }) => {
  await openScreen(page, 'Paywall', { params: { reason: 'quota' } });
  await expectText(page, 'Renews yearly');
  await captureScreen(page, 'paywall-plans');

  await pressControl(page, 'Restore purchases');
  await expectText(page, 'Nothing to restore');
  await captureScreen(page, 'paywall-nothing-to-restore');

  for (const [store, text] of OUTCOME_TEXTS) {
    await updateScenario(page, { store });
    await pressControl(page, /^Continue/);
    await expectText(page, text);
    await captureScreen(page, `paywall-purchase-${store}`);
  }
});

test('loading plans', async ({ page }) => {
  await openScreen(page, 'Paywall', {
    params: { reason: 'history' },
    store: 'delay',
  });
  await expect(page.getByLabel('Loading plans')).toBeVisible();
  await captureScreen(page, 'paywall-loading');
});

test('unavailable store, then a purchase', async ({ page }) => {
  await openScreen(page, 'Paywall', {
    params: { reason: 'upgrade' },
    store: 'unavailable',
  });
  await expectText(page, "The store isn't available");
  await captureScreen(page, 'paywall-unavailable');

  await updateScenario(page, { store: 'available' });
  await pressControl(page, /^Continue/);
  await expectText(page, 'Welcome to Castmark Pro');
  await captureScreen(page, 'paywall-purchased');
});
