import type { ReactElement } from 'react';
import Svg, { G, Line, Path, Text } from 'react-native-svg';

import { colors, fonts } from '../../constants/theme';
import { CONDITION_COLORS } from '../prices/conditions';
import { AXIS_FONT_SIZE, PLOT_HEIGHT, type ChartLayout } from './chartLayout';
import { SeriesMarker } from './SeriesMarker';

/** Draws the price axis, its grid lines and each condition's line. */
export function HistoryPlot({
  layout: { axisWidth, ticks, series },
}: {
  layout: ChartLayout;
}): ReactElement {
  return (
    <Svg width="100%" height={PLOT_HEIGHT}>
      {ticks.map(({ y, label }) => (
        <G key={y}>
          <Text
            y={y + AXIS_FONT_SIZE / 3}
            fill={colors.textSecondary}
            fontFamily={fonts.mono}
            fontSize={AXIS_FONT_SIZE}
          >
            {label}
          </Text>
          <Line x1={axisWidth} x2="100%" y1={y} y2={y} stroke={colors.border} />
        </G>
      ))}
      {series.map(({ condition, path, points }) => (
        <G key={condition}>
          {points.length > 1 && (
            <Path
              d={path}
              fill="none"
              stroke={colors[CONDITION_COLORS[condition]]}
              strokeWidth={2.5}
              strokeLinejoin="round"
            />
          )}
          {points.map((point, index) => (
            <SeriesMarker key={index} condition={condition} {...point} />
          ))}
        </G>
      ))}
    </Svg>
  );
}
