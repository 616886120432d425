import { useNavigation } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';
import {
  FREE_IDENTIFICATION_LIMIT,
  type IdentificationSource,
} from '../domain/quota';
import type { Condition } from '../domain/sale';
import { claimIdentification, loadUsedCount } from '../services/quotaService';
import { queryRoots } from './queryClient';
import { useIsPro } from './useEntitlement';

const CLAIM_MUTATION_KEY = ['claimIdentification'];

/** Returns the number of free identifications left, or undefined while loading. */
export function useRemainingFreeCount(): number | undefined {
  const services = useServices();
  return useQuery({
    queryKey: [queryRoots.identifications, 'remainingFreeCount'],
    queryFn: async () =>
      FREE_IDENTIFICATION_LIMIT - (await loadUsedCount(services)),
  }).data;
}

/**
 * Returns the function that opens a release under the quota rules: its Verdict,
 * or the Paywall. A call made while another is pending has no effect.
 */
export function useIdentifyRelease(
  source: IdentificationSource,
  condition?: Condition,
): (releaseId: string) => void {
  const services = useServices();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const isPro = useIsPro();
  const { mutate } = useMutation({
    mutationKey: CLAIM_MUTATION_KEY,
    mutationFn: (releaseId: string) =>
      claimIdentification(services, { releaseId, source, isPro }),
    onSuccess(decision, releaseId) {
      const params = { releaseId, condition };
      if (decision === 'blocked') {
        navigation.navigate('Paywall', { ...params, reason: 'quota', source });
      } else {
        navigation.navigate('Verdict', params);
      }
      return queryClient.invalidateQueries({
        queryKey: [queryRoots.identifications],
      });
    },
    throwOnError: true,
  });

  return releaseId => {
    if (!queryClient.isMutating({ mutationKey: CLAIM_MUTATION_KEY })) {
      mutate(releaseId);
    }
  };
}
