import { addDays, getLocalInstant } from '../../src/dates/localDate';
import type { Metric } from '../../src/records/schemas/metric';
import type { MetricType } from '../../src/recovery/metricOptions';
import { createRecord } from './createRecord';

export const TODAY = '2027-01-14';

export function createReading(
  type: MetricType,
  value: number,
  localDate = TODAY,
  time = '07:00',
  overrides: Partial<Metric> = {},
) {
  return createRecord('metrics', {
    type,
    value,
    localDate,
    at: getLocalInstant(localDate, time).toISOString(),
    ...overrides,
  });
}

/** Returns one record a day, ending on `TODAY`. Null skips a day. */
export function createSeries(type: MetricType, values: (number | null)[], overrides: Partial<Metric> = {}) {
  return values.flatMap((value, index) =>
    value === null ? [] : createReading(type, value, addDays(TODAY, index + 1 - values.length), '07:00', overrides),
  );
}
