import { getBirthYearRange, HEIGHT_CM_RANGE, MINIMUM_AGE_YEARS, type Sex } from '@core/profile/profileOptions';
import type { Profile } from '@core/records/schemas/profile';
import { CENTIMETERS_PER_INCH, type UnitSystem } from '@core/units/conversions';
import { formatInputNumber } from '@core/units/formatNumber';
import { isInRange } from '@core/units/ranges';

import { parseTypedNumber } from '../locale';
import { createPlainUnit, type NumberInputResult, readNumberInput } from '../numberInput';

export const DEFAULT_MORNING_TIME = '07:30';
const INCHES_PER_FOOT = 12;

export interface IdentityAnswers extends Pick<Profile, 'isPregnantOrBreastfeeding'> {
  birthYearText: string;
  sex: Sex | null;
}

export interface HeightAnswers {
  units: UnitSystem;
  centimetersText: string;
  feetText: string;
  inchesText: string;
}

export function readBirthYear({ birthYearText }: IdentityAnswers, currentYear: number): NumberInputResult {
  const range = getBirthYearRange(currentYear);
  const year = Number(birthYearText);
  if (Number.isInteger(year) && isInRange(year, range)) return { value: year, error: null };
  const isMinor = year > range.max && year <= currentYear;
  return {
    value: null,
    error: isMinor
      ? `Quotient is for people aged ${MINIMUM_AGE_YEARS} or over.`
      : 'Enter the year with four digits, like 1990.',
  };
}

export function readHeightCm({ units, centimetersText, feetText, inchesText }: HeightAnswers): NumberInputResult {
  if (units === 'metric') return readNumberInput(centimetersText, HEIGHT_CM_RANGE, createPlainUnit('cm'));
  const inches =
    (parseTypedNumber(feetText || '0') ?? NaN) * INCHES_PER_FOOT + (parseTypedNumber(inchesText || '0') ?? NaN);
  const heightCm = inches * CENTIMETERS_PER_INCH;
  return isInRange(heightCm, HEIGHT_CM_RANGE)
    ? { value: heightCm, error: null }
    : { value: null, error: 'Enter your height in feet and inches, like 5 ft 7 in.' };
}

export function createHeightAnswers({ units, heightCm }: Profile): HeightAnswers {
  const inches = Math.round((heightCm / CENTIMETERS_PER_INCH) * 10) / 10;
  return {
    units,
    centimetersText: formatInputNumber(heightCm, 1),
    feetText: String(Math.floor(inches / INCHES_PER_FOOT)),
    inchesText: formatInputNumber(inches % INCHES_PER_FOOT, 1),
  };
}
