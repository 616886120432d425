import type { Tell } from '../../domain/superCheck';
import type { TellListing } from '../../domain/superListing';

/** Tells the user when to answer Yes for a Super that is listed without `tell`. */
export function describeException(
  tell: Tell,
  { superValue, regularValue }: TellListing,
): string {
  const isSameAsRegular = superValue === regularValue;
  if (tell === 'paint') {
    const color = superValue.toLowerCase();
    return isSameAsRegular
      ? `Answer Yes if your car is ${color}. Both versions are, so the tires decide.`
      : `Answer Yes if your car is ${color}, even without the spectral glow.`;
  }
  return isSameAsRegular
    ? 'Answer Yes if your car has these wheels, rubber or not. Both versions do, so the paint decides.'
    : "Answer Yes if your car has the Super's wheels, rubber or not.";
}
