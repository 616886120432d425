import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Release } from '../../domain/catalog';
import type { Condition } from '../../domain/sale';
import { listCaveats } from '../../domain/superCaveats';
import {
  isOnSuperList,
  type Answers,
  type SuperResult,
  type Tell,
} from '../../domain/superCheck';
import {
  listOpenTells,
  suggestOtherVersions,
  type SuperVersions,
} from '../../domain/superVersions';
import { joinParts } from '../../domain/text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { BaseCodeCard } from '../baseCode/BaseCodeCard';
import { Notice } from '../common/Notice';
import { ScrollContent } from '../common/ScrollContent';
import { SectionHeader } from '../common/SectionHeader';
import { PriceRanges } from '../prices/PriceRanges';
import { CaveatList } from './CaveatList';
import { EvidenceCard } from './EvidenceCard';
import { ListEntry } from './ListEntry';
import { RecheckAdvice } from './RecheckAdvice';
import { ResultActions } from './ResultActions';
import { ResultHeader } from './ResultHeader';
import { describeReason, RESULT_TITLES } from './resultText';
import { VersionComparison } from './VersionComparison';

const SUPER_MATCH_NOTE = 'But your answers match its Super.';

const SUPER_POSSIBLE_NOTE = 'But your car could still be its Super.';

const SAVE_ERROR_TITLE = "Couldn't save this check";

interface ResultStepProps {
  release: Release;
  condition: Condition;
  versions: SuperVersions | null;
  isListIncomplete: boolean;
  answers: Answers;
  result: SuperResult;
  hasSaveFailed: boolean;
  onRetrySave: () => void;
  onRecheck: (tell: Tell) => void;
}

export function ResultStep({
  release,
  condition,
  versions,
  isListIncomplete,
  answers,
  result,
  hasSaveFailed,
  onRetrySave,
  onRecheck,
}: ResultStepProps): ReactElement {
  const navigation = useNavigation();
  const openTells = listOpenTells(release, answers, versions);
  const otherVersions = suggestOtherVersions(release, answers, versions);
  const reason = joinParts(
    [
      describeReason(release, answers, isListIncomplete),
      otherVersions.some(isOnSuperList) ? SUPER_MATCH_NOTE : null,
      result === 'no' && openTells.length > 0 ? SUPER_POSSIBLE_NOTE : null,
    ],
    ' ',
  );

  // The error notice interrupts the announcement, so a failure repeats it.
  const summary = `${RESULT_TITLES[result]}. ${reason}`;
  useAnnouncement(hasSaveFailed ? `${summary} ${SAVE_ERROR_TITLE}.` : summary);

  /** Opens the Verdict of `version` without using an identification. */
  function openVersion(version: Release): void {
    navigation.dispatch(
      StackActions.push('Verdict', { releaseId: version.id, condition }),
    );
  }

  return (
    <>
      <ScrollContent>
        <ResultHeader release={release} result={result} reason={reason} />
        {hasSaveFailed && (
          <Notice
            tone="error"
            title={SAVE_ERROR_TITLE}
            message="It will be gone when you leave."
            action={{ label: 'Save again', onPress: onRetrySave }}
          />
        )}
        {openTells.map(tell => (
          <RecheckAdvice key={tell} tell={tell} versions={versions} />
        ))}
        <EvidenceCard
          release={release}
          versions={versions}
          answers={answers}
          onRecheck={onRecheck}
        />
        {otherVersions.length > 0 ? (
          <VersionComparison
            checkedRelease={release}
            otherVersions={otherVersions}
            onOpenVersion={openVersion}
          />
        ) : (
          <ListEntry release={release} versions={versions} />
        )}
        {result === 'yes' && (
          <>
            <SectionHeader title="Sold prices" />
            <PriceRanges releaseId={release.id} />
          </>
        )}
        <CaveatList caveats={listCaveats(release, answers, isListIncomplete)} />
        {isOnSuperList(release) && <BaseCodeCard release={release} />}
      </ScrollContent>
      <ResultActions
        release={release}
        condition={condition}
        result={result}
        openTell={openTells[0]}
        otherVersion={otherVersions[0]}
        onRecheck={onRecheck}
        onOpenVersion={openVersion}
      />
    </>
  );
}
