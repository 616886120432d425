import type { Page } from '@playwright/test';

import {
  expectText,
  openReleaseScreen,
  pressControl,
  test,
  updateScenario,
} from '../support/app';
import { captureScreen } from '../support/capture';
import { answerQuestions } from '../support/superCheck';

/** Scrolls `text` into view and captures once the images have loaded. */
async function captureState(page: Page, name: string, text: string | RegExp) {
  await page
    .getByText(text)
    .filter({ visible: true })
    .last()
    .scrollIntoViewIfNeeded();
  await page.waitForFunction(() =>
    [...document.images].every(
      image => image.complete || !image.src.endsWith('.webp'),
    ),
  );
  await captureScreen(page, `super-check-${name}`);
}

test('steps and enlarged references', async ({ page }) => {
  await openReleaseScreen(page, 'SuperCheck', 'HKL08');
  await captureState(page, 'paint', 'Step 1 of 2');
  await captureState(page, 'paint-scrolled', 'Marks are only hints');
  await pressControl(page, /^Super paint/);
  await captureState(page, 'paint-enlarged', 'Paint up close');
  await pressControl(page, 'Regular', 'radio');
  await captureState(page, 'paint-enlarged-regular', 'never shows through');
  await page.getByRole('dialog').getByLabel('Close', { exact: true }).click();

  await pressControl(page, 'Yes');
  await captureState(page, 'tires', 'Step 2 of 2');
  await pressControl(page, 'Loose', 'radio');
  await captureState(page, 'tires-loose', 'Look for a seam');
  await pressControl(page, /^Super tires/);
  await captureState(page, 'tires-enlarged', 'that the tire fits over');
  await page.getByRole('dialog').getByLabel('Close', { exact: true }).click();
  await pressControl(page, 'Back');
  await captureState(page, 'paint-answered', 'You answered Yes');
});

test('results of a Super', async ({ page }) => {
  await openReleaseScreen(page, 'SuperCheck', 'HKL08');
  await answerQuestions(page, 'Unsure', 'Unsure');
  await captureState(page, 'cant-tell-both', "Can't tell yet");
  await pressControl(page, 'Recheck paint');
  await answerQuestions(page, 'Unsure', 'Yes');
  await captureState(page, 'cant-tell', "Can't tell yet");

  await pressControl(page, 'Recheck paint');
  await pressControl(page, 'Yes');
  await expectText(page, /median/i);
  await captureState(page, 'yes', "It's a Super");
  await captureState(page, 'yes-scrolled', 'Look at the rivets');

  await updateScenario(page, { disk: 'full' });
  await pressControl(page, 'Rubber tires, Yes');
  await pressControl(page, 'No');
  await captureState(page, 'save-failed', "Couldn't save this check");
  await updateScenario(page, { disk: 'working' });
  await pressControl(page, 'Save again');
  await captureState(page, 'no', 'Not a Super');
  await captureState(page, 'no-scrolled', 'The release you checked');
  await pressControl(page, 'Done');
  await captureState(page, 'stored', 'Check another car');
});

test('results off the list', async ({ page }) => {
  await openReleaseScreen(page, 'SuperCheck', 'HKG87');
  await answerQuestions(page, 'Unsure', 'Yes');
  await captureState(page, 'other-version-open', 'could still be its Super');
  await pressControl(page, 'Recheck paint');
  await pressControl(page, 'Yes');
  await expectText(page, /median/i);
  await captureState(page, 'other-version', 'Not a Super');
  await captureState(page, 'other-version-scrolled', 'The release you checked');

  await openReleaseScreen(page, 'SuperCheck', '13351');
  await captureState(page, 'paint-before-supers', 'No Super to compare with');
  await answerQuestions(page, 'No', 'Yes');
  await captureState(page, 'before-supers', 'mistaken for Supers');

  await openReleaseScreen(page, 'SuperCheck', 'K7612');
  await answerQuestions(page, 'Yes', 'No');
  await captureState(page, 'shared-number', 'One number, two cars');
});

test('incomplete list and premium caveats', async ({ page }) => {
  await page.clock.setSystemTime('2027-01-09');
  await openReleaseScreen(page, 'SuperCheck', 'JNY29');
  await captureState(page, 'paint-unrecorded', 'No color listed');
  await answerQuestions(page, 'No', 'Yes');
  await captureState(page, 'incomplete-list', 'Only a release on the list');
});

test('exceptions and base codes, offline', async ({ page }) => {
  await openReleaseScreen(page, 'SuperCheck', 'FYG10', { network: 'offline' });
  await captureState(page, 'paint-exception', 'About this Super');
  await pressControl(page, 'Yes');
  await captureState(page, 'tires-exception', 'Step 2 of 2');
  await pressControl(page, 'Yes');
  await captureState(page, 'yes-offline', 'Look at the rivets');

  await pressControl(page, 'Check mine');
  await captureState(page, 'base-code', 'Check your code');
  const field = page.getByRole('textbox', { name: 'Code on the base' });
  await field.fill('l42 a');
  await captureState(page, 'base-code-known', 'L42 is a known code');
  await field.fill('M03');
  await captureState(page, 'base-code-unknown', "M03 isn't recorded");
  await field.fill('FYG10');
  await captureState(page, 'base-code-invalid', 'Enter one letter');
});
