import { sumValues } from '../../math/statistics';
import { type ServingTotals, sumServings } from '../../nutrition/diary/servingTotals';
import type { Food, Nutrients } from '../../nutrition/food';
import type { UnsavedRecord } from '../../records/entities';
import type { Ingredient, Recipe } from '../../records/schemas/meals';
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

/** Returns one serving. Its weight is a share of the cooked weight or, without one, of the known ingredient weights. */
export function createRecipeServing(recipe: RecipeContent): Ingredient {
  const totalGrams = recipe.cookedWeightG ?? sumValues(recipe.ingredients.map(({ grams }) => grams ?? 0));
  const portion = totalGrams > 0 ? { label: 'serving', grams: totalGrams / recipe.servings } : null;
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
  const { portion, kcal, proteinG, carbG, fatG, allergens, diet } = createRecipeServing(recipe);
  if (portion === null || kcal === null) return null;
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
  };
}
