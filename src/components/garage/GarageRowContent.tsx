import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../constants/theme';
import type { Amount, GarageEntry, GarageItem } from '../../domain/garage';
import { formatMoney, formatShortMoney } from '../../domain/money';
import { joinParts } from '../../domain/text';
import { useIsCompact } from '../../hooks/useIsCompact';
import { AppText } from '../common/AppText';
import type { BadgeProps } from '../common/Badge';
import { CONDITION_COLORS, CONDITION_LABELS } from '../prices/conditions';
import { CHASE_BADGES } from '../release/releaseBadges';
import { ReleaseImage } from '../release/ReleaseImage';
import { ReleaseTags } from '../release/ReleaseTags';

export interface GarageRowProps {
  entry: GarageEntry;
  showsWorth: boolean;
}

export function GarageRowContent({
  entry,
  showsWorth,
}: GarageRowProps): ReactElement {
  const { item, release, worth } = entry;
  const isCompact = useIsCompact();
  return (
    <>
      <ReleaseImage
        release={release}
        style={isCompact ? styles.compactImage : styles.image}
      />
      <View style={styles.text}>
        <View style={styles.heading}>
          <View style={styles.text}>
            <AppText variant="bodyStrong" numberOfLines={2}>
              {release.castingName}
            </AppText>
            <AppText variant="caption" color="textSecondary" numberOfLines={1}>
              {joinParts([release.year, release.toyNumber ?? release.color])}
            </AppText>
          </View>
          {showsWorth && <Worth worth={worth} />}
        </View>
        <View style={styles.details}>
          <AppText variant="caption" color="textSecondary">
            {describePaid(item)}
          </AppText>
          {item.note !== null && (
            <AppText variant="caption" color="textSecondary" numberOfLines={1}>
              “{item.note}”
            </AppText>
          )}
          <ReleaseTags toyNumber={null} badges={listBadges(entry)} />
        </View>
      </View>
    </>
  );
}

function Worth({ worth }: { worth: Amount | null }): ReactElement {
  return (
    <View style={styles.worth}>
      {worth && (
        <AppText variant="priceSmall">
          {formatShortMoney(worth.cents, worth.currency)}
        </AppText>
      )}
      <AppText variant="caption" color="textSecondary">
        {worth ? 'worth' : 'unpriced'}
      </AppText>
    </View>
  );
}

/** Returns the content of a row as one label for screen readers. */
export function describeRow({ entry, showsWorth }: GarageRowProps): string {
  const { item, release, worth } = entry;
  const worthText = worth
    ? `worth ${formatMoney(worth.cents, worth.currency)}`
    : 'unpriced';
  return joinParts(
    [
      release.castingName,
      release.year,
      release.color,
      release.toyNumber,
      ...listBadges(entry).map(badge => badge.label),
      describePaid(item),
      showsWorth ? worthText : null,
      item.note,
    ],
    ', ',
  );
}

function describePaid({
  paidEachCents,
  currency,
  quantity,
}: GarageItem): string {
  if (paidEachCents === null) {
    return 'Paid not entered';
  }
  const amount = formatMoney(paidEachCents, currency);
  return quantity > 1 ? `Paid ${amount} each` : `Paid ${amount}`;
}

function listBadges({ item, release }: GarageEntry): BadgeProps[] {
  const conditionBadge = {
    label: `${CONDITION_LABELS[item.condition]} ×${item.quantity}`,
    color: CONDITION_COLORS[item.condition],
  };
  return release.chaseKind
    ? [conditionBadge, CHASE_BADGES[release.chaseKind]]
    : [conditionBadge];
}

const styles = StyleSheet.create({
  image: { width: 104, height: 84 },
  compactImage: { width: 72, height: 60 },
  text: { flex: 1 },
  heading: { flexDirection: 'row', gap: spacing.sm },
  worth: { alignItems: 'flex-end' },
  // Leaves the bottom right corner to the edit button.
  details: {
    gap: 3,
    marginTop: 2,
    marginRight: sizes.touchTarget - spacing.sm,
  },
});
