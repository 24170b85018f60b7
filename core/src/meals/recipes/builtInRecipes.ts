import { BREAKFASTS } from '../../../data/recipes/breakfasts';
import { FISH_MAINS } from '../../../data/recipes/fishMains';
import { MEAT_MAINS } from '../../../data/recipes/meatMains';
import { PROTEIN_SIDES, SNACKS } from '../../../data/recipes/snacks';
import { VEGETARIAN_MAINS } from '../../../data/recipes/vegetarianMains';
import { VEGAN_MAINS } from '../../../data/recipes/veganMains';
import { createDraftItem } from '../../nutrition/diary/draftItems';
import { createAmount } from '../../nutrition/diary/servingUnits';
import type { Food } from '../../nutrition/food';
import type { Meal } from '../../nutrition/foodOptions';
import type { FoodIndex } from '../../nutrition/matching/foodIndex';
import type { Ingredient } from '../../records/schemas/meals';
import { createIngredient } from './ingredients';
import type { IngredientDefinition, RecipeDefinition } from './recipeDefinition';
import type { RecipeContent } from './recipeServing';

const ID_PREFIX = 'recipe-';

export const RECIPE_GROUPS: { meals: Meal[]; definitions: RecipeDefinition[] }[] = [
  { meals: ['breakfast'], definitions: BREAKFASTS },
  { meals: ['lunch', 'dinner'], definitions: [...MEAT_MAINS, ...FISH_MAINS, ...VEGETARIAN_MAINS, ...VEGAN_MAINS] },
  { meals: ['snack'], definitions: SNACKS },
];

function mapCommonFoodsByName(index: FoodIndex): Map<string, Food> {
  const commonFoods = [...index.foodsById.values()].filter((food) => food.rank !== undefined);
  return new Map(commonFoods.map((food) => [food.name, food]));
}

/** Omits a definition whose food or portion `foodsByName` lacks. */
function buildIngredients(foodsByName: Map<string, Food>, definitions: IngredientDefinition[]): Ingredient[] {
  return definitions.flatMap(([foodName, amount, portionLabel]) => {
    const food = foodsByName.get(foodName);
    const portion = portionLabel ? food?.portions.find(({ label }) => label === portionLabel) : null;
    return food && portion !== undefined ? createIngredient(createDraftItem(food, createAmount(amount, portion))) : [];
  });
}

export function isBuiltInRecipe({ id }: RecipeContent): boolean {
  return id.startsWith(ID_PREFIX);
}

/** Builds the built-in recipes with the nutrients and labels of `index`. A recipe with a missing food is omitted. */
export function buildBuiltInRecipes(index: FoodIndex): RecipeContent[] {
  const foodsByName = mapCommonFoodsByName(index);
  return RECIPE_GROUPS.flatMap(({ meals, definitions }) =>
    definitions.flatMap(({ slug, ...definition }) => {
      const ingredients = buildIngredients(foodsByName, definition.ingredients);
      if (ingredients.length < definition.ingredients.length) return [];
      return {
        ...definition,
        id: ID_PREFIX + slug,
        meals,
        ingredients,
        sourceUrl: null,
        cookedWeightG: null,
        statedNutrients: null,
      };
    }),
  );
}

/** Builds one serving of each plain food with which a drafted day may reach its protein target. */
export function buildProteinSides(index: FoodIndex): Ingredient[] {
  return buildIngredients(mapCommonFoodsByName(index), PROTEIN_SIDES);
}
