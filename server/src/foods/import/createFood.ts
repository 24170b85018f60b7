import { clampValue, roundToDecimals } from '@core/math/rounding';
import { normalizeBarcode } from '@core/nutrition/barcode';
import type { Food, NutrientDensity } from '@core/nutrition/food';
import { KCAL_PER_100G_RANGE, MACRO_PER_100G_RANGE } from '@core/nutrition/foodOptions';
import { KILOJOULES_PER_KCAL } from '@core/units/conversions';
import type { NumberRange } from '@core/units/ranges';

import { removeDuplicatePortions } from '../portions';
import { getBarcodeFoodId } from '../queries';
import type { IncomingFood } from '../writeFoods';

export type SkipReason =
  'unreadable record' | 'no name' | 'missing nutrients' | 'nutrients out of range' | 'energy contradicts macros';

/** Values per 100 g; undefined where the source has none. */
export interface SourceNutrients {
  kcal?: number;
  kilojoules?: number;
  protein?: number;
  carb?: number;
  fat?: number;
  alcohol?: number;
}

/** A record of either source, before validation. */
export interface SourceFood extends Pick<Food, 'portions' | 'allergens' | 'diet'> {
  /** The id to use if `code` is not a valid barcode. */
  fallbackId: string;
  code: string;
  name: string;
  brand: string;
  nutrients: SourceNutrients;
  /** Whether anyone can edit the values, so that they need a check against each other. */
  isCrowdsourced: boolean;
  scanCount: number;
  revision: number;
}

const MAX_NAME_LENGTH = 200;
const MAX_PORTION_COUNT = 10;
/** Rounding on a small serving's label inflates values per 100 g: 130 kcal in 14 g of oil is 929. */
const LABEL_ROUNDING_FACTOR = 1.05;
/** Carbohydrate is measured by difference, so it can be slightly negative. */
const MIN_MACRO_GRAMS = -1;
const ENERGY_TOLERANCE_KCAL = 20;

/** Returns storable text, in title case if `text` is in capitals. */
function cleanText(text: string): string {
  const cleanedText = text
    .slice(0, MAX_NAME_LENGTH)
    .replace(/""/g, '"')
    .replace(/[\s\p{Control}\p{Surrogate}]+/gu, ' ')
    .trim();
  if (/\p{Ll}/u.test(cleanedText)) return cleanedText;
  return cleanedText.replace(/(?<=[\p{L}\d]['’]?)\p{Lu}/gu, (letter) => letter.toLowerCase());
}

function fitToRange(value: number, range: NumberRange): number {
  return roundToDecimals(clampValue(value, range.min, range.max), 2);
}

function createDensity({ nutrients, isCrowdsourced }: SourceFood): NutrientDensity | SkipReason {
  const { kilojoules, protein = 0, carb = 0, fat = 0, alcohol = 0 } = nutrients;
  const macroKcal = 4 * protein + 4 * carb + 9 * fat + 7 * alcohol;
  const statedKcal = nutrients.kcal ?? (kilojoules === undefined ? undefined : kilojoules / KILOJOULES_PER_KCAL);

  // An absent macro is zero only if the others account for the stated energy.
  const hasAllMacros = ![nutrients.protein, nutrients.carb, nutrients.fat].includes(undefined);
  const isEnergyExplained =
    statedKcal !== undefined && statedKcal <= macroKcal * LABEL_ROUNDING_FACTOR + ENERGY_TOLERANCE_KCAL;
  if (!hasAllMacros && !isEnergyExplained) return 'missing nutrients';

  const kcal = statedKcal ?? macroKcal;
  const isTooLow = kcal < 0 || Math.min(protein, carb, fat) < MIN_MACRO_GRAMS;
  const isTooHigh =
    kcal > KCAL_PER_100G_RANGE.max * LABEL_ROUNDING_FACTOR ||
    protein + carb + fat > MACRO_PER_100G_RANGE.max * LABEL_ROUNDING_FACTOR;
  if (isTooLow || isTooHigh) return 'nutrients out of range';

  // Fiber and sugar alcohols give little energy, so carbohydrate sets no lower bound.
  const isPlausible =
    kcal <= 2 * macroKcal + ENERGY_TOLERANCE_KCAL && 2 * kcal + ENERGY_TOLERANCE_KCAL >= macroKcal - 4 * carb;
  if (isCrowdsourced && !isPlausible) return 'energy contradicts macros';

  return {
    kcalPer100g: fitToRange(kcal, KCAL_PER_100G_RANGE),
    proteinPer100g: fitToRange(protein, MACRO_PER_100G_RANGE),
    carbPer100g: fitToRange(carb, MACRO_PER_100G_RANGE),
    fatPer100g: fitToRange(fat, MACRO_PER_100G_RANGE),
  };
}

/** Validates `source` and returns its food, or the reason to skip it. */
export function createFood(source: SourceFood): IncomingFood | SkipReason {
  const name = cleanText(source.name);
  if (!/[\p{L}\p{N}]/u.test(name)) return 'no name';
  const density = createDensity(source);
  if (typeof density === 'string') return density;

  // Some makers submit a UPC-A as a number, without its leading zeros.
  const barcode = normalizeBarcode(/^\d{9,11}$/.test(source.code) ? source.code.padStart(12, '0') : source.code);
  return {
    ...density,
    id: barcode === null ? source.fallbackId : getBarcodeFoodId(barcode),
    source: 'db',
    name,
    brand: cleanText(source.brand) || null,
    barcode,
    portions: removeDuplicatePortions(source.portions).slice(0, MAX_PORTION_COUNT),
    allergens: source.allergens,
    diet: source.diet,
    scanCount: source.scanCount,
    revision: source.revision,
  };
}
