// These tests of core/ are here because they need the bundled food table.
import { chooseFridgeIdeas } from '@core/meals/fridgeIdeas';
import { RECIPE_GROUPS } from '@core/meals/recipes/builtInRecipes';
import { createIngredient, matchIngredientLine } from '@core/meals/recipes/ingredients';
import { ALLERGENS, DIETS } from '@core/profile/profileOptions';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { createRecord } from '../../../core/__tests__/support/createRecord';
import {
  builtInRecipes,
  createWeekArbitrary,
  draftSampleWeek,
  index,
  measureOnTargetShare,
  MONDAY,
  type WeekSample,
} from './weekSamples';

const SEED = 20_270_111;
const SAMPLE: WeekSample = {
  profile: { diet: 'omnivore', allergies: ['sesame'] },
  targets: createRecord('goals'),
  seed: 1,
};

function createMemberRecipe(...extraLines: string[]) {
  const lines = ['180 g chicken breast', '70 g rice', '1 tbsp olive oil', ...extraLines];
  return createRecord('recipes', {
    servings: 1,
    ingredients: lines.map((line) => createIngredient(matchIngredientLine(index, line))),
  });
}

const listRecipeIds = (...draftArguments: Parameters<typeof draftSampleWeek>) =>
  draftSampleWeek(...draftArguments).map(({ entry }) => entry.recipeId);

test('the food table has every food and portion of at least 40 built-in recipes', () => {
  const definedIds = RECIPE_GROUPS.flatMap(({ definitions }) => definitions.map(({ slug }) => `recipe-${slug}`));
  expect(builtInRecipes.map(({ id }) => id)).toEqual([...new Set(definedIds)]);
  expect(builtInRecipes.length).toBeGreaterThanOrEqual(40);
});

test('a drafted week holds no listed allergen and nothing outside the diet', () => {
  const property = fc.property(createWeekArbitrary(ALLERGENS.length), (sample) => {
    const { allergies, diet } = sample.profile;
    const ingredients = draftSampleWeek(sample).flatMap(({ recipe, serving }) => recipe?.ingredients ?? serving);
    const foods = ingredients.map(({ foodItemId }) => index.foodsById.get(foodItemId!)!);
    expect(foods.length).toBeGreaterThan(21);
    expect(foods.filter((food) => allergies.some((allergen) => food.allergens!.includes(allergen)))).toEqual([]);
    expect(foods.filter((food) => DIETS.indexOf(food.diet!) < DIETS.indexOf(diet))).toEqual([]);
  });
  fc.assert(property, { seed: SEED, numRuns: 150 });
});

test('at least 95% of drafted days are within 10% of the calories and reach 90% of the protein', () => {
  const samples = fc.sample(createWeekArbitrary(ALLERGENS.length), { seed: SEED, numRuns: 300, unbiased: true });
  expect(measureOnTargetShare(samples)).toBeGreaterThanOrEqual(0.95);
});

test('the seed decides the draft', () => {
  expect(listRecipeIds(SAMPLE)).toEqual(listRecipeIds(SAMPLE));
  expect(listRecipeIds({ ...SAMPLE, seed: 2 })).not.toEqual(listRecipeIds(SAMPLE));
});

test('a planned meal is kept and counts toward its day', () => {
  const dinner = draftSampleWeek(SAMPLE).find(({ entry }) => entry.meal === 'dinner')!;
  const draftedMeals = draftSampleWeek(SAMPLE, { plannedMeals: [dinner] }).filter(({ entry }) => entry.date === MONDAY);
  const dayKcal = [dinner, ...draftedMeals].reduce((sum, { total }) => sum + total.kcal!, 0);
  expect(draftedMeals.map(({ entry }) => entry.meal)).not.toContain('dinner');
  expect(Math.abs(dayKcal - 2000)).toBeLessThan(200);
});

test("a member's own recipe is used", () => {
  const recipe = createMemberRecipe();
  expect(listRecipeIds(SAMPLE, { recipes: [recipe, ...builtInRecipes] })).toContain(recipe.id);
});

test.each(['1 tsp tahini', '1 tsp zhoug'])("a member's recipe with %s is not used under a sesame allergy", (line) => {
  const recipe = createMemberRecipe(line);
  expect(listRecipeIds(SAMPLE, { recipes: [recipe, ...builtInRecipes] })).not.toContain(recipe.id);
});

test('a declined recipe is not drafted again', () => {
  const [declinedId] = listRecipeIds(SAMPLE);
  expect(listRecipeIds(SAMPLE, { excludedIds: [declinedId!] })).not.toContain(declinedId);
});

test('a vegan with every allergy gets three fridge ideas', () => {
  expect(chooseFridgeIdeas(index, ['Eggs'], builtInRecipes, { diet: 'vegan', allergies: [...ALLERGENS] })).toHaveLength(
    3,
  );
});
