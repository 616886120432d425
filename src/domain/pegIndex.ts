import type { Release } from './catalog';
import { normalizeName } from './searchText';

/** A casting that has a release in the years that Peg Check covers. */
export interface PegCasting {
  id: string;
  /** Its name and its aliases. */
  names: string[];
  /** The toy numbers, of any year, that are on no chase list. */
  regularToyNumbers: string[];
}

export interface ChaseName {
  key: string;
  /** The casting's chase release. A Super takes precedence. */
  release: Release;
}

/** The catalog text that a peg can show, as keys from `buildMatchKey`. */
export interface PegIndex {
  chaseReleasesByNumber: Map<string, Release>;
  chaseNames: ChaseName[];
  /** Has the names of all castings, with or without a chase release. */
  regularToyNumbersByName: Map<string, string[]>;
}

/** Pegs also hold the neighboring model years, above all in January. */
export function getPegYears(currentYear: number): [number, number] {
  return [currentYear - 1, currentYear + 1];
}

/**
 * Removes the differences that text recognition introduces: spaces, a trademark
 * sign read as letters, and O/0, I/L/1 and B/8.
 */
export function buildMatchKey(text: string): string {
  return normalizeName(text)
    .replace(/ |tm$/g, '')
    .replace(/o/g, '0')
    .replace(/[il]/g, '1')
    .replace(/b/g, '8');
}

export function buildPegIndex(
  chaseReleases: Release[],
  castings: PegCasting[],
): PegIndex {
  const index: PegIndex = {
    chaseReleasesByNumber: new Map(),
    chaseNames: [],
    regularToyNumbersByName: new Map(),
  };
  const releasesByCastingId = new Map<string, Release>();
  for (const release of chaseReleases) {
    const { toyNumber, castingId, chaseKind } = release;
    if (toyNumber !== null) {
      index.chaseReleasesByNumber.set(buildMatchKey(toyNumber), release);
    }
    if (chaseKind === 'STH' || !releasesByCastingId.has(castingId)) {
      releasesByCastingId.set(castingId, release);
    }
  }
  for (const casting of castings) {
    const release = releasesByCastingId.get(casting.id);
    for (const key of casting.names.map(buildMatchKey).filter(Boolean)) {
      // Several castings can have the same name.
      index.regularToyNumbersByName.set(key, [
        ...(index.regularToyNumbersByName.get(key) ?? []),
        ...casting.regularToyNumbers,
      ]);
      if (release) {
        index.chaseNames.push({ key, release });
      }
    }
  }
  return index;
}
