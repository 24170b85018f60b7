import { listDailyValues, listValues } from '../../src/recovery/dailyValues';
import { computeWeeklyRateKg, listTrueWeights } from '../../src/recovery/trueWeight';
import { createReading, createSeries, TODAY } from '../support/metrics';

function computeRate(weights: (number | null)[]) {
  return computeWeeklyRateKg(listDailyValues(createSeries('weight', weights), 'weight'), TODAY);
}

test('80, 81 and 79.5 give 80, 80.1 and 80.04', () => {
  expect(listValues(listTrueWeights(createSeries('weight', [80, 81, 79.5])))).toEqual([
    80,
    expect.closeTo(80.1, 6),
    expect.closeTo(80.04, 6),
  ]);
});

test('a gap between weights changes nothing', () => {
  expect(listTrueWeights(createSeries('weight', [80, null, null, 81, null, 79.5])).at(-1)?.value).toBeCloseTo(80.04, 6);
});

test('only the earliest weight of a day counts', () => {
  expect(listTrueWeights([createReading('weight', 83, TODAY, '21:00'), createReading('weight', 80)])).toEqual([
    { date: TODAY, value: 80 },
  ]);
});

test('the weekly rate is the slope of the raw weights', () => {
  expect(computeRate([80, 79.9, null, 79.7, null, null, 79.4, 79.3])).toBeCloseTo(-0.7, 6);
});

test('the weekly rate ignores weights over 28 days old', () => {
  expect(computeRate([95, ...Array(28).fill(80)])).toBeCloseTo(0, 6);
});

test('weights from under a week give no rate', () => {
  expect(computeRate([80, 81, 79.5])).toBeNull();
});
