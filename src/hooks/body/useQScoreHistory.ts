import type { LocalDate } from '@core/dates/localDate';
import { type DatedQScore, listQScores } from '@core/score/dailyScores';
import { useMemo } from 'react';

import { useRecords, useRecordsBetween } from '../useRecords';

/** Returns the days from `from` through `to` that have a score. */
export function useQScoreHistory(from: LocalDate, to: LocalDate): DatedQScore[] {
  const goals = useRecords('goals');
  const foodEntries = useRecordsBetween('food-entries', from, to);
  const metrics = useRecordsBetween('metrics', from, to);
  const planDays = useRecordsBetween('workout-plan-days', from, to);
  const sessions = useRecordsBetween('workout-sessions', from, to);
  const setLogs = useRecordsBetween('set-logs', from, to);
  return useMemo(
    () => listQScores({ goals, foodEntries, metrics, planDays, sessions, setLogs }, from, to),
    [goals, foodEntries, metrics, planDays, sessions, setLogs, from, to],
  );
}
