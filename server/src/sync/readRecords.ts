import type { LocalDate } from '@core/dates/localDate';
import type { EntityName, EntityRecord } from '@core/records/entities';

import type { Database } from '../db/pool';
import { ENTITY_REGISTRY, getSelectList, getTableName } from './registry';

const PAGE_SIZE = 1000;

interface ChangePage<Name extends EntityName> {
  records: EntityRecord<Name>[];
  cursor: number;
  hasMore: boolean;
}

/** Returns the next page of records whose version is above `since`, deleted ones included. */
export async function listChanges<Name extends EntityName>(
  database: Database,
  userId: string,
  entity: Name,
  since: number,
): Promise<ChangePage<Name>> {
  const { rows } = await database.query(
    `SELECT version, ${getSelectList(entity)} FROM ${getTableName(entity)}
     WHERE user_id = $1 AND version > $2 ORDER BY version LIMIT ${PAGE_SIZE + 1}`,
    [userId, since],
  );
  const pageRows = rows.slice(0, PAGE_SIZE);
  return {
    records: pageRows.map(({ version, ...record }) => record),
    cursor: pageRows.at(-1)?.version ?? since,
    hasMore: rows.length > PAGE_SIZE,
  };
}

/** Returns the highest version of each entity that the member has written. */
export async function getCursors(database: Database, userId: string): Promise<Record<string, number>> {
  const { rows } = await database.query<{ entity: string; version: number }>(
    'SELECT entity, version FROM sync_cursors WHERE user_id = $1',
    [userId],
  );
  return Object.fromEntries(rows.map((row) => [row.entity, row.version]));
}

/** Returns the member's undeleted records. `dateRange` is inclusive and applies to entities that have a date. */
export async function listRecords<Name extends EntityName>(
  database: Database,
  userId: string,
  entity: Name,
  dateRange?: { from: LocalDate; to: LocalDate },
): Promise<EntityRecord<Name>[]> {
  const { dateColumn } = ENTITY_REGISTRY[entity];
  const query = `SELECT ${getSelectList(entity)} FROM ${getTableName(entity)} WHERE user_id = $1 AND deleted_at IS NULL`;
  const { rows } =
    dateRange && dateColumn
      ? await database.query(`${query} AND ${dateColumn} BETWEEN $2 AND $3`, [userId, dateRange.from, dateRange.to])
      : await database.query(query, [userId]);
  return rows;
}

/** Returns null for a record that is missing, deleted or another member's. */
export async function findRecord<Name extends EntityName>(
  database: Database,
  userId: string,
  entity: Name,
  id: string,
): Promise<EntityRecord<Name> | null> {
  const { rows } = await database.query(
    `SELECT ${getSelectList(entity)} FROM ${getTableName(entity)} WHERE user_id = $1 AND id = $2 AND deleted_at IS NULL`,
    [userId, id],
  );
  return rows[0] ?? null;
}
