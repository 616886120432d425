import { millisecondsInMinute } from 'date-fns/constants';

import type { PegMatch } from './pegMatching';

/** The sessions of a day in which the free tier refreshes the chase lists. */
export const FREE_DAILY_SESSION_LIMIT = 3;

/** A session ends when its screen has been hidden for this long. */
export const SESSION_IDLE_TIMEOUT_MS = 30 * millisecondsInMinute;

export type PegFind = Omit<PegMatch, 'frame'>;

export function canRefreshLists(
  isPro: boolean,
  todaySessionCount: number,
): boolean {
  return isPro || todaySessionCount < FREE_DAILY_SESSION_LIMIT;
}

export function isConfirmed(find: PegFind): boolean {
  return find.evidence === 'toyNumber';
}

/**
 * Adds `matches` to `finds`, one find for each release. Confirmed finds come
 * first and are never downgraded; within each group the newest comes first.
 */
export function mergeFinds(finds: PegFind[], matches: PegFind[]): PegFind[] {
  const merged = matches.reduce(addFind, finds);
  return [
    ...merged.filter(isConfirmed),
    ...merged.filter(find => !isConfirmed(find)),
  ];
}

function addFind(finds: PegFind[], match: PegFind): PegFind[] {
  const existing = finds.find(find => find.release.id === match.release.id);
  const isNew = !existing || (isConfirmed(match) && !isConfirmed(existing));
  return isNew ? [match, ...finds.filter(find => find !== existing)] : finds;
}
