import { HOUR_MS, type LocalDate } from '@core/dates/localDate';
import { draftWeek } from '@core/meals/plan/draftWeek';
import {
  listRemainingDates,
  type PlanEntryFields,
  type PlannedMeal,
  resolvePlanEntry,
} from '@core/meals/plan/plannedMeals';
import { getTargetsOnDate } from '@core/plan/goalHistory';
import type { Targets } from '@core/records/schemas/goal';
import { useMemo, useState } from 'react';

import { useToday } from '../useNow';
import { useProfile } from '../useProfile';
import { useRecords } from '../useRecords';
import type { MealCatalogState } from './useMealCatalog';
import { usePlannedWeek } from './usePlannedWeek';

export interface DraftDay {
  date: LocalDate;
  targets: Targets;
  /** Meals that the member had planned already. */
  existingMeals: PlannedMeal[];
  draftedMeals: PlannedMeal<PlanEntryFields>[];
}

interface WeekDraft {
  /** Empty without a goal. */
  days: DraftDay[];
  entries: PlanEntryFields[];
  redraftWeek: () => void;
  excludeEntry: (entry: PlanEntryFields) => void;
}

/** Drafts the remaining days of the week of `weekStart`. Nothing is stored. */
export function useWeekDraft(catalog: MealCatalogState, weekStart: LocalDate): WeekDraft {
  const today = useToday();
  const profile = useProfile();
  const goals = useRecords('goals');
  const plannedMeals = usePlannedWeek(catalog, weekStart);
  const [seed, setSeed] = useState(Date.parse(weekStart) / HOUR_MS);
  const [excludedIds, setExcludedIds] = useState<string[]>([]);

  const draft = useMemo(() => {
    const planDays = listRemainingDates(weekStart, today).flatMap((date) => {
      const targets = getTargetsOnDate(goals, date);
      return targets ? { date, targets } : [];
    });
    const entries = draftWeek({
      days: planDays,
      plannedMeals,
      recipes: catalog.recipes,
      index: catalog.index,
      profile,
      excludedIds,
      seed,
    });
    const days = planDays.map((day) => ({
      ...day,
      existingMeals: plannedMeals.filter(({ entry }) => entry.date === day.date),
      draftedMeals: entries.filter(({ date }) => date === day.date).map((entry) => resolvePlanEntry(catalog, entry)),
    }));
    return { days, entries };
  }, [catalog, excludedIds, goals, plannedMeals, profile, seed, today, weekStart]);

  return {
    ...draft,
    redraftWeek: () => setSeed(seed + 1),
    excludeEntry: ({ recipeId, foodItemId }) => setExcludedIds(excludedIds.concat(recipeId ?? foodItemId ?? [])),
  };
}
