import type { NumberRange } from '@core/units/ranges';

import { createPlainUnit, type NumberInputResult, readNumberInput } from './numberInput';

export function readWholeNumber(text: string, range: NumberRange): NumberInputResult {
  const result = readNumberInput(text, range, createPlainUnit(''));
  return result.value === null || Number.isInteger(result.value)
    ? result
    : { value: null, error: 'Enter a whole number.' };
}
