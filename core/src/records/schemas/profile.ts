import { z } from 'zod';

import {
  ACTIVITY_LEVELS,
  ALLERGENS,
  DIETS,
  EQUIPMENT_SETS,
  EXPERIENCE_LEVELS,
  getBirthYearRange,
  HEIGHT_CM_RANGE,
  SEXES,
} from '../../profile/profileOptions';
import { GLUCOSE_UNIT_NAMES, UNIT_SYSTEMS } from '../../units/conversions';
import { isInRange } from '../../units/ranges';
import {
  baseRecordSchema,
  createNumberSchema,
  createTextSchema,
  defaultToNull,
  instantSchema,
  timeOfDaySchema,
} from './fields';

/** A member's one profile. Its `id` is the user id, so that every device writes the same record. */
export const profileSchema = baseRecordSchema
  .extend({
    birthYear: z.int(),
    sex: z.enum(SEXES),
    heightCm: createNumberSchema(HEIGHT_CM_RANGE),
    units: z.enum(UNIT_SYSTEMS),
    tz: createTextSchema(100),
    disclaimerAcceptedAt: instantSchema,
    activityLevel: z.enum(ACTIVITY_LEVELS),
    experience: z.enum(EXPERIENCE_LEVELS),
    equipment: z.enum(EQUIPMENT_SETS),
    diet: z.enum(DIETS),
    allergies: z.array(z.enum(ALLERGENS)).max(ALLERGENS.length),
    isPregnantOrBreastfeeding: z.boolean().default(false),
    glucoseUnit: z.enum(GLUCOSE_UNIT_NAMES).default('mmol_l'),
    sharesCycleDataWithCoach: z.boolean().default(false),
    /** Null turns the morning notification off. */
    morningMessageTime: defaultToNull(timeOfDaySchema),
    hasDoseReminders: z.boolean().default(true),
    showsIntakeNamesInReminders: z.boolean().default(false),
    /** Null selects the default cards. */
    visibleMetricCards: defaultToNull(z.array(createTextSchema(40)).max(20)),
    /** Null selects the standard bar and plates of the member's unit system. */
    barWeightKg: defaultToNull(z.number().min(0).max(50)),
    plateWeightsKg: defaultToNull(z.array(z.number().min(0.1).max(50)).max(20)),
  })
  .refine((profile) => isInRange(profile.birthYear, getBirthYearRange(new Date(profile.updatedAt).getUTCFullYear())), {
    path: ['birthYear'],
    message: 'Member must be 18 or over',
  });
export type Profile = z.infer<typeof profileSchema>;
