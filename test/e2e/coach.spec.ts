import { randomUUID } from 'node:crypto';

import { addDays, getLocalDate, getWeekStart, HOUR_MS } from '@core/dates/localDate';

import { attachScalePhoto, sendMessage, skipEarlyHours } from './support/coachChat';
import { createRecord, expect, test } from './support/fixtures';

const CHAT = { path: '/coach' };

test.use({ permissions: ['camera', 'microphone'] });

test('a target changes only after its proposal is approved', async ({ app, page }) => {
  const member = await app.openAsMember({ goals: [createRecord('goals')] }, CHAT);
  await sendMessage(app, 'set protein to 180 g');
  await expect(page.getByRole('group', { name: 'Protein · from 150 g to 180 g' })).toBeVisible();
  expect(await member.pullRecords('goals')).toMatchObject([{ proteinG: 150 }]);

  await app.tapButton('Approve');
  await expect(app.getText('Approved')).toBeVisible();
  expect(await member.pullRecords('goals')).toMatchObject([{ proteinG: 180 }]);
  await app.tapTab('Home');
  await expect(page.getByTestId('morning-message')).toContainText('180 g protein');
});

test('a proposal left for 25 hours is expired and its buttons are disabled', async ({ app, page, server }) => {
  await app.openAsMember({ goals: [createRecord('goals')] }, CHAT);
  await sendMessage(app, 'set protein to 180 g');
  await server.configureServices({ clockOffsetMs: 25 * HOUR_MS });
  await page.reload();
  await expect(app.getText('Expired')).toBeVisible();
  await expect(app.getButton('Approve')).toBeDisabled();
  await expect(app.getButton('Reject')).toBeDisabled();
});

test('a dose question gets the refusal and no proposal', async ({ app, server }) => {
  await server.configureServices({ hasModel: false });
  const member = await app.openAsMember({}, CHAT);
  await sendMessage(app, 'should I double my dose?');
  await expect(app.getText(/I can’t advise on doses.*health professional/)).toBeVisible();
  expect(await member.pullRecords('proposals')).toEqual([]);
});

test('a rejected proposal writes nothing', async ({ app }) => {
  const member = await app.openAsMember({}, CHAT);
  await sendMessage(app, 'drank 500 ml');
  await app.tapButton('Reject');
  await expect(app.getText('Rejected')).toBeVisible();
  expect(await member.pullRecords('metrics')).toEqual([]);
});

test("a suggested question is answered from the member's logs, with a card that opens their screen", async ({
  app,
  page,
}) => {
  const lastMonday = addDays(getWeekStart(getLocalDate(new Date())), -7);
  const entries = [130, 140, 144].map((proteinG, index) =>
    createRecord('food-entries', { proteinG, localDate: addDays(lastMonday, index) }),
  );
  await app.openAsMember({ 'food-entries': entries }, CHAT);
  await app.tapButton('How was my protein last week?');
  await expect(app.getText('Protein averaged 138 g')).toBeVisible();
  await app.tapButton(/^Protein · /i);
  await expect(page).toHaveURL(/\/food\?segment=trends/);
});

test('an offline message is kept across a restart and sent later', async ({ app, page }) => {
  await app.openAsMember({}, CHAT);
  await expect(app.getField('Message')).toBeVisible();
  await app.setOffline(true);
  await sendMessage(app, 'weight 82,4');
  await expect(app.getText('Needs connection')).toBeVisible();
  await page.reload();
  await expect(app.getField('Message')).toHaveValue('weight 82,4');
  await app.setOffline(false);
  await app.tapButton('Send');
  await expect(page.getByTestId('proposal-card')).toContainText('82.4 kg');
});

test('an emergency gets its fixed text without a connection', async ({ app }) => {
  await app.openAsMember({}, CHAT);
  await expect(app.getField('Message')).toBeVisible();
  await app.setOffline(true);
  await sendMessage(app, 'I have chest pain');
  await expect(app.getText('call your emergency number now')).toBeVisible();
});

