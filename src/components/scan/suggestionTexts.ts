import { describeQuotaCost } from '../../domain/quotaText';
import type { SuggestedRelease } from '../../domain/suggestion';

/** Says which text in the photo led to a suggestion. */
export function describeMatch({
  release,
  matchReason,
}: SuggestedRelease): string {
  switch (matchReason) {
    case 'toyNumber':
      return `Read ${release.toyNumber ?? 'the toy number'}`;
    case 'collectorNumber':
      return `Read ${release.collectorNumber ?? 'the collector number'}`;
    case 'castingNumber':
      return 'Matched by base number';
    case 'baseCode':
      return 'Matched by base code';
    case 'castingName':
    case 'sameCasting':
      return 'Matched by name';
  }
}

/** Says what choosing one of `suggestions` costs on the free tier. */
export function describeFreeTierCost(
  suggestions: SuggestedRelease[],
  remainingCount: number,
): string {
  const freeCount = suggestions.filter(item => item.isFreeToReopen).length;
  if (freeCount === suggestions.length) {
    return 'Reopening a car within 24 hours is free.';
  }
  const choice = freeCount > 0 ? 'Choosing a new one' : 'Choosing one';
  return describeQuotaCost(choice, remainingCount);
}
