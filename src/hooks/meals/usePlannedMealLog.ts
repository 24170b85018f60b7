import { getLocalDate, getLocalInstant, getTimeOfDay } from '@core/dates/localDate';
import type { PlannedMeal } from '@core/meals/plan/plannedMeals';
import { createDraftIngredient } from '@core/meals/recipes/ingredients';
import { findItemProblem, listServings } from '@core/nutrition/diary/draftItems';
import { createFoodEntryChanges } from '@core/nutrition/diary/foodEntries';
import { deriveRecordId } from '@core/records/deriveRecordId';

import { describeMealSlot } from '@/lib/food/describeLog';

import { useOpenFoodReview } from '../food/useOpenFoodReview';
import { useRecord } from '../useRecords';
import { useSaveChanges } from '../useSaveChanges';

/** Logs a planned meal. The food entry's id derives from the plan entry, so a second tap or phone cannot log it twice. */
export function usePlannedMealLog({ entry, total }: PlannedMeal): { isLogged: boolean; logMeal: () => void } {
  const saveChanges = useSaveChanges();
  const openReview = useOpenFoodReview();
  const { date, meal } = entry;
  const foodEntryId = deriveRecordId('planned-meal', entry.id, date);
  const isLogged = useRecord('food-entries', foodEntryId) !== null;

  function logMeal(): void {
    const item = createDraftIngredient(total);
    if (findItemProblem(item) !== null) {
      openReview({ items: [item], method: 'search', date, meal, note: 'From your meal plan' });
      return;
    }
    const now = new Date();
    const loggedAt = getLocalInstant(date, getTimeOfDay(now)).toISOString();
    void saveChanges(
      createFoodEntryChanges(
        listServings([item]),
        { meal, localDate: date, loggedAt, method: 'search' },
        () => foodEntryId,
      ),
      `${item.name} logged to ${describeMealSlot(entry, getLocalDate(now))}`,
    );
  }

  return { isLogged, logMeal };
}
