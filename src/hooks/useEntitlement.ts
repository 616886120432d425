import {
  useQuery,
  useQueryClient,
  type UseQueryOptions,
} from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';
import {
  computeRecheckDelay,
  entitlementSchema,
  FREE_ENTITLEMENT,
  type Entitlement,
} from '../domain/entitlement';
import { logRecoverableError } from '../services/logging';
import { loadSecureValue } from '../services/secureValues';
import type { SecureStorage } from '../services/types/device';
import { queryRoots } from './queryClient';

const SECURE_STORAGE_KEY = 'entitlement';
const CACHED_QUERY_KEY = [queryRoots.entitlement, 'cached'];
export const STORE_QUERY_KEY = [queryRoots.entitlement, 'store'];

/** The entitlement that the store last reported, which needs no network. */
export function buildEntitlementQuery(
  secureStorage: SecureStorage,
): UseQueryOptions<Entitlement> {
  return {
    queryKey: CACHED_QUERY_KEY,
    queryFn: async () =>
      (await loadSecureValue(
        secureStorage,
        SECURE_STORAGE_KEY,
        entitlementSchema,
      )) ?? FREE_ENTITLEMENT,
  };
}

export function useEntitlement(): Entitlement {
  const { secureStorage } = useServices();
  return (
    useQuery(buildEntitlementQuery(secureStorage)).data ?? FREE_ENTITLEMENT
  );
}

export function useIsPro(): boolean {
  return useEntitlement().tier === 'pro';
}

/** Returns the function that applies and caches an entitlement from the store. */
export function useApplyEntitlement(): (
  entitlement: Entitlement,
) => Promise<void> {
  const { secureStorage } = useServices();
  const queryClient = useQueryClient();
  return entitlement => {
    queryClient.setQueryData(CACHED_QUERY_KEY, entitlement);
    return secureStorage
      .setItem(SECURE_STORAGE_KEY, JSON.stringify(entitlement))
      .catch(logRecoverableError);
  };
}

/**
 * Asks the store at launch, on returning to the foreground or the network, and
 * at the expiry. A failure keeps the cached entitlement.
 */
export function useEntitlementSync(): void {
  const { billing } = useServices();
  const cachedEntitlement = useEntitlement();
  const applyEntitlement = useApplyEntitlement();
  useQuery({
    queryKey: STORE_QUERY_KEY,
    async queryFn({ signal }) {
      const entitlement = await billing.currentEntitlement();
      if (!signal.aborted) {
        await applyEntitlement(entitlement);
      }
      return entitlement;
    },
    staleTime: 0,
    refetchOnReconnect: true,
    refetchInterval: () =>
      computeRecheckDelay(cachedEntitlement, Date.now()) ?? false,
  });
}
