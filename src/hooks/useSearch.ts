import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';
import type { Release } from '../domain/catalog';
import {
  isRequestEmpty,
  type SearchRequest,
  type YearRange,
} from '../domain/searchFilters';
import { loadRecentReleaseIds } from '../services/database/identificationRepository';
import {
  loadCatalogYearRange,
  loadReleases,
} from '../services/database/releaseRepository';
import { SEARCH_PAGE_SIZE } from '../services/database/searchRepository';
import { searchReleases, type SearchResults } from '../services/searchService';
import { queryRoots } from './queryClient';

const RECENT_RELEASE_COUNT = 3;

/**
 * The data joins the loaded pages, and is null for an empty request. It stays
 * that of the previous request until the next has loaded, so nothing flickers.
 */
export function useSearchResults(
  request: SearchRequest,
): UseInfiniteQueryResult<SearchResults | null> {
  const { database } = useServices();
  return useInfiniteQuery({
    queryKey: [queryRoots.catalog, 'search', request],
    queryFn: ({ pageParam: offset }) =>
      isRequestEmpty(request)
        ? null
        : searchReleases(database, request, offset),
    initialPageParam: 0,
    getNextPageParam(lastPage, _pages, lastOffset) {
      const offset = lastOffset + SEARCH_PAGE_SIZE;
      return lastPage && offset < lastPage.totalCount ? offset : null;
    },
    select: joinPages,
    placeholderData: keepPreviousData,
    // Each keystroke is a new query, and none is worth caching.
    gcTime: 0,
  });
}

export function useRecentReleases(): UseQueryResult<Release[]> {
  const { database } = useServices();
  return useQuery({
    queryKey: [queryRoots.identifications, 'recentReleases'],
    async queryFn() {
      const ids = await loadRecentReleaseIds(database, RECENT_RELEASE_COUNT);
      return loadReleases(database, ids);
    },
  });
}

/** The data omits the ids that the catalog does not hold. */
export function useComparedReleases(ids: string[]): UseQueryResult<Release[]> {
  const { database } = useServices();
  return useQuery({
    queryKey: [queryRoots.catalog, 'comparedReleases', ids],
    queryFn: () => loadReleases(database, ids),
  });
}

export function useCatalogYearRange(): YearRange | null | undefined {
  const { database } = useServices();
  return useQuery({
    queryKey: [queryRoots.catalog, 'yearRange'],
    queryFn: () => loadCatalogYearRange(database),
  }).data;
}

/** Returns a function that reloads each query whose data includes releases. */
export function useReloadCatalog(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => {
    queryClient.invalidateQueries({ queryKey: [queryRoots.garage] });
    queryClient.invalidateQueries({ queryKey: [queryRoots.identifications] });
    return queryClient.invalidateQueries({ queryKey: [queryRoots.catalog] });
  };
}

function joinPages({
  pages,
}: InfiniteData<SearchResults | null>): SearchResults | null {
  const [firstPage] = pages;
  return firstPage
    ? { ...firstPage, releases: pages.flatMap(page => page?.releases ?? []) }
    : null;
}
