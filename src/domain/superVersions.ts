import type { Release } from './catalog';
import { decideSuperResult, isOnSuperList, type Answers } from './superCheck';

/** A casting's Super of one year, and the releases that resemble it. */
export interface SuperVersions {
  superRelease: Release;
  /** The closest match comes first. */
  regularReleases: Release[];
}

function hasSameCard(release: Release, superRelease: Release): boolean {
  // The Supers of 2017 and 2018 have a series but no collector number.
  return (['collectorNumber', 'series'] as const).some(
    field => release[field] !== null && release[field] === superRelease[field],
  );
}

/**
 * Finds the Super and its regular versions among `releases`, which are those of
 * one casting and year. Returns null when none of them is on the Super list.
 */
export function findSuperVersions(releases: Release[]): SuperVersions | null {
  const superRelease = releases.find(isOnSuperList);
  if (!superRelease) {
    return null;
  }
  const candidates = releases.filter(
    ({ line }) => line === 'mainline' || line === 'treasureHunt',
  );
  const sameCardReleases = candidates.filter(release =>
    hasSameCard(release, superRelease),
  );
  const matches = sameCardReleases.length > 0 ? sameCardReleases : candidates;
  const getColorRank = ({ colorFamily }: Release): number =>
    colorFamily === superRelease.colorFamily ? 0 : 1;
  matches.sort((first, second) => getColorRank(first) - getColorRank(second));
  return { superRelease, regularReleases: matches };
}

/** Returns the versions that fit `answers` better than `release`, best first. */
export function suggestOtherVersions(
  release: Release,
  answers: Answers,
  versions: SuperVersions | null,
): Release[] {
  if (!versions) {
    return [];
  }
  const resultForSuper = decideSuperResult(true, answers);
  if (isOnSuperList(release)) {
    return resultForSuper === 'no' ? versions.regularReleases : [];
  }
  return resultForSuper === 'yes' ? [versions.superRelease] : [];
}
