import { describe, expect, it } from 'vitest';

import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const member = await server.signIn();

async function searchNames(q: string) {
  const response = await member.request.get('/foods').query({ q }).expect(200);
  return response.body.foods.map((food: { name: string }) => food.name);
}

describe('GET /foods', () => {
  it.each([
    ['milk', 'Milk, whole'],
    ['eggs', 'Egg'],
    ['peach', 'Peach'],
    ['chiken brest', 'Chicken breast, cooked'],
    ['courgette', 'Zucchini'],
  ])('puts the plain food first for "%s"', async (query, expected) => {
    expect((await searchNames(query))[0]).toBe(expected);
  });

  it('finds a USDA food that is not common', async () => {
    expect(await searchNames('abiyuch')).toEqual(['Abiyuch, raw']);
  });

  it('returns at most 30 foods', async () => {
    expect(await searchNames('beef')).toHaveLength(30);
  });

  it.each(['', '\0', "'); DROP TABLE foods; --", 'zzzz:* & !(', '%_\\', '寿司'])(
    'finds nothing for %j',
    async (query) => {
      expect(await searchNames(query)).toEqual([]);
    },
  );

  it('rejects a query of over 200 characters', async () => {
    const response = await member.request.get('/foods').query({ q: 'a'.repeat(201) });
    expect(response.body).toMatchObject({ status: 400, detail: expect.stringContaining('200') });
  });
});

describe('GET /foods/common', () => {
  it('lists the common foods with their labels', async () => {
    const response = await member.request.get('/foods/common').expect(200);
    expect(response.body.foods.find((food: { id: string }) => food.id === 'usda-11959')).toMatchObject({
      name: 'Arugula',
      aliases: ['rocket', 'rucola'],
      rank: 3,
      aisle: 'produce',
    });
  });

  it('omits the list when the version is current', async () => {
    const { version } = (await member.request.get('/foods/common')).body;
    expect((await member.request.get('/foods/common').query({ version })).body).toEqual({ version, foods: null });
  });
});

describe('GET /foods/{id}', () => {
  it('returns the USDA nutrients of a food', async () => {
    expect((await member.request.get('/foods/usda-01123')).body).toMatchObject({
      name: 'Egg',
      source: 'db',
      kcalPer100g: 143,
      proteinPer100g: 12.56,
      carbPer100g: 0.72,
      fatPer100g: 9.51,
    });
  });
});

describe('food routes', () => {
  it.each(['/foods/usda-00000', '/foods/barcode/031146262571', '/foods/barcode/abc'])(
    'answer 404 for %s',
    async (path) => {
      expect((await member.request.get(path)).body).toMatchObject({ status: 404, code: 'food_not_found' });
    },
  );

  it.each(['/foods?q=egg', '/foods/common', '/foods/usda-01123', '/foods/barcode/031146262571'])(
    'refuse an anonymous caller at %s',
    async (path) => {
      expect((await server.request.get(path)).status).toBe(401);
    },
  );
});
