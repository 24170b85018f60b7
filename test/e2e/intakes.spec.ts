import { MONDAY } from '../../core/__tests__/doses/doseFactories';
import { recordClip, tapShutter } from './support/capture';
import { expect, test } from './support/fixtures';
import { listDoseReminders, MEDS_PATH, setPhoneTime } from './support/intakeFixtures';

test.beforeEach(({ page }) => setPhoneTime(page, '07:30'));

test('a typed item is saved offline, gets reminders and syncs later', async ({ app }) => {
  const member = await app.openAsMember({}, { path: MEDS_PATH });
  await app.tapButton('Type it');
  await app.setOffline(true);
  await app.getField('Name').fill('Metformin');
  await app.getField('Dose').fill('500 mg');
  await app.tapButton('Add a time');
  await app.getField('Doses left').fill('56');
  await app.tapButton('Save');

  await expect(app.getText('500 mg · Daily at 8:00 AM and 8:00 PM')).toBeVisible();
  await expect.poll(() => listDoseReminders(app)).toHaveLength(60);
  await app.setOffline(false);
  await expect
    .poll(() => member.pullRecords('intakes'))
    .toMatchObject([
      {
        name: 'Metformin',
        kind: 'medication',
        stockCount: 56,
        schedule: { everyNDays: 1, timesOfDay: ['08:00', '20:00'], startDate: MONDAY },
      },
    ]);
});

test('a label photo fills the form and marks what it did not state', async ({ app, page }) => {
  const member = await app.openAsMember({}, { path: MEDS_PATH });
  await app.tapButton('Scan label');
  await tapShutter(app);
  await app.tapButton('Use 1 photo');

  await expect(app.getButton('Label photo 1')).toBeVisible();
  await expect(page.getByTestId('intake-field-frequency')).toContainText('Not found');
  await app.tapOption('Daily');
  await app.tapButton('Save');
  await expect
    .poll(() => member.pullRecords('intakes'))
    .toMatchObject([{ name: 'Vitamin D3 (sample)', doseText: '1000 IU', stockCount: 90 }]);
});

test('a library photo survives a restart and is uploaded once', async ({ app, page, server }) => {
  const uploadUrls: string[] = [];
  page.on('request', (request) => {
    if (request.method() === 'POST' && request.url().endsWith('/media')) uploadUrls.push(request.url());
  });
  await page.route(`${server.url}/coach/draft-intake`, (route) => route.abort(), { times: 1 });
  await app.openAsMember({}, { path: '/intakes/photo' });
  const fileChooser = page.waitForEvent('filechooser');
  await app.tapButton('Choose from library');
  await (await fileChooser).setFiles('assets/icon.png');
  await app.tapButton('Use 1 photo');
  await expect(app.getText('Needs connection')).toBeVisible();

  await page.reload();
  await app.tapButton('Continue');

  await expect(app.getField('Dose')).toHaveValue('1000 IU');
  expect(uploadUrls).toHaveLength(1);
});

test('a recording made offline survives a restart and becomes an item', async ({ app, page, server }) => {
  await server.configureServices({ transcript: 'Magnesium every evening at 9 pm' });
  const member = await app.openAsMember({}, { path: MEDS_PATH });
  await app.tapButton('Say it');
  await app.setOffline(true);
  await recordClip(app);
  await expect(app.getText('Needs connection')).toBeVisible();

  await app.setOffline(false);
  await page.reload();
  await app.tapButton('Use recording');
  await app.tapButton('Continue');

  await expect(app.getText('“Magnesium every evening at 9 pm”')).toBeVisible();
  await expect(page.getByTestId('intake-field-doseText')).toContainText('Not found');
  await app.tapButton('Save');
  await expect
    .poll(() => member.pullRecords('intakes'))
    .toMatchObject([{ name: 'Magnesium', doseText: '', schedule: { everyNDays: 1, timesOfDay: ['21:00'] } }]);
});

test('a typed protein product opens food logging with its name', async ({ app, page }) => {
  await app.openAsMember({}, { path: '/intakes/new' });
  await app.getField('Name').fill('Whey protein');
  await app.tapButton('Log it as food');

  await expect(page).toHaveURL(/\/food\/add/);
  await expect(page.getByRole('textbox').or(page.getByRole('searchbox'))).toHaveValue('Whey protein');
});

test('a spoken protein product opens food logging with its name', async ({ app, page, server }) => {
  await server.configureServices({ transcript: 'Casein, one scoop before bed' });
  await app.openAsMember({}, { path: '/intakes/voice' });
  await recordClip(app);
  await app.tapButton('Continue');

  await expect(page).toHaveURL(/\/food\/add\?text=Casein/);
});

test.describe('with the camera and microphone refused', () => {
  test.use({ permissions: [] });

  test('only typing is offered', async ({ app }) => {
    await app.openAsMember({}, { path: MEDS_PATH });

    await expect(app.getButton('Type it')).toBeVisible();
    await expect(app.getButton(/Scan label|Say it/)).toBeHidden();
  });
});
