import { useQuery } from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';
import { FREE_ENTITLEMENT, hasProAccess } from '../domain/entitlement';
import { queryRoots } from './queryClient';

export function useIsPro(): boolean {
  const { billing } = useServices();
  const { data: entitlement = FREE_ENTITLEMENT } = useQuery({
    queryKey: [queryRoots.entitlement],
    queryFn: () => billing.currentEntitlement(),
  });
  return hasProAccess(entitlement, Date.now());
}
