import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type PressableProps } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import type { Release } from '../../domain/catalog';
import { joinParts } from '../../domain/text';
import { useIsCompact } from '../../hooks/useIsCompact';
import { AppText } from '../common/AppText';
import type { BadgeProps } from '../common/Badge';
import { cardStyles } from '../common/Card';
import { Touchable } from '../common/Touchable';
import { useReleaseBadges } from './releaseBadges';
import { ReleaseImage } from './ReleaseImage';
import { ReleaseTags } from './ReleaseTags';

export const RELEASE_ROW_HEIGHT = 94;

interface ReleaseRowProps extends Omit<PressableProps, 'style' | 'children'> {
  release: Release;
  /** Replaces the year and color below the name. */
  caption?: string;
  /** Adds the series, which tells apart the releases of one casting and year. */
  showsSeries?: boolean;
  /** Replaces the result of `useReleaseBadges`. */
  badges?: BadgeProps[];
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  isHighlighted?: boolean;
}

/** A release as a card, which is pressable when it has `onPress`. */
export function ReleaseRow({
  release,
  caption = joinParts([release.year, release.color]),
  showsSeries = false,
  badges,
  trailing,
  isHighlighted = false,
  ...pressableProps
}: ReleaseRowProps): ReactElement {
  const isCompact = useIsCompact();
  const defaultBadges = useReleaseBadges(release);
  const visibleBadges = badges ?? defaultBadges;
  const series = showsSeries ? release.series : null;
  const style = [
    cardStyles.card,
    styles.row,
    isHighlighted && styles.highlighted,
  ];
  const content = (
    <>
      <ReleaseImage
        release={release}
        style={isCompact ? styles.compactImage : styles.image}
      />
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {release.castingName}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={2}>
          {caption}
        </AppText>
        {series !== null && (
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {series}
          </AppText>
        )}
        <ReleaseTags toyNumber={release.toyNumber} badges={visibleBadges} />
      </View>
    </>
  );

  if (!pressableProps.onPress) {
    return (
      <View accessible style={style}>
        {content}
      </View>
    );
  }
  const label = joinParts(
    [
      release.castingName,
      caption,
      series,
      release.toyNumber,
      ...visibleBadges.map(badge => badge.label),
    ],
    ', ',
  );
  return (
    <Touchable label={label} style={style} {...pressableProps}>
      {content}
      {trailing ?? <ChevronRight size={18} color={colors.textSecondary} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    paddingRight: 10,
  },
  highlighted: { borderColor: colors.accent },
  image: { width: 112, height: 76 },
  compactImage: { width: 80, height: 64 },
  text: { flex: 1, gap: 2, marginLeft: spacing.sm },
});
