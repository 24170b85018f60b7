import { describe, expect, it } from 'vitest';

import { storeImportedFoods } from '../../src/foods/import/storeImportedFoods';
import { searchFoodTable } from '../../src/foods/searchFoodTable';
import type { IncomingFood } from '../../src/foods/writeFoods';
import { startTestServer } from '../support/testServer';

const { pool } = (await startTestServer()).services;

const products: [name: string, brand: string, scanCount?: number][] = [
  ...Array.from({ length: 400 }, (_, index): [string, string] => ['Stroopwafel', `Quill${index}`]),
  ['Stroopwafel with sea salt', 'Quillon’s'],
  ['Stroopwafel, family favorite', 'Dunmere', 90],
  ['Papaya', 'Zéphyrine'],
  ['Papaya', 'Zéphyrine'],
  ['Milk', 'Dunmere'],
];
await storeImportedFoods(
  pool,
  'open_food_facts',
  products.map(([name, brand, scanCount], index): IncomingFood => ({
    id: `off-${1000 + index}`,
    source: 'db',
    name,
    brand,
    scanCount,
    barcode: null,
    kcalPer100g: 100,
    proteinPer100g: 0,
    carbPer100g: 25,
    fatPer100g: 0,
    portions: [],
    allergens: null,
    diet: null,
  })),
);

async function searchBrands(query: string) {
  return (await searchFoodTable(pool, query)).map((food) => food.brand);
}

describe('searchFoodTable with imported foods', () => {
  it.each([
    ['its name', "quillon's"],
    ['its name and a common word', 'quillons stroopwafels'],
    ['an unfinished last word', 'stroopwafel quillo'],
    ['an unfinished first word', 'quillo stroopwafel'],
    ['a prefix that hundreds of words share', 'stroopwafel salt qui'],
    ['a missing letter', 'quilons'],
    ['swapped letters', 'qiullons stroopwafel'],
  ])('finds a rare brand by %s', async (_, query) => {
    expect(await searchBrands(query)).toEqual(['Quillon’s']);
  });

  it('puts the most scanned product first among more matches than are ranked', async () => {
    expect((await searchBrands('stroopwafel'))[0]).toBe('Dunmere');
  });

  it('puts the common food before a product of the same name', async () => {
    expect((await searchFoodTable(pool, 'papaya'))[0]?.id).toBe('usda-09226');
  });

  it('includes products when bundled foods could fill the results', async () => {
    expect(await searchBrands('milk')).toContain('Dunmere');
  });

  it('lists identical products once', async () => {
    expect(await searchBrands('zephyrine')).toEqual(['Zéphyrine']);
  });
});
