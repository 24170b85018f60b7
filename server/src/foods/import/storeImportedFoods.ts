import type { Pool } from 'pg';

import { runInTransaction } from '../../db/pool';
import { writeFoods, type FoodOrigin, type IncomingFood } from '../writeFoods';

/** Stores `foods` and their search tokens in one transaction, and returns how many foods it added or changed. */
export async function storeImportedFoods(
  pool: Pool,
  origin: FoodOrigin,
  foods: Iterable<IncomingFood> | AsyncIterable<IncomingFood>,
): Promise<number> {
  const changedCount = await runInTransaction(pool, async (client) => {
    // Larger batches of pending entries make bulk inserts into the GIN indexes faster.
    await client.query(`SET LOCAL gin_pending_list_limit = '64MB'; SET LOCAL work_mem = '64MB'`);
    const rowCount = await writeFoods(client, origin, foods);
    if (rowCount > 0) {
      await client.query('DELETE FROM food_tokens');
      await client.query(`
        INSERT INTO food_tokens SELECT word, ndoc FROM ts_stat('SELECT search_vector FROM foods') ORDER BY word`);
    }
    return rowCount;
  });
  // Every search scans the pending index entries until a vacuum merges them.
  if (changedCount > 0) await pool.query('VACUUM ANALYZE foods, food_tokens');
  return changedCount;
}
