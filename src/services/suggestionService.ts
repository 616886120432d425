import { decideQuota } from '../domain/quota';
import type { SuggestedRelease, Suggestion } from '../domain/suggestion';
import { loadLastIdentifiedAt } from './database/identificationRepository';
import { loadReleases } from './database/releaseRepository';
import type { SqlExecutor } from './types/database';

/** Loads the release of each suggestion. Omits those that the catalog lacks. */
export async function loadSuggestedReleases(
  executor: SqlExecutor,
  suggestions: Suggestion[],
): Promise<SuggestedRelease[]> {
  const suggestedReleases: SuggestedRelease[] = [];
  for (const { releaseId, matchReason } of suggestions) {
    const [release] = await loadReleases(executor, [releaseId]);
    if (release) {
      const freeTierDecision = decideQuota({
        isPro: false,
        usedCount: 0,
        lastIdentifiedAt: await loadLastIdentifiedAt(executor, releaseId),
        now: Date.now(),
      });
      const isFreeToReopen = freeTierDecision === 'free';
      suggestedReleases.push({ release, matchReason, isFreeToReopen });
    }
  }
  return suggestedReleases;
}
