import { convertToUnit, createAmount, listServingUnits, stepAmount } from '../../../src/nutrition/diary/servingUnits';
import { LARGE, SMALL } from './sampleFoods';

test('the units are the portions, grams, ounces and the current measure', () => {
  const units = listServingUnits({ portions: [LARGE, SMALL], portion: { label: 'ml', grams: 1.03 } });
  expect(units.map((unit) => unit?.label ?? 'g')).toEqual(['large', 'small', 'g', 'oz', 'ml']);
});

test('switching to grams keeps the weight', () => {
  expect(convertToUnit(createAmount(2, LARGE), null)).toEqual({ grams: 100, portion: null });
});

test('switching between pieces keeps the count', () => {
  expect(convertToUnit(createAmount(2, LARGE), SMALL)).toEqual({ grams: 76, portion: SMALL });
});

test('switching from grams to pieces rounds to a quarter', () => {
  expect(convertToUnit(createAmount(120, null), LARGE)).toEqual({ grams: 125, portion: LARGE });
});

test.each([
  [1, 1, 100],
  [1, -1, 25],
  [0.5, 1, 50],
  [1.5, 1, 100],
  [1.5, -1, 50],
] as const)('%d pieces of 50 g stepped by %d weigh %d g', (count, direction, expectedGrams) => {
  expect(stepAmount(createAmount(count, LARGE), direction)?.grams).toBe(expectedGrams);
});

test('grams step to the next multiple of 10', () => {
  expect(stepAmount(createAmount(118, null), 1)?.grams).toBe(120);
});

test('the stepper stops at a quarter', () => {
  expect(stepAmount(createAmount(0.25, LARGE), -1)).toBeNull();
});
