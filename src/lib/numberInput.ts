import { convertToDisplay, convertToStored, type DisplayUnit } from '@core/units/conversions';
import { formatNumber } from '@core/units/formatNumber';
import { isInRange, type NumberRange } from '@core/units/ranges';

import { parseTypedNumber } from './locale';

export type NumberInputResult = { value: number; error: null } | { value: null; error: string };

/** Describes a unit that is typed and stored alike, such as "g" or "kcal". */
export function createPlainUnit(symbol: string, decimalCount = 0): DisplayUnit {
  return { symbol, storedPerUnit: 1, decimalCount };
}

/** Converts `text` in `unit` to the stored unit and checks `range`. The error names the limits in the member's unit. */
export function readNumberInput(text: string, range: NumberRange, unit: DisplayUnit): NumberInputResult {
  const typedValue = parseTypedNumber(text);
  const value = typedValue === null ? null : convertToStored(typedValue, unit);
  if (value !== null && isInRange(value, range)) return { value, error: null };

  // The limits are rounded inward, so that each is itself a valid input.
  const precision = 10 ** unit.decimalCount;
  const min = formatNumber(Math.ceil(convertToDisplay(range.min, unit) * precision) / precision, unit.decimalCount);
  const max = formatNumber(Math.floor(convertToDisplay(range.max, unit) * precision) / precision, unit.decimalCount);
  return { value: null, error: `Enter a number from ${min} to ${`${max} ${unit.symbol}`.trim()}.` };
}
