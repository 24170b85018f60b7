import {
  changeAmount,
  convertParsedMeal,
  createDraftItem,
  createItemName,
  createServing,
  createUnmatchedItem,
  findItemProblem,
  listServings,
  scaleItem,
  swapFood,
} from '../../../src/nutrition/diary/draftItems';
import { createFoodIndex } from '../../../src/nutrition/matching/foodIndex';
import { parseMealText } from '../../../src/nutrition/matching/parseMealText';
import { EGG, LARGE } from './sampleFoods';

const twoEggs = createDraftItem(EGG, { grams: 100, portion: LARGE });
const draftText = (text: string) => convertParsedMeal(parseMealText(createFoodIndex([EGG]), text));

test('a serving defaults to one of the first portion', () => {
  expect(createServing(EGG)).toMatchObject({ grams: 50, portion: LARGE, kcal: 70, proteinG: 6 });
});

test('a food without a loggable portion defaults to 100 g', () => {
  expect(createServing({ ...EGG, portions: [{ label: 'pinch', grams: 0.4 }] })).toMatchObject({
    grams: 100,
    portion: null,
  });
});

test('a quick add has no food, no weight and only the stated macros', () => {
  expect(draftText('450 kcal 30p')).toMatchObject([
    { name: 'Quick add', foodItemId: null, grams: null, kcal: 450, proteinG: 30, carbG: null },
  ]);
});

test('a typed amount of zero is left unmatched', () => {
  expect(draftText('0 g egg')).toMatchObject([{ grams: null, kcal: null }]);
});

test('changing the amount rescales the nutrients and clears the guess', () => {
  expect(changeAmount({ ...twoEggs, isAmountGuessed: true }, { grams: 150, portion: null })).toMatchObject({
    grams: 150,
    portion: null,
    kcal: 210,
    fatG: 15,
    isAmountGuessed: false,
  });
});

test('scaling leaves unknown values unknown', () => {
  expect(scaleItem({ ...createUnmatchedItem('Stew', null), kcal: 600 }, 0.5)).toMatchObject({
    kcal: 300,
    grams: null,
    proteinG: null,
  });
});

test('a swap keeps the count of a measure that both foods have', () => {
  expect(swapFood(twoEggs, { ...EGG, portions: [{ label: 'large', grams: 70 }] }).grams).toBe(140);
});

test('a swap without a shared measure keeps the weight', () => {
  expect(swapFood(twoEggs, { ...EGG, portions: [{ label: 'cup', grams: 240 }] })).toMatchObject({
    grams: 100,
    portion: null,
  });
});

test.each([
  [{ grams: 1 }, null],
  [{ grams: 5000 }, null],
  [{ grams: null }, null],
  [{ grams: 0.9 }, 'amount_out_of_range'],
  [{ grams: 5001 }, 'amount_out_of_range'],
  [{ invalidAmountText: '' }, 'amount_out_of_range'],
  [{ kcal: 50_001 }, 'nutrients_out_of_range'],
  [{ proteinG: 5001 }, 'nutrients_out_of_range'],
  [{ kcal: null }, 'unmatched'],
])('the problem of an item with %j is %s', (overrides, expected) => {
  expect(findItemProblem({ ...twoEggs, ...overrides })).toBe(expected);
});

test('unmatched items yield no serving', () => {
  expect(listServings([createUnmatchedItem('Stew', 200), twoEggs]).map(({ name }) => name)).toEqual(['Egg']);
});

test('a long name is cut without splitting a surrogate pair', () => {
  expect(createItemName(`${'A'.repeat(199)}🥑`)).toBe('A'.repeat(199));
});
