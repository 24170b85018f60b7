import { sortItems } from '@core/collections/lists';
import { createDraftItem, swapFood } from '@core/nutrition/diary/draftItems';
import {
  findLatestEntries,
  getFoodKey,
  listStarterFoods,
  repeatServing,
  suggestFoods,
} from '@core/nutrition/diary/suggestions';
import type { Food } from '@core/nutrition/food';
import type { Meal } from '@core/nutrition/foodOptions';
import type { DraftItem, FoodEntry } from '@core/records/schemas/food';
import { normalizeText } from '@core/text/normalizeText';
import { useMemo } from 'react';

import { createFoodChoice, type FoodChoice } from '@/lib/food/foodChoices';

import { useToday } from '../useNow';
import { useProfile } from '../useProfile';
import { useRecords } from '../useRecords';
import { useFoodIndex } from './useFoodIndex';
import { type FoodSearch, useFoodSearch } from './useFoodSearch';
import { useRecentEntries } from './useRecentEntries';

const MAX_MEMBER_MATCH_COUNT = 5;

/** Keeps the first records in which each word of `query` starts a word of the name. */
function filterByName<Named extends { name: string }>(records: Named[], query: string): Named[] {
  const words = normalizeText(query).split(' ');
  return records
    .filter(({ name }) => words.every((word) => ` ${normalizeText(name)}`.includes(` ${word}`)))
    .slice(0, MAX_MEMBER_MATCH_COUNT);
}

/** Returns the most recently edited saved meals that match `query`. */
export function useSavedMealChoices(query: string): FoodChoice[] {
  const { foodsById } = useFoodIndex().index;
  const savedMeals = sortItems(useRecords('saved-meals'), (savedMeal) => savedMeal.updatedAt, 'descending');
  return filterByName(savedMeals, query).map(({ id, name, items }) => ({
    key: id,
    title: name,
    sourceLabel: null,
    items: items.map((serving) => repeatServing(serving, foodsById)),
  }));
}

/** Returns foods in their last portions. `starters` stands in for them until the member has logged something. */
export function useSuggestedChoices(meal: Meal): Record<'usual' | 'recent' | 'starters', FoodChoice[]> {
  const { index } = useFoodIndex();
  const entries = useRecentEntries();
  const profile = useProfile();
  const today = useToday();
  return useMemo(() => {
    const { usual, recent } = suggestFoods(entries, meal, today);
    const createChoice = (entry: FoodEntry): FoodChoice =>
      createFoodChoice(repeatServing(entry, index.foodsById), index.foodsById.get(getFoodKey(entry)));
    const starterFoods = usual.length + recent.length > 0 ? [] : listStarterFoods(index, meal, profile);
    return {
      usual: usual.map(createChoice),
      recent: recent.map(createChoice),
      starters: starterFoods.map((food) => createFoodChoice(createDraftItem(food))),
    };
  }, [entries, index, meal, profile, today]);
}

/** Searches for `query`. Each result has the amount of `typedItem`, or else its last portion, or else its default. */
export function useSearchChoices(
  query: string,
  typedItem: DraftItem | undefined,
): FoodSearch & { choices: FoodChoice[] } {
  const search = useFoodSearch(query);
  const { foodsById } = useFoodIndex().index;
  const entries = useRecentEntries();
  const latestEntries = useMemo(() => findLatestEntries(entries), [entries]);

  function createItem(food: Food): DraftItem {
    if (typedItem) return swapFood(typedItem, food);
    const latestEntry = latestEntries.get(food.id);
    return latestEntry ? repeatServing(latestEntry, new Map([[food.id, food]])) : createDraftItem(food);
  }

  // Branded foods and estimates are not in the phone's index, so they are found through their entries.
  const unindexedEntries = typedItem
    ? []
    : [...latestEntries.values()].filter((entry) => !foodsById.has(getFoodKey(entry)));
  const allChoices = [
    ...filterByName(unindexedEntries, query).map((entry) => createFoodChoice(repeatServing(entry, foodsById))),
    ...search.foods.map((food) => createFoodChoice(createItem(food), food)),
  ];
  return { ...search, choices: [...new Map(allChoices.map((choice) => [choice.key, choice])).values()] };
}
