import { MINUTE_MS } from '@core/dates/localDate';
import { ENTITY_NAMES, type EntityName, type EntityRecord } from '@core/records/entities';
import { ENTITY_SCHEMAS } from '@core/records/schemas/entitySchemas';
import { z } from 'zod';

import { describeIssues } from '../http/problem';
import { ENTITY_REGISTRY } from './registry';
import type { UncheckedWrite, WriteError } from './schemas';

const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;
/** A compiled schema gives the same results and errors as its source, several times faster. */
const COMPILED_SCHEMAS = new Map<string, { entity: EntityName; schema: z.ZodType<EntityRecord> }>(
  ENTITY_NAMES.map((entity) => [entity, { entity, schema: z.compile(ENTITY_SCHEMAS[entity]) }]),
);

export interface ValidWrite {
  entity: EntityName;
  record: EntityRecord;
}

export function validateWrite(write: UncheckedWrite, now: Date): ValidWrite | WriteError {
  const definition = COMPILED_SCHEMAS.get(write.entity);
  if (!definition) return { code: 'unknown_entity', detail: `entity must be one of ${ENTITY_NAMES.join(', ')}` };
  const { entity, schema } = definition;
  if (ENTITY_REGISTRY[entity].isReadOnly)
    return { code: 'read_only_entity', detail: `Only the server writes ${entity}` };

  const { data: record, error } = schema.safeParse(write.record);
  if (error)
    return { code: 'invalid_record', detail: describeIssues(error), field: error.issues[0]?.path[0]?.toString() };
  if (Date.parse(record.updatedAt) > now.getTime() + MAX_CLOCK_SKEW_MS) {
    return { code: 'clock_skew', detail: 'updatedAt is more than 5 minutes ahead of the server clock' };
  }
  return { entity, record };
}
