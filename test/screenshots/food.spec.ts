import { showBarcodeToCamera } from '../e2e/support/barcodeCamera';
import { tapShutter } from '../e2e/support/capture';
import { createRecord, expect, test } from '../e2e/support/fixtures';
import { createGranola, getYesterday, GRANOLA_BARCODE, typeFood } from '../e2e/support/foodLog';
import { swipeLeft } from '../e2e/support/swipeLeft';
import { captureScreen } from './captureScreen';

test('the food log', async ({ app, page }) => {
  await app.openAsDemoMember({ path: `/food?date=${getYesterday()}` });
  await app.getButton('Breakfast options').waitFor();
  await captureScreen(page, 'food-log');
  const entryRow = page.getByTestId('meal-breakfast').getByRole('button', { name: / g / }).first();
  await swipeLeft(entryRow);
  await captureScreen(page, 'food-log-swipe');
  await app.tapButton('Breakfast options');
  await captureScreen(page, 'food-log-meal-menu');
  await app.tapButton(/^Copy To another/);
  await captureScreen(page, 'food-log-copy');
  await app.tapButton('Close');
  await page
    .getByTestId('meal-dinner')
    .getByRole('button', { name: /From a photo/ })
    .first()
    .click();
  await captureScreen(page, 'food-log-entry');
  await app.tapButton('Close');
  await app.getButton('My foods and meals').scrollIntoViewIfNeeded();
  await captureScreen(page, 'food-log-end');
  await app.tapButton('My foods and meals');
  await app.tapButton(/^Maple pecan granola/);
  await captureScreen(page, 'food-library-edit-food');
  await app.tapButton('Close');
  await app.tapTab('Meals');
  await captureScreen(page, 'food-library');
  await app.tapButton(/^Yogurt bowl/);
  await captureScreen(page, 'food-library-edit-meal');
});

test('adding food', async ({ app, page }) => {
  await app.openAsDemoMember({ path: '/food/add?meal=breakfast' });
  await app.tapButton('Add Banana');
  await captureScreen(page, 'food-add');
  await typeFood(app, 'fried rice');
  await expect(page.getByLabel('Loading')).toBeHidden();
  await captureScreen(page, 'food-add-search');
  await typeFood(app, '450 kcal 30p');
  await captureScreen(page, 'food-add-quick');
  await typeFood(app, '2 scrambled eggs, some avocado, 80 g shrimp and khachapuri');
  await captureScreen(page, 'food-add-typed');
  await app.tapButton('Review');
  await app.getText('≈ 700').waitFor();
  await captureScreen(page, 'food-review');
  await app.getButton('Ask your coach').scrollIntoViewIfNeeded();
  await captureScreen(page, 'food-review-end');
  await app.tapButton(/^Unit of Avocado/);
  await captureScreen(page, 'food-review-units');
  await app.tapButton('Close');
  await app.tapButton('Swap Avocado');
  await captureScreen(page, 'food-review-swap');
});

test('food on a new account, offline', async ({ app, page }) => {
  await app.openAsMember({}, { path: '/food' });
  await app.getButton('Add to Lunch').waitFor();
  await captureScreen(page, 'food-empty-log');
  await app.tapButton('My foods and meals');
  await captureScreen(page, 'food-empty-library');
  await app.tapButton('Back');
  await app.tapButton('Add to Lunch');
  await app.getHeading('Everyday foods').waitFor();
  await captureScreen(page, 'food-empty-add');
  await app.setOffline(true);
  await typeFood(app, 'khachapuri');
  await app.getText(/^You’re offline/).waitFor();
  await captureScreen(page, 'food-offline-search');
  await app.tapButton(/^Have your coach estimate it/);
  await app.getText('Needs connection').waitFor();
  await captureScreen(page, 'food-offline-review');
  await app.tapButton('Enter calories');
  await app.tapButton('Done');
  await captureScreen(page, 'food-offline-calories');
  await page.goto('/food');
  await app.getButton(/^Not saved/).waitFor();
  await captureScreen(page, 'food-offline-draft');
  await page.goto('/food/entries/missing');
  await app.getHeading('No longer here').waitFor();
  await captureScreen(page, 'food-empty-entry');
});

test('scanning barcodes', async ({ app, page }) => {
  await showBarcodeToCamera(page, '042100005264');
  await app.openAsMember({ goals: [createRecord('goals')], 'food-items': [createGranola()] });
  await app.tapButton('Scan a barcode');
  await app.getHeading('New food').waitFor();
  await captureScreen(page, 'food-barcode-unknown');
  await app.tapButton('Save food');
  await app.getField('Fat').scrollIntoViewIfNeeded();
  await captureScreen(page, 'food-barcode-unknown-errors');
  await app.tapButton('Close');
  await app.setOffline(true);
  await app.tapButton('Scan a barcode');
  await app.getText('Needs connection').waitFor();
  await captureScreen(page, 'food-barcode-offline');
  await app.tapButton('Type the code');
  await app.getField('Barcode').fill(GRANOLA_BARCODE);
  await captureScreen(page, 'food-barcode-typed');
  await app.tapButton('Look it up');
  await app.getHeading('Check your meal').waitFor();
  await captureScreen(page, 'food-barcode-review');
});

test('logging from a photo', async ({ app, page }) => {
  await app.openAsMember({ goals: [createRecord('goals')] }, { path: '/food/add?meal=lunch' });
  await app.tapButton('Video');
  await captureScreen(page, 'food-photo-video-scan');
  await app.tapButton('Type it instead');
  await app.tapButton('Add Apple');
  await app.tapButton('Close');
  await captureScreen(page, 'food-photo-discard-selection');
  await app.tapButton('Keep editing');
  await app.tapButton('Photo');
  await tapShutter(app, 'Take photo');
  await app.getHeading('Check your meal').waitFor();
  await captureScreen(page, 'food-photo-review');
  await app.tapButton('Ask your coach');
  await app.getText('Lunch · 4 foods').waitFor();
  await captureScreen(page, 'food-photo-ask-coach');
  await app.tapButton('Close');
  await app.getHeading('Check your meal').waitFor();
  await app.tapButton('Close');
  await captureScreen(page, 'food-photo-draft-kept');
});
