import type { LocalDate } from '@core/dates/localDate';
import { convertParsedMeal, type EditableItem } from '@core/nutrition/diary/draftItems';
import type { Food } from '@core/nutrition/food';
import type { FoodLogMethod, Meal } from '@core/nutrition/foodOptions';
import type { ParsedMeal } from '@core/nutrition/matching/parseMealText';
import { randomUUID } from 'expo-crypto';

export interface MealSlot {
  date: LocalDate;
  meal: Meal;
}

/** A draft item with what the review sheet needs to know about its origin. */
export interface SourcedItem extends EditableItem {
  /** The member's words for an unmatched item, until the server has tried to resolve them. */
  pendingPhrase?: string;
  /** The food behind a barcode, which the member can correct. */
  scannedFood?: Food;
}

export interface ReviewItem extends SourcedItem {
  id: string;
  method: FoodLogMethod;
}

/** An unsaved meal on the review sheet. */
export interface FoodReview extends MealSlot {
  id: string;
  items: ReviewItem[];
  method: FoodLogMethod;
  note: string | null;
}

export function createReviewItem(item: SourcedItem, method: FoodLogMethod): ReviewItem {
  return { ...item, id: randomUUID(), method };
}

export function listTypedItems(parsedMeal: ParsedMeal): SourcedItem[] {
  return convertParsedMeal(parsedMeal).map((item, index) =>
    item.kcal === null ? { ...item, pendingPhrase: parsedMeal.items[index]?.text } : item,
  );
}
