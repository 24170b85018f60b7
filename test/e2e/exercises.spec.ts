import { createRecord, expect, test } from './support/fixtures';
import { createPlanRecords } from './support/training';

const LIBRARY = { path: '/training?segment=library' };
const VIDEO_URL = 'https://videos.example/tire-flip.webm';

/** Runs in the browser and returns the bytes of a short WebM clip. */
async function recordVideoClip() {
  const canvas = document.createElement('canvas');
  const drawTimer = setInterval(() => canvas.getContext('2d')?.fillRect(0, 0, 10, 10), 30);
  const recorder = new MediaRecorder(canvas.captureStream(), { mimeType: 'video/webm' });
  const clip = new Promise<Blob>((resolve) => recorder.addEventListener('dataavailable', ({ data }) => resolve(data)));
  recorder.addEventListener('start', () => setTimeout(() => recorder.stop(), 1000));
  recorder.start();
  const buffer = await (await clip).arrayBuffer();
  clearInterval(drawTimer);
  return [...new Uint8Array(buffer)];
}

test('search works offline and tolerates a typo', async ({ app }) => {
  await app.openAsMember({}, LIBRARY);
  await expect(app.getButton(/^Back squat Quads/)).toBeVisible();
  await app.setOffline(true);

  await app.getField('Search exercises').fill('romainian dead');

  await expect(app.getButton(/^Romanian deadlift Hamstrings/)).toBeVisible();
});

test('the muscle and equipment filters combine', async ({ app }) => {
  await app.openAsMember({}, LIBRARY);

  await app.tapButton('Muscle: All muscles');
  await app.tapOption('Adductors');
  await app.tapButton('Equipment: All equipment');
  await app.tapOption('Cable');

  await expect(app.getHeading('1 exercise')).toBeVisible();
  await expect(app.getButton(/^Cable hip adduction/)).toBeVisible();
});

test('an exercise opens with its demo and steps', async ({ app, page }) => {
  await app.openAsMember({}, LIBRARY);

  await app.tapButton(/^Back squat Quads/);

  await expect(page.getByRole('img', { name: /Back squat demo/ })).toBeVisible();
  await expect(app.getText('Push the floor away to stand tall.')).toBeVisible();
});

test('a search without results becomes a custom exercise that syncs', async ({ app }) => {
  const member = await app.openAsMember({}, LIBRARY);
  await app.getField('Search exercises').fill('tractor tire flip');

  await app.tapButton('Add your own');
  await app.tapOption('Glutes');
  await app.tapOption('Other');
  await app.tapButton('Save exercise');

  await expect(app.getHeading('Tractor tire flip')).toBeVisible();
  await expect
    .poll(() => member.pullRecords('exercises'))
    .toMatchObject([{ name: 'Tractor tire flip', primaryMuscle: 'glutes', equipment: 'other', custom: true }]);
});

test('closing the form asks before discarding typed text', async ({ app }) => {
  await app.openAsMember({}, LIBRARY);
  await app.tapButton('Add custom');
  await app.getField('Name').fill('Tire flip');

  await app.tapButton('Close');
  await app.tapButton('Keep editing');

  await expect(app.getField('Name')).toHaveValue('Tire flip');
});

test('a custom exercise can be renamed', async ({ app }) => {
  const exercise = createRecord('exercises', { name: 'Tire flip' });
  await app.openAsMember({ exercises: [exercise] }, { path: `/exercises/${exercise.id}` });

  await app.tapButton('Edit');
  await app.getField('Name').fill('Heavy tire flip');
  await app.tapButton('Save exercise');

  await expect(app.getHeading('Heavy tire flip')).toBeVisible();
});

test('deleting a custom exercise can be undone', async ({ app }) => {
  await app.openAsMember({ exercises: [createRecord('exercises', { name: 'Tire flip' })] }, LIBRARY);
  await app.tapButton(/^Tire flip/);
  await app.tapButton('Delete');
  await expect(app.getField('Search exercises')).toBeVisible();
  await expect(app.getButton(/^Tire flip/)).toBeHidden();

  await app.tapButton('Undo');

  await expect(app.getButton(/^Tire flip/)).toBeVisible();
});

test('a custom exercise that was deleted on another phone keeps its name', async ({ app }) => {
  const exercise = createRecord('exercises', { name: 'Tire flip', deletedAt: new Date().toISOString() });

  await app.openAsMember({ exercises: [exercise] }, { path: `/exercises/${exercise.id}` });

  await expect(app.getHeading('Tire flip')).toBeVisible();
  await expect(app.getText('You deleted this exercise.')).toBeVisible();
});

test('a link to a video file plays', async ({ app, page }) => {
  const exercise = createRecord('exercises', { demoUrl: VIDEO_URL });
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  const body = Buffer.from(await page.evaluate(recordVideoClip));
  await page.route(VIDEO_URL, (route) => route.fulfill({ contentType: 'video/webm', body }));

  await app.openAsMember({ exercises: [exercise] }, { path: `/exercises/${exercise.id}` });

  await expect
    .poll(() => page.locator('video').evaluate((video: HTMLVideoElement) => video.played.length))
    .toBeGreaterThan(0);
});

test('a link that is not a video file can be opened outside the app', async ({ app, page }) => {
  const exercise = createRecord('exercises', { demoUrl: VIDEO_URL });
  await page.route(VIDEO_URL, (route) => route.fulfill({ contentType: 'text/html', body: '<p>A web page</p>' }));

  await app.openAsMember({ exercises: [exercise] }, { path: `/exercises/${exercise.id}` });

  await expect(app.getButton('Open link')).toBeVisible();
});

test('an exercise created in the picker joins the workout', async ({ app }) => {
  await app.openAsMember(createPlanRecords(), { path: '/training' });
  await app.tapButton('Add exercise');

  await app.tapButton('Add custom');
  await app.getField('Name').fill('Log press');
  await app.tapOption('Shoulders');
  await app.tapOption('Other');
  await app.tapButton('Save exercise');

  await expect(app.getButton('Options for Log press')).toBeVisible();
});
