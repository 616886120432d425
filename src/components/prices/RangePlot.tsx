import { scaleLinear } from 'd3-scale';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

import { colors } from '../../constants/theme';
import {
  listConvertedCents,
  type Comp,
  type PriceRange,
} from '../../domain/prices';

const HEIGHT = 24;
const CENTER_Y = HEIGHT / 2;

// Horizontal positions are percentages of the plot's width.
const TRACK_START = 3;
const TRACK_END = 97;
const BAND_EXTENT = [6, 94];
const TRIMMED_BAND_EXTENT = [18, 82];

interface RangePlotProps {
  range: PriceRange;
  comps: Comp[];
  color: string;
}

/** Draws the range as a band, each sale as a dot and the median as a tick. */
export function RangePlot({
  range,
  comps,
  color,
}: RangePlotProps): ReactElement {
  const hasTrimmedSales = comps.some(comp => comp.isTrimmed);
  // The margin keeps the domain non-empty when low equals high.
  const scale = scaleLinear(
    [range.lowCents - 0.1, range.highCents + 0.1],
    hasTrimmedSales ? TRIMMED_BAND_EXTENT : BAND_EXTENT,
  );

  // Clamping keeps a distant outlier from compressing the band.
  function getPosition(cents: number): string {
    const percent = Math.round(scale(cents));
    return `${Math.min(Math.max(percent, TRACK_START), TRACK_END)}%`;
  }

  // Sales at the same position share a dot, which bounds the element count.
  function listDotPositions(isTrimmed: boolean): string[] {
    const dotComps = comps.filter(comp => comp.isTrimmed === isTrimmed);
    return [...new Set(listConvertedCents(dotComps).map(getPosition))];
  }

  const medianX = getPosition(range.medianCents);
  return (
    <View aria-hidden>
      <Svg width="100%" height={HEIGHT}>
        <Line
          x1="0%"
          x2="100%"
          y1={CENTER_Y}
          y2={CENTER_Y}
          stroke={colors.border}
          strokeWidth={2}
        />
        <Line
          x1={getPosition(range.lowCents)}
          x2={getPosition(range.highCents)}
          y1={CENTER_Y}
          y2={CENTER_Y}
          stroke={color}
          strokeOpacity={0.2}
          strokeWidth={13}
          strokeLinecap="round"
        />
        {listDotPositions(true).map(x => (
          <Circle
            key={x}
            cx={x}
            cy={CENTER_Y}
            r={2.5}
            fill={colors.textSecondary}
            opacity={0.6}
          />
        ))}
        {listDotPositions(false).map(x => (
          <Circle key={x} cx={x} cy={CENTER_Y} r={2.75} fill={color} />
        ))}
        <Line
          x1={medianX}
          x2={medianX}
          y1={3}
          y2={HEIGHT - 3}
          stroke={colors.textPrimary}
          strokeWidth={2}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
