import { expect, test } from './support/fixtures';
import { expectStoredEntries, getItemCard, typeFood } from './support/foodLog';
import { createFrittata, importPage } from './support/meals';

test('a created recipe is found and logged like any food, by its cooked weight', async ({ app, page }) => {
  const member = await app.openAsMember({}, { path: '/recipes' });
  await app.getButton(/^Blueberry overnight oats/).waitFor();
  await app.tapButton('Create');
  await app.getField('Name').fill('Campfire scramble');
  await app.getField('Servings').fill('2');
  await app.getField('Cooked weight').fill('160');
  await app.tapButton('Paste a list');
  await app.getField('Ingredients, one a line').fill('4 eggs');
  await app.tapButton('Add 1 ingredient');
  await app.tapButton('Save recipe');
  await expect(app.getText('80 g cooked')).toBeVisible();

  await page.goto('/food/add');
  await typeFood(app, 'campfire');
  await app.tapButton('Add Campfire scramble');
  await app.tapButton('Log');
  await expectStoredEntries(member, [{ name: 'Campfire scramble', grams: 80, kcal: expect.closeTo(143) }]);
});

test('editing a recipe leaves its logged entry unchanged', async ({ app, page }) => {
  const recipe = createFrittata();
  const member = await app.openAsMember({ recipes: [recipe] }, { path: `/recipes/${recipe.id}` });
  await app.tapButton('Log it');
  await app.tapButton(/^Save to/);
  await expectStoredEntries(member, [{ kcal: 238 }]);

  await page.goto(`/recipes/${recipe.id}`);
  await app.tapButton('Edit recipe');
  await app.getField('Servings').fill('1');
  await app.tapButton('Save recipe');
  await expect.poll(() => member.pullRecords('recipes')).toMatchObject([{ servings: 1 }]);
  await expectStoredEntries(member, [{ kcal: 238 }]);
});

test('a deleted recipe can be restored', async ({ app }) => {
  await app.openAsMember({ recipes: [createFrittata()] }, { path: '/recipes' });
  await app.tapButton(/^Green frittata/);
  await app.tapButton('Edit recipe');
  await app.tapButton('Delete recipe');
  await expect(app.getText('No recipes of your own yet')).toBeVisible();
  await app.tapButton('Undo');
  await expect(app.getButton(/^Green frittata/)).toBeVisible();
});

test('an imported recipe is stored only after its review, with the calories that the page states', async ({
  app,
  page,
}) => {
  const member = await app.openAsMember({}, { path: '/recipes/import' });
  await importPage(app, 'pasta');
  await expect(getItemCard(page, 'zhoug')).toContainText('No sure match yet');
  expect(await member.pullRecords('recipes')).toEqual([]);
  await app.tapButton('Save recipe');
  await expect
    .poll(() => member.pullRecords('recipes'))
    .toMatchObject([{ name: 'Weeknight tomato pasta', servings: 2, statedNutrients: { kcal: 586 } }]);
});

test('an unreadable page offers to paste the ingredients', async ({ app, page }) => {
  await app.openAsMember({}, { path: '/recipes' });
  await app.getButton(/^Blueberry overnight oats/).waitFor();
  await app.tapButton('Import');
  await importPage(app, 'about');
  await expect(app.getText("Couldn't read this page")).toBeVisible();
  await app.tapButton(/^Paste the ingredients/);
  await app.getField('Ingredients, one a line').fill('Ingredients:\n• 2 eggs\n• 1 banana');
  await app.tapButton('Add 2 ingredients');
  await expect(getItemCard(page, 'Egg')).toContainText('143 kcal');
});

test('a link entered offline survives a restart', async ({ app, page }) => {
  await app.openAsMember({}, { path: '/recipes/import' });
  await app.getField('Link to the recipe').waitFor();
  await app.setOffline(true);
  await importPage(app, 'pasta');
  await expect(app.getText('Needs connection')).toBeVisible();
  await page.reload();
  await expect(app.getField('Link to the recipe')).toHaveValue('https://recipes.invalid/pasta');
});
