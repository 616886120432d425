import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

/** Saves build/screenshots/SIZE/NAME.png and fails on a serious axe finding. */
export async function captureScreen(page: Page, name: string) {
  await page.screenshot({
    path: `build/screenshots/${test.info().project.name}/${name}.png`,
  });

  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .analyze();
  const seriousFindings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
  expect.soft(seriousFindings, `axe findings in ${name}`).toEqual([]);
}
