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
import { type ParsedRecipe, parseRecipePage, parseUnstructuredPage } from './parseRecipePage';
import { checkNestingDepth, runPageParser } from './runPageParser';

interface RecipeDraft extends Omit<ParsedRecipe, 'ingredientLines'> {
  sourceUrl: string;
  ingredients: DraftIngredient[];
}

async function readRecipeWithModel(services: Services, userId: string, html: string): Promise<ParsedRecipe | null> {
  const pageText = runPageParser(() => extractPageText(html));
  if (pageText === '') return null;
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

/** Prefers structured data. A page without any is read by the model or, when none is configured, by its headings. */
async function readRecipe(services: Services, userId: string, html: string): Promise<ParsedRecipe | null> {
  checkNestingDepth(html);
  const structuredRecipe = runPageParser(() => parseRecipePage(html));
  if (structuredRecipe) return structuredRecipe;
  if (services.coachModel) return readRecipeWithModel(services, userId, html);
  return runPageParser(() => parseUnstructuredPage(html));
}

/** Drafts a recipe from the page at `url`. */
export async function importRecipe(
  services: Services,
  userId: string,
  url: string,
  locale?: string,
): Promise<RecipeDraft> {
  const html = await services.pageFetcher.fetchPage(url);
  const recipe = await readRecipe(services, userId, html);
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
