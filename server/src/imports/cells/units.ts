import { DISTANCE_UNITS, KILOJOULES_PER_KCAL, WEIGHT_UNITS } from '@core/units/conversions';

/** Maps a lowercase unit name to its size in the stored unit. */
export type UnitFactors = ReadonlyMap<string, number>;

function createUnitFactors(...units: [factor: number, ...names: string[]][]): UnitFactors {
  return new Map(units.flatMap(([factor, ...names]) => names.map((name) => [name, factor] as const)));
}

export const KILOGRAM_FACTORS = createUnitFactors(
  [1, 'kg', 'kgs', 'kilograms'],
  [WEIGHT_UNITS.imperial.storedPerUnit, 'lb', 'lbs', 'pounds'],
);

export const METER_FACTORS = createUnitFactors(
  [1, 'm', 'meters', 'metres'],
  [DISTANCE_UNITS.metric.storedPerUnit, 'km', 'kilometers', 'kilometres'],
  [DISTANCE_UNITS.imperial.storedPerUnit, 'mi', 'mile', 'miles'],
);

export const SECOND_FACTORS = createUnitFactors(
  [1, 's', 'sec', 'secs', 'sek', 'seconds'],
  [60, 'm', 'min', 'mins', 'minutes'],
  [3600, 'h', 'hr', 'hrs', 'std', 'hours'],
);

export const KCAL_FACTORS = createUnitFactors([1, 'kcal', 'cal'], [1 / KILOJOULES_PER_KCAL, 'kj']);

export const GRAM_FACTORS = createUnitFactors([1, 'g', 'grams']);

const CLOCK_DURATION_PATTERN = /^(\d+):([0-5]\d):([0-5]\d)$/;
const WORDED_DURATION_PATTERN = /^(\d+ ?[a-z]+\.? ?)+$/;

/** Returns the seconds in "1h 4m", "45min" or "1:04:00", and null for any other text. */
export function parseDuration(text: string): number | null {
  const wordedText = text.toLowerCase().replace(CLOCK_DURATION_PATTERN, '$1h $2m $3s');
  if (!WORDED_DURATION_PATTERN.test(wordedText)) return null;
  let seconds = 0;
  for (const [, count, unitName = ''] of wordedText.matchAll(/(\d+) ?([a-z]+)/g)) {
    const factor = SECOND_FACTORS.get(unitName);
    if (!factor) return null;
    seconds += Number(count) * factor;
  }
  return seconds;
}
