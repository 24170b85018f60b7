import { groupItems, sortItems } from '../../collections/lists';
import { countDaysBetween, type LocalDate } from '../../dates/localDate';
import type { DraftItem, FoodEntry, FoodServing } from '../../records/schemas/food';
import type { Profile } from '../../records/schemas/profile';
import { findPortion, type Food } from '../food';
import type { Meal } from '../foodOptions';
import type { FoodIndex } from '../matching/foodIndex';
import { matchFood } from '../matching/matchFood';
import { listDietConflicts } from './dietConflicts';
import { convertServingToDraftItem, createDraftItem, QUICK_ADD_NAME } from './draftItems';

export const SUGGESTION_HISTORY_DAY_COUNT = 60;
const MAX_USUAL_FOOD_COUNT = 5;
const MAX_RECENT_FOOD_COUNT = 15;
const MIN_USUAL_DAY_COUNT = 2;
const HABIT_HALF_LIFE_DAYS = 14;

const STARTER_FOOD_NAMES: Record<Meal, string[]> = {
  breakfast: ['egg', 'banana', 'oatmeal', 'greek yogurt', 'toast', 'coffee'],
  lunch: ['chicken breast', 'white rice', 'garden salad', 'tuna sandwich', 'lentil soup', 'apple'],
  dinner: ['chicken breast', 'salmon', 'pasta', 'white rice', 'broccoli', 'olive oil'],
  snack: ['apple', 'banana', 'almonds', 'greek yogurt', 'protein shake', 'latte'],
};

interface FoodSuggestions {
  usual: FoodEntry[];
  recent: FoodEntry[];
}

/** Identifies a food across servings. One without an id, such as an estimate, is identified by its name. */
export function getFoodKey({ foodItemId, name }: Pick<FoodServing, 'foodItemId' | 'name'>): string {
  return foodItemId ?? `name:${name.toLowerCase()}`;
}

/** Returns 0 for a food logged on too few days; otherwise its day count, with older days weighted less. */
function computeHabitScore(entries: readonly FoodEntry[], today: LocalDate): number {
  const dates = [...new Set(entries.map((entry) => entry.localDate))];
  if (dates.length < MIN_USUAL_DAY_COUNT) return 0;
  return dates.reduce((score, date) => score + 0.5 ** (countDaysBetween(date, today) / HABIT_HALF_LIFE_DAYS), 0);
}

/** Returns the latest entry of each food by its key, newest first. Unnamed quick adds are omitted. */
export function findLatestEntries(entries: readonly FoodEntry[]): Map<string, FoodEntry> {
  const latestEntries = new Map<string, FoodEntry>();
  for (const entry of sortItems(entries, ({ localDate, loggedAt }) => localDate + loggedAt, 'descending')) {
    const key = getFoodKey(entry);
    if (entry.name !== QUICK_ADD_NAME && !latestEntries.has(key)) latestEntries.set(key, entry);
  }
  return latestEntries;
}

/** Returns the latest entry of each food that is usual at `meal`, and of each other recently logged food. */
export function suggestFoods(entries: readonly FoodEntry[], meal: Meal, today: LocalDate): FoodSuggestions {
  const mealEntries = entries.filter((entry) => entry.meal === meal);
  const mealEntriesByKey = groupItems(mealEntries, getFoodKey);
  const habits = [...findLatestEntries(mealEntries)]
    .map(([key, entry]) => ({ entry, score: computeHabitScore(mealEntriesByKey.get(key) ?? [], today) }))
    .filter(({ score }) => score > 0);
  const usual = sortItems(habits, ({ score }) => score, 'descending')
    .slice(0, MAX_USUAL_FOOD_COUNT)
    .map(({ entry }) => entry);

  const otherEntries = findLatestEntries(entries);
  for (const entry of usual) otherEntries.delete(getFoodKey(entry));
  return { usual, recent: [...otherEntries.values()].slice(0, MAX_RECENT_FOOD_COUNT) };
}

/** Lists everyday foods for `meal`, for a member who has logged nothing yet. */
export function listStarterFoods(index: FoodIndex, meal: Meal, profile: Pick<Profile, 'allergies' | 'diet'>): Food[] {
  return STARTER_FOOD_NAMES[meal]
    .flatMap((name) => matchFood(index, name) ?? [])
    .filter((food) => listDietConflicts(food, profile).length === 0);
}

/** Returns how often each food id was logged. */
export function countFoodUses(entries: readonly FoodEntry[]): Map<string, number> {
  return new Map([...groupItems(entries, getFoodKey)].map(([key, group]) => [key, group.length]));
}

/** Drafts the amount of `serving` again, with the food's current nutrients when `foodsById` has it. */
export function repeatServing(serving: FoodServing, foodsById: ReadonlyMap<string, Food>): DraftItem {
  const { foodItemId, grams, portion } = serving;
  const food = foodItemId === null ? undefined : foodsById.get(foodItemId);
  if (!food || grams === null) return convertServingToDraftItem(serving);
  // An edit can change the weight of a measure, such as a recipe's serving, and the count is what repeats.
  const currentPortion = findPortion(food, portion?.label) ?? portion;
  const weightRatio = portion && currentPortion ? currentPortion.grams / portion.grams : 1;
  return createDraftItem(food, { grams: grams * weightRatio, portion: currentPortion });
}
