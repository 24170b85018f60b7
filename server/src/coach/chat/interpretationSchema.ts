import { type CoachQuery, NUTRIENT_SERIES_NAMES, SERIES_NAMES } from '@core/coach/answers/coachQuery';
import { type CoachCommand, TARGET_OPERATIONS } from '@core/coach/commands/coachCommand';
import { UNIT_NAMES } from '@core/coach/commands/quantity';
import { TARGET_NAMES } from '@core/coach/proposals/proposeTargets';
import { SAFETY_TOPICS } from '@core/coach/safety/safetyReplies';
import {
  createNumberSchema,
  createTextSchema,
  localDateSchema,
  nameSchema,
  noteSchema,
} from '@core/records/schemas/fields';
import { METRIC_TYPES } from '@core/recovery/metricOptions';
import { DURATION_SECONDS_RANGE } from '@core/training/setRanges';
import { z } from 'zod';

// Stated numbers are range-checked when they become a proposal, which gives the member a specific message.
const quantitySchema = z.object({ value: z.number(), unit: z.enum(UNIT_NAMES).nullable() });
const periodSchema = z.object({ from: localDateSchema, to: localDateSchema });
const seriesSchema = z.enum(SERIES_NAMES);

export const replyTextSchema = createTextSchema(2000).trim().min(1);

const workoutEditSchema = z.union([
  z.object({ type: z.literal('swap'), name: nameSchema, replacementName: nameSchema.nullable() }),
  z.object({ type: z.literal('remove'), name: nameSchema }),
  z.object({
    type: z.enum(['add', 'update']),
    name: nameSchema,
    sets: z.int().nullable(),
    reps: z.int().nullable(),
    load: quantitySchema.nullable(),
    durationSeconds: createNumberSchema(DURATION_SECONDS_RANGE).int().nullable(),
  }),
  z.object({ type: z.literal('set_duration'), minutes: z.number().min(1) }),
  z.object({ type: z.literal('move'), date: localDateSchema }),
  z.object({ type: z.literal('skip') }),
  z.object({ type: z.literal('lighten') }),
]);

const targetChangeSchema = z.object({
  target: z.enum(TARGET_NAMES),
  operation: z.enum(TARGET_OPERATIONS),
  amount: z.number(),
});

const commandSchema: z.ZodType<CoachCommand> = z.union([
  z.object({ action: z.literal('set_targets'), changes: z.array(targetChangeSchema).min(1).max(TARGET_NAMES.length) }),
  z.object({
    action: z.literal('edit_workout'),
    date: localDateSchema.nullable(),
    workoutName: nameSchema.nullable(),
    edits: z.array(workoutEditSchema).min(1).max(20),
  }),
  z.object({ action: z.literal('log_food'), date: localDateSchema, text: noteSchema }),
  z.object({
    action: z.literal('log_label'),
    date: localDateSchema,
    servingCount: z.number().positive().nullable(),
    grams: z.number().positive().nullable(),
  }),
  z.object({
    action: z.literal('log_metric'),
    date: localDateSchema,
    readings: z
      .array(quantitySchema.extend({ type: z.enum(METRIC_TYPES) }))
      .min(1)
      .max(METRIC_TYPES.length),
  }),
  z.object({ action: z.literal('log_workout'), date: localDateSchema }),
  z.object({ action: z.literal('add_intake') }),
]);

const querySchema: z.ZodType<CoachQuery> = z.union([
  z.object({ type: z.literal('summary'), series: seriesSchema, period: periodSchema }),
  z.object({
    type: z.literal('comparison'),
    series: seriesSchema,
    factor: seriesSchema,
    lagDays: z.int().min(0).max(7),
    period: periodSchema,
  }),
  z.object({
    type: z.literal('foods'),
    name: nameSchema.nullable(),
    nutrient: z.enum(NUTRIENT_SERIES_NAMES),
    period: periodSchema,
  }),
  z.object({ type: z.literal('exercise'), name: nameSchema, period: periodSchema }),
  z.object({ type: z.literal('doses'), name: nameSchema.nullable(), period: periodSchema }),
  z.object({ type: z.enum(['workouts', 'plan']), period: periodSchema }),
  z.object({ type: z.enum(['remaining', 'expenditure', 'muscle_recovery']) }),
]);

export const interpretationSchema = z.object({
  safetyTopic: z.enum(SAFETY_TOPICS).nullable(),
  commands: z.array(commandSchema).max(6),
  queries: z.array(querySchema).max(4),
  reply: createTextSchema(2000).trim().nullable(),
});
export type Interpretation = z.infer<typeof interpretationSchema>;
