import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { EmptyState } from '../common/EmptyState';
import { ScrollContent } from '../common/ScrollContent';

export function ErrorFallback({
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollContent>
        <EmptyState
          icon={Wrench}
          bodyStyle="pickup"
          colorFamily="orange"
          title="Something went wrong"
          message="Nothing in your garage was deleted. If your phone is low on storage, free some up first."
          actions={[{ label: 'Try again', onPress: resetErrorBoundary }]}
        />
      </ScrollContent>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
