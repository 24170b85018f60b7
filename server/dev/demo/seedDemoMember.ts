import { randomUUID } from 'node:crypto';

import { groupItems } from '@core/collections/lists';
import { getLocalDate, getLocalInstant } from '@core/dates/localDate';
import { ENTITY_NAMES, type RecordChange } from '@core/records/entities';
import { ENTITY_SCHEMAS } from '@core/records/schemas/entitySchemas';
import type { Pool } from 'pg';

import { findOrCreateUser, findUserByEmail, type User } from '../../src/auth/users';
import { type Database, runInTransaction } from '../../src/db/pool';
import { upsertRecords } from '../../src/sync/upsertRecords';
import { createChatHistory } from './chat';
import { createDemoContext, type DemoContext } from './demoContext';
import { createFoodHistory } from './food';
import { createIntakeHistory } from './intakes';
import { createMealHistory } from './meals';
import { createMetricHistory } from './metrics';
import { createTrainingHistory } from './training';

const DEMO_EMAIL = 'demo@quotient.example';

function createHistory(context: DemoContext): RecordChange[] {
  const { profile, goal, chapters } = context;
  return [
    { entity: 'profiles', record: profile },
    { entity: 'goals', record: goal },
    ...chapters.map((chapter): RecordChange => ({
      entity: 'chapters',
      record: { ...chapter, id: randomUUID(), goalId: goal.id },
    })),
    ...createFoodHistory(context),
    ...createIntakeHistory(context),
    ...createMetricHistory(context),
    ...createTrainingHistory(context),
    ...createMealHistory(context),
    ...createChatHistory(context),
  ];
}

/** Stores 12 weeks of history, up to `now`, for an existing user. */
export async function insertDemoHistory(database: Database, userId: string, now: Date): Promise<void> {
  const changesByEntity = groupItems(createHistory(createDemoContext(userId, now)), (change) => change.entity);
  for (const entity of ENTITY_NAMES) {
    const changes = changesByEntity.get(entity) ?? [];
    const records = changes.map(({ record }) =>
      ENTITY_SCHEMAS[entity].parse({ ...record, updatedAt: now.toISOString() }),
    );
    await upsertRecords(database, userId, entity, records);
  }
}

/** Returns the demo member. One from an earlier day is replaced, so that its history always ends today. */
export function seedDemoMember(pool: Pool, now: Date): Promise<User> {
  return runInTransaction(pool, async (client) => {
    const startOfToday = getLocalInstant(getLocalDate(now), '00:00');
    await client.query('DELETE FROM users WHERE email = $1 AND created_at < $2', [DEMO_EMAIL, startOfToday]);
    const existingUser = await findUserByEmail(client, DEMO_EMAIL);
    if (existingUser) return existingUser;
    const user = await findOrCreateUser(client, DEMO_EMAIL);
    await insertDemoHistory(client, user.id, now);
    return user;
  });
}
