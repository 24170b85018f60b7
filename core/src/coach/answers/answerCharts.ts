import { splitIntoChunks } from '../../collections/lists';
import { formatDate } from '../../dates/formatDate';
import { countDaysBetween, listDates } from '../../dates/localDate';
import { roundToDecimals } from '../../math/rounding';
import { sumValues } from '../../math/statistics';
import type { AnswerChart } from '../../records/schemas/chat';
import { type DailyValue, indexByDate, listValues } from '../../recovery/dailyValues';
import { convertToDisplay } from '../../units/conversions';
import type { Period } from './coachQuery';
import type { DailySeries } from './dailySeries';

const MAX_BAR_COUNT = 31;
/** Bounds the size of a stored message, whatever period it covers. */
const MAX_POINT_COUNT = 120;
/** A day under this share of its target is drawn in a tint. */
const NEAR_TARGET_SHARE = 0.9;

type ChartStyle = Pick<DailySeries, 'color' | 'chartUnit'>;
type ChartBar = Extract<AnswerChart, { type: 'bars' }>['bars'][number];
type ChartLine = Extract<AnswerChart, { type: 'lines' }>['lines'][number];

function convertValue(storedValue: number, { chartUnit }: ChartStyle): number {
  return roundToDecimals(convertToDisplay(storedValue, chartUnit), 2);
}

function getChartFields({ color, chartUnit }: ChartStyle): Pick<AnswerChart, 'color' | 'unitSymbol' | 'decimalCount'> {
  return { color, unitSymbol: chartUnit.symbol, decimalCount: chartUnit.decimalCount };
}

function averagePoints(points: readonly DailyValue[], style: ChartStyle): DailyValue[] {
  return splitIntoChunks(points, Math.ceil(points.length / MAX_POINT_COUNT) || 1).flatMap((chunk) => {
    const value = convertValue(sumValues(listValues(chunk)) / chunk.length, style);
    return chunk.slice(-1).map(({ date }) => ({ date, value }));
  });
}

/** Takes values in stored units. */
export function createLineChart(style: ChartStyle, period: Period, lines: readonly ChartLine[]): AnswerChart {
  const convertedLines = lines.map((line) => ({ ...line, points: averagePoints(line.points, style) }));
  return { type: 'lines', ...getChartFields(style), ...period, lines: convertedLines };
}

/** Takes values in stored units. */
export function createBarChart(style: ChartStyle, bars: readonly ChartBar[]): AnswerChart {
  const convertedBars = bars.map((bar) => ({
    ...bar,
    value: bar.value && convertValue(bar.value, style),
    target: bar.target && convertValue(bar.target, style),
  }));
  return { type: 'bars', ...getChartFields(style), bars: convertedBars };
}

/** Returns a bar a day for up to a month of amounts, and otherwise a line. */
export function createDailyChart(series: DailySeries, period: Period): AnswerChart {
  const dayCount = countDaysBetween(period.from, period.to) + 1;
  if (dayCount > MAX_BAR_COUNT || !series.isAmount)
    return createLineChart(series, period, [{ label: series.label, variant: 'line', points: series.values }]);

  const valuesByDate = indexByDate(series.values);
  const bars = listDates(period.from, period.to).map((date) => {
    const value = valuesByDate.get(date) ?? null;
    const target = series.getTarget(date);
    const isMuted = value !== null && target !== null && value < target * NEAR_TARGET_SHARE;
    return {
      label: formatDate(date, dayCount > 7 ? 'd' : 'EEEEE'),
      title: formatDate(date, 'EEE, MMM d'),
      value,
      target,
      isMuted,
    };
  });
  return createBarChart(series, bars);
}
