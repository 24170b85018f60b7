import { sortItems } from '../../collections/lists';
import { countDaysBetween, DAY_MS, type LocalDate } from '../../dates/localDate';
import type { RecordChange } from '../../records/entities';
import type { FoodEntry, FoodServing } from '../../records/schemas/food';
import type { Meal } from '../foodOptions';

type FoodEntryChange = Extract<RecordChange, { entity: 'food-entries' }>;
type EntryFields = Pick<FoodEntry, 'meal' | 'localDate' | 'loggedAt' | 'method'>;

/** Creates one entry for each serving. Their `loggedAt` values are a millisecond apart, which preserves their order. */
export function createFoodEntryChanges(
  servings: readonly (FoodServing & Partial<Pick<FoodEntry, 'method'>>)[],
  fields: EntryFields,
  createId: (index: number) => string,
): FoodEntryChange[] {
  return servings.map((serving, index) => ({
    entity: 'food-entries',
    record: {
      ...serving,
      ...fields,
      id: createId(index),
      method: serving.method ?? fields.method,
      loggedAt: new Date(Date.parse(fields.loggedAt) + index).toISOString(),
    },
  }));
}

/** Returns the entries of one meal in the order in which they were logged. */
export function listMealEntries(entries: readonly FoodEntry[], date: LocalDate, meal: Meal): FoodEntry[] {
  const mealEntries = entries.filter((entry) => entry.localDate === date && entry.meal === meal);
  return sortItems(mealEntries, (entry) => Date.parse(entry.loggedAt));
}

/** Without `meal`, each entry keeps its own. */
interface Destination {
  date: LocalDate;
  meal?: Meal;
}

/** Moves `entry` to another day or meal. It keeps its time of day. */
export function moveEntry(entry: FoodEntry, { date, meal }: Destination): FoodEntry {
  const offsetMs = countDaysBetween(entry.localDate, date) * DAY_MS;
  const loggedAt = new Date(Date.parse(entry.loggedAt) + offsetMs).toISOString();
  return { ...entry, meal: meal ?? entry.meal, localDate: date, loggedAt };
}

export function moveEntries(entries: readonly FoodEntry[], destination: Destination): FoodEntryChange[] {
  return entries.map((entry) => ({ entity: 'food-entries', record: moveEntry(entry, destination) }));
}

export function copyEntries(
  entries: readonly FoodEntry[],
  destination: Destination,
  createId: () => string,
): FoodEntryChange[] {
  return moveEntries(
    entries.map((entry) => ({ ...entry, id: createId(), method: 'search' })),
    destination,
  );
}
