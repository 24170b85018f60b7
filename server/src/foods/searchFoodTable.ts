import type { Food } from '@core/nutrition/food';
import type { SearchableFood } from '@core/nutrition/matching/commonFood';
import { tokenizeQuery } from '@core/nutrition/matching/foodTokens';
import { FOOD_SEARCH_LIMIT, searchFoods } from '@core/nutrition/matching/searchFoods';
import { normalizeText } from '@core/text/normalizeText';
import type { Pool } from 'pg';

import { getFoodIndex } from './foodCatalog';
import { searchImportedFoods, searchImportedFoodsLoosely } from './searchImportedFoods';

/** Bundled results past this position follow the imported ones, so that brands show for a word such as "milk". */
const LEADING_BUNDLED_COUNT = 20;

function mergeResults(bundledFoods: SearchableFood[], importedFoods: Food[]): Food[] {
  const orderedFoods = bundledFoods.toSpliced(LEADING_BUNDLED_COUNT, 0, ...importedFoods);
  const foodsByKey = new Map<string, Food>();
  for (const { aliases, rank, aisle, ...food } of orderedFoods) {
    const key = normalizeText(`${food.name} ${food.brand ?? ''} ${Math.round(food.kcalPer100g)}`);
    if (!foodsByKey.has(key)) foodsByKey.set(key, food);
  }
  return [...foodsByKey.values()].slice(0, FOOD_SEARCH_LIMIT);
}

/** Searches bundled foods in memory and imported foods in PostgreSQL. Typos are corrected only if neither has a match. */
export async function searchFoodTable(pool: Pool, query: string): Promise<Food[]> {
  const index = await getFoodIndex(pool);
  const tokens = tokenizeQuery(query);
  const bundledFoods = searchFoods(index, query, { correctsTypos: false });
  const importedFoods = await searchImportedFoods(pool, tokens);
  if (bundledFoods.length > 0) return mergeResults(bundledFoods, importedFoods);

  const correctedFoods = searchFoods(index, query);
  // An imported match may be a brand that resembles a common word, or only a product with the same typo.
  if (importedFoods.length > 0) return mergeResults(importedFoods, correctedFoods);
  return mergeResults(correctedFoods, await searchImportedFoodsLoosely(pool, tokens));
}
