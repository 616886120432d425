import {
  useIsFetching,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { millisecondsInHour } from 'date-fns/constants';

import { useServices } from '../context/ServicesContext';
import type { CurrencySettings } from '../domain/currency';
import {
  DISPLAY_CURRENCY,
  EXCHANGE_RATES,
  loadCurrencySettings,
} from '../services/database/currencyRepository';
import { saveCurrencySetting } from '../services/database/priceRepository';
import { loadStoredValue } from '../services/database/storedValueRepository';
import { queryRoots } from './queryClient';

const EXCHANGE_RATES_STALE_TIME_MS = 12 * millisecondsInHour;

/** Outside the currency root, which this query invalidates. */
const RATE_SYNC_QUERY_KEY = ['exchangeRateSync'];

/** Returns the stored currency settings, or undefined while loading. */
export function useCurrencySettings(): CurrencySettings | undefined {
  const { database } = useServices();
  return useQuery({
    queryKey: [queryRoots.currency],
    queryFn: () => loadCurrencySettings(database),
    throwOnError: true,
  }).data;
}

/** The mutation takes an ISO 4217 code. */
export function useSaveDisplayCurrency(): UseMutationResult<
  void,
  Error,
  string
> {
  const { database } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: currency =>
      saveCurrencySetting(database, DISPLAY_CURRENCY, currency),
    onSuccess: () => invalidateConvertedAmounts(queryClient),
  });
}

/**
 * Downloads the exchange rates at launch and, once they are stale, on returning
 * to the foreground or the network. A failure keeps the stored rates.
 */
export function useExchangeRateSync(): void {
  const { api, database } = useServices();
  const queryClient = useQueryClient();
  useQuery({
    queryKey: RATE_SYNC_QUERY_KEY,
    async queryFn() {
      const latestRates = await api.fetchExchangeRates();
      const storedRates = await loadStoredValue(database, EXCHANGE_RATES);
      if (latestRates.publishedOn !== storedRates?.publishedOn) {
        await saveCurrencySetting(database, EXCHANGE_RATES, latestRates);
        await invalidateConvertedAmounts(queryClient);
      }
      return latestRates.publishedOn;
    },
    networkMode: 'online',
    staleTime: EXCHANGE_RATES_STALE_TIME_MS,
  });
}

export function useIsFetchingExchangeRates(): boolean {
  return useIsFetching({ queryKey: RATE_SYNC_QUERY_KEY }) > 0;
}

async function invalidateConvertedAmounts(
  queryClient: QueryClient,
): Promise<void> {
  await Promise.all([
    queryClient.invalidateQueries({ queryKey: [queryRoots.currency] }),
    queryClient.invalidateQueries({ queryKey: [queryRoots.garage] }),
  ]);
}
