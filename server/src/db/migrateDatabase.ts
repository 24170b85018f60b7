import { runner } from 'node-pg-migrate';

import { loadBundledFoods } from '../foods/loadBundledFoods';
import { createPool } from './pool';

/** Applies pending migrations and loads the bundled foods. Paths are relative to the server directory. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await runner({
    databaseUrl,
    dir: 'migrations',
    direction: 'up',
    migrationsTable: 'schema_migrations',
    advisoryLockMode: 'wait',
    logger: { info: () => undefined, warn: console.warn, error: console.error },
  });
  const pool = createPool(databaseUrl);
  try {
    await loadBundledFoods(pool);
  } finally {
    await pool.end();
  }
}
