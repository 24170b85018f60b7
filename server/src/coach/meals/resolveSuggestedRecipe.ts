import { randomUUID } from 'node:crypto';

import { DEFAULT_RECIPE_MEALS } from '@core/meals/mealOptions';
import { createIngredient, matchIngredientLine } from '@core/meals/recipes/ingredients';
import type { RecipeContent } from '@core/meals/recipes/recipeServing';
import { cleanStepLines } from '@core/meals/recipes/recipeText';
import { findItemProblem } from '@core/nutrition/diary/draftItems';
import type { FoodIndex } from '@core/nutrition/matching/foodIndex';

import type { SuggestedRecipe } from './tasks';

/** Returns null unless every ingredient matches a food, so that all nutrients and labels come from the table. */
export function resolveSuggestedRecipe(index: FoodIndex, suggestion: SuggestedRecipe): RecipeContent | null {
  const items = suggestion.ingredientLines.map((line) => matchIngredientLine(index, line));
  if (items.some((item) => findItemProblem(item) !== null)) return null;
  return {
    id: randomUUID(),
    name: suggestion.name,
    servings: suggestion.servings,
    ingredients: items.map((item) => createIngredient(item)),
    steps: cleanStepLines(suggestion.steps),
    meals: DEFAULT_RECIPE_MEALS,
    sourceUrl: null,
    cookedWeightG: null,
    statedNutrients: null,
  };
}
