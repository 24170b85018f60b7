export const foodTasks = {};
