import type { InitialState } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorFallback } from './src/components/app/ErrorFallback';
import { StartupGate } from './src/components/app/StartupGate';
import { ToastProvider } from './src/components/app/ToastProvider';
import { colors } from './src/constants/theme';
import { ServicesContext } from './src/context/ServicesContext';
import { createQueryClient } from './src/hooks/queryClient';
import { useDeviceStateSync } from './src/hooks/useDeviceState';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { Services } from './src/services/types';

interface AppProps {
  services: Services;
  /** The routes to start on, in place of the Scan tab. */
  initialNavigationState?: InitialState;
}

export function App({
  services,
  initialNavigationState,
}: AppProps): ReactElement {
  const [queryClient] = useState(createQueryClient);
  useDeviceStateSync(services.network);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <QueryClientProvider client={queryClient}>
            <ErrorBoundary
              FallbackComponent={ErrorFallback}
              onReset={() => queryClient.clear()}
            >
              <StartupGate>
                <ToastProvider>
                  <RootNavigator initialState={initialNavigationState} />
                </ToastProvider>
              </StartupGate>
            </ErrorBoundary>
          </QueryClientProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
