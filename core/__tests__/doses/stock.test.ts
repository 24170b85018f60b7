import { getLocalInstant } from '../../src/dates/localDate';
import { getCurrentDoseInstant } from '../../src/doses/doseLogs';
import { countStock, getDosesLeft, getLastSuppliedDate, getStockLevel } from '../../src/doses/stock';
import { createDose, createScheduledIntake, MONDAY } from './doseFactories';

const countedAt = getLocalInstant(MONDAY, '07:00');
const intake = createScheduledIntake(1, ['08:00'], countStock(4, [], countedAt));
const dose = createDose(intake, MONDAY, '08:00');

describe('doses left', () => {
  test('a taken dose is subtracted', () => {
    expect(getDosesLeft(intake, [dose])).toBe(3);
  });

  test('a skipped dose is not subtracted', () => {
    expect(getDosesLeft(intake, [{ ...dose, status: 'skipped' }])).toBe(4);
  });

  test('a dose backdated to before the count is not subtracted', () => {
    expect(getDosesLeft(intake, [createDose(intake, '2026-02-01', '08:00')])).toBe(4);
  });

  test('logging at zero leaves zero', () => {
    expect(getDosesLeft({ ...intake, stockCount: 0 }, [dose])).toBe(0);
  });

  test('untracked stock is null', () => {
    expect(getDosesLeft({ ...intake, stockCount: null }, [dose])).toBeNull();
  });

  test('a dose is subtracted when the phone that counted has a clock one minute ahead', () => {
    const takenAt = getCurrentDoseInstant(intake, getLocalInstant(MONDAY, '06:59')).toISOString();
    expect(getDosesLeft(intake, [{ ...dose, takenAt }])).toBe(3);
  });

  test('a recount includes a dose from a phone whose clock is ahead', () => {
    expect(getDosesLeft(countStock(30, [dose], getLocalInstant(MONDAY, '07:59')), [dose])).toBe(30);
  });
});

test.each([
  [1, ['08:00'], 8, 'ok'],
  [1, ['08:00'], 7, 'low'],
  [1, ['08:00', '20:00'], 15, 'ok'],
  [1, ['08:00', '20:00'], 14, 'low'],
  [7, ['08:00'], 3, 'ok'],
  [7, ['08:00'], 2, 'low'],
  [7, ['08:00'], 0, 'empty'],
  [7, ['08:00'], null, 'untracked'],
])('every %i days at %j with %p left is %s', (everyNDays, timesOfDay, dosesLeft, expectedLevel) => {
  expect(getStockLevel(createScheduledIntake(everyNDays, timesOfDay), dosesLeft)).toBe(expectedLevel);
});

test('four twice-daily doses from Monday evening last through Wednesday', () => {
  const schedule = { everyNDays: 1, timesOfDay: ['08:00', '20:00'], startDate: MONDAY };
  expect(getLastSuppliedDate(schedule, { date: MONDAY, time: '20:00' }, 4)).toBe('2026-02-04');
});
