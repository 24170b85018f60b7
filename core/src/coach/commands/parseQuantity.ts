import { parseNumber } from '../../units/parseNumber';
import { POUNDS_PER_STONE, type Quantity, UNIT_NAMES, type UnitName } from './quantity';

export const NUMBER_SOURCE = '(?:\\d+ )?\\d+/\\d+|\\d+(?:[.,]\\d+)*';

const UNIT_PATTERNS: Record<UnitName, RegExp> = {
  kg: /^(?:kgs?|kilos?|kilograms?)$/,
  lb: /^(?:lbs?|pounds?)$/,
  stone: /^(?:st|stones?)$/,
  ml: /^(?:mls?|millilit(?:er|re)s?)$/,
  l: /^(?:l|lit(?:er|re)s?)$/,
  fl_oz: /^(?:fl\.? ?|fluid )?(?:oz|ounces?)$/,
  cup: /^cups?$/,
  glass: /^glass(?:es)?$/,
  mmol_l: /^mmol(?:\/l)?$/,
  mg_dl: /^mg\/? ?dl$/,
  m: /^(?:m|met(?:er|re)s?)$/,
  km: /^(?:k|kms?|kilomet(?:er|re)s?)$/,
  mi: /^(?:mi|miles?)$/,
  min: /^(?:mins?|minutes?)$/,
  h: /^(?:h|hrs?|hours?)$/,
};

const QUANTITY_PATTERN = new RegExp(`^(${NUMBER_SOURCE})[ -]?(.*)$`);
const STONE_AND_POUNDS_PATTERN = /^(\d+) ?(?:st|stone) ?(\d+)(?: ?(?:lbs?|pounds?))?$/;
const HOURS_AND_MINUTES_PATTERN = /^(\d+) ?(?:h|hrs?|hours?)(?: and)? ?([0-5]?\d)(?: ?(?:m|mins?|minutes?))?$/;

function readQuantity(text: string, locale: string): Quantity | null {
  const stone = STONE_AND_POUNDS_PATTERN.exec(text);
  if (stone) return { value: Number(stone[1]) * POUNDS_PER_STONE + Number(stone[2]), unit: 'lb' };
  const duration = HOURS_AND_MINUTES_PATTERN.exec(text);
  if (duration) return { value: Number(duration[1]) * 60 + Number(duration[2]), unit: 'min' };

  const [, numberText = '', unitText = ''] =
    QUANTITY_PATTERN.exec(text.replace(/^half an? /, '1/2 ').replace(/^an? |^(?=(?:glass|cup)$)/, '1 ')) ?? [];
  const value = parseNumber(numberText, locale);
  const unit = UNIT_NAMES.find((name) => UNIT_PATTERNS[name].test(unitText)) ?? null;
  return value === null || (unitText !== '' && unit === null) ? null : { value, unit };
}

/** Parses all of the lowercase `text` ("82,4 kg", "7h30", "a glass") as a quantity in one of `units`, or returns null. */
export function parseQuantity(text: string, units: readonly (UnitName | null)[], locale: string): Quantity | null {
  const quantity = readQuantity(text.replace(/^(?:(?:about|around|roughly|like|only|just|another) |~ ?)+/, ''), locale);
  return quantity && units.includes(quantity.unit) ? quantity : null;
}
