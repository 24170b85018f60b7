import { ENTITY_NAMES, type EntityName, type EntityRecord } from '@core/records/entities';
import { describe, expect, test } from 'vitest';

import { createRecord } from '../../../core/__tests__/support/createRecord';
import { ENTITY_REGISTRY } from '../../src/sync/registry';
import { upsertRecords } from '../../src/sync/upsertRecords';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

const REQUIRED_PARENTS: Partial<Record<EntityName, [field: string, parent: EntityName]>> = {
  chapters: ['goalId', 'goals'],
  'dose-logs': ['intakeId', 'intakes'],
  'set-logs': ['sessionId', 'workout-sessions'],
  proposals: ['messageId', 'chat-messages'],
};

/** Returns a valid unsaved record, after storing the parent that it requires. */
async function prepareRecord(userId: string, entity: EntityName): Promise<EntityRecord> {
  const [field, parent] = REQUIRED_PARENTS[entity] ?? [];
  return createRecord(entity, field && parent ? { [field]: (await storeRecord(userId, parent)).id } : {});
}

async function storeRecord(userId: string, entity: EntityName) {
  const record = await prepareRecord(userId, entity);
  await upsertRecords(server.services.pool, userId, entity, [record]);
  return record;
}

describe.each(ENTITY_NAMES)('%s', (entity) => {
  test('the owner reads a record as it was stored', async () => {
    const owner = await server.signIn();
    const record = await storeRecord(owner.id, entity);
    expect(await owner.pullRecords(entity)).toEqual([record]);
  });

  test('an anonymous caller cannot read', async () => {
    expect((await server.request.get(`/${entity}`)).status).toBe(401);
  });

  test('an anonymous caller cannot write', async () => {
    const response = await server.request.post('/sync').send({ writes: [{ entity, record: createRecord(entity) }] });
    expect(response.status).toBe(401);
  });

  test('another member cannot read', async () => {
    const [owner, otherMember] = [await server.signIn(), await server.signIn()];
    await storeRecord(owner.id, entity);
    expect(await otherMember.pullRecords(entity)).toEqual([]);
  });

  test('another member cannot overwrite', async () => {
    const [owner, otherMember] = [await server.signIn(), await server.signIn()];
    const record = await storeRecord(owner.id, entity);
    const laterTime = new Date(Date.now() + 1000).toISOString();
    const otherRecord = await prepareRecord(otherMember.id, entity);
    await otherMember.pushRecords(entity, {
      ...otherRecord,
      id: record.id,
      updatedAt: laterTime,
      deletedAt: laterTime,
    });
    expect(await owner.pullRecords(entity)).toEqual([record]);
  });
});

test.each(ENTITY_NAMES.filter((entity) => !ENTITY_REGISTRY[entity].isReadOnly))(
  'a replayed write to %s stores one row',
  async (entity) => {
    const member = await server.signIn();
    const record = await prepareRecord(member.id, entity);
    await member.pushRecords(entity, record);
    await member.pushRecords(entity, record);
    expect(await member.pullRecords(entity)).toEqual([record]);
  },
);

test.each(['chat-messages', 'proposals'] as const)('%s is read-only through /sync', async (entity) => {
  const member = await server.signIn();
  const results = await member.pushRecords(entity, await prepareRecord(member.id, entity));
  expect(results).toMatchObject([{ status: 'rejected', error: { code: 'read_only_entity' } }]);
});

const REFERENCES: [entity: EntityName, path: string, target: EntityName][] = [
  ['chapters', 'goalId', 'goals'],
  ['food-entries', 'foodItemId', 'food-items'],
  ['food-entries', 'foodItemId', 'recipes'],
  ['saved-meals', 'items.foodItemId', 'food-items'],
  ['recipes', 'ingredients.foodItemId', 'food-items'],
  ['meal-plan-entries', 'foodItemId', 'food-items'],
  ['meal-plan-entries', 'recipeId', 'recipes'],
  ['dose-logs', 'intakeId', 'intakes'],
  ['workout-plan-days', 'goalId', 'goals'],
  ['workout-plan-days', 'lighterOf', 'workout-plan-days'],
  ['workout-plan-days', 'items.exerciseId', 'exercises'],
  ['workout-sessions', 'planDayId', 'workout-plan-days'],
  ['workout-sessions', 'items.exerciseId', 'exercises'],
  ['set-logs', 'sessionId', 'workout-sessions'],
  ['set-logs', 'exerciseId', 'exercises'],
];

/** Sets a field, or for `list.field` that field of the list's first item. */
function setReference(record: Record<string, unknown>, path: string, id: string) {
  const [field = '', itemField] = path.split('.');
  return { ...record, [field]: itemField ? [{ ...(record[field] as object[])[0], [itemField]: id }] : id };
}

describe.each(REFERENCES)('%s.%s to %s', (entity, path, target) => {
  test("may name the member's own record", async () => {
    const member = await server.signIn();
    const { id } = await storeRecord(member.id, target);
    const results = await member.pushRecords(entity, setReference(await prepareRecord(member.id, entity), path, id));
    expect(results).toMatchObject([{ status: 'applied' }]);
  });

  test("may not name another member's record", async () => {
    const [owner, member] = [await server.signIn(), await server.signIn()];
    const { id } = await storeRecord(owner.id, target);
    const results = await member.pushRecords(entity, setReference(await prepareRecord(member.id, entity), path, id));
    expect(results).toMatchObject([{ status: 'rejected', error: { code: 'unknown_reference' } }]);
  });
});
