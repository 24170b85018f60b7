import {
  DEFAULT_RECIPE_MEALS,
  MAX_INGREDIENT_COUNT,
  MAX_STEP_COUNT,
  MAX_STEP_LENGTH,
  RECIPE_SERVINGS_RANGE,
} from '@core/meals/mealOptions';
import { type DraftIngredient, matchIngredientLine } from '@core/meals/recipes/ingredients';
import { cleanIngredientLines, cleanStepLines } from '@core/meals/recipes/recipeText';
import { createItemName } from '@core/nutrition/diary/draftItems';
import { truncateText } from '@core/text/truncateText';
import { isInRange } from '@core/units/ranges';

import { loadMemberFoodIndex } from '../coach/food/memberFoodIndex';
import { callCoachModel } from '../coach/model/callModel';
import { Problem } from '../http/problem';
import type { Services } from '../services';
import { extractPageText } from './htmlText';
import { type ParsedRecipe, parseRecipePage } from './parseRecipePage';
import { runPageParser } from './runPageParser';

interface RecipeDraft extends Omit<ParsedRecipe, 'ingredientLines'> {
  sourceUrl: string;
  ingredients: DraftIngredient[];
}

async function readRecipeWithModel(services: Services, userId: string, html: string): Promise<ParsedRecipe | null> {
  const pageText = runPageParser(() => extractPageText(html));
  if (!services.coachModel || pageText === '') return null;
  const { name, servings, ingredientLines, steps } = await callCoachModel(services, userId, (model) =>
    model.extractRecipe({ pageText }),
  );
  return {
    name: name ?? '',
    servings: servings !== null && isInRange(servings, RECIPE_SERVINGS_RANGE) ? servings : null,
    ingredientLines: cleanIngredientLines(ingredientLines),
    steps: cleanStepLines(steps),
    statedNutrients: null,
    meals: DEFAULT_RECIPE_MEALS,
  };
}

/** Drafts a recipe from the page at `url`. The model reads only a page whose structured data lists no ingredients. */
export async function importRecipe(
  services: Services,
  userId: string,
  url: string,
  locale?: string,
): Promise<RecipeDraft> {
  const html = await services.pageFetcher.fetchPage(url);
  const recipe = runPageParser(() => parseRecipePage(html)) ?? (await readRecipeWithModel(services, userId, html));
  if (!recipe?.ingredientLines.length)
    throw new Problem(422, 'recipe_not_found', 'The page at url lists no ingredients');

  const { ingredientLines, ...fields } = recipe;
  if (ingredientLines.length > MAX_INGREDIENT_COUNT) {
    throw new Problem(
      422,
      'recipe_too_long',
      `The page lists ${ingredientLines.length} ingredients; the limit is ${MAX_INGREDIENT_COUNT}`,
    );
  }
  const index = await loadMemberFoodIndex(services.pool, userId);
  return {
    ...fields,
    name: createItemName(fields.name),
    sourceUrl: url,
    steps: fields.steps.slice(0, MAX_STEP_COUNT).map((step) => truncateText(step, MAX_STEP_LENGTH)),
    ingredients: ingredientLines.map((line) => matchIngredientLine(index, line, locale)),
  };
}
