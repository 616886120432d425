import type { LucideIcon } from 'lucide-react-native';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  applyOpacity,
  colors,
  radii,
  spacing,
  type ColorName,
} from '../../constants/theme';
import type { Release } from '../../domain/catalog';
import { isListIncomplete } from '../../domain/chaseLists';
import { useChaseReleases } from '../../hooks/useReleases';
import { AppText } from '../common/AppText';
import { ANSWER_ICONS } from '../superCheck/resultText';
import { SuperStatusCard } from '../superCheck/SuperStatusCard';

interface TreasureHuntStatus {
  title: string;
  detail?: string;
  icon: LucideIcon;
  iconColor: ColorName;
}

/** The Super status of `release`, below a header with its Treasure Hunt status. */
export function ChaseStatus({ release }: { release: Release }): ReactElement {
  const { data: chaseReleases = [] } = useChaseReleases(release.year);
  const entries = chaseReleases.filter(entry => entry.chaseKind === 'TH');
  const status = describeStatus(release, entries.length);
  const color = colors[status.iconColor];
  return (
    <View
      style={[styles.group, { backgroundColor: applyOpacity(color, 0.14) }]}
    >
      <View accessible style={styles.header}>
        <status.icon size={18} color={color} />
        <View style={styles.text}>
          <AppText variant="captionStrong">{status.title}</AppText>
          {status.detail !== undefined && (
            <AppText variant="caption" color={status.iconColor}>
              {status.detail}
            </AppText>
          )}
        </View>
      </View>
      <SuperStatusCard release={release} />
    </View>
  );
}

function describeStatus(
  { chaseKind, year }: Release,
  listEntryCount: number,
): TreasureHuntStatus {
  if (chaseKind === 'TH') {
    return {
      title: 'Treasure Hunt: yes',
      detail: `${year} list`,
      icon: Flame,
      iconColor: 'treasureHunt',
    };
  }
  if (chaseKind === 'STH') {
    return { title: 'Regular Treasure Hunt: no', ...ANSWER_ICONS.no };
  }
  if (isListIncomplete(year, listEntryCount, new Date().getFullYear())) {
    return {
      title: 'Treasure Hunt: not so far',
      detail: `${year} list isn't final`,
      ...ANSWER_ICONS.no,
    };
  }
  return { title: 'Treasure Hunt: no', ...ANSWER_ICONS.no };
}

const styles = StyleSheet.create({
  group: { borderRadius: radii.card },
  // Aligns the icon and the text with those of the `ListRow` below.
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: 17,
    paddingVertical: spacing.sm,
  },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
