import { z } from 'zod';

import { MEALS } from '../../nutrition/foodOptions';
import { METRIC_TYPES } from '../../recovery/metricOptions';
import { catalogIdSchema, idSchema, instantSchema, localDateSchema } from './fields';
import { foodServingSchema } from './food';
import { targetsSchema } from './goal';
import { intakeSchema } from './intake';
import { setLogSchema, workoutPlanDaySchema, workoutSessionSchema } from './workout';

const SYNC_FIELDS = { updatedAt: true, deletedAt: true } as const;

const setValuesSchema = setLogSchema.pick({
  reps: true,
  weightKg: true,
  rpe: true,
  isWarmUp: true,
  durationSeconds: true,
  distanceMeters: true,
});

/** The payload of each action. None holds the id of an Intake or a DoseLog, so no proposal can edit one. */
export const proposedChangeSchema = z.discriminatedUnion('action', [
  z.object({
    action: z.literal('set_targets'),
    payload: targetsSchema.extend({ goalId: idSchema, goalUpdatedAt: instantSchema }),
  }),
  z.object({
    action: z.literal('edit_workout'),
    /** `planDay` and `session` are edited copies that keep the `updatedAt` of the version that was edited. */
    payload: z.object({
      planDay: workoutPlanDaySchema.nullable(),
      lighterDay: workoutPlanDaySchema.omit(SYNC_FIELDS).nullable(),
      session: workoutSessionSchema.nullable(),
    }),
  }),
  z.object({
    action: z.literal('log_food'),
    payload: z.object({
      localDate: localDateSchema,
      loggedAt: instantSchema,
      meal: z.enum(MEALS),
      items: z.array(foodServingSchema).min(1),
    }),
  }),
  z.object({
    action: z.literal('log_metric'),
    payload: z.object({
      localDate: localDateSchema,
      readings: z.array(z.object({ type: z.enum(METRIC_TYPES), value: z.number(), at: instantSchema })).min(1),
    }),
  }),
  z.object({
    action: z.literal('log_workout'),
    payload: workoutSessionSchema
      .pick({
        kind: true,
        title: true,
        localDate: true,
        startedAt: true,
        endedAt: true,
        cardioActivity: true,
        durationSeconds: true,
        distanceMeters: true,
      })
      .extend({ exercises: z.array(z.object({ exerciseId: catalogIdSchema, sets: z.array(setValuesSchema) })) }),
  }),
  z.object({ action: z.literal('add_intake'), payload: intakeSchema.omit({ id: true, ...SYNC_FIELDS }) }),
]);
export type ProposedChange = z.infer<typeof proposedChangeSchema>;
export type PayloadOf<Action extends ProposedChange['action']> = Extract<ProposedChange, { action: Action }>['payload'];
