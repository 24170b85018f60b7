import { chatTasks } from '../chat/tasks';
import { foodTasks } from '../food/tasks';
import { goalTasks } from '../goal/tasks';
import { intakeTasks } from '../intake/tasks';
import { mealTasks } from '../meals/tasks';
import { workoutTasks } from '../workout/tasks';
import type { TaskMethods } from './task';

export const COACH_TASKS = { ...goalTasks, ...foodTasks, ...intakeTasks, ...workoutTasks, ...mealTasks, ...chatTasks };

/** Each method resolves with validated output or rejects with a `ModelError`. */
export type CoachModel = TaskMethods<typeof COACH_TASKS>;
