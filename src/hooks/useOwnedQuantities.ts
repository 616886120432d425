import { useQuery } from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';
import { loadOwnedQuantities } from '../services/database/garageRepository';
import { queryRoots } from './queryClient';

const NO_QUANTITIES = new Map<string, number>();

/** Maps each release id in the garage to its total quantity. */
export function useOwnedQuantities(): ReadonlyMap<string, number> {
  const { database } = useServices();
  const { data } = useQuery({
    queryKey: [queryRoots.garage, 'ownedQuantities'],
    queryFn: () => loadOwnedQuantities(database),
  });
  return data ?? NO_QUANTITIES;
}
