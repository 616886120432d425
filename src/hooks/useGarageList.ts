import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';
import type { GaragePage, GarageRequest } from '../domain/garage';
import {
  GARAGE_PAGE_SIZE,
  loadGaragePage,
} from '../services/database/garageListRepository';
import { queryRoots } from './queryClient';

/** The data joins the loaded pages, and stays until the next request has loaded. */
export function useGarageList(
  request: GarageRequest,
): UseInfiniteQueryResult<GaragePage> {
  const { database } = useServices();
  return useInfiniteQuery({
    queryKey: [queryRoots.garage, 'list', request],
    queryFn: ({ pageParam: offset }) =>
      loadGaragePage(database, request, offset),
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

function joinPages({ pages }: InfiniteData<GaragePage>): GaragePage {
  return pages.reduce((joined, page) => ({
    ...joined,
    entries: [...joined.entries, ...page.entries],
  }));
}
