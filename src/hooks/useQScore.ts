import type { LocalDate } from '@core/dates/localDate';
import { computeQScore, type DayRecords, type QScore } from '@core/score/computeQScore';

import { useTargets } from './plan/useGoal';
import { useRecordsBetween } from './useRecords';

export function useDayRecords(date: LocalDate): DayRecords {
  return {
    foodEntries: useRecordsBetween('food-entries', date, date),
    metrics: useRecordsBetween('metrics', date, date),
    planDays: useRecordsBetween('workout-plan-days', date, date),
    sessions: useRecordsBetween('workout-sessions', date, date),
    setLogs: useRecordsBetween('set-logs', date, date),
  };
}

export function useQScore(date: LocalDate): QScore | null {
  return computeQScore(useDayRecords(date), useTargets(date));
}
