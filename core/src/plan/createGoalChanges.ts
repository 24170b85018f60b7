import type { RecordChange, UnsavedRecord } from '../records/entities';
import type { Goal } from '../records/schemas/goal';
import type { GoalDraft } from './draftGoal';

interface GoalApproval {
  draft: GoalDraft;
  statement: string;
  existingGoals: readonly Goal[];
  createId: () => string;
}

/** Returns the changes that archive any active goal and activate the approved draft. */
export function createGoalChanges({ draft, statement, existingGoals, createId }: GoalApproval): RecordChange[] {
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
  ];
}
