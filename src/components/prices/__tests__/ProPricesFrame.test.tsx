import { screen } from '@testing-library/react-native';
import { millisecondsInMinute } from 'date-fns/constants';

import type { ScenarioState } from '../../../../dev/standIns/scenario';
import {
  advanceTime,
  flushUpdates,
  pressControl,
  renderApp,
} from '../../../../dev/testing/renderApp';
import { createTestServices } from '../../../../dev/testing/testServices';

const params = { releaseId: 'HKL08' };

describe.each([
  ['Comps', 'All sales', 'See every sale with Pro'],
  ['History', 'Price history', 'See price history with Pro'],
])('%s', (routeName, title, lockedTitle) => {
  test('opens from the Verdict with Pro', async () => {
    await renderApp('Verdict', { params, scenario: { tier: 'pro' } });

    await pressControl(new RegExp(`^${title}`));

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  });

  test('is replaced by the Paywall on the free tier', async () => {
    await renderApp('Verdict', { params });

    await pressControl(new RegExp(`^${title}`));

    expect(screen.getByText('Restore purchases')).toBeOnTheScreen();
  });

  test('locks when the plan expires while it is open', async () => {
    const services = await createTestServices();
    const expiresAt = Date.now() + millisecondsInMinute;
    services.billing.currentEntitlement = async () =>
      Date.now() < expiresAt
        ? { tier: 'pro', plan: 'weekly', expiresAt }
        : { tier: 'free' };
    await renderApp(routeName, { params, services });
    expect(screen.queryAllByRole('link')).not.toHaveLength(0);

    await advanceTime(2 * millisecondsInMinute);
    await flushUpdates();

    expect(screen.getByText(lockedTitle)).toBeOnTheScreen();
    expect(screen.queryAllByRole('link')).toHaveLength(0);
  });
});

test.each<[Partial<ScenarioState>, string]>([
  [{ api: 'empty' }, 'No recent sales'],
  [{ api: 'error' }, 'Prices unavailable'],
  [{ network: 'offline' }, 'Offline – prices unavailable'],
])('%j without a cache shows "%s"', async (scenario, expected) => {
  await renderApp('History', {
    params,
    scenario: { tier: 'pro', ...scenario },
  });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});
