import { createRecord, expect, test } from './support/fixtures';
import { createGranola, expectStoredEntries, getItemCard, getYesterday, typeFood } from './support/foodLog';
import { swipeLeft } from './support/swipeLeft';

test('acceptance check 9: an entry logged offline appears at once and reaches the server on reconnecting', async ({
  app,
  page,
}) => {
  const member = await app.openAsMember({}, { path: '/food/add' });
  await app.getHeading('Everyday foods').waitFor();
  await app.setOffline(true);
  // Loading a page restarts the app, so the search below can use only the stored foods.
  await page.goto('/food');

  await app.tapButton('Add to Lunch');
  await typeFood(app, 'banana');
  await app.tapButton('Add Banana');
  await app.tapButton('Log');
  await expect(page.getByTestId('meal-lunch')).toContainText('Banana1 medium · 118 g105');
  expect(await member.pullRecords('food-entries')).toEqual([]);

  await app.setOffline(false);
  await expectStoredEntries(member, [{ foodItemId: 'usda-09040', grams: 118, meal: 'lunch', method: 'search' }]);
});

test('the review sheet saves changed amounts, units, swaps, additions and removals', async ({ app, page }) => {
  const member = await app.openAsMember({ goals: [createRecord('goals')] }, { path: '/food/add?meal=dinner' });
  await typeFood(app, '2 eggs, a banana, 100 g apple and a latte');
  await app.tapButton(/^Latte/);

  await app.tapButton('More Egg');
  await app.tapButton(/^Unit of Banana/);
  await app.tapOption('grams');
  await app.getField('Amount of Banana').fill('72,5');
  await app.tapButton('Swap Apple');
  await app.getField('Search foods').fill('pear');
  await app.tapButton(/^Pear 1 medium/);
  await app.tapButton('Remove Latte');
  await app.tapButton('Add something');
  await app.getField('Search foods').fill('kiwi');
  await app.tapButton(/^Kiwi 1 medium/);
  await expect(page.getByTestId('meal-totals')).toContainText('378kcal');
  await expect(app.getText('That leaves 1,622 kcal and 129 g of protein for today.')).toBeVisible();
  await app.tapButton('Save to Dinner');

  await expectStoredEntries(member, [
    { name: 'Egg', grams: 150 },
    { name: 'Banana', grams: 72.5, portion: null },
    { name: 'Pear', grams: 100 },
    { name: 'Kiwi', grams: 69 },
  ]);
});

test('one tap halves a meal', async ({ app }) => {
  const member = await app.openAsMember({}, { path: '/food/add?text=2 eggs and 200 g banana' });
  await app.tapButton(/^Egg/);
  await app.tapOption('Half');
  await app.tapButton(/^Save to/);
  await expectStoredEntries(member, [{ grams: 50 }, { grams: 100, kcal: 89 }]);
});

test('an amount outside 1 to 5,000 g cannot be saved', async ({ app }) => {
  const entry = createRecord('food-entries');
  await app.openAsMember({ 'food-entries': [entry] }, { path: `/food/entries/${entry.id}` });
  for (const text of ['0', '', '5001', 'a lot']) {
    await app.getField('Amount of Banana').fill(text);
    await expect(app.getText('Enter an amount that weighs 1 to 5,000 g.')).toBeVisible();
    await expect(app.getButton('Save changes')).toBeDisabled();
  }
  await app.getField('Amount of Banana').fill('5000');
  await expect(app.getButton('Save changes')).toBeEnabled();
});

test('a draft that needs the coach survives an offline restart and keeps the day that it names', async ({
  app,
  page,
}) => {
  const member = await app.openAsMember({}, { path: '/food/add' });
  await typeFood(app, 'Yesterday’s dinner was 2 eggs and khachapuri');
  await expect(app.getText('2 large · 100 g')).toBeVisible();
  await app.setOffline(true);
  await app.tapButton('Review');
  await expect(app.getText('Needs connection')).toBeVisible();

  await page.goto('/food');
  await app.tapButton(/^Not saved: Dinner · Yesterday/);
  await expect(app.getText('Needs connection')).toBeVisible();
  await app.setOffline(false);
  await app.tapButton('Retry');
  await expect(getItemCard(page, 'Khachapuri')).toContainText('≈ 700');
  await app.tapButton('Save to Dinner · Yesterday');

  await expectStoredEntries(member, [
    { name: 'Egg', localDate: getYesterday(), isEstimate: false },
    { name: 'Khachapuri', localDate: getYesterday(), isEstimate: true },
  ]);
});

