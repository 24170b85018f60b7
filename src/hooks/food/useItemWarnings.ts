import { listIngredientConflicts } from '@core/meals/recipes/recipeConflicts';
import type { DraftItem } from '@core/records/schemas/food';

import { describeOmittedIngredients } from '@/lib/meals/describeMeals';

import { useProfile } from '../useProfile';
import { useRecords } from '../useRecords';
import { useCommonFoodIndex } from './useFoodIndex';

interface ItemWarnings {
  /** Conflicts with the member's allergies and diet. */
  conflicts: string[];
  /** Ingredients that a recipe's nutrients omit, and amounts that the member did not state. */
  notes: string[];
}

/** Returns the function that lists the warnings of `items`. A member's recipe is checked through its ingredients. */
export function useItemWarnings(): (items: readonly DraftItem[]) => ItemWarnings {
  const profile = useProfile();
  const { index } = useCommonFoodIndex();
  const memberRecipes = useRecords('recipes');

  return (items) => {
    const recipes = memberRecipes.filter(({ id }) => items.some((item) => item.foodItemId === id));
    const ingredients = recipes.flatMap((recipe) => recipe.ingredients);
    const guessNote = items.some((item) => item.isAmountGuessed) ? 'I guessed this amount' : null;
    return {
      conflicts: listIngredientConflicts(index, [...items, ...ingredients], profile),
      notes: [describeOmittedIngredients(recipes), guessNote].filter((note) => note !== null),
    };
  };
}
