import { useNavigation } from '@react-navigation/native';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';

import type { Release } from '../../domain/catalog';
import { formatDate } from '../../domain/dates';
import { isOnSuperList, UNCHECKED_ANSWERS } from '../../domain/superCheck';
import {
  useIsSuperListIncomplete,
  useSuperStatus,
} from '../../hooks/useSuperCheck';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { ANSWER_ICONS, describeReason } from './resultText';

const STATUS_ROWS = {
  yes: { title: 'Super: yes', ...ANSWER_ICONS.yes },
  no: { title: 'Super: no', ...ANSWER_ICONS.no },
  cantTell: { title: "Super: can't tell yet", ...ANSWER_ICONS.unsure },
};

/** The Super status of a release, which opens the Super Check. */
export function SuperStatusCard({
  release,
}: {
  release: Release;
}): ReactElement {
  const navigation = useNavigation();
  const { result, latestCheck } = useSuperStatus(release);
  const isListIncomplete = useIsSuperListIncomplete(release.year);
  const answers = latestCheck ?? UNCHECKED_ANSWERS;
  const reason = describeReason(release, answers, isListIncomplete);

  function openSuperCheck(): void {
    navigation.navigate('SuperCheck', { releaseId: release.id });
  }

  if (!latestCheck) {
    const instruction = `On the ${release.year} list. Check paint and tires.`;
    return (
      <ListCard>
        <ListRow
          {...STATUS_ROWS[result]}
          description={isOnSuperList(release) ? instruction : reason}
          onPress={openSuperCheck}
        />
      </ListCard>
    );
  }
  return (
    <ListCard>
      <ListRow
        {...STATUS_ROWS[result]}
        description={`${reason}\nChecked ${formatDate(latestCheck.checkedAt)}`}
      />
      <ListRow
        title="Check another car"
        icon={RotateCcw}
        onPress={openSuperCheck}
      />
    </ListCard>
  );
}
