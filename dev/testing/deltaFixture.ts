import type { CatalogDelta } from '../../src/services/types/api';
import type { CatalogEntry } from './testDatabase';

/** Builds the delta that adds, changes or retires `entries`. */
export function buildDelta(
  entries: (CatalogEntry & { isRetired?: boolean })[],
  version = 2,
): CatalogDelta {
  const releases = entries.map(entry => ({ isRetired: false, ...entry }));
  return {
    version,
    castings: releases.map(release => ({
      id: release.castingId,
      name: release.castingName,
      firstYear: release.year,
      aliases: release.aliases ?? [],
      castingNumbers: [],
    })),
    releases,
    chaseEntries: releases.flatMap(({ id, year, chaseKind, isRetired }) =>
      chaseKind ? [{ releaseId: id, year, kind: chaseKind, isRetired }] : [],
    ),
  };
}
