import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { Tell } from '../../domain/superCheck';
import type { TellListing } from '../../domain/superListing';
import { AppText } from '../common/AppText';
import { LabeledCard } from './LabeledCard';
import { describeException } from './listingText';
import { VERSION_BADGES, VERSIONS } from './tellGuides';

const EXCEPTION_NOTES: Record<Tell, string> = {
  paint: "It isn't listed with spectral paint.",
  // Rims such as MD and LW5 also exist as Real Riders, so a code without "RR"
  // does not imply plastic.
  tires: "The list doesn't say whether its tires are rubber.",
};

interface ExceptionCardProps {
  tell: Tell;
  listing: TellListing;
}

/** What to compare when the Super is listed without `tell`. */
export function ExceptionCard({
  tell,
  listing,
}: ExceptionCardProps): ReactElement {
  const values = { super: listing.superValue, regular: listing.regularValue };
  return (
    <LabeledCard isHighlighted label="About this Super">
      <AppText variant="caption">{EXCEPTION_NOTES[tell]}</AppText>
      <View style={styles.columns}>
        {VERSIONS.map(version => (
          <View key={version} accessible style={styles.column}>
            <AppText variant="caption" color="textSecondary">
              {VERSION_BADGES[version].label}
            </AppText>
            <AppText variant="heading">
              {values[version] ?? 'Not recorded'}
            </AppText>
          </View>
        ))}
      </View>
      <AppText variant="captionStrong">
        {describeException(tell, listing)}
      </AppText>
    </LabeledCard>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1 },
});
