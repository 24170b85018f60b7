import { createGoalChanges } from '@core/plan/createGoalChanges';
import type { GoalDraft } from '@core/plan/draftGoal';
import { randomUUID } from 'expo-crypto';

import { useRecords } from '../useRecords';
import { useSaveChanges } from '../useSaveChanges';

/** Returns the function that saves a draft as the active goal. It resolves with false when nothing was saved. */
export function useApproveGoal(): (draft: GoalDraft, statement: string) => Promise<boolean> {
  const saveChanges = useSaveChanges();
  const existingGoals = useRecords('goals');
  return (draft, statement) =>
    saveChanges(createGoalChanges({ draft, statement, existingGoals, createId: randomUUID }));
}
