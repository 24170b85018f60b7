import { addDays, type LocalDate } from '../dates/localDate';
import type { Intake, IntakeSchedule } from '../records/schemas/intake';
import { MAX_PREVIOUS_SCHEDULES } from './intakeOptions';

export function isIntakeActive(intake: Pick<Intake, 'active' | 'archivedAt'>): boolean {
  return intake.active && intake.archivedAt === null;
}

/** Returns null for an intake that is taken as needed, paused or archived. */
export function getActiveSchedule(intake: Intake): IntakeSchedule | null {
  return isIntakeActive(intake) ? intake.schedule : null;
}

/** Returns the schedule that applied on `date`, or null if no dose was expected then. */
export function getScheduleOnDate(intake: Intake, date: LocalDate): IntakeSchedule | null {
  const period = intake.previousSchedules.find(({ endDate }) => date <= endDate);
  return period ? period.schedule : getActiveSchedule(intake);
}

function getScheduleKey(schedule: IntakeSchedule | null): string | null {
  return schedule && `${schedule.startDate} ${schedule.everyNDays} ${schedule.timesOfDay.join()}`;
}

/** Applies `changes` from `today` on. Earlier days keep their schedule, so an edit or a pause leaves adherence as it was. */
export function updateIntake(intake: Intake, changes: Partial<Intake>, today: LocalDate): Intake {
  const updatedIntake = { ...intake, ...changes };
  const schedule = getActiveSchedule(intake);
  const endDate = addDays(today, -1);
  const isYesterdayRecorded = intake.previousSchedules.some((period) => period.endDate >= endDate);
  if (isYesterdayRecorded || getScheduleKey(schedule) === getScheduleKey(getActiveSchedule(updatedIntake))) {
    return updatedIntake;
  }
  const previousSchedules = [...intake.previousSchedules, { schedule, endDate }].slice(-MAX_PREVIOUS_SCHEDULES);
  return { ...updatedIntake, previousSchedules };
}
