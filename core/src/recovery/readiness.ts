import { groupItems, sortItems } from '../collections/lists';
import { addDays, listDates, type LocalDate } from '../dates/localDate';
import { clampValue } from '../math/rounding';
import { sumValues } from '../math/statistics';
import type { Metric } from '../records/schemas/metric';
import { type DailyValue, indexByDate, listDailyValues } from './dailyValues';
import { computeDispersion } from './dispersion';
import type { MetricType } from './metricOptions';

export const READINESS_BASELINE_DAYS = 14;
/** The day itself and two baseline days. */
export const READINESS_REQUIRED_DAYS = 3;
export const NEUTRAL_READINESS_SCORE = 50;
/** A score under this one offers the lighter version of a workout. */
export const LOW_READINESS_SCORE = 40;
export const READINESS_SIGNAL_TYPES = ['hrv', 'rhr', 'sleep_min'] as const;

const REFERENCE_SLEEP_MINUTES = 480;
const SLEEP_POINTS = 10;

interface HeartSignalFormula {
  pointsPerDeviation: number;
  /** Keeps a very steady baseline from turning a small change into an extreme z-score. */
  getMinDeviation: (mean: number) => number;
}

const HRV_FORMULA: HeartSignalFormula = { pointsPerDeviation: 25, getMinDeviation: (mean) => mean * 0.05 };
const RHR_FORMULA: HeartSignalFormula = { pointsPerDeviation: -25, getMinDeviation: () => 2 };

interface ReadinessSignal {
  value: number | null;
  /** The value that contributes 0 points; null until two baseline days exist. */
  baseline: number | null;
  /** The unrounded contribution to the score; null when the signal is unusable. */
  points: number | null;
}

export interface Readiness {
  /** An integer from 0 to 100; null when both HRV and resting heart rate are unusable. */
  score: number | null;
  /** True when only one of HRV and resting heart rate is usable. */
  isPartial: boolean;
  /** Progress toward `READINESS_REQUIRED_DAYS`. */
  dataDayCount: number;
  signals: Record<(typeof READINESS_SIGNAL_TYPES)[number], ReadinessSignal>;
}

type ValuesByDate = Map<LocalDate, number>;

interface SignalHistory {
  /** One entry for each measurement method, because SDNN and RMSSD are on different scales. */
  hrvByMethod: ValuesByDate[];
  rhr: ValuesByDate;
  sleep: ValuesByDate;
}

function indexDailyValues(metrics: readonly Metric[], type: MetricType): ValuesByDate {
  return indexByDate(listDailyValues(metrics, type));
}

function createSignalHistory(metrics: readonly Metric[]): SignalHistory {
  const metricsByMethod = groupItems(metrics, (metric) => metric.hrvMethod);
  return {
    hrvByMethod: [...metricsByMethod.values()].map((methodMetrics) => indexDailyValues(methodMetrics, 'hrv')),
    rhr: indexDailyValues(metrics, 'rhr'),
    sleep: indexDailyValues(metrics, 'sleep_min'),
  };
}

function evaluateDate(history: SignalHistory, date: LocalDate): Readiness {
  const baselineDates = listDates(addDays(date, -READINESS_BASELINE_DAYS), addDays(date, -1));

  function listBaselineValues(values: ValuesByDate): number[] {
    return baselineDates.flatMap((baselineDate) => values.get(baselineDate) ?? []);
  }

  function countDataDays(values: ValuesByDate): number {
    return Math.min(listBaselineValues(values).length, READINESS_REQUIRED_DAYS - 1) + (values.has(date) ? 1 : 0);
  }

  function evaluateHeartSignal(values: ValuesByDate, formula: HeartSignalFormula): ReadinessSignal {
    const value = values.get(date) ?? null;
    const baseline = computeDispersion(listBaselineValues(values));
    if (value === null || !baseline) return { value, baseline: baseline?.mean ?? null, points: null };
    const zScore = (value - baseline.mean) / Math.max(baseline.deviation, formula.getMinDeviation(baseline.mean));
    return { value, baseline: baseline.mean, points: formula.pointsPerDeviation * zScore };
  }

  // The method closest to usable wins; among usable ones, the longest baseline.
  const byBaselineLength = sortItems(history.hrvByMethod, (values) => listBaselineValues(values).length, 'descending');
  const [hrvValues = new Map<LocalDate, number>()] = sortItems(byBaselineLength, countDataDays, 'descending');

  const sleepMinutes = history.sleep.get(date) ?? null;
  const signals = {
    hrv: evaluateHeartSignal(hrvValues, HRV_FORMULA),
    rhr: evaluateHeartSignal(history.rhr, RHR_FORMULA),
    sleep_min: {
      value: sleepMinutes,
      baseline: REFERENCE_SLEEP_MINUTES,
      points: sleepMinutes === null ? null : SLEEP_POINTS * (sleepMinutes / REFERENCE_SLEEP_MINUTES - 1),
    },
  };
  const usableCount = [signals.hrv, signals.rhr].filter((signal) => signal.points !== null).length;
  const total = NEUTRAL_READINESS_SCORE + sumValues(Object.values(signals).map((signal) => signal.points ?? 0));
  return {
    score: usableCount === 0 ? null : Math.round(clampValue(total, 0, 100)),
    isPartial: usableCount === 1,
    dataDayCount: Math.max(countDataDays(hrvValues), countDataDays(history.rhr)),
    signals,
  };
}

/** `metrics` must cover `date` and the `READINESS_BASELINE_DAYS` before it. */
export function computeReadiness(metrics: readonly Metric[], date: LocalDate): Readiness {
  return evaluateDate(createSignalHistory(metrics), date);
}

/** Returns the days from `from` through `to` that have a score. */
export function listReadinessScores(metrics: readonly Metric[], from: LocalDate, to: LocalDate): DailyValue[] {
  const history = createSignalHistory(metrics);
  const hasHeartData = (date: LocalDate): boolean =>
    [history.rhr, ...history.hrvByMethod].some((values) => values.has(date));
  return listDates(from, to)
    .filter(hasHeartData)
    .flatMap((date) => {
      const { score } = evaluateDate(history, date);
      return score === null ? [] : [{ date, value: score }];
    });
}
