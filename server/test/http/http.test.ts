import { expect, test } from 'vitest';

import { getCoachModelEndpoint, readSettings } from '../../src/config';
import { createPool } from '../../src/db/pool';
import { startProductionServer } from '../support/productionServer';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const environment = { DATABASE_URL: server.databaseUrl, MEDIA_DIRECTORY: server.services.mediaDirectory };

test('/health is 200 while the database answers', async () => {
  expect((await server.request.get('/health')).status).toBe(200);
});

test('/health is 503 when the database is missing', async () => {
  server.services.pool = createPool(`${server.databaseUrl}_missing`);
  expect((await server.request.get('/health')).body.code).toBe('database_unavailable');
});

test('an unknown route gets a problem document', async () => {
  expect(await server.request.get('/unknown')).toMatchObject({
    type: 'application/problem+json',
    body: { status: 404, code: 'route_not_found' },
  });
});

test('malformed JSON gets a 400 problem', async () => {
  const response = await server.request.post('/auth/verify').type('json').send('{"email":');
  expect(response.body).toMatchObject({ status: 400, code: 'invalid_json' });
});

test('the request log holds the route and status, and no token or query', async () => {
  const member = await server.signIn();
  await member.request.get('/foods?q=banana');
  const { req, res } = JSON.parse(server.logLines.at(-1) ?? '');
  expect({ req, res }).toEqual({
    req: { id: expect.any(Number), method: 'GET' },
    res: { status: 200, route: '/foods' },
  });
});

test('the error log omits the message, which can quote member data', async () => {
  server.services.mailer = { sendMail: (mail) => Promise.reject(new Error(`Recipient ${mail.to} was refused`)) };
  await server.request.post('/auth/request-code').send({ email: 'private@example.com', intent: 'sign_up' }).expect(503);
  expect(server.logLines.join()).not.toContain('private@example.com');
});

test('each missing setting is named', () => {
  expect(() => readSettings(environment)).toThrow('SMTP_URL must be an smtp:// or smtps:// URL; MAIL_FROM is required');
});

test('a model URL requires a model name', () => {
  const settings = readSettings({
    ...environment,
    SMTP_URL: 'smtp://localhost',
    MAIL_FROM: 'a@example.com',
    COACH_MODEL_URL: 'http://localhost/v1',
  });
  expect(() => getCoachModelEndpoint(settings)).toThrow('COACH_MODEL_NAME is required');
});

test('the production entry signs a member up over SMTP', async ({ onTestFinished }) => {
  const productionServer = await startProductionServer(environment);
  onTestFinished(() => productionServer.stopServer());
  expect((await productionServer.signUp('new@example.com')).user.email).toBe('new@example.com');
});

test('the production entry exits cleanly on SIGTERM', async () => {
  const productionServer = await startProductionServer(environment);
  await productionServer.request.get('/health');
  expect(await productionServer.stopServer()).toBe(0);
});
