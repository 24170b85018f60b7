import type { Page } from '@playwright/test';

import { createLoggedWorkout, getDateFromToday, SQUAT_ITEM } from '../../../core/__tests__/support/trainingRecords';
import { getLocalInstant } from '../../../core/src/dates/localDate';
import type { Metric } from '../../../core/src/records/schemas/metric';
import type { WorkoutPlanDay } from '../../../core/src/records/schemas/workout';
import { createPlanItem } from '../../../core/src/training/workoutRecords';
import { type AppDriver, createRecord } from './fixtures';

export const PLANK_ITEM = createPlanItem({ exerciseId: 'plank', sets: 1, reps: 0, durationSeconds: 30 });

export const INTERVAL_RUN: Partial<WorkoutPlanDay> = {
  kind: 'cardio',
  title: 'Interval run',
  items: [],
  cardio: {
    activity: 'run',
    style: 'intervals',
    durationSeconds: 1200,
    interval: { workSeconds: 180, recoverySeconds: 120 },
  },
};

/** A goal with a workout today and squats in two days, after squats at 100 kg that were rated `previousRpe`. */
export function createPlanRecords(todayOverrides: Partial<WorkoutPlanDay> = {}, previousRpe = 9) {
  const goal = createRecord('goals');
  const { session, setLogs } = createLoggedWorkout({
    sets: Array(3).fill({ rpe: previousRpe }),
    session: { title: 'Leg day' },
  });
  const dayFields = { goalId: goal.id, items: [SQUAT_ITEM] };
  return {
    goals: [goal],
    chapters: [createRecord('chapters', { goalId: goal.id })],
    'workout-plan-days': [
      createRecord('workout-plan-days', { ...dayFields, title: 'Lower A', ...todayOverrides }),
      createRecord('workout-plan-days', { ...dayFields, title: 'Lower B', date: getDateFromToday(2) }),
    ],
    'workout-sessions': [session],
    'set-logs': setLogs,
  };
}

/** HRV 56 against 60 ± 10, resting heart rate 56 against 55 ± 3, and 400 minutes of sleep give a readiness of 30. */
export function createLowReadinessMetrics() {
  const createSeries = (type: Metric['type'], valuesNewestFirst: number[]) =>
    valuesNewestFirst.map((value, daysAgo) => {
      const localDate = getDateFromToday(-daysAgo);
      return createRecord('metrics', { type, value, localDate, at: getLocalInstant(localDate, '00:00').toISOString() });
    });
  return [
    ...createSeries('hrv', [56, 50, 60, 70]),
    ...createSeries('rhr', [56, 52, 55, 58]),
    ...createSeries('sleep_min', [400]),
  ];
}

/** Moves the phone's clock on without running its timers, as locking the phone does. */
export async function advancePhoneClock(page: Page, seconds: number) {
  await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + seconds * 1000);
}

export async function pickExercise(app: AppDriver, name: string) {
  await app.getField('Search exercises').fill(name);
  await app.tapButton(new RegExp(`^${name} [A-Z][a-z ]+ · `));
}

export async function captureWorkoutPhoto(app: AppDriver, page: Page) {
  await app.tapButton(/^Capture a workout/);
  const fileChooser = page.waitForEvent('filechooser');
  await app.tapButton('Choose from library');
  await (await fileChooser).setFiles('assets/icon.png');
  await app.tapButton(/^Use .*photo/);
}
