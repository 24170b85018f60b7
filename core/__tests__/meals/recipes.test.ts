import { matchIngredientLine } from '../../src/meals/recipes/ingredients';
import { canSuggestIngredients, listIngredientConflicts } from '../../src/meals/recipes/recipeConflicts';
import { searchRecipes } from '../../src/meals/recipes/recipeLists';
import {
  convertRecipeToFood,
  countOmittedIngredients,
  createRecipeServing,
} from '../../src/meals/recipes/recipeServing';
import { cleanIngredientLines, cleanStepLines, extractWebUrl, splitLines } from '../../src/meals/recipes/recipeText';
import { createServing } from '../../src/nutrition/diary/draftItems';
import { createRecord } from '../support/createRecord';
import { createRecipe, index, UNRESTRICTED } from './mealFixtures';

describe('recipe nutrients', () => {
  test('1,585 kcal for 6 is 264 a serving', () => {
    expect(createRecipeServing(createRecipe('Pilaf', ['1585 g rice'], { servings: 6 })).kcal).toBeCloseTo(264, 0);
  });

  test('a stated 586 kcal a serving for 2 is 586', () => {
    const statedNutrients = { kcal: 586, proteinG: null, carbG: 70, fatG: 20 };
    const serving = createRecipeServing(createRecipe('Pilaf', ['400 g rice'], { servings: 2, statedNutrients }));
    expect(serving).toMatchObject({ kcal: 586, proteinG: 10, carbG: 70 });
  });

  test('a cooked weight changes the density and keeps the serving', () => {
    const food = convertRecipeToFood(createRecipe('Pilaf', ['400 g rice'], { servings: 2, cookedWeightG: 800 }));
    expect(food).toMatchObject({ source: 'recipe', kcalPer100g: 50, portions: [{ label: 'serving', grams: 400 }] });
  });

  test('an unmatched ingredient is flagged', () => {
    const recipe = createRecipe('Pilaf', ['400 g rice', '1 tsp zhoug']);
    expect([countOmittedIngredients(recipe), createRecipeServing(recipe).isEstimate]).toEqual([1, true]);
  });

  test('a recipe without any matched ingredient is not a food', () => {
    expect(convertRecipeToFood(createRecipe('Sauce', ['100 g zhoug']))).toBeNull();
  });

  test('a serving too heavy for one entry has no weight', () => {
    const serving = createRecipeServing(createRecipe('Stock', ['4 kg water', '2 kg chicken']));
    expect(createRecord('meal-plan-entries', { serving }).serving).toMatchObject({ grams: null, kcal: 6000 });
  });
});

describe('matchIngredientLine', () => {
  test('raises a pinch to the smallest storable weight', () => {
    expect(matchIngredientLine(index, 'a pinch of salt')).toMatchObject({
      name: 'Salt',
      grams: 1,
      text: 'a pinch of salt',
    });
  });

  test('drops the unstorable weight of an unmatched line', () => {
    expect(matchIngredientLine(index, '9 kg zhoug')).toMatchObject({ kcal: null, grams: null });
  });
});

describe('recipe conflicts', () => {
  test.each([
    [['100 g shrimp'], ['Contains shellfish', 'Not vegetarian']],
    [['1 tsp shrimp paste'], ['May contain shellfish', 'May not be vegetarian']],
    [
      ['100 g shrimp', '1 tsp shrimp paste'],
      ['Contains shellfish', 'Not vegetarian'],
    ],
    [['2 peanut butter cookies'], []],
  ])('%j gives %j', (lines, expectedConflicts) => {
    const { ingredients } = createRecipe('Curry', lines);
    expect(
      listIngredientConflicts(index, ingredients, { diet: 'vegetarian', allergies: ['shellfish', 'milk'] }),
    ).toEqual(expectedConflicts);
  });

  test('an unchecked ingredient rules out a suggestion only for a member with a restriction', () => {
    const { ingredients } = createRecipe('Pilaf', ['400 g rice', '1 tsp zhoug']);
    expect(canSuggestIngredients(index, ingredients, { diet: 'omnivore', allergies: ['sesame'] })).toBe(false);
    expect(canSuggestIngredients(index, ingredients, UNRESTRICTED)).toBe(true);
  });
});

describe('recipe text', () => {
  test('a pasted list loses its headings, bullets and blank lines', () => {
    const text = 'Ingredients\r\n\r\nFor the dough\n▢ 2 eggs\n- 1.5 cups  milk\n---\nTopping:\nsalt';
    expect(cleanIngredientLines(splitLines(text))).toEqual(['2 eggs', '1.5 cups milk', 'salt']);
  });

  test('steps lose their numbers and keep a leading amount', () => {
    expect(cleanStepLines(['1. Mix.', 'Step 2', 'Step 3: Bake.', '1.5 hours later, serve.'])).toEqual([
      'Mix.',
      'Bake.',
      '1.5 hours later, serve.',
    ]);
  });

  test.each([
    [' recipes.invalid/pasta ', 'https://recipes.invalid/pasta'],
    ['Try this: https://recipes.invalid/pasta?id=2.', 'https://recipes.invalid/pasta?id=2'],
    ['tomato pasta', null],
  ])('the link in %j is %j', (text, expectedUrl) => {
    expect(extractWebUrl(text)).toBe(expectedUrl);
  });
});

test('recipe search finds names before ingredients, in the singular or plural', () => {
  const recipes = [
    createRecipe('Cake', ['2 eggs']),
    createRecipe('Pilaf', ['1 kg rice']),
    createRecipe('Egg rice', ['1 egg']),
  ];
  expect(searchRecipes(recipes, 'Eggs').map(({ name }) => name)).toEqual(['Egg rice', 'Cake']);
});

test('a recipe with an unmatched ingredient is an estimate when logged as a food', () => {
  const food = convertRecipeToFood(createRecipe('Green eggs', ['2 eggs', '1 tsp zhoug']));
  expect(createServing(food!).isEstimate).toBe(true);
});

test('a declared allergen of a product with an unknown diet reads "Contains"', () => {
  const product = { name: 'Crackers', allergens: ['shellfish' as const], diet: null, isEstimate: false };
  expect(listIngredientConflicts(index, [product], { ...UNRESTRICTED, allergies: ['shellfish'] })).toEqual([
    'Contains shellfish',
  ]);
});
