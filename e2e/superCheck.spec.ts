import { expect } from '@playwright/test';

import {
  expectText,
  openReleaseScreen,
  pressControl,
  setUsedCount,
  test,
} from './support/app';
import { answerQuestions } from './support/superCheck';

test("acceptance 7: an unsure paint answer gives can't tell yet", async ({
  page,
}) => {
  await openReleaseScreen(page, 'Verdict', 'HKL08');
  await pressControl(page, 'Check Super');
  await answerQuestions(page, 'Unsure', 'Yes');
  await expect(
    page.getByRole('heading', { name: "Can't tell yet", exact: true }),
  ).toBeVisible();
});

test('a Super confirmed offline is still confirmed after a restart', async ({
  page,
}) => {
  await openReleaseScreen(page, 'Verdict', 'HKL08', { network: 'offline' });
  await pressControl(page, 'Check Super');
  await answerQuestions(page, 'Yes', 'Yes');
  await pressControl(page, 'See sold prices');
  await expectText(page, 'Check another car');

  await page.reload();
  await expectText(page, 'Super: yes');
});

test('the suggested Super opens with no free identifications left', async ({
  page,
}) => {
  await setUsedCount(page, 5);
  await openReleaseScreen(page, 'Verdict', 'HKG87');
  await pressControl(page, 'Check Super');
  await answerQuestions(page, 'Yes', 'Yes');
  await pressControl(page, 'See the Super');
  await expectText(page, "Super: can't tell yet");
});
