import type { Metric } from '../../src/records/schemas/metric';
import { formatMetricValue, type UnitPreferences } from '../../src/recovery/metricDisplay';
import { formatEntry, listMetricEntries } from '../../src/recovery/metricEntries';
import type { MetricKind } from '../../src/recovery/metricKinds';
import { summarizeMetric } from '../../src/recovery/metricSummary';
import { getSafetyNotice } from '../../src/recovery/safetyNotice';
import { createReading, createSeries, TODAY } from '../support/metrics';

const METRIC: UnitPreferences = { units: 'metric', glucoseUnit: 'mmol_l' };
const IMPERIAL: UnitPreferences = { units: 'imperial', glucoseUnit: 'mg_dl' };

function getSummary(kind: MetricKind, metrics: Metric[], preferences = METRIC) {
  return summarizeMetric(kind, { metrics, today: TODAY, preferences });
}

test.each([
  [64, 'In your usual range'],
  [71, 'Above your usual'],
  [49, 'Below your usual'],
])('HRV %d after 50, 60 and 70 reads "%s"', (value, readingText) => {
  expect(getSummary('hrv', createSeries('hrv', [50, 60, 70, value]))).toMatchObject({
    readingText,
    usualText: 'Usually 50 to 70 ms',
  });
});

test('under three earlier days give no comparison', () => {
  expect(getSummary('rhr', createSeries('rhr', [55, 56, 80])).readingText).toBe('Still learning your usual');
});

test('HRV measured another way is not part of the usual', () => {
  const metrics = [
    ...createSeries('hrv', [50, 60, 70, null], { hrvMethod: 'sdnn' }),
    ...createSeries('hrv', [30], { hrvMethod: 'rmssd' }),
  ];
  expect(getSummary('hrv', metrics).readingText).toBe('Still learning your usual');
});

test('sleep states its difference from the usual', () => {
  expect(getSummary('sleep', createSeries('sleep_min', [430, 435, 440, 460]))).toMatchObject({
    valueText: '7 h 40',
    readingText: '25 min over your usual',
  });
});

test('blood pressure is outside the usual when only the diastolic value is', () => {
  const metrics = [...createSeries('bp_sys', [120, 120, 120, 121]), ...createSeries('bp_dia', [78, 78, 78, 95])];
  expect(getSummary('blood_pressure', metrics)).toMatchObject({ valueText: '121/95', readingText: 'Above your usual' });
});

test('glucose shows the latest reading, not the day’s median', () => {
  expect(
    getSummary('glucose', [createReading('glucose', 7.8, TODAY, '13:00'), createReading('glucose', 5)]).valueText,
  ).toBe('7.8');
});

test('weight shows the true weight, the scale and the weekly rate in the member’s units', () => {
  const metrics = createSeries('weight', [80, null, null, 79.7, null, null, 79.4]);
  expect(getSummary('weight', metrics, IMPERIAL)).toMatchObject({
    valueText: '176.2',
    unitText: 'lb · scale said 175',
    readingText: '−1.5 lb a week',
  });
});

test.each([
  [null, '—', '2,000 ml to go'],
  [1250, '1.25', '750 ml to go'],
  [2000, '2', 'Goal met'],
])('%s ml of water today shows %s and "%s"', (value, valueText, readingText) => {
  expect(getSummary('water', createSeries('water_ml', [2500, value]))).toMatchObject({ valueText, readingText });
});

test('a metric without records shows a dash', () => {
  expect(getSummary('glucose', [])).toMatchObject({ valueText: '—', readingText: 'Nothing logged yet' });
});

test('5.55 mmol/L of glucose is 100 mg/dL', () => {
  expect(formatMetricValue('glucose', 5.55, IMPERIAL)).toBe('100 mg/dL');
});

test('the two pressures of one instant are one entry, newest first', () => {
  const metrics = [
    createReading('bp_dia', 85, TODAY, '20:00'),
    createReading('bp_sys', 120),
    createReading('bp_sys', 130, TODAY, '20:00'),
    createReading('bp_dia', 80),
  ];
  expect(listMetricEntries(metrics, 'blood_pressure').map((entry) => formatEntry(entry, METRIC))).toEqual([
    '130/85 mmHg',
    '120/80 mmHg',
  ]);
});

test.each([
  ['bp_sys', 181],
  ['bp_dia', 121],
  ['glucose', 2.9],
] as const)('%s %d gets the safety line', (type, value) => {
  expect(getSafetyNotice([{ type, value }])).toBe(
    'Please measure again, and contact a health professional about this reading.',
  );
});

test.each([
  ['bp_sys', 180],
  ['bp_dia', 120],
  ['glucose', 3],
] as const)('%s %d gets no safety line', (type, value) => {
  expect(getSafetyNotice([{ type, value }])).toBeNull();
});
