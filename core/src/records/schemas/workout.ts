import { z } from 'zod';

import { CARDIO_ACTIVITIES } from '../../plan/goalOptions';
import { METRIC_SOURCES } from '../../recovery/metricOptions';
import {
  DISTANCE_METERS_RANGE,
  DURATION_SECONDS_RANGE,
  LOAD_KG_RANGE,
  REPS_RANGE,
  RPE_RANGE,
  SET_COUNT_RANGE,
} from '../../training/setRanges';
import {
  baseRecordSchema,
  catalogIdSchema,
  createNumberSchema,
  defaultToNull,
  idSchema,
  instantSchema,
  localDateSchema,
  nameSchema,
  noteSchema,
} from './fields';

const loadSchema = createNumberSchema(LOAD_KG_RANGE);
const repsSchema = createNumberSchema(REPS_RANGE).int();
const durationSchema = createNumberSchema(DURATION_SECONDS_RANGE).int();
const distanceSchema = createNumberSchema(DISTANCE_METERS_RANGE);

export const planItemSchema = z.object({
  exerciseId: catalogIdSchema,
  sets: createNumberSchema(SET_COUNT_RANGE).int(),
  reps: repsSchema,
  /** Null unless the member or an approved proposal set it; progression then computes the load. */
  weightKg: defaultToNull(loadSchema),
  durationSeconds: defaultToNull(durationSchema),
});
export type PlanItem = z.infer<typeof planItemSchema>;

export const workoutPlanDaySchema = baseRecordSchema.extend({
  goalId: defaultToNull(idSchema),
  date: localDateSchema,
  kind: z.enum(['strength', 'cardio', 'rest']),
  title: nameSchema,
  items: z.array(planItemSchema).max(50).default([]),
  cardio: defaultToNull(z.object({ activity: z.enum(CARDIO_ACTIVITIES), durationSeconds: durationSchema })),
  lighterOf: defaultToNull(idSchema),
});
export type WorkoutPlanDay = z.infer<typeof workoutPlanDaySchema>;

export const workoutSessionSchema = baseRecordSchema.extend({
  planDayId: defaultToNull(idSchema),
  kind: z.enum(['strength', 'cardio']).default('strength'),
  title: nameSchema.default('Workout'),
  startedAt: instantSchema,
  endedAt: defaultToNull(instantSchema),
  localDate: localDateSchema,
  status: z.enum(['in_progress', 'done', 'abandoned']),
  source: z.enum(METRIC_SOURCES).default('manual'),
  /** The session's own copy of its exercises and targets, after any lighter version or swap. */
  items: z.array(planItemSchema).max(50).default([]),
  cardioActivity: defaultToNull(z.enum(CARDIO_ACTIVITIES)),
  durationSeconds: defaultToNull(durationSchema),
  distanceMeters: defaultToNull(distanceSchema),
  gpsTrack: defaultToNull(
    z.object({ type: z.literal('LineString'), coordinates: z.array(z.array(z.number()).min(2).max(3)).max(2000) }),
  ),
  note: defaultToNull(noteSchema),
});
export type WorkoutSession = z.infer<typeof workoutSessionSchema>;

export const setLogSchema = baseRecordSchema.extend({
  sessionId: idSchema,
  exerciseId: catalogIdSchema,
  setIndex: z.int().min(0).max(1000),
  reps: repsSchema,
  weightKg: loadSchema,
  rpe: defaultToNull(createNumberSchema(RPE_RANGE)),
  done: z.boolean(),
  isWarmUp: z.boolean().default(false),
  durationSeconds: defaultToNull(durationSchema),
  distanceMeters: defaultToNull(distanceSchema),
  loggedAt: instantSchema,
  localDate: localDateSchema,
});
export type SetLog = z.infer<typeof setLogSchema>;
