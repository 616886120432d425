import { useEffect, useRef, useState } from 'react';

import { useServices } from '../context/ServicesContext';
import type { Size } from '../domain/geometry';
import type { PegIndex } from '../domain/pegIndex';
import { matchPegLines, type PegMatch } from '../domain/pegMatching';
import { logRecoverableError } from '../services/logging';
import type { CaptureOptions, Photo } from '../services/types/camera';
import type { CameraController } from './useCameraController';

export const SAMPLE_INTERVAL_MS = 1500;

/** One capture can fail, as during an interruption, without a lasting fault. */
const MAX_CONSECUTIVE_FAILURE_COUNT = 3;

const CAPTURE_OPTIONS: CaptureOptions = { maxDimension: 2000, isSilent: true };

export interface PegSample {
  imageSize: Size;
  matches: PegMatch[];
}

interface PegSampler {
  /** The latest result, or null when it no longer describes the camera image. */
  sample: PegSample | null;
  hasFailed: boolean;
  restartSampler: () => void;
}

/** Reads photos on the device, one at a time, while the camera is ready. */
export function usePegSampler(
  { isReady, runWithPhoto }: CameraController,
  index: PegIndex,
): PegSampler {
  const { textRecognizer } = useServices();
  const [sample, setSample] = useState<PegSample | null>(null);
  const [failureCount, setFailureCount] = useState(0);
  const loopRef = useRef(Promise.resolve());
  const hasFailed = failureCount >= MAX_CONSECUTIVE_FAILURE_COUNT;

  useEffect(() => {
    if (!isReady || hasFailed) {
      return;
    }
    let isCancelled = false;

    async function readPhoto(photo: Photo): Promise<PegSample> {
      const lines = await textRecognizer.recognizeLines(photo);
      const imageSize = { width: photo.width, height: photo.height };
      return { imageSize, matches: matchPegLines(index, lines) };
    }

    async function takeSample(): Promise<void> {
      const result = await runWithPhoto(CAPTURE_OPTIONS, readPhoto).catch(
        logRecoverableError,
      );
      if (!isCancelled) {
        setSample(result ?? null);
        setFailureCount(count => (result ? 0 : count + 1));
      }
    }

    async function runLoop(): Promise<void> {
      while (!isCancelled) {
        await Promise.all([takeSample(), waitForInterval()]);
      }
    }

    // Chaining keeps the interval and prevents overlap across a pause.
    loopRef.current = loopRef.current.then(runLoop);
    return () => {
      isCancelled = true;
      setSample(null);
    };
  }, [isReady, hasFailed, index, runWithPhoto, textRecognizer]);

  return { sample, hasFailed, restartSampler: () => setFailureCount(0) };
}

function waitForInterval(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, SAMPLE_INTERVAL_MS));
}
