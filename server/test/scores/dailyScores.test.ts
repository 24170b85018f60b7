import { expect, test } from 'vitest';

import { createRecord } from '../../../core/__tests__/support/createRecord';
import { createSeries, TODAY } from '../../../core/__tests__/support/metrics';
import { listDailyScores } from '../../src/scores/queries';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const TODAY_PATH = `/daily-scores?from=${TODAY}&to=${TODAY}`;

test('a score is computed from the day’s records and the metrics before the range', async () => {
  const member = await server.signIn();
  await member.pushRecords('goals', createRecord('goals', { startDate: '2027-01-01', endDate: '2027-03-25' }));
  await member.pushRecords(
    'food-entries',
    createRecord('food-entries', { localDate: TODAY, kcal: 1800, proteinG: 120 }),
  );
  await member.pushRecords(
    'metrics',
    ...createSeries('weight', [80, 81, 79.5]),
    ...createSeries('hrv', [50, 60, 70, 56]),
    ...createSeries('rhr', [52, 55, 58, 56]),
    ...createSeries('sleep_min', [400]),
  );
  const { body } = await member.request.get(TODAY_PATH).expect(200);
  expect(body.dailyScores).toEqual([
    {
      userId: member.id,
      date: TODAY,
      qScore: 82,
      nutrition: 80,
      training: 100,
      body: 67,
      readiness: 30,
      trueWeightKg: expect.closeTo(80.04, 6),
    },
  ]);
});

test('another member’s records do not count', async () => {
  const [member, otherMember] = [await server.signIn(), await server.signIn()];
  await otherMember.pushRecords('metrics', ...createSeries('weight', [80]));
  expect((await member.request.get(TODAY_PATH).expect(200)).body.dailyScores).toMatchObject([
    { qScore: null, trueWeightKg: null },
  ]);
});

test('a deleted record does not count', async () => {
  const member = await server.signIn();
  await member.pushRecords('metrics', ...createSeries('weight', [80], { deletedAt: new Date().toISOString() }));
  expect((await member.request.get(TODAY_PATH).expect(200)).body.dailyScores).toMatchObject([{ trueWeightKg: null }]);
});

test('without a range, the scores run from the first logged day through the last', async () => {
  const member = await server.signIn();
  await member.pushRecords('metrics', ...createSeries('weight', [80, null, 81]));
  const scores = await listDailyScores(server.services.pool, member.id);
  expect(scores.map((score) => score.date)).toEqual(['2027-01-12', '2027-01-13', '2027-01-14']);
});

test.each([
  'from=2027-01-14&to=2027-01-13',
  'from=2000-01-01&to=2027-01-14',
  'from=2027-02-30&to=2027-03-01',
  'from=2027-01-14',
])('the range %s is refused', async (query) => {
  const member = await server.signIn();
  expect((await member.request.get(`/daily-scores?${query}`)).status).toBe(400);
});

test('the scores need a session', async () => {
  expect((await server.request.get(TODAY_PATH)).status).toBe(401);
});
