import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';

import { useServices } from '../context/ServicesContext';
import { canRefreshLists, SESSION_IDLE_TIMEOUT_MS } from '../domain/pegSession';
import {
  incrementTodaySessionCount,
  loadTodaySessionCount,
} from '../services/database/pegCheckRepository';
import { logRecoverableError } from '../services/logging';
import { useCatalogUpdate } from './useCatalogUpdate';
import { useIsForeground, useIsOnline } from './useDeviceState';
import { useIsPro } from './useEntitlement';

type PegPhase = 'introduction' | 'limitReached' | 'refreshing' | 'running';

interface PegSession {
  phase: PegPhase;
  /** Whether this session updated the chase lists from the server. */
  hasRefreshedLists: boolean;
  startSession: () => void;
  continueWithSavedLists: () => void;
  endSession: () => void;
}

/** Applies the daily session rule. A session outlasts a visit to another screen. */
export function usePegSession(): PegSession {
  const { database } = useServices();
  const isPro = useIsPro();
  const isOnline = useIsOnline();
  const {
    mutate: updateCatalog,
    reset: resetUpdate,
    isSuccess,
  } = useCatalogUpdate();
  const [phase, setPhase] = useState<PegPhase>('introduction');

  const { mutate: claimSession, isPending } = useMutation({
    async mutationFn() {
      const sessionCount = await loadTodaySessionCount(database);
      await incrementTodaySessionCount(database).catch(logRecoverableError);
      return canRefreshLists(isPro, sessionCount);
    },
    onSuccess(canRefresh) {
      if (canRefresh && isOnline) {
        setPhase('refreshing');
        updateCatalog(undefined, { onSettled: () => setPhase('running') });
      } else {
        setPhase(canRefresh ? 'running' : 'limitReached');
      }
    },
    throwOnError: true,
  });

  useEffect(() => {
    // The user has bought Pro from the limit sheet.
    if (phase === 'limitReached' && isPro) {
      claimSession();
    }
  }, [phase, isPro, claimSession]);

  const endSession = useCallback(() => {
    // Resetting also detaches `onSettled` from a pending update.
    resetUpdate();
    setPhase('introduction');
  }, [resetUpdate]);
  useIdleTimeout(endSession);

  return {
    phase,
    hasRefreshedLists: isSuccess,
    startSession() {
      if (!isPending) {
        claimSession();
      }
    },
    continueWithSavedLists: () => setPhase('running'),
    endSession,
  };
}

/** Calls `onTimeout` when the screen returns after `SESSION_IDLE_TIMEOUT_MS`. */
function useIdleTimeout(onTimeout: () => void): void {
  const isFocused = useIsFocused();
  const isVisible = useIsForeground() && isFocused;
  useEffect(() => {
    if (isVisible) {
      return;
    }
    // Timers do not run in the background, so this compares timestamps.
    const hiddenAt = Date.now();
    return () => {
      if (Date.now() - hiddenAt >= SESSION_IDLE_TIMEOUT_MS) {
        onTimeout();
      }
    };
  }, [isVisible, onTimeout]);
}
