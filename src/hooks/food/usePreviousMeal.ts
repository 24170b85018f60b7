import { formatDate } from '@core/dates/formatDate';
import { addDays } from '@core/dates/localDate';
import { listMealEntries } from '@core/nutrition/diary/foodEntries';
import type { FoodEntry } from '@core/records/schemas/food';

import type { MealSlot } from '@/lib/food/foodReview';

import { useToday } from '../useNow';
import { useRecordsBetween } from '../useRecords';

/** Returns the same meal of the day before, titled "Same as yesterday" or "Same as Monday". */
export function usePreviousMeal({ date, meal }: MealSlot): { title: string; entries: FoodEntry[] } {
  const today = useToday();
  const previousDate = addDays(date, -1);
  const entries = listMealEntries(useRecordsBetween('food-entries', previousDate, previousDate), previousDate, meal);
  return { title: `Same as ${date === today ? 'yesterday' : formatDate(previousDate, 'EEEE')}`, entries };
}
