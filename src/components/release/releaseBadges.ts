import type { ChaseKind, Release } from '../../domain/catalog';
import { useOwnedQuantities } from '../../hooks/useOwnedQuantities';
import type { BadgeProps } from '../common/Badge';

/** A badge says "Super list" because only a Super Check can confirm a Super. */
export const CHASE_BADGES: Record<ChaseKind, Required<BadgeProps>> = {
  TH: { label: 'Treasure Hunt', color: 'treasureHunt' },
  STH: { label: 'Super list', color: 'superTreasureHunt' },
};

/** Returns the chase list badge and the owned badge, where they apply. */
export function useReleaseBadges(release: Release): BadgeProps[] {
  const ownedQuantity = useOwnedQuantities().get(release.id);
  const badges: BadgeProps[] = [];
  if (release.chaseKind) {
    badges.push(CHASE_BADGES[release.chaseKind]);
  }
  if (ownedQuantity) {
    badges.push({ label: `Owned ×${ownedQuantity}`, color: 'positive' });
  }
  return badges;
}
