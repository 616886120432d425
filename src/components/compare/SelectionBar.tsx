import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../constants/theme';
import type { Release } from '../../domain/catalog';
import {
  MAX_COMPARED_COUNT,
  MIN_COMPARED_COUNT,
} from '../../domain/comparison';
import { joinParts } from '../../domain/text';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Touchable } from '../common/Touchable';
import { ReleaseImage } from '../release/ReleaseImage';

interface SelectionBarProps {
  releases: Release[];
  onRemove: (release: Release) => void;
}

/** The releases selected so far, and the button that compares them. */
export function SelectionBar({
  releases,
  onRemove,
}: SelectionBarProps): ReactElement {
  const navigation = useNavigation();
  const canCompare = releases.length >= MIN_COMPARED_COUNT;
  const emptySlotCount = MAX_COMPARED_COUNT - releases.length;

  function openComparison(): void {
    navigation.navigate('Compare', {
      releaseIds: releases.map(release => release.id),
    });
  }

  return (
    <View style={styles.bar}>
      <AppText
        variant="label"
        color="textSecondary"
        accessibilityLiveRegion="polite"
      >
        {canCompare
          ? `${releases.length} of ${MAX_COMPARED_COUNT} selected`
          : `Select ${MIN_COMPARED_COUNT} to ${MAX_COMPARED_COUNT} releases`}
      </AppText>
      <View style={styles.row}>
        {releases.map(release => (
          <Touchable
            key={release.id}
            label={joinParts(
              ['Remove', release.castingName, release.toyNumber],
              ' ',
            )}
            onPress={() => onRemove(release)}
            style={styles.slot}
          >
            <ReleaseImage release={release} style={StyleSheet.absoluteFill} />
            <View style={styles.removeIcon}>
              <X size={11} strokeWidth={3} color={colors.textInverse} />
            </View>
          </Touchable>
        ))}
        {Array.from({ length: emptySlotCount }, (_, index) => (
          <View key={index} style={[styles.slot, styles.emptySlot]} />
        ))}
        <Button
          label="Compare"
          onPress={openComparison}
          isDisabled={!canCompare}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surfaceSunken,
  },
  row: { flexDirection: 'row', gap: 5 },
  slot: { flex: 1 },
  emptySlot: {
    borderRadius: radii.image,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
  },
  removeIcon: {
    position: 'absolute',
    top: -3,
    right: -2,
    padding: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.textSecondary,
  },
  button: {
    minWidth: '30%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
  },
});
