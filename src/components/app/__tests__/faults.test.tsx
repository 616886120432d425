import { screen } from '@testing-library/react-native';

import { createGarageServices } from '../../../../dev/testing/garageFixture';
import {
  advanceTime,
  pressControl,
  renderApp,
} from '../../../../dev/testing/renderApp';
import type { TestServiceOptions } from '../../../../dev/testing/testServices';
import { createApi, REQUEST_TIMEOUT_MS } from '../../../services/api/client';

function createServices(options?: TestServiceOptions) {
  return createGarageServices([{ paidEachCents: 350 }], options);
}

function getGarageRow() {
  return screen.getByRole('button', { name: /HKG12.*Paid \$3\.50/ });
}

test.each([{ disk: 'full' }, { keychain: 'unreadable' }] as const)(
  'shows the garage after a launch with %j',
  async fault => {
    const services = await createServices();
    services.scenario.updateState(fault);

    await renderApp('Garage', { services });

    expect(getGarageRow()).toBeOnTheScreen();
  },
);

test.each([
  ['an HTML page', '<html>Sign in to Wi-Fi</html>'],
  ['truncated JSON', '{"version": 2, "releases": [{"id": "HKG12"'],
  ['incomplete records', { version: 2, releases: [{ id: 'HKG12' }] }],
])('shows the garage when every reply has %s', async (_description, data) => {
  const adapter = jest.fn().mockResolvedValue({ status: 200, data });
  const services = await createServices({
    scenario: { tier: 'pro' },
    api: createApi('/api', adapter),
  });

  await renderApp('Garage', { services });

  expect(new Set(adapter.mock.calls.map(([request]) => request.url))).toEqual(
    new Set(['/catalog/delta', '/exchange-rates', '/prices']),
  );
  expect(getGarageRow()).toBeOnTheScreen();
});

test.each([
  ['while the server is unresponsive', 0],
  ['after a request timeout', REQUEST_TIMEOUT_MS],
])('shows the garage %s', async (_description, elapsedMs) => {
  const services = await createServices({
    scenario: { tier: 'pro', api: 'delay' },
  });
  await renderApp('Garage', { services });

  await advanceTime(elapsedMs);

  expect(getGarageRow()).toBeOnTheScreen();
});

test('shows the garage on retry after a render error', async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const services = await createServices();
  const viewfinder = jest
    .spyOn(services.camera, 'Viewfinder')
    .mockImplementation(() => {
      throw new Error('Simulated render error');
    });
  await renderApp('Scan', { services });
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  viewfinder.mockRestore();

  await pressControl('Try again');
  await pressControl('Garage', 'tab');

  expect(getGarageRow()).toBeOnTheScreen();
});
