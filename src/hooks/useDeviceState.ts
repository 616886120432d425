import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import type { Network } from '../services/types/device';

/** Reports connectivity and foreground state to TanStack Query. Call it once. */
export function useDeviceStateSync(network: Network): void {
  useEffect(() => {
    onlineManager.setEventListener(network.subscribe);
    focusManager.setEventListener(setFocused => {
      const subscription = AppState.addEventListener('change', state =>
        setFocused(state === 'active'),
      );
      return () => subscription.remove();
    });
  }, [network]);
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () =>
    onlineManager.isOnline(),
  );
}

export function useIsForeground(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
}
