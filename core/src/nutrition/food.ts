import type { Allergen, Diet } from '../profile/profileOptions';

/** One household measure of a food. `label` names a single unit, without a count: "medium", "slice", "cup". */
export interface Portion {
  label: string;
  grams: number;
}

export interface Nutrients {
  kcal: number;
  proteinG: number;
  carbG: number;
  fatG: number;
}

export interface NutrientDensity {
  kcalPer100g: number;
  proteinPer100g: number;
  carbPer100g: number;
  fatPer100g: number;
}

/** Anything that can be logged by weight: a row of the food table, a member's own food, or a recipe. */
export interface Food extends NutrientDensity {
  /** A UUID for a member's food or recipe; never a UUID for a row of the food table. */
  id: string;
  source: 'db' | 'barcode' | 'custom' | 'recipe';
  name: string;
  brand: string | null;
  barcode: string | null;
  /** The first portion is the default. */
  portions: Portion[];
  /** Null when unknown. */
  allergens: Allergen[] | null;
  /** The strictest diet that includes this food; null when unknown. */
  diet: Diet | null;
  /** True for a recipe whose nutrients omit or estimate an ingredient. */
  isEstimate?: boolean;
}

export function findPortion(food: Food, label: string | undefined): Portion | undefined {
  return food.portions.find((portion) => portion.label === label);
}

/** Returns unrounded nutrients for `grams` of a food. */
export function computeNutrients(density: NutrientDensity, grams: number): Nutrients {
  const factor = grams / 100;
  return {
    kcal: density.kcalPer100g * factor,
    proteinG: density.proteinPer100g * factor,
    carbG: density.carbPer100g * factor,
    fatG: density.fatPer100g * factor,
  };
}

/** Sums the known values; a quick-add entry may have null macros. */
export function sumNutrients(items: readonly Record<keyof Nutrients, number | null>[]): Nutrients {
  const totals: Nutrients = { kcal: 0, proteinG: 0, carbG: 0, fatG: 0 };
  for (const item of items) {
    totals.kcal += item.kcal ?? 0;
    totals.proteinG += item.proteinG ?? 0;
    totals.carbG += item.carbG ?? 0;
    totals.fatG += item.fatG ?? 0;
  }
  return totals;
}
