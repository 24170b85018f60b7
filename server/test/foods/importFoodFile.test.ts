import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { beforeEach, describe, expect, it } from 'vitest';

import { importFoodFile } from '../../src/foods/import/importFoodFile';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const member = await server.signIn();
const { pool, mediaDirectory: temporaryDirectory } = server.services;

beforeEach(() => pool.query(`DELETE FROM foods WHERE origin <> 'bundled'`));

function listNutrients(amountsById: Record<number, number>) {
  return Object.entries(amountsById).map(([id, amount]) => ({ nutrient: { id: Number(id) }, amount }));
}

const usdaRecord = {
  fdcId: 100,
  description: "BAKER'S OAT THINS",
  brandOwner: 'Dunmere Foods',
  gtinUpc: '042100005264',
  servingSize: 28,
  servingSizeUnit: 'GRM',
  householdServingFullText: '4 CRACKERS',
  foodNutrients: listNutrients({ 1008: 462, 1003: 10, 1005: 65, 1004: 18 }),
};
const nutriments = { 'energy-kcal_100g': 42, proteins_100g: 1, carbohydrates_100g: 6, fat_100g: 1.5 };
const product = { code: '0042100005264', product_name: 'Oat drink', brands: 'Zéphyrine, Dunmere', nutriments };

async function importFile(fileName: string, content: string | Buffer) {
  const filePath = path.join(temporaryDirectory, fileName);
  await writeFile(filePath, content);
  return importFoodFile(pool, filePath);
}

const importUsda = (...records: unknown[]) => importFile('foods.json', JSON.stringify({ BrandedFoods: records }));
const importProducts = (...records: unknown[]) =>
  importFile('foods.jsonl', records.map((record) => JSON.stringify(record)).join('\n'));
const getFood = async (route = 'barcode/042100005264') => (await member.request.get(`/foods/${route}`)).body;

describe('importing FoodData Central', () => {
  it('serves a branded food by its UPC-E code', async () => {
    await importUsda(usdaRecord);
    expect(await getFood('barcode/04252614')).toEqual({
      id: 'gtin-00042100005264',
      source: 'db',
      name: "Baker's Oat Thins",
      brand: 'Dunmere Foods',
      barcode: '00042100005264',
      kcalPer100g: 462,
      proteinPer100g: 10,
      carbPer100g: 65,
      fatPer100g: 18,
      portions: [
        { label: 'serving', grams: 28 },
        { label: 'cracker', grams: 7 },
      ],
      allergens: null,
      diet: null,
    });
  });

  it.each([
    ['Atwater energy', { 2047: 120, 1003: 10, 1005: 10, 1004: 4 }, 120],
    ['kilojoules', { 1062: 176, 1003: 1, 1005: 6, 1004: 1.5 }, 42.07],
    ['the macros', { 1003: 10, 1005: 10, 1004: 4 }, 116],
  ])('takes missing calories from %s', async (_, amountsById, expected) => {
    await importUsda({ ...usdaRecord, foodNutrients: listNutrients(amountsById) });
    expect((await getFood()).kcalPer100g).toBe(expected);
  });

  it.each([
    ['a survey food', { portionDescription: '2 cups', modifier: '10205' }],
    ['a Foundation food', { amount: 2, measureUnit: { name: 'cup' } }],
    ['an SR Legacy food', { amount: 2, modifier: 'cup, chopped', measureUnit: { name: 'undetermined' } }],
  ])('reads the portion of %s', async (_, portion) => {
    await importUsda({ ...usdaRecord, servingSize: null, foodPortions: [{ ...portion, gramWeight: 180 }] });
    expect((await getFood()).portions).toEqual([{ label: 'cup', grams: 90 }]);
  });

  it('ignores a serving that is not in grams or milliliters', async () => {
    await importUsda({ ...usdaRecord, servingSizeUnit: 'IU' });
    expect((await getFood()).portions).toEqual([]);
  });

  it('keeps a food whose barcode is invalid', async () => {
    await importUsda({ ...usdaRecord, gtinUpc: '12345' });
    expect(await getFood('fdc-100')).toMatchObject({ name: "Baker's Oat Thins", barcode: null });
  });

  it('keeps the newest record of a barcode', async () => {
    await importUsda({ ...usdaRecord, fdcId: 200, description: 'New recipe' }, usdaRecord);
    expect((await getFood()).name).toBe('New recipe');
  });

  it('changes nothing when repeated', async () => {
    const records = [usdaRecord, { ...usdaRecord, description: 'Same revision' }];
    await importUsda(...records);
    expect(await importUsda(...records)).toEqual({ recordCount: 2, changedCount: 0, skippedCounts: {} });
  });
});

