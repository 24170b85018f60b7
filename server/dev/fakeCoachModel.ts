import type { CoachModel } from '../src/coach/model/coachModel';
import { fakeChatTasks } from './fakeModel/chat';
import { fakeFoodTasks } from './fakeModel/food';
import { fakeGoalTasks } from './fakeModel/goal';
import { fakeIntakeTasks } from './fakeModel/intake';
import { fakeMealTasks } from './fakeModel/meals';
import { fakeWorkoutTasks } from './fakeModel/workout';

/** Reads everyday sentences by pattern, and answers any image with a result that is labeled as a sample. */
export const fakeCoachModel: CoachModel = {
  ...fakeGoalTasks,
  ...fakeFoodTasks,
  ...fakeIntakeTasks,
  ...fakeWorkoutTasks,
  ...fakeMealTasks,
  ...fakeChatTasks,
};
