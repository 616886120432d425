import { listYears, type SearchFilters } from '../../domain/searchFilters';
import {
  selectRequiredWords,
  type SearchQuery,
} from '../../domain/searchQuery';
import { buildExactKey } from '../../domain/searchTerms';
import type { SqlExecutor, SqlValue } from '../types/database';
import { loadCatalogYearRange } from './releaseRepository';
import { buildPrefixCondition } from './searchIndexRepository';

export const SEARCH_PAGE_SIZE = 30;

/** How a release matches. Results are in this order, and then newest first. */
const RANKS = {
  toyNumber: 0,
  exactName: 1,
  nameWords: 2,
  /** "Gold Passion" names the gold releases of the casting Purple Passion. */
  exactAliasAndColor: 3,
  exactAlias: 4,
  namePrefixes: 5,
  aliasWords: 6,
  aliasPrefixes: 7,
  /** The year or the color of the release matches a word that its names lack. */
  yearOrColor: 8,
};

const ALIAS_RANKS = [RANKS.exactAliasAndColor, RANKS.exactAlias];

const MATCH_COLUMNS = 'releases.rowid AS row_id, year, casting_id, toy_number';

// A release without a toy number is often only announced, so it ends its year.
const YEAR_ORDER =
  'year DESC, toy_number IS NULL, casting_id, toy_number, row_id';

const RANKED_ORDER = `rank, ${YEAR_ORDER}`;

export interface PageRequest {
  filters: SearchFilters;
  offset: number;
}

export interface MatchPage {
  releaseIds: string[];
  totalCount: number;
  /** Whether the best match is an alias, which the release's name does not show. */
  isAliasMatch: boolean;
}

/** Adds `value` to a statement's parameters and returns its placeholder. */
type BindValue = (value: SqlValue) => string;

/** Finds the releases that match `query`, which has at least one word. */
export function findByQuery(
  executor: SqlExecutor,
  query: SearchQuery,
  page: PageRequest,
): Promise<MatchPage> {
  return findMatches(executor, page, RANKED_ORDER, bindValue => {
    const toyNumbers = query.toyNumbers.map(bindValue).join(', ');
    const hasYear = `year = ${bindValue(query.year ?? null)}`;
    const hasColor = `color_family = ${bindValue(query.colorFamily ?? null)}`;
    const filterCondition = buildFilterCondition(page.filters, bindValue);
    return `
      casting_matches AS MATERIALIZED (${buildCastingSelect(query, bindValue)}),
      matches AS NOT MATERIALIZED (
        SELECT ${RANKS.toyNumber} AS rank, ${MATCH_COLUMNS} FROM releases
        WHERE toy_number IN (${toyNumbers}) AND ${filterCondition}
        UNION ALL
        SELECT iif(rank = ${RANKS.exactAlias} AND ${hasColor},
          ${RANKS.exactAliasAndColor}, rank), ${MATCH_COLUMNS}
        FROM casting_matches CROSS JOIN releases USING (casting_id)
        WHERE (NOT lacks_year OR ${hasYear}) AND (NOT lacks_color OR ${hasColor})
          AND (toy_number IN (${toyNumbers})) IS NOT TRUE AND ${filterCondition})`;
  });
}

/** Finds the releases whose toy number starts with `prefix`. */
export function findByToyNumberPrefix(
  executor: SqlExecutor,
  prefix: string,
  page: PageRequest,
): Promise<MatchPage> {
  return findMatches(
    executor,
    page,
    RANKED_ORDER,
    bindValue => `
      matches AS NOT MATERIALIZED (
        SELECT ${RANKS.toyNumber} AS rank, ${MATCH_COLUMNS}
        FROM releases INDEXED BY releases_by_toy_number
        WHERE ${buildPrefixCondition('toy_number', bindValue(prefix))}
          AND ${buildFilterCondition(page.filters, bindValue)})`,
  );
}

