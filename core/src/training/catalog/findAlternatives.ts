import { sortItems } from '../../collections/lists';
import type { Exercise, MovementPattern } from '../exerciseOptions';
import { findBuiltInExercise, getBuiltInExercises } from './builtInExercises';
import type { BuiltInExercise } from './catalogTypes';

const NON_STRENGTH_PATTERNS: readonly MovementPattern[] = ['cardio', 'conditioning', 'mobility'];

// Added to popularity (1 to 6). Other equipment ranks higher because a swap usually follows a busy or missing station.
const SAME_MUSCLE_BONUS = 3;
const SAME_MEASURE_BONUS = 1;
const OTHER_EQUIPMENT_BONUS = 0.5;

function scoreAlternative(exercise: Exercise, candidate: BuiltInExercise): number {
  return (
    candidate.popularity +
    (candidate.primaryMuscle === exercise.primaryMuscle ? SAME_MUSCLE_BONUS : 0) +
    (candidate.measure === exercise.measure ? SAME_MEASURE_BONUS : 0) +
    (candidate.equipment === exercise.equipment ? 0 : OTHER_EQUIPMENT_BONUS)
  );
}

/** Returns replacements with the movement pattern of `exercise`, or for a custom exercise its primary muscle. */
export function findAlternatives(exercise: Exercise, limit: number): BuiltInExercise[] {
  const pattern = findBuiltInExercise(exercise.id)?.pattern;
  const candidates = getBuiltInExercises().filter((candidate) => {
    if (pattern) return candidate.pattern === pattern && candidate.id !== exercise.id;
    return candidate.primaryMuscle === exercise.primaryMuscle && !NON_STRENGTH_PATTERNS.includes(candidate.pattern);
  });
  return sortItems(candidates, (candidate) => scoreAlternative(exercise, candidate), 'descending').slice(0, limit);
}
