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
