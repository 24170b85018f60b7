import type { Food } from '../../../src/nutrition/food';

export const LARGE = { label: 'large', grams: 50 };
export const SMALL = { label: 'small', grams: 38 };

export const EGG: Food = {
  id: 'usda-01123',
  source: 'db',
  name: 'Egg',
  brand: null,
  barcode: null,
  kcalPer100g: 140,
  proteinPer100g: 12,
  carbPer100g: 1,
  fatPer100g: 10,
  portions: [LARGE, SMALL],
  allergens: ['egg'],
  diet: 'vegetarian',
};
