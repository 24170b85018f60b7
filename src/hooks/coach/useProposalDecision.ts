import { getProposalStatus, getRemainingLifetimeMs } from '@core/coach/proposals/proposalStatus';
import { getLocalDate, MINUTE_MS } from '@core/dates/localDate';
import type { Proposal } from '@core/records/schemas/chat';
import { useStore } from 'zustand';

import { readData } from '@/lib/api/apiClient';
import { storeCoachRecords } from '@/lib/coach/storeCoachRecords';
import { playSuccessHaptic } from '@/lib/haptics';

import { useAsyncAction } from '../useAsyncAction';
import { useMember } from '../useMember';
import { useCurrentMinute } from '../useNow';

interface ProposalDecision {
  status: Proposal['status'];
  remainingMs: number;
  isPending: boolean;
  error: unknown;
  approveProposal: () => Promise<void>;
  rejectProposal: () => Promise<void>;
}

/** Returns the server's time, rounded up to a minute. It updates each minute, and when a sync corrects the clock. */
function useServerMinute(): Date {
  const { syncEngine, getServerNow } = useMember();
  useCurrentMinute();
  return new Date(useStore(syncEngine.state, () => Math.ceil(getServerNow().getTime() / MINUTE_MS)) * MINUTE_MS);
}

export function useProposalDecision(proposal: Proposal): ProposalDecision {
  const { session, syncEngine, recordStore } = useMember();
  const serverNow = useServerMinute();
  const path = { id: proposal.id };

  async function sendApproval(): Promise<void> {
    // A queued edit of the same record must reach the server first, so that approval can detect it.
    await syncEngine.syncNow();
    const params = { path, query: { localDate: getLocalDate(new Date()) } };
    const approvedProposal = await readData(session.api.POST('/proposals/{id}/approve', { params }));
    await syncEngine.syncNow();
    await storeCoachRecords(recordStore, [], [approvedProposal]);
    playSuccessHaptic();
  }

  async function sendRejection(): Promise<void> {
    await storeCoachRecords(
      recordStore,
      [],
      [await readData(session.api.POST('/proposals/{id}/reject', { params: { path } }))],
    );
  }

  const decision = useAsyncAction((sendDecision: () => Promise<void>) => sendDecision());
  return {
    status: getProposalStatus(proposal, serverNow),
    remainingMs: getRemainingLifetimeMs(proposal, serverNow),
    isPending: decision.isPending,
    error: decision.error,
    approveProposal: () => decision.run(sendApproval),
    rejectProposal: () => decision.run(sendRejection),
  };
}
