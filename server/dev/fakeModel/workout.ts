import type { workoutTasks } from '../../src/coach/workout/tasks';
import type { TaskMethods } from '../../src/coach/model/task';

export const fakeWorkoutTasks: TaskMethods<typeof workoutTasks> = {};
