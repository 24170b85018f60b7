import { listMemberFoods } from '@core/nutrition/diary/memberFoods';
import { extendFoodIndex } from '@core/nutrition/matching/foodIndex';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { type FoodIndexState, getCommonFoodCache } from '@/lib/food/commonFoodCache';

import { useMember } from '../useMember';
import { useRecords } from '../useRecords';

/** Returns an index of the cached common foods and the member's own foods and recipes. The first use reads the cache. */
export function useFoodIndex(): FoodIndexState {
  const cache = getCommonFoodCache(useMember());
  const { index: commonIndex, isLoading } = useStore(cache.state);
  const foodItems = useRecords('food-items');
  const recipes = useRecords('recipes');

  useEffect(() => void cache.loadFoods(), [cache]);

  const index = useMemo(
    () => extendFoodIndex(commonIndex, listMemberFoods({ foodItems, recipes })),
    [commonIndex, foodItems, recipes],
  );
  return { index, isLoading };
}
