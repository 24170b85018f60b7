import {
  COOKED_WEIGHT_RANGE,
  DEFAULT_RECIPE_MEALS,
  MAX_INGREDIENT_COUNT,
  MAX_STEP_COUNT,
  RECIPE_SERVINGS_RANGE,
} from '@core/meals/mealOptions';
import { createDraftIngredient, createIngredient, type DraftIngredient } from '@core/meals/recipes/ingredients';
import type { RecipeContent } from '@core/meals/recipes/recipeServing';
import { cleanStepLines, splitLines } from '@core/meals/recipes/recipeText';
import { findItemProblem } from '@core/nutrition/diary/draftItems';
import type { FoodIndex } from '@core/nutrition/matching/foodIndex';
import type { RecordFields } from '@core/records/entities';
import type { Ingredient, Recipe } from '@core/records/schemas/meals';
import { formatInputNumber } from '@core/units/formatNumber';

import type { ApiSchemas } from '../api/apiTypes';
import { createReviewItem, type ReviewItem } from '../food/foodReview';
import { createPlainUnit, readNumberInput } from '../numberInput';
import { readWholeNumber } from '../readWholeNumber';

/** An imported or pasted line, with the weight that it was read as. */
type SourceLine = Pick<Ingredient, 'text' | 'grams'>;

export interface RecipeForm extends Pick<Recipe, 'name' | 'sourceUrl' | 'steps' | 'meals' | 'statedNutrients'> {
  servingsText: string;
  cookedWeightText: string;
  items: ReviewItem[];
  sourceLinesByItemId: Record<string, SourceLine>;
  usesStatedNutrients: boolean;
}

export type RecipeFormErrors = Record<'name' | 'servings' | 'cookedWeight' | 'ingredients' | 'steps', string | null>;

export const EMPTY_RECIPE_FORM: RecipeForm = {
  name: '',
  sourceUrl: null,
  servingsText: '',
  cookedWeightText: '',
  items: [],
  sourceLinesByItemId: {},
  steps: [],
  meals: DEFAULT_RECIPE_MEALS,
  statedNutrients: null,
  usesStatedNutrients: true,
};

export function appendIngredients(form: RecipeForm, ingredients: readonly DraftIngredient[]): RecipeForm {
  const items = ingredients.map((ingredient) => ({ ...ingredient, ...createReviewItem(ingredient, 'text') }));
  const sourceLines = Object.fromEntries(items.map(({ id, text, grams }) => [id, { text, grams }]));
  return {
    ...form,
    items: [...form.items, ...items],
    sourceLinesByItemId: { ...form.sourceLinesByItemId, ...sourceLines },
  };
}

export function createImportedForm({ ingredients, servings, ...fields }: ApiSchemas['RecipeDraft']): RecipeForm {
  return appendIngredients({ ...EMPTY_RECIPE_FORM, ...fields, servingsText: formatInputNumber(servings) }, ingredients);
}

export function createRecipeForm(recipe: RecipeContent, index: FoodIndex): RecipeForm {
  const { name, sourceUrl, steps, meals, statedNutrients } = recipe;
  const servingsText = formatInputNumber(recipe.servings);
  const cookedWeightText = formatInputNumber(recipe.cookedWeightG);
  return appendIngredients(
    { ...EMPTY_RECIPE_FORM, name, sourceUrl, steps, meals, statedNutrients, servingsText, cookedWeightText },
    recipe.ingredients.map((ingredient) =>
      createDraftIngredient(ingredient, index.foodsById.get(ingredient.foodItemId ?? '')),
    ),
  );
}

/** Returns the line that `item` came from, unless the member has changed the amount that the line states. */
function getSourceText(form: RecipeForm, item: ReviewItem): string | null {
  const line = form.sourceLinesByItemId[item.id];
  return line && (line.grams === null || line.grams === item.grams) ? line.text : null;
}

function findIngredientsError(items: ReviewItem[]): string | null {
  if (items.length === 0) return 'Add at least one ingredient.';
  if (items.length > MAX_INGREDIENT_COUNT) return `A recipe holds up to ${MAX_INGREDIENT_COUNT} ingredients.`;
  const hasInvalidAmount = items.some((item) => item.kcal !== null && findItemProblem(item) !== null);
  return hasInvalidAmount ? 'Check the marked amount to save.' : null;
}

/** Returns the recipe that `form` describes, which is storable only when every error is null. Invalid servings count as 1. */
export function readRecipeForm(form: RecipeForm): { fields: RecordFields<Recipe>; errors: RecipeFormErrors } {
  const servings = readWholeNumber(form.servingsText, RECIPE_SERVINGS_RANGE);
  const hasCookedWeight = form.cookedWeightText.trim() !== '';
  const cookedWeight = hasCookedWeight
    ? readNumberInput(form.cookedWeightText, COOKED_WEIGHT_RANGE, createPlainUnit('g'))
    : null;
  const fields = {
    name: form.name.trim(),
    sourceUrl: form.sourceUrl,
    servings: servings.value ?? 1,
    ingredients: form.items.map((item) => createIngredient(item, getSourceText(form, item))),
    steps: cleanStepLines(form.steps.flatMap(splitLines)),
    cookedWeightG: cookedWeight?.value ?? null,
    statedNutrients: form.usesStatedNutrients ? form.statedNutrients : null,
    meals: form.meals,
  };
  const errors = {
    name: fields.name === '' ? 'Give this recipe a name.' : null,
    servings: servings.error,
    cookedWeight: cookedWeight?.error ?? null,
    ingredients: findIngredientsError(form.items),
    steps: fields.steps.length > MAX_STEP_COUNT ? `A recipe holds up to ${MAX_STEP_COUNT} steps.` : null,
  };
  return { fields, errors };
}
