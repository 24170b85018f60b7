import { HOUR_MS } from '@core/dates/localDate';
import { expect, test } from 'vitest';

import { createChatMember } from '../support/chatMember';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

async function createPendingProposal() {
  const member = await createChatMember(server);
  const proposal = await member.requestProposal('drank 500 ml');
  return { member, proposal, rejectProposal: () => member.request.post(`/proposals/${proposal.id}/reject`) };
}

test('twenty concurrent approvals write once', async () => {
  const { member, proposal } = await createPendingProposal();
  await Promise.all(Array.from({ length: 20 }, () => member.approveProposal(proposal).expect(200)));
  // Versions 1 to 3 are the two messages and the pending proposal.
  expect((await member.request.post('/sync').send({ writes: [] })).body.cursors).toEqual({
    'chat-messages': 2,
    metrics: 4,
    proposals: 5,
  });
});

test('a rejected proposal cannot be approved', async () => {
  const { member, proposal, rejectProposal } = await createPendingProposal();
  await rejectProposal().expect(200);
  expect((await member.approveProposal(proposal)).body).toMatchObject({ status: 409, code: 'proposal_rejected' });
});

test('an approved proposal cannot be rejected', async () => {
  const { member, proposal, rejectProposal } = await createPendingProposal();
  await member.approveProposal(proposal);
  expect((await rejectProposal()).body).toMatchObject({ status: 409, code: 'proposal_approved' });
});

test.each(['approve', 'reject'])('another member cannot %s', async (decision) => {
  const { proposal } = await createPendingProposal();
  expect((await (await server.signIn()).request.post(`/proposals/${proposal.id}/${decision}`)).status).toBe(404);
});

test.each([
  [23, 'pending'],
  [24, 'expired'],
])('after %i hours a proposal reads as %s', async (hourCount, expectedStatus) => {
  const { member } = await createPendingProposal();
  server.advanceClock(hourCount * HOUR_MS);
  expect(await (await server.signIn(member.email)).pullRecords('proposals')).toMatchObject([
    { status: expectedStatus },
  ]);
});

test('an expired proposal cannot be approved', async () => {
  const { member, proposal } = await createPendingProposal();
  server.advanceClock(25 * HOUR_MS);
  const { body } = await (await server.signIn(member.email)).request.post(`/proposals/${proposal.id}/approve`);
  expect(body).toMatchObject({ status: 409, code: 'proposal_expired' });
});

test('a stored payload is validated again', async () => {
  const { member, proposal } = await createPendingProposal();
  await server.services.pool.query(
    `UPDATE proposals SET payload = jsonb_set(payload, '{readings,0,value}', '-5') WHERE id = $1`,
    [proposal.id],
  );
  expect((await member.approveProposal(proposal)).body.code).toBe('proposal_invalid');
});
