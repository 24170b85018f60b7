import { sortItems } from '../collections/lists';
import { addDays, getLocalDate, getTimeOfDay, type LocalDate, MINUTE_MS, type TimeOfDay } from '../dates/localDate';
import type { DoseLog, Intake, IntakeSchedule } from '../records/schemas/intake';
import { isTaken } from './doseLogs';
import { getScheduleOnDate } from './scheduleHistory';
import {
  DAY_MINUTES,
  type DoseSlot,
  EARLY_DOSE_MINUTES,
  getMinuteOfDay,
  listRemainingTimes,
  type MatchedSlot,
  matchSlots,
  selectCurrentTime,
} from './slots';

const NIGHT_END_TIME = '04:00';

/** The day and slot that a dose counts for. `time` is null when that day has no schedule. */
export interface DoseTarget {
  date: LocalDate;
  time: TimeOfDay | null;
}

/** Returns the slots that `date` has if it is a dose day. */
export function listSlotsOnDate(intake: Intake, logs: readonly DoseLog[], date: LocalDate): MatchedSlot[] {
  const schedule = getScheduleOnDate(intake, date);
  const dayLogs = logs.filter((log) => log.localDate === date);
  return schedule ? matchSlots(schedule, dayLogs) : [];
}

/** Returns the next day's first slot if `takenAt`, just before midnight, is early for it. */
function findSlotAfterMidnight(intake: Intake, takenAt: Date): DoseSlot | null {
  const latestInstant = new Date(takenAt.getTime() + EARLY_DOSE_MINUTES * MINUTE_MS);
  const date = getLocalDate(latestInstant);
  const [firstSlot] = date > getLocalDate(takenAt) ? listSlotsOnDate(intake, [], date) : [];
  return firstSlot && firstSlot.time <= getTimeOfDay(latestInstant) ? { date, time: firstSlot.time } : null;
}

/** Returns the slot that a dose at `takenAt` fills: the one then due if it is open, else the day's next open one. */
export function selectDoseTarget(intake: Intake, logs: readonly DoseLog[], takenAt: Date): DoseTarget {
  const date = getLocalDate(takenAt);
  const slots = listSlotsOnDate(intake, logs, date);
  const times = slots.map(({ time }) => time);
  const dueTime = selectCurrentTime(times, getTimeOfDay(takenAt));
  const isOpen = slots.some(({ time, log }) => time === dueTime && !log);
  const time = isOpen ? dueTime : (listRemainingTimes(slots)[0] ?? dueTime);
  return findSlotAfterMidnight(intake, takenAt) ?? { date, time };
}

/** Returns yesterday's last slot if a daily dose at `now`, before 04:00, could be meant for it. */
export function findOpenSlotOfLastNight(intake: Intake, logs: readonly DoseLog[], now: Date): DoseSlot | null {
  const date = addDays(getLocalDate(now), -1);
  const schedule = getScheduleOnDate(intake, date);
  if (getTimeOfDay(now) >= NIGHT_END_TIME || schedule?.everyNDays !== 1 || date < schedule.startDate) return null;
  const lastSlot = listSlotsOnDate(intake, logs, date).at(-1);
  return lastSlot && !lastSlot.log ? { date, time: lastSlot.time } : null;
}

/** Returns the scheduled minutes between the slot before `time` and `time`. */
function getIntervalMinutes({ everyNDays, timesOfDay }: IntakeSchedule, time: TimeOfDay): number {
  const gaps = timesOfDay.map((otherTime) => getMinuteOfDay(time) - getMinuteOfDay(otherTime));
  return Math.min(...gaps.map((gap) => (gap > 0 ? gap : gap + everyNDays * DAY_MINUTES)));
}

/**
 * Returns the log that a new dose may repeat, or null if it needs no confirmation: a dose within half the
 * interval, or the log in the same slot. Without a schedule, any dose on the same day counts.
 */
export function findRepeatedDose(
  intake: Intake,
  logs: readonly DoseLog[],
  target: DoseTarget,
  takenAt: Date,
): DoseLog | null {
  const schedule = getScheduleOnDate(intake, target.date);
  const intervalMs = schedule && target.time ? getIntervalMinutes(schedule, target.time) * MINUTE_MS : null;
  const getDistanceMs = (log: DoseLog): number => Math.abs(takenAt.getTime() - Date.parse(log.takenAt));
  const earliestInstant = new Date(takenAt.getTime() - (intervalMs ?? 0) / 2).toISOString();
  const nearbyDoses = logs.filter(isTaken).filter((log) => {
    if (intervalMs === null) return log.localDate === target.date;
    // The string comparison avoids parsing the instant of every earlier dose.
    return log.takenAt >= earliestInstant && getDistanceMs(log) <= intervalMs / 2;
  });
  const slotLog = listSlotsOnDate(intake, logs, target.date).find(({ time }) => time === target.time)?.log;
  return sortItems(nearbyDoses, getDistanceMs)[0] ?? slotLog ?? null;
}
