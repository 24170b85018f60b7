import { groupItems, sortItems } from '../collections/lists';
import { DAY_MS, type LocalDate, MINUTE_MS } from '../dates/localDate';
import { computeMedian, sumValues } from '../math/statistics';
import type { Metric } from '../records/schemas/metric';
import type { MetricType } from './metricOptions';
import { computeUnionMinutes, type TimeInterval } from './timeIntervals';

export interface DailyValue {
  date: LocalDate;
  value: number;
}

export function listValues(items: readonly { value: number }[]): number[] {
  return items.map((item) => item.value);
}

export function indexByDate(dailyValues: readonly DailyValue[]): Map<LocalDate, number> {
  return new Map(dailyValues.map(({ date, value }) => [date, value]));
}

/** Returns the items dated `from` through `to`. */
export function filterByDate<Item extends { date: LocalDate }>(
  items: readonly Item[],
  from: LocalDate,
  to: LocalDate,
): Item[] {
  return items.filter(({ date }) => date >= from && date <= to);
}

/** Keeps the records of the latest `dayCount` logged days, so that the work on them does not grow with history. */
export function limitToLatestDays(metrics: readonly Metric[], dayCount: number): readonly Metric[] {
  if (metrics.length <= dayCount) return metrics;
  const firstDate = [...new Set(metrics.map((metric) => metric.localDate))].sort().at(-dayCount);
  return firstDate ? metrics.filter((metric) => metric.localDate >= firstDate) : metrics;
}

/** A sleep record's `at` is its wake time. */
function getSleepInterval({ at, value }: Metric): TimeInterval {
  const endMs = Date.parse(at);
  return { startMs: endMs - value * MINUTE_MS, endMs };
}

/** Reduces one day's records of `type` to the day's value, or null if it has none. */
export function computeDayValue(dayMetrics: readonly Metric[], type: MetricType): number | null {
  const readings = dayMetrics.filter((metric) => metric.type === type);
  if (readings.length <= 1) return readings[0]?.value ?? null;
  switch (type) {
    case 'weight':
      return sortItems(readings, (reading) => Date.parse(reading.at))[0]?.value ?? null;
    case 'water_ml':
      return sumValues(listValues(readings));
    case 'sleep_min':
      return computeUnionMinutes(readings.map(getSleepInterval));
    case 'cycle_day':
      return Math.min(...listValues(readings));
    default:
      return computeMedian(listValues(readings));
  }
}

/** Returns one value for each day that has a record of `type`, oldest first. */
export function listDailyValues(metrics: readonly Metric[], type: MetricType): DailyValue[] {
  const metricsByDate = groupItems(
    metrics.filter((metric) => metric.type === type),
    (metric) => metric.localDate,
  );
  return sortItems(metricsByDate, ([date]) => date).flatMap(([date, dayMetrics]) => {
    const value = computeDayValue(dayMetrics, type);
    return value === null ? [] : [{ date, value }];
  });
}

/** Replaces each value with the mean of those in the `dayCount` days through its date. `dailyValues` must be oldest first. */
export function listMovingAverages(dailyValues: readonly DailyValue[], dayCount: number): DailyValue[] {
  const windowEntries: { timeMs: number; value: number }[] = [];
  let windowSum = 0;
  return dailyValues.map(({ date, value }) => {
    const timeMs = Date.parse(date);
    windowEntries.push({ timeMs, value });
    windowSum += value;
    while (windowEntries[0] && windowEntries[0].timeMs <= timeMs - dayCount * DAY_MS) {
      windowSum -= windowEntries[0].value;
      windowEntries.shift();
    }
    return { date, value: windowSum / windowEntries.length };
  });
}
