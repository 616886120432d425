import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { colors } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import type { Release } from '../../domain/catalog';
import type { Condition } from '../../domain/sale';
import {
  decideSuperResult,
  isOnSuperList,
  type SuperResult,
} from '../../domain/superCheck';
import {
  applyAnswer,
  openFirstStep,
  reopenStep,
  type FlowState,
} from '../../domain/superCheckFlow';
import {
  useIsSuperListIncomplete,
  useSaveSuperCheck,
  useSuperVersions,
} from '../../hooks/useSuperCheck';
import { PAINTS } from '../artwork/paints';
import { ScrollContent } from '../common/ScrollContent';
import { Skeleton } from '../common/Skeleton';
import { StackScreen } from '../common/StackScreen';
import { QuestionStep } from './QuestionStep';
import { ResultStep } from './ResultStep';

const TITLE = 'Super Check';

const GLOW_COLORS: Record<SuperResult, string> = {
  yes: PAINTS.red.base,
  no: PAINTS.gray.base,
  cantTell: colors.accentGlow,
};

interface SuperCheckFlowProps {
  release: Release;
  initialCondition?: Condition;
}

/** The two questions and the result. Only reaching a result stores the answers. */
export function SuperCheckFlow({
  release,
  initialCondition = 'carded',
}: SuperCheckFlowProps): ReactElement {
  const { haptics } = useServices();
  const { data: versions } = useSuperVersions(release);
  const isListIncomplete = useIsSuperListIncomplete(release.year);
  const saveMutation = useSaveSuperCheck(release.id);
  const [state, setState] = useState<FlowState>(openFirstStep);
  const [condition, setCondition] = useState(initialCondition);
  const isOnList = isOnSuperList(release);
  const isSecondStep = state.step === 'tires';

  // Covers the header's button, Android Back and the iOS swipe.
  usePreventRemove(isSecondStep, () => setState(openFirstStep(state.answers)));

  function advanceFlow(nextState: FlowState): void {
    setState(nextState);
    if (nextState.step === 'result') {
      saveMutation.mutate(nextState.answers);
      if (decideSuperResult(isOnList, nextState.answers) === 'yes') {
        haptics.playFeedback('success');
      }
    }
  }

  if (versions === undefined) {
    return (
      <StackScreen title={TITLE} dismissButton="close">
        <ScrollContent>
          <Skeleton label="Loading the list" blockHeight={140} blockCount={3} />
        </ScrollContent>
      </StackScreen>
    );
  }
  if (state.step === 'result') {
    const { answers } = state;
    const result = decideSuperResult(isOnList, answers);
    return (
      <StackScreen
        title={TITLE}
        dismissButton="close"
        glowColor={GLOW_COLORS[result]}
      >
        <ResultStep
          release={release}
          condition={condition}
          versions={versions}
          isListIncomplete={isListIncomplete}
          answers={answers}
          result={result}
          hasSaveFailed={saveMutation.isError}
          onRetrySave={() => saveMutation.mutate(answers)}
          onRecheck={tell => setState(reopenStep(tell, answers))}
        />
      </StackScreen>
    );
  }
  return (
    <StackScreen title={TITLE} dismissButton={isSecondStep ? 'back' : 'close'}>
      <QuestionStep
        tell={state.step}
        year={release.year}
        versions={versions}
        selectedAnswer={state.answers[state.step]}
        onAnswer={answer => advanceFlow(applyAnswer(state, answer))}
        condition={condition}
        onChangeCondition={setCondition}
      />
    </StackScreen>
  );
}
