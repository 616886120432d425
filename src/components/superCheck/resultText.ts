import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import CircleX from 'lucide-react-native/icons/circle-x';

import type { ColorName } from '../../constants/theme';
import type { Release } from '../../domain/catalog';
import { FIRST_SUPER_YEAR } from '../../domain/chaseLists';
import {
  isOnSuperList,
  type Answer,
  type Answers,
  type SuperResult,
} from '../../domain/superCheck';
import { joinParts } from '../../domain/text';

export const RESULT_TITLES: Record<SuperResult, string> = {
  yes: "It's a Super",
  no: 'Not a Super',
  cantTell: "Can't tell yet",
};

export const ANSWER_LABELS: Record<Answer, string> = {
  yes: 'Yes',
  no: 'No',
  unsure: 'Unsure',
};

export const ANSWER_ICONS: Record<
  Answer,
  { icon: LucideIcon; iconColor: ColorName }
> = {
  yes: { icon: CircleCheck, iconColor: 'positive' },
  no: { icon: CircleX, iconColor: 'textSecondary' },
  unsure: { icon: CircleQuestionMark, iconColor: 'accent' },
};

/** Indexed by the paint answer, then by the tires answer. */
const TELL_REASONS: Record<Answer, Record<Answer, string>> = {
  yes: {
    yes: 'Both tells match the official list.',
    no: "The tires don't match the Super's.",
    unsure: 'The paint matches. Tires will settle it.',
  },
  no: {
    yes: "The paint doesn't match the Super's.",
    no: "The paint and tires don't match the Super's.",
    unsure: "The paint doesn't match the Super's.",
  },
  unsure: {
    yes: 'The tires match. The paint will settle it.',
    no: "The tires don't match the Super's.",
    unsure: 'Paint and tires are both still open.',
  },
};

/** Returns the one-line reason for the result of `answers` on `release`. */
export function describeReason(
  release: Release,
  { paint, tires }: Answers,
  isListIncomplete: boolean,
): string {
  if (isOnSuperList(release)) {
    return TELL_REASONS[paint][tires];
  }
  if (release.year < FIRST_SUPER_YEAR) {
    return `There were no Supers before ${FIRST_SUPER_YEAR}.`;
  }
  const qualifier = isListIncomplete ? ' so far' : '';
  return `This release isn't on the ${release.year} Super list${qualifier}.`;
}

/** Returns the caption of the row that shows `release` on a result. */
export function describeVersion(release: Release): string {
  return isOnSuperList(release)
    ? `Official ${release.year} list entry`
    : joinParts([release.year, release.color]);
}
