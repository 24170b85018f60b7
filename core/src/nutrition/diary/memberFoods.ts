import { sortItems } from '../../collections/lists';
import { convertRecipeToFood } from '../../meals/recipes/recipeServing';
import type { UnsavedRecord } from '../../records/entities';
import type { FoodItem } from '../../records/schemas/food';
import type { Recipe } from '../../records/schemas/meals';
import { normalizeBarcode } from '../barcode';
import type { Food } from '../food';

interface MemberFoodRecords {
  foodItems: readonly FoodItem[];
  recipes: readonly Recipe[];
}

export function convertFoodItemToFood(foodItem: UnsavedRecord<FoodItem>): Food {
  return { ...foodItem, diet: null };
}

/** Lists everything of the member's own that search and the parser can find. */
export function listMemberFoods({ foodItems, recipes }: MemberFoodRecords): Food[] {
  return [...foodItems.map(convertFoodItemToFood), ...recipes.flatMap((recipe) => convertRecipeToFood(recipe) ?? [])];
}

/** Returns the 6 to 14 digits of a typed code, or null. The check digit is not verified, so store codes are accepted. */
export function parseBarcodeDigits(text: string): string | null {
  const digits = text.replace(/[\s-]/g, '');
  return /^\d{6,14}$/.test(digits) ? digits : null;
}

/** Returns the member's most recently edited food with the barcode `digits`. Valid codes compare as GTIN-14. */
export function findFoodItemByBarcode(foodItems: readonly FoodItem[], digits: string): FoodItem | null {
  const getKey = (code: string): string => normalizeBarcode(code) ?? code;
  const key = getKey(digits);
  const matches = foodItems.filter(({ barcode }) => barcode !== null && getKey(barcode) === key);
  return sortItems(matches, (item) => Date.parse(item.updatedAt), 'descending')[0] ?? null;
}
