import type { IntakeDraft } from '@core/doses/intakeDraft';
import { INTAKE_KINDS } from '@core/doses/intakeOptions';
import { idSchema, localDateSchema, noteSchema, timeOfDaySchema } from '@core/records/schemas/fields';
import { z } from 'zod';

import { Problem } from '../../http/problem';
import { defineRoute, type Route } from '../../http/route';
import { draftIntake } from './draftIntake';

const MAX_LABEL_PHOTO_COUNT = 4;

const intakeDraftSchema = z
  .object({
    name: z.string().nullable(),
    kind: z.enum(INTAKE_KINDS).nullable(),
    doseText: z.string().nullable(),
    isAsNeeded: z.boolean(),
    everyNDays: z.int().nullable(),
    dosesPerDay: z.int().nullable(),
    timesOfDay: z.array(timeOfDaySchema),
    startDate: localDateSchema.nullable(),
    stockCount: z.int().nullable(),
  })
  .meta({ id: 'IntakeDraft' }) satisfies z.ZodType<IntakeDraft>;

export const intakeRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/coach/draft-intake',
    summary: 'Draft a vitamin, supplement or medication from a sentence or label photos',
    body: z
      .object({
        text: noteSchema.trim().optional(),
        mediaIds: z.array(idSchema).max(MAX_LABEL_PHOTO_COUNT).optional(),
        localDate: localDateSchema,
      })
      .refine(({ text, mediaIds }) => Boolean(text || mediaIds?.length), 'text or mediaIds is required'),
    response: z.object({ draft: intakeDraftSchema, isProteinProduct: z.boolean() }).meta({ id: 'IntakeDraftResult' }),
    async handle({ body, userId, services }) {
      const result = await draftIntake(services, userId, body);
      if (!result.draft.name && !result.draft.doseText) {
        throw new Problem(422, 'intake_not_found', 'The input states neither a product name nor an amount');
      }
      return result;
    },
  }),
];
