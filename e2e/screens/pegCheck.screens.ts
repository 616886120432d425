import { FREE_DAILY_SESSION_LIMIT } from '../../src/domain/pegSession';
import { expectText, pressControl, test, updateScenario } from '../support/app';
import { openPegCheck, selectSample } from '../support/camera';
import { captureScreen } from '../support/capture';

test('Peg Check session', async ({ page }) => {
  await openPegCheck(page);
  await expectText(page, 'Spot chase cars on the pegs');
  await captureScreen(page, 'peg-introduction');

  // The sample front shows a car of 2023, which is on no current list.
  await selectSample(page, 'front');
  await pressControl(page, 'Start Peg Check');
  await expectText(page, 'Nothing found yet');
  await captureScreen(page, 'peg-no-finds');

  await selectSample(page, 'pegs');
  await expectText(page, '3 worth a look');
  await captureScreen(page, 'peg-finds');

  await pressControl(page, 'Pause');
  await page.getByText('2027 · Flip to check').scrollIntoViewIfNeeded();
  await captureScreen(page, 'peg-paused');
});

test('Peg Check failures', async ({ page }) => {
  await openPegCheck(page, {
    permission: 'denied',
    api: 'delay',
    recognizer: 'error',
  });
  await expectText(page, 'Camera access is off');
  await captureScreen(page, 'peg-permission-denied');

  await pressControl(page, 'Open Settings');
  await pressControl(page, 'Start Peg Check');
  await expectText(page, 'Updating the chase lists…');
  await captureScreen(page, 'peg-refreshing');

  await pressControl(page, 'Continue with saved list');
  await expectText(page, "Couldn't read the pegs");
  await captureScreen(page, 'peg-recognizer-error');
});

test('Peg Check session limit', async ({ page }) => {
  await openPegCheck(page);
  for (let index = 0; index < FREE_DAILY_SESSION_LIMIT; index++) {
    await pressControl(page, 'Start Peg Check');
    await pressControl(page, 'Done');
  }

  await pressControl(page, 'Start Peg Check');
  await expectText(page, 'Keep hunting');
  await captureScreen(page, 'peg-session-limit');
});

test('Peg Check without a list', async ({ page }) => {
  await openPegCheck(page, {}, 2090);
  await pressControl(page, 'Start Peg Check');
  await expectText(page, 'No chase list available');

  await updateScenario(page, { network: 'offline' });
  await pressControl(page, 'Update lists');
  await expectText(page, "Couldn't update the lists");
  await captureScreen(page, 'peg-no-list');
});
