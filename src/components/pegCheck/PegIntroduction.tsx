import ScanEye from 'lucide-react-native/icons/scan-eye';
import Square from 'lucide-react-native/icons/square';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { useIsCompact } from '../../hooks/useIsCompact';
import { ActionBar } from '../common/ActionBar';
import { AppText } from '../common/AppText';
import { Glow } from '../common/Glow';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { ScrollContent } from '../common/ScrollContent';
import { PegCardArtwork } from './PegCardArtwork';

const LEGEND_ROWS = [
  {
    icon: Square,
    iconColor: 'superTreasureHunt',
    title: 'Red: Super list',
    description: 'Confirm it by paint and tires.',
  },
  {
    icon: Square,
    iconColor: 'treasureHunt',
    title: 'Gold: Treasure Hunt',
    description: 'Its toy number is on the list.',
  },
  {
    icon: SquareDashed,
    iconColor: 'textPrimary',
    title: 'Dashed: Flip to check',
    description: 'The casting has a chase version.',
  },
] as const;

interface PegIntroductionProps {
  onStart: () => void;
}

export function PegIntroduction({
  onStart,
}: PegIntroductionProps): ReactElement {
  const isCompact = useIsCompact();
  const cardWidth = isCompact ? 48 : 96;
  return (
    <>
      <ScrollContent>
        <View style={styles.artwork}>
          <Glow color={colors.accentGlow} intensity={0.35} />
          <PegCardArtwork
            bodyStyle="van"
            colorFamily="teal"
            width={cardWidth}
            style={styles.regularCard}
          />
          <PegCardArtwork
            bodyStyle="supercar"
            colorFamily="red"
            width={cardWidth * 1.25}
            style={styles.superCard}
          />
          <PegCardArtwork
            bodyStyle="muscle"
            colorFamily="yellow"
            width={cardWidth}
            style={styles.treasureHuntCard}
          />
        </View>
        <View style={styles.text}>
          <AppText variant="title" role="heading" align="center">
            Spot chase cars on the pegs
          </AppText>
          <AppText color="textSecondary" align="center">
            The camera reads cards on your phone and uses no identifications.
          </AppText>
        </View>
        <ListCard>
          {LEGEND_ROWS.map(({ description, ...row }) => (
            <ListRow
              key={row.title}
              {...row}
              description={isCompact ? undefined : description}
            />
          ))}
        </ListCard>
      </ScrollContent>
      <ActionBar
        actions={[
          { label: 'Start Peg Check', icon: ScanEye, onPress: onStart },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  artwork: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
  regularCard: { opacity: 0.6, transform: [{ rotate: '-3deg' }] },
  superCard: { borderWidth: 3, borderColor: colors.superTreasureHunt },
  treasureHuntCard: {
    borderWidth: 3,
    borderColor: colors.treasureHunt,
    transform: [{ rotate: '3deg' }],
  },
  text: { gap: spacing.xs, marginBottom: spacing.xs },
});
