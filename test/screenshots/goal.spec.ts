import { getLocalDate } from '@core/dates/localDate';

import { createRecord, expect, test } from '../e2e/support/fixtures';
import { captureScreen } from './captureScreen';

test('setting a goal', async ({ app, page }) => {
  await app.openAsMember({ metrics: [createRecord('metrics')] });
  await expect(app.getHeading('Set your goal')).toBeVisible();
  await captureScreen(page, 'home-new-account');
  await app.tapButton('Talk to your coach');
  await captureScreen(page, 'goal-empty');
  await app.tapButton('Lose 5 kg, lift 3× a week');
  await expect(page.getByTestId('goal-draft')).toBeVisible();
  await captureScreen(page, 'goal-draft');
  await app.tapButton('Edit the draft');
  await app.getField('Calories').fill('900');
  await captureScreen(page, 'goal-edit');
  await app.tapButton('Close');
  await app.tapButton('Approve plan');
  await expect(app.getText('So far today')).toBeVisible();
  await captureScreen(page, 'home-first-day');
});

test('choosing an event date in a stacked sheet', async ({ app, page }) => {
  await app.openAsMember({ metrics: [createRecord('metrics')] }, { path: '/goal' });
  await app.tapButton(/^Build endurance/);
  await app.tapButton('Edit the draft');
  await page.getByRole('switch', { name: 'Train for an event' }).click();
  await app.tapButton(/^Event date/);
  await captureScreen(page, 'goal-event-date');
});

test('Home with food and no goal', async ({ app, page }) => {
  await app.openAsMember({ 'food-entries': [createRecord('food-entries', { localDate: getLocalDate(new Date()) })] });
  await expect(app.getText('kcal eaten')).toBeVisible();
  await captureScreen(page, 'home-no-goal');
});

test('a goal that mentions the cycle before it is shared', async ({ app, page }) => {
  await app.openAsMember({ metrics: [createRecord('metrics')] }, { path: '/goal' });
  await app.getField('Your goal').fill('Lose 5 kg, though I gain before my period');
  await app.tapButton('Send');
  await expect(app.getText(/I only read about your cycle/)).toBeVisible();
  await captureScreen(page, 'goal-cycle-not-shared');
});
