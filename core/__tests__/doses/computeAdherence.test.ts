import { combineStatuses, computeAdherence } from '../../src/doses/computeAdherence';
import { updateIntake } from '../../src/doses/scheduleHistory';
import type { DoseLog, Intake } from '../../src/records/schemas/intake';
import { createDose, createScheduledIntake, MONDAY } from './doseFactories';

const FRIDAY = '2026-02-06';
const daily = createScheduledIntake(1, ['08:00']);
const weekly = createScheduledIntake(7, ['08:00']);

const computeWeek = (intake: Intake, logs: DoseLog[]) =>
  computeAdherence(intake, logs, { from: MONDAY, to: FRIDAY }, FRIDAY);
const listStatuses = (intake: Intake, logs: DoseLog[]) => computeWeek(intake, logs).days.map(({ status }) => status);

test('counts taken, skipped and unlogged doses, but not the open dose of today', () => {
  const logs = [createDose(daily, MONDAY, '08:00'), createDose(daily, '2026-02-03', '08:00', { status: 'skipped' })];
  expect(computeWeek(daily, logs)).toMatchObject({
    scheduledCount: 4,
    takenCount: 1,
    skippedCount: 1,
    notLoggedCount: 2,
  });
});

test('one of two doses is a partial day', () => {
  const intake = createScheduledIntake(1, ['08:00', '20:00']);
  expect(listStatuses(intake, [createDose(intake, MONDAY, '08:00')])[0]).toBe('partial');
});

test('a weekly dose taken two days late is not also missed', () => {
  expect(listStatuses(weekly, [createDose(weekly, '2026-02-04', '08:00')])).toEqual([
    'none',
    'none',
    'taken',
    'none',
    'none',
  ]);
});

test('three missed weeks are three unlogged doses', () => {
  expect(computeAdherence(weekly, [], { from: MONDAY, to: '2026-02-22' }, '2026-02-22').notLoggedCount).toBe(3);
});

test('no dose is expected before the start date', () => {
  expect(computeAdherence(daily, [], { from: '2026-01-01', to: '2026-01-31' }, FRIDAY).scheduledCount).toBe(0);
});

test('no dose is expected during a pause', () => {
  const intake = updateIntake(updateIntake(daily, { active: false }, '2026-02-03'), { active: true }, '2026-02-05');
  expect(listStatuses(intake, [])).toEqual(['notLogged', 'none', 'none', 'notLogged', 'due']);
});

test('adding a second daily time leaves earlier days complete', () => {
  const intake = updateIntake(
    daily,
    { schedule: { everyNDays: 1, timesOfDay: ['08:00', '20:00'], startDate: MONDAY } },
    FRIDAY,
  );
  expect(listStatuses(intake, [createDose(daily, MONDAY, '08:00')])[0]).toBe('taken');
});

test('a repeated dose does not raise adherence', () => {
  const logs = [createDose(weekly, MONDAY, '08:00'), createDose(weekly, MONDAY, '08:00')];
  expect(computeWeek(weekly, logs)).toMatchObject({ scheduledCount: 1, takenCount: 1, unscheduledCount: 1 });
});

test('a day with one intake taken and another unlogged is partial', () => {
  expect(combineStatuses(['taken', 'none', 'notLogged'])).toBe('partial');
});
