import type { GarageItem } from '../../domain/garage';
import type { GarageExportRow } from '../../domain/garageCsv';
import type { SqlExecutor } from '../types/database';
import { upsertRows } from './bulkWrite';

export const GARAGE_ITEM_COLUMNS = `garage_items.id, release_id AS releaseId,
  quantity, condition, paid_each_cents AS paidEachCents, garage_items.currency,
  note, added_at AS addedAt, updated_at AS updatedAt`;

/** Inserts or replaces `item`. The database generates an absent id. */
export function saveGarageItem(
  executor: SqlExecutor,
  item: Omit<GarageItem, 'id'> & { id?: string },
): Promise<void> {
  return upsertRows(executor, 'garage_items', [
    {
      ...(item.id !== undefined && { id: item.id }),
      release_id: item.releaseId,
      quantity: item.quantity,
      condition: item.condition,
      paid_each_cents: item.paidEachCents,
      currency: item.currency,
      note: item.note,
      added_at: item.addedAt,
      updated_at: item.updatedAt,
    },
  ]);
}

export async function deleteGarageItem(
  executor: SqlExecutor,
  id: string,
): Promise<void> {
  await executor.execute('DELETE FROM garage_items WHERE id = ?', [id]);
}

export async function loadGarageItem(
  executor: SqlExecutor,
  id: string,
): Promise<GarageItem | null> {
  const [item] = await executor.execute<GarageItem>(
    `SELECT ${GARAGE_ITEM_COLUMNS} FROM garage_items WHERE id = ?`,
    [id],
  );
  return item ?? null;
}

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

/** Loads every item, oldest first. */
export function loadExportRows(
  executor: SqlExecutor,
): Promise<GarageExportRow[]> {
  return executor.execute(
    `SELECT toy_number AS toyNumber, castings.name AS castingName, year, color,
       condition, quantity, paid_each_cents AS paidEachCents, currency,
       added_at AS addedAt
     FROM garage_items
     JOIN releases ON releases.id = release_id
     JOIN castings ON castings.id = casting_id
     ORDER BY added_at, garage_items.id`,
  );
}
