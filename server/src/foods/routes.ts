import { normalizeBarcode } from '@core/nutrition/barcode';
import { catalogIdSchema } from '@core/records/schemas/fields';
import { z } from 'zod';

import { Problem } from '../http/problem';
import { defineRoute, type Route } from '../http/route';
import { getFoodCatalog } from './foodCatalog';
import { findFoodsByIds, getBarcodeFoodId } from './queries';
import { commonFoodSchema, foodSchema } from './schemas';
import { searchFoodTable } from './searchFoodTable';

const MAX_QUERY_LENGTH = 200;

const searchRoute = defineRoute({
  method: 'get',
  path: '/foods',
  summary: 'Search the food table',
  query: z.object({ q: z.string().max(MAX_QUERY_LENGTH) }),
  response: z.object({ foods: z.array(foodSchema) }),
  handle: async ({ query, services }) => ({ foods: await searchFoodTable(services.pool, query.q) }),
});

const commonFoodsRoute = defineRoute({
  method: 'get',
  path: '/foods/common',
  summary: 'List the foods that the phone caches; null if its version is current',
  query: z.object({ version: z.string().optional() }),
  response: z.object({ version: z.string(), foods: z.array(commonFoodSchema).nullable() }),
  async handle({ query, services }) {
    const { version, commonFoods } = await getFoodCatalog(services.pool);
    return { version, foods: query.version === version ? null : commonFoods };
  },
});

const barcodeRoute = defineRoute({
  method: 'get',
  path: '/foods/barcode/{code}',
  summary: 'Find a food by its EAN or UPC code',
  params: z.object({ code: z.string() }),
  response: foodSchema,
  async handle({ params, services }) {
    const gtin = normalizeBarcode(params.code);
    if (gtin === null) throw new Problem(404, 'food_not_found', 'The code has a wrong length or check digit');
    const [food] = await findFoodsByIds(services.pool, [getBarcodeFoodId(gtin)]);
    if (!food) throw new Problem(404, 'food_not_found', `No food has the barcode ${gtin}`);
    return food;
  },
});

const foodRoute = defineRoute({
  method: 'get',
  path: '/foods/{id}',
  summary: 'Get one food of the food table',
  params: z.object({ id: catalogIdSchema }),
  response: foodSchema,
  async handle({ params, services }) {
    const [food] = await findFoodsByIds(services.pool, [params.id]);
    if (!food) throw new Problem(404, 'food_not_found', `No food has the id ${params.id}`);
    return food;
  },
});

// `/foods/common` precedes `/foods/{id}`, which would match it too.
export const foodRoutes: Route[] = [searchRoute, commonFoodsRoute, barcodeRoute, foodRoute];
