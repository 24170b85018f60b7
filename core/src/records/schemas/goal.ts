import { z } from 'zod';

import { CARDIO_ACTIVITIES, GOAL_TYPES, MAX_TRAINING_DAYS_PER_WEEK } from '../../plan/goalOptions';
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
  targetKcal: z.int().min(1200).max(10_000),
  proteinG: z.int().min(0).max(600),
  carbG: z.int().min(0).max(2500),
  fatG: z.int().min(0).max(1100),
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
