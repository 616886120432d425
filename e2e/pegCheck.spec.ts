import { expect } from '@playwright/test';

import { expectText, pressControl, test } from './support/app';
import { openPegCheck } from './support/camera';

test('outlines the chase cars of the sample wall without a network', async ({
  page,
}) => {
  await openPegCheck(page, { network: 'offline' });

  await pressControl(page, 'Start Peg Check');

  await expectText(page, 'Super list · 2026');
  await expectText(page, 'Treasure Hunt · 2027');
  await expectText(page, 'Flip to check · 2027');
  await expect(page.getByTestId(/^outline-/)).toHaveCount(3);
});

test('a find opens its Verdict without using an identification', async ({
  page,
}) => {
  await openPegCheck(page);
  await pressControl(page, 'Start Peg Check');

  await pressControl(page, /^Ford Mustang GTD/);
  await expectText(page, 'Sold prices');
  await pressControl(page, 'Back');
  await pressControl(page, 'Scan', 'tab');

  await expectText(page, '5 free left');
});
