import sharp from 'sharp';
import { describe, expect, test, vi } from 'vitest';

import { createRecord } from '../../../core/__tests__/support/createRecord';
import { fakeCoachModel } from '../../dev/fakeCoachModel';
import type { ExtractedFood } from '../../src/coach/food/tasks';
import type { CoachModel } from '../../src/coach/model/coachModel';
import { ModelError } from '../../src/coach/model/modelError';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const member = await server.signIn();

const ESTIMATE: ExtractedFood = {
  name: 'Khachapuri',
  grams: 250,
  isAmountGuessed: true,
  kcalPer100g: 280,
  proteinPer100g: 10,
  carbPer100g: 28,
  fatPer100g: 14,
  allergens: ['milk'],
  diet: 'vegetarian',
};
const UNMATCHED_ITEM = {
  name: 'Khachapuri',
  foodItemId: null,
  grams: null,
  kcal: null,
  proteinG: null,
  carbG: null,
  fatG: null,
  isEstimate: false,
};

function stubMealItems(...overrides: Partial<ExtractedFood & { phraseIndex: number }>[]) {
  const items = overrides.map((override) => ({ ...ESTIMATE, phraseIndex: 0, ...override }));
  const extractMealItems = vi.fn<CoachModel['extractMealItems']>().mockResolvedValue({ items });
  server.services.coachModel = { ...fakeCoachModel, extractMealItems };
  return extractMealItems;
}

function postDraft(body: object, { request } = member) {
  return request.post('/coach/draft-food').send({ localDate: '2027-01-14', ...body });
}

async function draftItems(text: string, caller = member) {
  return (await postDraft({ text }, caller).expect(200)).body.items;
}

async function uploadPhoto({ request } = member): Promise<string> {
  const photo = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'white' } })
    .jpeg()
    .toBuffer();
  return (await request.post('/media').attach('file', photo, 'meal.jpg').expect(201)).body.id;
}

