import {
  getLocalDate,
  getLocalInstant,
  getTimeOfDay,
  type LocalDate,
  MINUTE_MS,
  type TimeOfDay,
} from '@core/dates/localDate';
import type { Metric } from '@core/records/schemas/metric';
import { createMetric, type UnsavedMetric } from '@core/recovery/createMetric';
import { getMetricUnit, type UnitPreferences } from '@core/recovery/metricDisplay';
import type { MetricEntry } from '@core/recovery/metricEntries';
import { METRIC_KIND_TYPES, type MetricKind } from '@core/recovery/metricKinds';
import { DEFAULT_WAKE_TIME, METRIC_RANGES, type MetricType } from '@core/recovery/metricOptions';
import { convertToDisplay } from '@core/units/conversions';
import { formatInputNumber } from '@core/units/formatNumber';
import { isInRange } from '@core/units/ranges';
import { randomUUID } from 'expo-crypto';

import { parseTypedNumber } from '../locale';
import { type NumberInputResult, readNumberInput } from '../numberInput';

const PERIOD_START_TEXT = '1';

/** The text of each field. A sleep's length is split between `sleepHours` and `sleep_min`. */
export type MetricTexts = Partial<Record<MetricType | 'sleepHours', string>>;
export type MetricFormErrors = Partial<Record<MetricType | 'time', string>>;

export interface MetricFormValues {
  texts: MetricTexts;
  date: LocalDate;
  time: TimeOfDay;
  hrvMethod: Metric['hrvMethod'];
}

export interface MetricFormContext {
  kind: MetricKind;
  /** Null for a new entry. */
  entry: MetricEntry | null;
  preferences: UnitPreferences;
  now: Date;
}

function createTexts({ kind, entry, preferences }: MetricFormContext): MetricTexts {
  if (!entry) return kind === 'cycle' ? { cycle_day: PERIOD_START_TEXT } : {};
  if (kind === 'sleep') {
    const minutes = Math.round(entry[0].value);
    return { sleepHours: String(Math.floor(minutes / 60)), sleep_min: String(minutes % 60) };
  }
  const texts: MetricTexts = {};
  for (const { type, value } of entry) {
    const unit = getMetricUnit(type, preferences);
    texts[type] = formatInputNumber(convertToDisplay(value, unit), unit.decimalCount);
  }
  return texts;
}

export function createFormValues(context: MetricFormContext, usualHrvMethod: Metric['hrvMethod']): MetricFormValues {
  const { kind, entry, now } = context;
  const texts = createTexts(context);
  if (entry) {
    const [{ localDate, at, hrvMethod }] = entry;
    return { texts, date: localDate, time: getTimeOfDay(new Date(at)), hrvMethod };
  }
  const currentTime = getTimeOfDay(now);
  const time = kind === 'sleep' && currentTime > DEFAULT_WAKE_TIME ? DEFAULT_WAKE_TIME : currentTime;
  return { texts, date: getLocalDate(now), time, hrvMethod: kind === 'hrv' ? usualHrvMethod : null };
}

function readSleepMinutes({ sleepHours, sleep_min: sleepMinutes }: MetricTexts): NumberInputResult {
  const parsePart = (text = ''): number => (text.trim() === '' ? 0 : (parseTypedNumber(text) ?? NaN));
  const value = parsePart(sleepHours) * 60 + parsePart(sleepMinutes);
  if (isInRange(value, METRIC_RANGES.sleep_min)) return { value, error: null };
  return { value: null, error: 'Enter a time from 1 minute to 24 hours.' };
}

function readValue(type: MetricType, texts: MetricTexts, context: MetricFormContext): NumberInputResult {
  if (type === 'sleep_min') return readSleepMinutes(texts);
  if (type === 'mood' && !texts.mood) return { value: null, error: 'Choose how you feel.' };
  const storedRecord = context.entry?.find((record) => record.type === type);
  // The field shows a rounded value, so an untouched field keeps the stored one.
  if (storedRecord && texts[type] === createTexts(context)[type]) return { value: storedRecord.value, error: null };
  return readNumberInput(texts[type] ?? '', METRIC_RANGES[type], getMetricUnit(type, context.preferences));
}

/** Returns null for a time in the future. */
function readInstant({ date, time }: MetricFormValues, { entry, now }: MetricFormContext): string | null {
  const storedRecord = entry?.[0];
  if (storedRecord?.localDate === date && getTimeOfDay(new Date(storedRecord.at)) === time) return storedRecord.at;
  // The current seconds keep two entries of the same minute distinct and in order.
  const instant = new Date(getLocalInstant(date, time).getTime() + (now.getTime() % MINUTE_MS));
  return instant > now ? null : instant.toISOString();
}

/** Returns the records to save, or null with the errors. An edited record's source becomes `manual`, so no import overwrites it. */
export function readMetricForm(
  values: MetricFormValues,
  context: MetricFormContext,
): { records: UnsavedMetric[] | null; errors: MetricFormErrors } {
  const errors: MetricFormErrors = {};
  const readings = METRIC_KIND_TYPES[context.kind].flatMap((type) => {
    const { value, error } = readValue(type, values.texts, context);
    if (error !== null) errors[type] = error;
    return value === null ? [] : [{ type, value }];
  });
  const [systolic, diastolic] = context.kind === 'blood_pressure' ? readings : [];
  if (systolic && diastolic && systolic.value <= diastolic.value)
    errors.bp_sys = 'Systolic must be higher than diastolic.';

  const at = readInstant(values, context);
  if (at === null) errors.time = 'Choose a time that has already passed.';
  if (at === null || Object.keys(errors).length > 0) return { records: null, errors };

  const records = readings.map((reading) => {
    const id = context.entry?.find((record) => record.type === reading.type)?.id ?? randomUUID();
    return createMetric({ ...reading, id, at, localDate: values.date, hrvMethod: values.hrvMethod });
  });
  return { records, errors };
}
