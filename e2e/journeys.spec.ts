import { expect } from '@playwright/test';

import { expectText, pressControl, test } from './support/app';
import { getField, getRow } from './support/garage';
import { getResultRows } from './support/search';
import { answerQuestions } from './support/superCheck';

// On the smallest screen, content is most likely to be covered or out of view.
test.use({ viewport: { width: 320, height: 568 } });

test('a collector scans a card, confirms the Super and adds it to the garage', async ({
  page,
}) => {
  await page.goto('/?permission=notDetermined');
  await pressControl(page, 'Start scanning');
  await pressControl(page, 'Take photo');
  await pressControl(page, /HKL08/);

  await pressControl(page, 'Check Super');
  await answerQuestions(page, 'Yes', 'Yes');
  await pressControl(page, 'See sold prices');
  await expect(page.getByTestId('carded-range')).toBeInViewport({ ratio: 1 });

  await pressControl(page, 'Add to garage');
  await getField(page, 'Paid each').fill('1.25');
  await pressControl(page, 'Save to garage');
  await pressControl(page, 'Back');
  await expectText(page, '4 free left');

  await pressControl(page, 'Garage', 'tab');
  await expect(getRow(page, 'HKL08')).toContainText('Paid $1.25');
});

test('a store hunter finds a Treasure Hunt and sees it owned in the chase list', async ({
  page,
}) => {
  // The sample wall holds a Treasure Hunt of 2027.
  await page.clock.setSystemTime(new Date(2027, 0, 15, 12));
  await page.goto('/');
  await pressControl(page, 'Peg Check', 'tab');
  await pressControl(page, 'Start Peg Check');
  await pressControl(page, /^El Segundo Coupe/);
  await expectText(page, 'Treasure Hunt: yes');

  await pressControl(page, 'Add to garage');
  await pressControl(page, 'Save to garage');
  await pressControl(page, 'Back');
  await pressControl(page, 'Done');

  await pressControl(page, 'Chase Lists', 'tab');
  await expectText(page, /^1 of \d+ owned/);
});

test('a reseller searches a release and buys Pro for its sales and history', async ({
  page,
}) => {
  await page.goto('/');
  await pressControl(page, 'Type a number or name');
  await expect(getField(page, 'Search the catalog')).toBeFocused();
  await page.keyboard.type('HKL08');
  await getResultRows(page).first().click();

  await pressControl(page, /^All sales/);
  await pressControl(page, /^Continue/);
  await pressControl(page, 'Loose (7)', 'radio');
  await expect(page.getByRole('link', { name: /sold/ }).first()).toContainText(
    'Loose',
  );

  await pressControl(page, 'Back');
  await pressControl(page, /^Price history/);
  await expect(
    page.getByRole('button', { name: 'Previous month' }),
  ).toBeEnabled();
});
