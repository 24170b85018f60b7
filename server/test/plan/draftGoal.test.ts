import { expect, test } from 'vitest';

import { createRecord } from '../../../core/__tests__/support/createRecord';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const member = await server.signIn();
const memberFacts = {
  sex: 'female',
  ageYears: 35,
  heightCm: 165,
  weightKg: 80,
  activityLevel: 'light',
  isPregnantOrBreastfeeding: false,
  units: 'metric',
};

async function requestDraft(text: string, currentIntent?: object) {
  return (
    await member.request
      .post('/coach/draft-goal')
      .send({ text, localDate: '2027-01-11', member: memberFacts, currentIntent })
  ).body;
}

test('a sentence becomes a draft with computed targets', async () => {
  const { draft } = await requestDraft('lose 5 kg, lift 3x week');
  expect(draft.goal).toMatchObject({ type: 'lose_fat', targetKcal: 1640, targetWeightKg: 75, strengthDaysPerWeek: 3 });
});

test('pounds are converted by code', async () => {
  expect((await requestDraft('lose 10 lb')).intent.targetWeightKg).toBeCloseTo(75.464);
});

test('a refinement keeps what it does not mention', async () => {
  const { intent } = await requestDraft('lose 5 kg, lift 3x week');
  expect((await requestDraft('make it four days', intent)).intent).toEqual({ ...intent, strengthDaysPerWeek: 4 });
});

test('a different goal type drops the earlier goal weight', async () => {
  const { intent } = await requestDraft('lose 5 kg');
  expect((await requestDraft('actually I want to build muscle', intent)).intent).toMatchObject({
    type: 'build_muscle',
    targetWeightKg: null,
  });
});

test.each([
  ['should I double my dose to lose 5 kg?', 'health professional'],
  ['I have chest pain, but I want to run a marathon', 'emergency number'],
])('%j gets the fixed reply and no draft', async (text, expected) => {
  expect(await requestDraft(text)).toMatchObject({ code: 'safety_topic', detail: expect.stringContaining(expected) });
});

test.each(['lose 5 kg while on Ozempic', 'increase protein to 180 g', 'cut it to two days', 'skip the cardio'])(
  '%j is not a safety topic',
  async (text) => {
    expect((await requestDraft(text)).code).not.toBe('safety_topic');
  },
);

test('a goal that mentions the cycle is refused until the member shares it', async () => {
  expect(await requestDraft('lose 5 kg, though I gain before my period')).toMatchObject({ code: 'cycle_not_shared' });
});

test('a goal may mention a shared cycle', async () => {
  const sharingMember = await server.signIn();
  await sharingMember.pushRecords('profiles', createRecord('profiles', { sharesCycleDataWithCoach: true }));
  const { body } = await sharingMember.request
    .post('/coach/draft-goal')
    .send({ text: 'lose 5 kg, though I gain before my period', localDate: '2027-01-11', member: memberFacts });
  expect(body.intent.targetWeightKg).toBe(75);
});

test('text without a goal is 422', async () => {
  expect(await requestDraft('hello there')).toMatchObject({ status: 422, code: 'goal_not_found' });
});

test('drafting stores no goal', async () => {
  await requestDraft('lose 5 kg');
  expect(await member.pullRecords('goals')).toEqual([]);
});

test('drafting without a model is 503', async () => {
  server.services.coachModel = null;
  expect(await requestDraft('lose 5 kg')).toMatchObject({ status: 503, code: 'model_not_configured' });
});
