import { ENTITY_NAMES, type EntityName } from '@core/records/entities';
import type { PoolClient } from 'pg';

import { listDailyScores } from '../scores/queries';
import { ENTITY_REGISTRY, getFieldNames, getSelectList, getTableName } from '../sync/registry';

const FETCH_ROW_COUNT = 1000;

export interface ExportTable {
  name: string;
  columns: string[];
  readBatches: () => AsyncIterable<object[]>;
}

/** Reads a query through a database cursor, so that memory does not grow with the row count. */
async function* readQueryBatches(client: PoolClient, query: string, userId: string): AsyncIterable<object[]> {
  await client.query(`DECLARE export_rows CURSOR FOR ${query}`, [userId]);
  for (;;) {
    const { rows } = await client.query(`FETCH ${FETCH_ROW_COUNT} FROM export_rows`);
    if (rows.length === 0) break;
    yield rows;
  }
  await client.query('CLOSE export_rows');
}

function createEntityQuery(entity: EntityName): string {
  return `SELECT ${getSelectList(entity)} FROM ${getTableName(entity)} WHERE user_id = $1 AND deleted_at IS NULL
          ORDER BY ${ENTITY_REGISTRY[entity].dateColumn ?? 'updated_at'}, version`;
}

/** Lists everything that an export holds. `client` must be in a transaction, and tables are read one at a time. */
export function listExportTables(client: PoolClient, userId: string): ExportTable[] {
  function createTable(name: string, columns: string[], query: string): ExportTable {
    return { name, columns, readBatches: () => readQueryBatches(client, query, userId) };
  }
  return [
    createTable(
      'users',
      ['id', 'email', 'createdAt'],
      'SELECT id, email, created_at AS "createdAt" FROM users WHERE id = $1',
    ),
    ...ENTITY_NAMES.map((entity) => createTable(entity, getFieldNames(entity), createEntityQuery(entity))),
    createTable(
      'media',
      ['id', 'mediaType', 'createdAt'],
      'SELECT id, media_type AS "mediaType", created_at AS "createdAt" FROM media WHERE user_id = $1 ORDER BY created_at',
    ),
    {
      name: 'daily-scores',
      columns: ['date', 'qScore', 'nutrition', 'training', 'body', 'readiness', 'trueWeightKg'],
      async *readBatches() {
        const scores = await listDailyScores(client, userId);
        if (scores.length > 0) yield scores;
      },
    },
  ];
}
