import { z } from 'zod';

import { IMPORT_SOURCES } from '../../imports/importOptions';
import { MEALS } from '../../nutrition/foodOptions';
import { localDateSchema, timeOfDaySchema } from './fields';

const weightFields = {
  weightKg: z.number().optional(),
  /** The weight as written, in place of `weightKg`, when the file names no unit. */
  unitlessWeight: z.number().optional(),
  /** Present when the choice of unit can put the row out of range, so that the phone can list it as skipped. */
  line: z.int().optional(),
};

/** Empty and zero values are omitted, which keeps the preview of a large file small. */
const importedSetSchema = z.object({
  /** An index into the preview's `exercises`. */
  exerciseIndex: z.int(),
  ...weightFields,
  reps: z.int().optional(),
  rpe: z.number().optional(),
  isWarmUp: z.boolean().optional(),
  durationSeconds: z.int().optional(),
  distanceMeters: z.number().optional(),
  unitlessDistance: z.number().optional(),
});
export type ImportedSet = z.infer<typeof importedSetSchema>;

/** `exerciseId` is null when the catalog has no confident match for `name`. */
const importedExerciseSchema = z.object({ name: z.string(), exerciseId: z.string().nullable() });
export type ImportedExercise = z.infer<typeof importedExerciseSchema>;

const importedWorkoutSchema = z.object({
  localDate: localDateSchema,
  timeOfDay: timeOfDaySchema,
  title: z.string(),
  durationSeconds: z.int().nullable(),
  note: z.string().nullable(),
  sets: z.array(importedSetSchema),
});
export type ImportedWorkout = z.infer<typeof importedWorkoutSchema>;

const importedFoodEntrySchema = z.object({
  localDate: localDateSchema,
  timeOfDay: timeOfDaySchema.optional(),
  meal: z.enum(MEALS),
  name: z.string(),
  /** The serving in the file's words, such as "1 cup". */
  amount: z.string().optional(),
  kcal: z.number(),
  proteinG: z.number().optional(),
  carbG: z.number().optional(),
  fatG: z.number().optional(),
});
export type ImportedFoodEntry = z.infer<typeof importedFoodEntrySchema>;

const importedWeightSchema = z.object({ localDate: localDateSchema, ...weightFields });
export type ImportedWeight = z.infer<typeof importedWeightSchema>;

const skippedRowSchema = z.object({
  /** The one-based line of the file on which the row starts. */
  line: z.int(),
  reason: z.enum([
    'column_count_mismatch',
    'missing_value',
    'invalid_date',
    'future_date',
    'missing_time',
    'invalid_time',
    'invalid_number',
    'out_of_range',
    'unknown_unit',
    'unknown_set_type',
    'empty_set',
    'too_many_sets',
    'total_row',
  ]),
  /** The header and text of the cell at fault; null when the reason concerns the whole row. */
  column: z.string().nullable(),
  value: z.string().nullable(),
});
export type SkippedRow = z.infer<typeof skippedRowSchema>;

/** Dates and times are wall-clock values, because the files name no time zone. The phone applies its own. */
export const importPreviewSchema = z.object({
  source: z.enum(IMPORT_SOURCES),
  exercises: z.array(importedExerciseSchema),
  workouts: z.array(importedWorkoutSchema),
  foodEntries: z.array(importedFoodEntrySchema),
  weights: z.array(importedWeightSchema),
  /** The first of the `skippedRowCount` rows. */
  skippedRows: z.array(skippedRowSchema),
  skippedRowCount: z.int(),
});
export type ImportPreview = z.infer<typeof importPreviewSchema>;
