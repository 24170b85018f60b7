import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { EntityName } from '@core/records/entities';
import supertest from 'supertest';
import { afterAll, beforeEach, inject } from 'vitest';

import { createDatabase, dropDatabase, replaceDatabaseName } from '../../dev/databases';
import { fakeCoachModel } from '../../dev/fakeCoachModel';
import { createFakeMailer } from '../../dev/fakeMailer';
import { createSession } from '../../src/auth/sessions';
import { findOrCreateUser } from '../../src/auth/users';
import { createApp } from '../../src/createApp';
import { createPool } from '../../src/db/pool';
import { createLogger } from '../../src/logger';
import type { Services } from '../../src/services';
import { createFakePageFetcher } from '../fakes/fakePageFetcher';
import { createFakeTranscriber } from '../fakes/fakeTranscriber';

/**
 * Starts the production app on a fresh database for one test file.
 * A test may assign to `services`; the defaults, the clock and the rate limits are reset before each test.
 */
export async function startTestServer() {
  const templateUrl = inject('templateDatabaseUrl');
  const databaseUrl = replaceDatabaseName(templateUrl, `quotient_test_${randomUUID()}`);
  await createDatabase(databaseUrl, templateUrl);

  let clockOffsetMs = 0;
  const logLines: string[] = [];
  const mailer = createFakeMailer();
  const defaultServices: Services = {
    pool: createPool(databaseUrl),
    logger: createLogger('info', { write: (line) => logLines.push(line) }),
    mailer,
    coachModel: fakeCoachModel,
    transcriber: createFakeTranscriber(),
    pageFetcher: createFakePageFetcher(),
    mediaDirectory: await mkdtemp(path.join(tmpdir(), 'quotient-media-')),
    getNow: () => new Date(Date.now() + clockOffsetMs),
  };
  const services = { ...defaultServices };
  const httpServer = createApp(services).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');

  beforeEach(async () => {
    clockOffsetMs = 0;
    logLines.length = 0;
    Object.assign(services, defaultServices);
    await services.pool.query('DELETE FROM rate_limits');
  });
  afterAll(async () => {
    httpServer.close();
    await defaultServices.pool.end();
    await dropDatabase(databaseUrl);
    await rm(defaultServices.mediaDirectory, { recursive: true, force: true });
  });

  /** Opens a session for `email`, and creates that member if needed. */
  async function signIn(email = `${randomUUID()}@example.com`) {
    const user = await findOrCreateUser(services.pool, email);
    const tokens = await createSession(services, user.id);
    const request = supertest.agent(httpServer).auth(tokens.accessToken, { type: 'bearer' });
    return {
      ...user,
      ...tokens,
      request,
      /** Sends `records` through /sync and returns the results. */
      async pushRecords(entity: string, ...records: unknown[]) {
        const writes = records.map((record) => ({ entity, record }));
        return (await request.post('/sync').send({ writes }).expect(200)).body.results;
      },
      /** Returns the first page of records, deleted ones included. */
      async pullRecords(entity: EntityName) {
        return (await request.get(`/${entity}`).expect(200)).body.records;
      },
    };
  }

  return {
    services,
    databaseUrl,
    mailer,
    logLines,
    signIn,
    /** Sends requests without a token. */
    request: supertest(httpServer),
    advanceClock(durationMs: number) {
      clockOffsetMs += durationMs;
    },
  };
}
