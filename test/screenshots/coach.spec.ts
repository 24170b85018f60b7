import { HOUR_MS } from '@core/dates/localDate';
import type { Page } from '@playwright/test';

import { attachScalePhoto, sendMessage, skipEarlyHours } from '../e2e/support/coachChat';
import { createRecord, expect, test } from '../e2e/support/fixtures';
import { captureScreen } from './captureScreen';

test.use({ permissions: ['camera', 'microphone'] });

/** Holds requests to `url` until the returned function is called. */
async function holdRequests(page: Page, url: string) {
  let releaseRequests = () => {};
  const release = new Promise<void>((resolve) => (releaseRequests = resolve));
  await page.route(url, (route) => release.then(() => route.continue()));
  return releaseRequests;
}

test('coach answers', async ({ app, page }) => {
  test.slow();
  await skipEarlyHours(page);
  await app.openAsDemoMember();
  await expect(page.getByTestId('morning-message')).toBeVisible();
  await captureScreen(page, 'coach-home-message');
  await page.getByTestId('morning-message').click();
  await expect(app.getText('Good morning.')).toBeVisible();
  await captureScreen(page, 'coach-check-in');
  const questions = {
    protein: 'How was my protein last week?',
    exercise: 'Is my squat going up?',
    comparison: 'Do I eat more after short nights?',
    weight: 'How is my weight trend?',
    doses: 'When did I last take my injection?',
    plan: 'What’s my plan?',
    foods: 'What did I eat yesterday?',
  };
  for (const [name, question] of Object.entries(questions)) {
    await sendMessage(app, question);
    await captureScreen(page, `coach-answer-${name}`);
  }
});

test('coach proposals', async ({ app, page, server }) => {
  test.slow();
  await app.openAsDemoMember({ path: '/coach' });
  await sendMessage(app, 'Set protein to 180 g');
  await captureScreen(page, 'coach-proposal-targets');
  await page.getByTestId('proposal-card').filter({ hasText: '180 g' }).getByRole('button', { name: 'Approve' }).click();
  await sendMessage(app, 'bp 120/80');
  await page
    .getByTestId('proposal-card')
    .filter({ hasText: 'Systolic' })
    .getByRole('button', { name: 'Reject' })
    .click();
  await expect(app.getText('Rejected')).toBeVisible();
  await captureScreen(page, 'coach-proposal-decided');
  await sendMessage(app, 'I had 150 g shrimp, rice and broccoli for dinner');
  await captureScreen(page, 'coach-proposal-food');
  await sendMessage(app, 'Ran 5k in 28 min');
  await sendMessage(app, 'Swap squats for hack squat');
  await captureScreen(page, 'coach-proposal-workouts');
  await sendMessage(app, 'Add zinc, 25 mg every evening');
  await sendMessage(app, 'Should I double my dose?');
  await captureScreen(page, 'coach-proposal-intake-and-refusal');
  await server.configureServices({ clockOffsetMs: 25 * HOUR_MS });
  await page.reload();
  await expect(app.getText('Expired')).toBeVisible();
  await captureScreen(page, 'coach-proposal-expired');
});

test('coach input states', async ({ app, page, server }) => {
  test.slow();
  await app.openAsMember({ metrics: [createRecord('metrics', { value: 82.1 })] }, { path: '/coach' });
  await expect(app.getField('Message')).toBeVisible();
  await captureScreen(page, 'coach-state-empty');
  await app.tapButton('Speak your message');
  await expect(app.getButton('Finish recording')).toBeVisible();
  await captureScreen(page, 'coach-state-recording');
  await app.tapButton('Cancel recording');
  await app.tapButton('Attach a photo');
  await captureScreen(page, 'coach-state-photo-source');
  await app.tapButton('Close');
  await attachScalePhoto(app, page);
  await app.setOffline(true);
  await sendMessage(app, 'The scale this morning');
  await captureScreen(page, 'coach-state-offline');

  await app.setOffline(false);
  const releaseUpload = await holdRequests(page, '**/media');
  const releaseReply = await holdRequests(page, '**/coach/chat');
  await app.tapButton('Retry');
  await captureScreen(page, 'coach-state-uploading');
  releaseUpload();
  await expect(page.getByLabel('The coach is writing')).toBeVisible();
  await captureScreen(page, 'coach-state-typing');
  releaseReply();
  await expect(app.getButton('Your photo')).toBeVisible();
  await server.configureServices({ hasModel: false });
  await sendMessage(app, 'How was my week?');
  await captureScreen(page, 'coach-state-no-model');
  await app.setOffline(true);
  await sendMessage(app, 'I have chest pain');
  await captureScreen(page, 'coach-state-offline-emergency');
});

test('coach above a workout', async ({ app, page }) => {
  const session = createRecord('workout-sessions', { status: 'in_progress', title: 'Lower A' });
  await app.openAsMember({ 'workout-sessions': [session] }, { path: `/workouts/${session.id}` });
  await app.tapButton(/Ask your coach/);
  await captureScreen(page, 'coach-state-context');
  await app.tapButton('Swap this exercise');
  await expect(app.getButton('Approve')).toBeVisible();
  await captureScreen(page, 'coach-state-context-proposal');
});
