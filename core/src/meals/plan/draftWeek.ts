import { countDaysBetween, type LocalDate } from '../../dates/localDate';
import { scaleItem } from '../../nutrition/diary/draftItems';
import { sumNutrients } from '../../nutrition/food';
import { type Meal, MEALS } from '../../nutrition/foodOptions';
import type { FoodIndex } from '../../nutrition/matching/foodIndex';
import type { Targets } from '../../records/schemas/goal';
import { buildProteinSides, isBuiltInRecipe } from '../recipes/builtInRecipes';
import { canSuggestIngredients, type DietProfile } from '../recipes/recipeConflicts';
import type { RecipeContent } from '../recipes/recipeServing';
import { chooseDayOptions, type SlotOption } from './chooseDayOptions';
import { createRecipeSource, type PlanEntryFields, type PlannedMeal, type PlanSource } from './plannedMeals';

const SERVING_COUNTS = [0.5, 0.75, 1, 1.25, 1.5, 2, 2.5, 3];
const SIDE_SERVING_COUNTS = [1, 1.5, 2];
const KCAL_SHARES: Record<Meal, number> = { breakfast: 0.25, lunch: 0.31, dinner: 0.33, snack: 0.11 };
/** The meal of the next day at which a meal's leftovers are eaten. */
const LEFTOVER_MEALS: Partial<Record<Meal, Meal>> = { breakfast: 'breakfast', dinner: 'lunch' };

// The costs are on the scale of `computeDayCost`, in which missing the calories by 5% costs 0.2.
const SHARE_COST_WEIGHT = 25;
const FRACTIONAL_SERVING_COST = 0.04;
const SIDE_COST = 0.05;
const MEMBER_RECIPE_COST = -0.2;
const MAX_RANDOM_COST = 0.25;
const REPEAT_COST = 0.15;
const CONSECUTIVE_DAY_COST = 0.3;
/** Leftovers are preferred to a new recipe: they need no cooking, and keep the grocery list short. */
const LEFTOVER_COST = -0.3;

interface PlanDay {
  date: LocalDate;
  targets: Targets;
}

interface WeekRequest {
  days: readonly PlanDay[];
  /** These stay as they are, and only the other meals are drafted. */
  plannedMeals: readonly PlannedMeal<PlanEntryFields>[];
  recipes: readonly RecipeContent[];
  index: FoodIndex;
  profile: DietProfile;
  /** The ids of recipes and foods that the member has declined. */
  excludedIds?: readonly string[];
  /** An integer. The same request and seed give the same draft. */
  seed: number;
}

interface Candidate {
  source: PlanSource;
  meals: readonly Meal[];
  servingCounts: number[];
  cost: number;
}

/** A 32-bit linear congruential generator. */
function createRandomGenerator(seed: number): () => number {
  let state = seed;
  return () => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  };
}

function listRecipeCandidates(
  { recipes, index, profile, excludedIds }: WeekRequest,
  getRandom: () => number,
): Candidate[] {
  return recipes.flatMap((recipe) => {
    // The cost is drawn before filtering, so that excluding one recipe leaves the others' costs unchanged.
    const cost = getRandom() * MAX_RANDOM_COST + (isBuiltInRecipe(recipe) ? 0 : MEMBER_RECIPE_COST);
    const source = createRecipeSource(recipe);
    const isUsable =
      source.serving.kcal &&
      !excludedIds?.includes(recipe.id) &&
      canSuggestIngredients(index, recipe.ingredients, profile);
    return isUsable ? { source, meals: recipe.meals, servingCounts: SERVING_COUNTS, cost } : [];
  });
}

function listSideCandidates({ index, profile, excludedIds }: WeekRequest): Candidate[] {
  return buildProteinSides(index)
    .filter(
      (serving) => !excludedIds?.includes(serving.foodItemId ?? '') && canSuggestIngredients(index, [serving], profile),
    )
    .map((serving) => ({
      source: { recipeId: null, foodItemId: serving.foodItemId, serving },
      meals: ['snack'],
      servingCounts: SIDE_SERVING_COUNTS,
      cost: SIDE_COST,
    }));
}

function computeRepeatCost(source: PlanSource, date: LocalDate, meal: Meal, weekEntries: PlanEntryFields[]): number {
  const uses = weekEntries.filter(
    (entry) => entry.recipeId === source.recipeId && entry.foodItemId === source.foodItemId,
  );
  const previousDayUse = uses.find((entry) => countDaysBetween(entry.date, date) === 1);
  if (!previousDayUse) return uses.length * REPEAT_COST;
  const isLeftover = uses.length === 1 && LEFTOVER_MEALS[previousDayUse.meal] === meal;
  return isLeftover ? LEFTOVER_COST : uses.length * REPEAT_COST + CONSECUTIVE_DAY_COST;
}

function listSlotOptions(
  candidates: Candidate[],
  meal: Meal,
  { date, targets }: PlanDay,
  weekEntries: PlanEntryFields[],
): SlotOption[] {
  const options = candidates
    .filter((candidate) => candidate.meals.includes(meal))
    .flatMap(({ source, servingCounts, cost }) => {
      const sourceCost = cost + computeRepeatCost(source, date, meal, weekEntries);
      return servingCounts.map((servings): SlotOption => {
        const nutrients = sumNutrients([scaleItem(source.serving, servings)]);
        const shareCost = SHARE_COST_WEIGHT * (nutrients.kcal / targets.targetKcal - KCAL_SHARES[meal]) ** 2;
        const servingCost = Number.isInteger(servings) ? 0 : FRACTIONAL_SERVING_COST;
        return { meal, source, servings, nutrients, cost: sourceCost + shareCost + servingCost };
      });
    });
  const emptyOption = { meal, source: null, servings: 0, nutrients: sumNutrients([]), cost: 0 };
  return meal === 'snack' || options.length === 0 ? [...options, emptyOption] : options;
}

/** Fills the empty meals of `request.days` toward each day's targets, within the member's diet and allergies. */
export function draftWeek(request: WeekRequest): PlanEntryFields[] {
  const getRandom = createRandomGenerator(request.seed);
  const recipeCandidates = listRecipeCandidates(request, getRandom);
  const sideCandidates = listSideCandidates(request);
  const draftedEntries: PlanEntryFields[] = [];

  for (const day of request.days) {
    const { date, targets } = day;
    const weekEntries = [...request.plannedMeals.map(({ entry }) => entry), ...draftedEntries];
    const dayMeals = request.plannedMeals.filter(({ entry }) => entry.date === date);
    const emptyMeals = MEALS.filter((meal) => !dayMeals.some(({ entry }) => entry.meal === meal));
    const slots = emptyMeals.map((meal) => listSlotOptions(recipeCandidates, meal, day, weekEntries));
    if (emptyMeals.includes('snack')) slots.push(listSlotOptions(sideCandidates, 'snack', day, weekEntries));

    const plannedTotals = sumNutrients(dayMeals.map(({ total }) => total));
    for (const { source, meal, servings } of chooseDayOptions({ slots, plannedTotals, targets }, getRandom)) {
      if (source) draftedEntries.push({ ...source, date, meal, servings });
    }
  }
  return draftedEntries;
}
