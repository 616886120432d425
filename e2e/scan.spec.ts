import { expect, type Page } from '@playwright/test';

import { expectText, openScreen, pressControl, test } from './support/app';

function getSuggestions(page: Page) {
  return page.getByRole('dialog').getByRole('button', { name: /, \d{4}/ });
}

test('acceptance 2: choosing a suggestion opens the Verdict and leaves 4', async ({
  page,
}) => {
  await openScreen(page, 'Scan');
  await expectText(page, '5 free left');

  await pressControl(page, 'Take photo');
  await expect(getSuggestions(page).first()).toContainText('HKL08');
  await getSuggestions(page).first().click();

  await expectText(page, 'Sold prices');
  await pressControl(page, 'Back');
  await expectText(page, '4 free left');
});

test('acceptance 12: a denied permission is explained with Search and Settings links', async ({
  page,
}) => {
  await openScreen(page, 'Scan', { permission: 'denied' });

  await expectText(page, /needs the camera to read the toy number/);
  await expect(
    page.getByRole('button', { name: 'Search instead' }),
  ).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Open Settings' }),
  ).toBeVisible();
});

for (const toyNumber of ['HKG27', 'HKG12']) {
  test(`the server identifies the sample card ${toyNumber}`, async ({
    page,
  }) => {
    await page.goto(`/?sample=${toyNumber}`);

    await pressControl(page, 'Take photo');

    await expectText(page, `Read ${toyNumber}`);
  });
}

test('the server identifies the sample base cropped to the guide', async ({
  page,
}) => {
  await openScreen(page, 'Scan');

  await pressControl(page, 'Loose base', 'radio');
  await pressControl(page, 'Take photo');

  await expect(getSuggestions(page).first()).toContainText('HKG87');
});
