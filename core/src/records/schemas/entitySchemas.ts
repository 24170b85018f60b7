import type { z } from 'zod';

import { chatMessageSchema, proposalSchema } from './chat';
import { customExerciseSchema } from './exercise';
import { foodEntrySchema, foodItemSchema, savedMealSchema } from './food';
import { chapterSchema, goalSchema } from './goal';
import { doseLogSchema, intakeSchema } from './intake';
import { groceryItemSchema, mealPlanEntrySchema, recipeSchema } from './meals';
import { metricSchema } from './metric';
import { profileSchema } from './profile';
import { setLogSchema, workoutPlanDaySchema, workoutSessionSchema } from './workout';

export const ENTITY_SCHEMAS = {
  profiles: profileSchema,
  goals: goalSchema,
  chapters: chapterSchema,
  'food-items': foodItemSchema,
  recipes: recipeSchema,
  'saved-meals': savedMealSchema,
  'meal-plan-entries': mealPlanEntrySchema,
  'grocery-items': groceryItemSchema,
  'food-entries': foodEntrySchema,
  intakes: intakeSchema,
  'dose-logs': doseLogSchema,
  metrics: metricSchema,
  exercises: customExerciseSchema,
  'workout-plan-days': workoutPlanDaySchema,
  'workout-sessions': workoutSessionSchema,
  'set-logs': setLogSchema,
  'chat-messages': chatMessageSchema,
  proposals: proposalSchema,
};

export type RecordsByEntity = { [Name in keyof typeof ENTITY_SCHEMAS]: z.infer<(typeof ENTITY_SCHEMAS)[Name]> };
