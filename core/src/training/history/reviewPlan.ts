import { sortItems } from '../../collections/lists';
import { sumValues } from '../../math/statistics';
import { listWorkoutProgress, type TrainingRecords } from '../schedule/workoutProgress';
import { computeVolumeKg } from '../session/summarizeSession';
import { createHistoryLookup } from './exerciseHistory';
import { listOneRepMaxTrend } from './personalRecords';

const MAX_GAIN_COUNT = 3;

interface PlanReview {
  plannedCount: number;
  completedCount: number;
  volumeKg: number;
  distanceMeters: number;
  /** The largest rises of an estimated one-rep max from its first value to its best. */
  strengthGains: { exerciseId: string; firstKg: number; bestKg: number }[];
}

/** Summarizes the `records` of a plan's dates. */
export function reviewPlan(records: TrainingRecords): PlanReview {
  const { sessions, setLogs } = records;
  const workouts = listWorkoutProgress(records).filter(({ day }) => !day.isSkipped);
  const getHistory = createHistoryLookup(sessions, setLogs);
  const gains = [...new Set(setLogs.map((set) => set.exerciseId))].flatMap((exerciseId) => {
    const [firstKg = 0, ...laterValues] = listOneRepMaxTrend(getHistory(exerciseId)).map(({ value }) => value);
    const bestKg = Math.max(firstKg, ...laterValues);
    return bestKg > firstKg ? [{ exerciseId, firstKg, bestKg }] : [];
  });
  return {
    plannedCount: workouts.length,
    completedCount: workouts.filter((workout) => workout.isComplete).length,
    volumeKg: computeVolumeKg(setLogs),
    distanceMeters: sumValues(sessions.map((session) => session.distanceMeters ?? 0)),
    strengthGains: sortItems(gains, ({ firstKg, bestKg }) => bestKg - firstKg, 'descending').slice(0, MAX_GAIN_COUNT),
  };
}
