import {
  createFoodItemInput,
  EMPTY_FOOD_ITEM_INPUT,
  type FoodItemInput,
  parseFoodItemInput,
} from '../../../src/nutrition/diary/foodItemInput';
import { convertFoodItemToFood, findFoodItemByBarcode } from '../../../src/nutrition/diary/memberFoods';
import { createRecord } from '../../support/createRecord';

function parseInput(overrides: Partial<FoodItemInput>) {
  const label = { name: 'Oat bar', servingGrams: '40', energy: '170', proteinG: '4', carbG: '25', fatG: '6' };
  return parseFoodItemInput({ ...EMPTY_FOOD_ITEM_INPUT, ...label, ...overrides }, 'en-US');
}

test('values per serving are stored per 100 g', () => {
  expect(parseInput({ fatG: '6,5' }).fields).toMatchObject({ kcalPer100g: 425, proteinPer100g: 10, fatPer100g: 16.25 });
});

test('176 kJ is 42 kcal', () => {
  expect(parseInput({ basis: '100g', energy: '176', energyUnit: 'kJ' }).fields?.kcalPer100g).toBeCloseTo(42, 0);
});

test('values per 100 g need no serving', () => {
  expect(parseInput({ basis: '100g', servingGrams: '' }).fields?.portions).toEqual([]);
});

test('a serving named "1 bar" is stored as "bar"', () => {
  expect(parseInput({ servingLabel: '1 bar' }).fields?.portions).toEqual([{ label: 'bar', grams: 40 }]);
});

test('a barcode is stored without its spaces', () => {
  expect(parseInput({ barcode: '0 31146 26257 1' }).fields).toMatchObject({
    source: 'barcode',
    barcode: '031146262571',
  });
});

test.each([
  [{ name: '  ' }, { name: 'Give this food a name.' }],
  [{ barcode: '12ab' }, { barcode: 'A barcode has 6 to 14 digits.' }],
  [{ servingGrams: '0' }, { servingGrams: 'Enter 1 to 5,000 g.' }],
  [{ proteinG: '' }, { proteinG: 'Enter a number, 0 for none.' }],
  [{ energy: '425' }, { energy: 'Too much for 40 g.' }],
  [
    { proteinG: '30' },
    { basis: 'Protein, carbs and fat add up to more than 40 g. Check which amount the label describes.' },
  ],
])('%j is refused beside its field', (overrides, errors) => {
  expect(parseInput(overrides)).toEqual({ fields: null, errors });
});

test('saving a food again leaves its values unchanged', () => {
  const granola = createRecord('food-items', { portions: [{ label: 'serving', grams: 28 }] });
  expect(parseFoodItemInput(createFoodItemInput(granola), 'de-DE').fields).toMatchObject({
    kcalPer100g: 462,
    proteinPer100g: 10,
    carbPer100g: 60,
    fatPer100g: 20,
  });
});

test.each([
  ['031146262571', '0031146262571'],
  ['042100005264', '04252614'],
  ['123456', '123456'],
])('the barcode %s is found by %s', (barcode, scannedCode) => {
  const foodItem = createRecord('food-items', { barcode });
  expect(findFoodItemByBarcode([foodItem], scannedCode)).toBe(foodItem);
});

test('two different non-standard barcodes do not match', () => {
  expect(findFoodItemByBarcode([createRecord('food-items', { barcode: '123456' })], '654321')).toBeNull();
});

test('the latest correction of a barcode wins', () => {
  const foodItems = ['2027-01-01T00:00:00Z', '2027-02-01T00:00:00Z'].map((updatedAt) =>
    createRecord('food-items', { barcode: '123456', updatedAt }),
  );
  expect(findFoodItemByBarcode(foodItems, '123456')?.updatedAt).toBe('2027-02-01T00:00:00Z');
});

test('a corrected product keeps its allergens', () => {
  const foodItem = createRecord('food-items', { allergens: ['shellfish'] });
  expect(convertFoodItemToFood(foodItem).allergens).toEqual(['shellfish']);
});
