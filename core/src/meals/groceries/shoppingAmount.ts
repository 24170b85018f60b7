import { formatUnitCount, formatUnitLabel } from '../../nutrition/diary/formatServing';
import { findPortion, type Portion } from '../../nutrition/food';
import type { SearchableFood } from '../../nutrition/matching/commonFood';
import { CUP_ML } from '../../nutrition/matching/measures';
import { convertToDisplay, type UnitSystem, VOLUME_UNITS, WEIGHT_UNITS } from '../../units/conversions';
import { formatNumber } from '../../units/formatNumber';

/** The two halves of a list line: "6" and "eggs", or "1.2 kg" and "chicken breast". */
export interface ShoppingAmount {
  qty: string;
  name: string;
}

const OUNCES_PER_POUND = 16;
const FLUID_OUNCES_PER_QUART = 32;
const MAX_TABLESPOON_COUNT = 12;
/** An amount that exceeds a step by less than this fraction of it is not rounded up: 2.02 cans are 2 cans. */
const ROUNDING_ALLOWANCE = 0.05;
const WHOLE_ITEM_LABELS = ['medium', 'large'];
const PIECE_LABELS = ['clove', 'stalk', 'slice', 'scoop'];
const SPOONED_AISLES = ['condiments', 'spices', 'baking', 'canned'];
const PROPER_NAME_PATTERN =
  /^(?:American|Brazil|Brussels|Caesar|Canadian|English|French|Greek|Italian|Medjool|Mexican|Parmesan|Swiss|Worcestershire)\b|^\S+\p{Lu}/u;

function roundUp(value: number, step: number): number {
  return Math.max(1, Math.ceil(value / step - ROUNDING_ALLOWANCE)) * step;
}

function formatMetricAmount(amount: number, unit: string, thousandUnit: string): string {
  const roundedAmount = roundUp(amount, amount < 100 ? 5 : 10);
  return roundedAmount < 1000
    ? `${roundedAmount} ${unit}`
    : `${formatNumber(roundUp(amount, 100) / 1000, 1)} ${thousandUnit}`;
}

function formatWeight(grams: number, units: UnitSystem): string {
  if (units === 'metric') return formatMetricAmount(grams, 'g', 'kg');
  const pounds = convertToDisplay(grams / 1000, WEIGHT_UNITS.imperial);
  const ounces = roundUp(pounds * OUNCES_PER_POUND, 1);
  return ounces < OUNCES_PER_POUND ? `${ounces} oz` : `${formatUnitCount(roundUp(pounds, 0.25))} lb`;
}

function formatVolume(milliliters: number, units: UnitSystem): string {
  if (units === 'metric') return formatMetricAmount(milliliters, 'ml', 'L');
  const fluidOunces = roundUp(convertToDisplay(milliliters, VOLUME_UNITS.imperial), 1);
  if (fluidOunces < FLUID_OUNCES_PER_QUART) return `${fluidOunces} fl oz`;
  return `${formatUnitCount(roundUp(fluidOunces / FLUID_OUNCES_PER_QUART, 0.25))} qt`;
}

function formatPieces(grams: number, portion: Portion): string {
  const count = roundUp(grams / portion.grams, 1);
  return `${count} ${formatUnitLabel(portion.label, count)}`;
}

/** Returns the spoon in which a small amount of a pantry food is listed. */
function findSpoon(food: SearchableFood, grams: number): Portion | undefined {
  if (!SPOONED_AISLES.includes(food.aisle ?? '')) return undefined;
  const teaspoon = findPortion(food, 'tsp');
  const tablespoon = findPortion(food, 'tbsp') ?? (teaspoon && { label: 'tbsp', grams: 3 * teaspoon.grams });
  if (!tablespoon || grams > MAX_TABLESPOON_COUNT * tablespoon.grams) return undefined;
  return teaspoon && grams < tablespoon.grams ? teaspoon : tablespoon;
}

/** Returns "chicken breast" for "Chicken breast, raw". */
export function getShoppingName(foodName: string): string {
  const name = foodName.replace(/, raw$/, '');
  return PROPER_NAME_PATTERN.test(name) ? name : name.charAt(0).toLowerCase() + name.slice(1);
}

/** Returns null for a food that is bought by weight. */
function describeByMeasure(
  food: SearchableFood,
  name: string,
  grams: number,
  units: UnitSystem,
): ShoppingAmount | null {
  if (food.aisle === 'meat' || food.aisle === 'seafood') return null;
  const can = food.aisle === 'canned' ? findPortion(food, 'can') : undefined;
  if (can) return { qty: formatPieces(grams, can), name: name.replace(/^canned |, canned$/, '') };

  const [portion] = food.portions;
  const lastWord = name.replace(/.* /, '');
  if (
    portion &&
    (WHOLE_ITEM_LABELS.includes(portion.label) || [portion.label, `${portion.label}s`].includes(lastWord))
  ) {
    const count = roundUp(grams / portion.grams, 1);
    return { qty: String(count), name: name.replace(/[^ ,]+(?=,|$)/, (noun) => formatUnitLabel(noun, count)) };
  }

  const piece = portion && PIECE_LABELS.includes(portion.label) ? portion : findSpoon(food, grams);
  if (piece) return { qty: formatPieces(grams, piece), name };

  const cup = findPortion(food, 'cup');
  const isLiquid = findPortion(food, 'glass') !== undefined || ['juice', 'milk'].includes(lastWord);
  return cup && isLiquid ? { qty: formatVolume((grams / cup.grams) * CUP_ML, units), name } : null;
}

/** Describes `grams` of a food as it is bought, rounded up. Without `food`, its measures are unknown and it is weighed. */
export function describeShoppingAmount(
  foodName: string,
  grams: number,
  food: SearchableFood | undefined,
  units: UnitSystem,
): ShoppingAmount {
  if (grams === 0) return { qty: '', name: foodName };
  const name = getShoppingName(foodName);
  return (food && describeByMeasure(food, name, grams, units)) ?? { qty: formatWeight(grams, units), name };
}

export function formatShoppingAmount({ qty, name }: ShoppingAmount): string {
  return `${qty} ${name}`.trim();
}
