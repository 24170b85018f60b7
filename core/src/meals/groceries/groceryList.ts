import { groupItems, sortItems } from '../../collections/lists';
import { formatDateRange } from '../../dates/formatDate';
import { addDays, type LocalDate } from '../../dates/localDate';
import { sumValues } from '../../math/statistics';
import { scaleItem } from '../../nutrition/diary/draftItems';
import { type Aisle, AISLES } from '../../nutrition/matching/commonFood';
import type { FoodIndex } from '../../nutrition/matching/foodIndex';
import { resolveIngredientLine } from '../../nutrition/matching/resolveIngredientLine';
import { deriveRecordId } from '../../records/deriveRecordId';
import type { UnsavedRecord } from '../../records/entities';
import type { GroceryItem, Ingredient } from '../../records/schemas/meals';
import { normalizeText } from '../../text/normalizeText';
import type { UnitSystem } from '../../units/conversions';
import type { MealCatalog, PlanEntryFields, PlannedMeal } from '../plan/plannedMeals';
import { createRecipeServing, type RecipeContent } from '../recipes/recipeServing';
import { describeShoppingAmount, formatShoppingAmount, type ShoppingAmount } from './shoppingAmount';

const AISLE_TITLES: Record<Aisle | 'other', string> = {
  produce: 'Produce',
  meat: 'Meat',
  seafood: 'Fish and seafood',
  dairy: 'Dairy and eggs',
  bakery: 'Bakery',
  grains: 'Grains and pasta',
  canned: 'Cans and jars',
  condiments: 'Oils and sauces',
  spices: 'Spices',
  baking: 'Baking',
  snacks: 'Nuts and snacks',
  frozen: 'Frozen',
  drinks: 'Drinks',
  prepared: 'Ready to eat',
  other: 'Other',
};
const MAX_TYPED_QTY_LENGTH = 30;

export interface GroceryLine {
  /** The record to store when the line is checked or unchecked. */
  item: UnsavedRecord<GroceryItem>;
  aisle: Aisle | 'other';
  /** What the plan has added since the line was checked. */
  addedAmount: ShoppingAmount | null;
  /** The names of the planned recipes that need it. */
  recipeNames: string[];
}

export interface GrocerySection {
  title: string;
  lines: GroceryLine[];
}

interface GroceryRequest {
  catalog: MealCatalog;
  weekStart: LocalDate;
  plannedMeals: readonly PlannedMeal<PlanEntryFields>[];
  storedItems: readonly GroceryItem[];
  units: UnitSystem;
}

type PlannedIngredient = Ingredient & { recipeName: string | null };

/** Lists the ingredients of `servings`, with nested recipes expanded. `parentIds` stops a recipe that contains itself. */
function expandRecipe(
  catalog: MealCatalog,
  recipe: RecipeContent,
  servings: number,
  parentIds: string[] = [],
): Ingredient[] {
  const visitedIds = [...parentIds, recipe.id];
  return recipe.ingredients
    .map((ingredient) => scaleItem(ingredient, servings / recipe.servings))
    .flatMap((ingredient) => {
      const nestedRecipe = catalog.recipesById.get(ingredient.foodItemId ?? '');
      const servingGrams = nestedRecipe && createRecipeServing(nestedRecipe).grams;
      if (!nestedRecipe || !servingGrams || !ingredient.grams || visitedIds.includes(nestedRecipe.id))
        return ingredient;
      return expandRecipe(catalog, nestedRecipe, ingredient.grams / servingGrams, visitedIds);
    });
}

function listPlannedIngredients({ catalog, plannedMeals }: GroceryRequest): PlannedIngredient[] {
  return plannedMeals
    .flatMap(({ entry, recipe, total }) =>
      (recipe ? expandRecipe(catalog, recipe, entry.servings) : [total]).map((ingredient) => ({
        ...ingredient,
        recipeName: recipe?.name ?? null,
      })),
    )
    .filter(({ name }) => name !== 'Water');
}

