import { z } from 'zod';

import {
  ENTRY_KCAL_RANGE,
  ENTRY_MACRO_RANGE,
  FOOD_LOG_METHODS,
  GRAMS_RANGE,
  KCAL_PER_100G_RANGE,
  MACRO_PER_100G_RANGE,
  MAX_SAVED_MEAL_ITEM_COUNT,
  MEALS,
} from '../../nutrition/foodOptions';
import { ALLERGENS, DIETS } from '../../profile/profileOptions';
import {
  baseRecordSchema,
  catalogIdSchema,
  createNumberSchema,
  defaultToNull,
  instantSchema,
  localDateSchema,
  nameSchema,
} from './fields';

export const portionSchema = z.object({ label: nameSchema, grams: z.number().positive().max(50_000) });

/** Null when unknown. */
export const allergensSchema = defaultToNull(z.array(z.enum(ALLERGENS)).max(ALLERGENS.length));

/** A food that the member created or corrected. */
export const foodItemSchema = baseRecordSchema.extend({
  source: z.enum(['barcode', 'custom']),
  name: nameSchema,
  brand: defaultToNull(nameSchema),
  barcode: defaultToNull(z.string().regex(/^\d{6,14}$/)),
  kcalPer100g: createNumberSchema(KCAL_PER_100G_RANGE),
  proteinPer100g: createNumberSchema(MACRO_PER_100G_RANGE),
  carbPer100g: createNumberSchema(MACRO_PER_100G_RANGE),
  fatPer100g: createNumberSchema(MACRO_PER_100G_RANGE),
  portions: z.array(portionSchema).max(20).default([]),
  /** Those of the imported product that this food corrects. */
  allergens: allergensSchema,
});
export type FoodItem = z.infer<typeof foodItemSchema>;

const macroSchema = defaultToNull(createNumberSchema(ENTRY_MACRO_RANGE));

/** An amount of a food with its own copy of the name and nutrients, so that later edits leave history unchanged. */
export const foodServingSchema = z.object({
  /** Null, like `grams`, for a quick add or an imported entry. */
  foodItemId: defaultToNull(catalogIdSchema),
  name: nameSchema,
  grams: defaultToNull(createNumberSchema(GRAMS_RANGE)),
  /** The household measure in which the amount was given; the count is `grams / portion.grams`. */
  portion: defaultToNull(portionSchema),
  kcal: createNumberSchema(ENTRY_KCAL_RANGE),
  proteinG: macroSchema,
  carbG: macroSchema,
  fatG: macroSchema,
  isEstimate: z.boolean().default(false),
});
export type FoodServing = z.infer<typeof foodServingSchema>;

/** A serving under review. Its ranges are unchecked, because the member corrects them before saving. */
export const draftItemSchema = z.object({
  name: z.string(),
  foodItemId: z.string().nullable(),
  grams: z.number().nullable(),
  /** Null, like the macros, for an item that matches no food and has no estimate. */
  kcal: z.number().nullable(),
  proteinG: z.number().nullable(),
  carbG: z.number().nullable(),
  fatG: z.number().nullable(),
  /** True when the nutrients come from the model instead of the food table. */
  isEstimate: z.boolean(),
  isAmountGuessed: z.boolean(),
  portion: portionSchema.nullable(),
  /** The household measures to choose from. */
  portions: z.array(portionSchema),
  allergens: z.array(z.enum(ALLERGENS)).nullable(),
  diet: z.enum(DIETS).nullable(),
});
export type DraftItem = z.infer<typeof draftItemSchema>;

export const foodEntrySchema = baseRecordSchema.extend({
  ...foodServingSchema.shape,
  meal: z.enum(MEALS),
  method: z.enum(FOOD_LOG_METHODS),
  loggedAt: instantSchema,
  localDate: localDateSchema,
});
export type FoodEntry = z.infer<typeof foodEntrySchema>;

export const savedMealSchema = baseRecordSchema.extend({
  name: nameSchema,
  items: z.array(foodServingSchema).min(1).max(MAX_SAVED_MEAL_ITEM_COUNT),
});
export type SavedMeal = z.infer<typeof savedMealSchema>;