test('an entry can be resized, moved and backdated', async ({ app, page }) => {
  const member = await app.openAsMember({ 'food-entries': [createRecord('food-entries')] }, { path: '/food' });
  await app.tapButton(/^Banana/);
  await app.getField('Amount of Banana').fill('236');
  await app.tapButton('Meal: Breakfast');
  await app.tapOption('Dinner');
  await app.tapButton('Day: Today');
  await page.locator('input[type=date]').fill(getYesterday());
  await app.tapButton('Done');
  await app.tapButton('Save changes');
  await expectStoredEntries(member, [{ grams: 236, kcal: 210, meal: 'dinner', localDate: getYesterday() }]);
});

test('a deleted entry comes back with Undo', async ({ app, page }) => {
  await app.openAsMember({ 'food-entries': [createRecord('food-entries')] }, { path: '/food' });
  await app.tapButton(/^Banana/);
  await app.tapButton('Delete entry');
  await expect(page.getByTestId('meal-breakfast')).toContainText('Nothing yet');
  await app.tapButton('Undo');
  await expect(page.getByTestId('meal-breakfast')).toContainText('Banana');
});

test('a swipe reveals the button that deletes an entry', async ({ app }) => {
  const member = await app.openAsMember({ 'food-entries': [createRecord('food-entries')] }, { path: '/food' });
  await swipeLeft(app.getButton(/^Banana/));
  await app.tapButton('Delete Banana');
  await expectStoredEntries(member, []);
});

test('a day is copied to today with its meals', async ({ app, page }) => {
  const entry = createRecord('food-entries', { localDate: getYesterday(), meal: 'snack' });
  const member = await app.openAsMember({ 'food-entries': [entry] }, { path: `/food?date=${getYesterday()}` });
  await app.tapButton('Copy this day');
  await app.tapButton('Copy to Today');
  await app.tapButton('Today');
  await expect(app.getButton('Today')).toBeHidden();
  await expect(page.getByTestId('meal-snack')).toContainText('Banana118 g105');
  await expectStoredEntries(member, [{ id: entry.id, localDate: getYesterday() }, { meal: 'snack' }]);
});

test('a logged meal is saved under a name and added to another meal', async ({ app, page }) => {
  const entries = [
    createRecord('food-entries'),
    createRecord('food-entries', { name: 'Smoothie', foodItemId: null, grams: null, kcal: 200 }),
  ];
  await app.openAsMember({ 'food-entries': entries }, { path: '/food' });
  await app.tapButton('Breakfast options');
  await app.tapButton(/^Save as a meal/);
  await app.getField('Name').fill('Gym mornings');
  await app.tapButton('Save meal');
  await app.tapButton('Add to Lunch');
  await app.tapButton('Add Gym mornings');
  await app.tapButton('Log');
  await expect(page.getByTestId('meal-lunch')).toContainText('305 kcal');
});

test('editing a custom food changes the next log and leaves the earlier one', async ({ app }) => {
  const granola = createGranola();
  const entry = createRecord('food-entries', { foodItemId: granola.id, name: 'Granola', grams: 100, kcal: 462 });
  const member = await app.openAsMember({ 'food-items': [granola], 'food-entries': [entry] }, { path: '/food' });
  await app.tapButton('My foods and meals');
  await app.tapButton(/^Granola/);
  await app.getField('Calories').fill('140');
  await app.tapButton('Save food');
  await app.tapButton('Back');
  await app.tapButton('Add to Lunch');
  await app.tapButton('Add Granola');
  await app.tapButton('Log');
  await expectStoredEntries(member, [{ kcal: 462 }, { kcal: 500 }]);
});
