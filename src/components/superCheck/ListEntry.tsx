import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';

import type { Release } from '../../domain/catalog';
import { FIRST_SUPER_YEAR } from '../../domain/chaseLists';
import { isOnSuperList } from '../../domain/superCheck';
import type { SuperVersions } from '../../domain/superVersions';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { ReleaseRow } from '../release/ReleaseRow';
import { describeVersion } from './resultText';

interface ListEntryProps {
  release: Release;
  versions: SuperVersions | null;
}

function describeMissingEntry({
  release: { year },
  versions,
}: ListEntryProps): string {
  if (versions) {
    const name = versions.superRelease.toyNumber ?? 'another release';
    return `This casting's ${year} Super is ${name}.`;
  }
  return year < FIRST_SUPER_YEAR
    ? `There is no Super list for ${year}.`
    : `The ${year} list has no Super of this casting.`;
}

/** The Super list entry of `release`, or a statement that it has none. */
export function ListEntry(props: ListEntryProps): ReactElement {
  const { release } = props;
  if (isOnSuperList(release)) {
    return <ReleaseRow release={release} caption={describeVersion(release)} />;
  }
  return (
    <ListCard>
      <ListRow
        icon={BookOpen}
        iconColor="textSecondary"
        title="No official list entry"
        description={describeMissingEntry(props)}
      />
    </ListCard>
  );
}
