import type { TaskMethods } from '../../src/coach/model/task';
import type { ExtractedWorkout, SetGroup, workoutTasks } from '../../src/coach/workout/tasks';

function createSetGroup(count: number, fields: Partial<SetGroup>): SetGroup {
  return {
    count,
    reps: null,
    weight: null,
    durationSeconds: null,
    distance: null,
    rpe: null,
    isWarmUp: false,
    ...fields,
  };
}

const SAMPLE_WORKOUT: ExtractedWorkout = {
  title: 'Sample workout',
  exercises: [
    { name: 'Bench Press (Barbell)', setGroups: [createSetGroup(3, { reps: 8, weight: { amount: 60, unit: 'kg' } })] },
    { name: 'Lat pulldowns', setGroups: [createSetGroup(3, { reps: 10, weight: { amount: 50, unit: null } })] },
    { name: 'Thunder flips', setGroups: [createSetGroup(2, { reps: 12 })] },
    { name: 'Plank', setGroups: [createSetGroup(2, { durationSeconds: 45 })] },
  ],
  cardio: null,
};

/** Answers every image with one sample. It finds no workout in text, which reaches it only when `parseWorkoutText` failed. */
export const fakeWorkoutTasks: TaskMethods<typeof workoutTasks> = {
  extractWorkout: ({ images }) =>
    Promise.resolve(images.length > 0 ? SAMPLE_WORKOUT : { title: null, exercises: [], cardio: null }),
};
