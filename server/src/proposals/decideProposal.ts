import { getProposalStatus } from '@core/coach/proposals/proposalStatus';
import { groupItems } from '@core/collections/lists';
import type { LocalDate } from '@core/dates/localDate';
import type { RecordChange } from '@core/records/entities';
import { getNextUpdatedAt } from '@core/records/getNextUpdatedAt';
import type { Proposal } from '@core/records/schemas/chat';
import { ENTITY_SCHEMAS } from '@core/records/schemas/entitySchemas';
import { proposedChangeSchema } from '@core/records/schemas/proposedChange';
import type { z } from 'zod';

import { lockUser } from '../auth/users';
import { loadCoachMember } from '../coach/chat/loadMemberRecords';
import { type Database, runInTransaction } from '../db/pool';
import { describeIssues, Problem } from '../http/problem';
import type { Services } from '../services';
import { findRecord } from '../sync/readRecords';
import { upsertRecords } from '../sync/upsertRecords';
import { createOutdatedProblem, listProposalChanges } from './listProposalChanges';

interface Decision {
  proposalId: string;
  status: 'approved' | 'rejected';
  /** The member's date, from which new targets apply. Defaults to the proposal's. */
  localDate?: LocalDate;
}

function validateValue<Schema extends z.ZodType>(schema: Schema, value: unknown): z.output<Schema> {
  const result = schema.safeParse(value);
  if (!result.success) throw new Problem(422, 'proposal_invalid', describeIssues(result.error));
  return result.data;
}

async function writeChanges(
  database: Database,
  userId: string,
  changes: readonly RecordChange[],
  now: Date,
): Promise<void> {
  for (const [entity, entityChanges] of groupItems(changes, (change) => change.entity)) {
    const records = entityChanges.map(({ record }) =>
      validateValue(ENTITY_SCHEMAS[entity], { ...record, updatedAt: getNextUpdatedAt(record, now) }),
    );
    const appliedIds = await upsertRecords(database, userId, entity, records);
    if (appliedIds.size < records.length)
      throw createOutdatedProblem(`A later version of a ${entity} record is stored`);
  }
}

/** Approves or rejects a pending proposal in one transaction. Repeating a decision changes nothing. */
export function decideProposal(
  services: Services,
  userId: string,
  { proposalId, status, localDate }: Decision,
): Promise<Proposal> {
  return runInTransaction(services.pool, async (database) => {
    await lockUser(database, userId);
    const now = services.getNow();
    const proposal = await findRecord(database, userId, 'proposals', proposalId);
    if (!proposal) throw new Problem(404, 'proposal_not_found', `Proposal ${proposalId} does not exist`);
    const currentStatus = getProposalStatus(proposal, now);
    if (currentStatus === status) return proposal;
    if (currentStatus !== 'pending')
      throw new Problem(409, `proposal_${currentStatus}`, `Proposal ${proposalId} is ${currentStatus}`);

    if (status === 'approved') {
      const today = localDate && localDate > proposal.localDate ? localDate : proposal.localDate;
      const member = await loadCoachMember(database, userId, today, now);
      const changes = await listProposalChanges(
        { database, userId, member, proposalId },
        validateValue(proposedChangeSchema, proposal),
      );
      await writeChanges(database, userId, changes, now);
    }
    const decidedProposal = { ...proposal, status, updatedAt: getNextUpdatedAt(proposal, now) };
    await upsertRecords(database, userId, 'proposals', [decidedProposal]);
    return decidedProposal;
  });
}
