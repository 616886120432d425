import { buildSearchTerms, listExactKeys } from '../../domain/searchTerms';
import { listFirstLetterEdits } from '../../domain/spelling';
import type { SqlExecutor } from '../types/database';
import { upsertRows } from './bulkWrite';

interface CastingNames {
  id: string;
  name: string;
  aliases: string[];
}

/** Returns a condition that an index on `column` serves. `prefix` is an SQL expression. */
export function buildPrefixCondition(column: string, prefix: string): string {
  // "~" sorts after each letter and digit.
  return `${column} BETWEEN ${prefix} AND ${prefix} || '~'`;
}

/**
 * Replaces the search keys and search terms of `castings`. A change to
 * `buildSearchTerms` reaches a phone's other castings with a newer bundled catalog.
 */
export async function indexCastings(
  transaction: SqlExecutor,
  castings: CastingNames[],
): Promise<void> {
  if (castings.length === 0) {
    return;
  }
  const keyRows = [];
  const termsByCasting: Record<string, string[]> = {};
  for (const { id, name, aliases } of castings) {
    const nameTerms = buildSearchTerms(name);
    const allTerms = [
      ...new Set([...nameTerms, ...aliases.flatMap(buildSearchTerms)]),
    ];
    termsByCasting[id] = allTerms;
    keyRows.push({
      casting_id: id,
      name_terms: formatSearchKey(nameTerms, [name]),
      all_terms: formatSearchKey(allTerms, [name, ...aliases]),
    });
  }

  await upsertRows(transaction, 'search_keys', keyRows);
  await transaction.execute(
    `DELETE FROM search_terms
     WHERE casting_id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(castings.map(casting => casting.id))],
  );
  await transaction.execute(
    `INSERT INTO search_terms (term, casting_id)
     SELECT term.value, casting.key
     FROM json_each(?) AS casting, json_each(casting.value) AS term
     ORDER BY term.value`,
    [JSON.stringify(termsByCasting)],
  );
}

export async function hasTermWithPrefix(
  executor: SqlExecutor,
  prefix: string,
): Promise<boolean> {
  const rows = await executor.execute(
    `SELECT 1 FROM search_terms
     WHERE ${buildPrefixCondition('term', '?1')} LIMIT 1`,
    [prefix],
  );
  return rows.length > 0;
}

/** Loads the terms that a mistyped `word` could stand for, most frequent first. */
export async function loadCandidateTerms(
  executor: SqlExecutor,
  word: string,
): Promise<string[]> {
  const [row] = await executor.execute<{ terms: string }>(
    `SELECT json_group_array(term) AS terms FROM (
       SELECT term, count(*) AS frequency FROM search_terms
       WHERE ${buildPrefixCondition('term', '?1')} GROUP BY term
       UNION ALL
       SELECT term, count(*) FROM search_terms
       WHERE term IN (SELECT value FROM json_each(?2)) GROUP BY term
       ORDER BY frequency DESC, term)`,
    [word.charAt(0), JSON.stringify(listFirstLetterEdits(word))],
  );
  return JSON.parse(row?.terms ?? '[]');
}

/** Surrounds each term with spaces, by which `instr` finds its start and its end. */
function formatSearchKey(terms: string[], names: string[]): string {
  const exactKeys = new Set(names.flatMap(listExactKeys));
  return ` ${[...terms, ...exactKeys].join(' ')} `;
}
