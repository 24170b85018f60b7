import { sortItems } from '../collections/lists';
import { createItemName } from '../nutrition/diary/draftItems';
import { sumNutrients } from '../nutrition/food';
import type { SearchableFood } from '../nutrition/matching/commonFood';
import type { FoodIndex } from '../nutrition/matching/foodIndex';
import { tokenizeFoodText } from '../nutrition/matching/foodTokens';
import { resolveIngredientLine } from '../nutrition/matching/resolveIngredientLine';
import type { Ingredient } from '../records/schemas/meals';
import { normalizeText } from '../text/normalizeText';
import { canSuggestIngredients, type DietProfile } from './recipes/recipeConflicts';
import { removeDuplicateRecipes } from './recipes/recipeLists';
import type { RecipeContent } from './recipes/recipeServing';

const IDEA_COUNT = 3;
const STAPLE_NAME_PATTERN = /^(?:Water|Cooking spray|(?:Olive|Vegetable|Canola|Sunflower) oil)$/;
const MISSING_INGREDIENT_PENALTY = 0.5;
/** Having the ingredients that supply most of the calories outweighs having several garnishes. */
const KCAL_COVERAGE_WEIGHT = 3;

export interface FridgeIdea {
  recipe: RecipeContent;
  available: Ingredient[];
  /** Excludes water, cooking oil and spices, which are assumed to be at hand. */
  missing: Ingredient[];
}

interface FridgeFood {
  food: SearchableFood | null;
  tokens: string[];
}

/** Appends `names` to `items`, capitalized, without blanks and repeats. */
export function addFridgeItems(items: readonly string[], names: readonly string[]): string[] {
  const allItems = [...items, ...names.map((name) => createItemName(name.trim()))];
  const keys = allItems.map(normalizeText);
  return allItems.filter((item, index) => keys[index] !== '' && keys.indexOf(normalizeText(item)) === index);
}

/** "Chicken" covers chicken thighs but not chicken broth, which is in another aisle. */
function coversIngredient(index: FoodIndex, { food, tokens }: FridgeFood, ingredient: Ingredient): boolean {
  if (food && food.id === ingredient.foodItemId) return true;
  if (tokens.length === 0 || food?.aisle !== index.foodsById.get(ingredient.foodItemId ?? '')?.aisle) return false;
  const ingredientTokens = tokenizeFoodText(ingredient.name);
  return tokens.every((token) => ingredientTokens.includes(token));
}

function createIdea(index: FoodIndex, fridgeFoods: FridgeFood[], recipe: RecipeContent): FridgeIdea {
  const required = recipe.ingredients.filter(
    ({ name, foodItemId }) =>
      !STAPLE_NAME_PATTERN.test(name) && index.foodsById.get(foodItemId ?? '')?.aisle !== 'spices',
  );
  const available = required.filter((ingredient) =>
    fridgeFoods.some((food) => coversIngredient(index, food, ingredient)),
  );
  return { recipe, available, missing: required.filter((ingredient) => !available.includes(ingredient)) };
}

function scoreIdea({ available, missing }: FridgeIdea): number {
  const kcalCoverage = sumNutrients(available).kcal / Math.max(1, sumNutrients([...available, ...missing]).kcal);
  return available.length - MISSING_INGREDIENT_PENALTY * missing.length + KCAL_COVERAGE_WEIGHT * kcalCoverage;
}

/** Returns the three of `recipes` that make most use of `items`, within the member's diet and allergies. */
export function chooseFridgeIdeas(
  index: FoodIndex,
  items: readonly string[],
  recipes: readonly RecipeContent[],
  profile: DietProfile,
): FridgeIdea[] {
  const fridgeFoods = items.map((item) => {
    const { food, name } = resolveIngredientLine(index, item);
    return { food, tokens: tokenizeFoodText(name) };
  });
  const allowedRecipes = recipes.filter(
    ({ ingredients }) => sumNutrients(ingredients).kcal > 0 && canSuggestIngredients(index, ingredients, profile),
  );
  const ideas = removeDuplicateRecipes(allowedRecipes).map((recipe) => createIdea(index, fridgeFoods, recipe));
  // Ties go by name, so that saving an idea, which moves it within `recipes`, does not change the result.
  const rankedIdeas = sortItems(
    sortItems(ideas, ({ recipe }) => recipe.name),
    scoreIdea,
    'descending',
  );
  return sortItems(rankedIdeas, ({ available }) => Number(available.length === 0)).slice(0, IDEA_COUNT);
}
