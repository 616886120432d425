import { expectText, openScreen, test } from '../support/app';
import { captureScreen } from '../support/capture';

test('start-up error', async ({ page }) => {
  await openScreen(page, 'Scan', { disk: 'unreadable' });
  await expectText(page, 'Something went wrong');
  await captureScreen(page, 'startup-error');
});