export async function findByFilters(
  executor: SqlExecutor,
  page: PageRequest,
): Promise<MatchPage> {
  const { yearRange, ...otherFilters } = page.filters;
  const range = yearRange ?? (await loadCatalogYearRange(executor));
  // A list of years, unlike a range, lets SQLite seek each year's color in the index.
  const years = range ? listYears(range) : [];
  return findMatches(
    executor,
    page,
    YEAR_ORDER,
    bindValue => `
      matches AS NOT MATERIALIZED (
        SELECT NULL AS rank, ${MATCH_COLUMNS} FROM releases
        WHERE year IN (${years.map(bindValue).join(', ')})
          AND ${buildFilterCondition(otherFilters, bindValue)})`,
  );
}

/** `buildTables` returns common table expressions, of which the last is `matches`. */
async function findMatches(
  executor: SqlExecutor,
  { offset }: PageRequest,
  order: string,
  buildTables: (bindValue: BindValue) => string,
): Promise<MatchPage> {
  const parameters: SqlValue[] = [];
  const bindValue: BindValue = value => `?${parameters.push(value)}`;
  const rows = await executor.execute<{
    id: string;
    rank: number | null;
    totalCount: number;
  }>(
    `WITH ${buildTables(bindValue)},
     page AS MATERIALIZED (
       SELECT * FROM matches ORDER BY ${order}
       LIMIT ${SEARCH_PAGE_SIZE} OFFSET ${bindValue(offset)})
     SELECT (SELECT id FROM releases WHERE rowid = row_id) AS id, rank,
       (SELECT count(*) FROM matches) AS totalCount
     FROM page ORDER BY ${order}`,
    parameters,
  );
  return {
    releaseIds: rows.map(row => row.id),
    totalCount: rows[0]?.totalCount ?? 0,
    isAliasMatch: ALIAS_RANKS.some(rank => rank === rows[0]?.rank),
  };
}

/** The longest word selects candidates by index, and their search keys decide. */
function buildCastingSelect(query: SearchQuery, bindValue: BindValue): string {
  const requiredWords = selectRequiredWords(query);
  const matchTerms = (column: string, terms: string[], ending = ' '): string =>
    terms
      .map(term => `instr(${column}, ${bindValue(` ${term}${ending}`)})`)
      .join(' AND ');
  const matchPrefixes = (column: string, prefixes: string[]): string =>
    matchTerms(column, prefixes, '');
  const matchAbsence = (word: string | undefined): string =>
    word === undefined ? 'FALSE' : `NOT ${matchPrefixes('all_terms', [word])}`;
  const exactKeys = [buildExactKey(query.words)];
  const [longestWord = ''] = requiredWords;
  // As a prefix, one character would match up to a third of the catalog.
  const candidateCondition =
    longestWord.length === 1
      ? `term = ${bindValue(longestWord)}`
      : buildPrefixCondition('term', bindValue(longestWord));

  return `
    SELECT casting_id,
      ${matchAbsence(query.year?.toString())} AS lacks_year,
      ${matchAbsence(query.colorWord)} AS lacks_color,
      CASE
        WHEN ${matchTerms('name_terms', exactKeys)} THEN ${RANKS.exactName}
        WHEN ${matchTerms('name_terms', query.words)} THEN ${RANKS.nameWords}
        WHEN ${matchTerms('all_terms', exactKeys)} THEN ${RANKS.exactAlias}
        WHEN ${matchPrefixes('name_terms', query.words)} THEN ${RANKS.namePrefixes}
        WHEN ${matchTerms('all_terms', query.words)} THEN ${RANKS.aliasWords}
        WHEN ${matchPrefixes('all_terms', query.words)} THEN ${RANKS.aliasPrefixes}
        ELSE ${RANKS.yearOrColor}
      END AS rank
    FROM search_keys
    WHERE ${matchPrefixes('all_terms', requiredWords)} AND casting_id IN (
      SELECT casting_id FROM search_terms WHERE ${candidateCondition})`;
}

function buildFilterCondition(
  { casting, yearRange, colorFamily }: SearchFilters,
  bindValue: BindValue,
): string {
  const conditions = ['NOT is_retired'];
  if (casting) {
    conditions.push(`casting_id = ${bindValue(casting.id)}`);
  }
  if (yearRange) {
    conditions.push(
      `year BETWEEN ${bindValue(yearRange.firstYear)} AND ${bindValue(yearRange.lastYear)}`,
    );
  }
  if (colorFamily) {
    conditions.push(`color_family = ${bindValue(colorFamily)}`);
  }
  return conditions.join(' AND ');
}
