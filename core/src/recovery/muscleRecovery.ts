import { groupItems, sortItems } from '../collections/lists';
import { HOUR_MS } from '../dates/localDate';
import { clampValue } from '../math/rounding';
import { sumValues } from '../math/statistics';
import type { SetLog } from '../records/schemas/workout';
import { type Exercise, type Muscle, MUSCLES } from '../training/exerciseOptions';
import { isWorkingSet } from '../training/workoutRecords';

export const MUSCLE_RECOVERY_DAYS = 3;
export const RECOVERY_BANDS = ['fresh', 'recovering', 'fatigued'] as const;
export type RecoveryBand = (typeof RECOVERY_BANDS)[number];

const RECOVERY_MS = MUSCLE_RECOVERY_DAYS * 24 * HOUR_MS;
const FATIGUE_PER_SET = 8;
const FRESH_PERCENT = 70;
const RECOVERING_PERCENT = 40;

/** A working set that still fatigues a muscle. */
export interface MuscleSet {
  setLog: SetLog;
  exercise: Exercise;
  muscle: Muscle;
  /** 1 for the exercise's primary muscle and 0.5 for a secondary one. */
  share: number;
  /** The time until this set no longer counts. */
  remainingMs: number;
}

export interface MuscleRecovery {
  muscle: Muscle;
  /** Unrounded, from 0 to 100. */
  percent: number;
  band: RecoveryBand;
  /** When the muscle reaches 70%; null while its band is `fresh`. */
  freshAt: Date | null;
  sets: MuscleSet[];
}

/** The band follows the rounded percentage, so that it agrees with the number on screen. */
function getBand(percent: number): RecoveryBand {
  if (Math.round(percent) >= FRESH_PERCENT) return 'fresh';
  return Math.round(percent) >= RECOVERING_PERCENT ? 'recovering' : 'fatigued';
}

function computeFatigue(sets: readonly MuscleSet[]): number {
  return sumValues(sets.map(({ share, remainingMs }) => (FATIGUE_PER_SET * share * remainingMs) / RECOVERY_MS));
}

/**
 * Fatigue is convex and piecewise linear in time: each piece is the decay of the sets that have not yet expired.
 * It therefore reaches the limit at the latest of the times at which those lines do.
 */
function computeMsUntilFresh(sets: readonly MuscleSet[]): number {
  const setsByExpiry = sortItems(sets, (set) => set.remainingMs);
  const crossingTimesMs = setsByExpiry.map((_, index) => {
    const activeSets = setsByExpiry.slice(index);
    const decayPerMs = (FATIGUE_PER_SET * sumValues(activeSets.map((set) => set.share))) / RECOVERY_MS;
    return (computeFatigue(activeSets) - (100 - FRESH_PERCENT)) / decayPerMs;
  });
  return Math.round(Math.max(...crossingTimesMs));
}

/** Built-in cardio and mobility exercises name muscles too, but they are not strength work. */
function isStrengthExercise(exercise: Exercise): boolean {
  return !('pattern' in exercise) || (exercise.pattern !== 'cardio' && exercise.pattern !== 'mobility');
}

function listMuscleSets(setLog: SetLog, exercise: Exercise | null, now: Date): MuscleSet[] {
  const remainingMs = clampValue(Date.parse(setLog.loggedAt) + RECOVERY_MS - now.getTime(), 0, RECOVERY_MS);
  if (!exercise || !isStrengthExercise(exercise) || remainingMs === 0) return [];
  const muscles = new Set([exercise.primaryMuscle, ...exercise.secondaryMuscles]);
  return [...muscles].map((muscle) => ({
    setLog,
    exercise,
    muscle,
    share: muscle === exercise.primaryMuscle ? 1 : 0.5,
    remainingMs,
  }));
}

/** Returns every muscle, in the order of `MUSCLES`. `setLogs` must cover the last `MUSCLE_RECOVERY_DAYS`. */
export function computeMuscleRecovery(
  setLogs: readonly SetLog[],
  findExercise: (id: string) => Exercise | null,
  now: Date,
): MuscleRecovery[] {
  const muscleSets = setLogs
    .filter(isWorkingSet)
    .flatMap((setLog) => listMuscleSets(setLog, findExercise(setLog.exerciseId), now));
  const setsByMuscle = groupItems(muscleSets, (set) => set.muscle);
  return MUSCLES.map((muscle) => {
    const sets = setsByMuscle.get(muscle) ?? [];
    const percent = Math.max(0, 100 - computeFatigue(sets));
    const band = getBand(percent);
    const freshAt = band === 'fresh' ? null : new Date(now.getTime() + computeMsUntilFresh(sets));
    return { muscle, percent, band, freshAt, sets };
  });
}
