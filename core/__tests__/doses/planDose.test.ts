import { getLocalInstant } from '../../src/dates/localDate';
import { createDoseLogFields } from '../../src/doses/doseLogs';
import { getNextDose } from '../../src/doses/getNextDose';
import { findOpenSlotOfLastNight, findRepeatedDose, selectDoseTarget } from '../../src/doses/planDose';
import type { DoseLog, Intake } from '../../src/records/schemas/intake';
import { createRecord } from '../support/createRecord';
import { createDose, createScheduledIntake, MONDAY } from './doseFactories';

const TUESDAY = '2026-02-03';
const twiceDaily = createScheduledIntake(1, ['08:00', '20:00']);
const weekly = createScheduledIntake(7, ['08:00']);

test('a late 08:30 dose, logged at 11:19, leaves the 12:30 dose due', () => {
  const intake = createScheduledIntake(1, ['08:30', '12:30']);
  const now = getLocalInstant(MONDAY, '11:19');
  const log = createRecord('dose-logs', createDoseLogFields(intake, 'taken', selectDoseTarget(intake, [], now), now));
  expect(getNextDose(intake, [log], MONDAY, '11:19')).toEqual({ date: MONDAY, time: '12:30' });
});

test('a dose shortly before the evening slot fills that slot', () => {
  expect(selectDoseTarget(twiceDaily, [], getLocalInstant(MONDAY, '19:40')).time).toBe('20:00');
});

test('a dose at 23:50 fills the midnight slot of the next day', () => {
  const intake = createScheduledIntake(1, ['00:00', '08:00', '16:00']);
  expect(selectDoseTarget(intake, [], getLocalInstant(MONDAY, '23:50'))).toEqual({ date: TUESDAY, time: '00:00' });
});

describe('the question after midnight', () => {
  const nightly = createScheduledIntake(1, ['22:00']);

  test('is asked at 03:59 while last night is open', () => {
    expect(findOpenSlotOfLastNight(nightly, [], getLocalInstant(TUESDAY, '03:59'))).toEqual({
      date: MONDAY,
      time: '22:00',
    });
  });

  test('is not asked at 04:00', () => {
    expect(findOpenSlotOfLastNight(nightly, [], getLocalInstant(TUESDAY, '04:00'))).toBeNull();
  });

  test('is not asked when last night is logged', () => {
    expect(
      findOpenSlotOfLastNight(nightly, [createDose(nightly, MONDAY, '22:00')], getLocalInstant(TUESDAY, '01:00')),
    ).toBeNull();
  });

  test('is not asked on the start date', () => {
    expect(findOpenSlotOfLastNight(nightly, [], getLocalInstant(MONDAY, '01:00'))).toBeNull();
  });

  test('is not asked for a weekly dose', () => {
    expect(findOpenSlotOfLastNight(weekly, [], getLocalInstant(TUESDAY, '01:00'))).toBeNull();
  });
});

describe('the confirmation of a repeat', () => {
  function needsConfirmation(intake: Intake, log: DoseLog, date: string, time: string) {
    const now = getLocalInstant(date, time);
    return findRepeatedDose(intake, [log], selectDoseTarget(intake, [log], now), now) !== null;
  }

  test('is needed for a logged slot, even after half the interval', () => {
    const daily = createScheduledIntake(1, ['08:00']);
    expect(needsConfirmation(daily, createDose(daily, MONDAY, '08:00'), MONDAY, '23:00')).toBe(true);
  });

  test.each([
    ['14:00', true],
    ['14:01', false],
  ])('for a twice-daily dose at %s is %p', (time, expected) => {
    expect(needsConfirmation(twiceDaily, createDose(twiceDaily, MONDAY, '08:00'), MONDAY, time)).toBe(expected);
  });

  test.each([
    ['2026-02-05', true],
    ['2026-02-06', false],
  ])('for a weekly dose on %s is %p', (date, expected) => {
    expect(needsConfirmation(weekly, createDose(weekly, MONDAY, '08:00'), date, '08:00')).toBe(expected);
  });

  test.each([
    [MONDAY, true],
    [TUESDAY, false],
  ])('for an as-needed dose on %s is %p', (date, expected) => {
    const intake = createRecord('intakes');
    expect(needsConfirmation(intake, createDose(intake, MONDAY, '08:00', { slotTime: null }), date, '15:00')).toBe(
      expected,
    );
  });

  test('is needed for a dose backdated to the day before a later one', () => {
    expect(needsConfirmation(weekly, createDose(weekly, TUESDAY, '08:00'), MONDAY, '08:00')).toBe(true);
  });
});
