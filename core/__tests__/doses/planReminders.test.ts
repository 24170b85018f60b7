import { getLocalInstant, HOUR_MS } from '../../src/dates/localDate';
import { groupLogsByIntake } from '../../src/doses/intakeSummary';
import { planReminders } from '../../src/doses/planReminders';
import { createDose, createScheduledIntake, MONDAY } from './doseFactories';

const now = getLocalInstant(MONDAY, '07:00');
const intake = createScheduledIntake(1, ['08:00', '20:00'], { name: 'Metformin', doseText: '500 mg' });
const items = [{ intake, logs: [] }];

test('weekly at 08:00 in New York from 7 March 2027 is 14 March 08:00, 167 hours later', () => {
  const weekly = createScheduledIntake(7, ['08:00']);
  const takenAt = new Date('2027-03-07T08:00:00-05:00');
  const [reminder] = planReminders(
    [{ intake: weekly, logs: [createDose(weekly, '2027-03-07', '08:00')] }],
    false,
    takenAt,
  );
  expect(reminder).toMatchObject({
    slot: { date: '2027-03-14', time: '08:00' },
    at: new Date(takenAt.getTime() + 167 * HOUR_MS),
  });
});

test('only the 60 soonest reminders are planned', () => {
  const reminders = planReminders(items, false, now);
  expect(reminders).toHaveLength(60);
  expect(reminders.at(-1)?.slot).toEqual({ date: '2026-03-03', time: '20:00' });
});

test('doses at the same time share one reminder', () => {
  const vitamin = createScheduledIntake(1, ['08:00']);
  const [reminder] = planReminders(groupLogsByIntake([intake, vitamin], []), false, now);
  expect(reminder).toMatchObject({
    intakeIds: [intake.id, vitamin.id],
    body: 'You have 2 doses scheduled for 8:00 AM.',
  });
});

test('the text leaves out the name and the amount by default', () => {
  expect(planReminders(items, false, now)[0]).toMatchObject({
    title: 'Dose reminder',
    body: 'You have a dose scheduled for 8:00 AM.',
  });
});

test('the text names the medicine when the member turns that on', () => {
  expect(planReminders(items, true, now)[0]).toMatchObject({
    title: 'Metformin',
    body: '500 mg · Scheduled for 8:00 AM',
  });
});

test('a dose taken early gets no reminder', () => {
  const logs = [createDose(intake, MONDAY, '08:00', { takenAt: now.toISOString() })];
  expect(planReminders([{ intake, logs }], false, now)[0]?.slot).toEqual({ date: MONDAY, time: '20:00' });
});

test('a time that has passed gets no reminder', () => {
  expect(planReminders(items, false, getLocalInstant(MONDAY, '08:00'))[0]?.slot).toEqual({
    date: MONDAY,
    time: '20:00',
  });
});

test.each([{ hasReminders: false }, { active: false }, { schedule: null }])('%j gets no reminders', (overrides) => {
  expect(planReminders([{ intake: { ...intake, ...overrides }, logs: [] }], false, now)).toEqual([]);
});
