import { COLOR_FAMILIES, type ColorFamily } from './catalog';
import { isFullYear, removeDebutYear } from './searchTerms';
import { splitWords } from './searchText';

/** What a search text can mean. A release matches by toy number or by name. */
export interface SearchQuery {
  words: string[];
  toyNumbers: string[];
  /** A word that the release's year can match instead of its name. */
  year?: number;
  /** A word that the release's color can match instead of its name. */
  colorWord?: string;
  /** The family that `colorWord` names. */
  colorFamily?: ColorFamily;
}

/** The groups of each pattern form a toy number without the card's package code. */
const TOY_NUMBER_PATTERNS = [
  /\b([b-df-hj-np-tv-z]{3})(\d\d)(?:[a-z\d]{4})?\b/i,
  // These formats also occur inside casting names, so they must be the whole text.
  /^\W*([a-z]{3})\W*(\d\d)(?:\W+[a-z]?\d\w*|-\w*)?\W*$/i,
  /^\W*([a-z])\W*(\d{4}s?)(?:\W+[a-z]?\d\w*|-\w*)?\W*$/i,
  /^\W*(\d{4,5})(?:\W+\d{4}\w*|-\w*)?\W*$/,
];

/** The wiki numbers a Super of 2007 or 2008 as its card plus this suffix. */
const SUPER_SUFFIX = 'S';

const BRAND_PATTERN = /^\W*hot ?wheels\W+(?=\w)/i;

export function parseSearchText(text: string): SearchQuery {
  const words = splitWords(removeDebutYear(text).replace(BRAND_PATTERN, ''));
  const toyNumber = findToyNumber(text);
  const yearWord = words.find(isFullYear);
  const colorWord = words.find(findColorFamily);
  return {
    words,
    toyNumbers: toyNumber ? [toyNumber, toyNumber + SUPER_SUFFIX] : [],
    year: yearWord === undefined ? undefined : Number(yearWord),
    colorWord,
    colorFamily: findColorFamily(colorWord),
  };
}

/** Returns the words that a casting's names must match: at least one, longest first. */
export function selectRequiredWords(query: SearchQuery): string[] {
  const nameWords = query.words.filter(
    word => word !== query.colorWord && word !== query.year?.toString(),
  );
  return [...(nameWords.length > 0 ? nameWords : query.words)].sort(
    (a, b) => b.length - a.length,
  );
}

function findColorFamily(word: string | undefined): ColorFamily | undefined {
  return word === 'grey'
    ? 'gray'
    : COLOR_FAMILIES.find(family => family === word);
}

function findToyNumber(text: string): string | undefined {
  const match = TOY_NUMBER_PATTERNS.map(pattern => pattern.exec(text)).find(
    Boolean,
  );
  return match?.slice(1).join('').toUpperCase();
}
