import type { Locator } from '@playwright/test';

import { createDailyMetrics, createMetricDaysAgo, scrubChart } from '../e2e/support/body';
import { createRecord, expect, test } from '../e2e/support/fixtures';
import { captureScreen } from './captureScreen';

function scrollToTop(locator: Locator) {
  return locator.evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

test('trends and recovery', async ({ app, page }) => {
  await app.openAsDemoMember({ path: '/body' });
  await expect(page.getByTestId('metric-card-weight')).toBeVisible();
  await captureScreen(page, 'body-trends');
  await scrollToTop(app.getButton(/^Choose cards/));
  await captureScreen(page, 'body-trends-cards');
  await app.tapButton(/^Choose cards/);
  await captureScreen(page, 'body-trends-choose');
  await app.tapButton('Close');
  await app.tapTab('Recovery');
  await captureScreen(page, 'body-recovery');
  await scrollToTop(app.getButton('Show all muscles'));
  await captureScreen(page, 'body-recovery-history');
});

for (const kinds of [
  ['weight', 'sleep', 'hrv', 'rhr'],
  ['water', 'mood', 'blood_pressure', 'glucose'],
]) {
  test(`details and forms of ${kinds.join(', ')}`, async ({ app, page }) => {
    await app.openAsDemoMember({ path: '/body' });
    for (const kind of kinds) {
      await page.getByTestId(`metric-card-${kind}`).click({ position: { x: 40, y: 30 } });
      await captureScreen(page, `metric-detail-${kind}`);
      await app.tapButton(/^Log /);
      await captureScreen(page, `metric-form-${kind}`);
      await app.tapButton('Close');
      await app.tapButton('Back');
    }
  });
}

test('score and food trends', async ({ app, page }) => {
  await app.openAsDemoMember();
  await scrollToTop(page.getByTestId('readiness-tile'));
  await captureScreen(page, 'score-home');
  await page.getByRole('img', { name: /^Q-Score/ }).click();
  await captureScreen(page, 'score-detail');
  await scrollToTop(page.getByTestId('score-history'));
  await captureScreen(page, 'score-history');
  await app.tapButton('Back');
  await app.tapTab('Food');
  await app.tapTab('Trends');
  await captureScreen(page, 'food-trends');
  await scrollToTop(app.getHeading('Week by week'));
  await captureScreen(page, 'food-trends-weeks');
});

test('a new member', async ({ app, page }) => {
  await app.openAsMember({ goals: [createRecord('goals')] }, { path: '/score' });
  await expect(page.getByTestId('score-history')).toBeVisible();
  await captureScreen(page, 'body-empty-score');
  await app.tapButton('Back');
  await app.tapTab('Food');
  await app.tapTab('Trends');
  await captureScreen(page, 'body-empty-food-trends');
  await app.tapTab('Body');
  await captureScreen(page, 'body-empty-trends');
  await page.getByTestId('metric-card-cycle').click();
  await captureScreen(page, 'body-empty-detail');
  await app.tapButton('Back');
  await app.tapButton('Add a reading');
  await captureScreen(page, 'metric-form-kinds');
  await app.tapButton('Cycle');
  await captureScreen(page, 'metric-form-cycle');
  await app.tapButton('Close');
  await app.tapTab('Recovery');
  await captureScreen(page, 'body-empty-recovery');
});

test('five years in pounds, a cycle, partial readiness and form states', async ({ app, page }) => {
  const weights = Array.from(
    { length: 1826 },
    (_, day) => 88 - day / 200 + 3 * Math.sin(day / 110) + 0.8 * Math.sin(day * day),
  );
  const metrics = [
    ...createDailyMetrics('weight', weights),
    ...createDailyMetrics('rhr', [52, 55, 58, 59]),
    ...[68, 39, 11].map((daysAgo) => createMetricDaysAgo('cycle_day', 1, daysAgo)),
    createMetricDaysAgo('bp_sys', 120),
    createMetricDaysAgo('bp_dia', 80),
  ];
  await app.openAsMember({ profiles: [createRecord('profiles', { units: 'imperial' })], metrics }, { path: '/body' });
  await app.tapOption('All time');
  await scrubChart(page, page.getByRole('img', { name: /^Weight chart/ }), 0.3);
  await captureScreen(page, 'body-state-five-years');
  await page.mouse.up();
  await page.getByTestId('metric-card-cycle').click();
  await captureScreen(page, 'metric-detail-cycle');
  await app.tapButton('Back');
  await page.getByTestId('metric-card-blood_pressure').click();
  await app.tapButton(/^120\/80/);
  await app.getField('Systolic').fill('300');
  await app.tapButton('Save');
  await captureScreen(page, 'body-state-edit-error');
  await app.getField('Systolic').fill('185');
  await app.tapButton('Save');
  await captureScreen(page, 'body-state-safety');
  await app.tapButton('OK');
  await app.tapButton('Back');
  await app.tapTab('Recovery');
  await captureScreen(page, 'body-state-partial');
  await app.tapTab('Food');
  await app.tapTab('Trends');
  await captureScreen(page, 'food-trends-learning');
});

test('the muscle map after training', async ({ app, page }) => {
  const session = createRecord('workout-sessions');
  const setLogs = ['bench-press', 'incline-bench-press', 'back-squat'].flatMap((exerciseId) =>
    [0, 1, 2, 3].map((setIndex) => createRecord('set-logs', { sessionId: session.id, exerciseId, setIndex })),
  );
  await app.openAsMember({ 'workout-sessions': [session], 'set-logs': setLogs }, { path: '/body?segment=recovery' });
  await scrollToTop(page.getByTestId('muscle-recovery'));
  await captureScreen(page, 'body-recovery-map');
  await app.tapButton(/^Chest/);
  await captureScreen(page, 'body-recovery-muscle');
});

test('connecting the health store', async ({ app, page }) => {
  await app.openAsMember({}, { path: '/health-sources' });
  await expect(app.getButton('Connect')).toBeVisible();
  await captureScreen(page, 'health-disconnected');
  await app.tapButton('Connect');
  await expect(app.getText(/^Last checked/)).toBeVisible();
  await captureScreen(page, 'health-connected');
  for (const state of ['refused', 'failing', 'needs_install', 'unavailable']) {
    await page.evaluate((value) => {
      localStorage.setItem('quotient-dev:health', value);
      document.dispatchEvent(new Event('visibilitychange'));
    }, state);
    await captureScreen(page, `health-${state}`);
  }
  await app.tapButton('Disconnect');
  await captureScreen(page, 'health-disconnect');
});
