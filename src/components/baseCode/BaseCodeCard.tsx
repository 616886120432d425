import Wrench from 'lucide-react-native/icons/wrench';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import type { Release } from '../../domain/catalog';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { IconListItem } from '../common/IconListItem';
import { LabeledCard } from '../superCheck/LabeledCard';
import { BaseCodeSheet } from './BaseCodeSheet';

/** The checks before paying: known base codes, and rivets for a wheel swap. */
export function BaseCodeCard({ release }: { release: Release }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { baseCodes } = release;
  return (
    <>
      <LabeledCard label="Before you pay · Known base codes">
        <View style={styles.row}>
          <View style={styles.codes}>
            {baseCodes.map(code => (
              <View key={code} style={styles.code}>
                <AppText variant="code">{code}</AppText>
              </View>
            ))}
            {baseCodes.length === 0 && (
              <AppText variant="caption" color="textSecondary">
                None recorded for this release.
              </AppText>
            )}
          </View>
          <Button
            variant="link"
            label="Check mine"
            onPress={() => setIsSheetOpen(true)}
          />
        </View>
        <IconListItem
          icon={Wrench}
          text="Look at the rivets on the base. Drill marks, screws or glue suggest it was opened, and the wheels may have been swapped."
        />
      </LabeledCard>
      {isSheetOpen && (
        <BaseCodeSheet
          knownCodes={baseCodes}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.xs,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  codes: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  code: {
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
});
