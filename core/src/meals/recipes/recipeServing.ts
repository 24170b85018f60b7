import { sumValues } from '../../math/statistics';
import { type ServingTotals, sumServings } from '../../nutrition/diary/servingTotals';
import type { Food, Nutrients, Portion } from '../../nutrition/food';
import { GRAMS_RANGE } from '../../nutrition/foodOptions';
import type { UnsavedRecord } from '../../records/entities';
import type { Ingredient, Recipe } from '../../records/schemas/meals';
import { isInRange } from '../../units/ranges';
import { combineLabels } from '../dietLabels';

/** A member's recipe, a built-in one or a suggestion. */
export type RecipeContent = UnsavedRecord<Recipe>;

type NutrientSource = Pick<Recipe, 'servings' | 'statedNutrients'> & { ingredients: readonly ServingTotals[] };

/** Counts the unmatched ingredients that the recipe's nutrients omit. */
export function countOmittedIngredients({ ingredients, statedNutrients }: NutrientSource): number {
  return statedNutrients ? 0 : ingredients.filter((ingredient) => ingredient.kcal === null).length;
}

/** Returns the nutrients of one serving. They are marked as an estimate when an ingredient is omitted. */
export function computeServingTotals(recipe: NutrientSource): ServingTotals {
  const { ingredients, servings, statedNutrients } = recipe;
  const totals = sumServings(ingredients);

  function getNutrient(key: keyof Nutrients): number | null {
    const total = totals[key];
    return statedNutrients?.[key] ?? (total === null ? null : total / servings);
  }

  return {
    kcal: getNutrient('kcal'),
    proteinG: getNutrient('proteinG'),
    carbG: getNutrient('carbG'),
    fatG: getNutrient('fatG'),
    isEstimate: !statedNutrients && (totals.isEstimate || countOmittedIngredients(recipe) > 0),
  };
}

/** Returns a share of the cooked weight or, without one, of the known ingredient weights. */
function computeServingPortion(recipe: RecipeContent): Portion {
  const totalGrams = recipe.cookedWeightG ?? sumValues(recipe.ingredients.map(({ grams }) => grams ?? 0));
  return { label: 'serving', grams: totalGrams / recipe.servings };
}

/** Returns one serving. A weight that is unknown, or outside the range of an entry, is null. */
export function createRecipeServing(recipe: RecipeContent): Ingredient {
  const servingPortion = computeServingPortion(recipe);
  const portion = isInRange(servingPortion.grams, GRAMS_RANGE) ? servingPortion : null;
  return {
    foodItemId: recipe.id,
    name: recipe.name,
    grams: portion?.grams ?? null,
    portion,
    text: null,
    ...computeServingTotals(recipe),
    ...combineLabels(recipe.ingredients),
  };
}

/** Returns null for a recipe without any weight or calories, which has no nutrient density. */
export function convertRecipeToFood(recipe: RecipeContent): Food | null {
  const portion = computeServingPortion(recipe);
  const { kcal, proteinG, carbG, fatG, allergens, diet, isEstimate } = createRecipeServing(recipe);
  if (portion.grams === 0 || kcal === null) return null;
  const factor = 100 / portion.grams;
  return {
    id: recipe.id,
    source: 'recipe',
    name: recipe.name,
    brand: null,
    barcode: null,
    kcalPer100g: kcal * factor,
    proteinPer100g: (proteinG ?? 0) * factor,
    carbPer100g: (carbG ?? 0) * factor,
    fatPer100g: (fatG ?? 0) * factor,
    portions: [portion],
    allergens,
    diet,
    isEstimate,
  };
}
