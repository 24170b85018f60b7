import { addDays } from '../../../src/dates/localDate';
import { createServing } from '../../../src/nutrition/diary/draftItems';
import { listStarterFoods, repeatServing, suggestFoods } from '../../../src/nutrition/diary/suggestions';
import { createFoodIndex } from '../../../src/nutrition/matching/foodIndex';
import type { FoodEntry } from '../../../src/records/schemas/food';
import { createRecord } from '../../support/createRecord';
import { EGG, LARGE } from './sampleFoods';

const TODAY = '2027-03-01';
const twoEggs = createServing(EGG, { grams: 100, portion: LARGE });

function createEntries(name: string, agesInDays: number[], overrides: Partial<FoodEntry> = {}) {
  return agesInDays.map((age) =>
    createRecord('food-entries', { name, foodItemId: name, localDate: addDays(TODAY, -age), ...overrides }),
  );
}

function suggestNames(entries: FoodEntry[]) {
  const { usual, recent } = suggestFoods(entries, 'breakfast', TODAY);
  return { usual: usual.map(({ name }) => name), recent: recent.map(({ name }) => name) };
}

test('a food is usual after two different days at that meal', () => {
  const entries = [
    ...createEntries('Oats', [1, 2]),
    ...createEntries('Toast', [1, 1]),
    ...createEntries('Rice', [2, 3], { meal: 'lunch' }),
  ];
  expect(suggestNames(entries)).toEqual({ usual: ['Oats'], recent: ['Toast', 'Rice'] });
});

test('a current habit ranks above a longer one that ended', () => {
  expect(suggestNames([...createEntries('Oats', [50, 51, 52, 53]), ...createEntries('Toast', [1, 2])]).usual).toEqual([
    'Toast',
    'Oats',
  ]);
});

test('a usual food has its last portion at that meal', () => {
  const entries = [
    ...createEntries('Oats', [3], { grams: 40 }),
    ...createEntries('Oats', [2], { grams: 60 }),
    ...createEntries('Oats', [1], { grams: 20, meal: 'snack' }),
  ];
  expect(suggestFoods(entries, 'breakfast', TODAY).usual).toMatchObject([{ grams: 60 }]);
});

test('unnamed quick adds are not suggested', () => {
  expect(suggestNames(createEntries('Quick add', [1, 2], { foodItemId: null }))).toEqual({ usual: [], recent: [] });
});

test("a repeated serving takes the food's current nutrients and portion weight", () => {
  const editedEgg = { ...EGG, kcalPer100g: 200, portions: [{ label: 'large', grams: 75 }] };
  expect(repeatServing(twoEggs, new Map([[EGG.id, editedEgg]]))).toMatchObject({ grams: 150, kcal: 300 });
});

test('a repeated serving of an unavailable food keeps its own values', () => {
  expect(repeatServing(twoEggs, new Map())).toMatchObject({ grams: 100, kcal: 140, portions: [LARGE] });
});

test("starter foods respect the member's diet", () => {
  const index = createFoodIndex([EGG]);
  expect(listStarterFoods(index, 'breakfast', { allergies: [], diet: 'vegetarian' })).toEqual([EGG]);
  expect(listStarterFoods(index, 'breakfast', { allergies: [], diet: 'vegan' })).toEqual([]);
});
