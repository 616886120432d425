import {
  skipToken,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';
import { useShowToast, type ToastContent } from '../context/ToastContext';
import type { Release } from '../domain/catalog';
import type { GarageItem, GarageItemValues } from '../domain/garage';
import type { Condition } from '../domain/sale';
import {
  deleteGarageItem,
  loadGarageItem,
  saveGarageItem,
} from '../services/database/garageRepository';
import { logRecoverableError } from '../services/logging';
import { queryRoots } from './queryClient';

/** What the form edits. */
export interface GarageDraft {
  release: Release;
  currency: string;
  /** Absent for an item that is not stored yet. */
  item?: GarageItem;
  /** The condition that is selected when `item` is absent. */
  initialCondition?: Condition;
}

interface GarageWrites {
  saveItem: (draft: GarageDraft, values: GarageItemValues) => Promise<void>;
  deleteItem: (item: GarageItem, release: Release) => Promise<void>;
  /** Like `deleteItem`, but a failure shows a toast that offers a retry. */
  deleteItemWithRetry: (item: GarageItem, release: Release) => void;
}

/** Loads an item once for a form. The data is null for an unknown `itemId`. */
export function useGarageItem(
  itemId: string | undefined,
): UseQueryResult<GarageItem | null> {
  const { database } = useServices();
  return useQuery({
    // Outside the garage root, so that no write replaces an open form.
    queryKey: ['garageItem', itemId],
    queryFn: itemId ? () => loadGarageItem(database, itemId) : skipToken,
    gcTime: 0,
  });
}

/**
 * Each write refreshes the garage queries and then shows a confirmation. The
 * toasts of a deletion have the item's id, so no other toast replaces its Undo.
 */
export function useGarageWrites(): GarageWrites {
  const { database, haptics } = useServices();
  const queryClient = useQueryClient();
  const showToast = useShowToast();

  async function confirmWrite(
    toast: Omit<ToastContent, 'tone'>,
  ): Promise<void> {
    await queryClient.invalidateQueries({ queryKey: [queryRoots.garage] });
    haptics.playFeedback('success');
    showToast({ ...toast, tone: 'success' });
  }

  function runWithRetry(
    write: () => Promise<void>,
    errorToast: Pick<ToastContent, 'subjectId' | 'message'>,
  ): void {
    write().catch(error => {
      logRecoverableError(error);
      const onPress = (): void => runWithRetry(write, errorToast);
      showToast({
        ...errorToast,
        tone: 'error',
        action: { label: 'Try again', onPress },
      });
    });
  }

  async function saveItem(
    { release, currency, item }: GarageDraft,
    values: GarageItemValues,
  ): Promise<void> {
    const now = Date.now();
    const base = item ?? { releaseId: release.id, currency, addedAt: now };
    await saveGarageItem(database, { ...base, ...values, updatedAt: now });
    await confirmWrite({
      message: item ? 'Changes saved' : 'Added to your garage',
    });
  }

  async function restoreItem(
    item: GarageItem,
    release: Release,
  ): Promise<void> {
    await saveGarageItem(database, item);
    await confirmWrite({ message: `Restored ${release.castingName}` });
  }

  async function deleteItem(item: GarageItem, release: Release): Promise<void> {
    await deleteGarageItem(database, item.id);
    await confirmWrite({
      subjectId: item.id,
      message: `Deleted ${release.castingName}`,
      action: {
        label: 'Undo',
        onPress: () => restoreItemWithRetry(item, release),
      },
    });
  }

  function restoreItemWithRetry(item: GarageItem, release: Release): void {
    runWithRetry(() => restoreItem(item, release), {
      subjectId: item.id,
      message: `Couldn't restore ${release.castingName}`,
    });
  }

  function deleteItemWithRetry(item: GarageItem, release: Release): void {
    runWithRetry(() => deleteItem(item, release), {
      subjectId: item.id,
      message: `Couldn't delete ${release.castingName}`,
    });
  }

  return { saveItem, deleteItem, deleteItemWithRetry };
}
