import type { Answer, Answers, Tell } from './superCheck';

export interface QuestionState {
  step: Tell;
  answers: Partial<Answers>;
  /** The step that follows an answer. */
  nextStep: 'tires' | 'result';
}

export type FlowState = QuestionState | { step: 'result'; answers: Answers };

/** Returns the first step, with any `answers` given so far. */
export function openFirstStep(answers: Partial<Answers> = {}): QuestionState {
  return { step: 'paint', answers, nextStep: 'tires' };
}

/** Returns from a result to `tell`. Tires that are settled are not asked again. */
export function reopenStep(tell: Tell, answers: Answers): QuestionState {
  return tell === 'paint' && answers.tires === 'unsure'
    ? openFirstStep(answers)
    : { step: tell, answers, nextStep: 'result' };
}

export function applyAnswer(state: QuestionState, answer: Answer): FlowState {
  const answers = { ...state.answers, [state.step]: answer };
  const { paint, tires } = answers;
  return state.nextStep === 'result' && paint && tires
    ? { step: 'result', answers: { paint, tires } }
    : { step: 'tires', answers, nextStep: 'result' };
}
