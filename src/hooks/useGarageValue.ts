import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';
import type { GarageTotals } from '../domain/garageTotals';
import { loadGarageTotals } from '../services/database/garageValueRepository';
import { hasStalePrices, refreshGaragePrices } from '../services/garageService';
import { queryRoots } from './queryClient';
import { useIsOnline } from './useDeviceState';
import type { Prices } from './usePrices';

/** Returns the totals of the cached price ranges, or undefined while loading. */
export function useGarageTotals(): GarageTotals | undefined {
  const { database } = useServices();
  return useQuery({
    queryKey: [queryRoots.garage, 'totals'],
    queryFn: () => loadGarageTotals(database),
    throwOnError: true,
  }).data;
}

/** Refreshes the garage's stale prices whenever the calling screen has focus. */
export function useGaragePriceRefresh(): Omit<Prices, 'summary'> {
  const services = useServices();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();

  const { data: isRefreshDue = false } = useQuery({
    queryKey: [queryRoots.garage, 'hasStalePrices'],
    queryFn: () => hasStalePrices(services.database),
    enabled: isFocused,
    staleTime: 0,
  });
  const refresh = useQuery({
    // Outside the garage root, which this query invalidates.
    queryKey: [queryRoots.prices, 'garageRefresh'],
    async queryFn({ signal }) {
      try {
        await refreshGaragePrices(services, signal);
        return null;
      } finally {
        await queryClient.invalidateQueries({ queryKey: [queryRoots.garage] });
      }
    },
    enabled: isFocused && isRefreshDue,
    networkMode: 'online',
    staleTime: 0,
  });

  function getStatus(): Prices['status'] {
    if (!isOnline) {
      return 'offline';
    }
    if (refresh.isFetching) {
      return 'loading';
    }
    return refresh.isError && isRefreshDue ? 'failed' : 'fresh';
  }

  return { status: getStatus(), refetchPrices: refresh.refetch };
}
