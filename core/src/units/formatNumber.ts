import { roundToDecimals } from '../math/rounding';
import { convertToDisplay, type DisplayUnit } from './conversions';

export const MISSING_VALUE_TEXT = '—';

const numberFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 6 });

/** Returns "1,520" or "80.9", with at most `decimalCount` decimals, and "—" for null. */
export function formatNumber(value: number | null, decimalCount = 0): string {
  if (value === null) return MISSING_VALUE_TEXT;
  const roundedValue = roundToDecimals(value, decimalCount);
  return `${roundedValue < 0 ? '−' : ''}${numberFormat.format(Math.abs(roundedValue))}`;
}

/** Returns "+14", "−0.5" or "0". */
export function formatSignedNumber(value: number, decimalCount = 0): string {
  return `${roundToDecimals(value, decimalCount) > 0 ? '+' : ''}${formatNumber(value, decimalCount)}`;
}

/** Converts `storedValue` to `unit` and returns "233 lb", or "—" for null. */
export function formatQuantity(storedValue: number | null, unit: DisplayUnit): string {
  if (storedValue === null) return MISSING_VALUE_TEXT;
  return `${formatNumber(convertToDisplay(storedValue, unit), unit.decimalCount)} ${unit.symbol}`;
}

/** Returns text for prefilling a field. It has no group separator, so `parseNumber` reads it back in any locale. */
export function formatInputNumber(value: number | null, decimalCount = 2): string {
  return value === null ? '' : String(roundToDecimals(value, decimalCount));
}

/** Returns "1 set" or "14 sets". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count, 2)} ${count === 1 ? singular : plural}`;
}

/** Returns "25 min", "8 h" or "7 h 40". */
export function formatMinutes(minuteCount: number): string {
  const roundedMinutes = Math.round(minuteCount);
  const hours = Math.floor(roundedMinutes / 60);
  const minutes = roundedMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${String(minutes).padStart(2, '0')}`;
}
