import { groupItems } from '../../collections/lists';
import { addDays, listDates, type LocalDate } from '../../dates/localDate';
import { createDraftItem, createUnmatchedItem, scaleItem } from '../../nutrition/diary/draftItems';
import { type Food, type Nutrients, sumNutrients } from '../../nutrition/food';
import type { FoodIndex } from '../../nutrition/matching/foodIndex';
import type { RecordFields, UnsavedRecord } from '../../records/entities';
import type { Ingredient, MealPlanEntry } from '../../records/schemas/meals';
import { createIngredient } from '../recipes/ingredients';
import { createRecipeServing, type RecipeContent } from '../recipes/recipeServing';

export type PlanEntryFields = RecordFields<MealPlanEntry>;

/** The recipe or food of a plan entry. */
export type PlanSource = Pick<MealPlanEntry, 'recipeId' | 'foodItemId'> & { serving: Ingredient };

export interface MealCatalog {
  index: FoodIndex;
  /** The member's recipes and the built-in ones. */
  recipesById: ReadonlyMap<string, RecipeContent>;
}

export interface PlannedMeal<Entry extends PlanEntryFields = UnsavedRecord<MealPlanEntry>> {
  entry: Entry;
  /** Null for a food or a deleted recipe. */
  recipe: RecipeContent | null;
  serving: Ingredient;
  /** `serving` multiplied by `entry.servings`. */
  total: Ingredient;
}

export function createRecipeSource(recipe: RecipeContent): PlanSource {
  return { recipeId: recipe.id, foodItemId: null, serving: createRecipeServing(recipe) };
}

export function createFoodSource(food: Food): PlanSource {
  const serving = createIngredient(createDraftItem(food));
  return food.source === 'recipe'
    ? { recipeId: food.id, foodItemId: null, serving }
    : { recipeId: null, foodItemId: food.id, serving };
}

function getStoredServing(index: FoodIndex, entry: PlanEntryFields): Ingredient {
  if (entry.serving) return entry.serving;
  const food = index.foodsById.get(entry.foodItemId ?? '');
  return createIngredient(food ? createDraftItem(food) : createUnmatchedItem('Planned meal', null));
}

export function resolvePlanEntry<Entry extends PlanEntryFields>(
  { index, recipesById }: MealCatalog,
  entry: Entry,
): PlannedMeal<Entry> {
  const recipe = recipesById.get(entry.recipeId ?? '') ?? null;
  const serving = recipe ? createRecipeServing(recipe) : getStoredServing(index, entry);
  return { entry, recipe, serving, total: scaleItem(serving, entry.servings) };
}

/** Returns the totals of each date that has a meal. */
export function sumMealsByDate(plannedMeals: readonly PlannedMeal<PlanEntryFields>[]): Map<LocalDate, Nutrients> {
  const mealsByDate = groupItems(plannedMeals, ({ entry }) => entry.date);
  return new Map([...mealsByDate].map(([date, meals]) => [date, sumNutrients(meals.map(({ total }) => total))]));
}

/** Lists the days of the week of `weekStart` that are not before `today`. */
export function listRemainingDates(weekStart: LocalDate, today: LocalDate): LocalDate[] {
  return listDates(weekStart, addDays(weekStart, 6)).filter((date) => date >= today);
}

export function hasEntryInSlot(
  entries: readonly PlanEntryFields[],
  slot: Pick<MealPlanEntry, 'date' | 'meal'>,
): boolean {
  return entries.some(({ date, meal }) => date === slot.date && meal === slot.meal);
}

/** Returns `previousEntries` a week later, for those meals of `dates` that `currentEntries` leave empty. */
export function repeatPreviousWeek(
  previousEntries: readonly PlanEntryFields[],
  currentEntries: readonly PlanEntryFields[],
  dates: readonly LocalDate[],
): PlanEntryFields[] {
  return previousEntries
    .map((entry) => ({ ...entry, date: addDays(entry.date, 7) }))
    .filter((entry) => dates.includes(entry.date) && !hasEntryInSlot(currentEntries, entry));
}
