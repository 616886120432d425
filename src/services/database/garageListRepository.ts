import type {
  GarageItem,
  GaragePage,
  GarageRequest,
  GarageSort,
} from '../../domain/garage';
import { removeDebutYear } from '../../domain/searchTerms';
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
const DETAIL_TERMS = `' ' || concat_ws(' ', toy_number, year, color, color_family, condition)`;

interface PageRow extends GarageItem {
  worthCents: number | null;
  worthCurrency: string;
  matchingCarCount: number;
}

interface SqlStatement {
  sql: string;
  /** The values of the placeholders `?1` to `?n`. */
  parameters: SqlValue[];
}

export async function loadGaragePage(
  executor: SqlExecutor,
  request: GarageRequest,
  offset: number,
): Promise<GaragePage> {
  const rows = await loadPageRows(executor, request, offset);
  const releaseIds = rows.map(row => row.releaseId);
  const releases = await loadReleases(executor, releaseIds);
  const releasesById = new Map(releases.map(release => [release.id, release]));

  const totalCarCount = await countCars(executor);
  const page: GaragePage = { entries: [], matchingCarCount: 0, totalCarCount };
  for (const row of rows) {
    const {
      worthCents: cents,
      worthCurrency: currency,
      matchingCarCount,
      ...item
    } = row;
    const release = releasesById.get(item.releaseId);
    const worth = cents === null ? null : { cents, currency };
    page.matchingCarCount = matchingCarCount;
    if (release) {
      page.entries.push({ item, release, worth });
    }
  }
  return page;
}

async function countCars(executor: SqlExecutor): Promise<number> {
  const [row] = await executor.execute<{ carCount: number | null }>(
    'SELECT sum(quantity) AS carCount FROM garage_items',
  );
  return row?.carCount ?? 0;
}

async function loadPageRows(
  executor: SqlExecutor,
  { filterText, sort }: GarageRequest,
  offset: number,
): Promise<PageRow[]> {
  const matches = buildMatchesTable(filterText.trim());
  const { displayCurrency, exchangeRates } =
    await loadCurrencySettings(executor);
  const rates = exchangeRates?.rates ?? { [displayCurrency]: 1 };
  return executor.execute(
    `WITH matches AS ${matches.sql}
     SELECT ${GARAGE_ITEM_COLUMNS}, quantity * median_cents AS worthCents,
       price_ranges.currency AS worthCurrency,
       (SELECT sum(quantity) FROM matches) AS matchingCarCount
     FROM matches AS garage_items
     LEFT JOIN price_ranges USING (release_id, condition)
     CROSS JOIN (SELECT ? AS rates)
     ORDER BY ${ORDERS[sort]} LIMIT ${GARAGE_PAGE_SIZE} OFFSET ?`,
    [...matches.parameters, JSON.stringify(rates), offset],
  );
}

/**
 * An item matches when its note contains `filterText`, or when each word of
 * `filterText` starts a search term of its casting or one of `DETAIL_TERMS`.
 */
function buildMatchesTable(filterText: string): SqlStatement {
  if (filterText === '') {
    return {
      sql: 'NOT MATERIALIZED (SELECT * FROM garage_items)',
      parameters: [],
    };
  }
  // A normalized word has only letters and digits, so it needs no escaping.
  const patterns = splitWords(removeDebutYear(filterText)).map(
    word => `% ${word}%`,
  );
  const wordConditions = patterns.map((_, index) => {
    const pattern = `?${index + 2}`;
    return `(all_terms LIKE ${pattern} OR ${DETAIL_TERMS} LIKE ${pattern})`;
  });
  return {
    sql: `MATERIALIZED (
      SELECT garage_items.* FROM garage_items
      CROSS JOIN releases ON releases.id = release_id
      CROSS JOIN search_keys USING (casting_id)
      WHERE instr(lower(note), lower(?1))
        OR ${wordConditions.join(' AND ') || 'FALSE'})`,
    parameters: [filterText, ...patterns],
  };
}
