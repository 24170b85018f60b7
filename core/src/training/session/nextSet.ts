import type { Exercise } from '../exerciseOptions';
import { getTrialLoad, roundToLoadable } from '../progression/loads';
import type { LoadSettings } from '../progression/plates';
import { EMPTY_SET_VALUES, isWorkingSet, type LoggedSet, type Session, type SetValues } from '../workoutRecords';
import { type ExerciseLog, findLastSet } from './exerciseLogs';

const FINAL_WARM_UP = { loadShare: 0.8, reps: 3 };
const WARM_UPS = [{ loadShare: 0.4, reps: 8 }, { loadShare: 0.6, reps: 5 }, FINAL_WARM_UP];
const MAX_HEAVY_SET_REPS = 6;
const REST_SECONDS = { short: 60, standard: 90, heavy: 150 };

interface NextSetInput {
  session: Session;
  sessionSets: readonly LoggedSet[];
  log: ExerciseLog;
  exercise: Exercise;
  settings: LoadSettings;
}

/** Returns the target, with the weight of the exercise's previous set and the session's latest effort rating. */
export function prefillWorkingSet({ session, sessionSets, log, exercise, settings }: NextSetInput): SetValues {
  const { item } = log;
  const previousSet = log.sets.filter(isWorkingSet).at(-1);
  const targetKg = item.weightKg ?? getTrialLoad(exercise, settings);
  const isFindingLoad = item.weightKg === null && exercise.measure === 'weight_reps';
  return {
    ...EMPTY_SET_VALUES,
    weightKg: previousSet?.weightKg ?? (session.isLighter ? roundToLoadable(targetKg, exercise, settings) : targetKg),
    reps: isFindingLoad && previousSet ? previousSet.reps : item.reps,
    durationSeconds: item.durationSeconds,
    distanceMeters: previousSet?.distanceMeters ?? null,
    rpe: findLastSet(sessionSets.filter(isWorkingSet))?.rpe ?? null,
  };
}

/** Returns the next step of a ramp toward the working weight. A barbell ramp starts no lower than the empty bar. */
export function prefillWarmUpSet(input: NextSetInput): SetValues {
  const { log, exercise, settings } = input;
  const workingSet = prefillWorkingSet(input);
  const { loadShare, reps } = WARM_UPS[log.sets.filter((set) => set.isWarmUp).length] ?? FINAL_WARM_UP;
  const minWeightKg = exercise.equipment === 'barbell' ? getTrialLoad(exercise, settings) : 0;
  const weightKg = roundToLoadable(Math.max(minWeightKg, workingSet.weightKg * loadShare), exercise, settings);
  return {
    ...workingSet,
    isWarmUp: true,
    rpe: null,
    reps: workingSet.durationSeconds ? 0 : reps,
    weightKg: Math.min(weightKg, workingSet.weightKg),
  };
}

export function getRestSeconds(set: Pick<SetValues, 'reps' | 'durationSeconds'> & { isWarmUp?: boolean }): number {
  if (set.isWarmUp || set.durationSeconds) return REST_SECONDS.short;
  return set.reps <= MAX_HEAVY_SET_REPS ? REST_SECONDS.heavy : REST_SECONDS.standard;
}
