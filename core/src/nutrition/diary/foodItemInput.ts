import { roundToDecimals } from '../../math/rounding';
import type { RecordFields } from '../../records/entities';
import type { FoodItem } from '../../records/schemas/food';
import { KILOJOULES_PER_KCAL } from '../../units/conversions';
import { formatInputNumber, formatNumber } from '../../units/formatNumber';
import { parseNumber } from '../../units/parseNumber';
import { isInRange } from '../../units/ranges';
import { computeNutrients, type NutrientDensity } from '../food';
import { GRAMS_RANGE, KCAL_PER_100G_RANGE, MACRO_PER_100G_RANGE } from '../foodOptions';
import { parseBarcodeDigits } from './memberFoods';

export const LABEL_BASES = ['serving', '100g'] as const;
export const ENERGY_UNITS = ['kcal', 'kJ'] as const;
/** Labels round each macro, so their sum can exceed the weight a little. */
export const MAX_MACRO_SUM_PER_100G = 110;

/** The text of the custom food form. `basis` says which amount the energy and macros describe. */
export interface FoodItemInput {
  name: string;
  brand: string;
  barcode: string;
  servingLabel: string;
  servingGrams: string;
  basis: (typeof LABEL_BASES)[number];
  energy: string;
  energyUnit: (typeof ENERGY_UNITS)[number];
  proteinG: string;
  carbG: string;
  fatG: string;
}

export type FoodItemErrors = Partial<Record<keyof FoodItemInput, string>>;

type FoodItemFields = Omit<RecordFields<FoodItem>, 'allergens'>;

export const EMPTY_FOOD_ITEM_INPUT: FoodItemInput = {
  name: '',
  brand: '',
  barcode: '',
  servingLabel: '',
  servingGrams: '',
  basis: 'serving',
  energy: '',
  energyUnit: 'kcal',
  proteinG: '',
  carbG: '',
  fatG: '',
};

export function createFoodItemInput(food: Omit<FoodItemFields, 'source'>): FoodItemInput {
  const [portion] = food.portions;
  const nutrients = computeNutrients(food, portion?.grams ?? 100);
  return {
    name: food.name,
    brand: food.brand ?? '',
    barcode: food.barcode ?? '',
    servingLabel: portion?.label ?? '',
    servingGrams: formatInputNumber(portion?.grams ?? null),
    basis: portion ? 'serving' : '100g',
    energy: formatInputNumber(nutrients.kcal),
    energyUnit: 'kcal',
    proteinG: formatInputNumber(nutrients.proteinG),
    carbG: formatInputNumber(nutrients.carbG),
    fatG: formatInputNumber(nutrients.fatG),
  };
}

/** Converts the nutrient fields from `basisGrams` to 100 g. With an unknown basis, only their syntax is checked. */
function parseDensity(
  input: FoodItemInput,
  basisGrams: number | null,
  locale: string,
): { density: NutrientDensity; errors: FoodItemErrors } {
  const errors: FoodItemErrors = {};
  const excessMessage = `Too much for ${formatNumber(basisGrams, 1)} g.`;

  function readPer100g(field: 'energy' | 'proteinG' | 'carbG' | 'fatG', max: number, unitFactor = 1): number {
    const value = parseNumber(input[field], locale);
    const per100g =
      value === null || basisGrams === null ? 0 : roundToDecimals((value * unitFactor * 100) / basisGrams, 6);
    if (value === null) errors[field] = 'Enter a number, 0 for none.';
    else if (per100g > max) errors[field] = excessMessage;
    return per100g;
  }

  const kcalPerUnit = input.energyUnit === 'kJ' ? 1 / KILOJOULES_PER_KCAL : 1;
  const density = {
    kcalPer100g: readPer100g('energy', KCAL_PER_100G_RANGE.max, kcalPerUnit),
    proteinPer100g: readPer100g('proteinG', MACRO_PER_100G_RANGE.max),
    carbPer100g: readPer100g('carbG', MACRO_PER_100G_RANGE.max),
    fatPer100g: readPer100g('fatG', MACRO_PER_100G_RANGE.max),
  };
  if (density.proteinPer100g + density.carbPer100g + density.fatPer100g > MAX_MACRO_SUM_PER_100G) {
    errors.basis = `Protein, carbs and fat add up to more than ${formatNumber(basisGrams, 1)} g. Check which amount the label describes.`;
  }
  return { density, errors };
}

/** Returns the fields of a FoodItem, or null and a message for each invalid field. */
export function parseFoodItemInput(
  input: FoodItemInput,
  locale: string,
): { fields: FoodItemFields | null; errors: FoodItemErrors } {
  const typedGrams = parseNumber(input.servingGrams, locale);
  const servingGrams = typedGrams !== null && isInRange(typedGrams, GRAMS_RANGE) ? typedGrams : null;
  const { density, errors } = parseDensity(input, input.basis === 'serving' ? servingGrams : 100, locale);
  const name = input.name.trim();
  const barcode = parseBarcodeDigits(input.barcode);
  // A portion's label names one unit, so "1 bar" is stored as "bar".
  const servingLabel = input.servingLabel.trim().replace(/^1\s+(?=\D)/, '');
  const needsServingGrams = input.basis === 'serving' || servingLabel !== '' || input.servingGrams.trim() !== '';

  if (name === '') errors.name = 'Give this food a name.';
  if (barcode === null && input.barcode.trim() !== '') errors.barcode = 'A barcode has 6 to 14 digits.';
  if (servingGrams === null && needsServingGrams) errors.servingGrams = 'Enter 1 to 5,000 g.';
  if (Object.keys(errors).length > 0) return { fields: null, errors };

  const portions = servingGrams === null ? [] : [{ label: servingLabel || 'serving', grams: servingGrams }];
  const source = barcode === null ? 'custom' : 'barcode';
  return { fields: { source, name, brand: input.brand.trim() || null, barcode, portions, ...density }, errors };
}
