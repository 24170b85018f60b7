import type { NumberRange } from '../units/ranges';

export const METRIC_TYPES = [
  'weight',
  'sleep_min',
  'hrv',
  'rhr',
  'mood',
  'water_ml',
  'bp_sys',
  'bp_dia',
  'glucose',
  'cycle_day',
] as const;
export type MetricType = (typeof METRIC_TYPES)[number];

export const METRIC_SOURCES = ['manual', 'health', 'oura', 'garmin', 'fitbit', 'chat', 'import'] as const;
export type MetricSource = (typeof METRIC_SOURCES)[number];

/** The end of a sleep that is logged without a time. */
export const DEFAULT_WAKE_TIME = '07:00';

export const METRIC_RANGES: Record<MetricType, NumberRange> = {
  weight: { min: 20, max: 400 },
  sleep_min: { min: 1, max: 1440 },
  hrv: { min: 1, max: 500 },
  rhr: { min: 20, max: 220 },
  mood: { min: 1, max: 5 },
  water_ml: { min: 1, max: 10_000 },
  bp_sys: { min: 60, max: 260 },
  bp_dia: { min: 30, max: 160 },
  glucose: { min: 1, max: 40 },
  cycle_day: { min: 1, max: 120 },
};
