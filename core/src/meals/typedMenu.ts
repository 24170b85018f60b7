import { sumValues } from '../math/statistics';
import { createUnmatchedItem } from '../nutrition/diary/draftItems';
import { sumServings } from '../nutrition/diary/servingTotals';
import type { FoodIndex } from '../nutrition/matching/foodIndex';
import type { DraftItem } from '../records/schemas/food';
import { combineLabels, inferLabels } from './dietLabels';
import { cleanIngredientLines, splitLines } from './recipes/recipeText';

export const MAX_TYPED_DISH_COUNT = 12;

const DISH_NUMBER_PATTERN = /^\d{1,3}[.)] /;
/** "24,50 €", "$12" or "9.50" at the end of a line. */
const PRICE_PATTERN = / (?:[-–] )?(?:[$€£] ?[\d.,]{1,8}|[\d.,]{1,8} ?[$€£]|\d{1,4}[.,]\d\d)$/;

/** Returns each line of `text` without its menu number and price, which the meal parser would read as amounts. */
export function listDishNames(text: string): string[] {
  const lines = splitLines(text).map((line) => line.replace(DISH_NUMBER_PATTERN, '').replace(PRICE_PATTERN, ''));
  return cleanIngredientLines(lines);
}

/** Sums the foods of one menu line into one dish. With an unmatched food, the dish has labels but no nutrients. */
export function createTypedDish(index: FoodIndex, name: string, foods: readonly DraftItem[]): DraftItem {
  const labels = combineLabels([...foods, inferLabels(index, name)]);
  const dish = { ...createUnmatchedItem(name, null), ...labels, isEstimate: true };
  if (foods.length === 0 || foods.some((food) => food.kcal === null)) return dish;

  const totals = { ...sumServings(foods), isEstimate: true };
  const grams = sumValues(foods.map((food) => food.grams ?? 0));
  if (grams === 0) return { ...dish, ...totals };
  const portion = { label: 'portion', grams };
  return { ...dish, ...totals, grams, portion, portions: [portion] };
}
