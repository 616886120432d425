import { millisecondsInDay } from 'date-fns/constants';

export const FREE_IDENTIFICATION_LIMIT = 5;

/** The screens from which opening a release uses an identification. */
export type IdentificationSource = 'scan' | 'search';

export type QuotaDecision = 'free' | 'charged' | 'blocked';

interface QuotaState {
  isPro: boolean;
  usedCount: number;
  /** When this release was last identified, in milliseconds since the epoch. */
  lastIdentifiedAt: number | null;
  now: number;
}

/** Decides what opening a release from a scan or a search costs. */
export function decideQuota({
  isPro,
  usedCount,
  lastIdentifiedAt,
  now,
}: QuotaState): QuotaDecision {
  const isReopened =
    lastIdentifiedAt !== null && now - lastIdentifiedAt < millisecondsInDay;
  if (isPro || isReopened) {
    return 'free';
  }
  return usedCount < FREE_IDENTIFICATION_LIMIT ? 'charged' : 'blocked';
}
