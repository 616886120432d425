import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';

import type { Point } from '../../domain/geometry';
import { createUniformFormatter } from '../../domain/money';
import {
  isSmallSample,
  listMedians,
  type PriceHistory,
} from '../../domain/priceHistory';
import { CONDITIONS, type Condition } from '../../domain/sale';
import { GLYPH_WIDTH_RATIO } from '../prices/textMetrics';

export const PLOT_HEIGHT = 164;

export const AXIS_FONT_SIZE = 11;

const AXIS_GAP = 8;

const PLOT_INSET = 12;

const TARGET_TICK_COUNT = 4;

/** Extends the price axis beyond the medians, so that a single one has an axis. */
const DOMAIN_MARGIN_RATIO = 0.05;

interface SeriesPoint extends Point {
  isHollow: boolean;
}

interface SeriesLayout {
  condition: Condition;
  /** An SVG path that is interrupted at each month without sales. */
  path: string;
  points: SeriesPoint[];
}

export interface ChartLayout {
  axisWidth: number;
  ticks: { y: number; label: string }[];
  series: SeriesLayout[];
}

/** Positions the price axis and one equally wide column for each month in `width`. */
export function computeChartLayout(
  history: PriceHistory,
  width: number,
): ChartLayout {
  const { months, currency } = history;
  const amounts = listMedians(history).map(median => median.medianCents);
  const priceScale = scaleLinear(
    [
      Math.min(...amounts) * (1 - DOMAIN_MARGIN_RATIO),
      Math.max(...amounts) * (1 + DOMAIN_MARGIN_RATIO),
    ],
    [PLOT_HEIGHT - PLOT_INSET, PLOT_INSET],
  ).nice(TARGET_TICK_COUNT);

  const tickAmounts = priceScale.ticks(TARGET_TICK_COUNT);
  const formatTick = createUniformFormatter(tickAmounts, currency);
  const ticks = tickAmounts.map(cents => ({
    y: priceScale(cents),
    label: formatTick(cents),
  }));
  const labelLength = Math.max(...ticks.map(tick => tick.label.length));
  const axisWidth = labelLength * AXIS_FONT_SIZE * GLYPH_WIDTH_RATIO + AXIS_GAP;
  const columnWidth = (width - axisWidth) / months.length;

  const series = CONDITIONS.map(condition => {
    const monthPoints = months.map(({ medians }, index) => {
      const median = medians[condition];
      return (
        median && {
          x: axisWidth + (index + 0.5) * columnWidth,
          y: priceScale(median.medianCents),
          isHollow: isSmallSample(median),
        }
      );
    });
    return buildSeries(condition, monthPoints);
  });
  return { axisWidth, ticks, series };
}

function buildSeries(
  condition: Condition,
  monthPoints: (SeriesPoint | null)[],
): SeriesLayout {
  const buildPath = line<Point | null>()
    .defined(point => point !== null)
    .x(point => point!.x)
    .y(point => point!.y);
  return {
    condition,
    path: buildPath(monthPoints) ?? '',
    points: monthPoints.filter(point => point !== null),
  };
}
