export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export const GLUCOSE_UNIT_NAMES = ['mmol_l', 'mg_dl'] as const;
export type GlucoseUnitName = (typeof GLUCOSE_UNIT_NAMES)[number];

/** A unit in which a stored metric quantity is shown and typed. */
export interface DisplayUnit {
  symbol: string;
  /** The size of this unit in the stored unit: 0.4536 for pounds stored as kilograms. */
  storedPerUnit: number;
  decimalCount: number;
}

/** Stored in kilograms. */
export const WEIGHT_UNITS: Record<UnitSystem, DisplayUnit> = {
  metric: { symbol: 'kg', storedPerUnit: 1, decimalCount: 1 },
  imperial: { symbol: 'lb', storedPerUnit: 0.45359237, decimalCount: 1 },
};

/** Stored in meters. */
export const DISTANCE_UNITS: Record<UnitSystem, DisplayUnit> = {
  metric: { symbol: 'km', storedPerUnit: 1000, decimalCount: 2 },
  imperial: { symbol: 'mi', storedPerUnit: 1609.344, decimalCount: 2 },
};

/** Stored in milliliters. */
export const VOLUME_UNITS: Record<UnitSystem, DisplayUnit> = {
  metric: { symbol: 'ml', storedPerUnit: 1, decimalCount: 0 },
  imperial: { symbol: 'fl oz', storedPerUnit: 29.5735295625, decimalCount: 0 },
};

/** Stored in mmol/L. */
export const GLUCOSE_UNITS: Record<GlucoseUnitName, DisplayUnit> = {
  mmol_l: { symbol: 'mmol/L', storedPerUnit: 1, decimalCount: 1 },
  mg_dl: { symbol: 'mg/dL', storedPerUnit: 0.0555, decimalCount: 0 },
};

export const CENTIMETERS_PER_INCH = 2.54;
export const KILOJOULES_PER_KCAL = 4.184;

export function convertToStored(displayValue: number, unit: DisplayUnit): number {
  return displayValue * unit.storedPerUnit;
}

export function convertToDisplay(storedValue: number, unit: DisplayUnit): number {
  return storedValue / unit.storedPerUnit;
}
