import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useServices } from '../context/ServicesContext';
import { isConfirmed, mergeFinds, type PegFind } from '../domain/pegSession';
import type { PegSample } from './usePegSampler';

/** Collects the matches of each sample and signals a newly confirmed find once. */
export function usePegFinds(sample: PegSample | null): PegFind[] {
  const { haptics } = useServices();
  const [finds, setFinds] = useState<PegFind[]>([]);
  useEffect(() => {
    if (sample) {
      setFinds(previousFinds => mergeFinds(previousFinds, sample.matches));
    }
  }, [sample]);

  const newestConfirmedFind = finds.find(isConfirmed);
  useEffect(() => {
    if (newestConfirmedFind) {
      haptics.playFeedback('tick');
      AccessibilityInfo.announceForAccessibility(
        `Found ${newestConfirmedFind.release.castingName}`,
      );
    }
  }, [newestConfirmedFind, haptics]);

  return finds;
}
