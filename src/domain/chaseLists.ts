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
