import { roundToDecimals, roundToStep } from '../../math/rounding';
import type { DraftItem } from '../../records/schemas/food';
import type { Portion } from '../food';
import { GRAMS_PER_OUNCE } from '../matching/measures';
import type { ServingAmount } from './draftItems';

/** A household measure, or null for grams. */
export type ServingUnit = Portion | null;

const OUNCE: Portion = { label: 'oz', grams: GRAMS_PER_OUNCE };
/** The stepper increments of the units that measure instead of counting pieces. */
const MEASURING_STEPS = new Map([
  ['g', 10],
  ['ml', 10],
  ['oz', 1],
  ['fl oz', 1],
]);
const FRACTIONAL_COUNTS = [0.25, 0.5];

function getUnitLabel(unit: ServingUnit): string {
  return unit?.label ?? 'g';
}

export function getUnitCount({ grams, portion }: ServingAmount): number {
  return roundToDecimals(grams / (portion?.grams ?? 1), 6);
}

export function createAmount(count: number, unit: ServingUnit): ServingAmount {
  return { grams: count * (unit?.grams ?? 1), portion: unit };
}

/** Lists the item's measures, its current one, grams and ounces, each label once. */
export function listServingUnits({ portions, portion }: Pick<DraftItem, 'portions' | 'portion'>): ServingUnit[] {
  const units = [...portions, null, OUNCE, portion];
  return [...new Map(units.map((unit) => [getUnitLabel(unit), unit])).values()];
}

/** Keeps the weight for a measuring unit ("1 medium" to "118 g") and the count between pieces ("2 large" to "2 small"). */
export function convertToUnit(amount: ServingAmount, unit: ServingUnit): ServingAmount {
  const sameWeight = { grams: amount.grams, portion: unit };
  if (MEASURING_STEPS.has(getUnitLabel(unit))) return sameWeight;
  if (!MEASURING_STEPS.has(getUnitLabel(amount.portion))) return createAmount(getUnitCount(amount), unit);
  return createAmount(Math.max(0.25, roundToStep(getUnitCount(sameWeight), 0.25)), unit);
}

/** Returns the next stepper value in `direction` (¼, ½, 1, 2, 3 pieces; multiples of 10 g), or null below the lowest. */
export function stepAmount(amount: ServingAmount, direction: 1 | -1): ServingAmount | null {
  const count = getUnitCount(amount);
  const measuringStep = MEASURING_STEPS.get(getUnitLabel(amount.portion));
  const step = measuringStep ?? 1;
  const fractions = measuringStep === undefined ? FRACTIONAL_COUNTS : [];
  const nextCount =
    direction === 1
      ? Math.min((Math.floor(count / step) + 1) * step, ...fractions.filter((fraction) => fraction > count))
      : Math.max((Math.ceil(count / step) - 1) * step, ...fractions.filter((fraction) => fraction < count));
  return nextCount > 0 ? createAmount(nextCount, amount.portion) : null;
}
