import { expect, test } from '../e2e/support/fixtures';
import { createDinnerBudget, importPage, rejectRequests, sendPhoto } from '../e2e/support/meals';
import { captureScreen } from './captureScreen';

test('the planner and groceries', async ({ app, page }) => {
  await app.openAsDemoMember({ path: '/food?segment=meals' });
  await app.tapButton('Groceries');
  await app.getHeading('Produce').waitFor();
  await captureScreen(page, 'meals-groceries');
  await app.tapButton('Back');
  await captureScreen(page, 'meals-planner');
  await page
    .getByTestId('planned-breakfast')
    .getByRole('button', { name: /serving/ })
    .click();
  await captureScreen(page, 'meals-planner-entry');
  await app.tapButton('Close');
  await app.getButton(/^Clear the/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'meals-planner-week');
  await app.tapButton(/^Copy /);
  await captureScreen(page, 'meals-planner-copy-day');
  await app.tapButton('Close');
  await app.tapButton('Plan Dinner');
  await captureScreen(page, 'meals-planner-add');
  await app.tapButton('Close');
  await app.tapButton('Next week');
  await app.getButton('Recipes').scrollIntoViewIfNeeded();
  await captureScreen(page, 'meals-planner-empty');
  await app.tapButton('Plan my week');
  await app.getButton('Approve').waitFor();
  await captureScreen(page, 'meals-planner-draft');
});

test('meals on a new account', async ({ app, page }) => {
  await app.openAsMember({}, { path: '/food?segment=meals' });
  await app.tapButton('Plan my week');
  await captureScreen(page, 'meals-empty-draft');
  await app.tapButton('Close');
  await app.tapButton('Groceries');
  await captureScreen(page, 'meals-empty-groceries');
  await app.tapButton('Back');
  await app.tapButton('Recipes');
  await app.getButton(/^Blueberry/).waitFor();
  await captureScreen(page, 'meals-empty-recipes');
  await app.tapButton(/^Blueberry/);
  await captureScreen(page, 'meals-recipe');
  await app.tapButton('Plan it');
  await captureScreen(page, 'meals-recipe-plan');
  await app.tapButton('Close');
  await app.tapButton('Back');
  await app.getField('Search recipes').fill('haggis');
  await captureScreen(page, 'meals-empty-search');
  await app.tapButton('Create');
  await app.tapButton('Save recipe');
  await captureScreen(page, 'meals-empty-editor');
});

test('importing a recipe', async ({ app, page }) => {
  await app.openAsMember(createDinnerBudget(), { path: '/recipes/import' });
  await importPage(app, 'about');
  await app.getText('no ingredient list').waitFor();
  await captureScreen(page, 'meals-import-failed');
  await importPage(app, 'pasta');
  await app.getButton('Save recipe').waitFor();
  await captureScreen(page, 'meals-import-review');
  await page.getByRole('checkbox', { name: 'Snacks' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'meals-import-review-end');
  await app.tapButton('Paste a list');
  await captureScreen(page, 'meals-import-paste');
  await app.tapButton('Close');
  await app.tapButton('Save recipe');
  await app.getButton('Log it').waitFor();
  await captureScreen(page, 'meals-import-saved');
});

test('Menu Scan', async ({ app, page }) => {
  await app.openAsMember(createDinnerBudget(), { path: '/menu-scan?meal=dinner' });
  await sendPhoto(app, page);
  await app.getText('Best match').waitFor();
  await captureScreen(page, 'meals-menu');
  await app.tapButton('Scan another menu');
  await rejectRequests(page, '/coach/menu', 'menu_not_found');
  await sendPhoto(app, page);
  await app.getButton('Retry').waitFor();
  await captureScreen(page, 'meals-menu-not-a-menu');
  await app.tapButton('Type it instead');
  await app.getField('Dishes, one a line').fill('2 cheeseburgers\n600 g lasagna');
  await captureScreen(page, 'meals-menu-typed');
  await app.tapButton('See what fits');
  await app.getText('Nothing quite fits').waitFor();
  await captureScreen(page, 'meals-menu-closest');
});

test.describe('with the camera refused', () => {
  test.use({ permissions: [] });

  test('Fridge Ideas', async ({ app, page, context }) => {
    await context.grantPermissions([]);
    await app.openAsMember({}, { path: '/fridge' });
    await app.getButton('Open Settings').waitFor();
    await captureScreen(page, 'meals-fridge-refused');
    await sendPhoto(app, page);
    await app.getButton('Get three ideas').waitFor();
    await captureScreen(page, 'meals-fridge-items');
    await app.tapButton('Get three ideas');
    await expect(page.getByTestId('fridge-idea')).toHaveCount(3);
    await captureScreen(page, 'meals-fridge-ideas');
    await app.tapButton(/^Sample skillet/);
    await captureScreen(page, 'meals-fridge-details');
    await app.tapButton('Close');
    await app.tapButton('Back');
    await app.setOffline(true);
    await app.tapButton('Get three ideas');
    await app.getText('Needs connection').waitFor();
    await captureScreen(page, 'meals-fridge-offline');
    await app.tapButton('Back');
    await app.tapButton('Clear the list');
    await captureScreen(page, 'meals-fridge-empty');
  });
});