describe('importing Open Food Facts', () => {
  it('reads a gzipped file', async () => {
    await importFile('foods.jsonl.gz', gzipSync(JSON.stringify(product)));
    expect(await getFood()).toMatchObject({ name: 'Oat drink', brand: 'Zéphyrine', kcalPer100g: 42 });
  });

  it('reads nutrients from the aggregated set', async () => {
    const nutrients = {
      'energy-kcal': { value: 40 },
      proteins: { value: 0 },
      carbohydrates: { value: 10 },
      fat: { value: 0 },
    };
    await importProducts({ ...product, nutriments: {}, nutrition: { aggregated_set: { per: '100ml', nutrients } } });
    expect(await getFood()).toMatchObject({ kcalPer100g: 40, carbPer100g: 10 });
  });

  it('counts traces as allergens', async () => {
    await importProducts({ ...product, allergens_tags: ['en:gluten'], traces_tags: ['en:nuts'] });
    expect((await getFood()).allergens).toEqual(['tree_nuts', 'gluten']);
  });

  it('stores a name with quotes, a backslash and control characters as text', async () => {
    await importProducts({ ...product, product_name: '"Oat",\0\n\\. drink' });
    expect((await getFood()).name).toBe('"Oat", \\. drink');
  });

  it('ignores a serving description that PostgreSQL cannot store', async () => {
    await importProducts({ ...product, serving_size: '1 gla\0ss', serving_quantity: '250' });
    expect((await getFood()).portions).toEqual([{ label: 'serving', grams: 250 }]);
  });

  it('does not replace a food from FoodData Central', async () => {
    await importUsda(usdaRecord);
    await importProducts(product);
    expect((await getFood()).name).toBe("Baker's Oat Thins");
  });

  it.each([
    ['no name', { product_name: ' ' }],
    ['missing nutrients', { nutriments: { 'energy-kcal_100g': 400, fat_100g: 10 } }],
    ['nutrients out of range', { nutriments: { ...nutriments, fat_100g: 510 } }],
    ['energy contradicts macros', { nutriments: { ...nutriments, 'energy-kcal_100g': 176 } }],
  ])('skips a product for the reason "%s"', async (reason, fields) => {
    expect(await importProducts({ ...product, ...fields })).toEqual({
      recordCount: 1,
      changedCount: 0,
      skippedCounts: { [reason]: 1 },
    });
  });

  it('continues after a line that is not JSON', async () => {
    const report = await importFile('foods.jsonl', `{"code":\r\n\r\n${JSON.stringify(product)}\r\n`);
    expect(report).toEqual({ recordCount: 2, changedCount: 1, skippedCounts: { 'unreadable record': 1 } });
  });
});

describe('importing an unusable file', () => {
  it.each([
    ['foods.json', JSON.stringify({ BrandedFoods: [usdaRecord, usdaRecord] }).slice(0, -20)],
    ['foods.jsonl.gz', gzipSync(`${JSON.stringify(product)}\n`.repeat(1000)).subarray(0, -20)],
  ])('stores nothing from a truncated %s', async (fileName, content) => {
    await expect(importFile(fileName, content)).rejects.toThrow('Cannot import');
    expect((await getFood()).status).toBe(404);
  });

  it('names the expected formats for another extension', async () => {
    await expect(importFile('foods.csv', '')).rejects.toThrow('expected a FoodData Central download (.json) or');
  });

  it('rejects JSON without foods', async () => {
    await expect(importFile('foods.json', '{"users": []}')).rejects.toThrow('holds no food records');
  });

  it('rejects a missing file', async () => {
    await expect(importFoodFile(pool, path.join(temporaryDirectory, 'missing.json'))).rejects.toThrow('no such file');
  });
});
