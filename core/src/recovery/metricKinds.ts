import type { MetricType } from './metricOptions';

/** What a member tracks. A kind has one metric type, except blood pressure, which has two. */
export const METRIC_KINDS = [
  'weight',
  'sleep',
  'hrv',
  'rhr',
  'water',
  'mood',
  'blood_pressure',
  'glucose',
  'cycle',
] as const;
export type MetricKind = (typeof METRIC_KINDS)[number];

export const METRIC_KIND_TYPES: Record<MetricKind, readonly [MetricType, ...MetricType[]]> = {
  weight: ['weight'],
  sleep: ['sleep_min'],
  hrv: ['hrv'],
  rhr: ['rhr'],
  water: ['water_ml'],
  mood: ['mood'],
  blood_pressure: ['bp_sys', 'bp_dia'],
  glucose: ['glucose'],
  cycle: ['cycle_day'],
};

export const METRIC_KIND_LABELS: Record<MetricKind, string> = {
  weight: 'Weight',
  sleep: 'Sleep',
  hrv: 'HRV',
  rhr: 'Resting HR',
  water: 'Water',
  mood: 'Mood',
  blood_pressure: 'Blood pressure',
  glucose: 'Glucose',
  cycle: 'Cycle',
};

export function getMetricKind(type: MetricType): MetricKind {
  const kind = METRIC_KINDS.find((candidate) => METRIC_KIND_TYPES[candidate].includes(type));
  if (!kind) throw new Error(`METRIC_KIND_TYPES has no kind for the metric type ${type}`);
  return kind;
}

/** Returns null for text, such as a route parameter, that names no kind. */
export function parseMetricKind(text: string | undefined): MetricKind | null {
  return METRIC_KINDS.find((kind) => kind === text) ?? null;
}
