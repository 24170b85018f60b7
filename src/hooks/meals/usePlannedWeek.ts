import { sortItems } from '@core/collections/lists';
import { addDays, type LocalDate } from '@core/dates/localDate';
import { type MealCatalog, type PlannedMeal, resolvePlanEntry } from '@core/meals/plan/plannedMeals';
import { useMemo } from 'react';

import { useRecordsBetween } from '../useRecords';

/** Returns the meals planned for the week of `weekStart`: recipes first, each group by name. */
export function usePlannedWeek(catalog: MealCatalog, weekStart: LocalDate): PlannedMeal[] {
  const entries = useRecordsBetween('meal-plan-entries', weekStart, addDays(weekStart, 6));
  return useMemo(() => {
    const plannedMeals = entries.map((entry) => resolvePlanEntry(catalog, entry));
    return sortItems(
      sortItems(plannedMeals, ({ total }) => total.name),
      ({ recipe }) => Number(recipe === null),
    );
  }, [catalog, entries]);
}
