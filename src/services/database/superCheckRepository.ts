import type { Release } from '../../domain/catalog';
import type { SuperCheck } from '../../domain/superCheck';
import type { SqlExecutor } from '../types/database';
import { selectReleases } from './releaseRepository';

/** Stores `check` as the latest check of `releaseId`, replacing any other. */
export async function saveSuperCheck(
  executor: SqlExecutor,
  releaseId: string,
  check: SuperCheck,
): Promise<void> {
  await executor.execute(
    `INSERT OR REPLACE INTO super_checks (release_id, paint, tires, checked_at)
     VALUES (?, ?, ?, ?)`,
    [releaseId, check.paint, check.tires, check.checkedAt],
  );
}

export async function loadSuperCheck(
  executor: SqlExecutor,
  releaseId: string,
): Promise<SuperCheck | null> {
  const [check] = await executor.execute<SuperCheck>(
    `SELECT paint, tires, checked_at AS checkedAt FROM super_checks
     WHERE release_id = ?`,
    [releaseId],
  );
  return check ?? null;
}

/** Loads the other current releases of the casting and year of `release`. */
export function loadSiblingReleases(
  executor: SqlExecutor,
  release: Release,
): Promise<Release[]> {
  return selectReleases(
    executor,
    `WHERE casting_id = ? AND releases.year = ? AND releases.id != ?
       AND NOT is_retired
     ORDER BY toy_number NULLS LAST, releases.id`,
    [release.castingId, release.year, release.id],
  );
}
