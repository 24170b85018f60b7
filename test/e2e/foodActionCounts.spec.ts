// Each test lists its actions from Home. A tap, a scan, a typed food name and a typed amount count as one each.
import { addDays } from '../../core/src/dates/localDate';
import { MEALS } from '../../core/src/nutrition/foodOptions';
import { showBarcodeToCamera } from './support/barcodeCamera';
import { type AppDriver, createRecord, expect, test } from './support/fixtures';
import { createGranola, expectStoredEntries, getYesterday, GRANOLA_BARCODE } from './support/foodLog';

async function performActions(actions: (() => Promise<unknown>)[]) {
  for (const performAction of actions) await performAction();
  return actions.length;
}

/** Types without a tap, so it fails unless the field already has the focus. */
async function typeIntoFocusedField(app: AppDriver, text: string) {
  const field = app.getField('Food, meal or calories');
  await expect(field).toBeFocused();
  await field.page().keyboard.type(text);
}

/** Logs a banana and an egg at every meal, so that the time of day at which a test runs does not matter. */
function createDayEntries(localDate: string) {
  return MEALS.flatMap((meal) => [
    createRecord('food-entries', { localDate, meal }),
    createRecord('food-entries', { localDate, meal, foodItemId: 'usda-01123', name: 'Egg', grams: 100, kcal: 143 }),
  ]);
}

test('two foods in non-default amounts take at most 6 actions', async ({ app }) => {
  const member = await app.openAsMember();
  const actionCount = await performActions([
    () => app.tapButton('Log food'),
    () => typeIntoFocusedField(app, '3'),
    () => typeIntoFocusedField(app, ' eggs,'),
    () => typeIntoFocusedField(app, ' 150 g'),
    () => typeIntoFocusedField(app, ' banana'),
    () => app.tapButton('Log'),
  ]);
  await expectStoredEntries(member, [
    { foodItemId: 'usda-01123', grams: 150, method: 'text' },
    { foodItemId: 'usda-09040', grams: 150, method: 'text' },
  ]);
  expect(actionCount).toBeLessThanOrEqual(6);
});

test('two usual foods take at most 4 actions', async ({ app, page }) => {
  await app.openAsMember({
    goals: [createRecord('goals')],
    'food-entries': [getYesterday(), addDays(getYesterday(), -1)].flatMap(createDayEntries),
  });
  const actionCount = await performActions([
    () => app.tapButton('Log food'),
    () => app.tapButton('Add Banana'),
    () => app.tapButton('Add Egg'),
    () => app.tapButton('Log'),
  ]);
  await expect(page.getByTestId('day-macros')).toContainText('248 of 2,000');
  expect(actionCount).toBeLessThanOrEqual(4);
});

test('a scanned barcode in a non-default amount takes at most 5 actions', async ({ app, page }) => {
  await showBarcodeToCamera(page, GRANOLA_BARCODE);
  const member = await app.openAsMember({ goals: [createRecord('goals')], 'food-items': [createGranola()] });
  const actionCount = await performActions([
    () => app.tapButton('Scan a barcode'),
    () => app.getHeading('Check your meal').waitFor(),
    () => app.getField('Amount of Granola').click(),
    () => app.getField('Amount of Granola').fill('2'),
    () => app.tapButton(/^Save to/),
  ]);
  await expect(page.getByTestId('day-macros')).toContainText('259 of 2,000');
  await expectStoredEntries(member, [{ name: 'Granola', grams: 56, method: 'barcode' }]);
  expect(actionCount).toBeLessThanOrEqual(5);
});

test('a quick add takes at most 3 actions', async ({ app }) => {
  const member = await app.openAsMember();
  const actionCount = await performActions([
    () => app.tapButton('Log food'),
    () => typeIntoFocusedField(app, '450'),
    () => app.tapButton('Log'),
  ]);
  await expectStoredEntries(member, [{ kcal: 450, foodItemId: null, grams: null, proteinG: null }]);
  expect(actionCount).toBeLessThanOrEqual(3);
});

test("yesterday's meal again takes at most 2 actions", async ({ app, page }) => {
  await app.openAsMember({ goals: [createRecord('goals')], 'food-entries': createDayEntries(getYesterday()) });
  const actionCount = await performActions([() => app.tapButton('Log food'), () => app.tapButton('Log again')]);
  await expect(page.getByTestId('day-macros')).toContainText('248 of 2,000');
  expect(actionCount).toBeLessThanOrEqual(2);
});
