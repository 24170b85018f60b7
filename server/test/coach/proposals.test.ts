import { addDays, HOUR_MS } from '@core/dates/localDate';
import { beforeEach, describe, expect, test } from 'vitest';

import { createRecord } from '../../../core/__tests__/support/createRecord';
import { createLoggedWorkout } from '../../../core/__tests__/support/trainingRecords';
import { createChatMember, TODAY } from '../support/chatMember';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

beforeEach(() => {
  server.services.coachModel = null;
});

const SQUAT = { exerciseId: 'back-squat', sets: 3, reps: 5, weightKg: 100, durationSeconds: null };

function createMemberWithGoal() {
  return createChatMember(server, {
    profiles: [createRecord('profiles')],
    goals: [createRecord('goals', { startDate: addDays(TODAY, -7) })],
    metrics: [createRecord('metrics', { localDate: addDays(TODAY, -1) })],
  });
}

function createMemberWithWorkout() {
  return createChatMember(server, { 'workout-plan-days': [createRecord('workout-plan-days', { items: [SQUAT] })] });
}

function createLaterVersion(record: object, fields: object) {
  return { ...record, ...fields, updatedAt: new Date(Date.now() + 1000).toISOString() };
}

describe('set_targets', () => {
  test('the card shows protein and the rebalanced carbs', async () => {
    const { preview } = await (await createMemberWithGoal()).requestProposal('set protein to 180 g');
    expect(preview).toMatchObject({
      rows: [
        { label: 'Protein', before: '150 g', after: '180 g' },
        { label: 'Carbs', before: '200 g', after: '169 g' },
      ],
      notes: ['Calories stay at 2,000.'],
    });
  });

  test("approval changes the targets and keeps yesterday's", async () => {
    const member = await createMemberWithGoal();
    await member.applyCommand('set protein to 180 g');
    expect(await member.pullRecords('goals')).toMatchObject([
      {
        targetKcal: 2000,
        proteinG: 180,
        carbG: 169,
        previousTargets: [{ proteinG: 150, endDate: addDays(TODAY, -1) }],
      },
    ]);
  });

  test('targets approved on the next day apply from that day', async () => {
    const member = await createMemberWithGoal();
    await member
      .approveProposal(await member.requestProposal('set protein to 180 g'))
      .query({ localDate: addDays(TODAY, 1) });
    expect(await member.pullRecords('goals')).toMatchObject([{ previousTargets: [{ endDate: TODAY }] }]);
  });

  test('setting carbs holds calories and rebalances fat', async () => {
    const { payload } = await (await createMemberWithGoal()).requestProposal('set carbs to 125');
    expect(payload).toMatchObject({ targetKcal: 2000, proteinG: 150, carbG: 125, fatG: 100 });
  });

  test.each([
    ['set calories to 900', 'under 1,200 kcal'],
    ['set protein to 450 g', 'doesn’t fit in 2,000 kcal'],
    ['set protein to 150 g', 'already your target'],
  ])('"%s" gives a reason and no proposal', async (text, expectedText) => {
    const { body } = await (await createMemberWithGoal()).sendMessage(text);
    expect(body).toMatchObject({ proposals: [], message: { text: expect.stringContaining(expectedText) } });
  });

  test('a member without a goal is sent to set one', async () => {
    const { body } = await (await createChatMember(server)).sendMessage('set protein to 180 g');
    expect(body).toMatchObject({ proposals: [], message: { cards: [{ path: '/goal' }] } });
  });

  test('approval is refused after the goal has changed', async () => {
    const member = await createMemberWithGoal();
    const proposal = await member.requestProposal('set protein to 180 g');
    await member.pushRecords('goals', createLaterVersion((await member.pullRecords('goals'))[0], { proteinG: 160 }));
    expect((await member.approveProposal(proposal)).body.code).toBe('proposal_outdated');
  });

  test('approval checks the calorie limit again', async () => {
    const member = await createMemberWithGoal();
    const proposal = await member.requestProposal('set calories to 1700');
    await member.pushRecords(
      'profiles',
      createLaterVersion((await member.pullRecords('profiles'))[0], { isPregnantOrBreastfeeding: true }),
    );
    expect((await member.approveProposal(proposal)).body.code).toBe('proposal_outdated');
  });

  test("approval wins over a goal stamped by a phone's fast clock", async () => {
    const member = await createChatMember(server, {
      goals: [createRecord('goals', { updatedAt: new Date(Date.now() + 240_000).toISOString() })],
    });
    await member.applyCommand('set protein to 180 g');
    expect(await member.pullRecords('goals')).toMatchObject([{ proteinG: 180 }]);
  });
});

