import type { mealTasks } from '../../src/coach/meals/tasks';
import type { TaskMethods } from '../../src/coach/model/task';

export const fakeMealTasks: TaskMethods<typeof mealTasks> = {};
