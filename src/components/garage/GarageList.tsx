import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import type { GarageEntry, GarageRequest } from '../../domain/garage';
import { GarageRow } from './GarageRow';

/** Lets the last row scroll above a toast. */
const BOTTOM_PADDING = 84;

interface GarageListProps {
  /** A different request scrolls the list to its start. */
  request: GarageRequest;
  entries: GarageEntry[];
  showsWorth: boolean;
  header: ReactElement;
  onEndReached: () => void;
}

export function GarageList({
  request: { filterText, sort },
  entries,
  showsWorth,
  header,
  onEndReached,
}: GarageListProps): ReactElement {
  const listRef = useRef<FlashListRef<GarageEntry>>(null);
  useLayoutEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filterText, sort]);

  return (
    <FlashList
      ref={listRef}
      testID="garage-list"
      data={entries}
      keyExtractor={entry => entry.item.id}
      renderItem={({ item }) => (
        <GarageRow entry={item} showsWorth={showsWorth} />
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      // By default a new first row would be inserted above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      onScrollBeginDrag={Keyboard.dismiss}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: spacing.screen },
  content: { paddingBottom: BOTTOM_PADDING },
});
