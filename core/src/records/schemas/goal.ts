import { z } from 'zod';

import { CARDIO_ACTIVITIES, GOAL_TYPES, MAX_TRAINING_DAYS_PER_WEEK, TARGET_RANGES } from '../../plan/goalOptions';
import { METRIC_RANGES } from '../../recovery/metricOptions';
import {
  baseRecordSchema,
  createNumberSchema,
  defaultToNull,
  idSchema,
  localDateSchema,
  nameSchema,
  noteSchema,
} from './fields';

export const targetsSchema = z.object({
  targetKcal: createNumberSchema(TARGET_RANGES.targetKcal).int(),
  proteinG: createNumberSchema(TARGET_RANGES.proteinG).int(),
  carbG: createNumberSchema(TARGET_RANGES.carbG).int(),
  fatG: createNumberSchema(TARGET_RANGES.fatG).int(),
});
export type Targets = z.infer<typeof targetsSchema>;

export const daysPerWeekSchema = z.int().min(0).max(MAX_TRAINING_DAYS_PER_WEEK);

export const goalSchema = baseRecordSchema.extend({
  type: z.enum(GOAL_TYPES),
  statement: noteSchema,
  ...targetsSchema.shape,
  status: z.enum(['draft', 'active', 'archived']),
  startDate: localDateSchema,
  endDate: localDateSchema,
  /** Earlier targets, oldest first; each applied through its `endDate`. */
  previousTargets: z
    .array(targetsSchema.extend({ endDate: localDateSchema }))
    .max(2000)
    .default([]),
  strengthDaysPerWeek: daysPerWeekSchema,
  cardioDaysPerWeek: daysPerWeekSchema,
  cardioActivity: z.enum(CARDIO_ACTIVITIES).default('run'),
  targetWeightKg: defaultToNull(createNumberSchema(METRIC_RANGES.weight)),
  eventDate: defaultToNull(localDateSchema),
});
export type Goal = z.infer<typeof goalSchema>;

export const chapterOutlineSchema = z.object({
  /** Zero-based. */
  index: z.int().min(0).max(50),
  title: nameSchema,
  startDate: localDateSchema,
  endDate: localDateSchema,
  focus: noteSchema,
});
export type ChapterOutline = z.infer<typeof chapterOutlineSchema>;

export const chapterSchema = baseRecordSchema.extend({ goalId: idSchema, ...chapterOutlineSchema.shape });
export type Chapter = z.infer<typeof chapterSchema>;
