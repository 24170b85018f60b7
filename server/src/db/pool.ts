import pg from 'pg';
import type { Logger } from 'pino';

/** A pool, or the client of an open transaction. */
export type Database = pg.Pool | pg.PoolClient;

const { builtins, setTypeParser } = pg.types;
setTypeParser(builtins.DATE, (text) => text);
setTypeParser(builtins.TIMESTAMPTZ, (text) => new Date(text).toISOString());
setTypeParser(builtins.INT8, Number);
setTypeParser(builtins.NUMERIC, Number);

export function createPool(databaseUrl: string, logger?: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
    options: '-c TimeZone=UTC',
  });
  // A dropped connection emits 'error' on its client, and on the pool if it was idle. Either would end the process.
  const logConnectionError = (error: Error): void => logger?.warn({ error }, 'Database connection was lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

export async function runInTransaction<Result>(
  pool: pg.Pool,
  operation: (client: pg.PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    const result = await operation(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK');
    throw error;
  } finally {
    client.release();
  }
}
