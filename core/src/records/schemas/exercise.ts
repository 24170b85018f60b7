import { z } from 'zod';

import { EQUIPMENT_TYPES, EXERCISE_MEASURES, MUSCLES } from '../../training/exerciseOptions';
import { baseRecordSchema, defaultToNull, nameSchema, webUrlSchema } from './fields';

export const customExerciseSchema = baseRecordSchema.extend({
  name: nameSchema,
  primaryMuscle: z.enum(MUSCLES),
  secondaryMuscles: z.array(z.enum(MUSCLES)).max(MUSCLES.length).default([]),
  equipment: z.enum(EQUIPMENT_TYPES),
  measure: z.enum(EXERCISE_MEASURES).default('weight_reps'),
  demoUrl: defaultToNull(webUrlSchema),
  custom: z.literal(true).default(true),
});
export type CustomExercise = z.infer<typeof customExerciseSchema>;
