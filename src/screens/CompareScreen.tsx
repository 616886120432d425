import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScrollContent } from '../components/common/ScrollContent';
import { Skeleton } from '../components/common/Skeleton';
import { StackScreen } from '../components/common/StackScreen';
import { ComparisonTable } from '../components/compare/ComparisonTable';
import { CatalogReadError } from '../components/search/CatalogReadError';
import { QuotaHint } from '../components/search/QuotaHint';
import { spacing } from '../constants/theme';
import { useIdentifyRelease } from '../hooks/useQuota';
import { useComparedReleases } from '../hooks/useSearch';
import type { StackRouteProps } from '../navigation/routes';

export function CompareScreen({
  route,
}: StackRouteProps<'Compare'>): ReactElement {
  const releasesQuery = useComparedReleases(route.params.releaseIds);
  const identifyRelease = useIdentifyRelease('search');
  return (
    <StackScreen title="Compare">
      {releasesQuery.isPending && (
        <ScrollContent>
          <Skeleton label="Loading releases" blockHeight={96} blockCount={4} />
        </ScrollContent>
      )}
      {releasesQuery.isError && <CatalogReadError />}
      {releasesQuery.isSuccess && (
        <>
          <ComparisonTable
            releases={releasesQuery.data}
            onOpen={identifyRelease}
          />
          <View style={styles.hint}>
            <QuotaHint freeActivity="Comparing" />
          </View>
        </>
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
});