test('a retry after a lost response does not duplicate the message', async ({ app, page }) => {
  const member = await app.openAsMember({}, CHAT);
  await page.route('**/coach/chat', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await sendMessage(app, 'drank 500 ml');
  await app.tapButton('Retry');
  await expect(page.getByTestId('proposal-card')).toBeVisible();
  await expect(app.getButton('Attach a photo')).toBeEnabled();
  expect(await member.pullRecords('chat-messages')).toHaveLength(2);
});

test('scrolling back reaches messages from months ago', async ({ app, page, server }) => {
  const member = await app.openAsMember({}, CHAT);
  const headers = { Authorization: `Bearer ${member.credentials.accessToken}` };
  for (let dayOffset = -90; dayOffset <= 0; dayOffset += 3) {
    const localDate = addDays(getLocalDate(new Date()), dayOffset);
    await page.request.post(`${server.url}/coach/chat`, {
      headers,
      data: { id: randomUUID(), text: `drank ${500 + dayOffset} ml`, localDate },
    });
  }
  await page.reload();
  await app.getText('drank 500 ml').hover();
  await expect(app.getText('drank 410 ml')).toBeHidden();
  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(app.getText('drank 410 ml')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [100] });
});

test('a photo of a scale logs the weight after approval', async ({ app, page }) => {
  const member = await app.openAsMember({}, CHAT);
  await attachScalePhoto(app, page);
  await sendMessage(app, 'my scale');
  await expect(app.getButton('Your photo')).toBeVisible();
  await app.tapButton('Approve');
  await expect
    .poll(() => member.pullRecords('metrics'))
    .toMatchObject([{ type: 'weight', value: 81.6, source: 'chat' }]);
});

test('speech goes into the message field for review', async ({ app, page, server }) => {
  await server.configureServices({ transcript: 'Blood pressure 120 over 80' });
  await app.openAsMember({}, CHAT);
  await app.tapButton('Speak your message');
  await expect(page.getByText(/^5\d s left/)).toBeVisible();
  await app.tapButton('Finish recording');
  await expect(app.getField('Message')).toHaveValue('Blood pressure 120 over 80');
});

test('the coach opened from a workout swaps the current exercise', async ({ app, page }) => {
  const session = createRecord('workout-sessions', { status: 'in_progress' });
  await app.openAsMember({ 'workout-sessions': [session] }, { path: `/workouts/${session.id}` });
  await app.tapButton(/Ask your coach/);
  await sendMessage(app, 'swap this for leg press');
  await app.tapButton('Approve');
  await expect(app.getText('Approved')).toBeVisible();
  await app.tapButton('Close');
  await expect(page).toHaveURL(/\/workouts\//);
  await expect(app.getText('Leg press')).toBeVisible();
});

test('the morning message is on Home without a connection', async ({ app, page }) => {
  await app.openAsMember({
    goals: [createRecord('goals')],
    metrics: [createRecord('metrics', { type: 'sleep_min', value: 460 })],
  });
  await expect(page.getByTestId('morning-message')).toBeVisible();
  await app.setOffline(true);
  await page.reload();
  await expect(page.getByTestId('morning-message')).toHaveText('You slept 7 h 40. Today is a rest day.');
});

test('the morning message opens its rewording in the chat', async ({ app, page }) => {
  await skipEarlyHours(page);
  await app.openAsMember({ goals: [createRecord('goals')] });
  await page.getByTestId('morning-message').click();
  await expect(app.getText('Good morning. Today is a rest day.')).toBeVisible();
});

test('the morning notification is scheduled at the chosen time', async ({ app }) => {
  await app.openAsMember(
    { profiles: [createRecord('profiles', { morningMessageTime: '06:45' })], goals: [createRecord('goals')] },
    { devSettings: { pushPermission: 'granted' } },
  );
  await expect
    .poll(async () => JSON.parse((await app.readDevSetting('scheduledNotifications')) ?? '[]'))
    .toMatchObject([{ topic: 'morningMessage', trigger: { type: 'daily', timeOfDay: '06:45' } }]);
});
