import type { NumberRange } from '../units/ranges';

export const SEXES = ['female', 'male', 'other'] as const;
export type Sex = (typeof SEXES)[number];

export const ACTIVITY_LEVELS = ['sedentary', 'light', 'moderate', 'high'] as const;
export type ActivityLevel = (typeof ACTIVITY_LEVELS)[number];

export const EXPERIENCE_LEVELS = ['beginner', 'intermediate', 'advanced'] as const;
export type ExperienceLevel = (typeof EXPERIENCE_LEVELS)[number];

export const EQUIPMENT_SETS = ['gym', 'dumbbells', 'bodyweight'] as const;
export type EquipmentSet = (typeof EQUIPMENT_SETS)[number];

export const DIETS = ['omnivore', 'pescatarian', 'vegetarian', 'vegan'] as const;
export type Diet = (typeof DIETS)[number];

export const ALLERGENS = [
  'milk',
  'egg',
  'fish',
  'shellfish',
  'tree_nuts',
  'peanuts',
  'gluten',
  'soy',
  'sesame',
] as const;
export type Allergen = (typeof ALLERGENS)[number];

export const MINIMUM_AGE_YEARS = 18;
export const HEIGHT_CM_RANGE: NumberRange = { min: 100, max: 250 };

export function getBirthYearRange(currentYear: number): NumberRange {
  return { min: 1900, max: currentYear - MINIMUM_AGE_YEARS };
}
