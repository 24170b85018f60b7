import type { UnitSystem } from '@core/units/conversions';

/** In each system's display unit: milliliters or fluid ounces. */
export const WATER_SERVING_SIZES: Record<UnitSystem, Record<'glass' | 'bottle' | 'flask', number>> = {
  metric: { glass: 250, bottle: 500, flask: 750 },
  imperial: { glass: 8, bottle: 16, flask: 24 },
};
