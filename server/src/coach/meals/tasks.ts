export const mealTasks = {};
