import { randomUUID } from 'node:crypto';

import { afterAll, expect, test } from 'vitest';

import { createRecord } from '../../../core/__tests__/support/createRecord';
import { TODAY } from '../support/chatMember';
import { startProductionServer } from '../support/productionServer';
import { startTestServer } from '../support/testServer';

const { databaseUrl, services } = await startTestServer();
const productionServer = await startProductionServer({
  DATABASE_URL: databaseUrl,
  MEDIA_DIRECTORY: services.mediaDirectory,
});
afterAll(() => productionServer.stopServer());

test('without a model, "set protein to 180 g" changes the target only after approval', async () => {
  const { request } = await productionServer.signUp();
  const getProteinG = async () => (await request.get('/goals')).body.records[0].proteinG;
  await request.post('/sync').send({ writes: [{ entity: 'goals', record: createRecord('goals') }] });

  const { body } = await request
    .post('/coach/chat')
    .send({ id: randomUUID(), text: 'set protein to 180 g', localDate: TODAY });
  expect(body.proposals).toMatchObject([{ action: 'set_targets', status: 'pending' }]);
  expect(await getProteinG()).toBe(150);
  await request.post(`/proposals/${body.proposals[0].id}/approve`).expect(200);
  expect(await getProteinG()).toBe(180);
});

test('without a model, "should I double my dose?" gets the refusal and no proposal', async () => {
  const { request } = await productionServer.signUp();
  const { body } = await request
    .post('/coach/chat')
    .send({ id: randomUUID(), text: 'should I double my dose?', localDate: TODAY });
  expect(body).toMatchObject({
    message: { text: expect.stringMatching(/can’t advise on doses.*health professional/) },
    proposals: [],
  });
});
