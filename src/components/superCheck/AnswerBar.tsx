import Check from 'lucide-react-native/icons/check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { ANSWERS, type Answer, type Tell } from '../../domain/superCheck';
import { ANSWER_LABELS } from './resultText';
import { StepActionBar } from './StepActionBar';

const BUTTON_ICONS = { yes: Check, no: X, unsure: CircleQuestionMark };

interface AnswerBarProps {
  tell: Tell;
  /** The answer given before the user returned to this step. */
  selectedAnswer?: Answer;
  onAnswer: (answer: Answer) => void;
}

export function AnswerBar({
  tell,
  selectedAnswer,
  onAnswer,
}: AnswerBarProps): ReactElement {
  return (
    <StepActionBar
      step={tell}
      actions={ANSWERS.map(answer => ({
        label: ANSWER_LABELS[answer],
        icon: BUTTON_ICONS[answer],
        variant: answer === selectedAnswer ? 'primary' : 'secondary',
        onPress: () => onAnswer(answer),
      }))}
    />
  );
}
