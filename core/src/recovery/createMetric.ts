import type { RecordChange, UnsavedRecord } from '../records/entities';
import type { Metric } from '../records/schemas/metric';

export type UnsavedMetric = UnsavedRecord<Metric>;

type OptionalField = 'source' | 'hrvMethod';

/** A blood pressure reading is a `bp_sys` and a `bp_dia` record with the same `at`. A sleep's `at` is its wake time. */
export function createMetric({
  source = 'manual',
  hrvMethod = null,
  ...fields
}: Omit<UnsavedMetric, OptionalField> & Partial<Pick<UnsavedMetric, OptionalField>>): UnsavedMetric {
  return { ...fields, source, hrvMethod };
}

export function createMetricChange(record: UnsavedMetric): RecordChange {
  return { entity: 'metrics', record };
}
