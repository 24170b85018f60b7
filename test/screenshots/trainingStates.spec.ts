import type { Page } from '@playwright/test';

import { createLoggedWorkout, getDateFromToday, SQUAT_ITEM } from '../../core/__tests__/support/trainingRecords';
import { createRecord, expect, test } from '../e2e/support/fixtures';
import { captureWorkoutPhoto, createPlanRecords, pickExercise } from '../e2e/support/training';
import { captureScreen } from './captureScreen';

const LONG_TITLE = 'Thursday evening posterior chain and grip strength with the club';
const LONG_EXERCISE_NAME = 'Half-kneeling single-arm landmine press with a three-second eccentric and a pause';

/** From the next reload on, reading the stored records of `month` never completes. */
async function blockStoredMonth(page: Page, month: string) {
  await page.addInitScript((keySuffix) => {
    const { get } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.get = function (key) {
      return String(key).endsWith(keySuffix) ? ({} as IDBRequest) : get.call(this, key);
    };
  }, month);
}

test('training while older history loads', async ({ app, page }) => {
  const { session, setLogs } = createLoggedWorkout({ daysAgo: 120 });
  await app.openAsMember(
    { ...createPlanRecords(), 'workout-sessions': [session], 'set-logs': setLogs },
    { path: '/training' },
  );
  await expect(app.getButton('Start workout')).toBeEnabled();
  await blockStoredMonth(page, session.localDate.slice(0, 7));
  await page.reload();
  await app.tapTab('Training');
  await expect(app.getButton('Start workout')).toBeDisabled();
  await captureScreen(page, 'training-today-loading');
  await app.tapTab('History');
  await captureScreen(page, 'training-history-loading');
});

test('a workout photo while it is read', async ({ app, page, server }) => {
  await page.route(`${server.url}/coach/workout`, () => undefined);
  await app.openAsMember({}, { path: '/training' });
  await captureWorkoutPhoto(app, page);
  await expect(app.getText('Reading the workout…')).toBeVisible();
  await captureScreen(page, 'workout-capture-loading');
});

test('long workout and exercise names', async ({ app, page }) => {
  const exercise = createRecord('exercises', {
    name: LONG_EXERCISE_NAME,
    equipment: 'barbell',
    measure: 'weight_reps',
  });
  const items = [{ ...SQUAT_ITEM, exerciseId: exercise.id, sets: 1, reps: 100, weightKg: 497.5 }];
  await app.openAsMember(
    { exercises: [exercise], ...createPlanRecords({ title: LONG_TITLE, items }) },
    { path: '/training' },
  );
  await expect(app.getText(LONG_EXERCISE_NAME)).toBeVisible();
  await captureScreen(page, 'training-today-long-names');
  await app.tapButton(/^Options for/);
  await captureScreen(page, 'training-options-long-names');
  await app.tapButton('Close');
  await app.tapButton('Start workout');
  await captureScreen(page, 'gym-long-names');
  await app.tapButton('Log set 1');
  await app.tapButton('Finish workout');
  await captureScreen(page, 'gym-summary-long-names');
});

test('a missed workout', async ({ app, page }) => {
  await app.openAsMember(createPlanRecords({ date: getDateFromToday(-1) }), { path: '/training' });
  await expect(app.getHeading('Yesterday')).toBeVisible();
  await captureScreen(page, 'training-missed');
  await app.tapButton(/Lower A/);
  await captureScreen(page, 'training-missed-day');
  await app.tapButton('I already did it');
  await app.tapButton('Save as done');
  await captureScreen(page, 'training-missed-backdate');
});

test('a loaded carry and a cardio machine', async ({ app, page }) => {
  await app.openAsMember({}, { path: '/training' });
  await app.tapButton(/^Empty workout/);
  await app.tapButton('Add exercise');
  await pickExercise(app, "Farmer's carry");
  await captureScreen(page, 'gym-carry');
  await app.tapButton('Add exercise');
  await pickExercise(app, 'Rowing machine');
  await captureScreen(page, 'gym-cardio-machine');
});
