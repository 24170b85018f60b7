import { loadExerciseFamilies } from '../../../data/exercises/loadExerciseFamilies';
import { sortItems } from '../../collections/lists';
import type { BuiltInExercise } from './catalogTypes';
import { expandFamily } from './expandFamily';

let exercises: BuiltInExercise[] | undefined;
let exercisesById: Map<string, BuiltInExercise> | undefined;

/** Returns the catalog in descending popularity. The first call loads it, so do not call this at module scope. */
export function getBuiltInExercises(): readonly BuiltInExercise[] {
  exercises ??= sortItems(loadExerciseFamilies().flatMap(expandFamily), ({ popularity }) => popularity, 'descending');
  return exercises;
}

export function findBuiltInExercise(id: string): BuiltInExercise | null {
  exercisesById ??= new Map(getBuiltInExercises().map((exercise) => [exercise.id, exercise]));
  return exercisesById.get(id) ?? null;
}
