import { DIETS } from '../../profile/profileOptions';
import type { Profile } from '../../records/schemas/profile';
import type { Food } from '../food';

/**
 * Describes each known conflict between `food` and the member's allergies and diet. The labels of an estimate come from the
 * model, so they read "May contain". An empty list does not mean that the food is safe: labels can be missing.
 */
export function listDietConflicts(
  { allergens, diet, isEstimate }: Pick<Food, 'allergens' | 'diet'> & { isEstimate?: boolean },
  profile: Pick<Profile, 'allergies' | 'diet'>,
): string[] {
  const conflicts = profile.allergies
    .filter((allergen) => allergens?.includes(allergen))
    .map((allergen) => `${isEstimate ? 'May contain' : 'Contains'} ${allergen.replace('_', ' ')}`);
  // DIETS is ordered from the most permissive to the strictest.
  const breaksDiet = diet !== null && DIETS.indexOf(diet) < DIETS.indexOf(profile.diet);
  return breaksDiet ? [...conflicts, `${isEstimate ? 'May not be' : 'Not'} ${profile.diet}`] : conflicts;
}
