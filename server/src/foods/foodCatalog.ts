import { createHash } from 'node:crypto';

import type { CommonFood } from '@core/nutrition/matching/commonFood';
import { createFoodIndex, type FoodIndex } from '@core/nutrition/matching/foodIndex';
import type { Pool } from 'pg';

import { listBundledFoods } from './queries';

interface FoodCatalog {
  index: FoodIndex;
  commonFoods: CommonFood[];
  /** A hash of `commonFoods`. */
  version: string;
}

/** Bundled foods change only with a release, so each process reads them once. */
const catalogsByPool = new WeakMap<Pool, Promise<FoodCatalog>>();

async function loadFoodCatalog(pool: Pool): Promise<FoodCatalog> {
  const foods = await listBundledFoods(pool);
  const commonFoods = foods.filter((food): food is CommonFood => food.rank !== undefined);
  const version = createHash('sha256').update(JSON.stringify(commonFoods)).digest('base64url');
  return { index: createFoodIndex(foods), commonFoods, version };
}

export function getFoodCatalog(pool: Pool): Promise<FoodCatalog> {
  let catalog = catalogsByPool.get(pool);
  if (!catalog) {
    catalog = loadFoodCatalog(pool);
    catalogsByPool.set(pool, catalog);
    catalog.catch(() => catalogsByPool.delete(pool));
  }
  return catalog;
}

/** Returns the in-memory index of common foods, dishes and the rest of SR28. */
export async function getFoodIndex(pool: Pool): Promise<FoodIndex> {
  return (await getFoodCatalog(pool)).index;
}
