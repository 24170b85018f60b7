import { readFile } from 'node:fs/promises';

import { createDose, createScheduledIntake, MONDAY } from '../../core/__tests__/doses/doseFactories';
import { expect, test } from './support/fixtures';
import { listDoseReminders, MEDS_PATH, setPhoneTime, tapFirstDoseReminder } from './support/intakeFixtures';

const devSettings = { pushPermission: 'granted' };

test.beforeEach(({ page }) => setPhoneTime(page, '07:30'));

test('acceptance check 3: Took it leaves 3 of 4 doses, and Home shows the next one 7 days later', async ({ app }) => {
  await app.openAsMember({ intakes: [createScheduledIntake(7, ['08:00'], { stockCount: 4 })] });
  await expect(app.getText('Today, 8:00 AM · 4 left')).toBeVisible();

  await app.tapButton('Took it: Vitamin D');

  await expect(app.getText('Next: Mon, Feb 9, 8:00 AM · 3 left')).toBeVisible();
});

test('acceptance check 4: an injection requires a site, and its log stores it', async ({ app }) => {
  const intake = createScheduledIntake(7, ['08:00'], { name: 'Weekly injection', kind: 'injection' });
  const member = await app.openAsMember({ intakes: [intake] });
  await app.tapButton('Took it: Weekly injection');
  await expect(app.getButton('Save')).toBeDisabled();

  await app.tapOption(/^Left thigh/);
  await app.tapOption('Tired');
  await app.getField('Note').fill('Stung a little');
  await app.tapButton('Save');

  await expect
    .poll(() => member.pullRecords('dose-logs'))
    .toMatchObject([{ intakeId: intake.id, site: 'thigh_L', feeling: 'Tired', note: 'Stung a little' }]);
});

test('the site picker mirrors left and right, preselects nothing and writes nothing on cancel', async ({
  app,
  page,
}) => {
  const intake = createScheduledIntake(7, ['08:00'], { name: 'Weekly injection', kind: 'injection', stockCount: 5 });
  await app.openAsMember({
    intakes: [intake],
    'dose-logs': [createDose(intake, '2026-01-26', '08:00', { site: 'arm_L' })],
  });
  await app.tapButton('Took it: Weekly injection');

  const leftArm = page.getByRole('radio', { name: 'Left arm. Last used Mon, Jan 26' });
  expect((await leftArm.boundingBox())?.x).toBeGreaterThan(390 / 2);
  await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
  await leftArm.click();
  await app.tapButton('Close');
  await app.tapButton('Discard');
  await expect(app.getText('Today, 8:00 AM · 4 left')).toBeVisible();
});

test('offline, the last dose asks for a refill, and Undo restores it', async ({ app }) => {
  await app.openAsMember({ intakes: [createScheduledIntake(1, ['08:00'], { stockCount: 1 })] }, { path: MEDS_PATH });
  await expect(app.getText('Running low')).toBeVisible();
  await app.setOffline(true);

  await app.tapButton('Took it: Vitamin D');
  await expect(app.getText(/^Refill needed$/)).toBeVisible();
  await app.tapButton('Undo');

  await expect(app.getText('Next: today · 1 left')).toBeVisible();
});

test('a repeated dose is logged only after a confirmation', async ({ app }) => {
  const intake = createScheduledIntake(1, ['07:00'], { stockCount: 30 });
  await app.openAsMember({ intakes: [intake], 'dose-logs': [createDose(intake, MONDAY, '07:00')] });
  await app.tapButton('Took it: Vitamin D');
  await expect(app.getText('You logged Vitamin D today at 7:00 AM.')).toBeVisible();
  await app.tapButton('Cancel');
  await expect(app.getText('29 left')).toBeVisible();

  await app.tapButton('Took it: Vitamin D');
  await app.tapButton('Log it anyway');

  await expect(app.getText('28 left')).toBeVisible();
});

