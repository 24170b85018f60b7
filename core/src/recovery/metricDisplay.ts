import type { Profile } from '../records/schemas/profile';
import { type DisplayUnit, GLUCOSE_UNITS, VOLUME_UNITS, WEIGHT_UNITS } from '../units/conversions';
import { formatMinutes, formatNumber, formatQuantity, MISSING_VALUE_TEXT } from '../units/formatNumber';
import type { MetricType } from './metricOptions';

export type UnitPreferences = Pick<Profile, 'units' | 'glucoseUnit'>;

export const METRIC_LABELS: Record<MetricType, string> = {
  weight: 'Weight',
  sleep_min: 'Sleep',
  hrv: 'HRV',
  rhr: 'Resting HR',
  mood: 'Mood',
  water_ml: 'Water',
  bp_sys: 'Systolic',
  bp_dia: 'Diastolic',
  glucose: 'Glucose',
  cycle_day: 'Cycle day',
};

/** The labels of the mood values 1 through 5. */
export const MOOD_LABELS = ['Awful', 'Low', 'Okay', 'Good', 'Great'] as const;

function createFixedUnit(symbol: string): DisplayUnit {
  return { symbol, storedPerUnit: 1, decimalCount: 0 };
}

const HOUR_UNIT: DisplayUnit = { symbol: 'h', storedPerUnit: 60, decimalCount: 1 };
const FIXED_UNITS = {
  sleep_min: createFixedUnit('min'),
  hrv: createFixedUnit('ms'),
  rhr: createFixedUnit('bpm'),
  mood: createFixedUnit(''),
  bp_sys: createFixedUnit('mmHg'),
  bp_dia: createFixedUnit('mmHg'),
  cycle_day: createFixedUnit(''),
};

export function getMetricUnit(type: MetricType, { units, glucoseUnit }: UnitPreferences): DisplayUnit {
  if (type === 'weight') return WEIGHT_UNITS[units];
  if (type === 'water_ml') return VOLUME_UNITS[units];
  return type === 'glucose' ? GLUCOSE_UNITS[glucoseUnit] : FIXED_UNITS[type];
}

/** Sleep is stored in minutes and charted in hours. */
export function getChartUnit(type: MetricType, preferences: UnitPreferences): DisplayUnit {
  return type === 'sleep_min' ? HOUR_UNIT : getMetricUnit(type, preferences);
}

/** Returns "80.3 kg", "7 h 40", "Good" or "Day 12" for a stored `value`, and "—" for null. */
export function formatMetricValue(type: MetricType, value: number | null, preferences: UnitPreferences): string {
  if (value === null) return MISSING_VALUE_TEXT;
  if (type === 'sleep_min') return formatMinutes(value);
  if (type === 'mood') return MOOD_LABELS[Math.round(value) - 1] ?? formatNumber(value);
  if (type === 'cycle_day') return `Day ${formatNumber(value)}`;
  return formatQuantity(value, getMetricUnit(type, preferences));
}
