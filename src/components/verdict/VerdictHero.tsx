import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import type { Release } from '../../domain/catalog';
import type { Size } from '../../domain/geometry';
import { joinParts } from '../../domain/text';
import { useIsCompact } from '../../hooks/useIsCompact';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { useReleaseBadges } from '../release/releaseBadges';
import { ReleaseImage } from '../release/ReleaseImage';

/** A name longer than `maxDisplayLength` would take three lines of display text. */
const LAYOUTS = {
  regular: { artworkHeight: 112, photoHeight: 144, maxDisplayLength: 34 },
  compact: { artworkHeight: 76, photoHeight: 100, maxDisplayLength: 17 },
};

/** The shape of the frame that the artwork and its margin fill. */
const ARTWORK_ASPECT_RATIO = 2.8;

interface VerdictHeroProps extends Pick<ViewProps, 'onLayout'> {
  release: Release;
}

/** The car, its name and its badges. */
export function VerdictHero({
  release,
  onLayout,
}: VerdictHeroProps): ReactElement {
  const { castingName, toyNumber, color, year, series } = release;
  const layout = useIsCompact() ? LAYOUTS.compact : LAYOUTS.regular;
  const badges = useReleaseBadges(release);
  const [photoSize, setPhotoSize] = useState<Size>();

  // Only the width follows the photo, so it loads uncropped and shifts nothing.
  const height = release.imageUrl ? layout.photoHeight : layout.artworkHeight;
  const aspectRatio = photoSize
    ? photoSize.width / photoSize.height
    : ARTWORK_ASPECT_RATIO;
  const isLongName = castingName.length > layout.maxDisplayLength;
  const yearPrefix = series?.startsWith(String(year)) ? null : year;

  return (
    <View style={styles.hero} onLayout={onLayout}>
      <ReleaseImage
        release={release}
        isTransparent
        onPhotoLoad={setPhotoSize}
        style={[styles.image, { height, width: height * aspectRatio }]}
      />
      <AppText variant="label" numberOfLines={2}>
        {joinParts([yearPrefix, series, release.collectorNumber])}
      </AppText>
      <AppText variant={isLongName ? 'title' : 'display'} role="heading">
        {castingName}
      </AppText>
      <View style={styles.tags}>
        {toyNumber !== null && <AppText variant="code">{toyNumber}</AppText>}
        {color !== null && (
          <AppText variant="caption" style={styles.color}>
            {color}
          </AppText>
        )}
        {badges.map(badge => (
          <Badge key={badge.label} {...badge} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: 2 },
  image: {
    alignSelf: 'center',
    maxWidth: '100%',
    marginBottom: 10,
    borderRadius: radii.card,
  },
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  color: { flexShrink: 1 },
});
