import { addDays, countDaysBetween, type LocalDate, type TimeOfDay } from '../dates/localDate';
import type { DoseLog, Intake, IntakeSchedule } from '../records/schemas/intake';
import { getActiveSchedule, getScheduleOnDate } from './scheduleHistory';
import {
  type DoseSlot,
  getFollowingDoseDate,
  isScheduleAnchor,
  listRemainingTimes,
  matchSlots,
  selectCurrentTime,
} from './slots';

interface DoseDay {
  date: LocalDate;
  /** The open slots, in order. */
  times: TimeOfDay[];
}

function findLastLoggedDate(intake: Intake, schedule: IntakeSchedule, logs: readonly DoseLog[]): LocalDate | null {
  let lastDate = '';
  for (const log of logs) {
    if (log.localDate > lastDate && isScheduleAnchor(intake, schedule, log)) lastDate = log.localDate;
  }
  return lastDate || null;
}

/** Of several missed dose days only the latest stays open, and one that fell in a pause does not. */
function advancePastMissedDays(intake: Intake, everyNDays: number, dueDate: LocalDate, today: LocalDate): LocalDate {
  if (dueDate >= today) return dueDate;
  const latestDate = addDays(today, -(countDaysBetween(dueDate, today) % everyNDays));
  return getScheduleOnDate(intake, latestDate) ? latestDate : addDays(latestDate, everyNDays);
}

function getNextDoseDay(intake: Intake, schedule: IntakeSchedule, logs: readonly DoseLog[], today: LocalDate): DoseDay {
  function getDoseDay(date: LocalDate): DoseDay {
    const dayLogs = logs.filter((log) => log.localDate === date);
    return { date, times: listRemainingTimes(matchSlots(schedule, dayLogs)) };
  }

  const lastLoggedDate = findLastLoggedDate(intake, schedule, logs);
  const startedDay = lastLoggedDate && lastLoggedDate >= today ? getDoseDay(lastLoggedDate) : null;
  if (startedDay?.times.length) return startedDay;
  const dueDate = getFollowingDoseDate(schedule, lastLoggedDate);
  return getDoseDay(advancePastMissedDays(intake, schedule.everyNDays, dueDate, today));
}

/**
 * Returns the next open slot, which may be overdue, or null without an active schedule. `logs` are the intake's own.
 * With `timeOfDay`, a slot of today that has come due replaces an earlier one that was not logged.
 */
export function getNextDose(
  intake: Intake,
  logs: readonly DoseLog[],
  today: LocalDate,
  timeOfDay?: TimeOfDay,
): DoseSlot | null {
  const schedule = getActiveSchedule(intake);
  if (!schedule) return null;
  const { date, times } = getNextDoseDay(intake, schedule, logs, today);
  const time = timeOfDay && date === today ? selectCurrentTime(times, timeOfDay) : times[0];
  return time ? { date, time } : null;
}

/** Returns the open slots of the next `doseDayCount` dose days, assuming that each is taken on its day. */
export function listOpenSlots(
  intake: Intake,
  logs: readonly DoseLog[],
  today: LocalDate,
  doseDayCount: number,
): DoseSlot[] {
  const schedule = getActiveSchedule(intake);
  if (!schedule) return [];
  const firstDay = getNextDoseDay(intake, schedule, logs, today);
  const allTimes = listRemainingTimes(matchSlots(schedule, []));
  return Array.from({ length: doseDayCount }, (_, dayIndex) => {
    const date = addDays(firstDay.date, dayIndex * schedule.everyNDays);
    return (dayIndex === 0 ? firstDay.times : allTimes).map((time) => ({ date, time }));
  }).flat();
}
