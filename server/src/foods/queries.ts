import type { Food } from '@core/nutrition/food';
import type { Aisle, SearchableFood } from '@core/nutrition/matching/commonFood';

import type { Database } from '../db/pool';

/** Selects a row of `foods` as a `Food`. */
export const FOOD_COLUMNS = `
  id, 'db' AS source, name, brand, barcode, portions, allergens, diet,
  kcal_per_100g AS "kcalPer100g", protein_per_100g AS "proteinPer100g",
  carb_per_100g AS "carbPer100g", fat_per_100g AS "fatPer100g"`;

export function getBarcodeFoodId(gtin: string): string {
  return `gtin-${gtin}`;
}

/** Returns the foods that exist, in no particular order. */
export async function findFoodsByIds(database: Database, ids: readonly string[]): Promise<Food[]> {
  const { rows } = await database.query<Food>(`SELECT ${FOOD_COLUMNS} FROM foods WHERE id = ANY($1)`, [ids]);
  return rows;
}

export async function listBundledFoods(database: Database): Promise<SearchableFood[]> {
  const { rows } = await database.query<Food & { aliases: string[]; rank: number | null; aisle: Aisle | null }>(
    `SELECT ${FOOD_COLUMNS}, aliases, rank, aisle FROM foods WHERE origin = 'bundled' ORDER BY id`,
  );
  return rows.map(({ rank, aisle, ...food }) => (rank === null || aisle === null ? food : { ...food, rank, aisle }));
}
