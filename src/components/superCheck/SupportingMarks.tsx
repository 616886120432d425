import Flame from 'lucide-react-native/icons/flame';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import type { Condition } from '../../domain/sale';
import { AppText } from '../common/AppText';
import { LabeledCard } from './LabeledCard';

/** The first year of Supers on regular mainline cards, with a TH graphic. */
const FIRST_GRAPHIC_YEAR = 2012;

/** The earliest year for which the wiki records a flame on a card. */
const FIRST_CARD_FLAME_YEAR = 2015;

const CARD_FLAMES = [
  {
    color: colors.treasureHunt,
    text: 'On recent cards, a gold flame behind the car marks a Super.',
  },
  {
    color: colors.textSecondary,
    text: 'A silver flame marks a regular Treasure Hunt.',
  },
];

interface SupportingMarksProps {
  year: number;
  condition: Condition;
}

/** The marks to expect on a car of `year`. Renders nothing if there are none. */
export function SupportingMarks({
  year,
  condition,
}: SupportingMarksProps): ReactElement | null {
  if (year < FIRST_GRAPHIC_YEAR) {
    return null;
  }
  const hasCardFlame = condition === 'carded' && year >= FIRST_CARD_FLAME_YEAR;
  return (
    <LabeledCard label="Supporting marks">
      <View style={styles.row}>
        <View aria-hidden style={styles.mark}>
          <AppText variant="badge" allowFontScaling={false}>
            TH
          </AppText>
        </View>
        <AppText variant="caption" style={styles.text}>
          A recent Super has a small TH in its graphics.
        </AppText>
      </View>
      {hasCardFlame &&
        CARD_FLAMES.map(({ color, text }) => (
          <View key={text} style={styles.row}>
            <View style={[styles.mark, { backgroundColor: color }]}>
              <Flame
                size={16}
                color={colors.textInverse}
                fill={colors.textInverse}
              />
            </View>
            <AppText variant="caption" style={styles.text}>
              {text}
            </AppText>
          </View>
        ))}
      <AppText variant="caption" color="textSecondary">
        Marks are only hints. Found or missing, they never change the result.
      </AppText>
    </LabeledCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  mark: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceTranslucent,
  },
  text: { flex: 1 },
});
