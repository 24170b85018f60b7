import { ENERGY_UNITS, LABEL_BASES } from '@core/nutrition/diary/foodItemInput';
import { ALLERGENS, DIETS } from '@core/profile/profileOptions';
import { nameSchema } from '@core/records/schemas/fields';
import { z } from 'zod';

import type { CoachTask, TaskInput } from '../model/task';

/** The numbers are checked by `resolveExtractedFood`, so that one implausible estimate does not fail a whole meal. */
export const extractedFoodSchema = z.object({
  name: nameSchema,
  grams: z.number(),
  isAmountGuessed: z.boolean(),
  kcalPer100g: z.number(),
  proteinPer100g: z.number(),
  carbPer100g: z.number(),
  fatPer100g: z.number(),
  allergens: z.array(z.enum(ALLERGENS)),
  diet: z.enum(DIETS),
});
export type ExtractedFood = z.infer<typeof extractedFoodSchema>;

export const EXTRACTED_FOOD_INSTRUCTIONS = `- name: the food's plain English name with its preparation and without an amount, such as "Grilled chicken breast".
- grams: the edible weight of the whole amount. isAmountGuessed is false only when a weight or volume is stated or shown.
- kcalPer100g, proteinPer100g, carbPer100g and fatPer100g: your estimate for 100 g, not for the whole amount.
- allergens: each one that the food usually contains. diet: the strictest diet that includes the food.`;

interface MealTaskInput extends TaskInput {
  /** The parts of a typed or spoken meal that match nothing in the food table. */
  phrases: string[];
  /** The member's remark on `images`. */
  caption: string | null;
}

const extractedMealSchema = z.object({
  items: z.array(extractedFoodSchema.extend({ phraseIndex: z.int().nullable() })).max(50),
});

const extractMealItems: CoachTask<MealTaskInput, z.infer<typeof extractedMealSchema>> = {
  outputSchema: extractedMealSchema,
  instructions: `List the foods and drinks that "phrases" name or that the images show. Several images are views of one meal, so list each food once. "caption" is the member's remark on the images; a food or amount that it states takes precedence. Include visible sauces, dressings and cooking fat. Omit anything that is not a food or that you do not recognize.
- phraseIndex: the zero-based index of the phrase that names the food; null for a food in an image.
${EXTRACTED_FOOD_INSTRUCTIONS}`,
};

const printedNumberSchema = z.number().min(0).nullable();

export const nutritionLabelSchema = z.object({
  name: nameSchema.nullable(),
  brand: nameSchema.nullable(),
  servingLabel: nameSchema.nullable(),
  servingGrams: printedNumberSchema,
  basis: z.enum(LABEL_BASES),
  energy: printedNumberSchema,
  energyUnit: z.enum(ENERGY_UNITS),
  proteinG: printedNumberSchema,
  carbG: printedNumberSchema,
  fatG: printedNumberSchema,
});

const extractNutritionLabel: CoachTask<TaskInput, z.infer<typeof nutritionLabelSchema>> = {
  outputSchema: nutritionLabelSchema,
  instructions: `The images show a food package. Copy its nutrition label as printed; do not convert, calculate or estimate. A value that is absent or unreadable is null, and so is every value when there is no nutrition label.
- name and brand: the product's, if visible.
- servingLabel: one word for a whole serving, such as "bar" or "cup"; null when a serving is several pieces or a fraction. servingGrams: its weight in grams or volume in milliliters.
- basis: the column that you copy. Use "100g" when the label has a column for 100 g or 100 ml, and "serving" otherwise.
- energy and energyUnit: kcal (Calories) when printed, and kJ otherwise.
- proteinG, carbG (total carbohydrate) and fatG (total fat): grams, from the same column.`,
};

export const foodTasks = { extractMealItems, extractNutritionLabel };
