import type { Amount } from '../../domain/garage';
import {
  computeGarageTotals,
  type GarageSums,
  type GarageTotals,
} from '../../domain/garageTotals';
import type { SqlExecutor } from '../types/database';
import { loadCurrencySettings } from './currencyRepository';

interface SumRow extends Amount {
  /** An "items" row has only `itemCount`, and only a "worth" row has `fetchedAt`. */
  kind: 'items' | 'paid' | 'worth';
  itemCount: number;
  fetchedAt: number;
}

// One statement, so that no write can come between the three parts.
const SELECT_SUMS = `
  SELECT 'worth' AS kind, currency, sum(quantity * median_cents) AS cents,
    sum(item_count) AS itemCount, min(fetched_at) AS fetchedAt
  FROM (
    SELECT release_id, condition, sum(quantity) AS quantity, count(*) AS item_count
    FROM garage_items GROUP BY release_id, condition)
  CROSS JOIN price_ranges USING (release_id, condition)
  GROUP BY currency
  UNION ALL
  SELECT 'paid', currency, sum(quantity * paid_each_cents), count(*), NULL
  FROM garage_items WHERE paid_each_cents IS NOT NULL GROUP BY currency
  UNION ALL
  SELECT 'items', NULL, NULL, count(*), NULL FROM garage_items`;

export async function loadGarageTotals(
  executor: SqlExecutor,
): Promise<GarageTotals> {
  const sums = await loadGarageSums(executor);
  return computeGarageTotals(sums, await loadCurrencySettings(executor));
}

/** Loads at most `limit` owned releases without sales cached since `staleBefore`. */
export async function loadStaleReleaseIds(
  executor: SqlExecutor,
  staleBefore: number,
  limit: number,
): Promise<string[]> {
  const rows = await executor.execute<{ releaseId: string }>(
    `SELECT release_id AS releaseId
     FROM (SELECT DISTINCT release_id FROM garage_items)
     LEFT JOIN cached_sales USING (release_id)
     WHERE fetched_at IS NULL OR fetched_at < ? LIMIT ?`,
    [staleBefore, limit],
  );
  return rows.map(row => row.releaseId);
}

async function loadGarageSums(executor: SqlExecutor): Promise<GarageSums> {
  const rows = await executor.execute<SumRow>(SELECT_SUMS);
  const worthRows = rows.filter(row => row.kind === 'worth');
  const paidRows = rows.filter(row => row.kind === 'paid');
  const itemCount = countItems(rows.filter(row => row.kind === 'items'));
  const fetchTimes = worthRows.map(row => row.fetchedAt);
  return {
    worthAmounts: worthRows,
    paidAmounts: paidRows,
    unpricedCount: itemCount - countItems(worthRows),
    unknownPaidCount: itemCount - countItems(paidRows),
    pricedAt: fetchTimes.length > 0 ? Math.min(...fetchTimes) : null,
  };
}

function countItems(rows: SumRow[]): number {
  return rows.reduce((count, row) => count + row.itemCount, 0);
}
