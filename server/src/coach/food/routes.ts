import { MEALS } from '@core/nutrition/foodOptions';
import { idSchema, localDateSchema, noteSchema } from '@core/records/schemas/fields';
import { draftItemSchema } from '@core/records/schemas/food';
import { z } from 'zod';

import { Problem } from '../../http/problem';
import { defineRoute, type Route } from '../../http/route';
import { loadImages } from '../../media/mediaStore';
import { localeSchema } from '../localeSchema';
import { callCoachModel } from '../model/callModel';
import { draftFood } from './draftFood';
import { nutritionLabelSchema } from './tasks';

const MAX_IMAGE_COUNT = 8;

const mediaIdsSchema = z.array(idSchema).max(MAX_IMAGE_COUNT);

const draftFoodRoute = defineRoute({
  method: 'post',
  path: '/coach/draft-food',
  summary: 'Draft a meal from text, a photo or the frames of a video scan',
  body: z
    .object({
      text: noteSchema.trim().optional(),
      mediaIds: mediaIdsSchema.optional(),
      localDate: localDateSchema,
      locale: localeSchema.optional(),
    })
    .refine((body) => Boolean(body.text || body.mediaIds?.length), 'text or mediaIds is required'),
  response: z.object({
    items: z.array(draftItemSchema),
    meal: z.enum(MEALS).nullable(),
    localDate: z.iso.date(),
    modelErrorCode: z.string().nullable(),
  }),
  async handle({ body, userId, services }) {
    const draft = await draftFood(services, userId, body);
    if (body.mediaIds?.length && draft.items.length === 0) {
      throw new Problem(422, 'no_food_found', 'The model found no food in the images of mediaIds');
    }
    return draft;
  },
});

const nutritionLabelRoute = defineRoute({
  method: 'post',
  path: '/coach/nutrition-label',
  summary: 'Read the values printed on a nutrition label',
  body: z.object({ mediaIds: mediaIdsSchema.min(1) }),
  response: nutritionLabelSchema.meta({ id: 'NutritionLabel' }),
  async handle({ body, userId, services }) {
    const images = await loadImages(services, userId, body.mediaIds);
    const label = await callCoachModel(services, userId, (model) => model.extractNutritionLabel({ images }));
    if (label.energy === null) {
      throw new Problem(422, 'label_not_found', 'The model found no energy value in the images of mediaIds');
    }
    return label;
  },
});

export const foodDraftRoutes: Route[] = [draftFoodRoute, nutritionLabelRoute];
