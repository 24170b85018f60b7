import { addDays, type LocalDate } from '@core/dates/localDate';

export const CHART_RANGES = ['1W', '1M', '3M', '1Y', 'All'] as const;
export type ChartRange = (typeof CHART_RANGES)[number];

export const RANGE_LABELS: Record<ChartRange, string> = {
  '1W': 'Last 7 days',
  '1M': 'Last 30 days',
  '3M': 'Last 3 months',
  '1Y': 'Last 12 months',
  All: 'All time',
};

export const RANGE_DAY_COUNTS: Record<ChartRange, number> = { '1W': 7, '1M': 30, '3M': 91, '1Y': 365, All: Infinity };

/** `firstDate` is the date of the oldest value. `All` starts there, and covers at least a week. */
export function getRangeStart(range: ChartRange, today: LocalDate, firstDate: LocalDate | undefined): LocalDate {
  const startDate = addDays(today, 1 - RANGE_DAY_COUNTS[range === 'All' ? '1W' : range]);
  return range === 'All' && firstDate && firstDate < startDate ? firstDate : startDate;
}
