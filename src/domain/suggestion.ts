import type { Release } from './catalog';

export type ScanMode = 'card' | 'base';

export const MATCH_REASONS = [
  'toyNumber',
  'collectorNumber',
  'castingName',
  'castingNumber',
  'baseCode',
  'sameCasting',
] as const;

export type MatchReason = (typeof MATCH_REASONS)[number];

export interface Suggestion {
  releaseId: string;
  matchReason: MatchReason;
}

/** A suggestion with its release from the local catalog. */
export interface SuggestedRelease {
  release: Release;
  matchReason: MatchReason;
  /** Whether it was identified recently enough to open without a charge. */
  isFreeToReopen: boolean;
}

/**
 * Tells whether the text of a card front fits several releases, which only the
 * toy number on its back distinguishes. `reasons` are in rank order.
 */
export function shouldTurnCardOver(
  mode: ScanMode,
  reasons: MatchReason[],
): boolean {
  const [bestReason, ...otherReasons] = reasons;
  if (mode !== 'card') {
    return false;
  }
  return bestReason === 'collectorNumber'
    ? otherReasons.includes('collectorNumber')
    : bestReason === 'castingName' && otherReasons.length > 0;
}
