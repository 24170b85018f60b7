import type { EntityName, EntityRecord } from '@core/records/entities';
import { z } from 'zod';

/** A pointer to another of the member's own records. */
export interface RecordReference {
  entity: EntityName;
  id: string;
}

export interface EntityDefinition<Name extends EntityName> {
  /** The schema name in the OpenAPI document. */
  typeName: string;
  /** The column that `listRecords` filters by date range. */
  dateColumn?: 'local_date' | 'date';
  /** True for an entity that only the server writes. */
  isReadOnly?: boolean;
  getReferences?: (record: EntityRecord<Name>) => RecordReference[];
}

export type EntityDefinitions<Names extends EntityName> = { [Name in Names]: EntityDefinition<Name> };

/** Returns a reference for each UUID in `ids`. Other ids name built-in foods and exercises, which have no owner. */
export function createReferences(entity: EntityName, ids: readonly (string | null)[]): RecordReference[] {
  return ids.flatMap((id) => (id && z.regexes.guid.test(id) ? [{ entity, id: id.toLowerCase() }] : []));
}
