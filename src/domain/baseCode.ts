/** The year letters that the catalog's codes confirm, from `FIRST_CODE_YEAR`. */
const YEAR_LETTERS = 'ABCDEFGHJKLMNPRSTUV';

const FIRST_CODE_YEAR = 2008;

const MAX_WEEK = 53;

/** A year letter, a week, and a factory suffix that starts with a letter. */
const BASE_CODE_PATTERN = /^([A-Z])(\d{2})(?:[A-Z][A-Z\d]*)?$/;

export interface BaseCode {
  /** The year letter and the week, without a factory suffix: "S21". */
  code: string;
  week: number;
  /** Null for a letter outside `YEAR_LETTERS`. */
  year: number | null;
}

/** No status implies a counterfeit: the catalog's codes are incomplete. */
export type BaseCodeStatus = 'known' | 'unknown' | 'noRecordedCodes';

function normalizeInput(text: string): string {
  return text.toUpperCase().replace(/[^A-Z\d]/g, '');
}

/** Parses `text` in any case and spacing. Returns null if it is no base code. */
export function parseBaseCode(text: string): BaseCode | null {
  const [, letter, digits] = BASE_CODE_PATTERN.exec(normalizeInput(text)) ?? [];
  const week = Number(digits);
  if (!letter || week < 1 || week > MAX_WEEK) {
    return null;
  }
  const yearIndex = YEAR_LETTERS.indexOf(letter);
  return {
    code: letter + digits,
    week,
    year: yearIndex < 0 ? null : FIRST_CODE_YEAR + yearIndex,
  };
}

/** Tells whether `text` is empty or only the start of a base code. */
export function isPartialBaseCode(text: string): boolean {
  return /^([A-Z]\d?)?$/.test(normalizeInput(text));
}

export function getBaseCodeStatus(
  { code }: BaseCode,
  knownCodes: string[],
): BaseCodeStatus {
  if (knownCodes.length === 0) {
    return 'noRecordedCodes';
  }
  return knownCodes.some(knownCode => parseBaseCode(knownCode)?.code === code)
    ? 'known'
    : 'unknown';
}
