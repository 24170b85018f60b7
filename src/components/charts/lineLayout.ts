import { sortItems } from '@core/collections/lists';
import { formatDate } from '@core/dates/formatDate';
import type { LocalDate } from '@core/dates/localDate';
import { type DailyValue, filterByDate, listValues } from '@core/recovery/dailyValues';
import type { NumberRange } from '@core/units/ranges';
import { type ScaleLinear, scaleLinear } from 'd3-scale';
import { curveMonotoneX, line } from 'd3-shape';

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

interface PlotScales {
  /** From milliseconds since the epoch. */
  xScale: ScaleLinear<number, number>;
  yScale: ScaleLinear<number, number>;
}

/** `points` holds every point in the date range; only the paths are downsampled. */
export interface PlottedSeries extends LineSeries, PlotScales {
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

export function getCoordinates({ date, value }: DailyValue, { xScale, yScale }: PlotScales): [x: number, y: number] {
  return [xScale(Date.parse(date)), yScale(value)];
}

function createPaths(series: LineSeries, scales: PlotScales, size: PlotSize): Pick<PlottedSeries, 'path' | 'areaPath'> {
  // The width is 0 until the plot has been measured.
  if (size.width === 0) return { path: '', areaPath: '' };
  if (series.variant === 'dots') {
    const segments = sampleEvenly(series.points, MAX_DOT_COUNT).map((point) => {
      const [x, y] = getCoordinates(point, scales);
      return `M${x.toFixed(1)},${y.toFixed(1)}h0.01`;
    });
    return { path: segments.join(''), areaPath: '' };
  }
  const coordinates = downsampleLine(series.points, MAX_LINE_POINT_COUNT).map((point) => getCoordinates(point, scales));
  const path = line().curve(curveMonotoneX)(coordinates) ?? '';
  const [firstCoordinates] = coordinates;
  return { path, areaPath: firstCoordinates ? `${path}V${size.height}H${firstCoordinates[0]}Z` : '' };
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
  const scales = { xScale, yScale };
  return {
    ticks: yScale.ticks(getTickCount(size.height)).map((value) => ({ value, y: yScale(value) })),
    plottedSeries: visibleSeries.map((entry) => ({ ...entry, ...scales, ...createPaths(entry, scales, size) })),
  };
}

/** Returns the dates and x coordinates of the points on either side of `x`. */
function listAdjacentPoints(series: PlottedSeries, x: number): { date: LocalDate; x: number }[] {
  const { points, xScale } = series;
  const targetDate = new Date(xScale.invert(x)).toISOString().slice(0, 10);
  const earlierCount = points.filter(({ date }) => date <= targetDate).length;
  return points
    .slice(Math.max(0, earlierCount - 1), earlierCount + 1)
    .map((point) => ({ date: point.date, x: getCoordinates(point, series)[0] }));
}

/** Selects the date closest to `x`, with the value of each series that has one on that date. */
export function findLineSelection(
  plottedSeries: readonly PlottedSeries[],
  x: number,
  formatValue: (value: number) => string,
): ChartSelection | null {
  const adjacentPoints = plottedSeries.flatMap((series) => listAdjacentPoints(series, x));
  const [closestPoint] = sortItems(adjacentPoints, (point) => Math.abs(point.x - x));
  if (!closestPoint) return null;

  const { date } = closestPoint;
  const matches = plottedSeries.flatMap(({ label, color, points, yScale }) => {
    const point = points.find((candidate) => candidate.date === date);
    return point ? [{ label, color, value: point.value, y: yScale(point.value) }] : [];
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