test('skipped and backdated doses appear in the shared history', async ({ app, page }) => {
  const intake = createScheduledIntake(1, ['08:00']);
  await setPhoneTime(page, '09:30', '2026-02-04');
  await app.openAsMember({ intakes: [intake] }, { path: `/intakes/${intake.id}` });
  await app.tapButton('Skip: Vitamin D');
  await app.tapButton('February 2: Not logged');
  await app.tapButton('Log a dose on this day');
  await app.tapButton('Save');
  await expect(app.getButton('February 2: Taken')).toBeVisible();

  await app.tapButton('Share history');
  const download = page.waitForEvent('download');
  await app.tapButton('Share');

  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    'Taken 1 of 3 · 1 skipped · 1 not logged\n• Wed, Feb 4 · 8:00 AM · Skipped\n• Mon, Feb 2 · 8:00 AM · 1000 IU',
  );
});

test('a refill adds to the doses left', async ({ app }) => {
  await app.openAsMember({ intakes: [createScheduledIntake(1, ['08:00'], { stockCount: 2 })] }, { path: MEDS_PATH });
  await app.tapButton('Refill Vitamin D');
  await app.getField('Doses added').fill('30');
  await app.tapButton('Save');

  await expect(app.getText('Next: today · 32 left')).toBeVisible();
});

test('reminders follow an edit, a pause, a resume and archiving', async ({ app }) => {
  const intake = createScheduledIntake(1, ['08:00']);
  await app.openAsMember({ intakes: [intake] }, { path: `/intakes/${intake.id}`, devSettings });
  await app.tapButton('More actions');
  await app.tapButton(/^Edit/);
  await app.tapButton('Add a time');
  await app.tapButton('Save');
  await expect
    .poll(async () => (await listDoseReminders(app)).map(({ body }) => body))
    .toContain('You have a dose scheduled for 8:00 PM.');

  await app.tapButton('More actions');
  await app.tapButton(/^Pause/);
  await expect.poll(() => listDoseReminders(app)).toHaveLength(0);
  await app.tapButton('Resume');
  await expect.poll(() => listDoseReminders(app)).toHaveLength(60);
  await app.tapButton('More actions');
  await app.tapButton(/^Archive/);
  await expect.poll(() => listDoseReminders(app)).toHaveLength(0);
});

test('reminders keep their wall-clock time in a new time zone', async ({ app, page, context }) => {
  await app.openAsMember({ intakes: [createScheduledIntake(1, ['08:00'])] }, { devSettings });
  await expect.poll(() => listDoseReminders(app)).toHaveLength(60);

  await (await context.newCDPSession(page)).send('Emulation.setTimezoneOverride', { timezoneId: 'Asia/Kathmandu' });
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

  await expect
    .poll(async () => (await listDoseReminders(app)).map(({ trigger }) => trigger))
    .toEqual(Array(60).fill({ type: 'date', at: expect.stringContaining('T02:15') }));
});

test('a dose synced from another phone cancels its reminder', async ({ app }) => {
  const intake = createScheduledIntake(1, ['08:00']);
  const member = await app.openAsMember({ intakes: [intake] }, { devSettings });
  await expect.poll(async () => (await listDoseReminders(app))[0]?.route).toContain(MONDAY);

  await app.setOffline(true);
  await member.pushRecords({ 'dose-logs': [createDose(intake, MONDAY, '08:00')] });
  await app.setOffline(false);

  await expect.poll(async () => (await listDoseReminders(app))[0]?.route).toContain('2026-02-03');
});

test('tapping a reminder opens its dose', async ({ app, page }) => {
  const intake = createScheduledIntake(1, ['08:00', '20:00']);
  const member = await app.openAsMember({ intakes: [intake] }, { devSettings });
  await tapFirstDoseReminder(app, page);
  await expect(app.getHeading('Dose reminder')).toBeVisible();

  await app.tapButton('Took it: Vitamin D');

  await expect.poll(() => member.pullRecords('dose-logs')).toMatchObject([{ localDate: MONDAY, slotTime: '08:00' }]);
});

test('signing out cancels the reminders', async ({ app }) => {
  await app.openAsMember({ intakes: [createScheduledIntake(1, ['08:00'])] }, { devSettings });
  await expect.poll(() => listDoseReminders(app)).toHaveLength(60);

  await app.tapButton('Settings');
  await app.tapButton('Sign out');
  await app.tapButton('Sign out');

  await expect.poll(() => listDoseReminders(app)).toHaveLength(0);
});
