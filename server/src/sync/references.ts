import { groupItems } from '@core/collections/lists';
import type { EntityName, EntityRecord } from '@core/records/entities';

import type { Database } from '../db/pool';
import type { RecordReference } from './entityDefinition';
import { ENTITY_REGISTRY, getTableName } from './registry';

/** A recipe is logged like any food, so a food reference may name one. */
function getTargetEntities(entity: EntityName): EntityName[] {
  return entity === 'food-items' ? ['food-items', 'recipes'] : [entity];
}

async function findOwnedIds(
  database: Database,
  userId: string,
  entities: EntityName[],
  ids: string[],
): Promise<string[]> {
  const queries = entities.map(
    (entity) => `SELECT id FROM ${getTableName(entity)} WHERE user_id = $1 AND id = ANY($2)`,
  );
  const { rows } = await database.query<{ id: string }>(queries.join(' UNION ALL '), [userId, ids]);
  return rows.map((row) => row.id);
}

/** Returns, by record id, a reference that names none of the member's stored records and none of `records`. */
export async function findUnknownReferences<Name extends EntityName>(
  database: Database,
  userId: string,
  entity: Name,
  records: readonly EntityRecord<Name>[],
): Promise<Map<string, RecordReference>> {
  const { getReferences } = ENTITY_REGISTRY[entity];
  const references = records.flatMap((record) =>
    (getReferences?.(record) ?? []).map((reference) => ({ ...reference, sourceId: record.id })),
  );

  const unknownReferences = new Map<string, RecordReference>();
  for (const [referencedEntity, group] of groupItems(references, (reference) => reference.entity)) {
    const targetEntities = getTargetEntities(referencedEntity);
    const storedIds = await findOwnedIds(database, userId, targetEntities, [...new Set(group.map(({ id }) => id))]);
    const batchIds = targetEntities.includes(entity) ? records.map((record) => record.id) : [];
    const knownIds = new Set([...storedIds, ...batchIds]);
    for (const reference of group) {
      if (!knownIds.has(reference.id)) unknownReferences.set(reference.sourceId, reference);
    }
  }
  return unknownReferences;
}
