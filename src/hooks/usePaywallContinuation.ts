import { useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../context/ServicesContext';
import { useShowToast } from '../context/ToastContext';
import type { StackRouteProps } from '../navigation/routes';
import { logRecoverableError } from '../services/logging';
import { claimIdentification } from '../services/quotaService';
import { queryRoots } from './queryClient';
import { useIsPro } from './useEntitlement';

/** Once the user has Pro, shows `confirmation` and continues to what they tapped. */
export function usePaywallContinuation(
  { navigation, route }: StackRouteProps<'Paywall'>,
  confirmation: string,
): void {
  const services = useServices();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const isPro = useIsPro();
  const isFocused = useIsFocused();

  const continueToTarget = useEffectEvent(() => {
    const trigger = route.params;
    services.haptics.playFeedback('success');
    showToast({ tone: 'success', message: confirmation });
    switch (trigger.reason) {
      case 'quota':
        claimIdentification(services, { ...trigger, isPro })
          .then(() =>
            queryClient.invalidateQueries({
              queryKey: [queryRoots.identifications],
            }),
          )
          .catch(logRecoverableError);
        return navigation.replace('Verdict', {
          releaseId: trigger.releaseId,
          condition: trigger.condition,
        });
      case 'comps':
        return navigation.replace('Comps', { releaseId: trigger.releaseId });
      case 'history':
        return navigation.replace('History', { releaseId: trigger.releaseId });
      default:
        return navigation.goBack();
    }
  });

  useEffect(() => {
    if (isPro && isFocused) {
      continueToTarget();
    }
  }, [isPro, isFocused]);
}
