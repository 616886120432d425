import {
  useMutation,
  useQuery,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext';
import {
  isCatalogUpdateDue,
  loadCatalogStatus,
  updateCatalog,
  type CatalogStatus,
  type CatalogUpdate,
} from '../services/catalogUpdateService';
import { logRecoverableError } from '../services/logging';
import { queryRoots } from './queryClient';
import { useIsForeground, useIsOnline } from './useDeviceState';
import { useReloadCatalog } from './useSearch';

/** Returns the installed catalog's version and size, or undefined while loading. */
export function useCatalogStatus(): CatalogStatus | undefined {
  const { database } = useServices();
  return useQuery({
    queryKey: [queryRoots.catalog, 'status'],
    queryFn: () => loadCatalogStatus(database),
    throwOnError: true,
  }).data;
}

/** Updates the catalog from the server. A failure keeps the installed version. */
export function useCatalogUpdate(): UseMutationResult<
  CatalogUpdate,
  Error,
  void
> {
  const services = useServices();
  const reloadCatalog = useReloadCatalog();
  return useMutation({
    // The mutations of one scope run in sequence, also across components.
    scope: { id: 'catalogUpdate' },
    mutationFn: () => updateCatalog(services),
    async onSuccess({ hasNewVersion }) {
      if (hasNewVersion) {
        await reloadCatalog();
      }
    },
    onError: error => logRecoverableError(error),
  });
}

/** Updates the catalog, at most daily, when the app is online in the foreground. */
export function useDailyCatalogUpdate(): void {
  const { database } = useServices();
  const { mutate: startUpdate } = useCatalogUpdate();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => {
    let canUpdate = isOnline && isForeground;
    isCatalogUpdateDue(database).then(isDue => {
      if (isDue && canUpdate) {
        startUpdate();
      }
    }, logRecoverableError);
    return () => {
      canUpdate = false;
    };
  }, [database, isForeground, isOnline, startUpdate]);
}
