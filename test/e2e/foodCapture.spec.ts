import { showBarcodeToCamera } from './support/barcodeCamera';
import { recordClip, tapShutter } from './support/capture';
import { type AppDriver, createRecord, expect, test } from './support/fixtures';
import { createGranola, expectStoredEntries, getItemCard, GRANOLA_BARCODE } from './support/foodLog';

async function typeBarcode(app: AppDriver, code: string, scannerLabel = 'Scan a barcode') {
  await app.tapButton(scannerLabel);
  await app.tapButton('Type the code');
  await app.getField('Barcode').fill(code);
  await app.tapButton('Look it up');
}

test('acceptance check 5: an unknown barcode opens manual entry with the code filled in', async ({ app, page }) => {
  await showBarcodeToCamera(page, '042100005264');
  await app.openAsMember();
  await app.tapButton('Scan a barcode');
  await expect(app.getHeading('New food')).toBeVisible();
  // The decoder reports a UPC-A code in its 13-digit form.
  await expect(app.getField('Barcode')).toHaveValue('0042100005264');
});

test('a food entered from its label photo is found by the next scan, in either code format', async ({ app, page }) => {
  await app.openAsMember();
  await typeBarcode(app, '042100005264');
  await app.tapButton('Scan the nutrition label');
  await tapShutter(app, 'Take photo');
  await expect(app.getField('Calories')).toHaveValue('170');
  await app.tapButton('Save food');
  await app.tapButton(/^Save to/);

  await typeBarcode(app, '04252614');
  await expect(getItemCard(page, 'Sample oat bar')).toContainText('170 kcal');
});

test('a correction applies to the open review and to the next scan', async ({ app, page }) => {
  await app.openAsMember({ 'food-items': [createGranola()] });
  await typeBarcode(app, GRANOLA_BARCODE);
  await app.tapButton('More Granola');
  await app.tapButton('Correct it');
  await app.getField('Calories').fill('110');
  await app.tapButton('Save food');
  await expect(getItemCard(page, 'Granola')).toContainText('220 kcal');
  await app.tapButton(/^Save to/);

  await typeBarcode(app, GRANOLA_BARCODE);
  await expect(getItemCard(page, 'Granola')).toContainText('110 kcal');
});

test('checked foods and successive barcodes join one review', async ({ app }) => {
  const bar = createRecord('food-items', { name: 'Oat bar', barcode: '042100005264' });
  const member = await app.openAsMember({ 'food-items': [createGranola(), bar] }, { path: '/food/add?meal=snack' });
  await app.tapButton('Add Banana');
  await typeBarcode(app, GRANOLA_BARCODE, 'Barcode');
  await typeBarcode(app, '042100005264', 'Add by barcode');
  await app.tapButton('Save to Snacks');
  await expectStoredEntries(member, [
    { name: 'Granola', method: 'barcode' },
    { name: 'Banana', method: 'search' },
    { name: 'Oat bar', method: 'barcode' },
  ]);
});

test('being offline is not reported as an unknown barcode', async ({ app }) => {
  await app.openAsMember();
  await app.getButton('Scan a barcode').waitFor();
  await app.setOffline(true);
  await typeBarcode(app, GRANOLA_BARCODE);
  await expect(app.getText('Needs connection')).toBeVisible();
  await expect(app.getHeading('New food')).toBeHidden();
});

for (const { method, methodLabel, shutterLabel } of [
  { method: 'photo', methodLabel: 'Photo', shutterLabel: 'Take photo' },
  { method: 'video', methodLabel: 'Video', shutterLabel: 'Start scan' },
]) {
  test(`a ${method} becomes one draft of table foods and marked estimates`, async ({ app }) => {
    const member = await app.openAsMember({}, { path: '/food/add?meal=lunch' });
    await app.tapButton(methodLabel);
    await tapShutter(app, shutterLabel);
    await app.tapButton('Save to Lunch');
    await expectStoredEntries(member, [
      { name: 'Sample sesame slaw', isEstimate: true, method },
      { name: 'Chicken breast, cooked', isEstimate: false, method },
      { name: 'White rice, cooked', isEstimate: false, method },
    ]);
  });
}

test('a corrected voice transcript is logged', async ({ app }) => {
  const member = await app.openAsMember();
  await app.tapButton('Log by voice');
  await recordClip(app);
  await expect(app.getField('Transcript')).toHaveValue(/^Two scrambled eggs/);
  await app.getField('Transcript').fill('Three eggs for dinner');
  await app.tapButton('Continue');
  await app.tapButton('Save to Dinner');
  await expectStoredEntries(member, [{ name: 'Egg', grams: 150, method: 'voice' }]);
});

test.describe('with the camera and microphone refused', () => {
  test.use({ permissions: [] });

  test('their methods are hidden and typing is offered', async ({ app, context }) => {
    await context.grantPermissions([]);
    await app.openAsMember({}, { path: '/food/add' });
    await expect(app.getButton(/^Type a barcode/)).toBeVisible();
    await expect(app.getButton(/^(Barcode|Photo|Video|Voice|Menu)$/)).toBeHidden();
  });
});
