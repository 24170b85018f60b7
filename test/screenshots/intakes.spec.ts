import { createDose, createScheduledIntake, MONDAY } from '../../core/__tests__/doses/doseFactories';
import { recordClip, tapShutter } from '../e2e/support/capture';
import { createRecord, expect, test } from '../e2e/support/fixtures';
import { MEDS_PATH, setPhoneTime, tapFirstDoseReminder } from '../e2e/support/intakeFixtures';
import { captureScreen } from './captureScreen';

test('the list, an injection and its history', async ({ app, page }) => {
  await app.openAsDemoMember({ path: MEDS_PATH });
  await expect(app.getHeading('All items')).toBeVisible();
  await captureScreen(page, 'meds-today');
  await app.getText('never recommends').scrollIntoViewIfNeeded();
  await captureScreen(page, 'meds-all-items');
  await app.tapButton(/^Weekly injection.*4 left/);
  await captureScreen(page, 'meds-detail');
  await app.tapButton('Share history');
  await captureScreen(page, 'meds-share');
  await app.tapButton('Close');
  await page.mouse.move(150, 300);
  await page.mouse.wheel(0, 600);
  await captureScreen(page, 'meds-history');
  await app.tapButton('More actions');
  await captureScreen(page, 'meds-menu');
  await app.tapButton('Close');
  await app.tapButton('Took it: Weekly injection');
  await app.tapOption(/^Left thigh/);
  await captureScreen(page, 'meds-site-picker');
});

test('late, repeated and reminded doses', async ({ app, page }) => {
  const metformin = createScheduledIntake(1, ['08:00', '20:00'], {
    name: 'Metformin hydrochloride extended release',
    kind: 'medication',
    doseText: '500 mg',
    note: 'With food',
    stockCount: 1,
  });
  const injection = createScheduledIntake(7, ['08:00'], { name: 'B12 injection', kind: 'injection', doseText: '1 ml' });
  const pausedIntake = createScheduledIntake(1, ['08:00'], { active: false });
  await setPhoneTime(page, '01:30', '2026-02-04');
  await app.openAsMember(
    {
      goals: [createRecord('goals', { startDate: MONDAY })],
      intakes: [metformin, injection, pausedIntake],
      'dose-logs': [createDose(metformin, MONDAY, '08:00')],
    },
    { devSettings: { pushPermission: 'granted' } },
  );
  await expect(app.getText('Refill needed')).toBeVisible();
  await captureScreen(page, 'doses-home');
  await app.tapButton('Took it: B12 injection');
  await captureScreen(page, 'doses-late-injection');
  await app.tapButton('Close');
  await tapFirstDoseReminder(app, page);
  await captureScreen(page, 'doses-reminder');
  await app.tapButton(/^Took it: Metformin/);
  await captureScreen(page, 'doses-which-day');
  await app.tapButton('Yesterday’s dose');
  await expect(app.getButton('Undo')).toBeVisible();
  await app.tapButton(/^Took it: Metformin/);
  await captureScreen(page, 'doses-repeat');
  await app.tapButton('Cancel');
  await app.tapButton(/^Metformin/);
  await captureScreen(page, 'doses-detail-refill-needed');
  await app.tapButton('Refill');
  await app.getField('Doses added').fill('60');
  await captureScreen(page, 'doses-refill');
  await app.tapButton('Close');
  await app.tapButton('February 2: Some taken');
  await captureScreen(page, 'doses-day');
  await app.tapButton('Log the 8:00 PM dose');
  await expect(app.getHeading('When did you take it?')).toBeVisible();
  await captureScreen(page, 'doses-backdate');
  await app.tapButton('Close');
  await app.tapButton('More actions');
  await app.tapButton(/^Edit/);
  await expect(app.getField('Name')).toBeVisible();
  await captureScreen(page, 'doses-edit-item');
  await app.tapButton('Close');
  await app.tapButton('More actions');
  await app.tapButton('Delete');
  await expect(app.getHeading(/^Delete Metformin/)).toBeVisible();
  await captureScreen(page, 'doses-delete-item');
  await app.tapButton('Delete');
  await expect(app.getHeading('No longer on your list')).toBeVisible();
  await captureScreen(page, 'doses-missing-item');
});

