import { z } from 'zod';

import { CARDIO_ACTIVITIES } from '../../plan/goalOptions';
import { METRIC_SOURCES } from '../../recovery/metricOptions';
import { CARDIO_STYLES } from '../../training/cardio/cardioOptions';
import {
  DISTANCE_METERS_RANGE,
  DURATION_SECONDS_RANGE,
  LOAD_KG_RANGE,
  MAX_WORKOUT_EXERCISES,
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

/** A plan item after progression, deload and the lighter version: `weightKg` and `reps` are the session's targets. */
const sessionItemSchema = planItemSchema.extend({
  /** The plan item's `reps`, before progression raised them. */
  plannedReps: defaultToNull(repsSchema),
  /** Why the target is what it is, in the member's words. */
  reason: defaultToNull(nameSchema),
});
export type SessionItem = z.infer<typeof sessionItemSchema>;

export const cardioTargetSchema = z.object({
  activity: z.enum(CARDIO_ACTIVITIES),
  durationSeconds: durationSchema,
  style: z.enum(CARDIO_STYLES).default('easy'),
  /** One repetition of a `run_walk` or `intervals` session. */
  interval: defaultToNull(z.object({ workSeconds: durationSchema.min(10), recoverySeconds: durationSchema.min(10) })),
});
export type CardioTarget = z.infer<typeof cardioTargetSchema>;

export const workoutPlanDaySchema = baseRecordSchema.extend({
  /** Null for a workout that the member scheduled outside the plan. */
  goalId: defaultToNull(idSchema),
  date: localDateSchema,
  kind: z.enum(['strength', 'cardio', 'rest']),
  title: nameSchema,
  items: z.array(planItemSchema).max(MAX_WORKOUT_EXERCISES).default([]),
  cardio: defaultToNull(cardioTargetSchema),
  /** Set on the lighter version of another day. It applies while both have the same `date`. */
  lighterOf: defaultToNull(idSchema),
  /** `items` already hold the reduced set counts. */
  isDeload: z.boolean().default(false),
  isSkipped: z.boolean().default(false),
});
export type WorkoutPlanDay = z.infer<typeof workoutPlanDaySchema>;

/** A GeoJSON LineString: each position is `[longitude, latitude]`. */
const gpsTrackSchema = z.object({
  type: z.literal('LineString'),
  coordinates: z.array(z.array(z.number()).min(2).max(3)).max(2000),
});
export type GpsTrack = z.infer<typeof gpsTrackSchema>;

const splitSchema = z.object({ distanceMeters: distanceSchema, durationSeconds: durationSchema });
export type Split = z.infer<typeof splitSchema>;

export const workoutSessionSchema = baseRecordSchema.extend({
  planDayId: defaultToNull(idSchema),
  kind: z.enum(['strength', 'cardio']).default('strength'),
  title: nameSchema.default('Workout'),
  startedAt: instantSchema,
  endedAt: defaultToNull(instantSchema),
  localDate: localDateSchema,
  status: z.enum(['in_progress', 'done', 'abandoned']),
  source: z.enum(METRIC_SOURCES).default('manual'),
  /** The session's own copy of its targets. Empty for a session that was imported or logged afterwards. */
  items: z.array(sessionItemSchema).max(MAX_WORKOUT_EXERCISES).default([]),
  isLighter: z.boolean().default(false),
  isDeload: z.boolean().default(false),
  cardioActivity: defaultToNull(z.enum(CARDIO_ACTIVITIES)),
  cardioTarget: defaultToNull(cardioTargetSchema),
  /** Cardio time without pauses. */
  durationSeconds: defaultToNull(durationSchema),
  distanceMeters: defaultToNull(distanceSchema),
  gpsTrack: defaultToNull(gpsTrackSchema),
  splits: z.array(splitSchema).max(1001).default([]),
  note: defaultToNull(noteSchema),
});
export type WorkoutSession = z.infer<typeof workoutSessionSchema>;

export const setLogSchema = baseRecordSchema.extend({
  sessionId: idSchema,
  exerciseId: catalogIdSchema,
  /** Zero-based order among the session's sets of this exercise. */
  setIndex: z.int().min(0).max(1000),
  reps: repsSchema,
  weightKg: loadSchema,
  rpe: defaultToNull(createNumberSchema(RPE_RANGE)),
  /** False for a skipped set. */
  done: z.boolean(),
  isWarmUp: z.boolean().default(false),
  durationSeconds: defaultToNull(durationSchema),
  distanceMeters: defaultToNull(distanceSchema),
  loggedAt: instantSchema,
  localDate: localDateSchema,
});
export type SetLog = z.infer<typeof setLogSchema>;
