const FRACTION_PATTERN = /^(?:(\d+)[\s-]+)?(\d+)\s*\/\s*(\d+)$/;
const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_PATTERN = /^([1-9]\d{0,2}([.,\s'’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;

function getDecimalSeparator(locale: string): string {
  return new Intl.NumberFormat(locale).format(1.5).includes(',') ? ',' : '.';
}

/** Rewrites "2½" as "2 1/2". */
export function expandFractionCharacters(text: string): string {
  return text
    .replace(/(\d)([¼-¾⅐-⅞])/g, '$1 $2')
    .normalize('NFKC')
    .replace(/⁄/g, '/');
}

function parseNormalizedNumber(text: string, locale: string): number {
  const fraction = FRACTION_PATTERN.exec(text);
  if (fraction) return Number(fraction[1] ?? 0) + Number(fraction[2]) / Number(fraction[3]);

  const decimalValue = DECIMAL_PATTERN.test(text) ? Number(text.replace(',', '.')) : NaN;
  const grouped = GROUPED_PATTERN.exec(text);
  if (!grouped) return decimalValue;

  const [, integerDigits = '', separator, decimalDigits = '0'] = grouped;
  const isDecimalInLocale = !Number.isNaN(decimalValue) && separator === getDecimalSeparator(locale);
  return isDecimalInLocale ? decimalValue : Number(`${integerDigits.replace(/\D/g, '')}.${decimalDigits}`);
}

/**
 * Parses a non-negative number as people type it ("72,5", "72.5", "2½", "1 1/2", "1,250.5"), or returns null.
 * `locale` decides only the ambiguous form: one separator followed by exactly three digits.
 */
export function parseNumber(text: string, locale = 'en-US'): number | null {
  const value = parseNormalizedNumber(expandFractionCharacters(text).trim(), locale);
  return Number.isFinite(value) ? value : null;
}
