import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';

import { useServices } from '../context/ServicesContext';
import type { Release } from '../domain/catalog';
import { toggleSelection } from '../domain/comparison';

export interface CompareSelection {
  /** Null outside selection mode. */
  selectedReleases: Release[] | null;
  startSelection: () => void;
  cancelSelection: () => void;
  /** Also starts selection mode. */
  toggleRelease: (release: Release) => void;
}

/** Holds the releases to compare across searches. Android's Back cancels it. */
export function useCompareSelection(): CompareSelection {
  const { haptics } = useServices();
  const [selectedReleases, setSelectedReleases] = useState<Release[] | null>(
    null,
  );
  const isSelecting = selectedReleases !== null;
  const cancelSelection = useCallback(() => setSelectedReleases(null), []);

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting || Platform.OS !== 'android') {
        return undefined;
      }
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          cancelSelection();
          return true;
        },
      );
      return () => subscription.remove();
    }, [cancelSelection, isSelecting]),
  );

  return {
    selectedReleases,
    startSelection() {
      Keyboard.dismiss();
      setSelectedReleases([]);
    },
    cancelSelection,
    toggleRelease(release) {
      Keyboard.dismiss();
      haptics.playFeedback('tick');
      setSelectedReleases(current => toggleSelection(current ?? [], release));
    },
  };
}
