import type { Page } from '@playwright/test';

import { expectText, openReleaseScreen, pressControl } from './app';

export const EMPTY_GARAGE_TEXT = 'No cars yet – scan or search to add one.';

interface FormValues {
  quantity?: string;
  condition?: 'Carded' | 'Loose';
  paidEach?: string;
  note?: string;
}

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name });
}

export function getRow(page: Page, toyNumber: string) {
  return page
    .getByTestId('garage-list')
    .getByRole('button', { name: toyNumber });
}

export async function fillForm(
  page: Page,
  {
    quantity = '1',
    condition = 'Carded',
    paidEach = '',
    note = '',
  }: FormValues,
) {
  await pressControl(page, condition, 'radio');
  await getField(page, 'Quantity').fill(quantity);
  await getField(page, 'Paid each').fill(paidEach);
  await getField(page, 'Note').fill(note);
}

/** Adds one item for each toy number through the form. */
export async function addItems(
  page: Page,
  valuesByToyNumber: Record<string, FormValues>,
) {
  for (const [toyNumber, values] of Object.entries(valuesByToyNumber)) {
    await openReleaseScreen(page, 'GarageItem', toyNumber);
    await fillForm(page, values);
    await pressControl(page, 'Save to garage');
    await expectText(page, 'Added to your garage');
  }
}

export async function swipeRowLeft(page: Page, toyNumber: string) {
  const row = getRow(page, toyNumber);
  await row.hover();
  const { x, y, height } = (await row.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x, y + height / 2, { steps: 10 });
  await page.mouse.up();
  await page.getByRole('button', { name: /^Delete / }).waitFor();
}
