import { addDays } from '@core/dates/localDate';
import { SUGGESTION_HISTORY_DAY_COUNT } from '@core/nutrition/diary/suggestions';
import type { FoodEntry } from '@core/records/schemas/food';

import { useToday } from '../useNow';
import { useRecordsBetween } from '../useRecords';

/** Returns the entries that inform suggestions and search ranking. */
export function useRecentEntries(): readonly FoodEntry[] {
  const today = useToday();
  return useRecordsBetween('food-entries', addDays(today, -SUGGESTION_HISTORY_DAY_COUNT), today);
}
