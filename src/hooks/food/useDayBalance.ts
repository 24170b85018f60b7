import type { LocalDate } from '@core/dates/localDate';
import { computeDayBalance, type DayBalance } from '@core/nutrition/diary/dayBalance';
import { sumNutrients } from '@core/nutrition/food';
import type { DraftItem } from '@core/records/schemas/food';

import { useTargets } from '../plan/useGoal';
import { useRecordsBetween } from '../useRecords';

/** Returns what would be left on `date` after logging `items`, or null without a goal. */
export function useDayBalance(date: LocalDate, items: readonly DraftItem[]): DayBalance | null {
  const targets = useTargets(date);
  const entries = useRecordsBetween('food-entries', date, date);
  return targets && computeDayBalance(targets, sumNutrients([...entries, ...items]));
}
