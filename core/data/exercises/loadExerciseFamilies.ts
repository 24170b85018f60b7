import type { ExerciseFamily } from '../../src/training/catalog/catalogTypes';

/** Inline `require` calls defer evaluation of the data files from app start to the first call. */
export function loadExerciseFamilies(): ExerciseFamily[] {
  const files: ExerciseFamily[][] = [
    require('./squats.json'),
    require('./lunges.json'),
    require('./deadlifts.json'),
    require('./hips.json'),
    require('./knees-and-calves.json'),
    require('./chest-presses.json'),
    require('./push-ups-and-dips.json'),
    require('./flys-and-pullovers.json'),
    require('./rows.json'),
    require('./pull-ups-and-pulldowns.json'),
    require('./shoulder-presses.json'),
    require('./shoulder-raises.json'),
    require('./rear-shoulders.json'),
    require('./curls.json'),
    require('./triceps-extensions.json'),
    require('./forearms-and-neck.json'),
    require('./crunches-and-leg-raises.json'),
    require('./planks-and-rotations.json'),
    require('./olympic-lifts.json'),
    require('./carries-and-conditioning.json'),
    require('./jumps-and-throws.json'),
    require('./cardio.json'),
    require('./mobility.json'),
  ];
  return files.flat();
}
