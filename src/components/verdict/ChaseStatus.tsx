import Flame from 'lucide-react-native/icons/flame';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { Release } from '../../domain/catalog';
import { isListIncomplete } from '../../domain/chaseLists';
import { useChaseReleases } from '../../hooks/useReleases';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { ANSWER_ICONS } from '../superCheck/resultText';
import { SuperStatusCard } from '../superCheck/SuperStatusCard';

/** The Treasure Hunt status and the Super status of `release`. */
export function ChaseStatus({ release }: { release: Release }): ReactElement {
  const { data: chaseReleases = [] } = useChaseReleases(release.year);
  const entries = chaseReleases.filter(entry => entry.chaseKind === 'TH');
  return (
    <View style={styles.cards}>
      <ListCard>
        <ListRow {...describeStatus(release, entries.length)} />
      </ListCard>
      <SuperStatusCard release={release} />
    </View>
  );
}

function describeStatus(
  { chaseKind, year }: Release,
  listEntryCount: number,
): ComponentProps<typeof ListRow> {
  if (chaseKind === 'TH') {
    return {
      title: 'Treasure Hunt: yes',
      description: `On the ${year} Treasure Hunt list.`,
      icon: Flame,
      iconColor: 'treasureHunt',
    };
  }
  if (chaseKind === 'STH') {
    return {
      title: 'Treasure Hunt: Super list',
      icon: Flame,
      iconColor: 'superTreasureHunt',
    };
  }
  if (isListIncomplete(year, listEntryCount, new Date().getFullYear())) {
    return {
      title: 'Treasure Hunt: not so far',
      description: `The ${year} list is still being announced.`,
      ...ANSWER_ICONS.no,
    };
  }
  return { title: 'Treasure Hunt: no', ...ANSWER_ICONS.no };
}

const styles = StyleSheet.create({
  cards: { gap: spacing.sm },
});
