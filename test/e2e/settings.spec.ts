import { readFile } from 'node:fs/promises';

import { DAY_MS } from '@core/dates/localDate';

import { type AppDriver, createRecord, expect, test } from './support/fixtures';
import { rejectNextSync } from './support/rejectNextSync';

const openSettings = (app: AppDriver, devSettings = {}) =>
  app.openAsMember(
    { goals: [createRecord('goals', { targetKcal: 1640 })], metrics: [createRecord('metrics')] },
    { path: '/settings', devSettings },
  );

async function addAllergy(app: AppDriver) {
  await app.tapButton('Diet and allergies');
  await app.tapOption('Shellfish');
  await app.tapButton('Back');
}

test('acceptance 12: deleting the account signs out, and the old credentials fail', async ({ app, server }) => {
  const member = await openSettings(app);
  await app.tapButton('Delete account');
  await app.tapButton('Delete everything');
  await app.tapButton('Sign in');
  await app.getField('Email').fill(member.email);
  await app.tapButton('Send code');
  await expect(app.getHeading('Check your email')).toBeVisible();

  expect(await server.getSignInCode(member.email)).toBeNull();
  await expect(member.pullRecords('goals')).rejects.toThrow('410');
});

test('an export includes a change that was still queued', async ({ app, page }) => {
  await openSettings(app);
  await addAllergy(app);
  await app.tapButton(/^Export your data/);
  await app.tapOption(/^JSON/);
  const download = page.waitForEvent('download');
  await app.tapButton('Export');
  expect(await readFile(await (await download).path(), 'utf8')).toContain('shellfish');
});

test('export, deletion and sign-out are reachable without a subscription', async ({ app }) => {
  await app.openAsMember({}, { devSettings: { billing: 'expired' } });
  await app.tapButton('Settings');
  for (const name of [/^Export your data/, 'Delete account', 'Sign out'])
    await expect(app.getButton(name)).toBeVisible();
});

test('sign-out warns about unsynced changes', async ({ app }) => {
  await openSettings(app);
  await expect(app.getHeading('Settings')).toBeVisible();
  await app.setOffline(true);
  await addAllergy(app);
  await app.tapButton('Sign out');
  await expect(app.getHeading('1 change not synced')).toBeVisible();
});

test('marking a pregnancy lifts a deficit to maintenance', async ({ app, page }) => {
  const member = await openSettings(app);
  await app.tapButton('Profile');
  await page.getByRole('switch', { name: 'Pregnant or breastfeeding' }).click();
  await app.tapButton('Save');
  await expect.poll(() => member.pullRecords('goals')).toMatchObject([{ targetKcal: 2060 }]);
});

test('a target under the calorie floor cannot be saved', async ({ app }) => {
  await openSettings(app);
  await app.tapButton('Goal and targets');
  await app.getField('Calories').fill('900');
  await expect(app.getText('Enter a number from 1,200')).toBeVisible();
  await expect(app.getButton('Save targets')).toBeDisabled();
});

test('a failed write is listed and can be retried', async ({ app, page }) => {
  const member = await openSettings(app);
  await rejectNextSync(page);
  await addAllergy(app);
  await app.tapButton(/1 change didn’t sync/);
  await app.tapButton('Retry');
  await expect.poll(() => member.pullRecords('profiles')).toMatchObject([{ allergies: ['shellfish'] }]);
});

test('signing in again after an expired session syncs the queue', async ({ app, server }) => {
  const { email } = await openSettings(app);
  await expect(app.getHeading('Settings')).toBeVisible();
  await server.configureServices({ clockOffsetMs: 91 * DAY_MS });
  await addAllergy(app);
  await app.tapButton(/Sign in again to sync/);
  await app.tapButton('Sign in again');
  await app.tapButton('Send code');
  await expect(app.getHeading('Check your email')).toBeVisible();
  await app.getField('Code').fill(await server.getSignInCode(email));
  await expect(app.getHeading('Everything is synced')).toBeVisible();
});
