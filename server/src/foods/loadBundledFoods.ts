import type { Pool } from 'pg';

import { runInTransaction } from '../db/pool';
import { buildBundledFoods } from './bundled/buildBundledFoods';
import { readDataFiles } from './bundled/dataFiles';
import { writeFoods } from './writeFoods';

/** Makes the bundled rows of the food table equal to the files in data/. Unchanged rows are not written. */
export async function loadBundledFoods(pool: Pool): Promise<void> {
  const foods = buildBundledFoods(await readDataFiles());
  await runInTransaction(pool, async (client) => {
    await writeFoods(client, 'bundled', foods);
    await client.query(`DELETE FROM foods WHERE origin = 'bundled' AND id NOT IN (SELECT unnest($1::text[]))`, [
      foods.map((food) => food.id),
    ]);
  });
}
