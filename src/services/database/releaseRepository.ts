import type { Release } from '../../domain/catalog';
import type { YearRange } from '../../domain/searchFilters';
import type { SqlExecutor, SqlValue } from '../types/database';

type ReleaseRow = Omit<Release, 'baseCodes'> & { baseCodes: string };

/**
 * Selects releases. `clauses` continues a query that has already joined
 * `releases`, `castings` and `chase_entries`.
 */
export async function selectReleases(
  executor: SqlExecutor,
  clauses: string,
  parameters: SqlValue[],
): Promise<Release[]> {
  const rows = await executor.execute<ReleaseRow>(
    `SELECT releases.id, casting_id AS castingId, castings.name AS castingName,
       releases.year, toy_number AS toyNumber,
       collector_number AS collectorNumber, series, line, color,
       color_family AS colorFamily, wheel_type AS wheelType,
       base_codes AS baseCodes, image_url AS imageUrl, kind AS chaseKind
     FROM releases
     JOIN castings ON castings.id = releases.casting_id
     LEFT JOIN chase_entries ON chase_entries.release_id = releases.id
     ${clauses}`,
    parameters,
  );
  return rows.map(row => ({ ...row, baseCodes: JSON.parse(row.baseCodes) }));
}

/** Loads releases, retired ones too, in the order of `ids`. Omits unknown ids. */
export function loadReleases(
  executor: SqlExecutor,
  ids: string[],
): Promise<Release[]> {
  return selectReleases(
    executor,
    `JOIN json_each(?) AS requested ON requested.value = releases.id
     ORDER BY requested.key`,
    [JSON.stringify(ids)],
  );
}

/** Loads the releases on the chase lists of `firstYear` to `lastYear` inclusive. */
export function loadChaseReleases(
  executor: SqlExecutor,
  firstYear: number,
  lastYear: number,
): Promise<Release[]> {
  return selectReleases(
    executor,
    `WHERE chase_entries.year BETWEEN ? AND ? AND NOT is_retired
     ORDER BY chase_entries.year, CAST(collector_number AS INTEGER) NULLS LAST,
       toy_number NULLS LAST, castings.name`,
    [firstYear, lastYear],
  );
}

export async function countActiveReleases(
  executor: SqlExecutor,
): Promise<number> {
  const [row] = await executor.execute<{ releaseCount: number }>(
    'SELECT count(*) AS releaseCount FROM releases WHERE NOT is_retired',
  );
  return row?.releaseCount ?? 0;
}

/** Loads the years of the oldest and the newest release. */
export async function loadCatalogYearRange(
  executor: SqlExecutor,
): Promise<YearRange | null> {
  const [range] = await executor.execute<YearRange>(
    `SELECT oldest.year AS firstYear, newest.year AS lastYear
     FROM (SELECT year FROM releases ORDER BY year LIMIT 1) AS oldest,
       (SELECT year FROM releases ORDER BY year DESC LIMIT 1) AS newest`,
  );
  return range ?? null;
}
