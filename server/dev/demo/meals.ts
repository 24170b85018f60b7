import { randomUUID } from 'node:crypto';

import { addDays, getWeekStart, listDates } from '@core/dates/localDate';
import { buildGroceryList } from '@core/meals/groceries/groceryList';
import { DEFAULT_RECIPE_MEALS } from '@core/meals/mealOptions';
import { draftWeek } from '@core/meals/plan/draftWeek';
import { resolvePlanEntry } from '@core/meals/plan/plannedMeals';
import { buildBuiltInRecipes } from '@core/meals/recipes/builtInRecipes';
import { createIngredient, matchIngredientLine } from '@core/meals/recipes/ingredients';
import type { RecipeContent } from '@core/meals/recipes/recipeServing';
import { createFoodIndex } from '@core/nutrition/matching/foodIndex';
import { deriveRecordId } from '@core/records/deriveRecordId';
import type { RecordChange } from '@core/records/entities';

import { buildBundledFoods } from '../../src/foods/bundled/buildBundledFoods';
import { readDataFiles } from '../../src/foods/bundled/dataFiles';
import type { DemoContext } from './demoContext';

const PLAN_SEED = 7;

const DEMO_RECIPES = [
  {
    name: 'Sunday beef chili',
    servings: 6,
    cookedWeightG: 2400,
    lines: [
      '900 g ground beef 5% fat',
      '2 cans kidney beans',
      '2 cans tomatoes',
      '2 onions',
      '2 tbsp olive oil',
      '2 tbsp chili powder',
    ],
    steps: ['Soften the onions in the oil, then brown the beef.', 'Add everything else and simmer for an hour.'],
  },
  {
    name: 'Desk-lunch chicken and rice',
    servings: 4,
    lines: ['750 g chicken breast', '260 g brown rice', '400 g green beans', '3 tbsp soy sauce', '3 tbsp olive oil'],
    steps: [
      'Cook the rice.',
      'Roast the chicken and beans in the oil and soy sauce for 25 minutes.',
      'Divide between four boxes.',
    ],
  },
  {
    name: 'Peanut butter oats',
    servings: 1,
    meals: ['breakfast' as const],
    lines: ['50 g oats', '200 g nonfat Greek yogurt', '1 tbsp peanut butter', '1 banana'],
    steps: ['Stir everything together and chill overnight.'],
  },
];

const index = createFoodIndex(buildBundledFoods(await readDataFiles()).filter((food) => food.rank !== undefined));

function createMemberRecipes(): RecipeContent[] {
  return DEMO_RECIPES.map(({ lines, cookedWeightG = null, meals = DEFAULT_RECIPE_MEALS, ...fields }) => ({
    ...fields,
    id: deriveRecordId('demo', fields.name),
    ingredients: lines.map((line) => createIngredient(matchIngredientLine(index, line))),
    cookedWeightG,
    meals,
    sourceUrl: null,
    statedNutrients: null,
  }));
}

/** Returns the member's recipes, a plan for the current week, and a grocery list that is partly checked. */
export function createMealHistory({ today, profile, goal }: DemoContext): RecordChange[] {
  const weekStart = getWeekStart(today);
  const memberRecipes = createMemberRecipes();
  const recipes = [...memberRecipes, ...buildBuiltInRecipes(index)];
  const days = listDates(weekStart, addDays(weekStart, 6)).map((date) => ({ date, targets: goal }));
  const entries = draftWeek({ days, plannedMeals: [], recipes, index, profile, seed: PLAN_SEED });

  const catalog = { index, recipesById: new Map(recipes.map((recipe) => [recipe.id, recipe])) };
  const plannedMeals = entries.map((entry) => resolvePlanEntry(catalog, entry));
  const checkedItems = buildGroceryList({ catalog, weekStart, plannedMeals, storedItems: [], units: profile.units })
    .flatMap((section) => section.lines)
    .filter((_, lineIndex) => lineIndex % 3 !== 1)
    .map(({ item }) => ({ ...item, checked: true }));

  return [
    ...memberRecipes.map((record): RecordChange => ({ entity: 'recipes', record })),
    ...entries.map((entry): RecordChange => ({ entity: 'meal-plan-entries', record: { ...entry, id: randomUUID() } })),
    ...checkedItems.map((record): RecordChange => ({ entity: 'grocery-items', record })),
  ];
}
