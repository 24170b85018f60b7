import { parseNumber } from '@core/units/parseNumber';

export const DECIMAL_SEPARATORS = ['point', 'comma'] as const;
export type DecimalSeparator = (typeof DECIMAL_SEPARATORS)[number];

const LOCALES_BY_SEPARATOR: Record<DecimalSeparator, string> = { point: 'en-US', comma: 'de-DE' };
const EXPONENT_PATTERN = /^\d+([.,]\d+)?e[+-]?\d{1,2}$/i;

/** True for "2,700" and "2.700", in which the separator can mark decimals or thousands. */
export function isAmbiguousNumber(text: string): boolean {
  return /^[1-9]\d{0,2}[.,]\d{3}$/.test(text);
}

/** Returns the decimal separator that `text` proves, as "72,5" and "1,250.5" do. */
export function inferDecimalSeparator(text: string): DecimalSeparator | undefined {
  const [, integerPart = '', separator] = /^([\d., ']*)([.,])\d+$/.exec(text) ?? [];
  if (!separator || integerPart.includes(separator) || isAmbiguousNumber(text)) return undefined;
  return separator === ',' ? 'comma' : 'point';
}

/** Extends `parseNumber` with the sign and the exponent that a spreadsheet can write. */
export function parseCellNumber(text: string, decimalSeparator: DecimalSeparator): number | null {
  const digits = text.replace(/^[-−+]/, '');
  const magnitude = EXPONENT_PATTERN.test(digits)
    ? Number(digits.replace(',', '.'))
    : parseNumber(digits, LOCALES_BY_SEPARATOR[decimalSeparator]);
  return magnitude && /^[-−]/.test(text) ? -magnitude : magnitude;
}

/** Splits "72.5 kg" into its number and its unit. `unitName` is empty for a bare number. */
export function splitUnitSuffix(text: string): { numberText: string; unitName: string } {
  const [, numberText = text, unitName = ''] = /^(.*\d) ?([a-z]+)\.?$/i.exec(text) ?? [];
  return { numberText, unitName };
}
