import { formatDate, formatDateRange } from '../../dates/formatDate';
import { countDaysBetween, type LocalDate } from '../../dates/localDate';
import { describeDay } from '../../doses/describeDoses';
import { METRIC_TYPES } from '../../recovery/metricOptions';

export const NUTRIENT_SERIES_NAMES = ['kcal', 'proteinG', 'carbG', 'fatG'] as const;
export type NutrientSeriesName = (typeof NUTRIENT_SERIES_NAMES)[number];

/** Everything that has one value a day. */
export const SERIES_NAMES = [
  ...NUTRIENT_SERIES_NAMES,
  ...METRIC_TYPES,
  'readiness',
  'q_score',
  'workout_count',
] as const;
export type SeriesName = (typeof SERIES_NAMES)[number];

/** Inclusive. */
export interface Period {
  from: LocalDate;
  to: LocalDate;
}

/** A question about the member's own data. The model selects it; code computes its answer. */
export type CoachQuery =
  | { type: 'summary'; series: SeriesName; period: Period }
  /** Compares `series` between days with a low and a high `factor`, measured `lagDays` earlier. */
  | { type: 'comparison'; series: SeriesName; factor: SeriesName; lagDays: number; period: Period }
  | { type: 'foods'; name: string | null; nutrient: NutrientSeriesName; period: Period }
  | { type: 'exercise'; name: string; period: Period }
  | { type: 'doses'; name: string | null; period: Period }
  | { type: 'workouts' | 'plan'; period: Period }
  | { type: 'remaining' | 'expenditure' | 'muscle_recovery' };

const MAX_YEARLESS_SPAN_DAYS = 300;

/** Returns "Jan 4 – Jan 10", for a card's title. */
export function formatPeriod({ from, to }: Period): string {
  if (countDaysBetween(from, to) > MAX_YEARLESS_SPAN_DAYS)
    return `${formatDate(from, 'MMM yyyy')} – ${formatDate(to, 'MMM yyyy')}`;
  return from === to ? formatDate(from) : formatDateRange(from, to);
}

/** Returns "yesterday", "on Thu, Jan 14" or "from Jan 4 to Jan 10", for a sentence. */
export function describePeriod(period: Period, today: LocalDate): string {
  if (period.from !== period.to) return `from ${formatPeriod(period).replace('–', 'to')}`;
  return `${Math.abs(countDaysBetween(today, period.from)) > 1 ? 'on ' : ''}${describeDay(period.from, today)}`;
}

export function describeDate(date: LocalDate, today: LocalDate): string {
  return describePeriod({ from: date, to: date }, today);
}

export function listLogsInPeriod<Log extends { localDate: LocalDate }>(
  logs: readonly Log[],
  { from, to }: Period,
): Log[] {
  return logs.filter(({ localDate }) => localDate >= from && localDate <= to);
}
