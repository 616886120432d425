import type { Release } from './catalog';
import type { Tell } from './superCheck';
import type { SuperVersions } from './superVersions';
import { describeWheelType, hasRealRiders } from './wheelType';

/** Also matches the wiki's misspellings, such as "Spetraflame". */
const SPECTRAFLAME_PATTERN = /spec?tr?afla[mn]e/i;

/** What the catalog records about one tell of a Super. */
export interface TellListing {
  superValue: string;
  /** The value of the closest regular version, if recorded. */
  regularValue: string | null;
  /** True when the Super is listed without Spectraflame or Real Riders. */
  isException: boolean;
}

function describeTell(tell: Tell, release?: Release): string | null {
  if (tell === 'paint') {
    return (
      release?.color?.replace(SPECTRAFLAME_PATTERN, 'Spectraflame') ?? null
    );
  }
  return release?.wheelType ? describeWheelType(release.wheelType) : null;
}

function hasTell(tell: Tell, { color, wheelType }: Release): boolean {
  return tell === 'paint'
    ? SPECTRAFLAME_PATTERN.test(color ?? '')
    : hasRealRiders(wheelType ?? '');
}

/** Returns null without a Super, or when its `tell` is not recorded. */
export function getTellListing(
  tell: Tell,
  versions: SuperVersions | null,
): TellListing | null {
  const superValue = describeTell(tell, versions?.superRelease);
  if (!versions || superValue === null) {
    return null;
  }
  return {
    superValue,
    regularValue: describeTell(tell, versions.regularReleases[0]),
    isException: !hasTell(tell, versions.superRelease),
  };
}
