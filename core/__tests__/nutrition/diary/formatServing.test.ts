import { describeDayBalance } from '../../../src/nutrition/diary/dayBalance';
import { formatServing } from '../../../src/nutrition/diary/formatServing';
import { formatTotals, sumServings } from '../../../src/nutrition/diary/servingTotals';
import { computeNutrients } from '../../../src/nutrition/food';
import { EGG } from './sampleFoods';

const quickAdd = { kcal: 450, proteinG: null, carbG: null, fatG: null, isEstimate: false };

test.each([
  [100, { label: 'large', grams: 50 }, '2 large · 100 g'],
  [60, { label: 'slice', grams: 30 }, '2 slices · 60 g'],
  [500, { label: 'glass', grams: 250 }, '2 glasses · 500 g'],
  [170, { label: 'patty', grams: 85 }, '2 patties · 170 g'],
  [30, { label: 'leaf', grams: 10 }, '3 leaves · 30 g'],
  [120, { label: 'cup', grams: 240 }, '½ cup · 120 g'],
  [320, { label: 'cup, chopped', grams: 240 }, '1⅓ cups, chopped · 320 g'],
  [18, { label: 'tbsp', grams: 15 }, '1.2 tbsp · 18 g'],
  [80, null, '80 g'],
  [null, null, null],
])('%s g in %j reads %s', (grams, portion, expected) => {
  expect(formatServing({ grams, portion })).toBe(expected);
});

test('totals are rounded once', () => {
  const serving = { ...computeNutrients({ ...EGG, kcalPer100g: 462 }, 28), isEstimate: false };
  expect([serving, sumServings([serving, serving])].map(formatTotals)).toEqual([
    '129 kcal · 3 g protein',
    '259 kcal · 7 g protein',
  ]);
});

test('protein that no entry states is omitted, not zero', () => {
  expect(formatTotals(sumServings([quickAdd]))).toBe('450 kcal');
});

test('one estimate marks the total', () => {
  expect(formatTotals(sumServings([quickAdd, { ...quickAdd, isEstimate: true }]))).toBe('≈ 900 kcal');
});

test.each([
  [1200, 40, 'That leaves 1,200 kcal and 40 g of protein for today.'],
  [0, -5, 'That leaves 0 kcal for today, and your protein is covered.'],
  [-240, 12, 'That puts today 240 kcal over, with 12 g of protein left.'],
])('a balance of %d kcal and %d g of protein is worded as a number', (kcal, proteinG, expected) => {
  expect(describeDayBalance({ kcal, proteinG }, 'today')).toBe(expected);
});
