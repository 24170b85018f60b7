import { listIngredientConflicts } from '@core/meals/recipes/recipeConflicts';
import type { RecipeContent } from '@core/meals/recipes/recipeServing';
import type { FoodIndex } from '@core/nutrition/matching/foodIndex';
import type { ReactElement } from 'react';

import { useProfile } from '@/hooks/useProfile';
import { describeOmittedIngredients } from '@/lib/meals/describeMeals';

import { BadgeRow } from '../BadgeRow';

/** Flags a recipe's allergy and diet conflicts, and the ingredients that its nutrients omit. */
export function RecipeBadges({ index, recipe }: { index: FoodIndex; recipe: RecipeContent }): ReactElement {
  const conflicts = listIngredientConflicts(index, recipe.ingredients, useProfile());
  const omissionNote = describeOmittedIngredients([recipe]);
  return <BadgeRow conflicts={conflicts} notes={omissionNote ? [omissionNote] : []} noteColor="warning" />;
}
