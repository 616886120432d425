import { summarizePrices } from '../../domain/prices';
import { CONDITIONS, type ReleaseSales } from '../../domain/sale';
import type { Database, SqlExecutor } from '../types/database';
import { upsertRows } from './bulkWrite';
import { loadCurrencySettings } from './currencyRepository';
import { saveStoredValue, type StoredValue } from './storedValueRepository';

type CachedSalesRow = Omit<ReleaseSales, 'sales'> & { sales: string };

const SELECT_CACHED_SALES = `SELECT release_id AS releaseId,
  fetched_at AS fetchedAt, sales FROM cached_sales`;

export async function loadCachedSales(
  executor: SqlExecutor,
  releaseId: string,
): Promise<ReleaseSales | null> {
  const [row] = await executor.execute<CachedSalesRow>(
    `${SELECT_CACHED_SALES} WHERE release_id = ?`,
    [releaseId],
  );
  return row ? parseCachedSales(row) : null;
}

/** Caches the sales of each release and the price ranges computed from them. */
export function cacheSales(
  database: Database,
  entries: ReleaseSales[],
): Promise<void> {
  return database.runTransaction(async transaction => {
    await upsertRows(
      transaction,
      'cached_sales',
      entries.map(entry => ({
        release_id: entry.releaseId,
        fetched_at: entry.fetchedAt,
        sales: JSON.stringify(entry.sales),
      })),
    );
    await replacePriceRanges(transaction, entries);
  });
}

/** Stores a currency setting and recomputes every cached range, atomically. */
export function saveCurrencySetting<Value>(
  database: Database,
  setting: StoredValue<Value>,
  value: Value,
): Promise<void> {
  return database.runTransaction(async transaction => {
    await saveStoredValue(transaction, setting, value);
    await recomputePriceRanges(transaction);
  });
}

/** Recomputes every cached range with the stored currency settings. */
async function recomputePriceRanges(transaction: SqlExecutor): Promise<void> {
  const rows = await transaction.execute<CachedSalesRow>(SELECT_CACHED_SALES);
  await replacePriceRanges(transaction, rows.map(parseCachedSales));
}

function parseCachedSales(row: CachedSalesRow): ReleaseSales {
  return { ...row, sales: JSON.parse(row.sales) };
}

async function replacePriceRanges(
  transaction: SqlExecutor,
  entries: ReleaseSales[],
): Promise<void> {
  const settings = await loadCurrencySettings(transaction);
  const rows = [];
  for (const entry of entries) {
    const summary = summarizePrices(entry, settings);
    for (const condition of CONDITIONS) {
      const { currency, range } = summary[condition];
      if (range) {
        rows.push({
          release_id: entry.releaseId,
          condition,
          currency,
          low_cents: range.lowCents,
          median_cents: range.medianCents,
          high_cents: range.highCents,
          sale_count: range.saleCount,
          fetched_at: entry.fetchedAt,
        });
      }
    }
  }
  await transaction.execute(
    `DELETE FROM price_ranges
     WHERE release_id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(entries.map(entry => entry.releaseId))],
  );
  await upsertRows(transaction, 'price_ranges', rows);
}
