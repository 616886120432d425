import { useQuery } from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';
import type { CurrencySettings } from '../domain/currency';
import { loadCurrencySettings } from '../services/database/currencyRepository';
import { queryRoots } from './queryClient';

/** Returns the stored currency settings, or undefined while loading. */
export function useCurrencySettings(): CurrencySettings | undefined {
  const { database } = useServices();
  return useQuery({
    queryKey: [queryRoots.currency],
    queryFn: () => loadCurrencySettings(database),
    throwOnError: true,
  }).data;
}
