import { listDates } from '@core/dates/localDate';
import { draftWeek } from '@core/meals/plan/draftWeek';
import {
  type PlanEntryFields,
  type PlannedMeal,
  resolvePlanEntry,
  sumMealsByDate,
} from '@core/meals/plan/plannedMeals';
import { buildBuiltInRecipes } from '@core/meals/recipes/builtInRecipes';
import type { DietProfile } from '@core/meals/recipes/recipeConflicts';
import { createFoodIndex } from '@core/nutrition/matching/foodIndex';
import { draftGoal } from '@core/plan/draftGoal';
import { createGoalIntent } from '@core/plan/goalIntent';
import { GOAL_TYPES } from '@core/plan/goalOptions';
import { getWeightAtBmi } from '@core/plan/memberFacts';
import { ACTIVITY_LEVELS, ALLERGENS, DIETS, SEXES } from '@core/profile/profileOptions';
import type { Targets } from '@core/records/schemas/goal';
import * as fc from 'fast-check';

import { buildBundledFoods } from '../../src/foods/bundled/buildBundledFoods';
import { readDataFiles } from '../../src/foods/bundled/dataFiles';

export interface WeekSample {
  profile: DietProfile;
  targets: Targets;
  seed: number;
}

export const MONDAY = '2027-01-11';

/** The common foods, as the phone holds them. */
export const index = createFoodIndex(
  buildBundledFoods(await readDataFiles()).filter((food) => food.rank !== undefined),
);
export const builtInRecipes = buildBuiltInRecipes(index);

/** The targets that the app itself sets, for any body and goal type. */
const targetsArbitrary = fc
  .record({
    sex: fc.constantFrom(...SEXES),
    ageYears: fc.integer({ min: 18, max: 75 }),
    heightCm: fc.integer({ min: 150, max: 200 }),
    bmi: fc.integer({ min: 19, max: 38 }),
    activityLevel: fc.constantFrom(...ACTIVITY_LEVELS),
    goalType: fc.constantFrom(...GOAL_TYPES),
  })
  .map(({ bmi, goalType, ...facts }): Targets => {
    const weightKg = getWeightAtBmi(facts.heightCm, bmi);
    return draftGoal(
      { ...facts, weightKg, isPregnantOrBreastfeeding: false, units: 'metric' },
      createGoalIntent(goalType),
      MONDAY,
    ).goal;
  });

export function createWeekArbitrary(maxAllergyCount: number): fc.Arbitrary<WeekSample> {
  return fc.record({
    profile: fc.record({
      diet: fc.constantFrom(...DIETS),
      allergies: fc.subarray([...ALLERGENS], { maxLength: maxAllergyCount }),
    }),
    targets: targetsArbitrary,
    seed: fc.nat(),
  });
}

export function draftSampleWeek(
  { profile, targets, seed }: WeekSample,
  overrides: Partial<Parameters<typeof draftWeek>[0]> = {},
): PlannedMeal<PlanEntryFields>[] {
  const days = listDates(MONDAY, '2027-01-17').map((date) => ({ date, targets }));
  const request = { days, plannedMeals: [], recipes: builtInRecipes, index, profile, seed, ...overrides };
  const catalog = { index, recipesById: new Map(request.recipes.map((recipe) => [recipe.id, recipe])) };
  return draftWeek(request).map((entry) => resolvePlanEntry(catalog, entry));
}

/** Returns the share of drafted days that are within 10% of the calorie target and reach 90% of the protein target. */
export function measureOnTargetShare(samples: WeekSample[]): number {
  const daysOnTarget = samples.flatMap((sample) =>
    [...sumMealsByDate(draftSampleWeek(sample)).values()].filter(
      ({ kcal, proteinG }) =>
        Math.abs(kcal / sample.targets.targetKcal - 1) <= 0.1 && proteinG >= 0.9 * sample.targets.proteinG,
    ),
  );
  return daysOnTarget.length / (7 * samples.length);
}
