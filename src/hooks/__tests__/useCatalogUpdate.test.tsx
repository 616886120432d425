import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { addHours } from 'date-fns/addHours';

import { buildRelease } from '../../../dev/testing/catalogFixture';
import { buildDelta } from '../../../dev/testing/deltaFixture';
import {
  advanceTime,
  enterText,
  flushUpdates,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';

const REPLY_DELAY_MS = 5000;

/** Serves version 2, which adds one release. */
function createSlowApi() {
  const release = buildRelease({
    toyNumber: 'JPD29',
    castingName: 'Twin Mill',
  });
  return {
    fetchCatalogDelta: jest.fn(async (fromVersion: number) => {
      await new Promise<void>(resolve => setTimeout(resolve, REPLY_DELAY_MS));
      return buildDelta(fromVersion < 2 ? [release] : []);
    }),
  };
}

test('a background update refreshes the results on screen', async () => {
  await renderApp('Search', { api: createSlowApi() });
  await enterText('Search the catalog', 'twin mill');

  await advanceTime(REPLY_DELAY_MS);
  await flushUpdates();

  expect(screen.getByText('JPD29')).toBeOnTheScreen();
});

test.each([
  [23, 1],
  [25, 2],
  [-25, 2],
])(
  'a return to the foreground after %i hours makes %i requests in total',
  async (hourCount, expected) => {
    const api = createSlowApi();
    await renderApp('ChaseLists', { api });
    await advanceTime(REPLY_DELAY_MS);

    await act(async () => focusManager.setFocused(false));
    jest.setSystemTime(addHours(Date.now(), hourCount));
    await act(async () => focusManager.setFocused(true));
    await flushUpdates();

    expect(api.fetchCatalogDelta).toHaveBeenCalledTimes(expected);
  },
);

test('a restart on the same day does not repeat a failed update', async () => {
  const api = {
    fetchCatalogDelta: jest.fn().mockRejectedValue(new Error('503')),
  };
  const services = await renderApp('ChaseLists', { api });
  screen.unmount();

  await renderApp('ChaseLists', { services });

  expect(api.fetchCatalogDelta).toHaveBeenCalledTimes(1);
});

test('an offline launch updates once the phone is online', async () => {
  const api = createSlowApi();
  const { scenario } = await renderApp('ChaseLists', {
    api,
    scenario: { network: 'offline' },
  });

  await act(async () => scenario.updateState({ network: 'online' }));
  await flushUpdates();

  expect(api.fetchCatalogDelta).toHaveBeenCalledTimes(1);
});

test('an update on demand waits for the one in progress', async () => {
  const api = createSlowApi();
  await renderApp('Settings', { api });

  await pressControl('Update catalog');
  await advanceTime(2 * REPLY_DELAY_MS);

  expect(api.fetchCatalogDelta.mock.calls).toEqual([[1], [2]]);
});
