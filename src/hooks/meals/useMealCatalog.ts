import type { MealCatalog } from '@core/meals/plan/plannedMeals';
import { buildBuiltInRecipes, isBuiltInRecipe } from '@core/meals/recipes/builtInRecipes';
import { removeDuplicateRecipes } from '@core/meals/recipes/recipeLists';
import type { RecipeContent } from '@core/meals/recipes/recipeServing';
import { useMemo } from 'react';

import { useFoodIndex } from '../food/useFoodIndex';
import { useRecords } from '../useRecords';

export interface MealCatalogState extends MealCatalog {
  /** True until the cached foods, from which the built-in recipes are computed, have been read. */
  isLoading: boolean;
  /** The member's recipes, then the built-in ones of which they have no copy. */
  recipes: RecipeContent[];
}

export function useMealCatalog(): MealCatalogState {
  const { index, isLoading } = useFoodIndex();
  const memberRecipes = useRecords('recipes');
  return useMemo(() => {
    const allRecipes = [...memberRecipes, ...buildBuiltInRecipes(index)];
    return {
      index,
      isLoading,
      recipes: [...memberRecipes, ...removeDuplicateRecipes(allRecipes).filter(isBuiltInRecipe)],
      recipesById: new Map(allRecipes.map((recipe) => [recipe.id, recipe])),
    };
  }, [index, isLoading, memberRecipes]);
}
