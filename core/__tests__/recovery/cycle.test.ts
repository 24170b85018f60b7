import { computeUsualCycleLength, getCycleDay } from '../../src/recovery/cycle';
import { createReading, TODAY } from '../support/metrics';

function createStarts(...dates: string[]) {
  return dates.map((date) => createReading('cycle_day', 1, date));
}

test('a period start gives the following cycle days', () => {
  expect(getCycleDay(createStarts('2027-01-03'), TODAY)).toBe(12);
});

test('the next period start restarts the count', () => {
  expect(getCycleDay(createStarts('2026-12-15', '2027-01-13'), TODAY)).toBe(2);
});

test('a logged cycle day implies its start', () => {
  expect(getCycleDay([createReading('cycle_day', 10, '2027-01-12')], TODAY)).toBe(12);
});

test('two starts a day apart are one period', () => {
  expect(getCycleDay(createStarts('2027-01-03', '2027-01-04'), TODAY)).toBe(12);
});

test('the count stops 120 days after the last start', () => {
  expect(getCycleDay(createStarts('2026-09-16'), TODAY)).toBeNull();
});

test('the usual length is the median of the complete cycles', () => {
  expect(computeUsualCycleLength(createStarts('2026-10-01', '2026-10-29', '2026-11-27', '2027-01-06'))).toBe(29);
});