describe('edit_workout', () => {
  test.each([
    ['swap squats for leg press', { items: [{ exerciseId: 'leg-press', sets: 3, reps: 5, weightKg: null }] }],
    ['set squat to 90 kg', { items: [{ exerciseId: 'back-squat', weightKg: 90 }] }],
    ['add face pulls 3x15', { items: [SQUAT, { exerciseId: 'face-pull', sets: 3, reps: 15 }] }],
    ['move today’s workout to tomorrow', { date: addDays(TODAY, 1) }],
    ['skip today’s workout', { isSkipped: true }],
  ])('"%s" edits the plan day', async (text, expectedDay) => {
    const member = await createMemberWithWorkout();
    await member.applyCommand(text);
    expect(await member.pullRecords('workout-plan-days')).toMatchObject([expectedDay]);
  });

  test('a lighter version shows its targets before and after', async () => {
    const { body } = await (await createMemberWithWorkout()).applyCommand('make today lighter');
    expect(body.preview.rows).toMatchObject([
      { label: 'Back squat', before: '3 × 5 at 100 kg', after: '2 × 5 at 85 kg' },
    ]);
  });

  test('"this" edits the current exercise of the session in progress', async () => {
    const member = await createChatMember(server, {
      'workout-sessions': [createRecord('workout-sessions', { status: 'in_progress' })],
    });
    await member.applyCommand('swap this for leg press', {
      context: { screen: 'workout', title: '', details: '', exerciseId: 'back-squat' },
    });
    expect(await member.pullRecords('workout-sessions')).toMatchObject([{ items: [{ exerciseId: 'leg-press' }] }]);
  });

  test('an exercise added to a deload session keeps its last load', async () => {
    const { session, setLogs } = createLoggedWorkout({ target: { exerciseId: 'bench-press' } });
    const member = await createChatMember(server, {
      'workout-sessions': [session, createRecord('workout-sessions', { status: 'in_progress', isDeload: true })],
      'set-logs': setLogs,
    });
    const { preview } = await member.requestProposal('add bench press 3x5');
    expect(preview.rows).toMatchObject([{ after: '3 × 5 at 100 kg' }]);
  });

  test('approval is refused after the plan day has changed', async () => {
    const member = await createMemberWithWorkout();
    const proposal = await member.requestProposal('swap squats for leg press');
    await member.applyCommand('set squat to 90 kg');
    expect((await member.approveProposal(proposal)).body.code).toBe('proposal_outdated');
  });

  test('approval is refused after the workout was started', async () => {
    const member = await createMemberWithWorkout();
    const proposal = await member.requestProposal('skip today’s workout');
    await member.pushRecords(
      'workout-sessions',
      createRecord('workout-sessions', { planDayId: proposal.payload.planDay.id }),
    );
    expect((await member.approveProposal(proposal)).body.code).toBe('proposal_outdated');
  });
});

