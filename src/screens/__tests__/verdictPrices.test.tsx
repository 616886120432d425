import { act, screen, within } from '@testing-library/react-native';
import { Linking } from 'react-native';

import {
  advanceTime,
  flushUpdates,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import { buildSales } from '../../../dev/testing/saleFixture';
import type { ScenarioState } from '../../../dev/standIns/scenario';
import type { Condition, Sale } from '../../domain/sale';
import { REQUEST_TIMEOUT_MS } from '../../services/api/client';

const params = { releaseId: 'HKG12' };

/** The range of the canned API's five loose sales. */
const CANNED_RANGE = '$4–$7';

const CACHE_MESSAGE = 'Showing prices saved Jan 9, 2027 at 3:04 PM.';

function renderWithSales(...sales: Sale[][]) {
  return renderApp('Verdict', {
    params,
    api: { fetchSales: async () => sales.flat() },
  });
}

/** Caches the prices, then restarts the app three days later in `scenario`. */
async function renderWithCache(scenario: Partial<ScenarioState>) {
  const services = await renderApp('Verdict', { params });
  screen.unmount();
  jest.setSystemTime(new Date(2027, 0, 12));
  services.scenario.updateState(scenario);
  await renderApp('Verdict', { params, services });
}

function getRangeCard(condition: Condition) {
  return within(screen.getByTestId(`${condition}-range`));
}

beforeEach(() => jest.setSystemTime(new Date(2027, 0, 9, 15, 4)));

describe('ranges', () => {
  test('two sales give "Not enough sales" and no amount', async () => {
    await renderWithSales(buildSales([1200, 1450]));

    expect(
      getRangeCard('carded').getByText('Not enough sales'),
    ).toBeOnTheScreen();
    expect(getRangeCard('carded').queryByText(/\$/)).not.toBeOnTheScreen();
  });

  test('each condition has its own range', async () => {
    await renderWithSales(
      buildSales([3400, 4200, 5200]),
      buildSales([400, 525, 750], { condition: 'loose' }),
    );

    expect(getRangeCard('carded').getByText('$34–$52')).toBeOnTheScreen();
    expect(getRangeCard('loose').getByText('$4.00–$7.50')).toBeOnTheScreen();
  });

  test('a conversion is reported with the date of its rates', async () => {
    await renderWithSales(buildSales([400, 800, 1200], { currency: 'EUR' }));

    expect(screen.getByText('$5–$15')).toBeOnTheScreen();
    expect(
      screen.getByText('3 sales converted at Jan 8, 2027 rates.'),
    ).toBeOnTheScreen();
  });

  test('a sale without a rate does not count toward a range', async () => {
    await renderWithSales(
      buildSales([400, 800]),
      buildSales([9000], { currency: 'MXN' }),
    );

    expect(
      screen.getByText('2 priced in USD. A range needs 3.'),
    ).toBeOnTheScreen();
    expect(
      screen.getByText('1 sale left out: no exchange rate.'),
    ).toBeOnTheScreen();
  });
});

describe('recent sales', () => {
  const openUrl = jest.spyOn(Linking, 'openURL');

  beforeEach(() => openUrl.mockReset());

  test('are limited to three of each condition, with a count of the rest', async () => {
    await renderWithSales(
      buildSales([1, 2, 3, 4, 5]),
      buildSales([1, 2, 3, 4], { condition: 'loose' }),
    );

    expect(screen.getAllByRole('link', { name: /^Carded/ })).toHaveLength(3);
    expect(screen.getAllByRole('link', { name: /^Loose/ })).toHaveLength(3);
    expect(screen.getByText('3 more sales with Pro')).toBeOnTheScreen();
  });

  test('open their page', async () => {
    await renderWithSales(buildSales([1200]));

    await pressControl('Carded, sold Jan 8, 2027, $12.00', 'link');

    expect(openUrl).toHaveBeenCalledWith('https://example.com/sales/0');
  });

  test('report a page that does not open', async () => {
    openUrl.mockRejectedValue(new Error('No activity found'));
    await renderWithSales(buildSales([1200]));

    await pressControl(/^Carded/, 'link');

    expect(
      screen.getByText("Couldn't open this sale's page."),
    ).toBeOnTheScreen();
  });

  test('are not links without an https URL', async () => {
    await renderWithSales(buildSales([1200], { url: 'http://example.com' }));

    expect(screen.getByText('$12.00')).toBeOnTheScreen();
    expect(screen.queryByRole('link')).not.toBeOnTheScreen();
  });
});

describe('without a cache', () => {
  test('loading shows a skeleton', async () => {
    await renderApp('Verdict', { params, scenario: { api: 'delay' } });

    expect(screen.getByLabelText('Loading sold prices')).toBeOnTheScreen();
  });

  test('no range appears during the first download of exchange rates', async () => {
    await renderApp('Verdict', {
      params,
      api: { fetchExchangeRates: () => new Promise(() => {}) },
    });

    expect(screen.getByLabelText('Loading sold prices')).toBeOnTheScreen();
  });

  test('a timeout shows "Prices unavailable"', async () => {
    await renderApp('Verdict', { params, scenario: { api: 'delay' } });

    await advanceTime(REQUEST_TIMEOUT_MS);

    expect(screen.getByText('Prices unavailable')).toBeOnTheScreen();
  });

  test('a retry after a failure loads the prices', async () => {
    const { scenario } = await renderApp('Verdict', {
      params,
      scenario: { api: 'error' },
    });
    scenario.updateState({ api: 'server' });

    await pressControl('Try again');

    expect(screen.getByText(CANNED_RANGE)).toBeOnTheScreen();
  });

  test('offline shows the notice and no range card', async () => {
    await renderApp('Verdict', { params, scenario: { network: 'offline' } });

    expect(screen.getByText('Offline – prices unavailable')).toBeOnTheScreen();
    expect(screen.queryByTestId('carded-range')).not.toBeOnTheScreen();
  });

  test('reconnecting loads the prices', async () => {
    const { scenario } = await renderApp('Verdict', {
      params,
      scenario: { network: 'offline' },
    });

    act(() => scenario.updateState({ network: 'online' }));
    await flushUpdates();

    expect(screen.getByText(CANNED_RANGE)).toBeOnTheScreen();
  });

  test('a full disk does not hide fetched prices', async () => {
    const { scenario } = await renderApp('Verdict', {
      params,
      scenario: { api: 'error' },
    });
    scenario.updateState({ api: 'server', disk: 'full' });

    await pressControl('Try again');

    expect(screen.getByText(CANNED_RANGE)).toBeOnTheScreen();
  });
});

describe('with a cache', () => {
  test.each([
    [{ network: 'offline' }, 'Offline – prices unavailable'],
    [{ api: 'error' }, "Couldn't update prices"],
  ] as const)(
    '%j shows the cached range and its time',
    async (scenario, title) => {
      await renderWithCache(scenario);

      expect(screen.getByText(title)).toBeOnTheScreen();
      expect(screen.getByText(CACHE_MESSAGE)).toBeOnTheScreen();
      expect(screen.getByText(CANNED_RANGE)).toBeOnTheScreen();
    },
  );

  test('loading shows the cached range and its time', async () => {
    await renderWithCache({ api: 'delay' });

    expect(
      screen.getByText('Updating prices saved Jan 9, 2027 at 3:04 PM'),
    ).toBeOnTheScreen();
    expect(screen.getByText(CANNED_RANGE)).toBeOnTheScreen();
  });

  test('fetched prices replace the cached ones', async () => {
    await renderWithCache({ api: 'empty' });

    expect(screen.getAllByText('Not enough sales')).toHaveLength(2);
    expect(screen.queryByText(/prices saved/)).not.toBeOnTheScreen();
  });

  test('reopening offline within the stale time shows the cached time', async () => {
    const { scenario } = await renderApp('Search', {
      params: {
        filters: { casting: { id: 'Sample Coupe', name: 'Sample Coupe' } },
      },
    });
    await pressControl(/HKG12/);
    await pressControl('Back');
    act(() => scenario.updateState({ network: 'offline' }));

    await pressControl(/HKG12/);

    expect(screen.getByText(CACHE_MESSAGE)).toBeOnTheScreen();
  });
});
