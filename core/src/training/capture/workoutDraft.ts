import { sortItems } from '../../collections/lists';
import type { CardioActivity } from '../../plan/goalOptions';
import type { PlanItem } from '../../records/schemas/workout';
import { normalizeText } from '../../text/normalizeText';
import type { Exercise } from '../exerciseOptions';
import { isTimed } from '../exerciseTraits';
import { matchExercise } from '../matchExercise';
import type { ItemTarget } from '../schedule/editPlanDay';
import { createDefaultItem } from '../schedule/planItems';
import { MAX_WORKOUT_EXERCISES, SET_COUNT_RANGE } from '../setRanges';
import { EMPTY_SET_VALUES, type PerformedExercise, type PlanDay, type SetValues } from '../workoutRecords';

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
  /** The past plan day that this draft logs. */
  planDay?: Pick<PlanDay, 'id' | 'date' | 'isDeload'>;
}

export const MAX_WORKOUT_PHOTO_COUNT = 3;
const UNMATCHED_TARGET: ItemTarget = { sets: 3, reps: 10, weightKg: null, durationSeconds: null };

export function createDraftSets({ sets, reps, weightKg, durationSeconds }: ItemTarget): SetValues[] {
  return Array.from({ length: sets }, () => ({ ...EMPTY_SET_VALUES, reps, weightKg: weightKg ?? 0, durationSeconds }));
}

/** Joins the sets of an exercise that is listed more than once. */
export function mergeDraftExercises(exercises: readonly DraftExercise[]): DraftExercise[] {
  const exercisesByKey = new Map<string, DraftExercise>();
  for (const exercise of exercises) {
    const key = exercise.exerciseId ?? normalizeText(exercise.name);
    exercisesByKey.set(key, { ...exercise, sets: [...(exercisesByKey.get(key)?.sets ?? []), ...exercise.sets] });
  }
  return [...exercisesByKey.values()].slice(0, MAX_WORKOUT_EXERCISES);
}

/** Matches names to the member's own exercises, then to the library. An exercise without sets gets the default ones. */
export function matchWrittenExercises(
  writtenExercises: readonly WrittenExercise[],
  customExercises: readonly Exercise[],
): DraftExercise[] {
  const customExercisesByName = new Map(customExercises.map((exercise) => [normalizeText(exercise.name), exercise]));
  return mergeDraftExercises(
    writtenExercises.map(({ name, sets }) => {
      const exercise = customExercisesByName.get(normalizeText(name)) ?? matchExercise(name);
      const defaultSets = createDraftSets(exercise ? createDefaultItem(exercise) : UNMATCHED_TARGET);
      return { name, exerciseId: exercise?.id ?? null, sets: sets.length > 0 ? sets : defaultSets };
    }),
  );
}

export function createDraftExercise(exercise: Exercise): DraftExercise {
  return { name: exercise.name, exerciseId: exercise.id, sets: createDraftSets(createDefaultItem(exercise)) };
}

/** Keeps the written sets when `replacement` is measured alike, because a swap often only corrects the match. */
export function swapDraftExercise({ sets }: DraftExercise, replacement: Exercise): DraftExercise {
  const isMeasuredAlike = isTimed(replacement) === sets.some((set) => set.durationSeconds || set.distanceMeters);
  return { ...createDraftExercise(replacement), ...(isMeasuredAlike && { sets }) };
}

/** Applies the changed values to every working set. Added sets repeat the last one, and warm-ups stay as they are. */
export function updateDraftSets(sets: readonly SetValues[], changes: Partial<ItemTarget>): SetValues[] {
  const workingSets = sets.filter((set) => !set.isWarmUp);
  const { sets: setCount = workingSets.length, weightKg, ...values } = changes;
  const updatedSets = Array.from({ length: setCount }, (_, index) => ({
    ...(workingSets[index] ?? workingSets.at(-1) ?? EMPTY_SET_VALUES),
    ...values,
    ...(weightKg !== undefined && { weightKg: weightKg ?? 0 }),
  }));
  return [...sets.filter((set) => set.isWarmUp), ...updatedSets];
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
