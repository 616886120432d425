import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';
import type { GarageEntry, GarageRequest } from '../domain/garage';
import {
  countGarageCars,
  GARAGE_PAGE_SIZE,
  loadGaragePage,
} from '../services/database/garageListRepository';
import type { SqlExecutor } from '../services/types/database';
import { queryRoots } from './queryClient';

interface CarCounts {
  /** The sum of the quantities that match the filter. */
  matchingCarCount: number;
  totalCarCount: number;
}

export interface GarageResults extends CarCounts {
  entries: GarageEntry[];
}

interface GaragePage {
  entries: GarageEntry[];
  /** Only the first page has counts. */
  counts: CarCounts | null;
}

/** The data joins the loaded pages, and stays until the next request has loaded. */
export function useGarageList(
  request: GarageRequest,
): UseInfiniteQueryResult<GarageResults> {
  const { database } = useServices();
  return useInfiniteQuery({
    queryKey: [queryRoots.garage, 'list', request],
    queryFn: async ({ pageParam: offset }): Promise<GaragePage> => ({
      entries: await loadGaragePage(database, request, offset),
      counts: offset === 0 ? await loadCounts(database, request) : null,
    }),
    initialPageParam: 0,
    getNextPageParam: ({ entries }, _pages, lastOffset) =>
      entries.length === GARAGE_PAGE_SIZE
        ? lastOffset + GARAGE_PAGE_SIZE
        : null,
    select: joinPages,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

async function loadCounts(
  executor: SqlExecutor,
  { filterText }: GarageRequest,
): Promise<CarCounts> {
  return {
    matchingCarCount: await countGarageCars(executor, filterText),
    totalCarCount: await countGarageCars(executor),
  };
}

function joinPages({ pages }: InfiniteData<GaragePage>): GarageResults {
  const counts = pages[0]?.counts ?? { matchingCarCount: 0, totalCarCount: 0 };
  return { ...counts, entries: pages.flatMap(page => page.entries) };
}
