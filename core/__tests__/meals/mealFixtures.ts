import { createRecipeSource, type MealCatalog, resolvePlanEntry } from '../../src/meals/plan/plannedMeals';
import { createIngredient, matchIngredientLine } from '../../src/meals/recipes/ingredients';
import type { DietProfile } from '../../src/meals/recipes/recipeConflicts';
import type { RecipeContent } from '../../src/meals/recipes/recipeServing';
import type { Aisle, SearchableFood } from '../../src/nutrition/matching/commonFood';
import { createFoodIndex } from '../../src/nutrition/matching/foodIndex';
import type { Recipe } from '../../src/records/schemas/meals';
import { createFood } from '../nutrition/matching/foodFixtures';
import { createRecord } from '../support/createRecord';

export const MONDAY = '2027-01-11';
export const UNRESTRICTED: DietProfile = { diet: 'omnivore', allergies: [] };

function createAisleFood(
  name: string,
  aisle: Aisle,
  gramsByLabel: Record<string, number> = {},
  overrides: Partial<SearchableFood> = {},
) {
  const portions = Object.entries(gramsByLabel).map(([label, grams]) => ({ label, grams }));
  return createFood(name, { rank: 1, aisle, portions, ...overrides });
}

/** Every food has 100 kcal and 5 g of protein per 100 g. */
export const index = createFoodIndex([
  createAisleFood('Egg', 'dairy', { large: 50 }, { allergens: ['egg'], diet: 'vegetarian' }),
  createAisleFood('Butter', 'dairy', {}, { allergens: ['milk'], diet: 'vegetarian' }),
  createAisleFood('Milk', 'dairy', { cup: 244, glass: 250 }, { allergens: ['milk'], diet: 'vegetarian' }),
  createAisleFood('Greek yogurt', 'dairy', { cup: 245 }, { allergens: ['milk'], diet: 'vegetarian' }),
  createAisleFood('Peanut butter', 'condiments', { tbsp: 16 }, { allergens: ['peanuts'] }),
  createAisleFood('Olive oil', 'condiments', { tbsp: 13.5, tsp: 4.5 }),
  createAisleFood(
    'Chicken breast, raw',
    'meat',
    { breast: 200 },
    { diet: 'omnivore', aliases: ['chicken', 'chicken breast'] },
  ),
  createAisleFood('Chicken thigh', 'meat', {}, { diet: 'omnivore' }),
  createAisleFood('Chicken broth', 'canned', {}, { diet: 'omnivore' }),
  createAisleFood('Shrimp', 'seafood', {}, { allergens: ['shellfish'], diet: 'pescatarian' }),
  createAisleFood('Canned tomatoes', 'canned', { can: 400 }),
  createAisleFood('Potato', 'produce', { medium: 200 }),
  createAisleFood('Garlic', 'produce', { clove: 3 }),
  createAisleFood('Spinach', 'produce', { cup: 30 }),
  createAisleFood('Rice', 'grains'),
  createAisleFood('Salt', 'spices', { tsp: 6, pinch: 0.4 }),
  createAisleFood('Water', 'drinks', { cup: 237 }),
]);

export function createRecipe(name: string, lines: string[], overrides: Partial<Recipe> = {}) {
  const ingredients = lines.map((line) => createIngredient(matchIngredientLine(index, line)));
  return createRecord('recipes', { name, servings: 1, ingredients, ...overrides });
}

export function createCatalog(recipes: RecipeContent[]): MealCatalog {
  return { index, recipesById: new Map(recipes.map((recipe) => [recipe.id, recipe])) };
}

export function planRecipe(recipe: RecipeContent, servings = 1) {
  const entry = createRecord('meal-plan-entries', { ...createRecipeSource(recipe), date: MONDAY, servings });
  return resolvePlanEntry(createCatalog([recipe]), entry);
}
