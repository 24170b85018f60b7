import { convertFoodItemToFood, findFoodItemByBarcode } from '@core/nutrition/diary/memberFoods';
import type { Food } from '@core/nutrition/food';
import { router, useNavigation } from 'expo-router';

import { readData } from '@/lib/api/apiClient';
import { hasErrorCode } from '@/lib/api/apiError';

import { type AsyncAction, useAsyncAction } from '../useAsyncAction';
import { useApi } from '../useMember';
import { useRecords } from '../useRecords';
import { useReviewDestination } from './useReviewDestination';

interface BarcodeLookup extends AsyncAction<[code: string]> {
  openManualEntry: (code: string) => void;
}

/** Looks a code up in the member's foods and then on the server. Only the server's 404 makes it unknown. */
export function useBarcodeLookup(): BarcodeLookup {
  const api = useApi();
  const navigation = useNavigation();
  const foodItems = useRecords('food-items');
  const { params, reviewFood } = useReviewDestination();

  async function findFood(code: string): Promise<Food | null> {
    const foodItem = findFoodItemByBarcode(foodItems, code);
    if (foodItem) return convertFoodItemToFood(foodItem);
    try {
      return await readData(api.GET('/foods/barcode/{code}', { params: { path: { code } } }));
    } catch (error) {
      if (hasErrorCode(error, 'food_not_found')) return null;
      throw error;
    }
  }

  function openManualEntry(code: string): void {
    router.replace({ pathname: '/food/items/new', params: { ...params, barcode: code } });
  }

  const lookup = useAsyncAction(async (code: string) => {
    const food = await findFood(code);
    if (!navigation.isFocused()) return;
    if (food) reviewFood(food);
    else openManualEntry(code);
  });
  return { ...lookup, openManualEntry };
}
