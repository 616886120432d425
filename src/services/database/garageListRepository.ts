import type {
  GarageEntry,
  GarageItem,
  GarageRequest,
  GarageSort,
} from '../../domain/garage';
import { splitWords } from '../../domain/searchText';
import type { SqlExecutor, SqlValue } from '../types/database';
import { loadCurrencySettings } from './currencyRepository';
import { GARAGE_ITEM_COLUMNS } from './garageRepository';
import { loadReleases } from './releaseRepository';

export const GARAGE_PAGE_SIZE = 50;

const NEWEST_FIRST = 'added_at DESC, garage_items.id DESC';

// Amounts compare in one currency. An unknown amount, or one without an
// exchange rate, is NULL, which a descending order puts last.
const ORDERS: Record<GarageSort, string> = {
  newest: NEWEST_FIRST,
  oldest: 'added_at, garage_items.id',
  // A search key starts with the normalized words of the casting's name.
  name: `(SELECT name_terms FROM releases JOIN search_keys USING (casting_id)
    WHERE releases.id = release_id), ${NEWEST_FIRST}`,
  year: `(SELECT year FROM releases WHERE releases.id = release_id) DESC,
    ${NEWEST_FIRST}`,
  paid: `1.0 * paid_each_cents / (rates ->> garage_items.currency) DESC,
    ${NEWEST_FIRST}`,
  worth: `1.0 * quantity * median_cents / (rates ->> price_ranges.currency) DESC,
    ${NEWEST_FIRST}`,
};

/** The words of an item other than those of its casting, each after a space. */
const DETAIL_TERMS = `lower(concat_ws(' ', '', toy_number, year, color, color_family, condition))`;

interface PageRow extends GarageItem {
  worthCents: number | null;
  worthCurrency: string;
}

interface SqlCondition {
  sql: string;
  /** The values of the placeholders `?1` to `?n`. */
  parameters: SqlValue[];
}

export async function loadGaragePage(
  executor: SqlExecutor,
  request: GarageRequest,
  offset: number,
): Promise<GarageEntry[]> {
  const rows = await loadPageRows(executor, request, offset);
  const releaseIds = rows.map(row => row.releaseId);
  const releases = await loadReleases(executor, releaseIds);
  const releasesById = new Map(releases.map(release => [release.id, release]));

  return rows.flatMap(({ worthCents, worthCurrency, ...item }) => {
    const release = releasesById.get(item.releaseId);
    const worth =
      worthCents === null
        ? null
        : { cents: worthCents, currency: worthCurrency };
    return release ? { item, release, worth } : [];
  });
}

/** Sums the quantities of the items that match `filterText`. */
export async function countGarageCars(
  executor: SqlExecutor,
  filterText = '',
): Promise<number> {
  const filter = buildFilterCondition(filterText);
  const [row] = await executor.execute<{ carCount: number | null }>(
    `SELECT sum(quantity) AS carCount FROM garage_items WHERE ${filter.sql}`,
    filter.parameters,
  );
  return row?.carCount ?? 0;
}

async function loadPageRows(
  executor: SqlExecutor,
  { filterText, sort }: GarageRequest,
  offset: number,
): Promise<PageRow[]> {
  const filter = buildFilterCondition(filterText);
  const { displayCurrency, exchangeRates } =
    await loadCurrencySettings(executor);
  const rates = exchangeRates?.rates ?? { [displayCurrency]: 1 };
  return executor.execute(
    `SELECT ${GARAGE_ITEM_COLUMNS}, quantity * median_cents AS worthCents,
       price_ranges.currency AS worthCurrency
     FROM (SELECT * FROM garage_items WHERE ${filter.sql}) AS garage_items
     LEFT JOIN price_ranges USING (release_id, condition)
     CROSS JOIN (SELECT ? AS rates)
     ORDER BY ${ORDERS[sort]} LIMIT ${GARAGE_PAGE_SIZE} OFFSET ?`,
    [...filter.parameters, JSON.stringify(rates), offset],
  );
}

/**
 * An item matches when its note contains `filterText`, or when each word of
 * `filterText` starts a search term of its casting or one of `DETAIL_TERMS`.
 */
function buildFilterCondition(filterText: string): SqlCondition {
  const text = filterText.trim();
  if (text === '') {
    return { sql: 'TRUE', parameters: [] };
  }
  const prefixes = splitWords(text).map(word => ` ${word}`);
  const prefixConditions = prefixes.map((_, index) => {
    const prefix = `?${index + 2}`;
    return `(instr(all_terms, ${prefix}) OR instr(${DETAIL_TERMS}, ${prefix}))`;
  });
  return {
    sql: `instr(lower(note), lower(?1)) OR EXISTS (
      SELECT 1 FROM releases JOIN search_keys USING (casting_id)
      WHERE releases.id = release_id
        AND ${prefixConditions.join(' AND ') || 'FALSE'})`,
    parameters: [text, ...prefixes],
  };
}
