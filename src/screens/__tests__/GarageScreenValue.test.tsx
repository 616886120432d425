import { act, screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import {
  cacheMedian,
  createGarageServices,
} from '../../../dev/testing/garageFixture';
import {
  flushUpdates,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import { buildSales } from '../../../dev/testing/saleFixture';
import type { ScenarioState } from '../../../dev/standIns/scenario';

/** The median of HKG12 is $7 in a stale cache and $10 on the server. JJK28 has no sales. */
async function renderGarage(scenario: Partial<ScenarioState> = {}) {
  jest.setSystemTime(new Date(2027, 0, 9, 12));
  const fetchSalesBatch = jest
    .fn()
    .mockResolvedValue([
      { releaseId: 'HKG12', sales: buildSales([900, 1000, 1500]) },
    ]);
  const services = await createGarageServices(
    [
      { releaseId: 'HKG12', quantity: 2, paidEachCents: 350 },
      { releaseId: 'JJK28', quantity: 3, paidEachCents: 300 },
    ],
    { scenario: { tier: 'pro', ...scenario }, api: { fetchSalesBatch } },
  );
  const fetchedAt = Date.now() - millisecondsInDay;
  await cacheMedian(services.database, 'HKG12', 700, { fetchedAt });
  await renderApp('Garage', { services });
  await flushUpdates();
  return { ...services, fetchSalesBatch };
}

describe('with Pro', () => {
  test('shows the totals of the refreshed prices', async () => {
    await renderGarage();

    expect(screen.getByLabelText('Total worth $20.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Paid $16.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Difference +$4.00')).toBeOnTheScreen();
    expect(screen.getByText('Sold prices as of Jan 9, 2027')).toBeOnTheScreen();
  });

  test('counts and explains the unpriced items', async () => {
    await renderGarage();

    expect(screen.getByText('1 unpriced')).toBeOnTheScreen();
    expect(screen.getByText(/count in paid, not in worth/)).toBeOnTheScreen();
  });

  test.each([
    [{ network: 'offline' }, 'Offline – prices from Jan 8, 2027'],
    [{ api: 'delay' }, 'Updating prices from Jan 8, 2027'],
    [{ api: 'error' }, "Couldn't update prices from Jan 8, 2027"],
  ] as const)(
    'shows the cached totals with %j',
    async (scenario, statusText) => {
      await renderGarage(scenario);

      expect(screen.getByLabelText('Difference −$2.00')).toBeOnTheScreen();
      expect(screen.getByText(statusText)).toBeOnTheScreen();
    },
  );

  test('shows an unknown worth, not zero, when no item has a range', async () => {
    const services = await createGarageServices([{}], {
      scenario: { tier: 'pro', api: 'empty' },
    });

    await renderApp('Garage', { services });

    expect(screen.getByLabelText('Total worth unknown')).toBeOnTheScreen();
  });

  test('shows an unknown difference when no item has a price paid', async () => {
    const services = await createGarageServices([{ paidEachCents: null }], {
      scenario: { tier: 'pro' },
    });
    await cacheMedian(services.database, 'HKG12', 700);

    await renderApp('Garage', { services });

    expect(screen.getByLabelText('Difference unknown')).toBeOnTheScreen();
  });

  test('shows unknown totals, not zero, when no amount has an exchange rate', async () => {
    const services = await createGarageServices([{ currency: 'EUR' }], {
      scenario: { tier: 'pro', network: 'offline' },
    });
    await cacheMedian(services.database, 'HKG12', 700, { currency: 'EUR' });

    await renderApp('Garage', { services });

    expect(screen.getByLabelText('Total worth unknown')).toBeOnTheScreen();
    expect(screen.getByLabelText('Paid unknown')).toBeOnTheScreen();
  });

  test('refreshes on request after a failure', async () => {
    const { scenario } = await renderGarage({ api: 'error' });
    scenario.updateState({ api: 'server' });

    await pressControl('Try again');

    expect(screen.getByLabelText('Total worth $20.00')).toBeOnTheScreen();
  });

  test('refreshes when the network returns', async () => {
    const { scenario } = await renderGarage({ network: 'offline' });

    act(() => scenario.updateState({ network: 'online' }));
    await flushUpdates();

    expect(screen.getByLabelText('Total worth $20.00')).toBeOnTheScreen();
  });

  test.each([
    [0, 1],
    [1, 2],
  ])(
    'on a return to the tab after %p days, has sent %p requests',
    async (dayCount, requestCount) => {
      const { fetchSalesBatch } = await renderGarage();
      await pressControl('Search', 'tab');
      jest.setSystemTime(Date.now() + dayCount * millisecondsInDay);

      await pressControl('Garage', 'tab');

      expect(fetchSalesBatch).toHaveBeenCalledTimes(requestCount);
    },
  );
});

describe.each(['free', 'expired'] as const)('with the tier %p', tier => {
  test('shows no worth although prices are cached', async () => {
    await renderGarage({ tier });

    expect(screen.getByText('See your total worth')).toBeOnTheScreen();
    expect(screen.queryByText(/\$14|unpriced/)).toBeNull();
    expect(screen.queryByLabelText(/\$14|unpriced/)).toBeNull();
  });

  test('shows the worth after a purchase from the locked header', async () => {
    await renderGarage({ tier });

    await pressControl('Castmark Pro: See your total worth');
    await pressControl(/^Continue/);

    expect(screen.getByLabelText('Total worth $20.00')).toBeOnTheScreen();
  });

  test('offers no sort by worth', async () => {
    await renderGarage({ tier });

    await pressControl('Sort by: Newest');

    expect(screen.getByText('Highest paid')).toBeOnTheScreen();
    expect(screen.queryByText('Highest worth')).toBeNull();
  });

  test('fetches no prices', async () => {
    const { fetchSalesBatch } = await renderGarage({ tier });

    expect(fetchSalesBatch).not.toHaveBeenCalled();
  });
});
