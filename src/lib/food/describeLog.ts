import { formatRelativeDate } from '@core/dates/formatDate';
import type { LocalDate } from '@core/dates/localDate';
import { MEAL_LABELS } from '@core/nutrition/diary/meals';
import { formatCount } from '@core/units/formatNumber';

import type { MealSlot } from './foodReview';

/** Returns the name of a single food, or "3 foods". */
export function describeFoods(foods: readonly { name: string }[]): string {
  return foods.length === 1 && foods[0] ? foods[0].name : formatCount(foods.length, 'food');
}

/** Joins with a middle dot, because names contain commas. */
export function joinFoodNames(foods: readonly { name: string }[]): string {
  return foods.map((food) => food.name).join(' · ');
}

/** Returns "Dinner" for today, and "Dinner · Yesterday" for another day. */
export function describeMealSlot({ date, meal }: MealSlot, today: LocalDate): string {
  return date === today ? MEAL_LABELS[meal] : `${MEAL_LABELS[meal]} · ${formatRelativeDate(date, today)}`;
}
