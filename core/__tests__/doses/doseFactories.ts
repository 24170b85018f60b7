import { getLocalInstant } from '../../src/dates/localDate';
import type { DoseLog, Intake } from '../../src/records/schemas/intake';
import { createRecord } from '../support/createRecord';

/** The start date of every schedule. Jest runs in America/New_York. */
export const MONDAY = '2026-02-02';

export function createScheduledIntake(everyNDays: number, timesOfDay: string[], overrides: Partial<Intake> = {}) {
  return createRecord('intakes', { schedule: { everyNDays, timesOfDay, startDate: MONDAY }, ...overrides });
}

/** Returns a dose that was taken at the time of its slot, unless `overrides` says otherwise. */
export function createDose(intake: Intake, localDate: string, slotTime: string, overrides: Partial<DoseLog> = {}) {
  const takenAt = getLocalInstant(localDate, slotTime).toISOString();
  return createRecord('dose-logs', {
    intakeId: intake.id,
    doseText: intake.doseText,
    localDate,
    slotTime,
    takenAt,
    ...overrides,
  });
}
