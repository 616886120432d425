import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { useStartup } from '../../hooks/useStartup';
import { AppText } from '../common/AppText';
import { BackgroundSync } from './BackgroundSync';

/** Renders `children` once the data on the device is ready. */
export function StartupGate({
  children,
}: {
  children: ReactElement;
}): ReactElement {
  const isReady = useStartup();
  if (!isReady) {
    return (
      <View style={styles.screen}>
        <AppText variant="display">Castmark</AppText>
        <ActivityIndicator aria-label="Starting" color={colors.accent} />
      </View>
    );
  }
  return (
    <>
      <BackgroundSync />
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
  },
});
