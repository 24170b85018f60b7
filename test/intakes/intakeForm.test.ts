import { getLocalInstant } from '@core/dates/localDate';
import { summarizeIntake } from '@core/doses/intakeSummary';
import { parseIntakeText } from '@core/doses/parsing/parseIntakeText';

import {
  applyFormToIntake,
  changeFormValues,
  createCapturedFormDraft,
  createEditFormDraft,
  EMPTY_FORM_DRAFT,
  type IntakeFormValues,
  validateIntakeForm,
} from '@/lib/intakes/intakeForm';

import { createDose, createScheduledIntake, MONDAY } from '../../core/__tests__/doses/doseFactories';

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'en-US' }] }));

const now = getLocalInstant(MONDAY, '09:00');
const intake = createScheduledIntake(7, ['08:00'], { stockCount: 4 });
const summary = summarizeIntake({ intake, logs: [createDose(intake, MONDAY, '08:00')] }, now);
const initialValues = createEditFormDraft(summary).values;

function editIntake(changes: Partial<IntakeFormValues>) {
  const editedIntake = applyFormToIntake(summary, { ...initialValues, ...changes }, initialValues, now);
  return summarizeIntake({ intake: editedIntake, logs: summary.logs }, now);
}

test('saving an untouched form changes nothing', () => {
  expect(editIntake({}).intake).toEqual(intake);
});

test('an edited stock is the count after the doses already logged', () => {
  expect(editIntake({ stockText: '10' }).dosesLeft).toBe(10);
});

test('an emptied stock stops the count', () => {
  expect(editIntake({ stockText: '' }).dosesLeft).toBeNull();
});

test('a chosen date moves the next dose', () => {
  expect(editIntake({ startDate: '2026-02-06' }).nextDose?.date).toBe('2026-02-06');
});

test('a new interval counts from the last dose', () => {
  expect(editIntake({ frequency: 'interval', intervalText: '10' }).nextDose?.date).toBe('2026-02-12');
});

test.each<[Partial<IntakeFormValues>, string]>([
  [{ name: ' ' }, 'Enter a name.'],
  [{ frequency: null }, 'Choose how often you take it.'],
  [{ frequency: 'interval', intervalText: '0' }, 'Enter a number from 1 to 365.'],
  [{ timesOfDay: ['08:00', '08:00'] }, 'Two times are the same. Change or remove one.'],
  [{ stockText: '2.5' }, 'Enter a whole number.'],
])('%j is refused', (changes, expectedError) => {
  expect(Object.values(validateIntakeForm({ ...initialValues, ...changes })).filter(Boolean)).toEqual([expectedError]);
});

test('typing the name of an injection removes the default frequency', () => {
  expect(changeFormValues(EMPTY_FORM_DRAFT, { name: 'Ozempic' }).values.frequency).toBeNull();
});

test('a chosen frequency stays when the type becomes injection', () => {
  const draft = changeFormValues(EMPTY_FORM_DRAFT, { frequency: 'daily' });
  expect(changeFormValues(draft, { kind: 'injection' }).values.frequency).toBe('daily');
});

test('a captured draft marks the fields that its source did not state', () => {
  const transcript = 'vitamin D daily';
  const { missingFields } = createCapturedFormDraft(parseIntakeText(transcript, MONDAY), { mediaIds: [], transcript });
  expect(missingFields).toEqual(['doseText', 'stockText', 'timesOfDay']);
});
