import { useQuery, useQueryClient } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import { useMemo } from 'react';

import { useServices } from '../context/ServicesContext';
import { summarizePrices, type PriceSummary } from '../domain/prices';
import type { ReleaseSales } from '../domain/sale';
import {
  cacheSales,
  loadCachedSales,
} from '../services/database/priceRepository';
import { logRecoverableError } from '../services/logging';
import { queryRoots } from './queryClient';
import { useCurrencySettings, useIsFetchingExchangeRates } from './useCurrency';
import { useIsOnline } from './useDeviceState';

const PRICES_STALE_TIME_MS = 10 * millisecondsInMinute;

export interface Prices {
  status: 'loading' | 'fresh' | 'offline' | 'failed';
  /** The latest known prices. They are cached ones unless `status` is "fresh". */
  summary: PriceSummary | null;
  refetchPrices: () => void;
}

export function usePrices(releaseId: string): Prices {
  const { api, database } = useServices();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const storedSettings = useCurrencySettings();
  // A range computed before the first rates arrive would change when they do.
  const awaitsFirstRates =
    useIsFetchingExchangeRates() && !storedSettings?.exchangeRates;
  const settings = awaitsFirstRates ? undefined : storedSettings;

  const cacheQuery = useQuery({
    queryKey: [queryRoots.prices, 'cache', releaseId],
    queryFn: () => loadCachedSales(database, releaseId),
    staleTime: 0,
  });
  const serverQuery = useQuery({
    queryKey: [queryRoots.prices, 'server', releaseId],
    async queryFn() {
      const sales = await api.fetchSales(releaseId);
      const entry = { releaseId, sales, fetchedAt: Date.now() };
      await cacheSales(database, [entry]).catch(logRecoverableError);
      queryClient.invalidateQueries({ queryKey: [queryRoots.garage] });
      return entry;
    },
    networkMode: 'online',
    staleTime: PRICES_STALE_TIME_MS,
    gcTime: PRICES_STALE_TIME_MS,
  });

  // The garage also writes the cache, so either source can be the newer one.
  const releaseSales = selectNewest(serverQuery.data, cacheQuery.data);
  const summary = useMemo(
    () =>
      releaseSales && settings ? summarizePrices(releaseSales, settings) : null,
    [releaseSales, settings],
  );

  function getStatus(): Prices['status'] {
    if (cacheQuery.isPending || !storedSettings) {
      return 'loading';
    }
    if (!isOnline) {
      return 'offline';
    }
    if (awaitsFirstRates || serverQuery.fetchStatus !== 'idle') {
      return 'loading';
    }
    return serverQuery.isError ? 'failed' : 'fresh';
  }

  return { status: getStatus(), summary, refetchPrices: serverQuery.refetch };
}

function selectNewest(
  fetched: ReleaseSales | undefined,
  cached: ReleaseSales | null | undefined,
): ReleaseSales | undefined {
  return cached && cached.fetchedAt > (fetched?.fetchedAt ?? 0)
    ? cached
    : fetched;
}
