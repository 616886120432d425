import { FlashList, type FlashListRef } from '@shopify/flash-list';
import SpellCheck from 'lucide-react-native/icons/spell-check';
import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { Release } from '../../domain/catalog';
import type { SearchRequest } from '../../domain/searchFilters';
import type { CompareSelection } from '../../hooks/useCompareSelection';
import type { SearchResults } from '../../services/searchService';
import { Notice } from '../common/Notice';
import { QuotaHint } from './QuotaHint';
import { SelectableReleaseRow } from './SelectableReleaseRow';

interface SearchResultListProps {
  /** A new request scrolls the list to its start. */
  request: SearchRequest;
  results: SearchResults;
  selection: CompareSelection;
  onOpen: (releaseId: string) => void;
  onEndReached: () => void;
}

export function SearchResultList({
  request,
  results,
  selection,
  onOpen,
  onEndReached,
}: SearchResultListProps): ReactElement {
  const listRef = useRef<FlashListRef<Release>>(null);
  useLayoutEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [request]);

  return (
    <FlashList
      // FlashList throws when a pending layout event has an index beyond
      // shortened data. Remounting discards those events.
      key={results.totalCount}
      ref={listRef}
      testID="search-results"
      data={results.releases}
      keyExtractor={release => release.id}
      renderItem={({ item }) => (
        <View style={styles.row}>
          <SelectableReleaseRow
            release={item}
            selection={selection}
            onOpen={onOpen}
          />
        </View>
      )}
      ListHeaderComponent={<ResultsHeader {...results} />}
      // By default the list would follow a row that the next results also hold.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      onScrollBeginDrag={Keyboard.dismiss}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

function ResultsHeader({
  releases: [firstRelease],
  correctedText,
  isAliasMatch,
}: SearchResults): ReactElement {
  return (
    <View style={styles.header}>
      <QuotaHint freeActivity="Browsing" />
      {correctedText !== undefined && (
        <Notice
          icon={SpellCheck}
          title="No exact match"
          message={`Showing results for “${correctedText}”.`}
        />
      )}
      {isAliasMatch && firstRelease && (
        <Notice title={`That's another name for ${firstRelease.castingName}`} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen, paddingBottom: spacing.lg },
  header: { gap: spacing.sm },
  row: { paddingTop: spacing.sm },
});
