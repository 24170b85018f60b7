// The API of one end-to-end worker: the dev app with control routes, on a temporary database and a free port.
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { z } from 'zod';

import { createDevApp } from '../../dev/createDevApp';
import { createDatabaseIfMissing, dropDatabase, replaceDatabaseName } from '../../dev/databases';
import { insertDemoHistory } from '../../dev/demo/seedDemoMember';
import { fakeCoachModel } from '../../dev/fakeCoachModel';
import { createFakeMailer, type FakeMailer } from '../../dev/fakeMailer';
import { sessionSchema } from '../../src/auth/routes';
import { createSession } from '../../src/auth/sessions';
import { findOrCreateUser } from '../../src/auth/users';
import { readDatabaseUrl } from '../../src/config';
import { migrateDatabase } from '../../src/db/migrateDatabase';
import { createPool } from '../../src/db/pool';
import { definePublicRoute } from '../../src/http/route';
import { createLogger } from '../../src/logger';
import type { Services } from '../../src/services';
import { startServer } from '../../src/startServer';
import { createFakePageFetcher } from '../fakes/fakePageFetcher';
import { createFakeTranscriber } from '../fakes/fakeTranscriber';

const databaseUrl = replaceDatabaseName(readDatabaseUrl(process.env), `quotient_e2e_${randomUUID()}`);
await createDatabaseIfMissing(databaseUrl);
await migrateDatabase(databaseUrl);

const services: Services & { mailer: FakeMailer } = {
  pool: createPool(databaseUrl),
  logger: createLogger('error', process.stderr),
  mailer: createFakeMailer(),
  coachModel: fakeCoachModel,
  transcriber: createFakeTranscriber(),
  pageFetcher: createFakePageFetcher(),
  mediaDirectory: await mkdtemp(path.join(tmpdir(), 'quotient-media-')),
  getNow: () => new Date(),
};

const controlRoutes = [
  definePublicRoute({
    method: 'post',
    path: '/test/sessions',
    summary: 'Open a session, and create its member if needed',
    body: z.object({ email: z.string(), hasDemoHistory: z.boolean().default(false) }),
    response: sessionSchema,
    async handle({ body }) {
      const user = await findOrCreateUser(services.pool, body.email);
      if (body.hasDemoHistory) await insertDemoHistory(services.pool, user.id, services.getNow());
      return { ...(await createSession(services, user.id)), user };
    },
  }),
  definePublicRoute({
    method: 'post',
    path: '/test/services',
    summary: 'Configure the clock and the fakes; an omitted field returns to its default',
    body: z.object({
      clockOffsetMs: z.number().default(0),
      hasModel: z.boolean().default(true),
      transcript: z.string().optional(),
    }),
    status: 204,
    async handle({ body }) {
      services.getNow = () => new Date(Date.now() + body.clockOffsetMs);
      services.coachModel = body.hasModel ? fakeCoachModel : null;
      services.transcriber = createFakeTranscriber(body.transcript);
    },
  }),
];

process.once('beforeExit', async () => {
  await dropDatabase(databaseUrl);
  await rm(services.mediaDirectory, { recursive: true, force: true });
});
// The parent holds standard input open, so this process also stops when the parent is killed.
process.stdin.resume().once('end', () => process.emit('SIGTERM'));

const port = await startServer(createDevApp(services, controlRoutes), services, '127.0.0.1', 0);
console.log(`http://127.0.0.1:${port}`);
