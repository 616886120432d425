import type { Page } from '@playwright/test';

import type { ScenarioState } from '../../dev/standIns/scenario';
import { openScreen } from './app';

/** Shows the sample named `name` in the preview's camera. */
export function selectSample(page: Page, name: string) {
  return page
    .locator('#controls select[name=sample]')
    .selectOption(name, { force: true });
}

/** Opens Peg Check in `year`. The default is the year of the sample wall's cars. */
export async function openPegCheck(
  page: Page,
  scenario: Partial<ScenarioState> = {},
  year = 2027,
) {
  await page.clock.setSystemTime(new Date(year, 0, 15, 12));
  await openScreen(page, 'PegCheck', scenario);
}
