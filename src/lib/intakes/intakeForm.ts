import { getLocalDate, type LocalDate, type TimeOfDay } from '@core/dates/localDate';
import { createIntakeFields, getDraftTimes, type IntakeDraft } from '@core/doses/intakeDraft';
import { DAY_INTERVAL_RANGE, type IntakeKind, STOCK_COUNT_RANGE } from '@core/doses/intakeOptions';
import type { IntakeSummary, IntakeWithLogs } from '@core/doses/intakeSummary';
import { inferIntakeKind } from '@core/doses/parsing/inferIntakeKind';
import { updateIntake } from '@core/doses/scheduleHistory';
import { countStock } from '@core/doses/stock';
import type { RecordFields } from '@core/records/entities';
import type { Intake } from '@core/records/schemas/intake';
import { formatInputNumber } from '@core/units/formatNumber';

import { readWholeNumber } from '@/lib/readWholeNumber';

export type Frequency = 'daily' | 'weekly' | 'interval' | 'asNeeded';

export interface IntakeFormValues {
  name: string;
  /** Null follows the name. */
  kind: IntakeKind | null;
  doseText: string;
  note: string;
  /** Null until the member chooses one that a label or a recording did not state. */
  frequency: Frequency | null;
  intervalText: string;
  timesOfDay: TimeOfDay[];
  /** Null means today for a new intake, and no change for an existing one. */
  startDate: LocalDate | null;
  hasReminders: boolean;
  stockText: string;
}

export type IntakeFieldName = keyof IntakeFormValues;
export type IntakeFormErrors = Partial<Record<IntakeFieldName, string | null>>;

/** The photos or the transcript that a form was filled from. */
export interface IntakeSource {
  mediaIds: string[];
  transcript: string | null;
}

export interface IntakeFormDraft {
  values: IntakeFormValues;
  source: IntakeSource | null;
  /** The fields that `source` did not state and the member has not edited. */
  missingFields: IntakeFieldName[];
  /** True while `values.frequency` is the form's own default. */
  hasDefaultFrequency: boolean;
}

export const INTAKE_FORM_DRAFT_NAME = 'intake-form';

export const EMPTY_FORM_DRAFT: IntakeFormDraft = {
  values: {
    name: '',
    kind: null,
    doseText: '',
    note: '',
    frequency: 'daily',
    intervalText: '2',
    timesOfDay: ['08:00'],
    startDate: null,
    hasReminders: true,
    stockText: '',
  },
  source: null,
  missingFields: [],
  hasDefaultFrequency: true,
};

function getIntervalValues(everyNDays: number): Partial<IntakeFormValues> {
  if (everyNDays === 1) return { frequency: 'daily' };
  return everyNDays === 7 ? { frequency: 'weekly' } : { frequency: 'interval', intervalText: String(everyNDays) };
}

/** Returns only the values that `draft` states. */
export function getStatedValues(draft: IntakeDraft): Partial<IntakeFormValues> {
  const { name, kind, doseText, isAsNeeded, everyNDays, dosesPerDay, timesOfDay, startDate, stockCount } = draft;
  return {
    ...(name !== null && { name }),
    ...(kind !== null && { kind }),
    ...(doseText !== null && { doseText }),
    ...(isAsNeeded && { frequency: 'asNeeded' }),
    ...(everyNDays !== null && getIntervalValues(everyNDays)),
    ...((dosesPerDay !== null || timesOfDay.length > 0) && { timesOfDay: getDraftTimes(draft) }),
    ...(startDate !== null && { startDate }),
    ...(stockCount !== null && { stockText: String(stockCount) }),
  };
}

export function createCapturedFormDraft(draft: IntakeDraft, source: IntakeSource): IntakeFormDraft {
  const values: IntakeFormValues = { ...EMPTY_FORM_DRAFT.values, frequency: null, ...getStatedValues(draft) };
  const emptyFields = (['name', 'kind', 'doseText', 'frequency', 'stockText'] as const).filter((name) => !values[name]);
  const hasDefaultTimes = values.timesOfDay.length > draft.timesOfDay.length;
  return {
    values,
    source,
    hasDefaultFrequency: false,
    missingFields: hasDefaultTimes ? [...emptyFields, 'timesOfDay'] : emptyFields,
  };
}

