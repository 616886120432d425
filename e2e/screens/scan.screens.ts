import { expect } from '@playwright/test';

import {
  expectText,
  openScreen,
  pressControl,
  setUsedCount,
  test,
  updateScenario,
} from '../support/app';
import { selectSample } from '../support/camera';
import { captureScreen } from '../support/capture';

test('scan of a card', async ({ page }) => {
  await openScreen(page, 'Scan');
  await expect(page.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  await captureScreen(page, 'scan-card');

  await pressControl(page, 'Take photo');
  await expectText(page, 'Read HKL08');
  await captureScreen(page, 'scan-suggestions');

  await page.getByText(/^Not here/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'scan-suggestions-scrolled');
});

test('scan of a card front without free identifications', async ({ page }) => {
  await setUsedCount(page, 5);
  await openScreen(page, 'Scan');
  await selectSample(page, 'front');
  await pressControl(page, 'Turn light on');
  await captureScreen(page, 'scan-front');

  await pressControl(page, 'Take photo');
  await expectText(page, 'Turn the card over to be sure');
  await captureScreen(page, 'scan-front-suggestions');
});

test('scan of a base with Pro', async ({ page }) => {
  await openScreen(page, 'Scan', { tier: 'pro' });
  await pressControl(page, 'Loose base', 'radio');
  await page.getByTestId('focus-area').click();
  await captureScreen(page, 'scan-base');

  await pressControl(page, 'Take photo');
  await expectText(page, 'Is this your car?');
  await captureScreen(page, 'scan-base-suggestions');
});

test('scan without a match', async ({ page }) => {
  await openScreen(page, 'Scan', { api: 'empty' });
  await pressControl(page, 'Take photo');
  await expectText(page, "Couldn't read it");
  await captureScreen(page, 'scan-no-match');

  await pressControl(page, 'Scan again');
  await pressControl(page, 'Loose base', 'radio');
  await pressControl(page, 'Take photo');
  await expectText(page, "Couldn't read it");
  await captureScreen(page, 'scan-base-no-match');
});

test('scan with a slow or absent connection', async ({ page }) => {
  await openScreen(page, 'Scan', { api: 'delay', network: 'offline' });
  await expectText(page, "Offline – can't scan");
  await captureScreen(page, 'scan-offline');

  await updateScenario(page, { network: 'online' });
  await pressControl(page, 'Take photo');
  await expectText(page, 'Identifying…');
  await captureScreen(page, 'scan-identifying');

  await expectText(page, "Couldn't identify – try search");
  await captureScreen(page, 'scan-timeout');
});

test('scan of a release that the catalog lacks', async ({ page }) => {
  await page.route('**/api/identify', route =>
    route.fulfill({
      json: {
        suggestions: [
          {
            releaseId: 'unknown-release',
            casting: 'Unknown Casting',
            year: 2027,
            color: null,
            toyNumber: null,
            thumbnailUrl: null,
            matchReason: 'toyNumber',
          },
        ],
      },
    }),
  );
  await openScreen(page, 'Scan');
  await pressControl(page, 'Take photo');
  await expectText(page, 'Your catalog needs an update');
  await captureScreen(page, 'scan-outdated-catalog');
});

test('scan without a camera', async ({ page }) => {
  await openScreen(page, 'Scan', {
    permission: 'notDetermined',
    camera: 'error',
  });
  await expectText(page, 'Start scanning');
  await captureScreen(page, 'scan-permission-request');

  await updateScenario(page, { permission: 'denied' });
  await expectText(page, 'Camera access is off');
  await captureScreen(page, 'scan-permission-denied');

  await pressControl(page, 'Open Settings');
  await expectText(page, "The camera isn't responding");
  await captureScreen(page, 'scan-camera-error');
});
