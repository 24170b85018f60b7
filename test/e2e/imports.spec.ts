import { SQUAT_ITEM } from '../../core/__tests__/support/trainingRecords';
import { createRecord, expect, test } from './support/fixtures';
import {
  chooseFile,
  createMealFile,
  CRONOMETER_FILE,
  HEVY_FILE,
  IMPORT_SCREEN,
  limitStorageWrites,
  RESAVED_WEIGHT_FILE,
  STRONG_FILE,
  WEIGHT_FILE,
} from './support/importFiles';
import { pickExercise } from './support/training';

test('a lift imported from over a year ago starts the plan at 70% of its load', async ({ app, page }) => {
  const goal = createRecord('goals');
  const planDay = createRecord('workout-plan-days', { goalId: goal.id, items: [SQUAT_ITEM] });
  await app.openAsMember({ goals: [goal], 'workout-plan-days': [planDay] }, IMPORT_SCREEN);
  await chooseFile(page, HEVY_FILE);
  await app.tapButton('Import 1 workout');
  await app.tapButton('See your workouts');
  await app.tapTab('Today');
  await expect(app.getText(/85 kg/)).toBeVisible();
});

test('an imported lift becomes a personal record', async ({ app, page }) => {
  await app.openAsMember({}, IMPORT_SCREEN);
  await chooseFile(page, HEVY_FILE);
  await app.tapButton('Import 1 workout');
  await expect(app.getHeading('Your history is in')).toBeVisible();
  await page.goto('/exercises/back-squat');
  // The estimated one-rep max of 120 kg × 5.
  await expect(app.getText('140 kg')).toBeVisible();
});

test('a Strong file is saved with the chosen unit and exercise', async ({ app, page }) => {
  const member = await app.openAsMember({}, IMPORT_SCREEN);
  await chooseFile(page, STRONG_FILE);
  await expect(app.getButton('Import 2 workouts')).toBeDisabled();
  await app.tapOption(/^Pounds/);
  await app.tapButton(/^Basement Contraption/);
  await app.tapButton('Find it in the library');
  await pickExercise(app, 'Face pull');
  await app.tapButton('Import 2 workouts');

  await expect
    .poll(async () =>
      (await member.pullRecords('set-logs')).map((set) => `${set.exerciseId} ${set.weightKg.toFixed(2)}`).sort(),
    )
    .toEqual(['back-squat 43.09', 'back-squat 92.99', 'bench-press 70.31', 'face-pull 31.75']);
});

test('an exercise that was left out is added by a later import, as a custom exercise', async ({ app, page }) => {
  const member = await app.openAsMember({}, IMPORT_SCREEN);
  await chooseFile(page, STRONG_FILE);
  await app.tapOption(/^Kilograms/);
  await app.tapButton('Import 2 workouts');
  await expect(app.getHeading('Your history is in')).toBeVisible();

  await chooseFile(page, STRONG_FILE);
  await app.tapOption(/^Kilograms/);
  await app.tapButton(/^Basement Contraption/);
  await app.tapButton('Add it as my own exercise');
  await app.tapOption('Shoulders');
  await app.tapOption('Machine');
  await app.tapButton('Save exercise');
  await app.tapButton('Import 1 workout');

  await expect.poll(() => member.pullRecords('set-logs')).toHaveLength(4);
  const [exercise] = await member.pullRecords('exercises');
  expect(await member.pullRecords('set-logs')).toContainEqual(
    expect.objectContaining({ exerciseId: exercise?.id, weightKg: 70 }),
  );
});

test('a skipped row is listed with its line and its cause', async ({ app, page }) => {
  await app.openAsMember({}, IMPORT_SCREEN);
  await chooseFile(page, STRONG_FILE);
  await expect(app.getText('Line 4')).toBeVisible();
  await expect(app.getText('Weight “heavy” isn’t a number.')).toBeVisible();
});

test('the question about day and month quotes a date from the file', async ({ app, page }) => {
  await app.openAsMember({}, IMPORT_SCREEN);
  await chooseFile(page, RESAVED_WEIGHT_FILE);
  await expect(app.getText('The date "06/05/2025" on line 3 can be day/month or month/day. How does')).toBeVisible();
});

test('a re-saved copy adds nothing and restores nothing that another phone deleted', async ({ app, page }) => {
  const member = await app.openAsMember({}, IMPORT_SCREEN);
  await chooseFile(page, WEIGHT_FILE);
  await app.tapOption(/^Pounds/);
  await app.tapButton('Import 2 weigh-ins');
  await expect.poll(() => member.pullRecords('metrics')).toHaveLength(2);
  const now = new Date().toISOString();
  const metrics = (await member.pullRecords('metrics'))
    .slice(1)
    .map((metric) => ({ ...metric, updatedAt: now, deletedAt: now }));
  await member.pushRecords({ metrics });

  await chooseFile(page, RESAVED_WEIGHT_FILE);
  await app.tapOption(/^Day first/);
  await app.tapButton('Continue');
  await expect(app.getHeading('Nothing new')).toBeVisible();
});

test('a file that is chosen offline is read on Retry', async ({ app, page }) => {
  await app.openAsMember({}, IMPORT_SCREEN);
  await expect(app.getHeading('Bring your history')).toBeVisible();
  await app.setOffline(true);
  await chooseFile(page, CRONOMETER_FILE);
  await expect(app.getButton('Retry')).toBeVisible();
  await app.setOffline(false);
  await app.tapButton('Retry');
  await expect(app.getHeading('2 food entries')).toBeVisible();
});

test('an import that fills the phone continues once there is space', async ({ app, page }) => {
  const member = await app.openAsMember({}, IMPORT_SCREEN);
  await chooseFile(page, createMealFile(1200));
  await expect(app.getHeading('1,200 food entries')).toBeVisible();
  const { removeLimit } = await limitStorageWrites(page, 500);
  await app.tapButton('Import 1,200 food entries');
  await expect(app.getHeading('Import paused')).toBeVisible();
  await expect(app.getText('500 of 1,200 saved')).toBeVisible();

  await removeLimit();
  await app.tapButton('Import the rest');
  await expect.poll(async () => (await member.pullRecords('food-entries')).length).toBe(1200);
});
