import { readFile } from 'node:fs/promises';

import { addDays } from '../../core/src/dates/localDate';
import { createRecord, expect, test } from './support/fixtures';
import { expectStoredEntries } from './support/foodLog';
import { createFrittataPlan, getNextMonday, getToday } from './support/meals';

const PLANNER = { path: '/food?segment=meals' };

test('a planned meal is logged in one tap', async ({ app, page }) => {
  const member = await app.openAsMember(createFrittataPlan(), PLANNER);
  await app.tapButton('Log Green frittata');
  await expect(page.getByTestId('planned-lunch')).toContainText('Logged');
  await expectStoredEntries(member, [{ name: 'Green frittata', meal: 'lunch', kcal: 238 }]);
});

test('added, moved and copied meals count toward the day', async ({ app, page }) => {
  await app.openAsMember(createFrittataPlan(), PLANNER);
  await app.tapButton(/^Green frittata/);
  await app.tapOption('Breakfast');
  await app.tapButton('Move');
  await expect(page.getByTestId('planned-lunch')).not.toContainText('Green frittata');
  await app.tapButton(/^Green frittata/);
  await app.tapOption('Dinner');
  await app.tapButton('Copy');
  await app.tapButton('Plan Lunch');
  await app.tapButton('Add a single food');
  await app.getField('Search foods').fill('banana');
  await app.tapButton(/^Banana 1 medium/);
  await expect(page.getByTestId('planned-totals')).toContainText('581 kcal planned');
});

test('last week can be repeated', async ({ app, page }) => {
  await app.openAsMember(createFrittataPlan(addDays(getToday(), -7)), PLANNER);
  await app.tapButton(/^Repeat last week/);
  await expect(page.getByTestId('planned-lunch')).toContainText('Green frittata');
});

test('a drafted week is stored only when approved', async ({ app }) => {
  const member = await app.openAsMember(
    { goals: [createRecord('goals')] },
    { path: `/meal-plan/draft?date=${getNextMonday()}` },
  );
  await app.tapButton('Shuffle');
  expect(await member.pullRecords('meal-plan-entries')).toEqual([]);
  await app.tapButton('Approve');
  const countPlannedDays = async () =>
    new Set((await member.pullRecords('meal-plan-entries')).map(({ date }) => date)).size;
  await expect.poll(countPlannedDays).toBe(7);
});

test('swapping a drafted breakfast keeps the lunch', async ({ app, page }) => {
  await app.openAsMember({ goals: [createRecord('goals')] }, { path: `/meal-plan/draft?date=${getNextMonday()}` });
  const swapButtons = page.getByRole('button', { name: /^Swap / });
  const breakfastLabel = await swapButtons.nth(0).getAttribute('aria-label');
  const lunchLabel = await swapButtons.nth(1).getAttribute('aria-label');
  await swapButtons.nth(0).click();
  await expect(app.getButton(breakfastLabel!)).toBeHidden();
  await expect(swapButtons.nth(1)).toHaveAccessibleName(lunchLabel!);
});

test('a grocery check made offline survives a change of plan and a restart', async ({ app, page }) => {
  await app.openAsMember(createFrittataPlan(), PLANNER);
  await app.tapButton('Groceries');
  await app.getText('3 eggs').waitFor();
  await app.setOffline(true);
  await app.tapOption(/^3 eggs/);
  await app.tapButton('Back');
  await app.tapButton(/^Green frittata/);
  await app.tapOption('Dinner');
  await app.tapButton('Copy');
  await app.tapButton('Groceries');
  await app.getText('6 eggs').waitFor();
  await page.reload();
  await expect(page.getByRole('checkbox', { name: /^6 eggs.*3 more/ })).toBeChecked();
});

test('the shared grocery list has typed items and omits checked ones', async ({ app, page }) => {
  await app.openAsMember(createFrittataPlan(), { path: '/groceries' });
  await app.tapOption(/^3 eggs/);
  await app.getField('New item').fill('2 lemons');
  await app.tapButton('Add item');
  await app.getButton('Remove 2 lemons').waitFor();
  const download = page.waitForEvent('download');
  await app.tapButton('Share the list');
  expect(await readFile(await (await download).path(), 'utf8')).toMatch(/\n\nProduce\n- 2 lemons\n- 100 g spinach$/);
});
