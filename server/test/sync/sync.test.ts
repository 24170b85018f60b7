import { randomUUID } from 'node:crypto';

import { MINUTE_MS } from '@core/dates/localDate';
import { expect, test } from 'vitest';

import { createRecord } from '../../../core/__tests__/support/createRecord';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

const earlierWeight = createRecord('metrics', { value: 80, updatedAt: '2026-01-01T08:00:00.000Z' });
const laterWeight = { ...earlierWeight, value: 81, updatedAt: '2026-01-01T09:00:00.000Z' };

const createMetrics = (count: number) => Array.from({ length: count }, () => createRecord('metrics'));
const getStatuses = (results: { status: string }[]) => results.map((result) => result.status);

test('the smallest metric is applied', async () => {
  const member = await server.signIn();
  const at = '2026-01-01T08:00:00Z';
  const metric = {
    id: randomUUID(),
    type: 'weight',
    value: 80,
    at,
    localDate: '2026-01-01',
    source: 'manual',
    updatedAt: at,
  };
  expect(await member.pushRecords('metrics', metric)).toEqual([{ id: metric.id, status: 'applied' }]);
});

test('a later write replaces an earlier one', async () => {
  const member = await server.signIn();
  await member.pushRecords('metrics', earlierWeight);
  await member.pushRecords('metrics', laterWeight);
  expect(await member.pullRecords('metrics')).toEqual([laterWeight]);
});

test('an earlier write that arrives later is stale', async () => {
  const member = await server.signIn();
  await member.pushRecords('metrics', laterWeight);
  expect(getStatuses(await member.pushRecords('metrics', earlierWeight))).toEqual(['stale']);
});

test('of two versions in one batch, the later is applied', async () => {
  const member = await server.signIn();
  expect(getStatuses(await member.pushRecords('metrics', laterWeight, earlierWeight))).toEqual(['applied', 'stale']);
});

test.each([
  ['an out-of-range value', { grams: 5001 }],
  ['a NUL character', { name: 'Ba\0nana' }],
  ['a lone surrogate', { name: 'Banana \ud83c' }],
  ['an impossible date', { localDate: '2026-02-30' }],
  ['a malformed id', { id: 7 }],
])('a write with %s fails alone', async (_description, fields) => {
  const member = await server.signIn();
  const [first, second, third] = [1, 2, 3].map(() => createRecord('food-entries'));
  expect(getStatuses(await member.pushRecords('food-entries', first, { ...second, ...fields }, third))).toEqual([
    'applied',
    'rejected',
    'applied',
  ]);
});

test('a timestamp over 5 minutes ahead is rejected as clock skew', async () => {
  const member = await server.signIn();
  const updatedAt = new Date(Date.now() + 6 * MINUTE_MS).toISOString();
  expect(await member.pushRecords('metrics', createRecord('metrics', { updatedAt }))).toMatchObject([
    { error: { code: 'clock_skew' } },
  ]);
});

test('an unknown entity is rejected', async () => {
  const member = await server.signIn();
  expect(await member.pushRecords('users', earlierWeight)).toMatchObject([{ error: { code: 'unknown_entity' } }]);
});

test('a child may precede its parent in a batch', async () => {
  const member = await server.signIn();
  const goal = createRecord('goals');
  const writes = [
    { entity: 'chapters', record: createRecord('chapters', { goalId: goal.id }) },
    { entity: 'goals', record: goal },
  ];
  expect(getStatuses((await member.request.post('/sync').send({ writes })).body.results)).toEqual([
    'applied',
    'applied',
  ]);
});

test('a meal at 23:30 in Los Angeles keeps its local date', async () => {
  const member = await server.signIn();
  await member.pushRecords(
    'food-entries',
    createRecord('food-entries', { loggedAt: '2026-01-14T23:30:00-08:00', localDate: '2026-01-14' }),
  );
  expect(await member.pullRecords('food-entries')).toMatchObject([
    { loggedAt: '2026-01-15T07:30:00.000Z', localDate: '2026-01-14' },
  ]);
});

test('quotes, backslashes and emoji are stored as text', async () => {
  const member = await server.signIn();
  const name = `Nana's "best" 50% \\ pie'); -- 🥧`;
  await member.pushRecords('food-entries', createRecord('food-entries', { name }));
  expect(await member.pullRecords('food-entries')).toMatchObject([{ name }]);
});

test('cursors name only the entities that have records', async () => {
  const member = await server.signIn();
  await member.pushRecords('metrics', ...createMetrics(2));
  expect((await member.request.post('/sync').send({ writes: [] })).body.cursors).toEqual({ metrics: 2 });
});

test('a reader that pages during four concurrent writers skips no record', async () => {
  const member = await server.signIn();
  let isWriting = true;
  const writers = Array.from({ length: 4 }, async () => {
    for (let batchIndex = 0; batchIndex < 10; batchIndex += 1) await member.pushRecords('metrics', ...createMetrics(5));
  });
  void Promise.allSettled(writers).then(() => (isWriting = false));

  const pulledIds = new Set();
  let cursor = 0;
  let isLastPull = false;
  while (!isLastPull) {
    isLastPull = !isWriting;
    const { body } = await member.request.get(`/metrics?since=${cursor}`);
    for (const record of body.records) pulledIds.add(record.id);
    cursor = body.cursor;
  }
  expect(pulledIds.size).toBe(200);
});

test('a page holds 1,000 records and reports more', async () => {
  const member = await server.signIn();
  for (const count of [500, 500, 1]) await member.pushRecords('metrics', ...createMetrics(count));
  expect((await member.request.get('/metrics?since=0')).body).toMatchObject({
    records: { length: 1000 },
    cursor: 1000,
    hasMore: true,
  });
});

test('deleting an invalid edit deletes the stored version', async () => {
  const member = await server.signIn();
  await member.pushRecords('metrics', earlierWeight);
  await member.pushRecords('metrics', { ...laterWeight, value: 9000, deletedAt: laterWeight.updatedAt });
  expect((await member.request.get('/metrics')).body.records).toMatchObject([
    { value: 80, deletedAt: '2026-01-01T09:00:00.000Z' },
  ]);
});

test('deleting an invalid edit loses to a later edit', async () => {
  const member = await server.signIn();
  await member.pushRecords('metrics', laterWeight);
  await member.pushRecords('metrics', { ...earlierWeight, value: 9000, deletedAt: earlierWeight.updatedAt });
  expect(await member.pullRecords('metrics')).toEqual([laterWeight]);
});

test('deleting a record whose parent was never stored is stale', async () => {
  const member = await server.signIn();
  const doseLog = createRecord('dose-logs', { intakeId: randomUUID(), deletedAt: '2026-01-01T09:00:00.000Z' });
  expect(getStatuses(await member.pushRecords('dose-logs', doseLog))).toEqual(['stale']);
});
