import {
  COACH_CONTEXT_SCREENS,
  MAX_CONTEXT_DETAILS_LENGTH,
  MAX_CONTEXT_TITLE_LENGTH,
  MAX_MESSAGE_PHOTO_COUNT,
} from '@core/coach/coachContext';
import type { CoachMember } from '@core/coach/memberRecords';
import { catalogIdSchema, createTextSchema, idSchema, localDateSchema, noteSchema } from '@core/records/schemas/fields';
import { z } from 'zod';

import type { Services } from '../../services';
import { localeSchema } from '../localeSchema';

const contextSchema = z.object({
  screen: z.enum(COACH_CONTEXT_SCREENS),
  title: createTextSchema(MAX_CONTEXT_TITLE_LENGTH),
  details: createTextSchema(MAX_CONTEXT_DETAILS_LENGTH),
  exerciseId: catalogIdSchema.optional(),
});

export const chatRequestSchema = z
  .object({
    id: idSchema,
    text: noteSchema.trim(),
    mediaIds: z.array(idSchema).max(MAX_MESSAGE_PHOTO_COUNT).optional(),
    localDate: localDateSchema,
    locale: localeSchema.optional(),
    context: contextSchema.optional(),
  })
  .refine((body) => Boolean(body.text || body.mediaIds?.length), 'text or mediaIds is required');
export type ChatRequest = z.infer<typeof chatRequestSchema>;

export interface CoachScope {
  services: Services;
  userId: string;
  member: CoachMember;
}

/** One message that is being answered. */
export interface ChatTurn extends CoachScope {
  request: ChatRequest;
}
