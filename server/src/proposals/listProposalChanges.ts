import type { CoachMember } from '@core/coach/memberRecords';
import { findListedIntake } from '@core/coach/proposals/proposeIntake';
import { findTargetsProblem } from '@core/coach/proposals/proposeTargets';
import { createFoodEntryChanges } from '@core/nutrition/diary/foodEntries';
import { changeTargets, findActiveGoal } from '@core/plan/goalHistory';
import { deriveRecordId } from '@core/records/deriveRecordId';
import type { EntityName, RecordChange } from '@core/records/entities';
import type { BaseRecord } from '@core/records/schemas/fields';
import type { PayloadOf, ProposedChange } from '@core/records/schemas/proposedChange';
import { createMetric, createMetricChange } from '@core/recovery/createMetric';
import {
  createFinishedSessionChanges,
  createPlanDayChange,
  createSession,
  createSessionChange,
} from '@core/training/workoutRecords';

import type { Database } from '../db/pool';
import { Problem } from '../http/problem';
import { findRecord } from '../sync/readRecords';

interface Approval {
  database: Database;
  userId: string;
  member: CoachMember;
  proposalId: string;
}

export function createOutdatedProblem(detail: string): Problem {
  return new Problem(409, 'proposal_outdated', detail);
}

function listTargetChanges(member: CoachMember, payload: PayloadOf<'set_targets'>): RecordChange[] {
  const goal = findActiveGoal(member.goals);
  if (goal?.id !== payload.goalId || goal.updatedAt !== payload.goalUpdatedAt)
    throw createOutdatedProblem('The active goal has changed since the proposal was made');
  if (findTargetsProblem(member, goal, payload))
    throw createOutdatedProblem("The targets are no longer within the member's limits");
  return [{ entity: 'goals', record: changeTargets(goal, payload, member.today) }];
}

async function assertUnchanged(
  { database, userId }: Approval,
  entity: EntityName,
  { id, updatedAt }: BaseRecord,
): Promise<void> {
  const storedRecord = await findRecord(database, userId, entity, id);
  if (storedRecord?.updatedAt !== updatedAt)
    throw createOutdatedProblem(`${entity} record ${id} has changed since the proposal was made`);
}

async function assertNotStarted({ database, userId }: Approval, planDayId: string): Promise<void> {
  const { rowCount } = await database.query(
    `SELECT 1 FROM workout_sessions WHERE user_id = $1 AND plan_day_id = $2 AND status <> 'abandoned' AND deleted_at IS NULL`,
    [userId, planDayId],
  );
  if (rowCount) throw createOutdatedProblem(`Plan day ${planDayId} was started after the proposal was made`);
}

async function listWorkoutEditChanges(
  approval: Approval,
  { planDay, lighterDay, session }: PayloadOf<'edit_workout'>,
): Promise<RecordChange[]> {
  if (planDay) await assertUnchanged(approval, 'workout-plan-days', planDay);
  if (session) await assertUnchanged(approval, 'workout-sessions', session);
  else if (planDay) await assertNotStarted(approval, planDay.id);
  const dayChanges = [planDay, lighterDay].filter((day) => day !== null).map(createPlanDayChange);
  return session ? [...dayChanges, createSessionChange(session)] : dayChanges;
}

/** Returns the writes of an approved proposal. Throws a 409 problem if what it was based on has changed. */
export async function listProposalChanges(
  approval: Approval,
  { action, payload }: ProposedChange,
): Promise<RecordChange[]> {
  const createId = (index: number): string => deriveRecordId(approval.proposalId, index);
  switch (action) {
    case 'set_targets':
      return listTargetChanges(approval.member, payload);
    case 'edit_workout':
      return listWorkoutEditChanges(approval, payload);
    case 'log_food': {
      const { items, ...fields } = payload;
      return createFoodEntryChanges(items, { ...fields, method: 'chat' }, createId);
    }
    case 'log_metric':
      return payload.readings.map((reading, index) =>
        createMetricChange(
          createMetric({ ...reading, id: createId(index), localDate: payload.localDate, source: 'chat' }),
        ),
      );
    case 'log_workout': {
      const { exercises, ...fields } = payload;
      return createFinishedSessionChanges(createSession({ ...fields, id: createId(0), source: 'chat' }), exercises);
    }
    case 'add_intake':
      if (findListedIntake(approval.member, payload.name))
        throw createOutdatedProblem('An intake with this name was added after the proposal was made');
      return [{ entity: 'intakes', record: { ...payload, id: createId(0) } }];
  }
}
