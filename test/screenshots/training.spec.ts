import { getDateFromToday, SQUAT_ITEM } from '../../core/__tests__/support/trainingRecords';
import { createRecord, expect, test } from '../e2e/support/fixtures';
import {
  advancePhoneClock,
  captureWorkoutPhoto,
  createLowReadinessMetrics,
  createPlanRecords,
  INTERVAL_RUN,
  PLANK_ITEM,
} from '../e2e/support/training';
import { captureScreen } from './captureScreen';

test('the training tab', async ({ app, page }) => {
  await app.openAsDemoMember({ path: '/training' });
  await expect(app.getButton('Options for Back squat')).toBeVisible();
  await captureScreen(page, 'training-today');
  await app.tapButton('Options for Bench press');
  await captureScreen(page, 'training-exercise-options');
  await app.tapButton('Change the target');
  await captureScreen(page, 'training-target');
  await app.tapButton('Close');
  await app.tapButton('Move');
  await captureScreen(page, 'training-move');
  await app.tapButton('Close');

  await app.tapTab('Plan');
  await captureScreen(page, 'training-plan');
  await app.tapButton('Next week');
  await app.tapButton('Next week');
  await app.getButton('Change your goal').scrollIntoViewIfNeeded();
  await captureScreen(page, 'training-plan-cardio');
  await app.tapButton(/Full body B/);
  await captureScreen(page, 'training-deload-day');
});

test('a new plan', async ({ app, page }) => {
  await app.openAsMember({ metrics: [createRecord('metrics')] }, { path: '/goal' });
  await app.tapButton('Lose 5 kg, lift 3× a week');
  await page.getByTestId('draft-workout').last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'training-week-preview');
  await app.tapButton('Approve plan');
  await app.tapTab('Training');
  await captureScreen(page, 'training-first-day');
  await app.tapTab('Plan');
  await captureScreen(page, 'training-first-chapter');
});

test('workout history', async ({ app, page }) => {
  await app.openAsDemoMember({ path: '/training?segment=history' });
  await expect(app.getText('Long run')).toBeVisible();
  await captureScreen(page, 'training-history');
  await app.getText('Long run').click();
  await captureScreen(page, 'training-history-run');
  await app.tapButton('Close');
  await app.getText('Full body A').click();
  await captureScreen(page, 'training-history-strength');
  await app.tapButton('Workout options');
  await captureScreen(page, 'training-history-options');
  await app.tapButton('Close');
  await app.tapButton(/^Back squat/);
  await app.getHeading('Recent sessions').scrollIntoViewIfNeeded();
  await captureScreen(page, 'training-exercise-progress');
});

test('gym mode', async ({ app, page }) => {
  await app.openAsMember(createPlanRecords({ items: [SQUAT_ITEM, PLANK_ITEM] }, 7), { path: '/training' });
  await app.tapButton('Start workout');
  await captureScreen(page, 'gym-first-set');
  await app.tapOption('RPE 7');
  await app.tapButton('Log set 1');
  await app.tapButton('Log set 2');
  await expect(app.getButton('Log set 3')).toBeEnabled();
  await captureScreen(page, 'gym-resting');
  await app.tapButton(/^Set 1, done/);
  await app.getField('Reps').fill('150');
  await captureScreen(page, 'gym-edit-set');
  await app.getField('Reps').fill('5');
  await app.tapButton('Save set');
  await app.tapButton('Minimize workout');
  await app.tapTab('Home');
  await captureScreen(page, 'gym-minimized');

  await app.tapButton('Resume Lower A');
  await app.tapOption('Warm-up');
  await app.getButton('Add exercise').scrollIntoViewIfNeeded();
  await captureScreen(page, 'gym-warm-up');
  await app.tapOption('Warm-up');
  await app.tapButton('Log set 3');
  await app.tapButton('Start timer');
  await captureScreen(page, 'gym-timed-set');
  await app.tapButton('Finish');
  await captureScreen(page, 'gym-finish-early');
  await app.tapButton('Keep training');
  await app.tapButton('Stop timer');
  await app.getField('Seconds').fill('30');
  await app.tapOption('RPE 7');
  await app.tapButton('Log set 1');
  await app.tapButton('Finish workout');
  await captureScreen(page, 'gym-summary');
  await app.getButton('Add exercise').scrollIntoViewIfNeeded();
  await captureScreen(page, 'gym-summary-exercises');
});

