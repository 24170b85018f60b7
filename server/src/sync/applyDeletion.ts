import { ENTITY_NAMES } from '@core/records/entities';
import { baseRecordSchema } from '@core/records/schemas/fields';

import type { Services } from '../services';
import { findRecord } from './readRecords';
import type { UncheckedWrite, WriteResult } from './schemas';
import { upsertRecords } from './upsertRecords';
import { validateWrite } from './validateWrite';

/**
 * Applies a deletion whose other fields were rejected to the stored version of its record, so that a member can always
 * delete a record that failed to sync. Returns null when `write` is not a deletion.
 */
export async function applyDeletion(
  { pool, getNow }: Services,
  userId: string,
  write: UncheckedWrite,
): Promise<WriteResult | null> {
  const entity = ENTITY_NAMES.find((name) => name === write.entity);
  const deletion = baseRecordSchema.safeParse(write.record).data;
  if (!entity || !deletion?.deletedAt) return null;

  const { id } = deletion;
  const storedRecord = await findRecord(pool, userId, entity, id);
  if (!storedRecord) return { id, status: 'stale' };
  const validation = validateWrite({ entity, record: { ...storedRecord, ...deletion } }, getNow());
  if (!('record' in validation)) return { id, status: 'rejected', error: validation };
  const appliedIds = await upsertRecords(pool, userId, entity, [validation.record]);
  return { id, status: appliedIds.has(id) ? 'applied' : 'stale' };
}
