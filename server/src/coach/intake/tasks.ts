export const intakeTasks = {};
