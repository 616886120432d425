import { z } from 'zod';

import {
  decideQuota,
  FREE_IDENTIFICATION_LIMIT,
  type IdentificationSource,
  type QuotaDecision,
} from '../domain/quota';
import {
  countChargedIdentifications,
  insertIdentification,
  loadLastIdentifiedAt,
} from './database/identificationRepository';
import { logRecoverableError } from './logging';
import { loadSecureValue } from './secureValues';
import type { Services } from './types';

export const USAGE_COUNTER_KEY = 'freeUsed';

const usedCountSchema = z.int().min(0).max(FREE_IDENTIFICATION_LIMIT);

interface IdentificationRequest {
  releaseId: string;
  source: IdentificationSource;
  isPro: boolean;
}

/**
 * Returns how many free identifications are used. Secure storage keeps the
 * count across a reinstall, and the database keeps it while that is unreadable.
 */
export async function loadUsedCount({
  database,
  secureStorage,
}: Services): Promise<number> {
  const secureCount = await loadSecureValue(
    secureStorage,
    USAGE_COUNTER_KEY,
    usedCountSchema,
  );
  return Math.max(
    secureCount ?? 0,
    await countChargedIdentifications(database),
  );
}

/**
 * Applies the quota rules and records the identification unless it is blocked.
 * A failed write, as on a full disk, does not withhold the Verdict.
 */
export async function claimIdentification(
  services: Services,
  { releaseId, source, isPro }: IdentificationRequest,
): Promise<QuotaDecision> {
  const { database, secureStorage } = services;
  const now = Date.now();
  const usedCount = await loadUsedCount(services);
  const lastIdentifiedAt = await loadLastIdentifiedAt(database, releaseId);
  const decision = decideQuota({ isPro, usedCount, lastIdentifiedAt, now });
  const isCharged = decision === 'charged';

  if (decision !== 'blocked') {
    await insertIdentification(database, {
      releaseId,
      source,
      isCharged,
      identifiedAt: now,
    }).catch(logRecoverableError);
  }
  if (isCharged) {
    await secureStorage
      .setItem(USAGE_COUNTER_KEY, JSON.stringify(usedCount + 1))
      .catch(logRecoverableError);
  }
  return decision;
}
