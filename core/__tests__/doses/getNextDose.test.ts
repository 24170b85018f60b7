import { getLocalInstant } from '../../src/dates/localDate';
import { describeScheduleShift } from '../../src/doses/describeDoses';
import { getNextDose } from '../../src/doses/getNextDose';
import { updateIntake } from '../../src/doses/scheduleHistory';
import { createDose, createScheduledIntake, MONDAY } from './doseFactories';

const WEDNESDAY = '2026-02-04';
const weekly = createScheduledIntake(7, ['08:00']);
const twiceDaily = createScheduledIntake(1, ['08:00', '20:00']);

test('with no log, the next dose is on the start date', () => {
  expect(getNextDose(weekly, [], '2026-01-30')).toEqual({ date: MONDAY, time: '08:00' });
});

test('a weekly dose is next due seven days later', () => {
  expect(getNextDose(weekly, [createDose(weekly, MONDAY, '08:00')], MONDAY)).toEqual({
    date: '2026-02-09',
    time: '08:00',
  });
});

test('the next open slot of the day comes first', () => {
  expect(getNextDose(twiceDaily, [createDose(twiceDaily, MONDAY, '08:00')], MONDAY)).toEqual({
    date: MONDAY,
    time: '20:00',
  });
});

test('a missed weekly dose stays open', () => {
  expect(getNextDose(weekly, [], WEDNESDAY)?.date).toBe(MONDAY);
});

test('missed daily doses do not accumulate', () => {
  expect(getNextDose(twiceDaily, [], WEDNESDAY)).toEqual({ date: WEDNESDAY, time: '08:00' });
});

test('in the evening, the evening dose replaces an unlogged morning dose', () => {
  expect(getNextDose(twiceDaily, [], MONDAY, '19:30')?.time).toBe('20:00');
});

test('a Monday dose taken on Wednesday moves to Wednesdays', () => {
  expect(getNextDose(weekly, [createDose(weekly, WEDNESDAY, '08:00')], WEDNESDAY)?.date).toBe('2026-02-11');
});

test('the move to Wednesdays is announced', () => {
  expect(describeScheduleShift(weekly, [], WEDNESDAY, WEDNESDAY)).toBe('Your weekly dose moves to Wednesdays.');
});

test('backdating to the dose day announces no move', () => {
  expect(describeScheduleShift(weekly, [], MONDAY, WEDNESDAY)).toBeNull();
});

test('a Monday dose skipped on Wednesday stays on Mondays', () => {
  const skip = createDose(weekly, MONDAY, '08:00', {
    status: 'skipped',
    takenAt: getLocalInstant(WEDNESDAY).toISOString(),
  });
  expect(getNextDose(weekly, [skip], WEDNESDAY)?.date).toBe('2026-02-09');
});

test('a first dose taken before the start date starts the schedule', () => {
  expect(getNextDose(weekly, [createDose(weekly, '2026-02-01', '08:00')], '2026-02-01')?.date).toBe('2026-02-08');
});

test('editing the time does not make a taken dose due again', () => {
  const intake = createScheduledIntake(1, ['21:00']);
  expect(getNextDose(intake, [createDose(intake, MONDAY, '08:00')], MONDAY)?.date).toBe('2026-02-03');
});

test('the morning dose logged on two phones leaves the evening dose due', () => {
  const logs = [createDose(twiceDaily, MONDAY, '08:00'), createDose(twiceDaily, MONDAY, '08:00')];
  expect(getNextDose(twiceDaily, logs, MONDAY)).toEqual({ date: MONDAY, time: '20:00' });
});

test('a dose day inside a pause is not overdue after resuming', () => {
  const resumedIntake = updateIntake(
    updateIntake(weekly, { active: false }, WEDNESDAY),
    { active: true },
    '2026-02-18',
  );
  expect(getNextDose(resumedIntake, [createDose(weekly, MONDAY, '08:00')], '2026-02-18')?.date).toBe('2026-02-23');
});

test.each([{ schedule: null }, { active: false }, { archivedAt: '2026-02-01T12:00:00Z' }])(
  '%j has no next dose',
  (overrides) => {
    expect(getNextDose({ ...weekly, ...overrides }, [], MONDAY)).toBeNull();
  },
);
