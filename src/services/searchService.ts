import type { Release } from '../domain/catalog';
import type { SearchRequest } from '../domain/searchFilters';
import { parseSearchText } from '../domain/searchQuery';
import {
  combineAlternatives,
  correctToyNumber,
  isCorrectable,
  rankSimilarTerms,
} from '../domain/spelling';
import { loadReleases } from './database/releaseRepository';
import {
  hasTermWithPrefix,
  loadCandidateTerms,
} from './database/searchIndexRepository';
import {
  findByFilters,
  findByQuery,
  findByToyNumberPrefix,
  type MatchPage,
  type PageRequest,
} from './database/searchRepository';
import type { SqlExecutor } from './types/database';

interface TextMatches extends MatchPage {
  /** The text that was searched in place of one without a match. */
  correctedText?: string;
}

export interface SearchResults extends Omit<TextMatches, 'releaseIds'> {
  releases: Release[];
}

const NO_MATCHES: MatchPage = {
  releaseIds: [],
  totalCount: 0,
  isAliasMatch: false,
};

/** Loads the page of results that starts at `offset`. */
export async function searchReleases(
  executor: SqlExecutor,
  { text, filters }: SearchRequest,
  offset = 0,
): Promise<SearchResults> {
  const page = { filters, offset };
  const { releaseIds, ...summary } =
    text.trim() === ''
      ? await findByFilters(executor, page)
      : await findByText(executor, text, page);
  return { ...summary, releases: await loadReleases(executor, releaseIds) };
}

/** Tries `text` as typed, then as an unfinished toy number, then corrected. */
async function findByText(
  executor: SqlExecutor,
  text: string,
  page: PageRequest,
): Promise<TextMatches> {
  const query = parseSearchText(text);
  if (query.words.length === 0) {
    return NO_MATCHES;
  }
  const matches = await findByQuery(executor, query, page);
  if (matches.totalCount > 0) {
    return matches;
  }
  const prefix = query.words.join('').toUpperCase();
  const prefixMatches = await findByToyNumberPrefix(executor, prefix, page);
  return prefixMatches.totalCount > 0
    ? prefixMatches
    : findByCorrection(executor, query.words, page);
}

async function findByCorrection(
  executor: SqlExecutor,
  words: string[],
  page: PageRequest,
): Promise<TextMatches> {
  const alternativesByWord = await Promise.all(
    words.map(word => loadAlternatives(executor, word)),
  );
  const correctedTexts = [
    correctToyNumber(words.join('')),
    ...combineAlternatives(alternativesByWord),
  ].filter(text => text !== words.join(' '));

  for (const correctedText of correctedTexts) {
    const query = parseSearchText(correctedText);
    const matches = await findByQuery(executor, query, page);
    if (matches.totalCount > 0) {
      return { ...matches, correctedText };
    }
  }
  return NO_MATCHES;
}

/** Returns the terms that resemble an unknown `word`, or else `word` alone. */
async function loadAlternatives(
  executor: SqlExecutor,
  word: string,
): Promise<string[]> {
  if (!isCorrectable(word) || (await hasTermWithPrefix(executor, word))) {
    return [word];
  }
  return rankSimilarTerms(word, await loadCandidateTerms(executor, word));
}
