import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../../../dev/testing/renderApp';
import type { TestServiceOptions } from '../../../dev/testing/testServices';
import {
  FREE_DAILY_SESSION_LIMIT,
  SESSION_IDLE_TIMEOUT_MS,
} from '../../domain/pegSession';
import { loadTodaySessionCount } from '../../services/database/pegCheckRepository';

const REFRESHED_STATUS = /^Lists up to date/;
const SAVED_STATUS = /^Saved list/;

async function exhaustFreeSessions(options?: TestServiceOptions) {
  const services = await renderApp('PegCheck', options);
  for (let index = 0; index < FREE_DAILY_SESSION_LIMIT; index++) {
    await pressControl('Start Peg Check');
    await pressControl('Done');
  }
  return services;
}

beforeEach(() => jest.setSystemTime(new Date(2023, 5, 1, 12)));

test.each<[TestServiceOptions['scenario'], RegExp]>([
  [{}, REFRESHED_STATUS],
  [{ permission: 'notDetermined' }, REFRESHED_STATUS],
  [{ network: 'offline' }, SAVED_STATUS],
  [{ api: 'error' }, SAVED_STATUS],
])(
  'the first session for %j runs with %s',
  async (scenario, expectedStatus) => {
    await renderApp('PegCheck', { scenario });

    await pressControl('Start Peg Check');

    expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
  },
);

test('a slow refresh can be skipped', async () => {
  await renderApp('PegCheck', { scenario: { api: 'delay' } });
  await pressControl('Start Peg Check');

  await pressControl('Continue with saved list');

  expect(screen.getByTestId('active-viewfinder')).toBeOnTheScreen();
});

describe('the fourth session of a day', () => {
  test('continues on the free tier without a refresh', async () => {
    const { api } = await exhaustFreeSessions();
    const fetchCatalogDelta = jest.spyOn(api, 'fetchCatalogDelta');

    await pressControl('Start Peg Check');
    await pressControl('Continue with saved list');

    expect(screen.getByText(SAVED_STATUS)).toBeOnTheScreen();
    expect(fetchCatalogDelta).not.toHaveBeenCalled();
  });

  test('refreshes the lists with Pro', async () => {
    await exhaustFreeSessions({ scenario: { tier: 'pro' } });

    await pressControl('Start Peg Check');

    expect(screen.getByText(REFRESHED_STATUS)).toBeOnTheScreen();
  });

  test('starts after a purchase', async () => {
    await exhaustFreeSessions();
    await pressControl('Start Peg Check');

    await pressControl('Get Castmark Pro');
    await pressControl(/^Continue/);

    expect(screen.getByText(REFRESHED_STATUS)).toBeOnTheScreen();
  });
});

test('the session count resets at local midnight', async () => {
  await exhaustFreeSessions();
  jest.setSystemTime(new Date(2023, 5, 2));

  await pressControl('Start Peg Check');

  expect(screen.getByText(REFRESHED_STATUS)).toBeOnTheScreen();
});

test('resuming from a pause is the same session', async () => {
  const { database } = await renderApp('PegCheck');
  await pressControl('Start Peg Check');

  await pressControl('Pause');
  await pressControl('Resume');

  expect(await loadTodaySessionCount(database)).toBe(1);
});

test('a session ends after the idle timeout on another tab', async () => {
  await renderApp('PegCheck');
  await pressControl('Start Peg Check');
  await pressControl('Scan', 'tab');

  jest.setSystemTime(Date.now() + SESSION_IDLE_TIMEOUT_MS);
  await pressControl('Peg Check', 'tab');

  expect(screen.getByText('Start Peg Check')).toBeOnTheScreen();
});

test('says when the catalog has no list for the covered years', async () => {
  jest.setSystemTime(new Date(2025, 5, 1));
  await renderApp('PegCheck');

  await pressControl('Start Peg Check');

  expect(screen.getByText('No chase list available')).toBeOnTheScreen();
});

test('explains a denied permission', async () => {
  await renderApp('PegCheck', { scenario: { permission: 'denied' } });

  expect(screen.getByText(/^Peg Check needs the camera/)).toBeOnTheScreen();
});
