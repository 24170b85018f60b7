import type { intakeTasks } from '../../src/coach/intake/tasks';
import type { TaskMethods } from '../../src/coach/model/task';

export const fakeIntakeTasks: TaskMethods<typeof intakeTasks> = {};
