import { expect } from '@playwright/test';

import {
  expectText,
  openScreen,
  pressControl,
  setUsedCount,
  test,
} from './support/app';
import { EMPTY_GARAGE_TEXT } from './support/garage';
import {
  enterSearchText,
  getResultList,
  getResultRows,
} from './support/search';

const CASTING_NAMES = { HKG12: 'Sample Coupe', HKG27: 'Volvo P1800 Gasser' };

for (const [toyNumber, castingName] of Object.entries(CASTING_NAMES)) {
  test(`acceptance 1: a fresh install finds ${toyNumber} offline and uses no identification`, async ({
    page,
  }) => {
    await openScreen(page, 'Search', { network: 'offline' });

    await enterSearchText(page, toyNumber);

    await expect(getResultRows(page)).toContainText([castingName]);
    await pressControl(page, 'Scan', 'tab');
    await expectText(page, '5 free left');
  });
}

test("acceptance 3: a scan's suggestions lead to all releases of the casting", async ({
  page,
}) => {
  const reply = await page.request.get('/api/catalog/delta?from=0');
  const releases: { castingId: string }[] = (await reply.json()).releases;
  const expectedNames = releases
    .filter(release => release.castingId === '82-toyota-supra')
    .map(() => /^'82 Toyota Supra/);
  await openScreen(page, 'Scan');
  await pressControl(page, 'Take photo');

  await pressControl(page, "Not here? Search all releases of '82 Toyota Supra");

  await expectText(page, `${expectedNames.length} releases`);
  await expect(getResultRows(page)).toHaveText(expectedNames);
});

test('acceptance 4: at the limit a result opens the Paywall, and the garage still opens', async ({
  page,
}) => {
  await setUsedCount(page, 5);
  await openScreen(page, 'Search');
  await enterSearchText(page, 'HKG12');

  await getResultRows(page).click();

  await expectText(page, 'Restore purchases');
  await pressControl(page, 'Close');
  await pressControl(page, 'Garage', 'tab');
  await expectText(page, EMPTY_GARAGE_TEXT);
});

test('typing returns a scrolled list to its start', async ({ page }) => {
  await openScreen(page, 'Search');
  await enterSearchText(page, 'cam');
  await getResultList(page).evaluate(list => (list.scrollTop = 900));
  await expect(getResultList(page)).toHaveJSProperty('scrollTop', 900);

  await page.keyboard.type('aro');

  await expect(page.getByRole('textbox')).toHaveValue('camaro');
  await expect(getResultList(page)).toHaveJSProperty('scrollTop', 0);
});

test('a long press selects a release to compare', async ({ page }) => {
  await openScreen(page, 'Search');
  await enterSearchText(page, '2023 supra');

  await getResultRows(page).filter({ hasText: 'HKL08' }).click({ delay: 1500 });
  await pressControl(page, /HKG87/, 'checkbox');
  await pressControl(page, 'Compare');

  await expect(
    page.getByRole('heading', { name: 'Color, differs' }),
  ).toBeVisible();
});
