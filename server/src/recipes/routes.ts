import { MEALS } from '@core/nutrition/foodOptions';
import { webUrlSchema } from '@core/records/schemas/fields';
import { draftItemSchema } from '@core/records/schemas/food';
import { statedNutrientsSchema } from '@core/records/schemas/meals';
import { z } from 'zod';

import { localeSchema } from '../coach/localeSchema';
import { consumeRateLimit, type RateLimit } from '../http/rateLimit';
import { defineRoute, type Route } from '../http/route';
import { importRecipe } from './importRecipe';

const IMPORT_LIMIT: RateLimit = {
  name: 'recipe-import',
  maxCount: 120,
  windowSeconds: 3600,
  description: 'recipe imports an hour for a member',
};

const recipeDraftSchema = z
  .object({
    name: z.string(),
    sourceUrl: z.string(),
    servings: z.int().nullable(),
    ingredients: z.array(draftItemSchema.extend({ text: z.string().nullable() })),
    steps: z.array(z.string()),
    statedNutrients: statedNutrientsSchema.nullable(),
    meals: z.array(z.enum(MEALS)),
  })
  .meta({ id: 'RecipeDraft' });

export const recipeRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/recipes/import',
    summary: 'Draft a recipe from a web page',
    body: z.object({ url: webUrlSchema, locale: localeSchema.optional() }),
    response: recipeDraftSchema,
    async handle({ body, userId, services }) {
      await consumeRateLimit(services.pool, IMPORT_LIMIT, userId);
      return importRecipe(services, userId, body.url, body.locale);
    },
  }),
];
