import { findBuiltInExercise } from './catalog/builtInExercises';
import type { EquipmentType, Exercise } from './exerciseOptions';

const WEIGHTED_EQUIPMENT: readonly EquipmentType[] = ['barbell', 'dumbbell', 'kettlebell', 'cable', 'smith'];

/**
 * What a set's `weightKg` means: the weight of the implement (`external`), an optional addition to body weight
 * (`added`), a counterweight that makes the set easier (`assistance`), or nothing.
 */
export type LoadType = 'external' | 'added' | 'assistance' | 'none';

export function isTimed({ measure }: Pick<Exercise, 'measure'>): boolean {
  return measure === 'duration' || measure === 'distance';
}

export function isCardioMachine(exercise: Exercise): boolean {
  return exercise.equipment === 'machine' && isTimed(exercise);
}

export function getLoadType(exercise: Exercise): LoadType {
  const { id, name, equipment, measure } = exercise;
  if (/\bassisted\b/i.test(name)) return 'assistance';
  if (measure === 'weight_reps' || (isTimed(exercise) && WEIGHTED_EQUIPMENT.includes(equipment))) return 'external';
  const pattern = findBuiltInExercise(id)?.pattern;
  if (pattern === 'carry') return 'external';
  // Cardio with `other` equipment includes rucking, which has a load.
  return pattern === 'mobility' || (pattern === 'cardio' && equipment !== 'other') ? 'none' : 'added';
}

export function isAssisted(exercise: Exercise): boolean {
  return getLoadType(exercise) === 'assistance';
}

/** False for cardio machines and unloaded distance work, whose targets never rise. */
export function hasProgression(exercise: Exercise): boolean {
  return !isCardioMachine(exercise) && (exercise.measure !== 'distance' || getLoadType(exercise) === 'external');
}
