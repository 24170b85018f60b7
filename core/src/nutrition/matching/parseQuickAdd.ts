import { KILOJOULES_PER_KCAL } from '../../units/conversions';
import { parseNumber } from '../../units/parseNumber';

export interface QuickAdd {
  /** The words before the figures: "pizza" in "pizza 450 kcal". */
  name: string | null;
  kcal: number;
  proteinG: number | null;
  carbG: number | null;
  fatG: number | null;
}

type Field = 'kcal' | 'kilojoules' | 'proteinG' | 'carbG' | 'fatG';

const FIELD_SOURCES: [Field, string][] = [
  ['kcal', 'k?cals?|(?:kilo)?calories?'],
  ['kilojoules', 'kj|kilojoules?'],
  ['proteinG', 'p|pro|prot|proteins?'],
  ['carbG', 'c|carbs?|carbohydrates?'],
  ['fatG', 'f|fats?'],
];
const FIELD_PATTERNS = FIELD_SOURCES.map(([field, source]) => [field, new RegExp(`^(?:${source})$`)] as const);
const TOKEN_PATTERN = /\d+(?:[.,]\d+)*|[^\s\d,.;:=/()~+]+/g;
const FILLER_PATTERN = /^(?:g|grams?|of|and|with|about|around|roughly)$/;

function findField(token: string | undefined): Field | undefined {
  return FIELD_PATTERNS.find(([, pattern]) => pattern.test(token ?? ''))?.[0];
}

/** Reads tokens as pairs of a number and a field, in either order. Returns null if any token is left over. */
function parsePairs(tokens: string[], locale: string): Map<Field, number> | null {
  const values = new Map<Field, number>();
  for (let index = 0; index < tokens.length; index += 2) {
    const [first = '', second = ''] = tokens.slice(index, index + 2);
    const field = findField(first) ?? findField(second);
    const value = parseNumber(first, locale) ?? parseNumber(second, locale);
    if (field === undefined || value === null || values.has(field)) return null;
    values.set(field, value);
  }
  return values;
}

function parseFigures(text: string, name: string | null, locale: string): QuickAdd | null {
  const allTokens: string[] = text.toLowerCase().match(TOKEN_PATTERN) ?? [];
  const tokens = allTokens.filter((token) => !FILLER_PATTERN.test(token));
  // A leading number without a unit is calories, unless it is a food's amount: "rice 150", "150 g".
  const allowsBareCalories = name === null && !/^g/.test(allTokens[1] ?? '');
  const values = parsePairs(tokens, locale) ?? (allowsBareCalories ? parsePairs(['kcal', ...tokens], locale) : null);

  const kilojoules = values?.get('kilojoules');
  const kcal = values?.get('kcal') ?? (kilojoules === undefined ? undefined : kilojoules / KILOJOULES_PER_KCAL);
  if (!values || kcal === undefined) return null;
  return {
    name,
    kcal,
    proteinG: values.get('proteinG') ?? null,
    carbG: values.get('carbG') ?? null,
    fatG: values.get('fatG') ?? null,
  };
}

/** Parses calories with optional macros and name: "450", "450 kcal 30p 40c 12f", "pizza 1,880 kJ". */
export function parseQuickAdd(text: string, locale = 'en-US'): QuickAdd | null {
  const [, name, figures = ''] = /^([^\d]*[^\d\s,:(~-])[\s,:(~-]+(\d.*)$/.exec(text.trim()) ?? [];
  return parseFigures(text, null, locale) ?? (name ? parseFigures(figures, name, locale) : null);
}
