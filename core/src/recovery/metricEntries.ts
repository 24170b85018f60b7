import { groupItems, sortItems } from '../collections/lists';
import type { Metric } from '../records/schemas/metric';
import { formatNumber } from '../units/formatNumber';
import { formatMetricValue, getMetricUnit, type UnitPreferences } from './metricDisplay';
import { METRIC_KIND_TYPES, type MetricKind } from './metricKinds';
import type { MetricReading } from './safetyNotice';

/** What the member logged at once: one record, or the two of a blood pressure reading. */
export type MetricEntry = readonly [Metric, ...Metric[]];

function pairPressureRecords(simultaneousRecords: readonly Metric[]): MetricEntry[] {
  const sortedRecords = sortItems(simultaneousRecords, (record) => record.value);
  const systolicRecords = sortedRecords.filter((record) => record.type === 'bp_sys');
  const diastolicRecords = sortedRecords.filter((record) => record.type === 'bp_dia');
  return [
    ...systolicRecords.map((record, index): MetricEntry => [record, ...diastolicRecords.slice(index, index + 1)]),
    ...diastolicRecords.slice(systolicRecords.length).map((record): MetricEntry => [record]),
  ];
}

export function filterByKind(metrics: readonly Metric[], kind: MetricKind): Metric[] {
  const types = METRIC_KIND_TYPES[kind];
  return metrics.filter((metric) => types.includes(metric.type));
}

/** Returns the entries of `kind`, newest first. */
export function listMetricEntries(metrics: readonly Metric[], kind: MetricKind): MetricEntry[] {
  const records = filterByKind(metrics, kind);
  const entries =
    kind === 'blood_pressure'
      ? [...groupItems(records, ({ at, source }) => `${at} ${source}`).values()].flatMap(pairPressureRecords)
      : records.map((record): MetricEntry => [record]);
  return sortItems(entries, ([{ localDate, at }]) => localDate + at, 'descending');
}

/** Returns "120/80". */
export function formatPressure(readings: readonly MetricReading[]): string {
  const values = METRIC_KIND_TYPES.blood_pressure.map(
    (type) => readings.find((reading) => reading.type === type)?.value,
  );
  return values.map((value) => formatNumber(value ?? null)).join('/');
}

/** Returns "80.3 kg", "120/80 mmHg" or "Period start" for the readings of one entry. */
export function formatEntry(readings: readonly MetricReading[], preferences: UnitPreferences): string {
  if (readings.some(({ type }) => METRIC_KIND_TYPES.blood_pressure.includes(type)))
    return `${formatPressure(readings)} ${getMetricUnit('bp_sys', preferences).symbol}`;
  return readings
    .map(({ type, value }) =>
      type === 'cycle_day' && value === 1 ? 'Period start' : formatMetricValue(type, value, preferences),
    )
    .join(', ');
}

/** Keeps the records of `kind` that are comparable with the latest one: SDNN and RMSSD are on different scales. */
export function listComparableMetrics(metrics: readonly Metric[], kind: MetricKind): Metric[] {
  const records = filterByKind(metrics, kind);
  if (kind !== 'hrv') return records;
  const latestMethod = sortItems(records, (record) => record.at).at(-1)?.hrvMethod;
  return records.filter((record) => record.hrvMethod === latestMethod);
}