export function createEditFormDraft({ intake, dosesLeft }: IntakeSummary): IntakeFormDraft {
  const { name, kind, doseText, note, schedule, hasReminders } = intake;
  const values: IntakeFormValues = {
    ...EMPTY_FORM_DRAFT.values,
    name,
    kind,
    doseText,
    note: note ?? '',
    frequency: 'asNeeded',
    ...(schedule && { ...getIntervalValues(schedule.everyNDays), timesOfDay: schedule.timesOfDay }),
    hasReminders,
    stockText: formatInputNumber(dosesLeft),
  };
  return { ...EMPTY_FORM_DRAFT, values, hasDefaultFrequency: false };
}

export function getFormKind({ kind, name, doseText }: IntakeFormValues): IntakeKind {
  return kind ?? inferIntakeKind(`${name} ${doseText}`) ?? 'supplement';
}

/** An injection gets no default frequency, because daily reminders for a weekly one would be harmful. */
export function changeFormValues(draft: IntakeFormDraft, changes: Partial<IntakeFormValues>): IntakeFormDraft {
  const values = { ...draft.values, ...changes };
  const hasDefaultFrequency = draft.hasDefaultFrequency && !changes.frequency;
  if (hasDefaultFrequency) values.frequency = getFormKind(values) === 'injection' ? null : 'daily';
  const missingFields = draft.missingFields.filter((name) => !(name in changes));
  return { ...draft, values, missingFields, hasDefaultFrequency };
}

export function validateIntakeForm(values: IntakeFormValues): IntakeFormErrors {
  const { name, frequency, intervalText, timesOfDay, stockText } = values;
  const hasRepeatedTime = frequency !== 'asNeeded' && new Set(timesOfDay).size < timesOfDay.length;
  return {
    name: name.trim() ? null : 'Enter a name.',
    frequency: frequency ? null : 'Choose how often you take it.',
    intervalText: frequency === 'interval' ? readWholeNumber(intervalText, DAY_INTERVAL_RANGE).error : null,
    timesOfDay: hasRepeatedTime ? 'Two times are the same. Change or remove one.' : null,
    stockText: stockText.trim() ? readWholeNumber(stockText, STOCK_COUNT_RANGE).error : null,
  };
}

function getDayInterval({ frequency, intervalText }: IntakeFormValues): number | null {
  if (frequency === 'interval') return readWholeNumber(intervalText, DAY_INTERVAL_RANGE).value;
  return frequency && { daily: 1, weekly: 7, asNeeded: null }[frequency];
}

export function createIntakeFromForm(values: IntakeFormValues, now: Date): RecordFields<Intake> {
  const draft = {
    name: values.name.trim(),
    kind: getFormKind(values),
    doseText: values.doseText.trim(),
    isAsNeeded: values.frequency === 'asNeeded',
    everyNDays: getDayInterval(values),
    dosesPerDay: null,
    timesOfDay: [...values.timesOfDay].sort(),
    startDate: values.startDate,
    stockCount: readWholeNumber(values.stockText, STOCK_COUNT_RANGE).value,
  };
  const fields = createIntakeFields(draft, getLocalDate(now), now);
  return { ...fields, note: values.note.trim() || null, hasReminders: values.hasReminders };
}

/** The stock is counted again only if it was edited, so that a dose which syncs meanwhile is still subtracted. */
export function applyFormToIntake(
  { intake, logs }: IntakeWithLogs,
  values: IntakeFormValues,
  initialValues: IntakeFormValues,
  now: Date,
): Intake {
  const { name, kind, doseText, note, hasReminders, schedule, stockCount } = createIntakeFromForm(values, now);
  const keptStartDate = values.startDate ? undefined : intake.schedule?.startDate;
  const changes: Partial<Intake> = {
    name,
    kind,
    doseText,
    note,
    hasReminders,
    schedule: schedule && { ...schedule, startDate: keptStartDate ?? schedule.startDate },
    rescheduledAt: schedule && !keptStartDate ? now.toISOString() : intake.rescheduledAt,
    ...(values.stockText !== initialValues.stockText && countStock(stockCount, logs, now)),
  };
  return updateIntake(intake, changes, getLocalDate(now));
}
