import { createFoodIndex } from '@core/nutrition/matching/foodIndex';
import { parseMealText } from '@core/nutrition/matching/parseMealText';
import { describe, expect, it } from 'vitest';

import { buildBundledFoods } from '../../src/foods/bundled/buildBundledFoods';
import { readDataFiles } from '../../src/foods/bundled/dataFiles';
import { loadBundledFoods } from '../../src/foods/loadBundledFoods';
import { findFoodsByIds } from '../../src/foods/queries';
import { startTestServer } from '../support/testServer';

const { pool } = (await startTestServer()).services;
const files = await readDataFiles();
const foods = buildBundledFoods(files);
const commonFoods = foods.filter((food) => food.rank !== undefined);
const index = createFoodIndex(foods);

function buildDish(gramsByIngredient: Record<string, number>, yieldGrams = 100) {
  const ingredients = Object.entries(gramsByIngredient).map(([label, grams]) => ({ label, grams }));
  const row = { name: 'Test', slug: 'test', aliases: [], rank: 1, aisle: 'prepared' as const, portions: [] };
  return buildBundledFoods({ ...files, dishRows: [{ ...row, yield_g: yieldGrams, ingredients }] }).at(-1);
}

describe('bundled data', () => {
  it('holds all of SR28', () => {
    expect(foods.filter((food) => food.id.startsWith('usda-'))).toHaveLength(8789);
  });

  it('gives every common food a portion', () => {
    expect(commonFoods.filter((food) => food.portions.length === 0)).toEqual([]);
  });

  it('resolves the typed name of every common food to that food alone', () => {
    const misreadNames = commonFoods
      .map(({ name }) => [
        name,
        parseMealText(index, `100 g ${name}`)
          .items.map(({ food }) => food?.name)
          .join(' + '),
      ])
      .filter(([name, resolvedNames]) => name !== resolvedNames);
    expect(misreadNames).toEqual([]);
  });
});

describe('buildBundledFoods', () => {
  it("divides a dish's nutrients by its finished weight", () => {
    expect(buildDish({ Egg: 100, Butter: 10 }, 80)?.kcalPer100g).toBe(268);
  });

  it('gives a dish the allergens of its ingredients', () => {
    expect(buildDish({ Egg: 100, Butter: 10 })?.allergens).toEqual(['milk', 'egg']);
  });

  it('gives a dish the diet of its least strict ingredient', () => {
    expect(buildDish({ Tomato: 50, Anchovies: 5, Egg: 50 })?.diet).toBe('pescatarian');
  });

  it('rejects an unknown ingredient', () => {
    expect(() => buildDish({ Eggs: 100 })).toThrow('ingredient "Eggs" is not a common food');
  });

  it('rejects a common food whose id has another description', () => {
    const commonFoodRows = [{ ...files.commonFoodRows[0]!, usda_id: '01001' }];
    expect(() => buildBundledFoods({ ...files, commonFoodRows })).toThrow('usda_id 01001 is "Butter, salted"');
  });
});

describe('loadBundledFoods', () => {
  it('writes no row when repeated', async () => {
    const listRowVersions = async () => (await pool.query('SELECT DISTINCT xmin::text FROM foods ORDER BY 1')).rows;
    const rowVersions = await listRowVersions();
    await loadBundledFoods(pool);
    expect(await listRowVersions()).toEqual(rowVersions);
  });

  it('updates a row that differs from the files', async () => {
    await pool.query(`UPDATE foods SET name = 'Earlier name' WHERE id = 'usda-01123'`);
    await loadBundledFoods(pool);
    expect(await findFoodsByIds(pool, ['usda-01123'])).toMatchObject([{ name: 'Egg' }]);
  });

  it('deletes a row that the files no longer hold', async () => {
    await pool.query(`UPDATE foods SET id = 'dish-removed' WHERE id = 'dish-latte'`);
    await loadBundledFoods(pool);
    expect(await findFoodsByIds(pool, ['dish-removed'])).toEqual([]);
  });
});
