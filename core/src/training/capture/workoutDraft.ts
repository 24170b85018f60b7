import { sortItems } from '../../collections/lists';
import type { CardioActivity } from '../../plan/goalOptions';
import type { PlanItem } from '../../records/schemas/workout';
import { normalizeText } from '../../text/normalizeText';
import { findBuiltInExercise } from '../catalog/builtInExercises';
import type { Exercise } from '../exerciseOptions';
import { matchExercise } from '../matchExercise';
import type { ItemTarget } from '../schedule/editPlanDay';
import { createDefaultItem } from '../schedule/planItems';
import { MAX_WORKOUT_EXERCISES, SET_COUNT_RANGE } from '../setRanges';
import { EMPTY_SET_VALUES, type PerformedExercise, type SetValues } from '../workoutRecords';

/** An exercise as a photo or text names it. `sets` is empty when it states none. */
export interface WrittenExercise {
  name: string;
  sets: SetValues[];
}

export interface DraftExercise extends WrittenExercise {
  /** Null when the library has no confident match for `name`. */
  exerciseId: string | null;
}

export interface WorkoutDraft {
  title: string;
  exercises: DraftExercise[];
  /** Set in place of `exercises` for a run, ride or walk. */
  cardio: { activity: CardioActivity | null; durationSeconds: number | null; distanceMeters: number | null } | null;
}

const UNMATCHED_TARGET: ItemTarget = { sets: 3, reps: 10, weightKg: null, durationSeconds: null };

export function createDraftSets({ sets, reps, weightKg, durationSeconds }: ItemTarget): SetValues[] {
  return Array.from({ length: sets }, () => ({ ...EMPTY_SET_VALUES, reps, weightKg: weightKg ?? 0, durationSeconds }));
}

/** Matches names to the member's own exercises, then to the library. Repeats of one exercise are merged. */
export function matchWrittenExercises(
  writtenExercises: readonly WrittenExercise[],
  customExercises: readonly Exercise[],
): DraftExercise[] {
  const customIdsByName = new Map(customExercises.map(({ name, id }) => [normalizeText(name), id]));
  const exercisesByKey = new Map<string, DraftExercise>();
  for (const { name, sets } of writtenExercises) {
    const exerciseId = customIdsByName.get(normalizeText(name)) ?? matchExercise(name)?.id ?? null;
    const key = exerciseId ?? normalizeText(name);
    exercisesByKey.set(key, { name, exerciseId, sets: [...(exercisesByKey.get(key)?.sets ?? []), ...sets] });
  }
  return [...exercisesByKey.values()].slice(0, MAX_WORKOUT_EXERCISES).map((exercise) => {
    if (exercise.sets.length > 0) return exercise;
    const builtInExercise = findBuiltInExercise(exercise.exerciseId ?? '');
    return {
      ...exercise,
      sets: createDraftSets(builtInExercise ? createDefaultItem(builtInExercise) : UNMATCHED_TARGET),
    };
  });
}

/** Reduces sets to one target: the number of working sets, with the heaviest one's values. */
export function getDraftTarget(sets: readonly SetValues[]): ItemTarget {
  const workingSets = sets.some((set) => !set.isWarmUp) ? sets.filter((set) => !set.isWarmUp) : sets;
  const [topSet = EMPTY_SET_VALUES] = sortItems(workingSets, (set) => set.weightKg, 'descending');
  return {
    sets: Math.min(workingSets.length, SET_COUNT_RANGE.max),
    reps: topSet.reps,
    weightKg: topSet.weightKg || null,
    durationSeconds: topSet.durationSeconds,
  };
}

/** Returns the matched exercises, for `createFinishedSessionChanges`. */
export function listPerformedExercises(exercises: readonly DraftExercise[]): PerformedExercise[] {
  return exercises.flatMap(({ exerciseId, sets }) => (exerciseId ? [{ exerciseId, sets }] : []));
}

/** Returns the matched exercises as the items of a plan day. */
export function listDraftItems(exercises: readonly DraftExercise[]): PlanItem[] {
  return exercises.flatMap(({ exerciseId, sets }) => (exerciseId ? [{ exerciseId, ...getDraftTarget(sets) }] : []));
}
