import { STANDING } from '../../../data/demos/parts/basePoses';
import { findBuiltInExercise } from '../catalog/builtInExercises';
import type { Exercise, Muscle } from '../exerciseOptions';
import { createScene } from './createScene';
import type { Scene } from './createScene';
import type { DemoDefinition } from './demoDefinition';
import { getDemos } from './demoLibrary';

const POSTERIOR_MUSCLES: Muscle[] = ['triceps', 'traps', 'upper_back', 'lower_back', 'glutes', 'hamstrings', 'calves'];

/** One standing pose, seen from the side that shows `muscle`. */
function createNeutralDefinition(muscle: Muscle): DemoDefinition {
  return {
    poses: [{ ...STANDING, arms: { raise: 0, spread: 22, bend: 12 } }],
    view: POSTERIOR_MUSCLES.includes(muscle) ? 'rear' : 'diagonal',
  };
}

/** An exercise that is not in the catalog gets a motionless figure. */
export function createExerciseScene(exercise: Exercise): Scene {
  const reference = findBuiltInExercise(exercise.id)?.demo;
  if (!reference) {
    return createScene(createNeutralDefinition(exercise.primaryMuscle), { id: 'neutral', implement: 'none' }, exercise);
  }
  const definition = getDemos().get(reference.id);
  if (!definition) throw new Error(`exercise "${exercise.id}" references the unknown demo "${reference.id}"`);
  return createScene(definition, reference, exercise);
}
