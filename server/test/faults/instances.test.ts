import { randomUUID } from 'node:crypto';

import { getLocalDate } from '@core/dates/localDate';
import sharp from 'sharp';
import supertest from 'supertest';
import { afterAll, expect, test } from 'vitest';

import { startProductionServer } from '../support/productionServer';
import { startTestServer } from '../support/testServer';
import { startWriteLoad } from '../support/writeLoad';

const server = await startTestServer();
const environment = { DATABASE_URL: server.databaseUrl, MEDIA_DIRECTORY: server.services.mediaDirectory };
const [firstInstance, secondInstance] = await Promise.all([
  startProductionServer(environment),
  startProductionServer(environment),
]);
afterAll(() => Promise.all([firstInstance.stopServer(), secondInstance.stopServer()]));

async function signUpOnFirstInstance() {
  const { request, accessToken } = await firstInstance.signUp();
  return { first: request, second: supertest.agent(secondInstance.url).auth(accessToken, { type: 'bearer' }) };
}

test('a session from one instance works on the other', async () => {
  const { second } = await signUpOnFirstInstance();
  expect((await second.get('/goals')).status).toBe(200);
});

test('a sign-out on one instance holds on the other', async () => {
  const { first, second } = await signUpOnFirstInstance();
  await second.post('/auth/sign-out');
  expect((await first.get('/goals')).status).toBe(401);
});

test('the instances share rate limits', async () => {
  const instances = [firstInstance, secondInstance, firstInstance, secondInstance, firstInstance, secondInstance];
  const responses = await Promise.all(
    instances.map(({ request }) =>
      request.post('/auth/request-code').send({ email: 'limit@example.com', intent: 'sign_up' }),
    ),
  );
  expect(responses.map((response) => response.status).sort()).toEqual([202, 202, 202, 202, 202, 429]);
});

test('a photo uploaded to one instance is served by the other', async () => {
  const { first, second } = await signUpOnFirstInstance();
  const photo = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
    .jpeg()
    .toBuffer();
  const { body } = await first.post('/media').attach('file', photo, 'photo.jpg');
  expect((await second.get(body.url)).type).toBe('image/jpeg');
});

test('a proposal approved on both instances at once is written once', async () => {
  const { first, second } = await signUpOnFirstInstance();
  const { body } = await first
    .post('/coach/chat')
    .send({ id: randomUUID(), text: 'drank 500 ml', localDate: getLocalDate(new Date()) });
  await Promise.all(
    [first, second, first, second].map((request) => request.post(`/proposals/${body.proposals[0].id}/approve`)),
  );
  expect((await second.get('/metrics')).body.records).toMatchObject([{ type: 'water_ml', value: 500 }]);
});

test('killing an instance during writes loses no acknowledged write', async () => {
  const instance = await startProductionServer(environment);
  const load = startWriteLoad(instance.url, (await instance.signUp()).accessToken);
  await load.waitForAcknowledgments(200);
  await instance.stopServer('SIGKILL');
  expect(await load.stopAndCountLosses(server.services.pool)).toMatchObject({ lostCount: 0, partialBatchCount: 0 });
});
