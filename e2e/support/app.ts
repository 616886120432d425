import { expect, test as baseTest, type Page } from '@playwright/test';

import type { ScenarioState } from '../../dev/standIns/scenario';

/** A test that also fails on an uncaught exception in the page. */
export const test = baseTest.extend({
  async page({ page }, runTest) {
    const errors: Error[] = [];
    page.on('pageerror', error => errors.push(error));
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

interface OpenOptions extends Partial<ScenarioState> {
  params?: object;
}

/** Loads the preview on the route `screen`. Stored data survives between calls. */
export async function openScreen(
  page: Page,
  screen: string,
  { params = {}, ...scenario }: OpenOptions = {},
) {
  const query = new URLSearchParams({
    ...scenario,
    screen,
    params: JSON.stringify(params),
  });
  await page.goto(`/?${query}`);
}

let catalogReleases: { id: string; toyNumber: string }[] | undefined;

export async function findReleaseId(page: Page, toyNumber: string) {
  catalogReleases ??= (
    await (await page.request.get('/api/catalog/delta?from=0')).json()
  ).releases;
  return catalogReleases!.find(release => release.toyNumber === toyNumber)!.id;
}

/** Loads a route whose `releaseId` is that of the release with `toyNumber`. */
export async function openReleaseScreen(
  page: Page,
  screen: string,
  toyNumber: string,
  scenario: Partial<ScenarioState> = {},
) {
  const params = { releaseId: await findReleaseId(page, toyNumber) };
  await openScreen(page, screen, { ...scenario, params });
}

/** Changes the scenario of the running app through the preview's controls. */
export async function updateScenario(
  page: Page,
  changes: Partial<ScenarioState>,
) {
  for (const [name, value] of Object.entries(changes)) {
    // The controls are hidden in a window of phone size.
    await page
      .locator(`#controls select[name=${name}]`)
      .selectOption(value, { force: true });
  }
}

/** Sets the number of used free identifications for each later page load. */
export function setUsedCount(page: Page, usedCount: number) {
  return page.addInitScript(
    count => localStorage.setItem('freeUsed', String(count)),
    usedCount,
  );
}

export function pressControl(
  page: Page,
  name: string | RegExp,
  role: Parameters<Page['getByRole']>[0] = 'button',
) {
  return page.getByRole(role, { name, exact: true }).first().click();
}

/** Waits for `text`, ignoring the screens that the current one covers. */
export function expectText(page: Page, text: string | RegExp) {
  return expect(
    page.getByText(text).filter({ visible: true }).first(),
  ).toBeVisible();
}

/** Scrolls `text` to the top of its scroll view, or as near as the content allows. */
export function scrollToText(page: Page, text: string | RegExp) {
  return page
    .getByText(text)
    .filter({ visible: true })
    .first()
    .evaluate(element => element.scrollIntoView({ block: 'start' }));
}
