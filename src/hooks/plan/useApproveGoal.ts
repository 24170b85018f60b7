import { createGoalChanges } from '@core/plan/createGoalChanges';
import type { GoalDraft } from '@core/plan/draftGoal';
import { randomUUID } from 'expo-crypto';

import { useUpcomingPlanDays } from '../training/useWorkouts';
import { useProfile } from '../useProfile';
import { useRecords } from '../useRecords';
import { useSaveChanges } from '../useSaveChanges';

/** Returns the function that saves a draft as the active goal. It resolves with false when nothing was saved. */
export function useApproveGoal(): (draft: GoalDraft, statement: string) => Promise<boolean> {
  const saveChanges = useSaveChanges();
  const profile = useProfile();
  const existingGoals = useRecords('goals');
  const existingPlanDays = useUpcomingPlanDays();
  return (draft, statement) =>
    saveChanges(
      createGoalChanges({ draft, statement, profile, existingGoals, existingPlanDays, createId: randomUUID }),
    );
}
