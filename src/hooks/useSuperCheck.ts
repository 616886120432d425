import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';
import type { Release } from '../domain/catalog';
import { isListIncomplete } from '../domain/chaseLists';
import {
  decideSuperResult,
  isOnSuperList,
  UNCHECKED_ANSWERS,
  type Answers,
  type SuperCheck,
  type SuperResult,
} from '../domain/superCheck';
import { findSuperVersions, type SuperVersions } from '../domain/superVersions';
import {
  loadSiblingReleases,
  loadSuperCheck,
  saveSuperCheck,
} from '../services/database/superCheckRepository';
import { logRecoverableError } from '../services/logging';
import { queryRoots } from './queryClient';
import { useChaseReleases } from './useReleases';

export interface SuperStatus {
  /** The rule applied to the current list and the latest check's answers. */
  result: SuperResult;
  /** Null while loading and when the release has no stored check. */
  latestCheck: SuperCheck | null;
}

export function useSuperStatus(release: Release): SuperStatus {
  const { database } = useServices();
  const { data: latestCheck = null } = useQuery({
    queryKey: [queryRoots.superChecks, release.id],
    queryFn: () => loadSuperCheck(database, release.id),
  });
  const answers = latestCheck ?? UNCHECKED_ANSWERS;
  return {
    result: decideSuperResult(isOnSuperList(release), answers),
    latestCheck,
  };
}

export function useSaveSuperCheck(
  releaseId: string,
): UseMutationResult<void, unknown, Answers> {
  const { database } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (answers: Answers) =>
      saveSuperCheck(database, releaseId, {
        ...answers,
        checkedAt: Date.now(),
      }),
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: [queryRoots.superChecks] }),
    onError: logRecoverableError,
  });
}

/** The data is null when the casting of `release` has no Super in its year. */
export function useSuperVersions(
  release: Release,
): UseQueryResult<SuperVersions | null> {
  const { database } = useServices();
  return useQuery({
    queryKey: [queryRoots.catalog, 'siblingReleases', release.id],
    queryFn: () => loadSiblingReleases(database, release),
    select: siblings => findSuperVersions([release, ...siblings]),
    throwOnError: true,
  });
}

/** Tells whether the Super list of `year` is still being announced. */
export function useIsSuperListIncomplete(year: number): boolean {
  const { data: releases = [] } = useChaseReleases(year);
  const entryCount = releases.filter(isOnSuperList).length;
  return isListIncomplete(year, entryCount, new Date().getFullYear());
}
