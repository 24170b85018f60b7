import { CARDIO_ACTIVITIES, GOAL_TYPES, TARGET_RANGES } from '@core/plan/goalOptions';
import { ACTIVITY_LEVELS, HEIGHT_CM_RANGE, MINIMUM_AGE_YEARS, SEXES } from '@core/profile/profileOptions';
import { createNumberSchema, localDateSchema } from '@core/records/schemas/fields';
import { chapterOutlineSchema, daysPerWeekSchema, goalSchema, targetsSchema } from '@core/records/schemas/goal';
import { METRIC_RANGES } from '@core/recovery/metricOptions';
import { UNIT_SYSTEMS } from '@core/units/conversions';
import { z } from 'zod';

const weightSchema = createNumberSchema(METRIC_RANGES.weight);

export const memberFactsSchema = z.object({
  sex: z.enum(SEXES),
  ageYears: z.int().min(MINIMUM_AGE_YEARS).max(150),
  heightCm: createNumberSchema(HEIGHT_CM_RANGE),
  weightKg: weightSchema,
  activityLevel: z.enum(ACTIVITY_LEVELS),
  isPregnantOrBreastfeeding: z.boolean(),
  units: z.enum(UNIT_SYSTEMS),
});

export const goalIntentSchema = z.object({
  type: z.enum(GOAL_TYPES),
  targetWeightKg: weightSchema.nullable(),
  targetDate: localDateSchema.nullable(),
  strengthDaysPerWeek: daysPerWeekSchema.nullable(),
  cardioDaysPerWeek: daysPerWeekSchema.nullable(),
  cardioActivity: z.enum(CARDIO_ACTIVITIES).nullable(),
  // A request under the calorie floor is valid: the draft raises it and says why.
  targetKcal: z.int().min(0).max(TARGET_RANGES.targetKcal.max).nullable(),
  proteinG: targetsSchema.shape.proteinG.nullable(),
  fatG: targetsSchema.shape.fatG.nullable(),
});

export const goalDraftSchema = z.object({
  goal: goalSchema.omit({
    id: true,
    updatedAt: true,
    deletedAt: true,
    statement: true,
    status: true,
    previousTargets: true,
  }),
  chapters: z.array(chapterOutlineSchema),
  notes: z.array(z.string()),
});
