import { QueryClient } from '@tanstack/react-query';

/**
 * The first element of every query key. A write invalidates a root, and with it
 * each query that reads the same data.
 */
export const queryRoots = {
  catalog: 'catalog',
  currency: 'currency',
  entitlement: 'entitlement',
  garage: 'garage',
  identifications: 'identifications',
  prices: 'prices',
  superChecks: 'superChecks',
} as const;

/**
 * The defaults suit data on the device: it loads offline and stays fresh until
 * invalidated. A server query sets `networkMode: 'online'` and a `staleTime`.
 */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}
