import { addDays, getLocalDate, getLocalInstant, listDates } from '../../src/dates/localDate';
import { MEALS } from '../../src/nutrition/foodOptions';
import { createRecord } from './createRecord';

/** 1,825 days hold 25,550 food entries and 40,150 sets. */
export const FIVE_YEAR_DAY_COUNT = 1825;
const DAILY_FOOD_COUNT = 14;
const DAILY_SET_COUNT = 22;
const EXERCISE_IDS = ['back-squat', 'bench-press', 'barbell-row', 'deadlift', 'overhead-press'];
const TYPICAL_METRIC_VALUES = [
  ['weight', 80],
  ['sleep_min', 440],
  ['hrv', 60],
  ['rhr', 55],
  ['water_ml', 2000],
] as const;

function getMorning(date: string) {
  return getLocalInstant(date, '08:00').toISOString();
}

/** Returns the records of a member who logged heavily on each of the `dayCount` days before today, and has a workout today. */
export function createHistory(dayCount: number) {
  const today = getLocalDate(new Date());
  const startDate = addDays(today, -dayCount);
  const dates = listDates(startDate, addDays(today, -1));
  const items = EXERCISE_IDS.map((exerciseId) => ({
    exerciseId,
    sets: 20,
    reps: 5,
    weightKg: null,
    durationSeconds: null,
  }));
  const goal = createRecord('goals', { startDate });
  const intake = createRecord('intakes', {
    schedule: { everyNDays: 1, timesOfDay: ['08:00'], startDate },
    stockCount: 5000,
    stockCountedAt: getMorning(startDate),
  });
  const sessions = dates.map((localDate) =>
    createRecord('workout-sessions', { localDate, startedAt: getMorning(localDate), items: [] }),
  );

  return {
    profiles: [createRecord('profiles')],
    goals: [goal],
    'food-entries': dates.flatMap((localDate, dayIndex) =>
      Array.from({ length: DAILY_FOOD_COUNT }, (_, index) => {
        const foodNumber = (dayIndex * 5 + index) % 200;
        const food = { foodItemId: `usda-${11_000 + foodNumber}`, name: `Food ${foodNumber}`, kcal: 40 + foodNumber };
        return createRecord('food-entries', {
          ...food,
          localDate,
          loggedAt: getMorning(localDate),
          meal: MEALS[index % MEALS.length],
        });
      }),
    ),
    intakes: [intake],
    'dose-logs': dates.map((localDate) =>
      createRecord('dose-logs', { intakeId: intake.id, localDate, takenAt: getMorning(localDate), slotTime: '08:00' }),
    ),
    metrics: dates.flatMap((localDate, dayIndex) =>
      TYPICAL_METRIC_VALUES.map(([type, value]) =>
        createRecord('metrics', {
          type,
          value: value * (1 + Math.sin(dayIndex) / 50),
          localDate,
          at: getMorning(localDate),
        }),
      ),
    ),
    'workout-plan-days': [createRecord('workout-plan-days', { goalId: goal.id, items })],
    'workout-sessions': sessions,
    'set-logs': sessions.flatMap(({ id: sessionId, localDate, startedAt: loggedAt }) =>
      Array.from({ length: DAILY_SET_COUNT }, (_, index) =>
        createRecord('set-logs', {
          sessionId,
          localDate,
          loggedAt,
          exerciseId: EXERCISE_IDS[Math.floor(index / 5)],
          setIndex: index % 5,
        }),
      ),
    ),
  };
}
