import { addFridgeItems, chooseFridgeIdeas } from '../../src/meals/fridgeIdeas';
import { createRecipe, index, UNRESTRICTED } from './mealFixtures';

const RECIPES = [
  createRecipe('Baked potato', ['1 potato']),
  createRecipe('Fried rice', ['1 egg', '300 g rice']),
  createRecipe('Omelet', ['2 eggs', '50 g spinach']),
  createRecipe('Shrimp and greens', ['200 g shrimp', '50 g spinach', '1 clove garlic']),
];

test('the three recipes that use most of the fridge are chosen', () => {
  const ideas = chooseFridgeIdeas(index, ['Eggs', 'Spinach'], RECIPES, UNRESTRICTED);
  expect(ideas.map(({ recipe }) => recipe.name)).toEqual(['Omelet', 'Fried rice', 'Shrimp and greens']);
});

test('a recipe with an allergen is not chosen, even when the fridge holds it', () => {
  const ideas = chooseFridgeIdeas(index, ['Shrimp'], RECIPES, { diet: 'omnivore', allergies: ['shellfish'] });
  expect(ideas.map(({ recipe }) => recipe.name)).toEqual(['Baked potato', 'Fried rice', 'Omelet']);
});

test('chicken covers thighs but not broth, and staples are never missing', () => {
  const stew = createRecipe('Stew', ['500 g chicken thigh', '400 g chicken broth', '1 tbsp olive oil', '1 tsp salt']);
  expect(chooseFridgeIdeas(index, ['Chicken'], [stew], UNRESTRICTED)).toMatchObject([
    { available: [{ name: 'Chicken thigh' }], missing: [{ name: 'Chicken broth' }] },
  ]);
});

test('added items are trimmed and not repeated', () => {
  expect(addFridgeItems(['Eggs'], [' eggs', '', ' rice '])).toEqual(['Eggs', 'Rice']);
});
