import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';
import { prepareDatabase } from '../services/database/prepareDatabase';
import { buildEntitlementQuery } from './useEntitlement';

/** Tells whether start-up is complete. A failure goes to the error boundary. */
export function useStartup(): boolean {
  const { database, secureStorage } = useServices();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ['startup'],
    async queryFn() {
      await Promise.all([
        prepareDatabase(database),
        queryClient.prefetchQuery(buildEntitlementQuery(secureStorage)),
      ]);
      return null;
    },
    throwOnError: true,
  }).isSuccess;
}
