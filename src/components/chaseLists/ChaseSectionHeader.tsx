import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, colors, radii, spacing } from '../../constants/theme';
import type { ChaseKind } from '../../domain/catalog';
import {
  FIRST_SUPER_YEAR,
  FULL_LIST_ENTRY_COUNT,
  type ChaseSection,
} from '../../domain/chaseLists';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useOwnedQuantities } from '../../hooks/useOwnedQuantities';
import { AppText } from '../common/AppText';
import { Notice } from '../common/Notice';
import { CHASE_BADGES } from '../release/releaseBadges';

const TITLES: Record<ChaseKind, string> = {
  STH: 'Super Treasure Hunts',
  TH: 'Treasure Hunts',
};

/** A list's title and owned count, with one progress segment for each entry. */
export function ChaseSectionHeader({
  kind,
  status,
  releases,
}: ChaseSection): ReactElement {
  const isCompact = useIsCompact();
  const ownedQuantities = useOwnedQuantities();
  const ownedCount = releases.filter(({ id }) =>
    ownedQuantities.has(id),
  ).length;
  const { color } = CHASE_BADGES[kind];

  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <AppText
          variant={isCompact ? 'heading' : 'title'}
          role="heading"
          style={styles.title}
        >
          {TITLES[kind]}
        </AppText>
        {releases.length > 0 && (
          <AppText variant="captionStrong" color={color}>
            {`${ownedCount} of ${releases.length} owned`}
          </AppText>
        )}
      </View>
      {releases.length > 0 && (
        <View aria-hidden style={styles.progress}>
          {releases.map(({ id }, index) => {
            const opacity = index < ownedCount ? 1 : 0.22;
            const backgroundColor = applyOpacity(colors[color], opacity);
            return (
              <View key={id} style={[styles.segment, { backgroundColor }]} />
            );
          })}
        </View>
      )}
      {status === 'notIntroduced' && (
        <Notice
          title={`Supers began in ${FIRST_SUPER_YEAR}`}
          message="An earlier Treasure Hunt is not a Super, even with rubber tires."
        />
      )}
      {status === 'incomplete' && (
        <Notice
          icon={Hourglass}
          title={`${releases.length || 'None'} announced so far`}
          message={`A full year usually has ${FULL_LIST_ENTRY_COUNT}. The rest arrive with catalog updates.`}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingTop: spacing.md },
  titleRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  title: { flex: 1 },
  progress: { flexDirection: 'row', gap: 3, marginBottom: spacing.xs },
  segment: { flex: 1, height: 5, borderRadius: radii.pill },
});
