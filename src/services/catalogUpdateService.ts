import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';

import { installCatalogDelta } from './database/catalogDeltaInstaller';
import { CATALOG_VERSION } from './database/catalogInstaller';
import { countActiveReleases } from './database/releaseRepository';
import {
  loadStoredValue,
  saveStoredValue,
  type StoredValue,
} from './database/storedValueRepository';
import type { Services } from './types';
import type { SqlExecutor } from './types/database';

/** When the last update started, in milliseconds since the epoch. */
const UPDATE_ATTEMPTED_AT: StoredValue<number> = {
  key: 'catalogUpdateAttemptedAt',
  schema: z.number(),
  defaultValue: 0,
};

export interface CatalogStatus {
  version: number;
  /** Excludes retired releases. */
  releaseCount: number;
}

export interface CatalogUpdate {
  hasNewVersion: boolean;
  /** The number of releases that were added, corrected or retired. */
  changedReleaseCount: number;
}

export async function loadCatalogStatus(
  executor: SqlExecutor,
): Promise<CatalogStatus> {
  return {
    version: await loadStoredValue(executor, CATALOG_VERSION),
    releaseCount: await countActiveReleases(executor),
  };
}

/** Fetches and installs the changes since the installed version. */
export async function updateCatalog({
  api,
  database,
}: Pick<Services, 'api' | 'database'>): Promise<CatalogUpdate> {
  await saveStoredValue(database, UPDATE_ATTEMPTED_AT, Date.now());
  const installedVersion = await loadStoredValue(database, CATALOG_VERSION);
  const delta = await api.fetchCatalogDelta(installedVersion);
  await installCatalogDelta(database, delta);
  return {
    hasNewVersion: delta.version > installedVersion,
    changedReleaseCount: delta.releases.length,
  };
}

/** Tells whether a day separates now from the last attempt, failed or not. */
export async function isCatalogUpdateDue(
  executor: SqlExecutor,
): Promise<boolean> {
  const attemptedAt = await loadStoredValue(executor, UPDATE_ATTEMPTED_AT);
  // The difference is negative after the device clock was set back.
  return Math.abs(Date.now() - attemptedAt) >= millisecondsInDay;
}
