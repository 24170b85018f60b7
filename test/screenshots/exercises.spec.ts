import { expect, test } from '../e2e/support/fixtures';
import { createPlanRecords } from '../e2e/support/training';
import { captureScreen } from './captureScreen';

const LIBRARY = { path: '/training?segment=library' };

test('browsing the exercise library', async ({ app, page }) => {
  await app.openAsDemoMember(LIBRARY);
  await expect(app.getButton(/^Back squat Quads/)).toBeVisible();
  await captureScreen(page, 'exercises-library');
  await app.tapButton(/^Back squat Quads/);
  await captureScreen(page, 'exercises-detail');
  await app.getHeading('How to do it').evaluate((heading) => heading.scrollIntoView());
  await captureScreen(page, 'exercises-detail-steps');
  await app.getHeading('Form cues').evaluate((heading) => heading.scrollIntoView());
  await captureScreen(page, 'exercises-detail-progress');
  await app.getHeading('Alternatives').evaluate((heading) => heading.scrollIntoView());
  await captureScreen(page, 'exercises-detail-alternatives');
  await app.tapButton('Back');
  await app.tapButton('Muscle: All muscles');
  await captureScreen(page, 'exercises-filter');
  await app.tapOption('Chest');
  await app.getField('Search exercises').fill('incline dumbel');
  await captureScreen(page, 'exercises-search');
  await app.tapButton(/^Neutral-grip incline dumbbell press/);
  await captureScreen(page, 'exercises-detail-variation');
});

test('adding a custom exercise', async ({ app, page }) => {
  await page.route('https://videos.example/**', (route) => route.abort());
  await app.openAsMember({}, { path: '/exercises/unknown' });
  await expect(app.getHeading('Exercise not found')).toBeVisible();
  await captureScreen(page, 'exercises-not-found');
  await app.tapButton('Browse the library');
  await app.getField('Search exercises').fill('tractor tire flip and jump-through');
  await captureScreen(page, 'exercises-no-results');
  await app.tapButton('Add your own');
  await captureScreen(page, 'exercises-custom-form');
  await app.tapButton('Save exercise');
  await captureScreen(page, 'exercises-custom-errors');
  await app.tapOption('Glutes');
  await app.tapOption('Other');
  await app.getField('Video link (optional)').fill('videos.example/watch?v=1');
  await captureScreen(page, 'exercises-custom-filled');
  await app.tapButton('Save exercise');
  await expect(app.getButton('Open link')).toBeVisible();
  await captureScreen(page, 'exercises-custom-detail');
});

test('picking a replacement exercise', async ({ app, page }) => {
  await app.openAsMember(createPlanRecords(), { path: '/training' });
  await app.tapButton('Options for Back squat');
  await app.tapButton('Swap for this workout');
  await expect(app.getHeading('Similar to Back squat')).toBeVisible();
  await captureScreen(page, 'exercises-picker');
});
