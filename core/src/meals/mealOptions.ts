import type { Meal } from '../nutrition/foodOptions';
import type { NumberRange } from '../units/ranges';

export const RECIPE_SERVINGS_RANGE: NumberRange = { min: 1, max: 200 };
export const COOKED_WEIGHT_RANGE: NumberRange = { min: 1, max: 50_000 };
export const MAX_INGREDIENT_COUNT = 100;
export const MAX_INGREDIENT_TEXT_LENGTH = 500;
export const MAX_STEP_COUNT = 100;
export const MAX_STEP_LENGTH = 4000;
export const MAX_FRIDGE_ITEM_COUNT = 60;
export const MAX_MENU_PHOTO_COUNT = 6;
export const MAX_FRIDGE_PHOTO_COUNT = 4;
export const DEFAULT_RECIPE_MEALS: Meal[] = ['lunch', 'dinner'];
