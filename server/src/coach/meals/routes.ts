import { addFridgeItems } from '@core/meals/fridgeIdeas';
import { MAX_FRIDGE_ITEM_COUNT, MAX_FRIDGE_PHOTO_COUNT, MAX_MENU_PHOTO_COUNT } from '@core/meals/mealOptions';
import { idSchema, nameSchema } from '@core/records/schemas/fields';
import { draftItemSchema } from '@core/records/schemas/food';
import { recipeSchema } from '@core/records/schemas/meals';
import { normalizeText } from '@core/text/normalizeText';
import { z } from 'zod';

import { getFoodIndex } from '../../foods/foodCatalog';
import { Problem } from '../../http/problem';
import { defineRoute, type Route } from '../../http/route';
import { loadImages } from '../../media/mediaStore';
import { listRecords } from '../../sync/readRecords';
import { callCoachModel } from '../model/callModel';
import { resolveDish } from './resolveDish';
import { resolveSuggestedRecipe } from './resolveSuggestedRecipe';

const menuRoute = defineRoute({
  method: 'post',
  path: '/coach/menu',
  summary: 'Read the dishes of a menu, with estimated nutrients',
  body: z.object({ mediaIds: z.array(idSchema).min(1).max(MAX_MENU_PHOTO_COUNT) }),
  response: z.object({ dishes: z.array(draftItemSchema) }),
  async handle({ body, userId, services }) {
    const images = await loadImages(services, userId, body.mediaIds);
    const { dishes } = await callCoachModel(services, userId, (model) => model.extractMenu({ images }));
    if (dishes.length === 0)
      throw new Problem(422, 'menu_not_found', 'The model found no menu in the images of mediaIds');
    const index = await getFoodIndex(services.pool);
    // Overlapping photos show some dishes twice.
    const dishesByName = new Map(dishes.map((dish) => [normalizeText(dish.menuName), dish]));
    return { dishes: [...dishesByName.values()].map((dish) => resolveDish(index, dish)) };
  },
});

const fridgeItemsRoute = defineRoute({
  method: 'post',
  path: '/coach/fridge-items',
  summary: 'List the foods in photos of a fridge',
  body: z.object({ mediaIds: z.array(idSchema).min(1).max(MAX_FRIDGE_PHOTO_COUNT) }),
  response: z.object({ items: z.array(z.string()) }),
  async handle({ body, userId, services }) {
    const images = await loadImages(services, userId, body.mediaIds);
    const { items } = await callCoachModel(services, userId, (model) => model.extractFridgeItems({ images }));
    if (items.length === 0)
      throw new Problem(422, 'no_food_found', 'The model found no food in the images of mediaIds');
    return { items: addFridgeItems([], items).slice(0, MAX_FRIDGE_ITEM_COUNT) };
  },
});

const fridgeRecipesRoute = defineRoute({
  method: 'post',
  path: '/coach/fridge-recipes',
  summary: 'Draft candidate recipes for a list of foods, with nutrients from the food table',
  body: z.object({ items: z.array(nameSchema).min(1).max(MAX_FRIDGE_ITEM_COUNT) }),
  response: z.object({ recipes: z.array(recipeSchema.omit({ updatedAt: true, deletedAt: true })) }),
  async handle({ body, userId, services }) {
    const [profile] = await listRecords(services.pool, userId, 'profiles');
    const input = { items: body.items, diet: profile?.diet ?? 'omnivore', allergies: profile?.allergies ?? [] };
    const { recipes } = await callCoachModel(services, userId, (model) => model.suggestRecipes(input));
    const index = await getFoodIndex(services.pool);
    return { recipes: recipes.flatMap((recipe) => resolveSuggestedRecipe(index, recipe) ?? []) };
  },
});

export const mealRoutes: Route[] = [menuRoute, fridgeItemsRoute, fridgeRecipesRoute];
