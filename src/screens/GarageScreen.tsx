import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScrollContent } from '../components/common/ScrollContent';
import { SearchField } from '../components/common/SearchField';
import { Skeleton } from '../components/common/Skeleton';
import { TabScreen } from '../components/common/TabScreen';
import {
  EmptyGarage,
  GarageReadError,
  NoMatchingCars,
} from '../components/garage/GarageEmptyStates';
import { GarageHeaderActions } from '../components/garage/GarageHeaderActions';
import { GarageList } from '../components/garage/GarageList';
import { LockedValueCard } from '../components/garage/LockedValueCard';
import { SortBar } from '../components/garage/SortBar';
import { ValueCard } from '../components/garage/ValueCard';
import { spacing } from '../constants/theme';
import { listSorts, type GaragePage, type GarageSort } from '../domain/garage';
import { formatCount } from '../domain/text';
import { useIsPro } from '../hooks/useEntitlement';
import { useGarageList } from '../hooks/useGarageList';

const DEFAULT_SORT = 'newest';

export function GarageScreen(): ReactElement {
  const isPro = useIsPro();
  const [filterText, setFilterText] = useState('');
  const [selectedSort, setSelectedSort] = useState<GarageSort>(DEFAULT_SORT);
  const sorts = listSorts(isPro);
  const sort = sorts.includes(selectedSort) ? selectedSort : DEFAULT_SORT;
  const request = { filterText, sort };
  const list = useGarageList(request);
  const hasCars = Boolean(list.data?.totalCarCount);

  function loadNextPage(): void {
    if (list.hasNextPage) {
      list.fetchNextPage({ cancelRefetch: false });
    }
  }

  function renderListHeader(results: GaragePage): ReactElement {
    const isFiltered = filterText.trim() !== '';
    const total = formatCount(results.totalCarCount, 'car');
    const matching = results.matchingCarCount.toLocaleString('en-US');
    return (
      <>
        {/* The totals are those of the whole garage, so a filter hides them. */}
        {!isFiltered && (isPro ? <ValueCard /> : <LockedValueCard />)}
        <SortBar
          title={isFiltered ? `${matching} of ${total}` : total}
          sorts={sorts}
          sort={sort}
          onChange={setSelectedSort}
        />
      </>
    );
  }

  function renderContent(): ReactElement {
    if (list.isError) {
      return <GarageReadError onRetry={list.refetch} />;
    }
    if (!list.data) {
      return (
        <ScrollContent>
          <Skeleton label="Loading garage" blockHeight={100} blockCount={4} />
        </ScrollContent>
      );
    }
    if (!hasCars) {
      return <EmptyGarage />;
    }
    if (list.data.matchingCarCount === 0) {
      return <NoMatchingCars onClearFilter={() => setFilterText('')} />;
    }
    return (
      <GarageList
        // Remounts when the filter shortens the list, as `SearchResultList` does.
        // A deletion leaves this difference, and so the scroll offset, unchanged.
        key={list.data.totalCarCount - list.data.matchingCarCount}
        request={request}
        entries={list.data.entries}
        showsWorth={isPro}
        header={renderListHeader(list.data)}
        onEndReached={loadNextPage}
      />
    );
  }

  return (
    <TabScreen
      title="Garage"
      headerActions={<GarageHeaderActions canExport={hasCars} />}
    >
      {hasCars && (
        <View style={styles.filter}>
          <SearchField
            label="Filter your garage"
            placeholder="Find a car you own"
            value={filterText}
            onChangeText={setFilterText}
          />
        </View>
      )}
      {renderContent()}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
});
