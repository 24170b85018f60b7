import { MAX_INGREDIENT_TEXT_LENGTH, MAX_STEP_COUNT, MAX_STEP_LENGTH } from '@core/meals/mealOptions';
import type { DietProfile } from '@core/meals/recipes/recipeConflicts';
import { createTextSchema, nameSchema } from '@core/records/schemas/fields';
import { z } from 'zod';

import { EXTRACTED_FOOD_INSTRUCTIONS, extractedFoodSchema } from '../food/tasks';
import type { CoachTask, TaskInput } from '../model/task';

const stepsSchema = z.array(createTextSchema(MAX_STEP_LENGTH)).max(MAX_STEP_COUNT);
const ingredientLineSchema = createTextSchema(MAX_INGREDIENT_TEXT_LENGTH);

const extractedDishSchema = extractedFoodSchema.extend({
  menuName: nameSchema,
  ingredients: z.array(nameSchema).max(30),
});
export type ExtractedDish = z.infer<typeof extractedDishSchema>;

const extractMenu: CoachTask<TaskInput, { dishes: ExtractedDish[] }> = {
  outputSchema: z.object({ dishes: z.array(extractedDishSchema).max(80) }),
  instructions: `The images are pages of a restaurant menu. List each dish once, as one restaurant portion with its sides, sauce and cooking fat, and mention any sides in "name". Omit drinks. List no dishes when the images do not show a menu.
- menuName: the dish's name as printed.
- ingredients: the plain English name of each ingredient that the menu mentions for the dish.
${EXTRACTED_FOOD_INSTRUCTIONS}`,
};

const extractedRecipeSchema = z.object({
  name: nameSchema.nullable(),
  servings: z.int().nullable(),
  ingredientLines: z.array(ingredientLineSchema),
  steps: stepsSchema,
});

const extractRecipe: CoachTask<TaskInput & { pageText: string }, z.infer<typeof extractedRecipeSchema>> = {
  outputSchema: extractedRecipeSchema,
  instructions: `"pageText" is the text of a web page. Copy its main recipe; do not add, convert or estimate anything. When it has no recipe, the lists are empty and the other values are null.
- ingredientLines: each ingredient with its amount, as written, without headings.
- servings: the stated number of servings, or null.
- steps: the directions in order, without their numbers.`,
};

const extractFridgeItems: CoachTask<TaskInput, { items: string[] }> = {
  outputSchema: z.object({ items: z.array(nameSchema) }),
  instructions: `The images show a fridge, a pantry or a counter. List each food that you can identify once, by its plain English name, without a brand or an amount, such as "Eggs" or "Red bell pepper". Do not guess the contents of closed containers. The list is empty when no food is visible.`,
};

const suggestedRecipeSchema = z.object({
  name: nameSchema,
  servings: z.int().min(1).max(12),
  ingredientLines: z.array(ingredientLineSchema).min(1).max(20),
  steps: stepsSchema,
});
export type SuggestedRecipe = z.infer<typeof suggestedRecipeSchema>;

const suggestRecipes: CoachTask<TaskInput & DietProfile & { items: string[] }, { recipes: SuggestedRecipe[] }> = {
  outputSchema: z.object({ recipes: z.array(suggestedRecipeSchema).max(8) }),
  instructions: `Suggest five different simple meals that are rich in protein and made mostly from "items". Water, oil, salt and spices are at hand; use at most two other ingredients. Keep to "diet", and use nothing that contains one of "allergies". State no nutrients.
- ingredientLines: the raw weight in grams for all servings and a plain English name, such as "300 g chicken breast".
- steps: two to five short directions, without numbers.`,
};

export const mealTasks = { extractMenu, extractRecipe, extractFridgeItems, suggestRecipes };
