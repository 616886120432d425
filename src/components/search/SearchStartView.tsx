import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { Release } from '../../domain/catalog';
import { selectLatestSupers } from '../../domain/chaseLists';
import type { CompareSelection } from '../../hooks/useCompareSelection';
import { useIsPro } from '../../hooks/useEntitlement';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useChaseReleases } from '../../hooks/useReleases';
import { useRecentReleases } from '../../hooks/useSearch';
import { Chip } from '../common/Chip';
import { ScrollContent } from '../common/ScrollContent';
import { SectionHeader } from '../common/SectionHeader';
import { Skeleton } from '../common/Skeleton';
import { RELEASE_ROW_HEIGHT } from '../release/ReleaseRow';
import { CatalogReadError } from './CatalogReadError';
import { QuotaHint } from './QuotaHint';
import { SelectableReleaseRow } from './SelectableReleaseRow';

const EXAMPLE_TEXTS = ["'67 Camaro", 'Skyline', 'HKL08'];

interface SearchStartViewProps {
  selection: CompareSelection;
  onSearch: (text: string) => void;
  onOpen: (releaseId: string) => void;
}

interface ReleaseSectionProps extends Omit<SearchStartViewProps, 'onSearch'> {
  title: string;
  /** What opening a release costs a free user. */
  costLabel: string;
  releases: Release[];
}

/** The view before a search: recent releases or examples, then the newest Supers. */
export function SearchStartView({
  selection,
  onSearch,
  onOpen,
}: SearchStartViewProps): ReactElement {
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const currentYear = new Date().getFullYear();
  const recentQuery = useRecentReleases();
  const chaseQuery = useChaseReleases(currentYear - 1, currentYear);
  const supers = selectLatestSupers(chaseQuery.data ?? []);

  if (recentQuery.isError || chaseQuery.isError) {
    return <CatalogReadError />;
  }
  if (recentQuery.isPending || chaseQuery.isPending) {
    return (
      <ScrollContent>
        <Skeleton
          label="Loading releases"
          blockHeight={RELEASE_ROW_HEIGHT}
          blockCount={4}
        />
      </ScrollContent>
    );
  }
  return (
    <ScrollContent>
      {recentQuery.data?.length ? (
        <>
          <QuotaHint freeActivity="Browsing" />
          <ReleaseSection
            title="Recent"
            costLabel="Free to reopen for 24 hours"
            releases={recentQuery.data}
            selection={selection}
            onOpen={onOpen}
          />
        </>
      ) : (
        <View style={styles.section}>
          <SectionHeader title="Try a search" />
          <View style={styles.examples}>
            {EXAMPLE_TEXTS.map(text => (
              <Chip
                key={text}
                label={text}
                accessibilityLabel={`Search for ${text}`}
                leadingIcon={isCompact ? undefined : Search}
                onPress={() => onSearch(text)}
              />
            ))}
          </View>
        </View>
      )}
      {supers[0] && (
        <ReleaseSection
          title={`${supers[0].year} Super list`}
          costLabel="Free to open"
          releases={supers}
          selection={selection}
          onOpen={releaseId => navigation.navigate('Verdict', { releaseId })}
        />
      )}
    </ScrollContent>
  );
}

function ReleaseSection({
  title,
  costLabel,
  releases,
  ...rowProps
}: ReleaseSectionProps): ReactElement {
  const isPro = useIsPro();
  return (
    <View style={styles.section}>
      <SectionHeader title={title} detail={isPro ? undefined : costLabel} />
      {releases.map(release => (
        <SelectableReleaseRow
          key={release.id}
          release={release}
          {...rowProps}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  examples: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
