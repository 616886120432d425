import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { colors, spacing } from '../../constants/theme';
import type { Release } from '../../domain/catalog';
import { compareReleases } from '../../domain/comparison';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ScrollContent } from '../common/ScrollContent';
import { useReleaseBadges } from '../release/releaseBadges';
import { ReleaseImage } from '../release/ReleaseImage';
import { ReleaseTags } from '../release/ReleaseTags';
import { AttributeRow } from './AttributeRow';
import { columnStyles } from './columnStyles';

const MIN_COLUMN_WIDTH = 112;

/** Leaves a column partly visible on a phone, which shows that the table scrolls. */
const SCROLLING_COLUMN_WIDTH = 136;

interface ComparisonTableProps {
  releases: Release[];
  onOpen: (releaseId: string) => void;
}

export function ComparisonTable({
  releases,
  onOpen,
}: ComparisonTableProps): ReactElement {
  const width = computeTableWidth(useSafeAreaFrame().width, releases.length);
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event => {
    scrollOffset.set(event.contentOffset.x);
  });

  return (
    <Animated.ScrollView horizontal bounces={false} onScroll={handleScroll}>
      <View style={{ width }}>
        <ScrollContent>
          <View style={columnStyles.row}>
            {releases.map(release => (
              <ColumnHeader key={release.id} release={release} />
            ))}
          </View>
          {compareReleases(releases).map(attribute => (
            <AttributeRow
              key={attribute.label}
              attribute={attribute}
              columnNames={releases.map(getColumnName)}
              scrollOffset={scrollOffset}
            />
          ))}
        </ScrollContent>
        <View style={[columnStyles.row, styles.actions]}>
          {releases.map(release => (
            <Button
              key={release.id}
              variant="secondary"
              label={`Open ${getColumnName(release)}`}
              onPress={() => onOpen(release.id)}
              style={[columnStyles.column, styles.button]}
            />
          ))}
        </View>
      </View>
    </Animated.ScrollView>
  );
}

function ColumnHeader({ release }: { release: Release }): ReactElement {
  const badges = useReleaseBadges(release);
  return (
    <View accessible style={[columnStyles.column, styles.header]}>
      <ReleaseImage release={release} style={styles.image} />
      <AppText variant="bodyStrong">{release.castingName}</AppText>
      <ReleaseTags toyNumber={release.toyNumber} badges={badges} />
    </View>
  );
}

function getColumnName(release: Release): string {
  return release.toyNumber ?? String(release.year);
}

function computeTableWidth(screenWidth: number, columnCount: number): number {
  const padding = 2 * spacing.screen;
  return columnCount * MIN_COLUMN_WIDTH + padding <= screenWidth
    ? screenWidth
    : columnCount * SCROLLING_COLUMN_WIDTH + padding;
}

const styles = StyleSheet.create({
  header: { gap: 2 },
  image: { width: '100%', aspectRatio: 3 / 2, marginBottom: spacing.xs },
  actions: {
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  button: { paddingHorizontal: spacing.xs },
});
