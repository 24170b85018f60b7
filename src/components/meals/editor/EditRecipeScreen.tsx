import { isBuiltInRecipe } from '@core/meals/recipes/builtInRecipes';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useLastPresentValue } from '@/hooks/food/useLastPresentValue';
import { useMealCatalog } from '@/hooks/meals/useMealCatalog';
import { createRecipeForm, EMPTY_RECIPE_FORM } from '@/lib/meals/recipeForm';

import { MissingRecipeScreen } from '../recipes/MissingRecipeScreen';
import { RecipeEditor } from './RecipeEditor';

/** Edits the recipe of the `id` parameter, or a copy if it is built in. Without `id` it creates one. */
export function EditRecipeScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const { index, recipesById, isLoading } = useMealCatalog();
  const recipe = useLastPresentValue(recipesById.get(id ?? '') ?? null);
  if (id === undefined) return <RecipeEditor title="New recipe" initialForm={EMPTY_RECIPE_FORM} />;
  if (!recipe || isLoading) return <MissingRecipeScreen isLoading={isLoading} />;

  const initialForm = createRecipeForm(recipe, index);
  if (isBuiltInRecipe(recipe)) return <RecipeEditor title="Make it yours" initialForm={initialForm} />;
  return <RecipeEditor title="Edit recipe" initialForm={initialForm} storedRecipe={recipe} />;
}
