import type { foodTasks } from '../../src/coach/food/tasks';
import type { TaskMethods } from '../../src/coach/model/task';

export const fakeFoodTasks: TaskMethods<typeof foodTasks> = {};
