import { listDietConflicts } from '../../nutrition/diary/dietConflicts';
import type { FoodIndex } from '../../nutrition/matching/foodIndex';
import type { Ingredient } from '../../records/schemas/meals';
import type { Profile } from '../../records/schemas/profile';
import { combineLabels, inferLabels } from '../dietLabels';

export type DietProfile = Pick<Profile, 'allergies' | 'diet'>;

type LabeledItem = Pick<Ingredient, 'name' | 'allergens' | 'diet' | 'isEstimate'>;

function hasRestrictions({ allergies, diet }: DietProfile): boolean {
  return allergies.length > 0 || diet !== 'omnivore';
}

function hasTableLabels({ allergens, diet, isEstimate }: LabeledItem): boolean {
  return allergens !== null && diet !== null && !isEstimate;
}

/** Describes each conflict once. An ingredient without labels is judged by the foods that it mentions, as "May contain". */
export function listIngredientConflicts(
  index: FoodIndex,
  ingredients: readonly LabeledItem[],
  profile: DietProfile,
): string[] {
  if (!hasRestrictions(profile)) return [];
  const knownLabels = combineLabels(ingredients.filter(({ isEstimate }) => !isEstimate));
  const possibleLabels = combineLabels(
    ingredients
      .filter((ingredient) => !hasTableLabels(ingredient))
      .flatMap((ingredient) => [ingredient, inferLabels(index, ingredient.name)]),
  );
  const restrictions: DietProfile[] = [
    ...profile.allergies.map((allergen): DietProfile => ({ allergies: [allergen], diet: 'omnivore' })),
    { allergies: [], diet: profile.diet },
  ];
  return restrictions.flatMap((restriction) => {
    const knownConflicts = listDietConflicts(knownLabels, restriction);
    return knownConflicts.length > 0
      ? knownConflicts
      : listDietConflicts({ ...possibleLabels, isEstimate: true }, restriction);
  });
}

/**
 * Lists the ingredients that cannot be checked against `profile`; none when it has no restriction. A recipe used as an
 * ingredient counts as unchecked, because its labels cover only those of its own ingredients that have labels.
 */
export function listUncheckedIngredients(
  index: FoodIndex,
  ingredients: readonly Ingredient[],
  profile: DietProfile,
): Ingredient[] {
  if (!hasRestrictions(profile)) return [];
  return ingredients.filter(
    (ingredient) => !hasTableLabels(ingredient) || index.foodsById.get(ingredient.foodItemId ?? '')?.source !== 'db',
  );
}

/** Tells whether the app may propose `ingredients` by itself: each one was checked, and none conflicts. */
export function canSuggestIngredients(
  index: FoodIndex,
  ingredients: readonly Ingredient[],
  profile: DietProfile,
): boolean {
  return (
    listUncheckedIngredients(index, ingredients, profile).length === 0 &&
    listDietConflicts(combineLabels(ingredients), profile).length === 0
  );
}
