import { parseNumber } from '@core/units/parseNumber';
import { getLocales } from 'expo-localization';

export function getDeviceLocale(): string {
  return getLocales()[0].languageTag;
}

/** Parses a number that the member typed, by the device's locale. */
export function parseTypedNumber(text: string): number | null {
  return parseNumber(text, getDeviceLocale());
}