describe('POST /coach/draft-food with text', () => {
  test("returns the table's nutrients without calling the model", async () => {
    const extractMealItems = stubMealItems();
    expect(await draftItems('2 eggs')).toMatchObject([
      {
        name: 'Egg',
        foodItemId: 'usda-01123',
        grams: 100,
        kcal: 143,
        proteinG: 12.56,
        carbG: 0.72,
        fatG: 9.51,
        isEstimate: false,
      },
    ]);
    expect(extractMealItems).not.toHaveBeenCalled();
  });

  test('asks the model only about unmatched phrases', async () => {
    const extractMealItems = stubMealItems({});
    await draftItems('2 eggs, half a khachapuri and a banana');
    expect(extractMealItems.mock.calls).toEqual([
      [{ phrases: [expect.stringContaining('khachapuri')], caption: null }],
    ]);
  });

  test('marks an estimate and keeps its position', async () => {
    stubMealItems({});
    expect(await draftItems('2 eggs, khachapuri and a banana')).toMatchObject([
      { name: 'Egg' },
      { name: 'Khachapuri', foodItemId: null, grams: 250, kcal: 700, isEstimate: true },
      { name: 'Banana' },
    ]);
  });

  test("uses the table's nutrients for a food that the model names", async () => {
    stubMealItems({ name: 'Banana', grams: 100, kcalPer100g: 500 });
    expect(await draftItems('ndizi')).toMatchObject([{ foodItemId: 'usda-09040', kcal: 89, isEstimate: false }]);
  });

  test("prefers a stated weight to the model's", async () => {
    stubMealItems({});
    expect(await draftItems('100 g khachapuri')).toMatchObject([{ grams: 100, kcal: 280, isAmountGuessed: false }]);
  });

  test.each([
    { kcalPer100g: 901 },
    { fatPer100g: -1 },
    { proteinPer100g: 90 },
    { grams: 0 },
    { grams: 5001 },
    { phraseIndex: 7 },
  ])('leaves an item unmatched when the estimate has %j', async (override) => {
    stubMealItems(override);
    expect(await draftItems('khachapuri')).toMatchObject([UNMATCHED_ITEM]);
  });

  test('returns what it resolved when no model is configured', async () => {
    server.services.coachModel = null;
    expect(await draftItems('2 eggs and khachapuri')).toMatchObject([{ kcal: 143 }, UNMATCHED_ITEM]);
  });

  test('returns what it resolved, and the cause, when the model fails', async () => {
    stubMealItems().mockRejectedValue(new ModelError('timeout', 'No response'));
    const { body } = await postDraft({ text: '2 eggs and khachapuri' }).expect(200);
    expect(body).toMatchObject({ items: [{ kcal: 143 }, UNMATCHED_ITEM], modelErrorCode: 'model_timeout' });
  });

  test('returns the day and meal that the text names', async () => {
    const { body } = await postDraft({ text: "Yesterday's dinner was 2 eggs" }).expect(200);
    expect(body).toMatchObject({ localDate: '2027-01-13', meal: 'dinner' });
  });

  test('reads "1,250" by the locale', async () => {
    const { body } = await postDraft({ text: '1,250 kg banana', locale: 'de-DE' }).expect(200);
    expect(body.items).toMatchObject([{ grams: 1250 }]);
  });

  test("matches a member's own food for that member only", async () => {
    server.services.coachModel = null;
    const owner = await server.signIn();
    const foodItem = createRecord('food-items', { name: 'Khachapuri' });
    await owner.pushRecords('food-items', foodItem);
    expect(await draftItems('khachapuri', owner)).toMatchObject([{ foodItemId: foodItem.id }]);
    expect(await draftItems('khachapuri')).toMatchObject([UNMATCHED_ITEM]);
  });

  test('stores no entry', async () => {
    await draftItems('2 eggs');
    expect(await member.pullRecords('food-entries')).toEqual([]);
  });

  test.each([
    ['no input', {}],
    ['blank text', { text: '  ' }],
    ['text over 4,000 characters', { text: 'a'.repeat(4001) }],
    ['a malformed locale', { text: '1,250 g rice', locale: 'en_US!' }],
    ['an impossible date', { text: 'rice', localDate: '2027-02-30' }],
  ])('rejects %s', async (_description, body) => {
    await postDraft(body).expect(400);
  });
});

describe('POST /coach/draft-food with images', () => {
  test('sends all frames and the caption in one model call', async () => {
    const extractMealItems = stubMealItems({});
    await postDraft({ text: 'I ate half', mediaIds: [await uploadPhoto(), await uploadPhoto()] }).expect(200);
    expect(extractMealItems.mock.calls).toEqual([
      [{ images: [expect.any(Buffer), expect.any(Buffer)], phrases: [], caption: 'I ate half' }],
    ]);
  });

  test('reports a photo without food', async () => {
    stubMealItems();
    expect((await postDraft({ mediaIds: [await uploadPhoto()] }).expect(422)).body.code).toBe('no_food_found');
  });

  test('answers 503 without a model', async () => {
    server.services.coachModel = null;
    await postDraft({ mediaIds: [await uploadPhoto()] }).expect(503);
  });

  test("does not read another member's photo", async () => {
    await postDraft({ mediaIds: [await uploadPhoto(await server.signIn())] }).expect(404);
  });
});

describe('POST /coach/nutrition-label', () => {
  async function postLabel() {
    const mediaIds = [await uploadPhoto()];
    return member.request.post('/coach/nutrition-label').send({ mediaIds });
  }

  test('returns the printed values', async () => {
    expect((await postLabel()).body).toMatchObject({
      basis: 'serving',
      servingGrams: 40,
      energy: 170,
      energyUnit: 'kcal',
    });
  });

  test('reports a photo without a label', async () => {
    const label = await fakeCoachModel.extractNutritionLabel({});
    server.services.coachModel = { ...fakeCoachModel, extractNutritionLabel: async () => ({ ...label, energy: null }) };
    expect((await postLabel()).body).toMatchObject({ status: 422, code: 'label_not_found' });
  });
});
