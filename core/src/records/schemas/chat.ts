import { z } from 'zod';

import {
  baseRecordSchema,
  createTextSchema,
  defaultToNull,
  idSchema,
  instantSchema,
  localDateSchema,
  noteSchema,
} from './fields';

export const chatMessageSchema = baseRecordSchema.extend({
  role: z.enum(['user', 'coach']),
  text: noteSchema,
  imageUrl: defaultToNull(createTextSchema(200)),
  createdAt: instantSchema,
  localDate: localDateSchema,
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;

export const proposalSchema = baseRecordSchema.extend({
  messageId: idSchema,
  action: z.enum(['set_targets', 'edit_workout', 'log_food', 'log_metric', 'log_workout', 'add_intake']),
  payload: z.record(z.string(), z.unknown()),
  status: z.enum(['pending', 'approved', 'rejected', 'expired']),
  createdAt: instantSchema,
  localDate: localDateSchema,
});
export type Proposal = z.infer<typeof proposalSchema>;
