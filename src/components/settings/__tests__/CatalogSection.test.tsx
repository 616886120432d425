import { act, screen } from '@testing-library/react-native';

import { buildRelease } from '../../../../dev/testing/catalogFixture';
import { buildDelta } from '../../../../dev/testing/deltaFixture';
import { pressControl, renderApp } from '../../../../dev/testing/renderApp';
import { createApi } from '../../../services/api/client';
import { loadCatalogStatus } from '../../../services/catalogUpdateService';

const DELTA = buildDelta([buildRelease({ toyNumber: 'JPD29' })], 42);
const BUNDLED_STATUS = { version: 1, releaseCount: 6 };

/** Opens Settings. The server sends `reply` once the background update is over. */
async function renderWithReply(reply: unknown) {
  const services = await renderApp('Settings');
  services.api.fetchCatalogDelta = createApi('', async config => ({
    data: reply,
    status: 200,
    statusText: 'OK',
    headers: {},
    config,
  })).fetchCatalogDelta;
  return services;
}

test('shows the version and the release count of an update', async () => {
  await renderWithReply(DELTA);

  await pressControl('Update catalog');

  expect(screen.getByText('1 release added or changed.')).toBeOnTheScreen();
  expect(screen.getByText('42')).toBeOnTheScreen();
  expect(screen.getByText('7')).toBeOnTheScreen();
});

test('says that the catalog is up to date', async () => {
  await renderWithReply(buildDelta([], 1));

  await pressControl('Update catalog');

  expect(screen.getByText('Your catalog is up to date')).toBeOnTheScreen();
});

test.each([
  ['truncated', JSON.stringify(DELTA).slice(0, -20)],
  ['incomplete', { ...DELTA, releases: [{ id: 'JPD29' }] }],
  ['outdated', { ...DELTA, version: 0 }],
])(
  'keeps its version after a reply that is %s',
  async (_description, reply) => {
    const { database } = await renderWithReply(reply);

    await pressControl('Update catalog');

    expect(screen.getByText(/Try again later/)).toBeOnTheScreen();
    expect(await loadCatalogStatus(database)).toEqual(BUNDLED_STATUS);
  },
);

test('keeps its version on a full disk and asks for storage', async () => {
  const { database, scenario } = await renderWithReply(DELTA);
  await act(async () => scenario.updateState({ disk: 'full' }));

  await pressControl('Update catalog');

  expect(screen.getByText(/Free up some storage/)).toBeOnTheScreen();
  expect(await loadCatalogStatus(database)).toEqual(BUNDLED_STATUS);
});

test('is busy while the server has not replied', async () => {
  await renderApp('Settings', { scenario: { api: 'delay' } });

  await pressControl('Update catalog');

  expect(screen.getByRole('button', { name: 'Updating catalog…' })).toBeBusy();
});

test('asks for a connection while offline', async () => {
  await renderApp('Settings', { scenario: { network: 'offline' } });

  expect(screen.getByText('Connect to update the catalog')).toBeOnTheScreen();
});
