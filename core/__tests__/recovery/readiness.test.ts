import { computeReadiness, listReadinessScores } from '../../src/recovery/readiness';
import { createReading, createSeries, TODAY } from '../support/metrics';

const HRV = createSeries('hrv', [50, 60, 70, 56]);
const RHR = createSeries('rhr', [52, 55, 58, 56]);
const SLEEP = createSeries('sleep_min', [400]);

test('HRV 56 (60 ± 10), resting HR 56 (55 ± 3) and 400 minutes score 30', () => {
  expect(computeReadiness([...HRV, ...RHR, ...SLEEP], TODAY)).toMatchObject({ score: 30, isPartial: false });
});

test('each signal reports its contribution', () => {
  expect(computeReadiness([...HRV, ...RHR, ...SLEEP], TODAY).signals).toEqual({
    hrv: { value: 56, baseline: 60, points: -10 },
    rhr: { value: 56, baseline: 55, points: expect.closeTo(-8.33) },
    sleep_min: { value: 400, baseline: 480, points: expect.closeTo(-1.67) },
  });
});

test('missing sleep contributes 0 and does not make the score partial', () => {
  expect(computeReadiness([...HRV, ...RHR], TODAY)).toMatchObject({ score: 32, isPartial: false });
});

test('one unusable heart signal contributes 0 and makes the score partial', () => {
  expect(computeReadiness([...HRV, ...createSeries('rhr', [50, 90])], TODAY)).toMatchObject({
    score: 40,
    isPartial: true,
  });
});

test('two days of data give no score and a progress of 2', () => {
  const metrics = [...createSeries('hrv', [60, 56]), ...createSeries('rhr', [55, 56]), ...SLEEP];
  expect(computeReadiness(metrics, TODAY)).toMatchObject({ score: null, dataDayCount: 2 });
});

test('a baseline without a value today gives no score', () => {
  expect(computeReadiness(createSeries('hrv', [50, 60, 70, null]), TODAY).score).toBeNull();
});

test('the baseline includes day 14 before today and excludes day 15', () => {
  const metrics = createSeries('hrv', [200, 50, ...Array(12).fill(null), 70, 60]);
  expect(computeReadiness(metrics, TODAY).signals.hrv.baseline).toBe(60);
});

test('a day with several readings uses their median', () => {
  const metrics = [...HRV, createReading('hrv', 55), createReading('hrv', 190)];
  expect(computeReadiness(metrics, TODAY).signals.hrv.value).toBe(56);
});

test('the HRV deviation is at least 5% of its mean', () => {
  expect(computeReadiness(createSeries('hrv', [60, 60, 63]), TODAY).score).toBe(75);
});

test('the resting HR deviation is at least 2 bpm', () => {
  expect(computeReadiness(createSeries('rhr', [55, 55, 57]), TODAY).score).toBe(25);
});

test.each([
  [120, 100],
  [10, 0],
])('HRV %d on a steady baseline of 60 clamps to %d', (value, expectedScore) => {
  expect(computeReadiness(createSeries('hrv', [60, 60, value]), TODAY).score).toBe(expectedScore);
});

test('an RMSSD reading is not compared with an SDNN baseline', () => {
  const metrics = [
    ...createSeries('hrv', [50, 60, 70, null], { hrvMethod: 'sdnn' }),
    ...createSeries('hrv', [35], { hrvMethod: 'rmssd' }),
  ];
  expect(computeReadiness(metrics, TODAY).score).toBeNull();
});

test('with both HRV methods today, the one with the longer baseline counts', () => {
  const metrics = [
    ...createSeries('hrv', [30, 30, 45], { hrvMethod: 'rmssd' }),
    ...createSeries('hrv', [50, 60, 70, 56], { hrvMethod: 'sdnn' }),
  ];
  expect(computeReadiness(metrics, TODAY).score).toBe(40);
});

test('a range lists only the days that have a score', () => {
  expect(listReadinessScores(createSeries('rhr', [55, 55, 55, null, 57]), '2027-01-01', TODAY)).toEqual([
    { date: '2027-01-12', value: 50 },
    { date: '2027-01-14', value: 25 },
  ]);
});
