import type { LocalDate } from '@core/dates/localDate';
import {
  listWorkoutProgress,
  type TrainingRecords,
  type WorkoutProgress,
} from '@core/training/schedule/workoutProgress';
import type { PlanDay } from '@core/training/workoutRecords';
import { useMemo } from 'react';

import { useToday } from '../useNow';
import { useRecordsBetween } from '../useRecords';

const LAST_SUPPORTED_DATE = '2199-12-31';

export function useTrainingRecords(from: LocalDate, to: LocalDate): TrainingRecords {
  const planDays = useRecordsBetween('workout-plan-days', from, to);
  const sessions = useRecordsBetween('workout-sessions', from, to);
  const setLogs = useRecordsBetween('set-logs', from, to);
  return useMemo(() => ({ planDays, sessions, setLogs }), [planDays, sessions, setLogs]);
}

/** Returns the workouts planned `from` through `to`, skipped ones included, in date order. */
export function useWorkouts(from: LocalDate, to: LocalDate): WorkoutProgress[] {
  const records = useTrainingRecords(from, to);
  return useMemo(() => listWorkoutProgress(records), [records]);
}

/** Returns the plan day records from today on, unordered. */
export function useUpcomingPlanDays(): readonly PlanDay[] {
  return useRecordsBetween('workout-plan-days', useToday(), LAST_SUPPORTED_DATE);
}

/** Returns today's first unfinished workout, or a finished one when none is left. Null is a rest day. */
export function useTodaysWorkout(): WorkoutProgress | null {
  const today = useToday();
  const workouts = useWorkouts(today, today).filter(({ day }) => !day.isSkipped);
  return workouts.find((workout) => !workout.isComplete) ?? workouts[0] ?? null;
}
