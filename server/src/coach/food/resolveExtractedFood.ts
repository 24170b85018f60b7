import { createDraftItem, createUnmatchedItem } from '@core/nutrition/diary/draftItems';
import { MAX_MACRO_SUM_PER_100G } from '@core/nutrition/diary/foodItemInput';
import { computeNutrients, type NutrientDensity } from '@core/nutrition/food';
import { GRAMS_RANGE, MACRO_PER_100G_RANGE } from '@core/nutrition/foodOptions';
import type { FoodIndex } from '@core/nutrition/matching/foodIndex';
import { type MatchContext, matchFood } from '@core/nutrition/matching/matchFood';
import type { DraftItem } from '@core/records/schemas/food';
import { isInRange, type NumberRange } from '@core/units/ranges';

import type { ExtractedFood } from './tasks';

const ESTIMATED_KCAL_PER_100G_RANGE: NumberRange = { min: 0, max: 900 };

function isPlausibleDensity({ kcalPer100g, proteinPer100g, carbPer100g, fatPer100g }: NutrientDensity): boolean {
  return (
    isInRange(kcalPer100g, ESTIMATED_KCAL_PER_100G_RANGE) &&
    [proteinPer100g, carbPer100g, fatPer100g].every((grams) => isInRange(grams, MACRO_PER_100G_RANGE)) &&
    proteinPer100g + carbPer100g + fatPer100g <= MAX_MACRO_SUM_PER_100G
  );
}

/** Takes nutrients from the table when the name matches, or else from a plausible estimate. Any other item is unmatched. */
export function resolveExtractedFood(
  index: FoodIndex,
  extracted: ExtractedFood,
  context: MatchContext = 'meal',
): DraftItem {
  const { name, isAmountGuessed, allergens, diet } = extracted;
  const grams = isInRange(extracted.grams, GRAMS_RANGE) ? extracted.grams : null;
  const food = matchFood(index, name, context);
  if (food && grams === null) return { ...createDraftItem(food), isAmountGuessed: true };
  if (food && grams !== null) return { ...createDraftItem(food, { grams, portion: null }), isAmountGuessed };

  const unmatchedItem = createUnmatchedItem(name, null);
  if (grams === null || !isPlausibleDensity(extracted)) return unmatchedItem;
  const portion = { label: 'serving', grams };
  return {
    ...unmatchedItem,
    ...computeNutrients(extracted, grams),
    grams,
    portion,
    portions: [portion],
    isEstimate: true,
    isAmountGuessed,
    allergens,
    diet,
  };
}
