export const workoutTasks = {};
