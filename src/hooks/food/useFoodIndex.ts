import { listMemberFoods } from '@core/nutrition/diary/memberFoods';
import { extendFoodIndex } from '@core/nutrition/matching/foodIndex';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { type FoodIndexState, getCommonFoodCache } from '@/lib/food/commonFoodCache';

import { useMember } from '../useMember';
import { useRecords } from '../useRecords';

/** Returns the index of the cached common foods. The first use reads the cache. */
export function useCommonFoodIndex(): FoodIndexState {
  const cache = getCommonFoodCache(useMember());
  useEffect(() => void cache.loadFoods(), [cache]);
  return useStore(cache.state);
}

/** Returns an index of the common foods and the member's own foods and recipes. */
export function useFoodIndex(): FoodIndexState {
  const { index: commonIndex, isLoading } = useCommonFoodIndex();
  const foodItems = useRecords('food-items');
  const recipes = useRecords('recipes');

  const index = useMemo(
    () => extendFoodIndex(commonIndex, listMemberFoods({ foodItems, recipes })),
    [commonIndex, foodItems, recipes],
  );
  return { index, isLoading };
}
