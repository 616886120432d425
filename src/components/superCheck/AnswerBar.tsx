import Check from 'lucide-react-native/icons/check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactElement } from 'react';

import { ANSWERS, type Answer } from '../../domain/superCheck';
import { ActionBar } from '../common/ActionBar';
import { ANSWER_LABELS } from './resultText';

/** Both steps share the buttons, so a double tap would answer both questions. */
export const DOUBLE_TAP_INTERVAL_MS = 300;

const BUTTON_ICONS = { yes: Check, no: X, unsure: CircleQuestionMark };

interface AnswerBarProps {
  /** The answer given before the user returned to this step. */
  selectedAnswer?: Answer;
  onAnswer: (answer: Answer) => void;
}

export function AnswerBar({
  selectedAnswer,
  onAnswer,
}: AnswerBarProps): ReactElement {
  const [isDisabled, setIsDisabled] = useState(false);
  useEffect(() => {
    if (isDisabled) {
      const timer = setTimeout(
        () => setIsDisabled(false),
        DOUBLE_TAP_INTERVAL_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [isDisabled]);

  return (
    <ActionBar
      actions={ANSWERS.map(answer => ({
        label: ANSWER_LABELS[answer],
        icon: BUTTON_ICONS[answer],
        variant: answer === selectedAnswer ? 'primary' : 'secondary',
        isDisabled,
        onPress() {
          setIsDisabled(true);
          onAnswer(answer);
        },
      }))}
    />
  );
}
