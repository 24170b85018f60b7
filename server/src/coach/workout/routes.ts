import { CARDIO_ACTIVITIES } from '@core/plan/goalOptions';
import { idSchema, noteSchema } from '@core/records/schemas/fields';
import { MAX_WORKOUT_PHOTO_COUNT, type WorkoutDraft } from '@core/training/capture/workoutDraft';
import { z } from 'zod';

import { defineRoute, type Route } from '../../http/route';
import { localeSchema } from '../localeSchema';
import { draftWorkout } from './draftWorkout';

const extentShape = { durationSeconds: z.int().nullable(), distanceMeters: z.number().nullable() };
const setSchema = z.object({
  reps: z.int(),
  weightKg: z.number(),
  rpe: z.number().nullable(),
  isWarmUp: z.boolean(),
  ...extentShape,
});

const workoutDraftSchema = z
  .object({
    title: z.string(),
    exercises: z.array(z.object({ name: z.string(), exerciseId: z.string().nullable(), sets: z.array(setSchema) })),
    cardio: z.object({ activity: z.enum(CARDIO_ACTIVITIES).nullable(), ...extentShape }).nullable(),
  })
  .meta({ id: 'WorkoutDraft' }) satisfies z.ZodType<WorkoutDraft>;

export const workoutRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/coach/workout',
    summary: 'Draft a workout from photos, screenshots or text, matched to the exercise library',
    body: z
      .object({
        text: noteSchema.trim().optional(),
        mediaIds: z.array(idSchema).max(MAX_WORKOUT_PHOTO_COUNT).optional(),
        locale: localeSchema.optional(),
      })
      .refine(({ text, mediaIds }) => Boolean(text || mediaIds?.length), 'text or mediaIds is required'),
    response: workoutDraftSchema,
    handle: ({ body, userId, services }) => draftWorkout(services, userId, body),
  }),
];
