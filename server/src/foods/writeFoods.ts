import { pipeline } from 'node:stream/promises';

import type { SearchableFood } from '@core/nutrition/matching/commonFood';
import { listIndexTokens } from '@core/nutrition/matching/foodTokens';
import { stringify } from 'csv-stringify';
import type { PoolClient } from 'pg';
import { from as copyFrom } from 'pg-copy-streams';

export type FoodOrigin = 'bundled' | 'food_data_central' | 'open_food_facts';

export interface IncomingFood extends SearchableFood {
  scanCount?: number;
  /** Of several incoming foods with one id, the one with the highest revision is stored. */
  revision?: number;
}

const VALUE_COLUMNS = [
  'origin',
  'name',
  'brand',
  'barcode',
  'kcal_per_100g',
  'protein_per_100g',
  'carb_per_100g',
  'fat_per_100g',
  'portions',
  'allergens',
  'diet',
  'aliases',
  'rank',
  'aisle',
  'search_vector',
  'scan_count',
] as const;
const COPY_COLUMNS = ['id', 'revision', ...VALUE_COLUMNS] as const;

function listColumns(table: string): string {
  return VALUE_COLUMNS.map((column) => `${table}.${column}`).join(', ');
}

function createRow(food: IncomingFood, origin: FoodOrigin): Record<(typeof COPY_COLUMNS)[number], unknown> {
  return {
    id: food.id,
    revision: food.revision ?? 0,
    origin,
    name: food.name,
    brand: food.brand,
    barcode: food.barcode,
    kcal_per_100g: food.kcalPer100g,
    protein_per_100g: food.proteinPer100g,
    carb_per_100g: food.carbPer100g,
    fat_per_100g: food.fatPer100g,
    portions: food.portions,
    allergens: food.allergens,
    diet: food.diet,
    aliases: food.aliases,
    rank: food.rank,
    aisle: food.aisle,
    // Tokens hold only letters and digits, so they need no quoting in a tsvector literal.
    search_vector: origin === 'bundled' ? null : listIndexTokens(`${food.name} ${food.brand ?? ''}`).join(' '),
    scan_count: food.scanCount ?? 0,
  };
}

/**
 * Streams `foods` into the food table within the open transaction of `client`, and returns how many rows it added or
 * changed. A barcode from FoodData Central, where makers supply the label, is never replaced from Open Food Facts.
 */
export async function writeFoods(
  client: PoolClient,
  origin: FoodOrigin,
  foods: Iterable<IncomingFood> | AsyncIterable<IncomingFood>,
): Promise<number> {
  // This mode excludes other writers but not readers.
  await client.query('LOCK TABLE foods IN SHARE ROW EXCLUSIVE MODE');
  await client.query(`
    CREATE TEMPORARY TABLE incoming_foods (LIKE foods, revision double precision, row_number serial) ON COMMIT DROP`);
  await pipeline(
    async function* createRows() {
      for await (const food of foods) yield createRow(food, origin);
    },
    stringify({ columns: COPY_COLUMNS }),
    client.query(copyFrom(`COPY incoming_foods (${COPY_COLUMNS.join(', ')}) FROM STDIN (FORMAT csv)`)),
  );
  const { rowCount } = await client.query(`
    INSERT INTO foods (id, ${VALUE_COLUMNS.join(', ')})
    SELECT DISTINCT ON (id) id, ${listColumns('incoming_foods')}
    FROM incoming_foods ORDER BY id, revision DESC, row_number DESC
    ON CONFLICT (id) DO UPDATE SET (${VALUE_COLUMNS.join(', ')}) = (${listColumns('excluded')})
    WHERE (${listColumns('foods')}) IS DISTINCT FROM (${listColumns('excluded')})
      AND (foods.origin, excluded.origin) <> ('food_data_central', 'open_food_facts')`);
  return rowCount ?? 0;
}
