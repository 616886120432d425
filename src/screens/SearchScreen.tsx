import Columns3 from 'lucide-react-native/icons/columns-3';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import {
  KeyboardAvoidingView,
  StyleSheet,
  View,
  type TextInput,
} from 'react-native';

import { Chip } from '../components/common/Chip';
import { SearchField } from '../components/common/SearchField';
import { TabScreen } from '../components/common/TabScreen';
import { SelectionBar } from '../components/compare/SelectionBar';
import { CatalogReadError } from '../components/search/CatalogReadError';
import { FilterBar } from '../components/search/FilterBar';
import { NoResults } from '../components/search/NoResults';
import { SearchResultList } from '../components/search/SearchResultList';
import { SearchStartView } from '../components/search/SearchStartView';
import { spacing } from '../constants/theme';
import type { SearchRequest } from '../domain/searchFilters';
import { useCompareSelection } from '../hooks/useCompareSelection';
import { useIdentifyRelease } from '../hooks/useQuota';
import { useSearchResults } from '../hooks/useSearch';
import type { TabRouteProps } from '../navigation/routes';

export function SearchScreen({
  navigation,
  route,
}: TabRouteProps<'Search'>): ReactElement {
  const [request, setRequest] = useState<SearchRequest>({
    text: '',
    filters: {},
  });
  const search = useSearchResults(request);
  const identifyRelease = useIdentifyRelease('search');
  const selection = useCompareSelection();
  const { selectedReleases, cancelSelection } = selection;
  const searchFieldRef = useRef<TextInput>(null);

  const routeFilters = route.params?.filters;
  useEffect(() => {
    if (routeFilters) {
      setRequest({ text: '', filters: routeFilters });
      cancelSelection();
      if (!routeFilters.casting) {
        searchFieldRef.current?.focus();
      }
      // Clearing the parameter lets the same filters arrive again.
      navigation.setParams({ filters: undefined });
    }
  }, [cancelSelection, navigation, routeFilters]);

  function updateRequest(changes: Partial<SearchRequest>): void {
    setRequest(current => ({ ...current, ...changes }));
  }

  function loadNextPage(): void {
    if (search.hasNextPage) {
      search.fetchNextPage({ cancelRefetch: false });
    }
  }

  function renderContent(): ReactElement {
    if (search.isError) {
      return <CatalogReadError />;
    }
    if (!search.data) {
      return (
        <SearchStartView
          selection={selection}
          onSearch={text => updateRequest({ text })}
          onOpen={identifyRelease}
        />
      );
    }
    if (search.data.totalCount === 0) {
      return <NoResults request={request} onChange={updateRequest} />;
    }
    return (
      <SearchResultList
        request={request}
        results={search.data}
        selection={selection}
        onOpen={identifyRelease}
        onEndReached={loadNextPage}
      />
    );
  }

  const headerAction = selectedReleases ? (
    <Chip label="Cancel" onPress={cancelSelection} />
  ) : (
    <Chip
      label="Compare"
      leadingIcon={Columns3}
      onPress={selection.startSelection}
    />
  );

  return (
    <TabScreen title="Search" headerActions={headerAction}>
      <View style={styles.controls}>
        <SearchField
          ref={searchFieldRef}
          label="Search the catalog"
          placeholder="Toy number or casting name"
          value={request.text}
          onChangeText={text => updateRequest({ text })}
        />
        <FilterBar
          filters={request.filters}
          resultCount={search.data?.totalCount}
          onChange={filters => updateRequest({ filters })}
        />
      </View>
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        {renderContent()}
      </KeyboardAvoidingView>
      {selectedReleases && (
        <SelectionBar
          releases={selectedReleases}
          onRemove={selection.toggleRelease}
        />
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.sm,
  },
  body: { flex: 1 },
});
