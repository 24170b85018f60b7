import { listDietConflicts } from '../../../src/nutrition/diary/dietConflicts';
import { EGG } from './sampleFoods';

test("only the member's allergens are named", () => {
  expect(
    listDietConflicts(
      { allergens: ['milk', 'tree_nuts'], diet: null },
      { allergies: ['tree_nuts', 'soy'], diet: 'omnivore' },
    ),
  ).toEqual(['Contains tree nuts']);
});

test.each([
  ['vegan', ['Not vegan']],
  ['vegetarian', []],
  ['pescatarian', []],
] as const)('the conflicts of an egg with a %s diet are %j', (diet, expected) => {
  expect(listDietConflicts(EGG, { allergies: [], diet })).toEqual(expected);
});

test("an estimate's conflicts are worded as possible", () => {
  expect(listDietConflicts({ ...EGG, isEstimate: true }, { allergies: ['egg'], diet: 'vegan' })).toEqual([
    'May contain egg',
    'May not be vegan',
  ]);
});

test('a food without labels makes no claim', () => {
  expect(listDietConflicts({ allergens: null, diet: null }, { allergies: ['egg'], diet: 'vegan' })).toEqual([]);
});
