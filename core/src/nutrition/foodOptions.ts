import type { NumberRange } from '../units/ranges';

export const MEALS = ['breakfast', 'lunch', 'dinner', 'snack'] as const;
export type Meal = (typeof MEALS)[number];

export const FOOD_LOG_METHODS = ['photo', 'video', 'voice', 'text', 'barcode', 'search', 'chat', 'import'] as const;
export type FoodLogMethod = (typeof FOOD_LOG_METHODS)[number];

export const GRAMS_RANGE: NumberRange = { min: 1, max: 5000 };
/** Pure fats reach 902 kcal per 100 g in the USDA table. */
export const KCAL_PER_100G_RANGE: NumberRange = { min: 0, max: 902 };
export const MACRO_PER_100G_RANGE: NumberRange = { min: 0, max: 100 };
export const ENTRY_KCAL_RANGE: NumberRange = { min: 0, max: 50_000 };
export const ENTRY_MACRO_RANGE: NumberRange = { min: 0, max: 5000 };
export const MAX_SAVED_MEAL_ITEM_COUNT = 100;
