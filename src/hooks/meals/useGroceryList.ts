import type { LocalDate } from '@core/dates/localDate';
import { buildGroceryList, type GrocerySection } from '@core/meals/groceries/groceryList';
import type { MealCatalog } from '@core/meals/plan/plannedMeals';
import { useMemo } from 'react';

import { useProfile } from '../useProfile';
import { useRecordsBetween } from '../useRecords';
import { usePlannedWeek } from './usePlannedWeek';

export function useGroceryList(catalog: MealCatalog, weekStart: LocalDate): GrocerySection[] {
  const { units } = useProfile();
  const plannedMeals = usePlannedWeek(catalog, weekStart);
  const storedItems = useRecordsBetween('grocery-items', weekStart, weekStart);
  return useMemo(
    () => buildGroceryList({ catalog, weekStart, plannedMeals, storedItems, units }),
    [catalog, weekStart, plannedMeals, storedItems, units],
  );
}
