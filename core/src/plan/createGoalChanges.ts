import type { RecordChange, UnsavedRecord } from '../records/entities';
import type { Goal } from '../records/schemas/goal';
import { createPlanDays } from '../training/planning/createPlanDays';
import type { TrainingProfile } from '../training/planning/planWeeks';
import { createPlanDayChange, markDeleted, type PlanDay } from '../training/workoutRecords';
import type { GoalDraft } from './draftGoal';

interface GoalApproval {
  draft: GoalDraft;
  statement: string;
  profile: TrainingProfile;
  existingGoals: readonly Goal[];
  existingPlanDays: readonly PlanDay[];
  createId: () => string;
}

/** Returns the changes that archive any active goal, remove its remaining days and activate the approved draft. */
export function createGoalChanges(approval: GoalApproval): RecordChange[] {
  const { draft, statement, profile, existingGoals, existingPlanDays, createId } = approval;
  const goal: UnsavedRecord<Goal> = { ...draft.goal, id: createId(), statement, status: 'active', previousTargets: [] };
  return [
    ...existingGoals
      .filter((existingGoal) => existingGoal.status === 'active')
      .map((activeGoal): RecordChange => ({ entity: 'goals', record: { ...activeGoal, status: 'archived' } })),
    { entity: 'goals', record: goal },
    ...draft.chapters.map((chapter): RecordChange => ({
      entity: 'chapters',
      record: { ...chapter, id: createId(), goalId: goal.id },
    })),
    ...existingPlanDays
      .filter((day) => day.goalId !== null && day.date >= goal.startDate)
      .map((day) => markDeleted(createPlanDayChange(day))),
    ...createPlanDays(goal, profile).map(createPlanDayChange),
  ];
}
