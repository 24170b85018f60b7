import { HOUR_MS, type LocalDate } from '@core/dates/localDate';
import { draftWeek } from '@core/meals/plan/draftWeek';
import {
  hasEntryInSlot,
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
  /** Redrafts only the meals that hold the recipe or food of `entry`. */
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
  const [keptEntries, setKeptEntries] = useState<PlanEntryFields[]>([]);

  const draft = useMemo(() => {
    const planDays = listRemainingDates(weekStart, today).flatMap((date) => {
      const targets = getTargetsOnDate(goals, date);
      return targets ? { date, targets } : [];
    });
    const newEntries = draftWeek({
      days: planDays,
      plannedMeals: [...plannedMeals, ...keptEntries.map((entry) => resolvePlanEntry(catalog, entry))],
      recipes: catalog.recipes,
      index: catalog.index,
      profile,
      excludedIds,
      seed,
    });
    const entries = [...keptEntries, ...newEntries];
    const days = planDays.map((day) => ({
      ...day,
      existingMeals: plannedMeals.filter(({ entry }) => entry.date === day.date),
      draftedMeals: entries.filter(({ date }) => date === day.date).map((entry) => resolvePlanEntry(catalog, entry)),
    }));
    return { days, entries };
  }, [catalog, excludedIds, goals, keptEntries, plannedMeals, profile, seed, today, weekStart]);

  function redraftWeek(): void {
    setKeptEntries([]);
    setSeed(seed + 1);
  }

  function excludeEntry({ recipeId, foodItemId }: PlanEntryFields): void {
    const excludedEntries = draft.entries.filter(
      (entry) => entry.recipeId === recipeId && entry.foodItemId === foodItemId,
    );
    setKeptEntries(draft.entries.filter((entry) => !hasEntryInSlot(excludedEntries, entry)));
    setExcludedIds(excludedIds.concat(recipeId ?? foodItemId ?? []));
  }

  return { ...draft, redraftWeek, excludeEntry };
}