describe('logs', () => {
  test.each([
    ['weight 82,4', 'metrics', [{ type: 'weight', value: 82.4, source: 'chat', localDate: TODAY }]],
    [
      'bp 120/80',
      'metrics',
      [
        { type: 'bp_sys', value: 120 },
        { type: 'bp_dia', value: 80 },
      ],
    ],
    ['drank 500 ml', 'metrics', [{ type: 'water_ml', value: 500 }]],
    [
      '2 eggs and toast for breakfast',
      'food-entries',
      [{ grams: 100, meal: 'breakfast', method: 'chat' }, { meal: 'breakfast' }],
    ],
    ['450 kcal', 'food-entries', [{ kcal: 450, grams: null }]],
    [
      'ran 5k in 28 min',
      'workout-sessions',
      [{ kind: 'cardio', status: 'done', durationSeconds: 1680, distanceMeters: 5000 }],
    ],
    [
      'bench press 2x5 at 80 kg',
      'set-logs',
      [
        { exerciseId: 'bench-press', weightKg: 80 },
        { setIndex: 1, reps: 5 },
      ],
    ],
    [
      'add vitamin D, 1000 IU daily',
      'intakes',
      [{ name: 'Vitamin D', doseText: '1000 IU', schedule: { everyNDays: 1 } }],
    ],
  ] as const)('"%s" is written to %s on approval', async (text, entity, expectedRecords) => {
    const member = await createChatMember(server);
    await member.applyCommand(text);
    expect(await member.pullRecords(entity)).toMatchObject(expectedRecords);
  });

  test("a bare weight is in the member's units", async () => {
    const member = await createChatMember(server, { profiles: [createRecord('profiles', { units: 'imperial' })] });
    expect(await member.requestProposal('weight 200')).toMatchObject({
      payload: { readings: [{ value: 90.718474 }] },
      preview: { rows: [{ after: '200 lb' }] },
    });
  });

  test.each(['weight 8', 'bp 80/120', 'glucose 110', 'I ate 9000 g of rice', 'ran 5 km'])(
    '"%s" gives no proposal',
    async (text) => {
      expect(await (await createChatMember(server)).sendMessage(text)).toMatchObject({
        status: 200,
        body: { proposals: [] },
      });
    },
  );

  test('a very high blood pressure is proposed with the fixed line', async () => {
    expect((await (await createChatMember(server)).sendMessage('bp 190/125')).body).toMatchObject({
      proposals: [{ action: 'log_metric' }],
      message: { text: expect.stringContaining('measure again') },
    });
  });

  test("yesterday's dinner keeps its date when approved tomorrow", async () => {
    const member = await createChatMember(server);
    const proposal = await member.requestProposal('Yesterday’s dinner was 200 g rice');
    server.advanceClock(23 * HOUR_MS);
    await (
      await server.signIn(member.email)
    ).request
      .post(`/proposals/${proposal.id}/approve`)
      .query({ localDate: addDays(TODAY, 1) });
    expect(await (await server.signIn(member.email)).pullRecords('food-entries')).toMatchObject([
      { meal: 'dinner', localDate: addDays(TODAY, -1) },
    ]);
  });

  test("a food with one of the member's allergens carries a warning", async () => {
    const member = await createChatMember(server, {
      profiles: [createRecord('profiles', { allergies: ['shellfish'] })],
    });
    expect((await member.requestProposal('150 g shrimp')).preview.warnings).toEqual([
      'Shrimp, cooked: contains shellfish.',
    ]);
  });

  test('a daily protein powder is proposed as food', async () => {
    expect((await (await createChatMember(server)).requestProposal('add whey protein, 30 g daily')).action).toBe(
      'log_food',
    );
  });
});

describe('runs', () => {
  test('"skip my run" passes over an earlier strength workout', async () => {
    const cardio = { activity: 'run', style: 'long', durationSeconds: 3600, interval: null } as const;
    const runFields = { date: addDays(TODAY, 2), kind: 'cardio', title: 'Long run', cardio } as const;
    const member = await createChatMember(server, {
      'workout-plan-days': [
        createRecord('workout-plan-days', { date: TODAY }),
        createRecord('workout-plan-days', { ...runFields, items: [] }),
      ],
    });
    expect((await member.requestProposal('skip my run')).preview.title).toBe('Change Long run');
  });

  test('a proposal warns that its day already has a run', async () => {
    const run = createRecord('workout-sessions', { kind: 'cardio', cardioActivity: 'run', durationSeconds: 1800 });
    const member = await createChatMember(server, { 'workout-sessions': [run] });
    expect((await member.requestProposal('ran 5k in 30 min')).preview.warnings).toEqual([
      'That day already has a run of 30 min. Approve only if this is another one.',
    ]);
  });
});
