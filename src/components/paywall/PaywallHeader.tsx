import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsCompact } from '../../hooks/useIsCompact';
import type { PaywallTrigger } from '../../navigation/routes';
import { CarArtwork } from '../artwork/CarArtwork';
import { AppText } from '../common/AppText';
import { REASON_TEXTS } from './paywallTexts';

export function PaywallHeader({
  reason,
}: Pick<PaywallTrigger, 'reason'>): ReactElement {
  const isCompact = useIsCompact();
  return (
    <View style={styles.header}>
      {!isCompact && (
        <View style={styles.artwork}>
          <CarArtwork bodyStyle="supercar" colorFamily="blue" />
        </View>
      )}
      <AppText variant={isCompact ? 'title' : 'display'} role="heading">
        Know before you pay
      </AppText>
      <AppText
        variant={isCompact ? 'captionStrong' : 'bodyStrong'}
        color="accent"
      >
        {REASON_TEXTS[reason]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 2 },
  artwork: { alignSelf: 'center', width: 236 },
});
