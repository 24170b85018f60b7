import { roundToDecimals } from '@core/math/rounding';
import type { Portion } from '@core/nutrition/food';
import { GRAMS_RANGE } from '@core/nutrition/foodOptions';
import { findMeasure } from '@core/nutrition/matching/measures';
import { expandFractionCharacters, parseNumber } from '@core/units/parseNumber';

/** Up to 40 printable characters, of which the first is a letter. */
const LABEL_PATTERN = /^\p{L}\P{C}{0,39}$/u;
const DESCRIPTION_PATTERN = /^(\d+ \d+\/\d+|\d+\/\d+|\d*[.,]?\d+)?\s*([^,(]*)/;
/** Unit codes of FoodData Central's branded foods. */
const UNIT_CODES = new Map([
  ['onz', 'oz'],
  ['oza', 'fl oz'],
  ['grm', 'g'],
  ['mlt', 'ml'],
]);

function singularizeLabel(label: string): string {
  return label
    .replace(/(rr|tt|nd|mm|tr)ies$/, '$1y')
    .replace(/(ch|sh|to)es$/, '$1')
    .replace(/([^su])s$/, '$1');
}

/**
 * Converts a household measure such as "2 cookies (30 g)" or ".5 cup, chopped", which weighs `totalGrams`, to the
 * portion of one unit. Returns null when `description` is empty or only a weight or metric volume.
 */
export function createPortion(description: string, totalGrams: number): Portion | null {
  const [, countText = '1', unitText = ''] =
    DESCRIPTION_PATTERN.exec(expandFractionCharacters(description).trim().toLowerCase()) ?? [];
  const count = parseNumber(countText);
  const unit = unitText.replace(/\s+/g, ' ').trim();
  const measure = findMeasure(UNIT_CODES.get(unit) ?? unit);
  if (!count || !LABEL_PATTERN.test(unit) || measure?.kind === 'weight' || measure?.label === 'ml') return null;

  const isAbbreviated = measure?.kind === 'volume' || measure?.label === 'leaf';
  const label = isAbbreviated ? measure.label : count > 1 ? singularizeLabel(unit) : unit;
  const grams = roundToDecimals(totalGrams / count, 2);
  return grams > 0 && grams <= GRAMS_RANGE.max ? { label, grams } : null;
}

/** Keeps the first portion of each label. */
export function removeDuplicatePortions(portions: Portion[]): Portion[] {
  return portions.filter((portion, index) => portions.findIndex(({ label }) => label === portion.label) === index);
}
