import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { Release } from '../../domain/catalog';
import type { ChaseSection } from '../../domain/chaseLists';
import { ReleaseRow } from '../release/ReleaseRow';
import { ChaseSectionHeader } from './ChaseSectionHeader';

type ListItem = ChaseSection | Release;

interface ChaseYearListProps {
  sections: ChaseSection[];
}

/** One year's lists. Opening an entry uses no identification. */
export function ChaseYearList({ sections }: ChaseYearListProps): ReactElement {
  const navigation = useNavigation();
  return (
    <FlashList<ListItem>
      data={sections.flatMap(section => [section, ...section.releases])}
      keyExtractor={item => (isSection(item) ? item.kind : item.id)}
      getItemType={item => (isSection(item) ? 'section' : 'release')}
      renderItem={({ item }) => (
        <View style={styles.item}>
          {isSection(item) ? (
            <ChaseSectionHeader {...item} />
          ) : (
            <ReleaseRow
              release={item}
              caption={item.color ?? 'Color not listed yet'}
              showsSeries
              onPress={() =>
                navigation.navigate('Verdict', { releaseId: item.id })
              }
            />
          )}
        </View>
      )}
      contentContainerStyle={styles.content}
    />
  );
}

function isSection(item: ListItem): item is ChaseSection {
  return 'releases' in item;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
  item: { paddingBottom: spacing.sm },
});
