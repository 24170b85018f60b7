import sharp from 'sharp';
import { describe, expect, test } from 'vitest';

import { createRecord } from '../../../core/__tests__/support/createRecord';
import { fakeCoachModel } from '../../dev/fakeCoachModel';
import type { ExtractedDish } from '../../src/coach/meals/tasks';
import type { CoachModel } from '../../src/coach/model/coachModel';
import { createFakePageFetcher } from '../fakes/fakePageFetcher';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const member = await server.signIn();
const photo = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'white' } })
  .jpeg()
  .toBuffer();
const mediaIds = [(await member.request.post('/media').attach('file', photo, 'photo.jpg').expect(201)).body.id];

const DISH: ExtractedDish = {
  menuName: 'House special',
  name: 'Khachapuri',
  ingredients: [],
  grams: 200,
  isAmountGuessed: true,
  kcalPer100g: 250,
  proteinPer100g: 10,
  carbPer100g: 30,
  fatPer100g: 10,
  allergens: [],
  diet: 'vegan',
};

function stubModel(methods: Partial<CoachModel>) {
  server.services.coachModel = { ...fakeCoachModel, ...methods };
}

async function scanMenu(...overrides: Partial<ExtractedDish>[]) {
  stubModel({ extractMenu: async () => ({ dishes: overrides.map((override) => ({ ...DISH, ...override })) }) });
  return (await member.request.post('/coach/menu').send({ mediaIds })).body;
}

/** The test server's fetcher is a fake that holds these pages in memory. */
const importPage = (pageName: string) =>
  member.request.post('/recipes/import').send({ url: `https://recipes.invalid/${pageName}` });

describe('POST /recipes/import', () => {
  test('matches the lines of a structured page without a model', async () => {
    server.services.coachModel = null;
    expect((await importPage('pasta').expect(200)).body.ingredients).toMatchObject([
      { text: '2½ tbsp olive oil', name: 'Olive oil', grams: 33.75 },
      { text: '1 (14 oz) can tomatoes', name: 'Canned tomatoes', grams: expect.closeTo(397, 0) },
      { text: '2–3 cloves garlic', name: 'Garlic', grams: 7.5 },
      { text: '180 g spaghetti', name: 'Pasta, dry', grams: 180 },
      { text: '1 tsp zhoug', foodItemId: null, kcal: null },
    ]);
  });

  test('has the model read a page without structured data', async () => {
    const { body } = await importPage('pancakes').expect(200);
    expect(body).toMatchObject({
      servings: 1,
      ingredients: [
        { name: 'Egg', grams: 100 },
        { name: 'Banana', grams: 118 },
      ],
    });
  });

  test('reads that page by its headings without a model', async () => {
    server.services.coachModel = null;
    expect((await importPage('pancakes').expect(200)).body).toMatchObject({
      name: 'Two-ingredient pancakes',
      servings: 1,
      ingredients: [{ name: 'Egg' }, { name: 'Banana' }],
    });
  });

  test('reports a page without a recipe', async () => {
    expect((await importPage('about').expect(422)).body.code).toBe('recipe_not_found');
  });

  test('rejects a page that is nested too deeply to parse', async () => {
    server.services.pageFetcher = createFakePageFetcher({
      'https://recipes.invalid/nested': '<div>'.repeat(1_000_000),
    });
    expect((await importPage('nested').expect(422)).body.code).toBe('page_too_large');
  });

  test('rejects text that is not a web URL', async () => {
    const { body } = await member.request.post('/recipes/import').send({ url: 'tomato pasta' }).expect(400);
    expect(body.detail).toBe('url: URL must start with http:// or https://');
  });
});

describe('POST /coach/menu', () => {
  test('estimates an unknown dish under its printed name', async () => {
    expect((await scanMenu({})).dishes).toMatchObject([
      { name: 'House special', grams: 200, kcal: 500, isEstimate: true },
    ]);
  });

  test("takes a known dish's nutrients from the table", async () => {
    expect((await scanMenu({ name: 'Boiled egg' })).dishes).toMatchObject([{ kcal: 310, allergens: ['egg'] }]);
  });

  test('does not count a whole plate as the one food that its name mentions', async () => {
    expect((await scanMenu({ name: 'Souvlaki plate' })).dishes).toMatchObject([{ kcal: 500 }]);
  });

  test('adds the allergens and diet that the model missed', async () => {
    const { dishes } = await scanMenu({ menuName: 'King prawn special', ingredients: ['tahini'] });
    expect(dishes).toMatchObject([{ allergens: ['shellfish', 'sesame'], diet: 'pescatarian' }]);
  });

  test('drops an implausible estimate and keeps its allergens', async () => {
    expect((await scanMenu({ kcalPer100g: 1200, allergens: ['milk'] })).dishes).toMatchObject([
      { kcal: null, allergens: ['milk'] },
    ]);
  });

  test('lists a dish on two photos once', async () => {
    expect((await scanMenu({}, { menuName: 'HOUSE SPECIAL' })).dishes).toHaveLength(1);
  });

  test('reports a photo without a menu', async () => {
    expect(await scanMenu()).toMatchObject({ status: 422, code: 'menu_not_found' });
  });

  test("refuses another member's photo", async () => {
    const { body } = await (await server.signIn()).request.post('/coach/menu').send({ mediaIds });
    expect(body.code).toBe('media_not_found');
  });
});

describe('fridge routes', () => {
  test('each seen food is listed once', async () => {
    stubModel({ extractFridgeItems: async () => ({ items: ['eggs', 'Eggs', 'kale'] }) });
    expect((await member.request.post('/coach/fridge-items').send({ mediaIds })).body).toEqual({
      items: ['Eggs', 'Kale'],
    });
  });

  test('a photo without food is reported', async () => {
    stubModel({ extractFridgeItems: async () => ({ items: [] }) });
    expect((await member.request.post('/coach/fridge-items').send({ mediaIds })).body.code).toBe('no_food_found');
  });

  test('a suggestion is kept only when the table has every ingredient', async () => {
    const omelet = { name: 'Omelet', servings: 1, ingredientLines: ['100 g eggs'], steps: [] };
    stubModel({
      suggestRecipes: async () => ({ recipes: [omelet, { ...omelet, ingredientLines: ['100 g eggs', '10 g zhoug'] }] }),
    });
    const { body } = await member.request.post('/coach/fridge-recipes').send({ items: ['Eggs'] });
    expect(body.recipes).toMatchObject([
      { ingredients: [{ foodItemId: 'usda-01123', kcal: 143, allergens: ['egg'] }] },
    ]);
  });
});

test('a stored recipe is matched in a typed meal', async () => {
  const recipe = createRecord('recipes', { name: 'Campfire mash', servings: 1 });
  await member.pushRecords('recipes', recipe);
  const { body } = await member.request
    .post('/coach/draft-food')
    .send({ text: '2 servings campfire mash', localDate: '2027-01-14' });
  expect(body.items).toMatchObject([{ foodItemId: recipe.id, kcal: expect.closeTo(210) }]);
});
