import type { IdentificationSource } from '../../domain/quota';
import type { SqlExecutor } from '../types/database';

interface Identification {
  releaseId: string;
  source: IdentificationSource;
  /** Whether it used one of the free identifications. */
  isCharged: boolean;
  identifiedAt: number;
}

export async function insertIdentification(
  executor: SqlExecutor,
  { releaseId, source, isCharged, identifiedAt }: Identification,
): Promise<void> {
  await executor.execute(
    `INSERT INTO identifications (release_id, source, is_charged, identified_at)
     VALUES (?, ?, ?, ?)`,
    [releaseId, source, Number(isCharged), identifiedAt],
  );
}

export async function loadLastIdentifiedAt(
  executor: SqlExecutor,
  releaseId: string,
): Promise<number | null> {
  const [row] = await executor.execute<{ identifiedAt: number | null }>(
    `SELECT max(identified_at) AS identifiedAt FROM identifications
     WHERE release_id = ?`,
    [releaseId],
  );
  return row?.identifiedAt ?? null;
}

export async function countChargedIdentifications(
  executor: SqlExecutor,
): Promise<number> {
  const [row] = await executor.execute<{ chargedCount: number }>(
    'SELECT count(*) AS chargedCount FROM identifications WHERE is_charged',
  );
  return row?.chargedCount ?? 0;
}

/** Loads the distinct ids of the latest identified releases, newest first. */
export async function loadRecentReleaseIds(
  executor: SqlExecutor,
  limit: number,
): Promise<string[]> {
  const rows = await executor.execute<{ releaseId: string }>(
    `SELECT release_id AS releaseId FROM identifications
     GROUP BY release_id ORDER BY max(id) DESC LIMIT ?`,
    [limit],
  );
  return rows.map(row => row.releaseId);
}
