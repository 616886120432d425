import { distance } from 'fastest-levenshtein';

import type { Release } from './catalog';
import {
  expandRect,
  getBoundingRect,
  hasOverlap,
  measureCenterDistance,
  type Rect,
} from './geometry';
import { buildMatchKey, type ChaseName, type PegIndex } from './pegIndex';
import type { RecognizedLine } from './recognizedText';

/** A toy number, optionally joined to a suffix whose hyphen was not read. */
const TOY_NUMBER_PATTERN = /\b[A-Z0-9]{5}(?=(?:[A-Z0-9]{4,5})?\b)/gi;

/** A name tolerates one misread character in this many. */
const CHARACTERS_PER_EDIT = 6;

/** A shorter name occurs inside unrelated text, so it must fill its line. */
const MIN_EMBEDDED_NAME_LENGTH = 9;

/** A card back prints its name within this many toy number widths of the number. */
const SAME_CARD_DISTANCE_FACTOR = 3;

/** The logo on every card is two edits from the casting name "Hot Wheengs". */
const BRAND_KEY = buildMatchKey('Hot Wheels');

export interface PegMatch {
  release: Release;
  /** Only a toy number proves the release. A name also fits regular versions. */
  evidence: 'toyNumber' | 'castingName';
  /** In pixels of the photo. */
  frame: Rect;
}

interface KeyedText {
  key: string;
  frame: Rect;
}

type NameReading = ChaseName & { frame: Rect };

/** Finds the chase releases among the `lines` of one photo. */
export function matchPegLines(
  index: PegIndex,
  lines: RecognizedLine[],
): PegMatch[] {
  const texts = lines.map(({ text, frame }) => ({
    key: buildMatchKey(text),
    frame,
  }));
  const numbers = lines.flatMap(findToyNumbers);
  let names = findChaseNames(index, texts);

  const matches: PegMatch[] = [];
  for (const number of numbers) {
    const release = index.chaseReleasesByNumber.get(number.key);
    const sameCardName = findSameCardName(index, number, names);
    names = names.filter(name => name !== sameCardName);
    if (release && (sameCardName || !isLikelyMisread(index, number, texts))) {
      matches.push({ release, evidence: 'toyNumber', frame: number.frame });
    }
  }
  for (const { release, frame } of names) {
    matches.push({ release, evidence: 'castingName', frame });
  }
  return matches;
}

function findToyNumbers({ text, frame }: RecognizedLine): KeyedText[] {
  return (text.match(TOY_NUMBER_PATTERN) ?? []).map(toyNumber => ({
    key: buildMatchKey(toyNumber),
    frame,
  }));
}

/** Finds the names on one line and those that continue on the next line. */
function findChaseNames(index: PegIndex, texts: KeyedText[]): NameReading[] {
  const readings: NameReading[] = [];
  let unmatchedText: KeyedText | null = null;
  for (const text of texts) {
    let name = findChaseName(index, text.key);
    let { frame } = text;
    if (!name && unmatchedText && areAdjacent(unmatchedText.frame, frame)) {
      name = findChaseName(index, unmatchedText.key + text.key);
      frame = getBoundingRect(unmatchedText.frame, frame);
    }
    if (name) {
      readings.push({ ...name, frame });
    }
    unmatchedText = name ? null : text;
  }
  return readings;
}

function areAdjacent(first: Rect, second: Rect): boolean {
  const lineHeight = Math.min(first.width, first.height);
  return hasOverlap(expandRect(first, lineHeight), second);
}

/** Returns the chase name in `textKey`, unless the brand or another name is closer. */
function findChaseName(index: PegIndex, textKey: string): ChaseName | null {
  const [best] = index.chaseNames
    .filter(({ key }) => isSimilar(textKey, key) || isEmbedded(textKey, key))
    .sort((a, b) => distance(textKey, a.key) - distance(textKey, b.key));
  if (!best) {
    return null;
  }
  const editCount = distance(textKey, best.key);
  const isBrand = distance(textKey, BRAND_KEY) <= editCount;
  const hasCloserName =
    editCount > 0 &&
    [...index.regularToyNumbersByName.keys()].some(
      key => isSimilar(textKey, key) && distance(textKey, key) < editCount,
    );
  return isBrand || hasCloserName ? null : best;
}

function isSimilar(textKey: string, nameKey: string): boolean {
  const maxEditCount = Math.floor(nameKey.length / CHARACTERS_PER_EDIT);
  return (
    Math.abs(textKey.length - nameKey.length) <= maxEditCount &&
    distance(textKey, nameKey) <= maxEditCount
  );
}

function isEmbedded(textKey: string, nameKey: string): boolean {
  return (
    nameKey.length >= MIN_EMBEDDED_NAME_LENGTH && textKey.includes(nameKey)
  );
}

/** Returns those of `texts` that can be on the card of `number`, nearest first. */
function selectNearbyTexts<Text extends KeyedText>(
  number: KeyedText,
  texts: Text[],
): Text[] {
  const { frame } = number;
  const maxDistance =
    SAME_CARD_DISTANCE_FACTOR * Math.max(frame.width, frame.height);
  const measureDistance = (text: Text): number =>
    measureCenterDistance(frame, text.frame);
  return texts
    .filter(text => measureDistance(text) <= maxDistance)
    .sort((a, b) => measureDistance(a) - measureDistance(b));
}

/** Finds the name whose version, chase or regular, `number` determines. */
function findSameCardName(
  index: PegIndex,
  number: KeyedText,
  names: NameReading[],
): NameReading | undefined {
  const chaseCastingId = index.chaseReleasesByNumber.get(number.key)?.castingId;
  return selectNearbyTexts(number, names).find(
    name =>
      name.release.castingId === chaseCastingId ||
      listRegularNumberKeys(index, name.key).includes(number.key),
  );
}

/** Tells whether `number` is one character from a number of the casting named beside it. */
function isLikelyMisread(
  index: PegIndex,
  number: KeyedText,
  texts: KeyedText[],
): boolean {
  return selectNearbyTexts(number, texts)
    .flatMap(text => listRegularNumberKeys(index, text.key))
    .some(regularKey => distance(regularKey, number.key) === 1);
}

function listRegularNumberKeys(index: PegIndex, nameKey: string): string[] {
  return index.regularToyNumbersByName.get(nameKey)?.map(buildMatchKey) ?? [];
}
