import { splitWords } from './searchText';

/** The other words that collectors type for a word of a casting name. */
const SYNONYMS = new Map([
  ['barracuda', 'cuda'],
  ['beetle', 'bug'],
  ['chevrolet', 'chevy'],
  ['chevy', 'chevrolet'],
  ['corvette', 'vette'],
  ['ii', '2'],
  ['iii', '3'],
  ['microbus', 'bus'],
  ['thunderbird', 'tbird'],
  ['volkswagen', 'vw'],
  ['vw', 'volkswagen'],
]);

/** A chassis code such as "bnr34", which collectors shorten to "r34". */
const CHASSIS_CODE_PATTERN = /^[a-z]+([a-z]\d\d)$/;

const FULL_YEAR_PATTERN = /^(?:19|20)(\d\d)$/;

const DEBUT_YEAR_PATTERN = /\(\d{4}\)/;

/** The highest two-digit model year that belongs to this century. */
const MAX_RECENT_MODEL_YEAR = 29;

/**
 * Removes the suffix by which the wiki distinguishes castings of one name, as in
 * "'55 Chevy (2006)". It is neither the model year nor the year of a release.
 */
export function removeDebutYear(name: string): string {
  return name.replace(DEBUT_YEAR_PATTERN, '');
}

/** Returns the terms of `name`. A typed word matches each term that starts with it. */
export function buildSearchTerms(name: string): string[] {
  const words = splitWords(removeDebutYear(name).replace(/&/g, ' and '));
  const parts = words.join(' ').match(/[a-z]+|\d+/g) ?? [];
  return [
    ...new Set([
      ...words,
      ...parts,
      ...joinAdjacentPairs(words),
      ...joinAdjacentPairs(parts),
      words.join(''),
      ...words.map(getAlternativeWord),
      ...expandModelYear(name),
    ]),
  ];
}

/** Returns one key for "'67 Camaro" and "camaro 1967", or "Bone Shaker" and "boneshaker". */
export function buildExactKey(words: string[]): string {
  const numbers = words.filter(isNumber).map(shortenYear);
  const otherWords = words.filter(word => !isNumber(word));
  return `=${numbers.join('')}${otherWords.join('')}`;
}

/** Returns the keys of the texts that are exactly `name`: "deora ii" and "deora 2". */
export function listExactKeys(name: string): string[] {
  const words = splitWords(removeDebutYear(name));
  return [buildExactKey(words), buildExactKey(words.map(getAlternativeWord))];
}

export function isFullYear(word: string): boolean {
  return FULL_YEAR_PATTERN.test(word);
}

function isNumber(word: string): boolean {
  return /^\d+$/.test(word);
}

function shortenYear(word: string): string {
  return word.replace(FULL_YEAR_PATTERN, '$1');
}

function joinAdjacentPairs(words: string[]): string[] {
  return words.slice(1).map((word, index) => words[index] + word);
}

/** Returns `word` itself when it has no synonym and no short form. */
function getAlternativeWord(word: string): string {
  return (
    SYNONYMS.get(word) ?? shortenYear(word).replace(CHASSIS_CODE_PATTERN, '$1')
  );
}

function expandModelYear(name: string): string[] {
  const shortYear = /['‘’](\d\d)\b/.exec(name)?.[1];
  if (shortYear === undefined) {
    return [];
  }
  return Number(shortYear) > MAX_RECENT_MODEL_YEAR
    ? [`19${shortYear}`]
    : [`19${shortYear}`, `20${shortYear}`];
}
