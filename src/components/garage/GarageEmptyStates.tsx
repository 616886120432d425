import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import Warehouse from 'lucide-react-native/icons/warehouse';
import type { ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import { EmptyState } from '../common/EmptyState';
import { ScrollContent } from '../common/ScrollContent';

export function EmptyGarage(): ReactElement {
  const navigation = useNavigation();
  return (
    <ScrollContent>
      <View style={styles.narrowColumn}>
        <EmptyState
          icon={Warehouse}
          title="No cars yet – scan or search to add one."
          message="Your garage is free for good and stays on your phone."
          actions={[
            {
              label: 'Scan a car',
              icon: ScanLine,
              onPress: () => navigation.navigate('Tabs', { screen: 'Scan' }),
            },
            {
              label: 'Search for a car',
              icon: Search,
              onPress: () => navigation.navigate('Tabs', { screen: 'Search' }),
            },
          ]}
        />
      </View>
    </ScrollContent>
  );
}

export function NoMatchingCars({
  onClearFilter,
}: {
  onClearFilter: () => void;
}): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.body}>
      <ScrollContent>
        <EmptyState
          icon={SearchX}
          bodyStyle="pickup"
          colorFamily="teal"
          title="None of your cars match"
          message="Try a name, toy number, year, color or note."
          actions={[{ label: 'Show all cars', onPress: onClearFilter }]}
        />
      </ScrollContent>
    </KeyboardAvoidingView>
  );
}

export function GarageReadError({
  onRetry,
}: {
  onRetry: () => void;
}): ReactElement {
  return (
    <ScrollContent>
      <EmptyState
        icon={CircleAlert}
        colorFamily="orange"
        title="Couldn't read your garage"
        message="Nothing was deleted. If it keeps happening, close Castmark and open it again."
        actions={[{ label: 'Try again', onPress: onRetry }]}
      />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  narrowColumn: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 300,
  },
});