function findAisle(index: FoodIndex, text: string): GroceryLine['aisle'] {
  return resolveIngredientLine(index, text).food?.aisle ?? 'other';
}

function createPlannedLine(
  { catalog, weekStart, storedItems, units }: GroceryRequest,
  foodKey: string,
  ingredients: PlannedIngredient[],
): GroceryLine {
  const name = ingredients[0]?.name ?? foodKey;
  const food = catalog.index.foodsById.get(foodKey);
  const grams = sumValues(ingredients.map((ingredient) => ingredient.grams ?? 0));
  const amount = describeShoppingAmount(name, grams, food, units);
  // The id depends on the week and the food only, so a check survives any change to the plan.
  const id = deriveRecordId('grocery', weekStart, foodKey);
  const checkedItem = storedItems.find((item) => item.id === id && item.checked);
  const addedGrams = checkedItem && checkedItem.qty !== amount.qty ? grams - (checkedItem.checkedGrams ?? grams) : 0;
  return {
    item: { id, date: weekStart, ...amount, checked: checkedItem !== undefined, isFromPlan: true, checkedGrams: grams },
    aisle: food?.aisle ?? findAisle(catalog.index, name),
    addedAmount: addedGrams > 0 ? describeShoppingAmount(name, addedGrams, food, units) : null,
    recipeNames: [...new Set(ingredients.flatMap(({ recipeName }) => recipeName ?? []))],
  };
}

/** Sums the planned ingredients by food, adds the typed items, and groups them by aisle in store order. */
export function buildGroceryList(request: GroceryRequest): GrocerySection[] {
  const ingredientsByFood = groupItems(
    listPlannedIngredients(request),
    ({ foodItemId, name }) => foodItemId ?? normalizeText(name),
  );
  const plannedLines = [...ingredientsByFood].map(([foodKey, ingredients]) =>
    createPlannedLine(request, foodKey, ingredients),
  );
  const typedLines = request.storedItems
    .filter((item) => !item.isFromPlan)
    .map((item): GroceryLine => ({
      item,
      aisle: findAisle(request.catalog.index, formatShoppingAmount(item)),
      addedAmount: null,
      recipeNames: [],
    }));
  const lines = sortItems([...plannedLines, ...typedLines], ({ item }) => item.name.toLowerCase());
  return [...AISLES, 'other' as const]
    .map((aisle) => ({ title: AISLE_TITLES[aisle], lines: lines.filter((line) => line.aisle === aisle) }))
    .filter((section) => section.lines.length > 0);
}

export function isStillNeeded({ item, addedAmount }: GroceryLine): boolean {
  return !item.checked || addedAmount !== null;
}

/** Separates a leading amount, as in "2 kg potatoes", and keeps the member's words. */
export function parseGroceryText(index: FoodIndex, text: string): ShoppingAmount {
  const line = text.trim();
  const qtyLength = /^\d/.test(line) ? line.indexOf(` ${resolveIngredientLine(index, line).name}`) : -1;
  if (qtyLength < 0 || qtyLength > MAX_TYPED_QTY_LENGTH) return { qty: '', name: line };
  return { qty: line.slice(0, qtyLength).trim(), name: line.slice(qtyLength).trim() };
}

/** Returns what is still to buy, as plain text. */
export function formatGroceryList(sections: readonly GrocerySection[], weekStart: LocalDate): string {
  const paragraphs = sections.flatMap(({ title, lines }) => {
    const amounts = lines.flatMap(({ item, addedAmount }) => (item.checked ? (addedAmount ?? []) : item));
    return amounts.length === 0
      ? []
      : [title, ...amounts.map((amount) => `- ${formatShoppingAmount(amount)}`)].join('\n');
  });
  return [`Groceries, ${formatDateRange(weekStart, addDays(weekStart, 6))}`, ...paragraphs].join('\n\n');
}
