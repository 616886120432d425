import type { SqlExecutor } from '../types/database';

/** Maps each release id in the garage to its total quantity. */
export async function loadOwnedQuantities(
  executor: SqlExecutor,
): Promise<Map<string, number>> {
  const rows = await executor.execute<{ releaseId: string; quantity: number }>(
    `SELECT release_id AS releaseId, sum(quantity) AS quantity
     FROM garage_items GROUP BY release_id`,
  );
  return new Map(rows.map(row => [row.releaseId, row.quantity]));
}
