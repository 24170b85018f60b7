import { changeAmount, convertResolvedItem } from '../../nutrition/diary/draftItems';
import type { Food } from '../../nutrition/food';
import { GRAMS_RANGE } from '../../nutrition/foodOptions';
import type { FoodIndex } from '../../nutrition/matching/foodIndex';
import { resolveIngredientLine } from '../../nutrition/matching/resolveIngredientLine';
import type { DraftItem } from '../../records/schemas/food';
import type { Ingredient } from '../../records/schemas/meals';
import { truncateText } from '../../text/truncateText';
import { isInRange } from '../../units/ranges';
import { MAX_INGREDIENT_TEXT_LENGTH } from '../mealOptions';

/** An ingredient under review. */
export type DraftIngredient = DraftItem & Pick<Ingredient, 'text'>;

export function createIngredient(item: DraftItem, text: string | null = null): Ingredient {
  const { foodItemId, name, grams, portion, kcal, proteinG, carbG, fatG, isEstimate, allergens, diet } = item;
  return { foodItemId, name, grams, portion, kcal, proteinG, carbG, fatG, isEstimate, allergens, diet, text };
}

/** Keeps the name, nutrients and labels of `ingredient`. `food` supplies only the portions. */
export function createDraftIngredient(ingredient: Ingredient, food?: Food): DraftIngredient {
  const portions = food?.portions ?? (ingredient.portion ? [ingredient.portion] : []);
  return { ...ingredient, portions, isAmountGuessed: false };
}

/** Matches `line` to a food and a weight. A trace amount, such as a pinch, is raised to the smallest storable weight. */
export function matchIngredientLine(index: FoodIndex, line: string, locale?: string): DraftIngredient {
  const text = truncateText(line, MAX_INGREDIENT_TEXT_LENGTH);
  const item = { ...convertResolvedItem(resolveIngredientLine(index, text, locale)), text };
  if (item.grams === null || isInRange(item.grams, GRAMS_RANGE)) return item;
  // An unmatched item has no amount field in which the member could correct its weight.
  if (item.kcal === null) return { ...item, grams: null };
  return item.grams < GRAMS_RANGE.min ? changeAmount(item, { grams: GRAMS_RANGE.min, portion: null }) : item;
}
