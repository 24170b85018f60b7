import type { Food } from '@core/nutrition/food';
import { useEffect, useState } from 'react';

import { readData } from '@/lib/api/apiClient';

import { useApi } from '../useMember';
import { useFoodIndex } from './useFoodIndex';

/** Returns a food from the phone's index or else the server's table; null while neither has supplied it. */
export function useFood(id: string | null): Food | null {
  const api = useApi();
  const { index, isLoading } = useFoodIndex();
  const [serverFood, setServerFood] = useState<Food | null>(null);
  const localFood = id === null ? undefined : index.foodsById.get(id);

  useEffect(() => {
    if (id === null || isLoading || localFood) return;
    readData(api.GET('/foods/{id}', { params: { path: { id } } })).then(setServerFood, () => setServerFood(null));
  }, [api, id, isLoading, localFood]);

  return localFood ?? (serverFood?.id === id ? serverFood : null);
}
