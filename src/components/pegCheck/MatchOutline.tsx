import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  applyOpacity,
  colors,
  fonts,
  radii,
  sizes,
  spacing,
} from '../../constants/theme';
import {
  expandRect,
  getCenter,
  hasOverlap,
  mapImageRectToView,
  type Size,
} from '../../domain/geometry';
import type { PegMatch } from '../../domain/pegMatching';
import { isConfirmed } from '../../domain/pegSession';
import { joinParts } from '../../domain/text';
import { useLayoutRect } from '../../hooks/useLayoutRect';
import { AppText } from '../common/AppText';
import { CHASE_BADGES } from '../release/releaseBadges';

const OUTLINE_MARGIN = 8;

const LABEL_HEIGHT = 40;

/** The height of the screen's header, below the top safe area. */
const HEADER_HEIGHT = spacing.sm + sizes.touchTarget;

interface MatchOutlineProps {
  match: PegMatch;
  imageSize: Size;
  viewSize: Size;
}

/** Outlines recognized text: solid for a toy number, dashed for a name. */
export function MatchOutline({
  match,
  imageSize,
  viewSize,
}: MatchOutlineProps): ReactElement | null {
  const insets = useSafeAreaInsets();
  const [labelRect, onLabelLayout] = useLayoutRect();
  const textRect = mapImageRectToView(match.frame, imageSize, viewSize);
  if (!hasOverlap(textRect, { ...viewSize, x: 0, y: 0 })) {
    return null;
  }

  const { release } = match;
  const isSolid = isConfirmed(match);
  const badge = CHASE_BADGES[release.chaseKind ?? 'TH'];
  const color = colors[badge.color];
  const { x, y, width, height } = expandRect(textRect, OUTLINE_MARGIN);
  const fitsAbove = y - LABEL_HEIGHT >= insets.top + HEADER_HEIGHT;
  const fitsBelow = y + height + LABEL_HEIGHT <= viewSize.height - radii.sheet;
  // A toy number is at the top of its card and a front's name is at the bottom,
  // so the opposite side would put the label on the neighboring card.
  const isLabelBelow = isSolid ? fitsBelow : !fitsAbove;
  const labelWidth = labelRect?.width ?? 0;
  const labelLeft = Math.min(
    Math.max(spacing.xs, getCenter(textRect).x - labelWidth / 2),
    viewSize.width - labelWidth - spacing.xs,
  );

  return (
    <>
      <View
        testID={`outline-${release.id}`}
        style={[
          styles.outline,
          isSolid ? styles.solid : styles.dashed,
          { left: x, top: y, width, height },
          { borderColor: color, backgroundColor: applyOpacity(color, 0.12) },
        ]}
      />
      <View
        testID={`label-${release.id}`}
        onLayout={onLabelLayout}
        style={[
          styles.label,
          isSolid && { backgroundColor: color },
          isLabelBelow ? { top: y + height } : { bottom: viewSize.height - y },
          // A transform, unlike `left`, does not change the measured width.
          { transform: [{ translateX: labelLeft }] },
        ]}
      >
        <AppText variant="badge" color="textInverse" numberOfLines={1}>
          {release.castingName}
        </AppText>
        <AppText
          variant="badge"
          color="textInverse"
          numberOfLines={1}
          style={styles.status}
        >
          {joinParts([isSolid ? badge.label : 'Flip to check', release.year])}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  outline: { position: 'absolute', borderRadius: OUTLINE_MARGIN },
  solid: { borderWidth: 3, borderStyle: 'solid' },
  dashed: { borderWidth: 2, borderStyle: 'dashed' },
  label: {
    position: 'absolute',
    left: 0,
    alignItems: 'center',
    maxWidth: '50%',
    marginVertical: 3,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: OUTLINE_MARGIN,
    backgroundColor: colors.textPrimary,
  },
  status: { fontFamily: fonts.medium },
});
