import { DISTANCE_UNITS, type DisplayUnit, GLUCOSE_UNITS, VOLUME_UNITS, WEIGHT_UNITS } from '../../units/conversions';

export const UNIT_NAMES = [
  'kg',
  'lb',
  'stone',
  'ml',
  'l',
  'fl_oz',
  'cup',
  'glass',
  'mmol_l',
  'mg_dl',
  'm',
  'km',
  'mi',
  'min',
  'h',
] as const;
export type UnitName = (typeof UNIT_NAMES)[number];

/** A number in the unit that the member stated or the photo shows; null means the member's own unit. */
export interface Quantity {
  value: number;
  unit: UnitName | null;
}

export const POUNDS_PER_STONE = 14;

/** For each dimension, the symbols of its display units and the size of each stated unit in the stored unit. */
const DIMENSIONS: { symbols: string[]; sizes: Partial<Record<UnitName, number>> }[] = [
  {
    symbols: ['kg', 'lb'],
    sizes: {
      kg: 1,
      lb: WEIGHT_UNITS.imperial.storedPerUnit,
      stone: WEIGHT_UNITS.imperial.storedPerUnit * POUNDS_PER_STONE,
    },
  },
  {
    symbols: ['ml', 'fl oz'],
    sizes: { ml: 1, l: 1000, fl_oz: VOLUME_UNITS.imperial.storedPerUnit, cup: 240, glass: 250 },
  },
  { symbols: ['mmol/L', 'mg/dL'], sizes: { mmol_l: 1, mg_dl: GLUCOSE_UNITS.mg_dl.storedPerUnit } },
  { symbols: ['km', 'mi'], sizes: { m: 1, km: 1000, mi: DISTANCE_UNITS.imperial.storedPerUnit } },
  { symbols: ['min'], sizes: { min: 1, h: 60 } },
];

/** Returns `quantity` in the stored unit. A unit of another dimension than `memberUnit` gives NaN, which is in no range. */
export function convertQuantity({ value, unit }: Quantity, memberUnit: DisplayUnit): number {
  if (unit === null) return value * memberUnit.storedPerUnit;
  const dimension = DIMENSIONS.find(({ symbols }) => symbols.includes(memberUnit.symbol));
  return value * (dimension?.sizes[unit] ?? NaN);
}
