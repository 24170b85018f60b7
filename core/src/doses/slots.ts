import { sortItems } from '../collections/lists';
import { addDays, type LocalDate, type TimeOfDay } from '../dates/localDate';
import type { DoseLog, Intake, IntakeSchedule } from '../records/schemas/intake';
import { isTaken } from './doseLogs';

export const DAY_MINUTES = 1440;
/** A dose this close before a slot is early for that slot, and not late for the previous one. */
export const EARLY_DOSE_MINUTES = 60;

/** One scheduled dose, on the member's wall clock. */
export interface DoseSlot {
  date: LocalDate;
  time: TimeOfDay;
}

export interface MatchedSlot {
  time: TimeOfDay;
  /** Null for an open slot. */
  log: DoseLog | null;
}

/** Returns a key that sorts slots chronologically. */
export function getSlotKey({ date, time }: DoseSlot): string {
  return `${date} ${time}`;
}

export function getMinuteOfDay(time: TimeOfDay): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** Wraps `minuteOfDay` around midnight. */
export function createTimeOfDay(minuteOfDay: number): TimeOfDay {
  const parts = [Math.floor(minuteOfDay / 60) % 24, minuteOfDay % 60];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}

/**
 * Pairs one day's slots, in time order, with that day's logs. A log whose `slotTime` is not in the schedule fills
 * the nearest open slot, so that editing a time never makes a taken dose due again.
 */
export function matchSlots(schedule: IntakeSchedule, dayLogs: readonly DoseLog[]): MatchedSlot[] {
  const rankedLogs = sortItems(dayLogs, (log) => `${isTaken(log) ? 0 : 1} ${log.takenAt} ${log.id}`);
  const slots = [...new Set(schedule.timesOfDay)]
    .sort()
    .map((time) => ({ time, log: rankedLogs.find((log) => log.slotTime === time) ?? null }));

  for (const log of rankedLogs.filter(({ slotTime }) => !slots.some(({ time }) => time === slotTime))) {
    const loggedMinute = getMinuteOfDay(log.slotTime ?? '00:00');
    const openSlots = slots.filter((slot) => !slot.log);
    const [nearestSlot] = sortItems(openSlots, ({ time }) => Math.abs(getMinuteOfDay(time) - loggedMinute));
    if (nearestSlot) nearestSlot.log = log;
  }
  return slots;
}

/** Returns the times after the day's last logged slot. */
export function listRemainingTimes(slots: readonly MatchedSlot[]): TimeOfDay[] {
  const lastLoggedTime = slots.filter(({ log }) => log).at(-1)?.time ?? '';
  return slots.map(({ time }) => time).filter((time) => time > lastLoggedTime);
}

/** Returns the latest of the sorted `times` that is due at `timeOfDay`, or the first if none is. */
export function selectCurrentTime(times: readonly TimeOfDay[], timeOfDay: TimeOfDay): TimeOfDay | null {
  const latestMinute = getMinuteOfDay(timeOfDay) + EARLY_DOSE_MINUTES;
  return times.filter((time) => getMinuteOfDay(time) <= latestMinute).at(-1) ?? times[0] ?? null;
}

/** False for a log that precedes a next-dose date which the member chose afterwards. */
export function isScheduleAnchor(intake: Intake, schedule: IntakeSchedule, log: DoseLog): boolean {
  if (!intake.rescheduledAt || log.localDate >= schedule.startDate) return true;
  return log.takenAt > intake.rescheduledAt;
}

/** Returns the first dose day after `lastLoggedDate`, or the start date if nothing is logged. */
export function getFollowingDoseDate(schedule: IntakeSchedule, lastLoggedDate: LocalDate | null): LocalDate {
  return lastLoggedDate ? addDays(lastLoggedDate, schedule.everyNDays) : schedule.startDate;
}
