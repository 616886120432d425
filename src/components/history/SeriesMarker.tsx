import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { colors } from '../../constants/theme';
import type { Point } from '../../domain/geometry';
import type { Condition } from '../../domain/sale';
import { CONDITION_COLORS } from '../prices/conditions';

/** A marker fits in a square of this size. */
export const MARKER_SIZE = 14;

interface SeriesMarkerProps extends Point {
  condition: Condition;
  isHollow: boolean;
}

/** A circle for carded and a diamond for loose, so that color is not the only cue. */
export function SeriesMarker({
  condition,
  isHollow,
  x,
  y,
}: SeriesMarkerProps): ReactElement {
  const color = colors[CONDITION_COLORS[condition]];
  const paint = {
    fill: isHollow ? colors.surface : color,
    stroke: color,
    strokeWidth: 2,
  };
  return condition === 'carded' ? (
    <Circle cx={x} cy={y} r={4} {...paint} />
  ) : (
    <Path
      d={`M${x} ${y - 5}l5 5l-5 5l-5-5z`}
      strokeLinejoin="round"
      {...paint}
    />
  );
}
