import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type TextVariant } from '../../constants/theme';
import type { Line, Release } from '../../domain/catalog';
import { describeWheelType } from '../../domain/wheelType';
import { AppText } from '../common/AppText';
import { ListCard } from '../common/ListCard';

const LINE_LABELS: Record<Line, string> = {
  mainline: 'Mainline',
  treasureHunt: 'Treasure Hunt',
  superTreasureHunt: 'Super Treasure Hunt list',
  premium: 'Premium',
  multipack: 'Multipack',
  exclusive: 'Exclusive',
};

interface Detail {
  label: string;
  value: string | null;
  variant?: TextVariant;
}

/** The catalog's fields of `release`. An empty field has no row. */
export function ReleaseDetails({
  release,
}: {
  release: Release;
}): ReactElement {
  const { wheelType } = release;
  const details: Detail[] = [
    { label: 'Year', value: String(release.year) },
    { label: 'Line', value: LINE_LABELS[release.line] },
    { label: 'Series', value: release.series },
    { label: 'Color', value: release.color },
    { label: 'Wheels', value: wheelType && describeWheelType(wheelType) },
    { label: 'Toy number', value: release.toyNumber, variant: 'code' },
    {
      label: 'Collector number',
      value: release.collectorNumber,
      variant: 'code',
    },
  ];
  return (
    <ListCard>
      {details
        .filter(detail => detail.value !== null)
        .map(({ label, value, variant = 'captionStrong' }) => (
          <View key={label} accessible style={styles.row}>
            <AppText variant="caption" color="textSecondary">
              {label}
            </AppText>
            <AppText variant={variant} align="right" style={styles.value}>
              {value}
            </AppText>
          </View>
        ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.lg, paddingVertical: spacing.md },
  value: { flex: 1 },
});
