import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Release } from '../../domain/catalog';
import { FIRST_SUPER_YEAR } from '../../domain/chaseLists';
import {
  isOnSuperList,
  TELLS,
  type Answers,
  type Tell,
} from '../../domain/superCheck';
import { getTellListing } from '../../domain/superListing';
import type { SuperVersions } from '../../domain/superVersions';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { ANSWER_ICONS, ANSWER_LABELS } from './resultText';
import { TELL_GUIDES } from './tellGuides';

interface EvidenceCardProps {
  release: Release;
  versions: SuperVersions | null;
  answers: Answers;
  onRecheck: (tell: Tell) => void;
}

function getTellTitle(tell: Tell, versions: SuperVersions | null): string {
  const { name, feature } = TELL_GUIDES[tell];
  return getTellListing(tell, versions)?.isException
    ? `${name} like the Super's`
    : feature;
}

/** The three inputs of the rule. Pressing a tell returns to its step. */
export function EvidenceCard({
  release,
  versions,
  answers,
  onRecheck,
}: EvidenceCardProps): ReactElement {
  const listAnswer = isOnSuperList(release) ? 'yes' : 'no';
  return (
    <ListCard>
      <View style={styles.listRow}>
        <ListRow
          title={
            release.year < FIRST_SUPER_YEAR
              ? 'On a Super list'
              : `On the ${release.year} Super list`
          }
          value={ANSWER_LABELS[listAnswer]}
          {...ANSWER_ICONS[listAnswer]}
        />
      </View>
      {TELLS.map(tell => (
        <ListRow
          key={tell}
          title={getTellTitle(tell, versions)}
          value={ANSWER_LABELS[answers[tell]]}
          onPress={() => onRecheck(tell)}
          {...ANSWER_ICONS[answers[tell]]}
        />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  // Aligns this row's value with those of the rows that end in a chevron.
  listRow: { paddingRight: 30 },
});
