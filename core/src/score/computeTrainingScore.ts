import type { SetLog, WorkoutPlanDay, WorkoutSession } from '../records/schemas/workout';
import { listWorkoutProgress } from '../training/schedule/workoutProgress';

/** The training records of one local date. */
export interface TrainingDayRecords {
  planDays: readonly WorkoutPlanDay[];
  sessions: readonly WorkoutSession[];
  setLogs: readonly SetLog[];
}

/** Returns 100 when the planned training is done or none is planned, 50 when part of it is done, and 0 otherwise. */
export function computeTrainingScore(records: TrainingDayRecords): number {
  const workouts = listWorkoutProgress(records).filter(({ day }) => !day.isSkipped);
  if (workouts.every((workout) => workout.isComplete)) return 100;
  return workouts.some((workout) => workout.doneAmount > 0) ? 50 : 0;
}
