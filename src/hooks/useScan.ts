import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { useServices } from '../context/ServicesContext';
import type { ScanMode, SuggestedRelease } from '../domain/suggestion';
import { ApiError } from '../services/api/errors';
import { logRecoverableError } from '../services/logging';
import { loadSuggestedReleases } from '../services/suggestionService';
import type { CaptureOptions } from '../services/types/camera';
import type { CameraController } from './useCameraController';
import { useCatalogUpdate } from './useCatalogUpdate';

export type ScanStep = 'identifying' | 'updatingCatalog';

export type ScanFailure = 'noMatch' | 'timeout' | 'error' | 'outdatedCatalog';

type ScanState =
  | { status: 'idle' }
  | { status: 'pending'; step: ScanStep }
  | { status: 'matched'; best: SuggestedRelease; others: SuggestedRelease[] }
  | { status: 'failed'; failure: ScanFailure };

interface Scan {
  state: ScanState;
  startScan: (mode: ScanMode, options: CaptureOptions) => Promise<void>;
  /** Cancels a pending scan or discards its result. */
  resetScan: () => void;
}

/** Identifies a photo through the server. Leaving the screen resets the scan. */
export function useScan({ runWithPhoto }: CameraController): Scan {
  const { api, database } = useServices();
  const { mutateAsync: updateCatalog } = useCatalogUpdate();
  const [state, setState] = useState<ScanState>({ status: 'idle' });
  const abortControllerRef = useRef<AbortController>(null);

  const resetScan = useCallback(() => {
    abortControllerRef.current?.abort();
    setState({ status: 'idle' });
  }, []);
  useFocusEffect(useCallback(() => resetScan, [resetScan]));

  async function identifySubject(
    mode: ScanMode,
    options: CaptureOptions,
    signal: AbortSignal,
  ): Promise<ScanState> {
    const suggestions = await runWithPhoto(options, photo =>
      api.identifyPhoto(photo, mode, signal),
    );
    const bestId = suggestions[0]?.releaseId;
    if (bestId === undefined) {
      return { status: 'failed', failure: 'noMatch' };
    }

    let releases = await loadSuggestedReleases(database, suggestions);
    if (releases.length < suggestions.length && !signal.aborted) {
      setState({ status: 'pending', step: 'updatingCatalog' });
      await updateCatalog().catch(logRecoverableError);
      releases = await loadSuggestedReleases(database, suggestions);
    }
    const [best, ...others] = releases;
    return best?.release.id === bestId
      ? { status: 'matched', best, others }
      : { status: 'failed', failure: 'outdatedCatalog' };
  }

  async function startScan(
    mode: ScanMode,
    options: CaptureOptions,
  ): Promise<void> {
    abortControllerRef.current?.abort();
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    setState({ status: 'pending', step: 'identifying' });
    const result = await identifySubject(mode, options, signal).catch(
      handleScanError,
    );
    if (!signal.aborted) {
      setState(result);
    }
  }

  return { state, startScan, resetScan };
}

function handleScanError(error: unknown): ScanState {
  logRecoverableError(error);
  const isTimeout = error instanceof ApiError && error.isTimeout;
  return { status: 'failed', failure: isTimeout ? 'timeout' : 'error' };
}
