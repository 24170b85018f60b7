import { DAY_MS } from '../../dates/localDate';
import type { Proposal } from '../../records/schemas/chat';

const PROPOSAL_LIFETIME_MS = DAY_MS;

export function getRemainingLifetimeMs({ createdAt }: Pick<Proposal, 'createdAt'>, serverNow: Date): number {
  return Date.parse(createdAt) + PROPOSAL_LIFETIME_MS - serverNow.getTime();
}

/** Expiry is computed on read, so a stored proposal stays `pending` until the member acts. */
export function getProposalStatus(
  proposal: Pick<Proposal, 'status' | 'createdAt'>,
  serverNow: Date,
): Proposal['status'] {
  return proposal.status === 'pending' && getRemainingLifetimeMs(proposal, serverNow) <= 0
    ? 'expired'
    : proposal.status;
}

export function applyExpiry(proposal: Proposal, serverNow: Date): Proposal {
  return { ...proposal, status: getProposalStatus(proposal, serverNow) };
}
