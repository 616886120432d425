import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors, radii } from '../../constants/theme';
import type { Rect, Size } from '../../domain/geometry';

const RADIUS = radii.card;
const BRACKET_LENGTH = 24;

interface GuideOverlayProps {
  guide: Rect;
  viewSize: Size;
}

/** Dims the camera image outside `guide` and marks the corners of `guide`. */
export function GuideOverlay({
  guide,
  viewSize,
}: GuideOverlayProps): ReactElement {
  const { x: left, y: top } = guide;
  const right = left + guide.width;
  const bottom = top + guide.height;
  const arc = `a${RADIUS} ${RADIUS} 0 0 1`;
  const topLeftArc = `${arc} ${RADIUS} -${RADIUS}`;
  const topRightArc = `${arc} ${RADIUS} ${RADIUS}`;
  const bottomRightArc = `${arc} -${RADIUS} ${RADIUS}`;
  const bottomLeftArc = `${arc} -${RADIUS} -${RADIUS}`;
  const inset = RADIUS + BRACKET_LENGTH;

  const scrimPath = [
    `M0 0 H${viewSize.width} V${viewSize.height} H0 Z`,
    `M${left} ${top + RADIUS} ${topLeftArc}`,
    `H${right - RADIUS} ${topRightArc}`,
    `V${bottom - RADIUS} ${bottomRightArc}`,
    `H${left + RADIUS} ${bottomLeftArc} Z`,
  ].join(' ');
  const bracketsPath = [
    `M${left} ${top + inset} V${top + RADIUS} ${topLeftArc} H${left + inset}`,
    `M${right - inset} ${top} H${right - RADIUS} ${topRightArc} V${top + inset}`,
    `M${right} ${bottom - inset} V${bottom - RADIUS} ${bottomRightArc} H${right - inset}`,
    `M${left + inset} ${bottom} H${left + RADIUS} ${bottomLeftArc} V${bottom - inset}`,
  ].join(' ');

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Path d={scrimPath} fill={colors.scrim} fillRule="evenodd" />
        <Path
          d={bracketsPath}
          fill="none"
          stroke={colors.textPrimary}
          strokeWidth={3.5}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