test('a day of low readiness, then a rest day', async ({ app, page }) => {
  await app.openAsMember({ ...createPlanRecords(), metrics: createLowReadinessMetrics() }, { path: '/training' });
  await page.getByRole('switch', { name: 'Lighter version' }).click();
  await captureScreen(page, 'training-lighter');
  await app.tapButton('Skip');
  await captureScreen(page, 'training-rest-day');
});

test('a plan that has ended', async ({ app, page }) => {
  const member = await app.openAsDemoMember({ path: '/training?segment=plan' });
  const goals = await member.pullRecords('goals');
  const ending = { endDate: getDateFromToday(-1), updatedAt: new Date().toISOString() };
  const chapters = await member.pullRecords('chapters');
  await member.pushRecords({
    goals: goals.map((goal) => ({ ...goal, ...ending })),
    chapters: chapters.map((chapter) => ({
      ...chapter,
      ...ending,
      deletedAt: chapter.index > 0 ? ending.updatedAt : null,
    })),
  });
  await page.reload();
  await expect(app.getButton('Choose your next goal')).toBeVisible();
  await captureScreen(page, 'training-plan-review');
});

test('training without a plan', async ({ app, page }) => {
  await app.openAsMember({}, { path: '/training', devSettings: { locationPromptAnswer: 'denied' } });
  await expect(app.getHeading('No plan yet')).toBeVisible();
  await captureScreen(page, 'training-no-plan');
  await app.tapButton('Ride');
  await app.tapButton(/^Outdoors/);
  await captureScreen(page, 'cardio-location-refused');
  await app.tapButton('Discard');
  await app.tapButton('Discard workout');
  await app.tapTab('History');
  await captureScreen(page, 'training-history-empty');
  await app.tapButton('Start a workout');
  await captureScreen(page, 'training-new-workout');
  await app.tapButton(/^Empty workout/);
  await captureScreen(page, 'gym-empty');
  await page.goto('/workouts/missing');
  await expect(app.getHeading('This workout is gone')).toBeVisible();
  await captureScreen(page, 'training-missing-workout');
});

test('an interval run', async ({ app, page }) => {
  await app.openAsMember(createPlanRecords(INTERVAL_RUN), { path: '/training' });
  await expect(app.getButton('Start run')).toBeVisible();
  await captureScreen(page, 'cardio-planned');
  await app.tapButton('Start run');
  await captureScreen(page, 'cardio-start');
  await app.tapButton(/^Already done/);
  await captureScreen(page, 'cardio-typed');
  await app.tapButton('Close');
  await app.tapButton('Start run');
  await app.tapButton(/^Outdoors/);
  await expect(app.getText('GPS on')).toBeVisible();
  await advancePhoneClock(page, 720);
  await expect(app.getHeading('Splits')).toBeVisible();
  await captureScreen(page, 'cardio-running');
  await app.tapButton('Finish');
  await captureScreen(page, 'cardio-finish');
});

test('capturing a workout', async ({ app, page }) => {
  await app.openAsMember({}, { path: '/training' });
  await app.tapButton(/^Type a workout/);
  await app.setOffline(true);
  await app.getField('Type or paste exercises').fill('the usual leg day');
  await app.tapButton('Add to workout');
  await captureScreen(page, 'workout-draft-offline');
  await app.setOffline(false);
  await app.tapButton('Close');
  await captureWorkoutPhoto(app, page);
  await expect(app.getText('Not in the library')).toBeVisible();
  await captureScreen(page, 'workout-draft');
  await app.tapButton('Options for Thunder flips');
  await captureScreen(page, 'workout-draft-unmatched');
});