test('adding by typing and by label photo', async ({ app, page }) => {
  await app.openAsMember({}, { path: MEDS_PATH });
  await expect(app.getButton('Type it')).toBeVisible();
  await captureScreen(page, 'intake-empty-list');
  await app.tapButton('Type it');
  await captureScreen(page, 'intake-form');
  await app.getField('Name').fill('Whey protein');
  await captureScreen(page, 'intake-form-protein');
  await app.tapButton('Scan label');
  await tapShutter(app);
  await expect(app.getButton('Use 1 photo')).toBeVisible();
  await captureScreen(page, 'intake-camera');
  await app.setOffline(true);
  await app.tapButton('Use 1 photo');
  await expect(app.getText('Needs connection')).toBeVisible();
  await captureScreen(page, 'intake-camera-offline');
  await app.setOffline(false);
  await app.tapButton('Retry');
  await expect(app.getButton('Label photo 1')).toBeVisible();
  await captureScreen(page, 'intake-form-from-label');
  await app.tapOption('Every few days');
  await app.tapButton('Add a time');
  await app.getField('Doses left').fill('2.5');
  await app.tapButton('Save');
  await app.getField('Note').scrollIntoViewIfNeeded();
  await captureScreen(page, 'intake-form-error');
});

test('adding by voice', async ({ app, page, server }) => {
  await server.configureServices({ transcript: 'Magnesium glycinate every evening at 9 pm' });
  await app.openAsMember({}, { path: '/intakes/voice' });
  await expect(app.getButton('Start recording')).toBeVisible();
  await captureScreen(page, 'voice-ready');
  await app.tapButton('Start recording');
  await expect(app.getText(/^5[0-7] s left$/)).toBeVisible();
  await captureScreen(page, 'voice-recording');
  await app.setOffline(true);
  await app.tapButton('Finish recording');
  await expect(app.getText('Needs connection')).toBeVisible();
  await captureScreen(page, 'voice-offline');
  await app.setOffline(false);
  await app.tapButton('Retry');
  await expect(app.getField('Transcript')).toBeVisible();
  await captureScreen(page, 'voice-transcript');
  await app.tapButton('Continue');
  await expect(app.getField('Name')).toBeVisible();
  await captureScreen(page, 'voice-intake-form');
});

test('a recording while it is transcribed', async ({ app, page, server }) => {
  await page.route(`${server.url}/coach/transcribe`, () => undefined);
  await app.openAsMember({}, { path: '/intakes/voice' });
  await recordClip(app);
  await expect(app.getText('Writing down what you said…')).toBeVisible();
  await captureScreen(page, 'voice-loading');
});

test('a long name and dose', async ({ app, page }) => {
  const intake = createScheduledIntake(7, ['08:00'], {
    name: 'Compounded semaglutide with cyanocobalamin and glycine, multi-dose vial',
    kind: 'injection',
    doseText: '0.25 mg (10 units on a U-100 syringe) as written on the pharmacy label',
    stockCount: 10_000,
  });
  await setPhoneTime(page, '09:30');
  await app.openAsMember({ intakes: [intake] }, { path: MEDS_PATH });
  await expect(app.getHeading('All items')).toBeVisible();
  await captureScreen(page, 'meds-long-names');
  await app.tapButton(/^Compounded.*left/);
  await captureScreen(page, 'meds-detail-long-names');
  await app.tapButton(/^Took it: Compounded/);
  await captureScreen(page, 'meds-site-picker-long-names');
});

test.describe('with the camera and microphone refused', () => {
  test.use({ permissions: [] });

  test('the camera screen', async ({ app, page }) => {
    await app.openAsMember({}, { path: '/intakes/photo' });
    await expect(app.getHeading('The camera is off')).toBeVisible();
    await captureScreen(page, 'intake-camera-refused');
  });
});
