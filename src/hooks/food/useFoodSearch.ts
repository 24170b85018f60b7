import { countFoodUses } from '@core/nutrition/diary/suggestions';
import type { Food } from '@core/nutrition/food';
import { searchFoods } from '@core/nutrition/matching/searchFoods';
import { useEffect, useMemo, useState } from 'react';

import { readData } from '@/lib/api/apiClient';

import { useApi } from '../useMember';
import { useFoodIndex } from './useFoodIndex';
import { useRecentEntries } from './useRecentEntries';

const DEBOUNCE_MS = 250;
const MIN_SERVER_QUERY_LENGTH = 2;
const MAX_SERVER_QUERY_LENGTH = 200;

export interface FoodSearch {
  foods: Food[];
  isSearching: boolean;
  /** The failure of the server's search; `foods` then holds the phone's results. */
  error: unknown;
  retrySearch: () => void;
}

function useServerSearch(query: string): FoodSearch {
  const api = useApi();
  const [result, setResult] = useState<{ query: string; foods: Food[]; error: unknown } | null>(null);
  const currentResult = result?.query === query ? result : null;
  const isSearching =
    !currentResult && query.length >= MIN_SERVER_QUERY_LENGTH && query.length <= MAX_SERVER_QUERY_LENGTH;

  useEffect(() => {
    if (!isSearching) return;
    let isCurrent = true;
    const timer = setTimeout(() => {
      readData(api.GET('/foods', { params: { query: { q: query } } })).then(
        ({ foods }) => isCurrent && setResult({ query, foods, error: null }),
        (error: unknown) => isCurrent && setResult({ query, foods: [], error }),
      );
    }, DEBOUNCE_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [api, query, isSearching]);

  return {
    foods: currentResult?.foods ?? [],
    error: currentResult?.error,
    isSearching,
    retrySearch: () => setResult(null),
  };
}

/** Searches the phone's index at once, and then the server's table. */
export function useFoodSearch(query: string): FoodSearch {
  const { index, isLoading } = useFoodIndex();
  const entries = useRecentEntries();
  const useCounts = useMemo(() => countFoodUses(entries), [entries]);
  const localFoods = useMemo(() => searchFoods(index, query, { useCounts }), [index, query, useCounts]);
  const serverSearch = useServerSearch(query.trim());

  // The server's results are appended, so that no row moves under the member's thumb.
  const localIds = new Set(localFoods.map((food) => food.id));
  const foods = [...localFoods, ...serverSearch.foods.filter((food) => !localIds.has(food.id))];
  return { ...serverSearch, foods, isSearching: isLoading || serverSearch.isSearching };
}
