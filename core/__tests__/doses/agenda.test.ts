import { getLocalInstant } from '../../src/dates/localDate';
import { isOverdue, listAgenda, selectHomeDoses } from '../../src/doses/agenda';
import { groupLogsByIntake, summarizeIntake } from '../../src/doses/intakeSummary';
import type { DoseLog, Intake } from '../../src/records/schemas/intake';
import { createDose, createScheduledIntake, MONDAY } from './doseFactories';

const zinc = createScheduledIntake(1, ['08:00', '21:00'], { name: 'Zinc' });
const iron = createScheduledIntake(7, ['12:00'], { name: 'Iron' });

const summarizeAll = (intakes: Intake[], logs: DoseLog[], now: Date) =>
  groupLogsByIntake(intakes, logs).map((item) => summarizeIntake(item, now));

function listHomeNames(intakes: Intake[], logs: DoseLog[], time: string) {
  const now = getLocalInstant(MONDAY, time);
  return selectHomeDoses(summarizeAll(intakes, logs, now), now).doses.map(({ summary }) => summary.intake.name);
}

function listAgendaSlots(logs: DoseLog[], date: string) {
  return listAgenda(summarizeAll([zinc, iron], logs, getLocalInstant(date)), date).map(
    ({ slot }) => `${slot.date} ${slot.time}`,
  );
}

test('the agenda lists logged and open slots by time', () => {
  expect(listAgendaSlots([createDose(iron, MONDAY, '12:00')], MONDAY)).toEqual([
    '2026-02-02 08:00',
    '2026-02-02 12:00',
    '2026-02-02 21:00',
  ]);
});

test('the agenda starts with a weekly dose that is still open', () => {
  expect(listAgendaSlots([], '2026-02-03')).toEqual(['2026-02-02 12:00', '2026-02-03 08:00', '2026-02-03 21:00']);
});

test('a dose just taken keeps its position on Home', () => {
  expect(listHomeNames([zinc, iron], [createDose(zinc, MONDAY, '08:00')], '08:01')).toEqual(['Zinc', 'Iron']);
});

test('later, Home orders by the next dose again', () => {
  expect(listHomeNames([zinc, iron], [createDose(zinc, MONDAY, '08:00')], '09:00')).toEqual(['Iron', 'Zinc']);
});

test('with nothing due, Home shows the soonest dose', () => {
  expect(
    listHomeNames([zinc, iron], [createDose(zinc, MONDAY, '21:00'), createDose(iron, MONDAY, '12:00')], '23:00'),
  ).toEqual(['Zinc']);
});

test('Home shows at most three due doses', () => {
  const intakes = ['A', 'B', 'C', 'D'].map((name) => createScheduledIntake(1, ['08:00'], { name }));
  expect(listHomeNames(intakes, [], '07:00')).toEqual(['A', 'B', 'C']);
});

test.each([
  ['08:59', false],
  ['09:00', true],
])('at %s, an open 08:00 dose is overdue: %p', (time, expected) => {
  expect(isOverdue({ date: MONDAY, time: '08:00' }, getLocalInstant(MONDAY, time))).toBe(expected);
});
