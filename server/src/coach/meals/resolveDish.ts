import { combineLabels, inferLabels } from '@core/meals/dietLabels';
import { createItemName } from '@core/nutrition/diary/draftItems';
import { createFoodIndex, type FoodIndex } from '@core/nutrition/matching/foodIndex';
import { tokenizeFoodText } from '@core/nutrition/matching/foodTokens';
import { findFoodMatch } from '@core/nutrition/matching/matchFood';
import type { DraftItem } from '@core/records/schemas/food';

import { resolveExtractedFood } from '../food/resolveExtractedFood';
import type { ExtractedDish } from './tasks';

const EMPTY_INDEX = createFoodIndex([]);

/**
 * Returns one portion of `dish` under its printed name. It is an estimate even with the table's nutrients, because the
 * kitchen's recipe is unknown. The model's labels are extended with those of every food that the menu mentions.
 */
export function resolveDish(index: FoodIndex, dish: ExtractedDish): DraftItem {
  // A partial match would count a whole "souvlaki plate", with its bread and salad, as meat.
  const isTableDish = findFoodMatch(index, dish.name, 'meal')?.phrase.length === tokenizeFoodText(dish.name).length;
  const item = resolveExtractedFood(isTableDish ? index : EMPTY_INDEX, dish);
  const mentionedLabels = [dish.menuName, dish.name, ...dish.ingredients].map((text) => inferLabels(index, text));
  const portion = item.grams === null ? null : { label: 'portion', grams: item.grams };
  return {
    ...item,
    ...combineLabels([dish, item, ...mentionedLabels]),
    name: createItemName(dish.menuName),
    foodItemId: null,
    portion,
    portions: portion ? [portion] : [],
    isEstimate: true,
    isAmountGuessed: false,
  };
}
