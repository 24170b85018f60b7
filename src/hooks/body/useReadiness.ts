import { addDays, type LocalDate } from '@core/dates/localDate';
import type { DailyValue } from '@core/recovery/dailyValues';
import {
  computeReadiness,
  listReadinessScores,
  type Readiness,
  READINESS_BASELINE_DAYS,
} from '@core/recovery/readiness';
import { useMemo } from 'react';

import { useRecordsBetween } from '../useRecords';

export function useReadiness(date: LocalDate): Readiness {
  const metrics = useRecordsBetween('metrics', addDays(date, -READINESS_BASELINE_DAYS), date);
  return useMemo(() => computeReadiness(metrics, date), [metrics, date]);
}

/** Returns the days from `from` through `to` that have a score. */
export function useReadinessScores(from: LocalDate, to: LocalDate): DailyValue[] {
  const metrics = useRecordsBetween('metrics', addDays(from, -READINESS_BASELINE_DAYS), to);
  return useMemo(() => listReadinessScores(metrics, from, to), [metrics, from, to]);
}
