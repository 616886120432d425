import initSqlJs from 'sql.js';

import type { Release } from '../../src/domain/catalog';
import { prepareDatabase } from '../../src/services/database/prepareDatabase';
import { createSqlJsDatabase, type BundledCatalog } from '../standIns/database';
import { createScenario } from '../standIns/scenario';
import { DEFAULT_RELEASES } from './catalogFixture';

/** A release, with the aliases of its casting. */
export type CatalogEntry = Release & { aliases?: string[] };

/** Builds a catalog file in the format of `castmark catalog export`. */
export function buildBundledCatalog(
  entries: CatalogEntry[] = DEFAULT_RELEASES,
  version = 1,
): BundledCatalog {
  async function loadBytes() {
    const catalog = new (await initSqlJs()).Database();
    catalog.run(`
      CREATE TABLE castings (id PRIMARY KEY, name, first_year, aliases);
      CREATE TABLE releases (id, casting_id, year, toy_number, collector_number,
        series, line, color, color_family, wheel_type, base_codes, image_url,
        is_retired);
      CREATE TABLE chase_entries (release_id, year, kind)`);
    const insertRow = (table: string, values: (string | number | null)[]) =>
      catalog.run(
        `INSERT OR IGNORE INTO ${table} VALUES (${values.map(() => '?')})`,
        values,
      );

    for (const entry of entries) {
      insertRow('castings', [
        entry.castingId,
        entry.castingName,
        entry.year,
        JSON.stringify(entry.aliases ?? []),
      ]);
      insertRow('releases', [
        entry.id,
        entry.castingId,
        entry.year,
        entry.toyNumber,
        entry.collectorNumber,
        entry.series,
        entry.line,
        entry.color,
        entry.colorFamily,
        entry.wheelType,
        JSON.stringify(entry.baseCodes),
        entry.imageUrl,
        0,
      ]);
      if (entry.chaseKind) {
        insertRow('chase_entries', [entry.id, entry.year, entry.chaseKind]);
      }
    }
    return catalog.export();
  }
  return { version, loadBytes };
}

/** Creates a database as it is before the first launch. */
export async function createEmptyDatabase(
  bundledCatalog = buildBundledCatalog(),
  scenario = createScenario({}),
) {
  return createSqlJsDatabase({
    sqlJs: await initSqlJs(),
    scenario,
    bundledCatalog,
  });
}

/** Creates a migrated database whose catalog holds `entries`. */
export async function createPreparedDatabase(entries?: CatalogEntry[]) {
  const database = await createEmptyDatabase(buildBundledCatalog(entries));
  await prepareDatabase(database);
  return database;
}
