import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';
import type { Release } from '../domain/catalog';
import {
  loadChaseReleases,
  loadReleases,
} from '../services/database/releaseRepository';
import { queryRoots } from './queryClient';

/** The data is null when the catalog does not hold `releaseId`. */
export function useRelease(releaseId: string): UseQueryResult<Release | null> {
  const { database } = useServices();
  return useQuery({
    queryKey: [queryRoots.catalog, 'release', releaseId],
    queryFn: async () => (await loadReleases(database, [releaseId]))[0] ?? null,
  });
}

export function useChaseReleases(
  firstYear: number,
  lastYear = firstYear,
): UseQueryResult<Release[]> {
  const { database } = useServices();
  return useQuery({
    queryKey: [queryRoots.catalog, 'chaseReleases', firstYear, lastYear],
    queryFn: () => loadChaseReleases(database, firstYear, lastYear),
  });
}
