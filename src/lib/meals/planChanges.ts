import type { PlanEntryFields, PlannedMeal } from '@core/meals/plan/plannedMeals';
import type { RecordChange } from '@core/records/entities';
import { randomUUID } from 'expo-crypto';

/** Creates a new plan entry from each of `entries`, which may be stored entries to copy. */
export function createPlanChanges(entries: readonly PlanEntryFields[]): RecordChange[] {
  return entries.map((entry) => ({ entity: 'meal-plan-entries', record: { ...entry, id: randomUUID() } }));
}

export function createPlanDeletions(plannedMeals: readonly PlannedMeal[]): RecordChange[] {
  return plannedMeals.map(({ entry }) => ({ entity: 'meal-plan-entries', record: entry, isDeleted: true }));
}
