import type { Release } from './catalog';
import {
  decideSuperResult,
  filterTells,
  isOnSuperList,
  type Answers,
  type Tell,
} from './superCheck';
import { hasRealRiders } from './wheelType';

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

/** False when the tells are expected on `release` itself, as on a premium. */
function isSuperCandidate(release: Release): boolean {
  return (
    isOnSuperList(release) ||
    (release.line !== 'premium' && !hasRealRiders(release.wheelType ?? ''))
  );
}

/** Returns the unsure tells that decide whether the car is its casting's Super. */
export function listOpenTells(
  release: Release,
  answers: Answers,
  versions: SuperVersions | null,
): Tell[] {
  const hasSuperVersion = versions !== null && isSuperCandidate(release);
  return decideSuperResult(hasSuperVersion, answers) === 'cantTell'
    ? filterTells(answers, 'unsure')
    : [];
}

/** Returns the versions that fit `answers` better than `release`, best first. */
export function suggestOtherVersions(
  release: Release,
  answers: Answers,
  versions: SuperVersions | null,
): Release[] {
  if (!versions || !isSuperCandidate(release)) {
    return [];
  }
  const resultForSuper = decideSuperResult(true, answers);
  if (isOnSuperList(release)) {
    return resultForSuper === 'no' ? versions.regularReleases : [];
  }
  return resultForSuper === 'yes' ? [versions.superRelease] : [];
}
