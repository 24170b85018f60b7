import { z } from 'zod';

import { MEALS } from '../../nutrition/foodOptions';
import {
  baseRecordSchema,
  catalogIdSchema,
  createTextSchema,
  defaultToNull,
  localDateSchema,
  nameSchema,
  webUrlSchema,
} from './fields';

export const recipeSchema = baseRecordSchema.extend({
  name: nameSchema,
  sourceUrl: defaultToNull(webUrlSchema),
  servings: z.int().min(1).max(200),
  ingredients: z
    .array(z.object({ foodItemId: defaultToNull(catalogIdSchema), grams: defaultToNull(z.number().positive()) }))
    .max(100),
});
export type Recipe = z.infer<typeof recipeSchema>;

export const mealPlanEntrySchema = baseRecordSchema.extend({
  date: localDateSchema,
  meal: z.enum(MEALS),
  recipeId: defaultToNull(catalogIdSchema),
  foodItemId: defaultToNull(catalogIdSchema),
  servings: z.number().positive().max(100),
});
export type MealPlanEntry = z.infer<typeof mealPlanEntrySchema>;

export const groceryItemSchema = baseRecordSchema.extend({
  /** The Monday of the week that the item is for. */
  date: localDateSchema,
  name: nameSchema,
  qty: createTextSchema(100),
  checked: z.boolean(),
});
export type GroceryItem = z.infer<typeof groceryItemSchema>;
