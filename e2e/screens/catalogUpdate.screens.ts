import { buildRelease } from '../../dev/testing/catalogFixture';
import { buildDelta } from '../../dev/testing/deltaFixture';
import {
  expectText,
  openScreen,
  pressControl,
  scrollToText,
  test,
  updateScenario,
} from '../support/app';
import { captureScreen } from '../support/capture';

test('catalog update', async ({ page }) => {
  async function captureState(text: string, name: string) {
    await expectText(page, text);
    await scrollToText(page, /^Catalog$/);
    await captureScreen(page, name);
  }

  await openScreen(page, 'Settings');
  await pressControl(page, 'Update catalog');
  await captureState('Your catalog is up to date', 'catalog-current');

  await page.route('**/api/catalog/delta*', route =>
    route.fulfill({ json: buildDelta([buildRelease()], 42) }),
  );
  await pressControl(page, 'Update catalog');
  await captureState('Catalog updated', 'catalog-updated');

  await updateScenario(page, { api: 'error' });
  await pressControl(page, 'Update catalog');
  await captureState("Couldn't update the catalog", 'catalog-failed');

  await updateScenario(page, { network: 'offline' });
  await captureState('Connect to update the catalog', 'catalog-offline');

  await updateScenario(page, { api: 'delay', network: 'online' });
  await pressControl(page, 'Update catalog');
  await captureState('Updating catalog…', 'catalog-updating');
});
