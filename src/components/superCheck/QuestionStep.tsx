import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { Condition } from '../../domain/sale';
import { TELLS, type Answer, type Tell } from '../../domain/superCheck';
import { getTellListing } from '../../domain/superListing';
import type { SuperVersions } from '../../domain/superVersions';
import { joinParts } from '../../domain/text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsCompact } from '../../hooks/useIsCompact';
import { AppText } from '../common/AppText';
import { FadeInView } from '../common/FadeInView';
import { IconListItem } from '../common/IconListItem';
import { ScrollContent } from '../common/ScrollContent';
import { SegmentedControl, type Option } from '../common/SegmentedControl';
import { AnswerBar } from './AnswerBar';
import { ExceptionCard } from './ExceptionCard';
import { ListingRow } from './ListingRow';
import { describeException } from './listingText';
import { ReferencePair } from './ReferencePair';
import { ANSWER_LABELS } from './resultText';
import { StepProgress } from './StepProgress';
import { SupportingMarks } from './SupportingMarks';
import { TELL_GUIDES } from './tellGuides';

const CONDITION_OPTIONS: Option<Condition>[] = [
  { value: 'carded', label: 'Still on the card' },
  { value: 'loose', label: 'Loose' },
];

interface QuestionStepProps {
  tell: Tell;
  year: number;
  versions: SuperVersions | null;
  selectedAnswer?: Answer;
  onAnswer: (answer: Answer) => void;
  /** Selects the inspection tips. */
  condition: Condition;
  onChangeCondition: (condition: Condition) => void;
}

export function QuestionStep({
  tell,
  year,
  versions,
  selectedAnswer,
  onAnswer,
  condition,
  onChangeCondition,
}: QuestionStepProps): ReactElement {
  const isCompact = useIsCompact();
  const { name, question, tips } = TELL_GUIDES[tell];
  const listing = getTellListing(tell, versions);
  const exception = listing?.isException ? listing : null;
  const stepNumber = TELLS.indexOf(tell) + 1;
  const stepLabel = `Step ${stepNumber} of ${TELLS.length}`;
  const instruction = exception && describeException(tell, exception);
  useAnnouncement(joinParts([`${stepLabel}.`, question, instruction], ' '));

  return (
    <>
      <StepProgress stepNumber={stepNumber} />
      <ScrollContent key={tell}>
        <FadeInView style={styles.content}>
          <View style={styles.heading}>
            <View style={styles.labels}>
              <AppText variant="label" color="accent">
                {joinParts([stepLabel, name])}
              </AppText>
              {selectedAnswer && (
                <AppText variant="badge" color="textSecondary">
                  You answered {ANSWER_LABELS[selectedAnswer]}
                </AppText>
              )}
            </View>
            <AppText variant={isCompact ? 'title' : 'display'} role="heading">
              {question}
            </AppText>
          </View>
          {exception && <ExceptionCard tell={tell} listing={exception} />}
          <ReferencePair tell={tell} />
          {!exception && (
            <ListingRow tell={tell} year={year} versions={versions} />
          )}
          <SegmentedControl
            label="Your car"
            options={CONDITION_OPTIONS}
            value={condition}
            onChange={onChangeCondition}
          />
          {tips[condition].map(tip => (
            <IconListItem key={tip.text} {...tip} />
          ))}
          {tell === 'paint' && (
            <SupportingMarks year={year} condition={condition} />
          )}
        </FadeInView>
      </ScrollContent>
      <AnswerBar
        tell={tell}
        selectedAnswer={selectedAnswer}
        onAnswer={onAnswer}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  heading: { gap: spacing.xs },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
