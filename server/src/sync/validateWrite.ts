import { MINUTE_MS } from '@core/dates/localDate';
import { ENTITY_NAMES, type EntityName, type EntityRecord } from '@core/records/entities';
import { ENTITY_SCHEMAS } from '@core/records/schemas/entitySchemas';

import { describeIssues } from '../http/problem';
import { ENTITY_REGISTRY } from './registry';
import type { UncheckedWrite, WriteError } from './schemas';

const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;

export interface ValidWrite {
  entity: EntityName;
  record: EntityRecord;
}

export function validateWrite(write: UncheckedWrite, now: Date): ValidWrite | WriteError {
  const entity = ENTITY_NAMES.find((name) => name === write.entity);
  if (!entity) return { code: 'unknown_entity', detail: `entity must be one of ${ENTITY_NAMES.join(', ')}` };
  if (ENTITY_REGISTRY[entity].isReadOnly)
    return { code: 'read_only_entity', detail: `Only the server writes ${entity}` };

  const { data: record, error } = ENTITY_SCHEMAS[entity].safeParse(write.record);
  if (error)
    return { code: 'invalid_record', detail: describeIssues(error), field: error.issues[0]?.path[0]?.toString() };
  if (Date.parse(record.updatedAt) > now.getTime() + MAX_CLOCK_SKEW_MS) {
    return { code: 'clock_skew', detail: 'updatedAt is more than 5 minutes ahead of the server clock' };
  }
  return { entity, record };
}
