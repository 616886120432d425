import { distance } from 'fastest-levenshtein';

const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];

/** A shorter word has too many neighbors, and another digit means another car. */
const CORRECTABLE_WORD_PATTERN = /^[a-z]{4,}$/;

const MIN_LENGTH_FOR_TWO_EDITS = 7;

/** Ranks a term whose start resembles the word below one that resembles it whole. */
const UNFINISHED_WORD_COST = 0.5;

/** Each corrected text costs one query. */
const MAX_CORRECTION_COUNT = 4;

export function isCorrectable(word: string): boolean {
  return CORRECTABLE_WORD_PATTERN.test(word);
}

/** Lists the words that are one edit from `word` and have another first letter. */
export function listFirstLetterEdits(word: string): string[] {
  const firstLetter = word.charAt(0);
  const remainder = word.slice(1);
  const editedWords = [
    remainder,
    word.charAt(1) + firstLetter + word.slice(2),
    ...ALPHABET.flatMap(letter => [letter + remainder, letter + word]),
  ];
  return editedWords.filter(edited => !edited.startsWith(firstLetter));
}

/** Returns the `terms` that resemble `word`, closest first. Ties keep their order. */
export function rankSimilarTerms(word: string, terms: string[]): string[] {
  const maxCost =
    word.length < MIN_LENGTH_FOR_TWO_EDITS ? 1 + UNFINISHED_WORD_COST : 2;
  return terms
    .map(term => ({ term, cost: computeEditCost(word, term) }))
    .filter(({ cost }) => cost <= maxCost)
    .sort((a, b) => a.cost - b.cost)
    .map(({ term }) => term);
}

/** Combines one ranked alternative for each word into the likeliest texts. */
export function combineAlternatives(alternativesByWord: string[][]): string[] {
  let combinations = [{ words: [] as string[], rankSum: 0 }];
  for (const alternatives of alternativesByWord) {
    combinations = combinations
      .flatMap(({ words, rankSum }) =>
        alternatives.map((word, rank) => ({
          words: [...words, word],
          rankSum: rankSum + rank,
        })),
      )
      .sort((a, b) => a.rankSum - b.rankSum)
      .slice(0, MAX_CORRECTION_COUNT);
  }
  return combinations.map(({ words }) => words.join(' '));
}

/** Replaces a letter O among the digits of a toy number: "hklo8" becomes "hkl08". */
export function correctToyNumber(text: string): string {
  return text.replace(/^[b-df-hj-np-tv-z]{3}[o\d]{2}/, toyNumber =>
    toyNumber.replace(/o/g, '0'),
  );
}

function computeEditCost(word: string, term: string): number {
  if (isTransposition(word, term)) {
    return 1;
  }
  return Math.min(
    distance(word, term),
    distance(word, term.slice(0, word.length)) + UNFINISHED_WORD_COST,
  );
}

/** Levenshtein distance counts two swapped neighbors as two edits. */
function isTransposition(word: string, term: string): boolean {
  if (word.length !== term.length) {
    return false;
  }
  const index = [...word].findIndex(
    (letter, position) => letter !== term[position],
  );
  return (
    word[index] === term[index + 1] &&
    word[index + 1] === term[index] &&
    word.slice(index + 2) === term.slice(index + 2)
  );
}
