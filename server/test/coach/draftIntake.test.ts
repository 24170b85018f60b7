import sharp from 'sharp';
import { expect, test } from 'vitest';

import { createRecord } from '../../../core/__tests__/support/createRecord';
import { fakeCoachModel } from '../../dev/fakeCoachModel';
import type { ExtractedIntake } from '../../src/coach/intake/tasks';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const member = await server.signIn();
const photo = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'white' } })
  .jpeg()
  .toBuffer();

const FISH_OIL_LABEL: ExtractedIntake = {
  labelText: 'Fish Oil\n1,200 mg\nTake 2 softgels twice daily.\n120 softgels',
  name: 'Fish Oil',
  kind: 'supplement',
  strength: '1,200 mg',
  quantityPerDose: '2 softgels',
  frequency: 'twice daily',
  packageSize: '120 softgels',
  isProteinProduct: false,
};

const requestDraft = (body: object) =>
  member.request.post('/coach/draft-intake').send({ localDate: '2026-02-02', ...body });

async function uploadPhoto(owner = member) {
  return (await owner.request.post('/media').attach('file', photo, 'label.jpg').expect(201)).body.id;
}

function setModelReply(overrides: Partial<ExtractedIntake>) {
  server.services.coachModel = { ...fakeCoachModel, extractIntake: async () => ({ ...FISH_OIL_LABEL, ...overrides }) };
}

async function draftFromLabel(overrides: Partial<ExtractedIntake> = {}) {
  setModelReply(overrides);
  return (await requestDraft({ mediaIds: [await uploadPhoto()] })).body;
}

test('a plain sentence is drafted without a model', async () => {
  server.services.coachModel = null;
  const { body } = await requestDraft({ text: 'add vitamin D, 1000 IU daily' }).expect(200);
  expect(body.draft).toMatchObject({ name: 'Vitamin D', doseText: '1000 IU', everyNDays: 1 });
});

test('a label gives its own wording, and its package in doses', async () => {
  expect((await draftFromLabel()).draft).toMatchObject({
    name: 'Fish Oil',
    doseText: '1,200 mg, 2 softgels',
    dosesPerDay: 2,
    stockCount: 60,
  });
});

test.each(['1000 mg', '200 mg', '1,200 mcg'])(
  'the strength "%s", which the label does not state, is dropped',
  async (strength) => {
    expect((await draftFromLabel({ strength, quantityPerDose: null })).draft.doseText).toBeNull();
  },
);

test('a frequency that the label does not state is dropped', async () => {
  expect((await draftFromLabel({ frequency: 'once a week' })).draft.everyNDays).toBeNull();
});

test('the model cannot add an amount to a sentence', async () => {
  setModelReply({});
  const { body } = await requestDraft({ text: 'my doctor put me on fish oil' });
  expect(body.draft).toMatchObject({ name: 'Fish Oil', doseText: null });
});

test('a protein label is sent to food logging even if the model does not flag it', async () => {
  expect((await draftFromLabel({ labelText: 'Whey Isolate', name: 'Whey Isolate' })).isProteinProduct).toBe(true);
});

test('a photo without a product is refused', async () => {
  expect(await draftFromLabel({ labelText: null, name: null })).toMatchObject({
    status: 422,
    code: 'intake_not_found',
  });
});

test("another member's photo is not found", async () => {
  await requestDraft({ mediaIds: [await uploadPhoto(await server.signIn())] }).expect(404);
});

test('a request with neither text nor photos is invalid', async () => {
  await requestDraft({ text: ' ' }).expect(400);
});

test('a draft writes no intake', async () => {
  await draftFromLabel();
  expect(await member.pullRecords('intakes')).toEqual([]);
});

test('sync rejects a protein product as an intake', async () => {
  const [result] = await member.pushRecords('intakes', { ...createRecord('intakes'), name: 'Whey protein' });
  expect(result.status).toBe('rejected');
});
