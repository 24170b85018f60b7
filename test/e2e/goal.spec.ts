import { type AppDriver, createRecord, expect, test } from './support/fixtures';

const openGoalChat = (app: AppDriver) =>
  app.openAsMember({ metrics: [createRecord('metrics', { value: 80 })] }, { path: '/goal' });

async function sendMessage(app: AppDriver, text: string) {
  await app.getField('Your goal').fill(text);
  await app.tapButton('Send');
}

test('acceptance 2: an approved goal starts chapter 1', async ({ app, page }) => {
  await openGoalChat(app);
  await sendMessage(app, 'lose 5 kg, lift 3x week');
  await expect(page.getByTestId('goal-draft')).toContainText('Lose fat');
  await expect(page.getByTestId('draft-chapter')).toHaveCount(3);
  await app.tapButton('Approve plan');
  await app.tapTab('Training');
  await app.tapTab('Plan');
  await expect(page.getByTestId('current-chapter')).toContainText('Chapter 1');
});

test('another sentence refines the draft', async ({ app, page }) => {
  await openGoalChat(app);
  await sendMessage(app, 'lose 5 kg');
  await expect(page.getByTestId('goal-draft')).toContainText('1,640');
  await sendMessage(app, 'make it 1800 kcal');
  await expect(page.getByTestId('goal-draft')).toContainText('1,800');
});

test('an edit of the card is saved on approval', async ({ app }) => {
  const member = await openGoalChat(app);
  await sendMessage(app, 'lose 5 kg');
  await app.tapButton('Edit the draft');
  await app.getField('Protein').fill('140');
  await app.tapButton('Update draft');
  await app.tapButton('Approve plan');
  await expect.poll(() => member.pullRecords('goals')).toMatchObject([{ status: 'active', proteinG: 140, carbG: 146 }]);
});

test('without a model, picking the goal type gives the same card', async ({ app, page, server }) => {
  await server.configureServices({ hasModel: false });
  await openGoalChat(app);
  await sendMessage(app, 'lose 5 kg');
  await expect(app.getText('Choose your goal here')).toBeVisible();
  await app.tapButton(/^Lose fat/);
  await expect(page.getByTestId('goal-draft')).toContainText('1,640');
});

test('offline, the sentence is kept across a restart', async ({ app, page }) => {
  await openGoalChat(app);
  await expect(app.getField('Your goal')).toBeVisible();
  await app.setOffline(true);
  await sendMessage(app, 'lose 5 kg');
  await expect(app.getText('Needs connection')).toBeVisible();
  await page.reload();
  await expect(app.getField('Your goal')).toHaveValue('lose 5 kg');
});

test('logging USDA foods raises the Q-Score', async ({ app, page }) => {
  await app.openAsMember({ goals: [createRecord('goals')], metrics: [createRecord('metrics')] });
  await expect(page.getByRole('img', { name: 'Q-Score 40' })).toBeVisible();
  await app.tapButton('Log food');
  await app.getField('Food, meal or calories').fill('400 g chicken breast');
  await app.tapButton('Log');
  await expect(page.getByRole('img', { name: 'Q-Score 50' })).toBeVisible();
});
