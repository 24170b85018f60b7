import {
  computeDayValue,
  limitToLatestDays,
  listDailyValues,
  listMovingAverages,
  listValues,
} from '../../src/recovery/dailyValues';
import { createReading, createSeries, TODAY } from '../support/metrics';

test('water adds up over the day', () => {
  expect(computeDayValue([createReading('water_ml', 250), createReading('water_ml', 500)], 'water_ml')).toBe(750);
});

test('a nap adds to the night', () => {
  expect(
    computeDayValue([createReading('sleep_min', 420), createReading('sleep_min', 30, TODAY, '15:00')], 'sleep_min'),
  ).toBe(450);
});

test('a night logged twice counts once', () => {
  expect(
    computeDayValue([createReading('sleep_min', 480), createReading('sleep_min', 409, TODAY, '05:49')], 'sleep_min'),
  ).toBe(480);
});

test('a day without a record has no value', () => {
  expect(computeDayValue([createReading('weight', 80)], 'water_ml')).toBeNull();
});

test('a moving average covers calendar days, not a count of values', () => {
  const dailyValues = listDailyValues(createSeries('rhr', [50, 60, null, null, 70]), 'rhr');
  expect(listValues(listMovingAverages(dailyValues, 3))).toEqual([50, 55, 70]);
});

test('a limit to the latest days counts logged days, not calendar days', () => {
  expect(listValues(limitToLatestDays(createSeries('rhr', [50, 60, null, null, 70]), 2))).toEqual([60, 70]);
});
