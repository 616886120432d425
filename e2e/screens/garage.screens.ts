import type { Page } from '@playwright/test';

import {
  expectText,
  openReleaseScreen,
  openScreen,
  pressControl,
  scrollToText,
  test,
  updateScenario,
} from '../support/app';
import { captureScreen } from '../support/capture';
import {
  addItems,
  EMPTY_GARAGE_TEXT,
  fillForm,
  getField,
  getRow,
  swipeRowLeft,
} from '../support/garage';

async function captureState(page: Page, name: string, text: string | RegExp) {
  await expectText(page, text);
  await captureScreen(page, `garage-${name}`);
}

async function captureSkeleton(page: Page, name: string, label: string) {
  await page.getByRole('progressbar', { name: label }).waitFor();
  await captureScreen(page, `garage-${name}`);
}

test('form', async ({ page }) => {
  await openReleaseScreen(page, 'Verdict', 'HKL08');
  await pressControl(page, 'Add to garage');
  await captureState(page, 'form-new', 'Save to garage');

  await fillForm(page, { quantity: '0', paidEach: '1,234' });
  await pressControl(page, 'Save to garage');
  await captureState(page, 'form-invalid', 'can be read two ways');
  await pressControl(page, 'Close');
  await captureState(page, 'form-discard', 'Discard your changes?');
  await pressControl(page, 'Keep editing');

  await fillForm(page, {
    quantity: '2',
    paidEach: '1.25',
    note: 'Soft corner',
  });
  await updateScenario(page, { disk: 'full' });
  await pressControl(page, 'Save to garage');
  await captureState(page, 'form-failed', "Couldn't save this car");
  await updateScenario(page, { disk: 'working' });
  await pressControl(page, 'Save to garage');
  await expectText(page, 'Sold prices');
  await captureState(page, 'form-saved', 'Added to your garage');

  await pressControl(page, 'Back');
  await pressControl(page, 'Garage', 'tab');
  await pressControl(page, /^Edit /);
  await page.getByText('Added to your garage').waitFor({ state: 'hidden' });
  await captureState(page, 'form-edit', 'Edit car');
  await pressControl(page, 'Delete');
  await captureState(page, 'empty-undo', EMPTY_GARAGE_TEXT);
});

test('empty garage and missing item', async ({ page }) => {
  await openScreen(page, 'GarageItem', {
    params: { releaseId: 'unknown', itemId: 'unknown' },
  });
  await captureState(page, 'form-missing', "Couldn't open this car");
  await pressControl(page, 'Go back');
  await pressControl(page, 'Garage', 'tab');
  await captureState(page, 'empty', EMPTY_GARAGE_TEXT);
});

test('list', async ({ page }) => {
  await addItems(page, {
    JJK28: { condition: 'Loose' },
    HKG27: {
      quantity: '3',
      paidEach: '3.50',
      note: 'Swap meet in Carlisle, second table',
    },
    HKL08: { paidEach: '1.25' },
  });
  await openScreen(page, 'Garage');
  await captureState(page, 'free', 'See your total worth');
  await pressControl(page, /^Sort by/);
  await captureState(page, 'sort', 'Highest paid');
  await pressControl(page, 'Name', 'radio');

  await getField(page, 'Filter').fill('mustang');
  await captureState(page, 'no-match', 'None of your cars match');
  await getField(page, 'Filter').fill('supra');
  await expectText(page, '2 of 5 cars');
  await swipeRowLeft(page, 'HKL08');
  await captureState(page, 'swiped', 'Delete');

  await updateScenario(page, { disk: 'full' });
  await pressControl(page, /^Delete /);
  await captureState(page, 'delete-failed', "Couldn't delete");
  await updateScenario(page, { disk: 'working' });
  await pressControl(page, 'Try again');
  await captureState(page, 'deleted', 'Undo');
});

test('consecutive deletions', async ({ page }) => {
  await addItems(page, { HKG12: {}, HKG27: {}, HKL08: {} });
  await openScreen(page, 'Garage');
  for (const toyNumber of ['HKL08', 'HKG27']) {
    await swipeRowLeft(page, toyNumber);
    await pressControl(page, /^Delete /);
    await getRow(page, toyNumber).waitFor({ state: 'hidden' });
  }
  await captureState(page, 'deleted-twice', 'Deleted Volvo');
});

test('read error and loading list', async ({ page }) => {
  await openScreen(page, 'Scan');
  await expectText(page, 'free left');
  await updateScenario(page, { disk: 'unreadable' });
  await pressControl(page, 'Garage', 'tab');
  await captureState(page, 'read-error', "Couldn't read your garage");

  await updateScenario(page, { disk: 'delay' });
  await captureSkeleton(page, 'loading', 'Loading garage');
});

test('loading value and form', async ({ page }) => {
  await addItems(page, { HKL08: {} });
  await openScreen(page, 'Garage');
  await expectText(page, 'See your total worth');
  await updateScenario(page, { disk: 'delay', tier: 'pro' });
  await captureSkeleton(page, 'pro-loading', 'Loading garage value');

  await pressControl(page, /^Edit /);
  await captureSkeleton(page, 'form-loading', 'Loading car');
});

test('value header in another currency', async ({ page }) => {
  await page.route('**/exchange-rates', route => route.abort());
  await addItems(page, { HKG12: { condition: 'Loose', paidEach: '3.50' } });
  await openScreen(page, 'Garage', { tier: 'pro' });
  await pressControl(page, 'Settings');
  await pressControl(page, /^Display currency/);
  await pressControl(page, 'Euro (EUR)', 'radio');
  await pressControl(page, 'Back');
  await captureState(page, 'pro-no-rate', 'for lack of an exchange rate');

  await page.unrouteAll();
  await addItems(page, { HKL08: { quantity: '999', paidEach: '100000' } });
  await openScreen(page, 'Garage', { tier: 'pro' });
  await expectText(page, 'Sold prices as of');
  await captureState(page, 'pro-converted', 'Converted at');
});

test('value header', async ({ page }) => {
  await addItems(page, {
    DHT14: { quantity: '24', paidEach: '1.19' },
    JJK28: { condition: 'Loose', quantity: '2', paidEach: '2' },
    HKG27: { quantity: '3', paidEach: '3.50' },
    HKL08: { paidEach: '1.25' },
  });
  await openScreen(page, 'Garage', { tier: 'pro', api: 'delay' });
  await captureState(page, 'pro-refreshing', 'Updating prices');
  await openScreen(page, 'Garage', { tier: 'pro', api: 'error' });
  await captureState(page, 'pro-failed', 'Prices unavailable');

  await updateScenario(page, { api: 'server' });
  await captureState(page, 'pro', 'Sold prices as of');
  await updateScenario(page, { network: 'offline' });
  await captureState(page, 'pro-offline', 'Offline – prices from');
  await scrollToText(page, 'Volvo');
  await captureState(page, 'pro-scrolled', 'DHT14');
});
