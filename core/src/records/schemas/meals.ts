import { z } from 'zod';

import {
  COOKED_WEIGHT_RANGE,
  DEFAULT_RECIPE_MEALS,
  MAX_INGREDIENT_COUNT,
  MAX_INGREDIENT_TEXT_LENGTH,
  MAX_STEP_COUNT,
  MAX_STEP_LENGTH,
  RECIPE_SERVINGS_RANGE,
} from '../../meals/mealOptions';
import { MEALS } from '../../nutrition/foodOptions';
import { DIETS } from '../../profile/profileOptions';
import {
  baseRecordSchema,
  catalogIdSchema,
  createNumberSchema,
  createTextSchema,
  defaultToNull,
  localDateSchema,
  nameSchema,
  webUrlSchema,
} from './fields';
import { allergensSchema, foodServingSchema } from './food';

/** An amount of a food with its own name, nutrients and labels, so that it is usable without the food table. */
export const ingredientSchema = foodServingSchema.extend({
  name: nameSchema.default('Ingredient'),
  /** Null for an ingredient that matches no food. */
  kcal: defaultToNull(foodServingSchema.shape.kcal),
  allergens: allergensSchema,
  diet: defaultToNull(z.enum(DIETS)),
  /** The imported or pasted line, which may hold preparation notes. */
  text: defaultToNull(createTextSchema(MAX_INGREDIENT_TEXT_LENGTH)),
});
export type Ingredient = z.infer<typeof ingredientSchema>;

export const statedNutrientsSchema = foodServingSchema.pick({ kcal: true, proteinG: true, carbG: true, fatG: true });
export type StatedNutrients = z.infer<typeof statedNutrientsSchema>;

export const recipeSchema = baseRecordSchema.extend({
  name: nameSchema,
  sourceUrl: defaultToNull(webUrlSchema),
  servings: createNumberSchema(RECIPE_SERVINGS_RANGE).int(),
  ingredients: z.array(ingredientSchema).max(MAX_INGREDIENT_COUNT),
  steps: z.array(createTextSchema(MAX_STEP_LENGTH)).max(MAX_STEP_COUNT).default([]),
  /** The weight of the whole finished dish. */
  cookedWeightG: defaultToNull(createNumberSchema(COOKED_WEIGHT_RANGE)),
  /** The source's figures for one serving. They take precedence over the sum of `ingredients`. */
  statedNutrients: defaultToNull(statedNutrientsSchema),
  /** The meals for which a drafted week may use the recipe. */
  meals: z.array(z.enum(MEALS)).max(MEALS.length).default(DEFAULT_RECIPE_MEALS),
});
export type Recipe = z.infer<typeof recipeSchema>;

export const mealPlanEntrySchema = baseRecordSchema.extend({
  date: localDateSchema,
  meal: z.enum(MEALS),
  recipeId: defaultToNull(catalogIdSchema),
  foodItemId: defaultToNull(catalogIdSchema),
  servings: z.number().positive().max(100),
  /** One serving as it was planned. While the recipe of `recipeId` exists, its current version takes precedence. */
  serving: defaultToNull(ingredientSchema),
});
export type MealPlanEntry = z.infer<typeof mealPlanEntrySchema>;

/** An item that the member typed, or the checked state of a planned ingredient. */
export const groceryItemSchema = baseRecordSchema.extend({
  /** The Monday of the week that the item is for. */
  date: localDateSchema,
  name: nameSchema,
  qty: createTextSchema(100),
  checked: z.boolean(),
  isFromPlan: z.boolean().default(false),
  /** The planned weight at the time of the check, against which a later increase is shown. */
  checkedGrams: defaultToNull(z.number().min(0)),
});
export type GroceryItem = z.infer<typeof groceryItemSchema>;
