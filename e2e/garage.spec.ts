import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';

import {
  expectText,
  findReleaseId,
  openReleaseScreen,
  openScreen,
  pressControl,
  test,
} from './support/app';
import {
  addItems,
  EMPTY_GARAGE_TEXT,
  fillForm,
  getField,
  getRow,
  swipeRowLeft,
} from './support/garage';

/** HKG12 has five loose sales, all in USD. */
async function fetchLooseSampleMedian(page: Page) {
  const releaseId = await findReleaseId(page, 'HKG12');
  const response = await page.request.get(`/api/prices/${releaseId}`);
  const sales: { condition: string; price: string }[] = (await response.json())
    .sales;
  return sales
    .filter(sale => sale.condition === 'loose')
    .map(sale => Number(sale.price))
    .sort((a, b) => a - b)[2]!;
}

test('acceptance 8: adding, editing and deleting an item leaves the garage empty', async ({
  page,
}) => {
  await openReleaseScreen(page, 'Verdict', 'HKG12');
  await pressControl(page, 'Add to garage');
  await fillForm(page, { quantity: '2', paidEach: '3.50' });
  await pressControl(page, 'Save to garage');
  await pressControl(page, 'Back');
  await pressControl(page, 'Garage', 'tab');
  await expect(getRow(page, 'HKG12')).toContainText(/Paid \$3\.50 each.*×2/);

  await pressControl(page, /^Edit /);
  await getField(page, 'Quantity').fill('3');
  await pressControl(page, 'Save changes');
  await expect(getRow(page, 'HKG12')).toContainText('×3');

  await pressControl(page, /^Edit /);
  await pressControl(page, 'Delete');
  await expectText(page, EMPTY_GARAGE_TEXT);
});

test('acceptance 9: the CSV file of three items has a header and three rows', async ({
  page,
}) => {
  await addItems(page, {
    HKL08: { quantity: '2', paidEach: '3,50' },
    HKG87: { condition: 'Loose', paidEach: '$1,284.5' },
    JJK28: {},
  });
  await pressControl(page, 'Garage', 'tab');

  const download = page.waitForEvent('download');
  await pressControl(page, 'Export CSV');
  const csv = await readFile(await (await download).path(), 'utf8');

  expect(csv.replace(/\d{4}-\d\d-\d\d/g, 'DATE').split('\r\n')).toEqual([
    '\uFEFF"toy_number","casting","year","color","condition","quantity","paid_each","currency","added_at"',
    `"HKL08","'82 Toyota Supra","2023","Spectraflame red","carded","2","3.50","USD","DATE"`,
    `"HKG87","'82 Toyota Supra","2023","Red","loose","1","1284.50","USD","DATE"`,
    `"JJK28","'82 Toyota Supra","2026","Metalflake silver","carded","1","","USD","DATE"`,
  ]);
});

test('acceptance 10: the Pro header shows worth, paid and their difference', async ({
  page,
}) => {
  await addItems(page, {
    HKG12: { condition: 'Loose', quantity: '4', paidEach: '0.50' },
    JJK28: { quantity: '2', paidEach: '0.25' },
  });
  const worth = 4 * (await fetchLooseSampleMedian(page));
  const paid = 4 * 0.5 + 2 * 0.25;

  await openScreen(page, 'Garage', { tier: 'pro' });

  for (const name of [
    `Total worth $${worth.toFixed(2)}`,
    `Paid $${paid.toFixed(2)}`,
    `Difference +$${(worth - paid).toFixed(2)}`,
  ]) {
    await expect(page.getByRole('group', { name })).toBeVisible();
  }
  await expectText(page, '1 unpriced');
});

test('an item survives a reload, offline', async ({ page }) => {
  await addItems(page, { HKG12: { paidEach: '3.5', note: 'Swap meet' } });

  await openScreen(page, 'Garage', { network: 'offline' });

  await expect(getRow(page, 'HKG12')).toContainText(/Paid \$3\.50.*Swap meet/);
});

test('the next tap dismisses the confirmation of a save', async ({ page }) => {
  await addItems(page, { HKG12: {} });

  await pressControl(page, 'Scan', 'tab');

  // A retrying assertion would also pass at the toast's timeout.
  expect(await page.getByText('Added to your garage').count()).toBe(0);
});

test('a swipe deletes a row and Undo restores it', async ({ page }) => {
  await addItems(page, { HKG12: {}, HKL08: {} });
  await pressControl(page, 'Garage', 'tab');
  const row = getRow(page, 'HKL08');
  await row.hover();
  const originalBox = await row.boundingBox();

  await swipeRowLeft(page, 'HKL08');
  await pressControl(page, /^Delete /);
  await expect(row).toBeHidden();

  await pressControl(page, 'Undo');
  await expect.poll(() => row.boundingBox()).toEqual(originalBox);
});

test('a recycled row does not inherit an open swipe', async ({ page }) => {
  await addItems(page, { HKG12: {}, HKL08: {} });
  await pressControl(page, 'Garage', 'tab');
  await getField(page, 'Filter').fill('HKL08');
  await expectText(page, '1 of 2 cars');
  const closedX = (await getRow(page, 'HKL08').boundingBox())?.x;
  await swipeRowLeft(page, 'HKL08');

  await getField(page, 'Filter').fill('HKG12');

  await expect
    .poll(() => getRow(page, 'HKG12').boundingBox())
    .toMatchObject({ x: closedX });
});

test('the focused field and the save button stay visible above a keyboard', async ({
  page,
}) => {
  await openReleaseScreen(page, 'GarageItem', 'HKG12');
  await getField(page, 'Paid each').fill('1,234');
  await pressControl(page, 'Save to garage');

  // The area that a keyboard leaves on a 320 × 568 screen.
  await page.setViewportSize({ width: 320, height: 315 });

  for (const element of [
    getField(page, 'Paid each'),
    page.getByText('can be read two ways'),
    page.getByRole('button', { name: 'Save to garage' }),
  ]) {
    await expect(element).toBeInViewport({ ratio: 1 });
  }
});
