import type { PlanItem } from '../../records/schemas/workout';
import type { ExercisePerformance } from '../history/exerciseHistory';
import type { Session, SetValues } from '../workoutRecords';

export const MAX_PASSING_RPE = 8;
/** Without a target load, a set under this share of the heaviest is a trial or an unmarked warm-up. */
const TRIAL_SET_SHARE = 0.8;

/** Only `passed` raises the target. `failed` means that a set fell short of its reps or time. */
export type Outcome = 'passed' | 'failed' | 'too_hard' | 'unrated' | 'incomplete';

export function evaluateSets(
  sets: readonly SetValues[],
  target: Pick<PlanItem, 'sets' | 'reps' | 'durationSeconds'>,
): Outcome {
  const isShort = (set: SetValues): boolean =>
    target.durationSeconds ? (set.durationSeconds ?? 0) < target.durationSeconds : set.reps < target.reps;
  if (sets.some(isShort)) return 'failed';
  if (sets.some(({ rpe }) => rpe !== null && rpe > MAX_PASSING_RPE)) return 'too_hard';
  if (sets.some(({ rpe }) => rpe === null)) return 'unrated';
  return sets.length < target.sets ? 'incomplete' : 'passed';
}

export function countsForProgression(session: Pick<Session, 'isLighter' | 'isDeload'>): boolean {
  return !session.isLighter && !session.isDeload;
}

/** Returns the lowest working load, which progression continues from. */
export function getWorkingLoadKg({ sets, target }: ExercisePerformance): number {
  const weightsKg = sets.map((set) => set.weightKg);
  const thresholdKg = target?.weightKg ? 0 : Math.max(...weightsKg) * TRIAL_SET_SHARE;
  return Math.min(...weightsKg.filter((weightKg) => weightKg >= thresholdKg));
}

/** Returns the rep count that a performance aimed for: the plan's, or without a target load, the most at a working load. */
export function getIntendedReps(performance: ExercisePerformance): number {
  const { sets, target } = performance;
  if (target?.weightKg) return target.plannedReps ?? target.reps;
  const workingLoadKg = getWorkingLoadKg(performance);
  return Math.max(...sets.filter((set) => set.weightKg >= workingLoadKg).map((set) => set.reps));
}
