import { MAX_SYNC_BATCH_SIZE } from '@core/records/entities';
import { z } from 'zod';

/** Each write is validated separately, so that an invalid one fails alone. */
const writeSchema = z.object({
  entity: z.string(),
  record: z.unknown().meta({ description: 'A record as GET /{entity} returns it' }),
});
export type UncheckedWrite = z.infer<typeof writeSchema>;

export const syncRequestSchema = z.object({
  writes: z.array(writeSchema).max(MAX_SYNC_BATCH_SIZE, `The limit is ${MAX_SYNC_BATCH_SIZE} writes in a batch`),
});

const writeErrorSchema = z
  .object({
    code: z.enum(['unknown_entity', 'read_only_entity', 'invalid_record', 'clock_skew', 'unknown_reference']),
    detail: z.string(),
    field: z.string().optional(),
  })
  .meta({ id: 'WriteError' });
export type WriteError = z.infer<typeof writeErrorSchema>;

const writeResultSchema = z.object({
  id: z.string().nullable(),
  status: z.enum(['applied', 'stale', 'rejected']),
  error: writeErrorSchema.optional(),
});
export type WriteResult = z.infer<typeof writeResultSchema>;

export const syncResponseSchema = z.object({
  results: z.array(writeResultSchema).meta({ description: 'One result for each write, in request order' }),
  cursors: z.record(z.string(), z.int()),
  serverTime: z.string(),
});
