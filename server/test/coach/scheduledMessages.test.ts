import { addDays } from '@core/dates/localDate';
import { expect, test } from 'vitest';

import { createRecord } from '../../../core/__tests__/support/createRecord';
import { fakeCoachModel } from '../../dev/fakeCoachModel';
import { ModelError } from '../../src/coach/model/modelError';
import { createChatMember, TODAY } from '../support/chatMember';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

const COMPUTED_TEXT = 'Today is a rest day. Aim for 2,000 kcal and 150 g protein.';

async function requestMessages(member: Awaited<ReturnType<typeof createChatMember>>, localDate = TODAY) {
  return (await member.request.post('/coach/scheduled-messages').send({ localDate }).expect(200)).body;
}

const createMemberWithGoal = () => createChatMember(server, { goals: [createRecord('goals')] });

test("the morning message is stored in the model's wording", async () => {
  expect((await requestMessages(await createMemberWithGoal())).messages).toMatchObject([
    { kind: 'morning', text: `Good morning. ${COMPUTED_TEXT}` },
  ]);
});

test.each([
  ['no model', null],
  [
    'a failing model',
    { ...fakeCoachModel, rewordMorningMessage: () => Promise.reject(new ModelError('timeout', 'No answer')) },
  ],
])('with %s the morning message keeps the computed wording', async (_name, coachModel) => {
  server.services.coachModel = coachModel;
  expect((await requestMessages(await createMemberWithGoal())).messages).toMatchObject([{ text: COMPUTED_TEXT }]);
});

test('each local date has one morning message', async () => {
  const member = await createMemberWithGoal();
  await Promise.all([TODAY, TODAY, TODAY, addDays(TODAY, 1)].map((date) => requestMessages(member, date)));
  expect(await member.pullRecords('chat-messages')).toHaveLength(2);
});

test('a member without a goal gets no message', async () => {
  expect((await requestMessages(await createChatMember(server))).messages).toEqual([]);
});

test('each week has one check-in', async () => {
  const member = await createChatMember(server, {
    goals: [createRecord('goals', { startDate: '2026-12-01' })],
    'food-entries': [createRecord('food-entries', { localDate: '2026-12-09' })],
  });
  await requestMessages(member, '2026-12-14');
  await requestMessages(member, '2026-12-20');
  expect(await member.pullRecords('chat-messages')).toMatchObject([
    { kind: 'check_in' },
    { kind: 'morning' },
    { kind: 'morning' },
  ]);
});

test('three failed sessions lead to a proposal of 10% less', async () => {
  const items = [
    { exerciseId: 'back-squat', sets: 1, reps: 5, weightKg: 100, durationSeconds: null, plannedReps: 5, reason: null },
  ];
  const sessions = [-6, -4, -2].map((dayOffset) =>
    createRecord('workout-sessions', { localDate: addDays(TODAY, dayOffset), items }),
  );
  const member = await createChatMember(server, {
    'workout-plan-days': [createRecord('workout-plan-days')],
    'workout-sessions': sessions,
    'set-logs': sessions.map(({ id, localDate }) => createRecord('set-logs', { sessionId: id, localDate, reps: 3 })),
  });
  await member.approveProposal((await requestMessages(member)).proposals[0]).expect(200);
  expect(await member.pullRecords('workout-plan-days')).toMatchObject([{ items: [{ weightKg: 90 }] }]);
});
