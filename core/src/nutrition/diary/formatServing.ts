import { roundToDecimals } from '../../math/rounding';
import type { FoodServing } from '../../records/schemas/food';
import { formatNumber } from '../../units/formatNumber';

/** Keyed by hundredths. */
const FRACTION_CHARACTERS: Record<number, string> = { 25: '¼', 33: '⅓', 50: '½', 67: '⅔', 75: '¾' };

/** A label's noun, when it is one word after an optional size: "slice", "large bowl", "cup, chopped". */
const LABEL_NOUN_PATTERN = /^(?:(?:small|medium|large|thin|thick) )?[a-zà-ÿ]+(?=$|,| \()/;
/** Sizes, abbreviations and words that are plural already. */
const INVARIABLE_LABEL_PATTERN =
  /^(?:tbsp|tsp|oz|lb|ml|cl|dl|l|g|mini|small|medium|regular|large|jumbo|thin|thick|whole|each|shrimp|.*[^s]s)$/;

/** Returns "2", "½", "1⅓" or "1.2". */
export function formatUnitCount(count: number): string {
  const hundredths = Math.round(count * 100);
  const fraction = FRACTION_CHARACTERS[hundredths % 100];
  if (fraction === undefined) return String(roundToDecimals(count, count < 10 ? 2 : 1));
  return `${Math.floor(hundredths / 100) || ''}${fraction}`;
}

function pluralizeNoun(noun: string): string {
  if (INVARIABLE_LABEL_PATTERN.test(noun)) return noun;
  if (/(?:ss|ch|sh|x|ato)$/.test(noun)) return `${noun}es`;
  return `${noun.replace(/([^aeiou])y$/, '$1ie').replace(/([al])f$/, '$1ve')}s`;
}

export function formatUnitLabel(label: string, count: number): string {
  return roundToDecimals(count, 2) <= 1 ? label : label.replace(LABEL_NOUN_PATTERN, pluralizeNoun);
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
