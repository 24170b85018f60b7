import { groupItems, sortItems } from '../../collections/lists';
import type { LocalDate } from '../../dates/localDate';
import type { FoodEntry } from '../../records/schemas/food';
import { type Nutrients, sumNutrients } from '../food';

interface DailyNutrition extends Nutrients {
  date: LocalDate;
}

/** Returns the totals of each day that has an entry, oldest first. */
export function listDailyNutrition(foodEntries: readonly FoodEntry[]): DailyNutrition[] {
  const entriesByDate = groupItems(foodEntries, (entry) => entry.localDate);
  return sortItems(entriesByDate, ([date]) => date).map(([date, entries]) => ({ date, ...sumNutrients(entries) }));
}
