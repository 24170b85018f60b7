import { addDays, countDaysBetween, type LocalDate } from '../dates/localDate';
import { sumValues } from '../math/statistics';
import type { Metric } from '../records/schemas/metric';
import { type DailyValue, filterByDate, listDailyValues } from './dailyValues';

const SMOOTHING_FACTOR = 0.1;
/** The weights before this many weighed days have a combined share of 0.9^120, or 0.0003%, in true weight. */
export const TRUE_WEIGHT_LOOKBACK_DAY_COUNT = 120;
const MIN_RATE_WEIGHT_COUNT = 3;
const MIN_RATE_SPAN_DAYS = 6;

/** Returns the exponential moving average after each of `dailyWeights`. Days without a weight do not affect it. */
export function smoothWeights(dailyWeights: readonly DailyValue[]): DailyValue[] {
  const trueWeights: DailyValue[] = [];
  for (const { date, value } of dailyWeights) {
    const previousValue = trueWeights.at(-1)?.value ?? value;
    trueWeights.push({ date, value: previousValue + SMOOTHING_FACTOR * (value - previousValue) });
  }
  return trueWeights;
}

/** Returns the true weight of each weighed day, oldest first. */
export function listTrueWeights(metrics: readonly Metric[]): DailyValue[] {
  return smoothWeights(listDailyValues(metrics, 'weight'));
}

/**
 * Returns the least-squares slope of the raw daily `weights` over the `dayCount` days through `endDate`.
 * It is null when too few weights, or too short a span, would make the slope mostly water noise.
 */
export function computeWeeklyRateKg(weights: readonly DailyValue[], endDate: LocalDate, dayCount = 28): number | null {
  const points = filterByDate(weights, addDays(endDate, 1 - dayCount), endDate).map(({ date, value }) => ({
    dayOffset: countDaysBetween(endDate, date),
    value,
  }));
  const dayOffsets = points.map((point) => point.dayOffset);
  const spanDays = Math.max(...dayOffsets) - Math.min(...dayOffsets);
  if (points.length < MIN_RATE_WEIGHT_COUNT || spanDays < MIN_RATE_SPAN_DAYS) return null;

  const meanOffset = sumValues(dayOffsets) / points.length;
  const covariance = sumValues(points.map(({ dayOffset, value }) => (dayOffset - meanOffset) * value));
  const variance = sumValues(dayOffsets.map((dayOffset) => (dayOffset - meanOffset) ** 2));
  return (covariance / variance) * 7;
}
