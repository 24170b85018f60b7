import { type DailyValue, listValues } from './dailyValues';
import { computeDispersion } from './dispersion';
import { METRIC_RANGES, type MetricType } from './metricOptions';

export const USUAL_DAY_COUNT = 28;
const MIN_USUAL_DAY_COUNT = 3;

/** In stored units. A change under this size is within measurement noise, however steady the history is. */
const MIN_HALF_WIDTHS: Partial<Record<MetricType, number>> = {
  sleep_min: 15,
  hrv: 3,
  rhr: 2,
  mood: 0.5,
  bp_sys: 5,
  bp_dia: 4,
  glucose: 0.3,
};

export interface UsualRange {
  mean: number;
  min: number;
  max: number;
}

/** Returns the mean ± one standard deviation of the 28 logged days before the latest, or null under three of them. */
export function computeUsualRange(dailyValues: readonly DailyValue[], type: MetricType): UsualRange | null {
  const earlierValues = listValues(dailyValues.slice(-USUAL_DAY_COUNT - 1, -1));
  const dispersion = computeDispersion(earlierValues);
  if (!dispersion || earlierValues.length < MIN_USUAL_DAY_COUNT) return null;
  const { mean, deviation } = dispersion;
  const halfWidth = Math.max(deviation, MIN_HALF_WIDTHS[type] ?? 0);
  const limits = METRIC_RANGES[type];
  return { mean, min: Math.max(limits.min, mean - halfWidth), max: Math.min(limits.max, mean + halfWidth) };
}
