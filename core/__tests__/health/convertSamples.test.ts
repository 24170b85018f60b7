import { convertSamples } from '../../src/health/convertSamples';
import type { HealthSample } from '../../src/health/healthSamples';
import { createSample, createSleepSample, createWorkoutSample, GARMIN, OURA } from '../support/healthSamples';

function listRecords(...samples: HealthSample[]) {
  return convertSamples(samples).map((row) => row.record);
}

test('23:00–05:49, with stages and a second device inside it, is 409 minutes on the wake date', () => {
  const records = listRecords(
    createSleepSample('13T23:00', '13T23:40', OURA),
    createSleepSample('13T23:40', '14T02:10', OURA),
    createSleepSample('14T02:10', '14T05:49', OURA),
    createSleepSample('13T23:30', '14T05:00'),
  );
  expect(records).toMatchObject([{ type: 'sleep_min', value: 409, localDate: '2027-01-14', source: 'oura' }]);
});

test('time awake between stages does not count, and sleep before it belongs to the same night', () => {
  const records = listRecords(createSleepSample('13T22:00', '13T23:30'), createSleepSample('14T00:30', '14T06:00'));
  expect(records).toMatchObject([{ value: 420, localDate: '2027-01-14' }]);
});

test('a nap adds to the day, which keeps the night’s wake time', () => {
  const records = listRecords(createSleepSample('13T23:00', '14T06:00'), createSleepSample('14T14:00', '14T14:30'));
  expect(records).toMatchObject([{ value: 450, at: '2027-01-14T11:00:00.000Z' }]);
});

test.each([
  [OURA, 'oura'],
  [GARMIN, 'garmin'],
  ['com.garmin.connect.mobile', 'garmin'],
  ['com.fitbit.FitbitMobile', 'fitbit'],
  ['com.example.courage', 'health'],
])('a sample from %s has the source %s', (origin, source) => {
  expect(listRecords(createSample('weight', 80, '14T07:00', origin))).toMatchObject([{ source }]);
});

test('a day of HRV samples becomes their median', () => {
  const samples = [40, 52, 90].map((value, hour) => createSample('hrv', value, `14T0${hour}:00`));
  expect(listRecords(...samples)).toMatchObject([{ value: 52, localDate: '2027-01-14' }]);
});

test('glucose keeps the first sample of each half hour', () => {
  const records = listRecords(
    createSample('glucose', 5, '14T07:00'),
    createSample('glucose', 6, '14T07:05'),
    createSample('glucose', 7, '14T07:30'),
  );
  expect(records).toMatchObject([{ value: 5 }, { value: 7 }]);
});

test('the first flow day of each period is a period start', () => {
  const samples = ['01', '02', '04', '29', '30'].map((day) => createSample('cycle_day', 1, `${day}T12:00`));
  expect(listRecords(...samples)).toMatchObject([
    { value: 1, localDate: '2027-01-01' },
    { value: 1, localDate: '2027-01-29' },
  ]);
});

test('a value outside the valid range is dropped', () => {
  expect(listRecords(createSample('weight', 4.2, '14T07:00'))).toEqual([]);
});

test('two devices’ recordings of one run become the one with a distance', () => {
  const records = listRecords(createWorkoutSample('run', '14T06:58', '14T07:33', OURA), {
    ...createWorkoutSample('run', '14T07:00', '14T07:30', GARMIN),
    distanceMeters: 5000,
  });
  expect(records).toMatchObject([
    { kind: 'cardio', cardioActivity: 'run', source: 'garmin', durationSeconds: 1800, distanceMeters: 5000 },
  ]);
});

test('a short run inside a strength session stays separate', () => {
  expect(
    listRecords(
      createWorkoutSample('strength', '14T18:00', '14T19:00'),
      createWorkoutSample('run', '14T18:00', '14T18:10'),
    ),
  ).toHaveLength(2);
});
