import type { chatTasks } from '../../src/coach/chat/tasks';
import type { TaskMethods } from '../../src/coach/model/task';

export const fakeChatTasks: TaskMethods<typeof chatTasks> = {};
