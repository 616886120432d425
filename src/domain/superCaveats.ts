import type { Release } from './catalog';
import { FIRST_SUPER_YEAR } from './chaseLists';
import { isOnSuperList, type Answers } from './superCheck';

/** The last year in which a Super had its Treasure Hunt's toy number. */
const LAST_SHARED_NUMBER_YEAR = 2008;

const CAVEATS = [
  'incompleteList',
  'sharedNumber',
  'beforeSupers',
  'earlyTreasureHunt',
  'regularTreasureHunt',
  'premiumLine',
] as const;

/** A common cause of misidentifying a Super. */
export type Caveat = (typeof CAVEATS)[number];

/** Returns the caveats that apply to a check of `release`. */
export function listCaveats(
  release: Release,
  answers: Answers,
  isListIncomplete: boolean,
): Caveat[] {
  const { year, line, chaseKind } = release;
  const isBeforeSupers = year < FIRST_SUPER_YEAR;
  const isPremium = line === 'premium' || line === 'exclusive';
  const conditions: Record<Caveat, boolean> = {
    incompleteList: isListIncomplete && !isOnSuperList(release),
    sharedNumber:
      chaseKind !== null && !isBeforeSupers && year <= LAST_SHARED_NUMBER_YEAR,
    beforeSupers: isBeforeSupers,
    earlyTreasureHunt: chaseKind === 'TH' && isBeforeSupers,
    regularTreasureHunt: chaseKind === 'TH' && !isBeforeSupers,
    premiumLine: chaseKind === null && (isPremium || answers.tires === 'yes'),
  };
  return CAVEATS.filter(caveat => conditions[caveat]);
}
