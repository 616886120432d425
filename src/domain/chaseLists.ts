import { CHASE_KINDS, type ChaseKind, type Release } from './catalog';

export const FIRST_CHASE_YEAR = 1995;

export const FIRST_SUPER_YEAR = 2007;

/** The number of entries on each list of a year since 2011. */
export const FULL_LIST_ENTRY_COUNT = 15;

/** Tells whether a list with `entryCount` entries is still being announced. */
export function isListIncomplete(
  year: number,
  entryCount: number,
  currentYear: number,
): boolean {
  return year >= currentYear && entryCount < FULL_LIST_ENTRY_COUNT;
}

/** One of a year's two lists. */
export interface ChaseSection {
  kind: ChaseKind;
  status: 'complete' | 'incomplete' | 'notIntroduced';
  releases: Release[];
}

/** Builds the Super list and the Treasure Hunt list of `year`, in that order. */
export function buildChaseSections(
  chaseReleases: Release[],
  year: number,
  currentYear: number,
): ChaseSection[] {
  return CHASE_KINDS.map(kind => {
    const releases = chaseReleases.filter(
      release => release.year === year && release.chaseKind === kind,
    );
    if (kind === 'STH' && year < FIRST_SUPER_YEAR) {
      return { kind, releases, status: 'notIntroduced' };
    }
    const isIncomplete =
      releases.length === 0 ||
      isListIncomplete(year, releases.length, currentYear);
    return { kind, releases, status: isIncomplete ? 'incomplete' : 'complete' };
  });
}

/** Selects the Super list of the latest year that has one. */
export function selectLatestSupers(chaseReleases: Release[]): Release[] {
  const supers = chaseReleases.filter(release => release.chaseKind === 'STH');
  const latestYear = Math.max(...supers.map(release => release.year));
  return supers.filter(release => release.year === latestYear);
}
