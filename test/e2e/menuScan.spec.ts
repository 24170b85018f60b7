import { expect, test } from './support/fixtures';
import { expectStoredEntries } from './support/foodLog';
import { createDinnerBudget, rejectRequests, sendPhoto } from './support/meals';

test('a scanned menu is ranked against what is left, and half a dish can be logged', async ({ app, page }) => {
  const member = await app.openAsMember(createDinnerBudget(), { path: '/menu-scan?meal=dinner' });
  await sendPhoto(app, page);
  await expect(page.getByRole('button', { name: /\(sample\)/ })).toHaveText([
    /^Sea bass.*Best match$/,
    /^Souvlaki.*Fits$/,
    /^Gigantes.*Fits$/,
    /^Saganaki.*18 g fat over$/,
    /^Lamb moussaka.*kcal over/,
    /^Seafood.*May contain shellfish$/,
  ]);
  await app.tapButton(/^Sea bass/);
  await app.tapOption('Half');
  await app.tapButton(/^Save to/);
  await expectStoredEntries(member, [
    { name: 'Banana' },
    { meal: 'dinner', grams: 190, kcal: expect.closeTo(215), isEstimate: true },
  ]);
});

test('a menu photo taken offline is kept and read after reconnecting', async ({ app, page }) => {
  await app.openAsMember({}, { path: '/menu-scan' });
  await app.getButton('Choose from library').waitFor();
  await app.setOffline(true);
  await sendPhoto(app, page);
  await expect(app.getText('Needs connection')).toBeVisible();
  await app.setOffline(false);
  await app.tapButton('Retry');
  await expect(app.getHeading('Most protein first')).toBeVisible();
});

test('a photo that is not a menu gets a clear message', async ({ app, page }) => {
  await rejectRequests(page, '/coach/menu', 'menu_not_found');
  await app.openAsMember({}, { path: '/menu-scan' });
  await sendPhoto(app, page);
  await expect(app.getText('That doesn’t look like a menu')).toBeVisible();
});

test.describe('with the camera refused', () => {
  test.use({ permissions: [] });

  test('dishes can be typed', async ({ app, context }) => {
    await context.grantPermissions([]);
    await app.openAsMember(createDinnerBudget(), { path: '/menu-scan' });
    await app.getButton('Open Settings').waitFor();
    await app.tapButton('Type it instead');
    await app.getField('Dishes, one a line').fill('miso soup\nshrimp');
    await app.tapButton('See what fits');
    await expect(app.getButton(/^Shrimp.*May contain shellfish/)).toBeVisible();
  });
});
