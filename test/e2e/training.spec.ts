import { createLoggedWorkout, getDateFromToday, SQUAT_ITEM } from '../../core/__tests__/support/trainingRecords';
import { getLocalDate, HOUR_MS } from '../../core/src/dates/localDate';
import { type AppDriver, createRecord, expect, test } from './support/fixtures';
import {
  advancePhoneClock,
  captureWorkoutPhoto,
  createLowReadinessMetrics,
  createPlanRecords,
  INTERVAL_RUN,
  pickExercise,
  PLANK_ITEM,
} from './support/training';

const TRAINING_TAB = { path: '/training' };

async function listNotificationTitles(app: AppDriver) {
  const notifications: { topic: string; title: string }[] = JSON.parse(
    (await app.readDevSetting('scheduledNotifications')) ?? '[]',
  );
  return notifications.filter(({ topic }) => topic === 'restTimer').map(({ title }) => title);
}

async function logSets(app: AppDriver, ...setNumbers: number[]) {
  for (const setNumber of setNumbers) await app.tapButton(`Log set ${setNumber}`);
}

test('approving a goal schedules the previewed week, starting today', async ({ app, page }) => {
  await app.openAsMember({ metrics: [createRecord('metrics')] });
  await app.tapButton('Talk to your coach');
  await app.tapButton('Lose 5 kg, lift 3× a week');
  await expect(page.getByTestId('draft-workout')).toHaveText([
    /Full body A/,
    /Easy run/,
    /Full body B/,
    /Full body C/,
    /Long run/,
  ]);
  await app.tapButton('Approve plan');
  await expect(page.getByTestId('workout-tile')).toContainText('Full body A');
});

test('a readiness of 30 offers a reversible lighter version with one set fewer at 85%', async ({ app, page }) => {
  await app.openAsMember({ ...createPlanRecords(), metrics: createLowReadinessMetrics() }, TRAINING_TAB);
  await expect(app.getText('Your readiness is 30 today.')).toBeVisible();
  const toggle = page.getByRole('switch', { name: 'Lighter version' });
  await toggle.click();
  await expect(app.getText(/^2 × 5 at 85 kg$/)).toBeVisible();
  await toggle.click();
  await expect(app.getText(/^3 × 5 at 100 kg$/)).toBeVisible();
  await toggle.click();
  await expect(toggle).toBeChecked();
  await app.tapButton('Start workout');
  await expect(app.getField('Weight')).toHaveValue('85');
});

