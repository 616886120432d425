import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import {
  advanceTime,
  flushUpdates,
  returnToForeground,
} from '../../../dev/testing/renderApp';
import { createTestServices } from '../../../dev/testing/testServices';
import { ServicesContext } from '../../context/ServicesContext';
import { prepareDatabase } from '../../services/database/prepareDatabase';
import { createQueryClient, queryRoots } from '../queryClient';
import {
  useCurrencySettings,
  useExchangeRateSync,
  useSaveDisplayCurrency,
} from '../useCurrency';
import { usePrices } from '../usePrices';

const RATES = { publishedOn: '2027-01-08', rates: { EUR: 1, USD: 1.25 } };

function useCurrencyHooks() {
  useExchangeRateSync();
  return {
    settings: useCurrencySettings(),
    summary: usePrices('HKG12').summary,
    saveDisplayCurrency: useSaveDisplayCurrency().mutate,
  };
}

async function renderCurrencyHooks() {
  const fetchExchangeRates = jest.fn().mockResolvedValue(RATES);
  const services = await createTestServices({ api: { fetchExchangeRates } });
  await prepareDatabase(services.database);
  const queryClient = createQueryClient();
  const { result } = renderHook(useCurrencyHooks, {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>
          {children}
        </QueryClientProvider>
      </ServicesContext>
    ),
  });
  await flushUpdates();
  return { result, queryClient, fetchExchangeRates };
}

async function resumeNextDay() {
  await advanceTime(millisecondsInDay);
  await returnToForeground();
}

describe('useExchangeRateSync', () => {
  test('stores the rates at launch', async () => {
    const { result } = await renderCurrencyHooks();

    expect(result.current.settings?.exchangeRates).toEqual(RATES);
  });

  test('replaces stale rates on returning to the foreground', async () => {
    const { result, fetchExchangeRates } = await renderCurrencyHooks();
    const newRates = { publishedOn: '2027-01-11', rates: { EUR: 1, USD: 1.3 } };
    fetchExchangeRates.mockResolvedValue(newRates);

    await resumeNextDay();

    expect(result.current.settings?.exchangeRates).toEqual(newRates);
  });

  test('keeps the stored rates when a download fails', async () => {
    const { result, fetchExchangeRates } = await renderCurrencyHooks();
    fetchExchangeRates.mockRejectedValue(new Error('Network Error'));

    await resumeNextDay();

    expect(result.current.settings?.exchangeRates).toEqual(RATES);
  });
});

describe('useSaveDisplayCurrency', () => {
  test('converts the prices that are already loaded', async () => {
    const { result } = await renderCurrencyHooks();

    act(() => result.current.saveDisplayCurrency('EUR'));
    await flushUpdates();

    expect(result.current.summary?.loose).toMatchObject({
      currency: 'EUR',
      range: { lowCents: 320, highCents: 560 },
    });
  });

  test('invalidates the garage queries', async () => {
    const { result, queryClient } = await renderCurrencyHooks();
    const queryKey = [queryRoots.garage, 'items'];
    queryClient.setQueryData(queryKey, []);

    act(() => result.current.saveDisplayCurrency('EUR'));
    await flushUpdates();

    expect(queryClient.getQueryState(queryKey)?.isInvalidated).toBe(true);
  });
});
