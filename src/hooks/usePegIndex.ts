import { useQuery } from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';
import { buildPegIndex, getPegYears, type PegIndex } from '../domain/pegIndex';
import { loadPegCastings } from '../services/database/pegCheckRepository';
import { loadChaseReleases } from '../services/database/releaseRepository';
import { queryRoots } from './queryClient';

/** Returns the index of the saved chase lists, or undefined while loading. */
export function usePegIndex(): PegIndex | undefined {
  const { database } = useServices();
  const years = getPegYears(new Date().getFullYear());
  return useQuery({
    queryKey: [queryRoots.catalog, 'pegIndex', ...years],
    queryFn: async () =>
      buildPegIndex(
        await loadChaseReleases(database, ...years),
        await loadPegCastings(database, ...years),
      ),
    throwOnError: true,
  }).data;
}
