import type { EntityName, EntityRecord } from '@core/records/entities';

import type { Database } from '../db/pool';
import { getColumnName, getFieldNames, getTableName } from './registry';

/**
 * Writes validated `records` with distinct ids in one statement, and returns the ids that were newer than the stored row.
 * Versions come from the user's counter, whose row lock makes them visible in increasing order.
 */
export async function upsertRecords<Name extends EntityName>(
  database: Database,
  userId: string,
  entity: Name,
  records: readonly EntityRecord<Name>[],
): Promise<Set<string>> {
  if (records.length === 0) return new Set();
  const table = getTableName(entity);
  const columnsByField = new Map(getFieldNames(entity).map((fieldName) => [fieldName, getColumnName(fieldName)]));
  const columns = [...columnsByField.values()];
  const inputRows = records.map((record: Record<string, unknown>) => {
    const row: Record<string, unknown> = {};
    // An omitted column is null, and costs PostgreSQL no parsing.
    for (const [fieldName, column] of columnsByField) row[column] = record[fieldName] ?? undefined;
    return row;
  });

  const { rows } = await database.query<{ id: string }>(
    `WITH counter AS (
       UPDATE users SET sync_version = sync_version + $3 WHERE id = $1 RETURNING sync_version - $3 AS base_version
     ), upserted AS (
       INSERT INTO ${table} (user_id, version, ${columns.join(', ')})
       SELECT $1, base_version + ordinality, ${columns.join(', ')}
       FROM counter, json_populate_recordset(NULL::${table}, $2) WITH ORDINALITY
       ON CONFLICT (user_id, id) DO UPDATE
         SET version = excluded.version, ${columns.map((column) => `${column} = excluded.${column}`).join(', ')}
         WHERE ${table}.updated_at < excluded.updated_at
       RETURNING id, version
     ), advanced_cursor AS (
       INSERT INTO sync_cursors (user_id, entity, version)
       SELECT $1, $4, max(version) FROM upserted HAVING count(*) > 0
       ON CONFLICT (user_id, entity) DO UPDATE SET version = excluded.version
     )
     SELECT id FROM upserted`,
    [userId, JSON.stringify(inputRows), records.length, entity],
  );
  return new Set(rows.map((row) => row.id));
}
