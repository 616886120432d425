import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { usePrices } from '../../hooks/usePrices';
import { Skeleton } from '../common/Skeleton';
import { PriceStatus } from './PriceStatus';
import { RangeCards } from './RangeCards';

const RANGE_CARD_HEIGHT = 121;

/** Both conditions' ranges, with their loading, offline and failure states. */
export function PriceRanges({
  releaseId,
}: {
  releaseId: string;
}): ReactElement {
  const prices = usePrices(releaseId);
  const { status, summary } = prices;
  return (
    <View style={styles.container}>
      <PriceStatus prices={prices} />
      {summary && <RangeCards groups={[summary.carded, summary.loose]} />}
      {!summary && status === 'loading' && (
        <Skeleton label="Loading sold prices" blockHeight={RANGE_CARD_HEIGHT} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
});
