import { getLocalDate, getLocalInstant, getTimeOfDay } from '@core/dates/localDate';
import { createFoodEntryChanges } from '@core/nutrition/diary/foodEntries';
import type { FoodLogMethod } from '@core/nutrition/foodOptions';
import type { FoodServing } from '@core/records/schemas/food';
import { randomUUID } from 'expo-crypto';
import { useNavigation } from 'expo-router';

import { describeFoods, describeMealSlot } from '@/lib/food/describeLog';
import type { MealSlot } from '@/lib/food/foodReview';

import { useSaveChanges } from '../useSaveChanges';

/** A serving's own `method` takes precedence. Resolves with false when nothing was saved. */
type LogServings = (
  servings: readonly (FoodServing & { method?: FoodLogMethod })[],
  target: MealSlot & { method: FoodLogMethod },
) => Promise<boolean>;

/** Returns the function that logs servings to a meal and offers Undo. */
export function useLogServings(): LogServings {
  const saveChanges = useSaveChanges();
  const navigation = useNavigation();

  return async (servings, { date, meal, method }) => {
    // A second tap can arrive while the screen is closing after the first.
    if (!navigation.isFocused()) return false;
    const now = new Date();
    const today = getLocalDate(now);
    const loggedAt = (date === today ? now : getLocalInstant(date, getTimeOfDay(now))).toISOString();
    const changes = createFoodEntryChanges(servings, { meal, method, loggedAt, localDate: date }, () => randomUUID());
    return saveChanges(changes, `${describeFoods(servings)} logged to ${describeMealSlot({ date, meal }, today)}`);
  };
}
