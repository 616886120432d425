import type { Release } from './catalog';

/** The physical tells, in the order of the steps. */
export const TELLS = ['paint', 'tires'] as const;

export type Tell = (typeof TELLS)[number];

export const ANSWERS = ['yes', 'no', 'unsure'] as const;

export type Answer = (typeof ANSWERS)[number];

export type Answers = Record<Tell, Answer>;

export type SuperResult = 'yes' | 'no' | 'cantTell';

/** A finished check. Its result is derived, so it follows catalog updates. */
export interface SuperCheck extends Answers {
  /** Milliseconds since the epoch. */
  checkedAt: number;
}

/** The answers that apply to a car that nobody has inspected. */
export const UNCHECKED_ANSWERS: Answers = { paint: 'unsure', tires: 'unsure' };

export function isOnSuperList(release: Release): boolean {
  return release.chaseKind === 'STH';
}

/** The Super rule, which is the only source of the result "yes". */
export function decideSuperResult(
  isOnList: boolean,
  { paint, tires }: Answers,
): SuperResult {
  if (!isOnList || paint === 'no' || tires === 'no') {
    return 'no';
  }
  return paint === 'yes' && tires === 'yes' ? 'yes' : 'cantTell';
}

/** Returns the tells whose answer is `answer`, in the order of the steps. */
export function filterTells(answers: Answers, answer: Answer): Tell[] {
  return TELLS.filter(tell => answers[tell] === answer);
}
