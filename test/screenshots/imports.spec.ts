import { expect, test } from '../e2e/support/fixtures';
import {
  chooseFile,
  createMealFile,
  CRONOMETER_FILE,
  IMPORT_SCREEN,
  limitStorageWrites,
  RESAVED_WEIGHT_FILE,
  STRONG_FILE,
} from '../e2e/support/importFiles';
import { captureScreen } from './captureScreen';

test('choosing a file to import', async ({ app, page }) => {
  await app.openAsMember({}, IMPORT_SCREEN);
  await expect(app.getHeading('Bring your history')).toBeVisible();
  await captureScreen(page, 'import-file-start');
  await app.tapButton(/^MyFitnessPal/);
  await captureScreen(page, 'import-file-guide');
  await app.tapButton('Close');

  await app.setOffline(true);
  await expect(app.getText('Needs connection')).toBeVisible();
  await captureScreen(page, 'import-file-offline');
  await chooseFile(page, 'Date,Workout Name,Set Order,Weight,Reps\n', 'strong_workouts.csv');
  await expect(app.getButton('Retry')).toBeVisible();
  await captureScreen(page, 'import-file-retry');
  await app.setOffline(false);

  await page.route(
    '**/imports/preview',
    async (route) => {
      await captureScreen(page, 'import-file-reading');
      await route.continue();
    },
    { times: 1 },
  );
  await app.tapButton('Retry');
  await expect(app.getText(/no "Exercise Name" column/)).toBeVisible();
  await captureScreen(page, 'import-file-error');

  await chooseFile(page, RESAVED_WEIGHT_FILE);
  await app.tapOption(/^Day first/);
  await captureScreen(page, 'import-file-date-order');
  await app.tapButton('Continue');
  await app.tapOption(/^Pounds/);
  await captureScreen(page, 'import-review-weights');

  await chooseFile(page, 'Date,Weight\nMonday,80\n2025-05-06,\n');
  await expect(app.getHeading('Nothing to import')).toBeVisible();
  await captureScreen(page, 'import-review-unusable');
  await chooseFile(page, 'Date;Meal;Calories\n2025-05-06;Dinner;1.250\n');
  await expect(app.getHeading('Point or comma?')).toBeVisible();
  await captureScreen(page, 'import-file-decimal-separator');
});

test('reviewing and saving an import', async ({ app, page }) => {
  await app.openAsMember({}, IMPORT_SCREEN);
  await chooseFile(page, STRONG_FILE);
  await expect(app.getHeading('2 workouts')).toBeVisible();
  await captureScreen(page, 'import-review-workouts');
  await app.tapOption(/^Pounds/);
  await app.getButton('Choose another file').scrollIntoViewIfNeeded();
  await captureScreen(page, 'import-review-workouts-end');
  await app.tapButton(/^Basement Contraption/);
  await captureScreen(page, 'import-review-match');
  await app.tapButton('Close');
  await app.tapButton('Import 2 workouts');
  await expect(app.getHeading('Your history is in')).toBeVisible();
  await captureScreen(page, 'import-save-done');

  await chooseFile(page, CRONOMETER_FILE);
  await app.tapButton('Import 2 food entries');
  await expect(app.getHeading('Your history is in')).toBeVisible();
  await chooseFile(page, CRONOMETER_FILE);
  await expect(app.getHeading('Nothing new')).toBeVisible();
  await captureScreen(page, 'import-review-nothing-new');
  await chooseFile(
    page,
    `${CRONOMETER_FILE}2025-05-07,Lunch,"Salmon, Atlantic, Farmed, Cooked with Dry Heat, Skin Removed",140.00 g,288,0,17,31\n`,
  );
  await expect(app.getHeading('1 food entry')).toBeVisible();
  await captureScreen(page, 'import-review-food');

  await chooseFile(page, createMealFile(20_000));
  await expect(app.getHeading('20,000 food entries')).toBeVisible();
  await app.setOffline(true);
  const { removeLimit } = await limitStorageWrites(page, 3000);
  await app.tapButton('Import 20,000 food entries');
  await expect(app.getHeading('Import paused')).toBeVisible();
  await captureScreen(page, 'import-save-paused');
  await removeLimit();
  await app.tapButton('Import the rest');
  await captureScreen(page, 'import-save-progress');
});
