import { z } from 'zod';

import { baseRecordSchema, createTextSchema, defaultToNull, idSchema, instantSchema, localDateSchema } from './fields';

/** Chart values are in the member's units at the time of the answer. */
const chartFields = {
  color: z.enum(['nutrition', 'training', 'body', 'intake']),
  unitSymbol: z.string(),
  decimalCount: z.int(),
};

const barSchema = z.object({
  label: z.string(),
  title: z.string(),
  value: z.number().nullable(),
  target: z.number().nullable(),
  isMuted: z.boolean(),
});

const lineSchema = z.object({
  label: z.string(),
  variant: z.enum(['line', 'dots']),
  points: z.array(z.object({ date: localDateSchema, value: z.number() })),
});

const answerChartSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('bars'), ...chartFields, bars: z.array(barSchema) }),
  z.object({
    type: z.literal('lines'),
    ...chartFields,
    from: localDateSchema,
    to: localDateSchema,
    lines: z.array(lineSchema),
  }),
]);
export type AnswerChart = z.infer<typeof answerChartSchema>;

const answerCardSchema = z.object({
  title: z.string(),
  /** The in-app path of the screen behind the figures. */
  path: z.string(),
  chart: answerChartSchema.nullable(),
  rows: z.array(z.object({ label: z.string(), value: z.string() })),
});
export type AnswerCard = z.infer<typeof answerCardSchema>;

export const chatMessageSchema = baseRecordSchema.extend({
  role: z.enum(['user', 'coach']),
  kind: z.enum(['chat', 'safety', 'morning', 'check_in']).default('chat'),
  text: z.string(),
  /** The URL of the first of `mediaIds`. */
  imageUrl: defaultToNull(createTextSchema(200)),
  mediaIds: z.array(idSchema).default([]),
  cards: z.array(answerCardSchema).default([]),
  createdAt: instantSchema,
  localDate: localDateSchema,
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;

/** What a proposal's card shows, worded when the proposal is made. */
const proposalPreviewSchema = z.object({
  title: z.string(),
  /** The day that the change is for; null when it applies from approval on. */
  date: localDateSchema.nullable(),
  /** `before` is null for something new. */
  rows: z.array(
    z.object({ label: z.string(), detail: z.string().nullable(), before: z.string().nullable(), after: z.string() }),
  ),
  notes: z.array(z.string()),
  /** Allergy and diet conflicts. */
  warnings: z.array(z.string()).optional(),
  /** The in-app path at which the approved change is seen. */
  path: z.string(),
});
export type ProposalPreview = z.infer<typeof proposalPreviewSchema>;

export const proposalSchema = baseRecordSchema.extend({
  messageId: idSchema,
  action: z.enum(['set_targets', 'edit_workout', 'log_food', 'log_metric', 'log_workout', 'add_intake']),
  /** Approval validates it against `proposedChangeSchema`. */
  payload: z.record(z.string(), z.unknown()),
  preview: proposalPreviewSchema,
  status: z.enum(['pending', 'approved', 'rejected', 'expired']),
  createdAt: instantSchema,
  localDate: localDateSchema,
});
export type Proposal = z.infer<typeof proposalSchema>;
