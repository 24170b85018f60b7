import { createFormValues, type MetricFormContext, type MetricFormValues, readMetricForm } from '@/lib/body/metricForm';

import { createReading } from '../../core/__tests__/support/metrics';

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'en-US' }] }));

const IMPERIAL = { units: 'imperial', glucoseUnit: 'mg_dl' } as const;

function submitForm(
  kind: MetricFormContext['kind'],
  changes: Partial<MetricFormValues>,
  overrides: Partial<MetricFormContext> = {},
) {
  const context: MetricFormContext = {
    kind,
    entry: null,
    preferences: { units: 'metric', glucoseUnit: 'mmol_l' },
    now: new Date('2027-01-14T12:00'),
    ...overrides,
  };
  return readMetricForm({ ...createFormValues(context, null), ...changes }, context);
}

test('100 mg/dL of glucose is stored as 5.55 mmol/L', () => {
  expect(submitForm('glucose', { texts: { glucose: '100' } }, { preferences: IMPERIAL }).records).toMatchObject([
    { value: 5.55 },
  ]);
});

test('an out-of-range glucose names the limits in the member’s unit', () => {
  expect(submitForm('glucose', { texts: { glucose: '5.5' } }, { preferences: IMPERIAL })).toEqual({
    records: null,
    errors: { glucose: 'Enter a number from 19 to 720 mg/dL.' },
  });
});

test('an untouched field keeps its stored value exactly', () => {
  const { records } = submitForm(
    'weight',
    { date: '2027-01-10' },
    { entry: [createReading('weight', 80.123)], preferences: IMPERIAL },
  );
  expect(records).toMatchObject([{ value: 80.123, localDate: '2027-01-10' }]);
});

test('an edited import keeps its id and becomes the member’s own', () => {
  const imported = createReading('rhr', 55, '2027-01-14', '07:00', { source: 'oura' });
  expect(submitForm('rhr', { texts: { rhr: '57' } }, { entry: [imported] }).records).toMatchObject([
    { id: imported.id, value: 57, source: 'manual' },
  ]);
});

test('systolic must exceed diastolic', () => {
  expect(submitForm('blood_pressure', { texts: { bp_sys: '90', bp_dia: '90' } }).errors).toEqual({
    bp_sys: 'Systolic must be higher than diastolic.',
  });
});

test.each([{ sleepHours: '7,5' }, { sleepHours: '7½' }, { sleepHours: '7', sleep_min: '30' }])(
  '%o is 450 minutes that end at 07:00',
  (texts) => {
    expect(submitForm('sleep', { texts }).records).toMatchObject([{ value: 450, at: '2027-01-14T12:00:00.000Z' }]);
  },
);

test.each([{}, { sleepHours: '25' }, { sleepHours: 'seven', sleep_min: '30' }])('the sleep %o is refused', (texts) => {
  expect(submitForm('sleep', { texts }).errors).toEqual({ sleep_min: 'Enter a time from 1 minute to 24 hours.' });
});

test('a mood must be chosen', () => {
  expect(submitForm('mood', {}).errors).toEqual({ mood: 'Choose how you feel.' });
});

test('a time in the future is refused', () => {
  expect(submitForm('weight', { texts: { weight: '80' }, time: '12:01' }).errors).toEqual({
    time: 'Choose a time that has already passed.',
  });
});
