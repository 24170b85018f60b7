import { listIngredientConflicts } from '@core/meals/recipes/recipeConflicts';
import { countOmittedIngredients, type RecipeContent } from '@core/meals/recipes/recipeServing';
import type { FoodIndex } from '@core/nutrition/matching/foodIndex';
import { formatCount } from '@core/units/formatNumber';
import type { ReactElement } from 'react';

import { useProfile } from '@/hooks/useProfile';

import { BadgeRow } from '../BadgeRow';

/** Flags a recipe's allergy and diet conflicts, and the ingredients that its nutrients omit. */
export function RecipeBadges({ index, recipe }: { index: FoodIndex; recipe: RecipeContent }): ReactElement {
  const conflicts = listIngredientConflicts(index, recipe.ingredients, useProfile());
  const omittedCount = countOmittedIngredients(recipe);
  const notes = omittedCount > 0 ? [`${formatCount(omittedCount, 'ingredient')} not counted`] : [];
  return <BadgeRow conflicts={conflicts} notes={notes} noteColor="warning" />;
}
