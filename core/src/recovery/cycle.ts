import { addDays, countDaysBetween, listDates, type LocalDate } from '../dates/localDate';
import { computeMedian } from '../math/statistics';
import type { Metric } from '../records/schemas/metric';
import { type DailyValue, listDailyValues } from './dailyValues';
import { METRIC_RANGES } from './metricOptions';

/** Two period starts closer than this describe the same period. */
const MIN_CYCLE_DAYS = 10;

const MAX_CYCLE_DAYS = METRIC_RANGES.cycle_day.max;
const USUAL_LENGTH_CYCLE_COUNT = 6;

/** Each `cycle_day` record implies a start date; a period start is the record with value 1. */
function listPeriodStarts(metrics: readonly Metric[]): LocalDate[] {
  const impliedStarts = listDailyValues(metrics, 'cycle_day').map(({ date, value }) =>
    addDays(date, 1 - Math.round(value)),
  );
  const starts: LocalDate[] = [];
  for (const date of impliedStarts.sort()) {
    const previousStart = starts.at(-1);
    if (!previousStart || countDaysBetween(previousStart, date) >= MIN_CYCLE_DAYS) starts.push(date);
  }
  return starts;
}

/** Counts the days from each period start until the next one or `endDate`, oldest first. */
export function listCycleDays(metrics: readonly Metric[], endDate: LocalDate): DailyValue[] {
  const starts = listPeriodStarts(metrics).filter((date) => date <= endDate);
  return starts.flatMap((startDate, index) => {
    const nextStart = starts[index + 1] ?? addDays(endDate, 1);
    const dayCount = Math.min(countDaysBetween(startDate, nextStart), MAX_CYCLE_DAYS);
    return listDates(startDate, addDays(startDate, dayCount - 1)).map((date, dayIndex) => ({
      date,
      value: dayIndex + 1,
    }));
  });
}

/** Returns null before the first period start, and when the last one is over 120 days old. */
export function getCycleDay(metrics: readonly Metric[], date: LocalDate): number | null {
  const startDate = listPeriodStarts(metrics)
    .filter((start) => start <= date)
    .at(-1);
  const cycleDay = startDate ? countDaysBetween(startDate, date) + 1 : Infinity;
  return cycleDay <= MAX_CYCLE_DAYS ? cycleDay : null;
}

/** Returns the median length in days of the latest complete cycles, or null before the second period start. */
export function computeUsualCycleLength(metrics: readonly Metric[]): number | null {
  const starts = listPeriodStarts(metrics);
  const lengths = starts.flatMap((startDate, index) => {
    const nextStart = starts[index + 1];
    return nextStart ? countDaysBetween(startDate, nextStart) : [];
  });
  return computeMedian(lengths.filter((length) => length <= MAX_CYCLE_DAYS).slice(-USUAL_LENGTH_CYCLE_COUNT));
}
