import { expect, test } from './support/fixtures';
import { expectStoredEntries } from './support/foodLog';
import { rejectRequests, sendPhoto } from './support/meals';

test('a fridge photo leads to three ideas that can be saved, planned and logged', async ({ app, page }) => {
  const member = await app.openAsMember({}, { path: '/fridge' });
  await sendPhoto(app, page);
  await app.tapButton('Remove Sample leftovers');
  await app.tapButton('Get three ideas');
  const ideas = page.getByTestId('fridge-idea');
  await expect(ideas).toHaveCount(3);

  const omelet = ideas.filter({ hasText: 'Spinach and feta omelet' });
  await omelet.getByRole('button', { name: 'Save to recipes' }).click();
  await expect.poll(() => member.pullRecords('recipes')).toMatchObject([{ name: 'Spinach and feta omelet' }]);
  await omelet.getByRole('button', { name: 'Plan it' }).click();
  await app.tapButton('Add to plan');
  await expect.poll(() => member.pullRecords('meal-plan-entries')).toMatchObject([{ meal: 'breakfast' }]);
  await ideas.filter({ hasText: 'Sample skillet' }).getByRole('button', { name: 'Log it' }).click();
  await app.tapButton(/^Save to/);
  await expectStoredEntries(member, [{ name: 'Sample skillet' }]);
});

test('a fridge photo without food gets a clear message', async ({ app, page }) => {
  await rejectRequests(page, '/coach/fridge-items', 'no_food_found');
  await app.openAsMember({}, { path: '/fridge' });
  await sendPhoto(app, page);
  await expect(app.getText('couldn’t see any food there')).toBeVisible();
});

test.describe('with the camera refused', () => {
  test.use({ permissions: [] });

  test('typed foods give three ideas, also offline', async ({ app, page, context }) => {
    await context.grantPermissions([]);
    await app.openAsMember({}, { path: '/food?segment=meals' });
    await app.tapButton('Recipes');
    await app.getButton(/^Blueberry overnight oats/).waitFor();
    await app.tapButton('Back');
    await app.setOffline(true);
    await app.tapButton('Fridge ideas');
    await app.getButton('Open Settings').waitFor();
    await app.tapButton('Type it instead');
    await app.getField('New item').fill('chicken, broccoli, rice');
    await app.tapButton('Get three ideas');
    await expect(app.getText('Needs connection')).toBeVisible();
    await expect(page.getByTestId('fridge-idea')).toHaveText([
      /^Chicken and broccoli stir-fry.*Missing: soy sauce/,
      /Missing/,
      /Missing/,
    ]);
  });
});
