import type { CardioActivity } from '../plan/goalOptions';
import type { Metric } from '../records/schemas/metric';
import type { MetricSource, MetricType } from '../recovery/metricOptions';
import type { TimeInterval } from '../recovery/timeIntervals';

export const HEALTH_DATA_KINDS = [
  'sleep',
  'hrv',
  'rhr',
  'weight',
  'workouts',
  'water',
  'blood_pressure',
  'glucose',
  'cycle',
] as const;
export type HealthDataKind = (typeof HEALTH_DATA_KINDS)[number];

export const HEALTH_SOURCES = ['health', 'oura', 'garmin', 'fitbit'] as const;
export type HealthSource = (typeof HEALTH_SOURCES)[number];

export const HEALTH_HISTORY_DAYS = 90;

export type HealthActivity =
  CardioActivity | 'strength' | 'hike' | 'swim' | 'row' | 'elliptical' | 'hiit' | 'yoga' | 'other';

export interface BaseSample extends TimeInterval {
  /** The store's id, which deletions refer to. The stages of a sleep session or the two pressures of a reading can share one. */
  id: string;
  /** The bundle id or package name of the app that wrote the sample. */
  origin: string;
}

/** A `sleep_min` sample is an interval asleep and a `cycle_day` sample is a time of menstrual flow; their `value` is unused. */
export interface MetricSample extends BaseSample {
  type: MetricType;
  /** In the stored unit of `type`. */
  value: number;
  hrvMethod?: Metric['hrvMethod'];
}

export interface WorkoutSample extends BaseSample {
  type: 'workout';
  activity: HealthActivity;
  durationSeconds: number;
  distanceMeters: number | null;
}

export type HealthSample = MetricSample | WorkoutSample;

/** What changed in the store for one kind of data since a cursor. */
export interface HealthChanges {
  /** Continues after these changes. */
  cursor: string;
  /** True when there was no valid cursor, so the lists are incomplete. */
  isReset: boolean;
  /** Added or updated. */
  changedSamples: Pick<BaseSample, 'id' | 'startMs'>[];
  deletedSampleIds: string[];
}

const ORIGIN_PREFIXES: [string, HealthSource][] = [
  ['com.ouraring.', 'oura'],
  ['com.garmin.', 'garmin'],
  ['com.fitbit.', 'fitbit'],
];

export function getOriginSource(origin: string): HealthSource {
  return ORIGIN_PREFIXES.find(([prefix]) => origin.startsWith(prefix))?.[1] ?? 'health';
}

export function isHealthSource(source: MetricSource): source is HealthSource {
  return HEALTH_SOURCES.some((healthSource) => healthSource === source);
}