test('all squats at 100 kg and RPE 7 raise the next target to 105 kg', async ({ app, page }) => {
  await app.openAsMember(createPlanRecords(), TRAINING_TAB);
  await expect(app.getText('3 × 5 at 100 kg')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Lighter version' })).toBeHidden();
  await app.tapButton('Start workout');
  await app.tapOption('RPE 7');
  await logSets(app, 1, 2, 3);
  await app.tapButton('Finish workout');
  await expect(app.getText('Next time: 105 kg × 5')).toBeVisible();
  await app.tapButton('Done');
  await app.tapButton(/Lower B/);
  await expect(app.getText('3 × 5 at 105 kg')).toBeVisible();
});

test('a workout done offline resumes at set 4 after a restart and syncs later', async ({ app, page }) => {
  const member = await app.openAsMember(createPlanRecords({ items: [{ ...SQUAT_ITEM, sets: 4 }, PLANK_ITEM] }));
  await page.getByTestId('workout-tile').click();
  await expect(app.getText('4 × 5 at 100 kg')).toBeVisible();
  await app.setOffline(true);
  await app.tapButton('Start workout');
  await logSets(app, 1, 2, 3);
  await expect(app.getButton('Log set 4')).toBeEnabled();

  await page.goto('/');
  await expect(page.getByTestId('workout-tile')).toContainText('3 of 5 sets done');
  await expect(app.getText(/^Training\s*50$/)).toBeVisible();
  await app.tapButton('Resume Lower A');
  await logSets(app, 4, 1);
  await app.tapButton('Finish workout');
  await expect(app.getHeading('How hard was it?')).toBeVisible();
  await app.tapOption('RPE 8');
  await app.tapButton('Done');
  await expect(app.getText(/^Training\s*100$/)).toBeVisible();

  await app.setOffline(false);
  await expect.poll(async () => (await member.pullRecords('set-logs')).filter((set) => set.rpe === 8)).toHaveLength(5);
});

test('the rest timer starts by itself, schedules a notification and stays right after a lock', async ({
  app,
  page,
}) => {
  await app.openAsMember(createPlanRecords(), TRAINING_TAB);
  await app.tapButton('Start workout');
  const loggedMs = Date.now();
  await page.clock.setFixedTime(loggedMs);
  await logSets(app, 1);
  await expect(page.getByRole('timer')).toContainText('2:30');
  await expect.poll(() => listNotificationTitles(app)).toEqual(['Rest is over']);
  await page.clock.setFixedTime(loggedMs + 100_000);
  await expect(page.getByRole('timer')).toContainText('0:50');
  await app.tapButton('Skip rest');
  await expect.poll(() => listNotificationTitles(app)).toEqual([]);
});

test('an unplanned workout stores warm-up, edited, skipped and swapped sets', async ({ app }) => {
  const member = await app.openAsMember({}, TRAINING_TAB);
  await app.tapButton(/^Empty workout/);
  await app.tapButton('Add exercise');
  await pickExercise(app, 'Bench press');
  await app.tapOption('Warm-up');
  await app.tapButton('Log warm-up');
  await expect(app.getButton('Log set 1')).toBeEnabled();
  await app.getField('Weight').fill('62,5');
  await logSets(app, 1);
  await app.tapButton(/^Set 1, done/);
  await app.getField('Reps').fill('9');
  await app.tapButton('Save set');
  await app.tapButton('Skip set');
  await app.tapButton('Swap exercise');
  await pickExercise(app, 'Push-up');
  await logSets(app, 1);

  const describeSets = async () =>
    (await member.pullRecords('set-logs'))
      .filter((set) => set.done)
      .map((set) => `${set.exerciseId} ${set.weightKg}×${set.reps} ${set.isWarmUp}`)
      .sort();
  await expect.poll(describeSets).toEqual(['bench-press 20×8 true', 'bench-press 62.5×9 false', 'push-up 0×10 false']);
});

test('a session left open for 12 hours is abandoned and keeps its sets', async ({ app }) => {
  const start = new Date(Date.now() - 12 * HOUR_MS);
  const { session, setLogs } = createLoggedWorkout({
    session: { status: 'in_progress', startedAt: start.toISOString(), localDate: getLocalDate(start) },
  });
  const member = await app.openAsMember(
    { 'workout-sessions': [session], 'set-logs': setLogs },
    { path: '/training?segment=history' },
  );
  await expect(app.getButton(/Not finished/)).toContainText('3 sets');
  await expect.poll(() => member.pullRecords('workout-sessions')).toMatchObject([{ status: 'abandoned' }]);
});

test('a swap for the rest of the plan changes later workouts', async ({ app }) => {
  await app.openAsMember(createPlanRecords(), TRAINING_TAB);
  await app.tapButton('Options for Back squat');
  await app.tapButton('Swap for the rest of the plan');
  await pickExercise(app, 'Leg press');
  await app.tapButton(/Lower B/);
  await expect(app.getHeading('Lower B')).toBeVisible();
  await expect(app.getButton('Options for Leg press')).toBeVisible();
});

test('moving a workout to tomorrow leaves a rest day', async ({ app }) => {
  const member = await app.openAsMember(createPlanRecords(), TRAINING_TAB);
  await app.tapButton('Move');
  await app.tapButton(/^Tomorrow/);
  await expect(app.getHeading('Rest day')).toBeVisible();
  await expect
    .poll(() => member.pullRecords('workout-plan-days'))
    .toContainEqual(expect.objectContaining({ title: 'Lower A', date: getDateFromToday(1) }));
});

test('deleting a workout from the history can be undone', async ({ app }) => {
  await app.openAsMember(createPlanRecords(), { path: '/training?segment=history' });
  await app.tapButton(/^Leg day/);
  await app.tapButton('Workout options');
  await app.tapButton('Delete workout');
  await expect(app.getHeading('No workouts yet')).toBeVisible();
  await app.tapButton('Undo');
  await expect(app.getButton(/^Leg day/)).toContainText('3 sets');
});

test('a GPS run prompts its intervals, survives a restart and saves its route', async ({ app, page }) => {
  const member = await app.openAsMember(
    { ...createPlanRecords(INTERVAL_RUN), 'workout-sessions': [], 'set-logs': [] },
    TRAINING_TAB,
  );
  await app.tapButton('Start run');
  await app.tapButton(/^Outdoors/);
  await expect.poll(() => listNotificationTitles(app)).toContain('Fast · 3 min');
  await advancePhoneClock(page, 400);
  await page.reload();
  await expect(app.getHeading('Fast')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Your route' })).toBeVisible();
  await app.tapButton('Finish');
  await app.tapButton('Save workout');

  await expect
    .poll(() => member.pullRecords('workout-sessions'))
    .toMatchObject([{ status: 'done', gpsTrack: { type: 'LineString' }, splits: [{ distanceMeters: 1000 }, {}] }]);
  await expect.poll(() => app.readDevSetting('trackStartMs')).toBe('');
});

test('with location refused, the member types the time and distance', async ({ app }) => {
  await app.openAsMember({}, { ...TRAINING_TAB, devSettings: { locationPromptAnswer: 'denied' } });
  await app.tapButton('Run');
  await app.tapButton(/^Outdoors/);
  await expect(app.getText('Location is off for Quotient')).toBeVisible();
  await app.tapButton('Finish');
  await app.getField('Minutes').fill('25');
  await app.getField('Seconds').fill('0');
  await app.getField('Distance').fill('5');
  await app.tapButton('Save workout');
  await expect(app.getText('5:00 /km')).toBeVisible();

  await app.tapButton('Done');
  await app.tapButton('Run');
  await expect(app.getText('allow location for Quotient')).toBeVisible();
  await expect(app.getButton(/^Outdoors/)).toBeHidden();
});

test('a planned run typed in afterwards completes the day', async ({ app }) => {
  await app.openAsMember(createPlanRecords(INTERVAL_RUN), TRAINING_TAB);
  await app.tapButton('Start run');
  await app.tapButton(/^Already done/);
  await app.tapButton('Save workout');
  await expect(app.getButton('Workout options')).toBeVisible();
  await app.tapButton('Close');
  await expect(app.getText('20 min done')).toBeVisible();
});

test('a captured workout is saved as done once its unknown name is a custom exercise', async ({ app, page }) => {
  const member = await app.openAsMember({}, TRAINING_TAB);
  await captureWorkoutPhoto(app, page);
  await expect(app.getButton('Save as done')).toBeDisabled();
  await app.tapButton('Options for Thunder flips');
  await app.tapButton('Save as a custom exercise');
  await app.tapOption('Abs');
  await app.tapOption('Bodyweight');
  await app.tapButton('Save exercise');
  await app.tapButton('Options for Lat pulldown');
  await app.tapButton('Remove');
  await expect(app.getText('Lat pulldown removed')).toBeVisible();
  await app.tapButton('Save as done');
  await app.tapButton('Save workout');

  await expect(app.getButton('Add a set of Thunder flips')).toBeVisible();
  await expect.poll(() => member.pullRecords('set-logs')).toHaveLength(7);
});

test('a workout typed offline can be scheduled', async ({ app }) => {
  await app.openAsMember({}, TRAINING_TAB);
  await app.tapButton(/^Type a workout/);
  await app.setOffline(true);
  await app.getField('Type or paste exercises').fill('RDL 4x8 80kg');
  await app.tapButton('Add to workout');
  await app.tapButton('Schedule');
  await app.tapButton(/^Today/);
  await app.tapButton('Start workout');
  await expect(app.getHeading('Romanian deadlift')).toBeVisible();
  await expect(app.getField('Weight')).toHaveValue('80');
});
