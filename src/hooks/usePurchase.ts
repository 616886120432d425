import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';
import { FREE_ENTITLEMENT, type Plan } from '../domain/entitlement';
import type {
  Billing,
  Product,
  PurchaseResult,
} from '../services/types/billing';
import { STORE_QUERY_KEY, useApplyEntitlement } from './useEntitlement';

export type StoreRequest = Plan | 'restore';

export type StoreResult = PurchaseResult | { status: 'nothingToRestore' };

export function useProducts(): UseQueryResult<Product[]> {
  const { billing } = useServices();
  return useQuery({
    queryKey: ['products'],
    queryFn: () => billing.getProducts(),
    staleTime: 0,
    refetchOnReconnect: true,
  });
}

/** The mutation buys a plan or restores earlier purchases. */
export function useStoreRequest(): UseMutationResult<
  StoreResult,
  Error,
  StoreRequest
> {
  const { billing } = useServices();
  const queryClient = useQueryClient();
  const applyEntitlement = useApplyEntitlement();
  return useMutation({
    mutationFn: request =>
      request === 'restore'
        ? restorePurchases(billing)
        : billing.purchase(request),
    async onSuccess(result) {
      if (result.status === 'purchased') {
        // A store query that began before the purchase would report the free tier.
        await queryClient.cancelQueries({ queryKey: STORE_QUERY_KEY });
        await applyEntitlement(result.entitlement);
      } else if (result.status === 'nothingToRestore') {
        await applyEntitlement(FREE_ENTITLEMENT);
      }
    },
  });
}

async function restorePurchases(billing: Billing): Promise<StoreResult> {
  const entitlement = await billing.restore();
  return entitlement.tier === 'pro'
    ? { status: 'purchased', entitlement }
    : { status: 'nothingToRestore' };
}
