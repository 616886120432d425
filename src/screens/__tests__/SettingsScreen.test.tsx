import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { pressControl, renderApp } from '../../../dev/testing/renderApp';

async function selectEuro() {
  await pressControl(/^Display currency/);
  await pressControl('Euro (EUR)', 'radio');
}

test('shows the identifications that a free user has left', async () => {
  await renderApp('Settings', { usedCount: 2 });

  expect(screen.getByText('3 of 5 identifications left')).toBeOnTheScreen();
});

test("shows the end of a Pro user's paid period", async () => {
  jest.setSystemTime(new Date(2027, 0, 9));

  await renderApp('Settings', { scenario: { tier: 'pro' } });

  expect(screen.getByText('Paid through Jan 9, 2028')).toBeOnTheScreen();
});

test('reports a restore that finds no plan', async () => {
  await renderApp('Settings');

  await pressControl('Restore purchases');

  expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
});

test('a restore that finds no plan ends a cached plan', async () => {
  const { scenario } = await renderApp('Settings', {
    scenario: { tier: 'pro' },
  });
  scenario.updateState({ tier: 'expired' });

  await pressControl('Restore purchases');

  expect(screen.getByText('Free plan')).toBeOnTheScreen();
});

test('a purchase replaces the result of an earlier restore', async () => {
  await renderApp('Settings');
  await pressControl('Restore purchases');

  await pressControl('Castmark Pro: See plans');
  await pressControl(/^Continue/);

  expect(screen.getByText(/^Paid through/)).toBeOnTheScreen();
  expect(screen.queryByText('Nothing to restore')).toBeNull();
});

test('keeps the display currency across a restart', async () => {
  const services = await renderApp('Settings');
  await selectEuro();
  screen.unmount();

  await renderApp('Settings', { services });

  expect(screen.getByText('EUR')).toBeOnTheScreen();
});

test('reports a display currency that could not be saved', async () => {
  const { scenario } = await renderApp('Settings');
  scenario.updateState({ disk: 'full' });

  await selectEuro();

  expect(screen.getByText("Couldn't save the currency")).toBeOnTheScreen();
});

test.each([
  [/^Manage subscription/, 'https://apps.apple.com/account/subscriptions'],
  [/^Hot Wheels Wiki/, 'https://hotwheels.fandom.com'],
  [/^CC BY-SA/, 'https://creativecommons.org/licenses/by-sa/3.0/'],
])('%s opens %s', async (name, expectedUrl) => {
  await renderApp('Settings');

  await pressControl(name);

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

test("the privacy page discloses ML Kit's usage reports", async () => {
  await renderApp('Settings');

  await pressControl(/^What leaves your phone/);

  expect(
    screen.getByText(/ML Kit sends Google usage reports/),
  ).toBeOnTheScreen();
});
