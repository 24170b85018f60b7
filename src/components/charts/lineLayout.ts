import { formatDate } from '@core/dates/formatDate';
import type { LocalDate } from '@core/dates/localDate';
import { type DailyValue, filterByDate, listValues } from '@core/recovery/dailyValues';
import type { NumberRange } from '@core/units/ranges';
import { scaleLinear } from 'd3-scale';
import { area, curveMonotoneX, line } from 'd3-shape';

import type { ColorName } from '@/theme/tokens';

import { type ChartSelection, getTickCount, PLOT_INSET, type PlotSize, type ValueTick } from './chartLayout';
import { downsampleLine, sampleEvenly } from './downsample';

const MAX_LINE_POINT_COUNT = 240;
const MAX_DOT_COUNT = 370;
/** The smallest value span, relative to the largest value, so that noise in a flat series does not fill the plot. */
const MIN_SPAN_SHARE = 0.02;

export interface LineSeries {
  label: string;
  /** Oldest first, in display units. */
  points: readonly DailyValue[];
  color: ColorName;
  variant?: 'line' | 'dots';
}

interface PlotPoint extends DailyValue {
  x: number;
  y: number;
}

export interface PlottedSeries extends LineSeries {
  /** Every point in the date range; only the paths are downsampled. */
  points: PlotPoint[];
  /** For dots, one zero-length segment a point, which a round line cap draws as a circle. */
  path: string;
  areaPath: string;
}

interface LineLayoutInput {
  series: readonly LineSeries[];
  from: LocalDate;
  to: LocalDate;
  size: PlotSize;
  valueRange?: NumberRange;
}

function getValueRange(values: readonly number[]): NumberRange {
  const min = Math.min(...values);
  const max = Math.max(...values);
  const padding = Math.max(0, Math.max(Math.abs(max) * MIN_SPAN_SHARE, 1) - (max - min)) / 2;
  return { min: min - padding, max: max + padding };
}

function plotSeries(series: LineSeries, points: PlotPoint[], height: number): PlottedSeries {
  if (series.variant === 'dots') {
    const segments = sampleEvenly(points, MAX_DOT_COUNT).map(({ x, y }) => `M${x.toFixed(1)},${y.toFixed(1)}h0.01`);
    return { ...series, points, path: segments.join(''), areaPath: '' };
  }
  const coordinates = downsampleLine(points, MAX_LINE_POINT_COUNT).map(({ x, y }): [number, number] => [x, y]);
  return {
    ...series,
    points,
    path: line().curve(curveMonotoneX)(coordinates) ?? '',
    areaPath: area().y0(height).curve(curveMonotoneX)(coordinates) ?? '',
  };
}

export function computeLineLayout({ series, from, to, size, valueRange }: LineLayoutInput): {
  plottedSeries: PlottedSeries[];
  ticks: ValueTick[];
} {
  const visibleSeries = series.map((entry) => ({ ...entry, points: filterByDate(entry.points, from, to) }));
  const values = visibleSeries.flatMap((entry) => listValues(entry.points));
  if (values.length === 0) return { plottedSeries: [], ticks: [] };

  const { min, max } = valueRange ?? getValueRange(values);
  const xScale = scaleLinear([Date.parse(from), Date.parse(to)], [PLOT_INSET / 2, size.width - PLOT_INSET]);
  const yScale = scaleLinear([min, max], [size.height - PLOT_INSET, PLOT_INSET]).nice();
  return {
    ticks: yScale.ticks(getTickCount(size.height)).map((value) => ({ value, y: yScale(value) })),
    plottedSeries: visibleSeries.map((entry) => {
      const points = entry.points.map((point) => ({
        ...point,
        x: xScale(Date.parse(point.date)),
        y: yScale(point.value),
      }));
      return plotSeries(entry, points, size.height);
    }),
  };
}

/** Selects the date closest to `x`, with the value of each series that has one on that date. */
export function findLineSelection(
  plottedSeries: readonly PlottedSeries[],
  x: number,
  formatValue: (value: number) => string,
): ChartSelection | null {
  let closestPoint: PlotPoint | null = null;
  for (const point of plottedSeries.flatMap((series) => series.points)) {
    if (!closestPoint || Math.abs(point.x - x) < Math.abs(closestPoint.x - x)) closestPoint = point;
  }
  if (!closestPoint) return null;

  const { date } = closestPoint;
  const matches = plottedSeries.flatMap(({ label, color, points }) => {
    const point = points.find((candidate) => candidate.date === date);
    return point ? [{ ...point, label, color }] : [];
  });
  return {
    x: closestPoint.x,
    title: formatDate(date, 'EEE, MMM d, yyyy'),
    lines: matches.map(({ label, value }) =>
      plottedSeries.length > 1 ? `${label} ${formatValue(value)}` : formatValue(value),
    ),
    markers: matches.map(({ y, color }) => ({ y, color })),
  };
}

/** Returns one sentence for each series that has points: its ends and its extremes. */
export function summarizeSeries(series: readonly LineSeries[], formatValue: (value: number) => string): string {
  const sentences = series.flatMap(({ label, points }) => {
    const values = listValues(points);
    const [firstValue, lastValue] = [values[0], values.at(-1)];
    if (firstValue === undefined || lastValue === undefined) return [];
    if (values.length === 1) return `${label}: ${formatValue(firstValue)}.`;
    const extremes = `lowest ${formatValue(Math.min(...values))}, highest ${formatValue(Math.max(...values))}`;
    return `${label}: from ${formatValue(firstValue)} to ${formatValue(lastValue)}, ${extremes}.`;
  });
  return sentences.join(' ') || 'Nothing logged.';
}
