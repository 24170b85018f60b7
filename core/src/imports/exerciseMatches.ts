import { groupItems, sortItems } from '../collections/lists';
import type { Exercise } from '../training/exerciseOptions';
import { countSets, getNameKey, type ImportItem, listExerciseSets } from './importItems';

export interface ExerciseMatch {
  /** The name in the file. */
  name: string;
  /** Null while the exercise is unresolved; its sets are then left out. */
  exerciseId: string | null;
  isCatalogMatch: boolean;
  setCount: number;
}

/**
 * Lists the exercises of `items`, most sets first. Each resolves to the member's choice in `chosenIdsByName`, else to
 * their custom exercise of that name, else to the catalog's match.
 */
export function listExerciseMatches(
  items: readonly ImportItem[],
  customExercises: readonly Pick<Exercise, 'id' | 'name'>[],
  chosenIdsByName: ReadonlyMap<string, string>,
): ExerciseMatch[] {
  const customIdsByKey = new Map(customExercises.map(({ id, name }) => [getNameKey(name), id]));
  const matches = [...groupItems(listExerciseSets(items), ({ name }) => name)].map(([name, exercises]) => {
    const catalogId = exercises[0]?.exerciseId ?? null;
    return {
      name,
      exerciseId: chosenIdsByName.get(name) ?? customIdsByKey.get(getNameKey(name)) ?? catalogId,
      isCatalogMatch: catalogId !== null,
      setCount: countSets(exercises),
    };
  });
  return sortItems(matches, ({ setCount }) => setCount, 'descending');
}

/** Gives each exercise its resolved id, and drops unresolved exercises and the workouts that have no other. */
export function applyExerciseMatches(items: readonly ImportItem[], matches: readonly ExerciseMatch[]): ImportItem[] {
  const idsByName = new Map(matches.map(({ name, exerciseId }) => [name, exerciseId]));
  return items.flatMap((item): ImportItem[] => {
    if (item.entity !== 'workout-sessions') return [item];
    const exercises = item.exercises.flatMap((exercise) => {
      const exerciseId = idsByName.get(exercise.name);
      return exerciseId ? [{ ...exercise, exerciseId }] : [];
    });
    return exercises.length > 0 ? [{ ...item, exercises }] : [];
  });
}
