import { expect } from '@playwright/test';

import { expectText, openReleaseScreen, test } from './support/app';

const RANGE_PATTERN = /\$[\d.,]+–\$[\d.,]+/;

test('acceptance 5: two carded sales give no carded range', async ({
  page,
}) => {
  await openReleaseScreen(page, 'Verdict', 'HKG12');

  const cardedRange = page.getByTestId('carded-range');
  await expect(cardedRange).toContainText('Not enough sales');
  await expect(cardedRange).not.toContainText('$');
});

test('acceptance 6: loose and carded have separate ranges and dated, tagged sales', async ({
  page,
}) => {
  await openReleaseScreen(page, 'Verdict', 'HKL08');

  await expect(page.getByTestId('carded-range')).toContainText(RANGE_PATTERN);
  await expect(page.getByTestId('carded-range')).toContainText('14 sales');
  await expect(page.getByTestId('loose-range')).toContainText(RANGE_PATTERN);
  await expect(page.getByTestId('loose-range')).toContainText('7 sales');
  await expect(page.getByRole('link', { name: /sold/ })).toHaveText(
    Array(6).fill(/^[A-Z][a-z]{2} \d{1,2}(Carded|Loose)/),
  );
});

test('a range survives a restart without network', async ({ page }) => {
  await openReleaseScreen(page, 'Verdict', 'HKL08');
  const onlineText = await page.getByTestId('carded-range').textContent();

  await openReleaseScreen(page, 'Verdict', 'HKL08', { network: 'offline' });

  await expectText(page, 'Offline – prices unavailable');
  await expect(page.getByTestId('carded-range')).toHaveText(onlineText!);
});
