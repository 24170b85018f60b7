import { roundToDecimals } from '../../math/rounding';
import type { FoodServing } from '../../records/schemas/food';
import { formatNumber } from '../../units/formatNumber';

/** Keyed by hundredths. */
const FRACTION_CHARACTERS: Record<number, string> = { 25: '¼', 33: '⅓', 50: '½', 67: '⅔', 75: '¾' };

/** Labels also hold sizes and abbreviations ("large", "tbsp"), so only these nouns take a plural. */
const COUNTABLE_NOUN_PATTERN =
  /^(?:(?:small|medium|large|thin|thick) )?(?:bag|ball|bar|biscuit|block|bottle|bowl|breast|bunch|can|chop|clove|container|cookie|cracker|cube|cup|drumstick|ear|egg|fillet|fruit|glass|grape|handful|head|jar|link|mug|nut|package|packet|piece|pinch|pint|plate|ring|roll|sandwich|scoop|serving|sheet|shot|skewer|slice|spear|splash|sprig|square|stalk|steak|stick|strip|thigh|wedge|wing)(?=$|,| \()/;

/** Returns "2", "½", "1⅓" or "1.2". */
export function formatUnitCount(count: number): string {
  const hundredths = Math.round(count * 100);
  const fraction = FRACTION_CHARACTERS[hundredths % 100];
  if (fraction === undefined) return String(roundToDecimals(count, count < 10 ? 2 : 1));
  return `${Math.floor(hundredths / 100) || ''}${fraction}`;
}

export function formatUnitLabel(label: string, count: number): string {
  if (roundToDecimals(count, 2) <= 1) return label;
  return label.replace(COUNTABLE_NOUN_PATTERN, (noun) => (/(ss|ch|sh)$/.test(noun) ? `${noun}es` : `${noun}s`));
}

export function formatGrams(grams: number): string {
  return `${formatNumber(grams, grams < 10 ? 1 : 0)} g`;
}

/** Returns "2 slices" or "80 g", and null for a serving without a weight. */
export function formatAmount({ grams, portion }: Pick<FoodServing, 'grams' | 'portion'>): string | null {
  if (grams === null) return null;
  if (portion === null) return formatGrams(grams);
  const count = grams / portion.grams;
  return `${formatUnitCount(count)} ${formatUnitLabel(portion.label, count)}`;
}

/** Returns "2 large · 100 g" or "80 g", and null for a serving without a weight. */
export function formatServing(serving: Pick<FoodServing, 'grams' | 'portion'>): string | null {
  const amountText = formatAmount(serving);
  return serving.grams !== null && serving.portion ? `${amountText} · ${formatGrams(serving.grams)}` : amountText;
}

export function formatKcal(kcal: number | null, isEstimate: boolean): string {
  return `${isEstimate && kcal !== null ? '≈ ' : ''}${formatNumber(kcal)}`;
}
