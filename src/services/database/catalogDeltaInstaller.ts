import type { CatalogDelta } from '../types/api';
import type { Database, SqlExecutor } from '../types/database';
import { upsertRows } from './bulkWrite';
import { CATALOG_VERSION } from './catalogInstaller';
import { indexCastings } from './searchIndexRepository';
import { loadStoredValue, saveStoredValue } from './storedValueRepository';

/** A delta that contradicts the installed catalog. */
export class InvalidDeltaError extends Error {
  name = 'InvalidDeltaError';
}

/** Validates and applies `delta` in one transaction, so a failure changes nothing. */
export function installCatalogDelta(
  database: Database,
  delta: CatalogDelta,
): Promise<void> {
  return database.runTransaction(async transaction => {
    validateVersion(delta, await loadStoredValue(transaction, CATALOG_VERSION));
    await writeCastings(transaction, delta.castings);
    await writeReleases(transaction, delta.releases);
    await writeChaseEntries(transaction, delta.chaseEntries);
    await saveStoredValue(transaction, CATALOG_VERSION, delta.version);
  });
}

function validateVersion(delta: CatalogDelta, installedVersion: number): void {
  const recordCount =
    delta.castings.length + delta.releases.length + delta.chaseEntries.length;
  const minVersion = recordCount > 0 ? installedVersion + 1 : installedVersion;
  if (delta.version < minVersion) {
    throw new InvalidDeltaError(
      `Delta version ${delta.version} with ${recordCount} records does not follow installed version ${installedVersion}.`,
    );
  }
}

async function validateReferences(
  transaction: SqlExecutor,
  table: 'castings' | 'releases',
  ids: string[],
): Promise<void> {
  const [missingRow] = await transaction.execute<{ value: string }>(
    `SELECT value FROM json_each(?)
     WHERE value NOT IN (SELECT id FROM ${table}) LIMIT 1`,
    [JSON.stringify(ids)],
  );
  if (missingRow) {
    throw new InvalidDeltaError(
      `Delta references id "${missingRow.value}", which table ${table} lacks.`,
    );
  }
}

async function writeCastings(
  transaction: SqlExecutor,
  castings: CatalogDelta['castings'],
): Promise<void> {
  await upsertRows(
    transaction,
    'castings',
    castings.map(casting => ({
      id: casting.id,
      name: casting.name,
      first_year: casting.firstYear,
      aliases: JSON.stringify(casting.aliases),
    })),
  );
  await indexCastings(transaction, castings);
}

async function writeReleases(
  transaction: SqlExecutor,
  releases: CatalogDelta['releases'],
): Promise<void> {
  const castingIds = releases.map(release => release.castingId);
  await validateReferences(transaction, 'castings', castingIds);
  await upsertRows(
    transaction,
    'releases',
    releases.map(release => ({
      id: release.id,
      casting_id: release.castingId,
      year: release.year,
      toy_number: release.toyNumber,
      collector_number: release.collectorNumber,
      series: release.series,
      line: release.line,
      color: release.color,
      color_family: release.colorFamily,
      wheel_type: release.wheelType,
      base_codes: JSON.stringify(release.baseCodes),
      image_url: release.imageUrl,
      is_retired: Number(release.isRetired),
    })),
  );
}

async function writeChaseEntries(
  transaction: SqlExecutor,
  entries: CatalogDelta['chaseEntries'],
): Promise<void> {
  const releaseIds = entries.map(entry => entry.releaseId);
  await validateReferences(transaction, 'releases', releaseIds);
  await transaction.execute(
    `DELETE FROM chase_entries
     WHERE release_id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(releaseIds)],
  );
  await upsertRows(
    transaction,
    'chase_entries',
    entries
      .filter(entry => !entry.isRetired)
      .map(entry => ({
        release_id: entry.releaseId,
        year: entry.year,
        kind: entry.kind,
      })),
  );
}
