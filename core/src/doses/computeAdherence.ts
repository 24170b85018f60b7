import { groupItems } from '../collections/lists';
import { addDays, countDaysBetween, listDates, type LocalDate } from '../dates/localDate';
import { sumValues } from '../math/statistics';
import type { DoseLog, Intake, IntakeSchedule } from '../records/schemas/intake';
import { isTaken } from './doseLogs';
import { getScheduleOnDate } from './scheduleHistory';
import { getFollowingDoseDate, isScheduleAnchor, matchSlots } from './slots';

/** `due` is an open dose of today or later; `none` is a day with no dose expected or logged. */
export type AdherenceStatus = 'taken' | 'partial' | 'skipped' | 'notLogged' | 'due' | 'none';

interface DoseCounts {
  /** Scheduled doses that were taken. */
  takenCount: number;
  skippedCount: number;
  /** Open slots before today. */
  notLoggedCount: number;
  /** Doses that fill no slot: as-needed doses and repeats. */
  unscheduledCount: number;
}

export interface AdherenceDay extends DoseCounts {
  date: LocalDate;
  status: AdherenceStatus;
}

export interface Adherence extends DoseCounts {
  /** The sum of the taken, skipped and not logged doses. */
  scheduledCount: number;
  days: AdherenceDay[];
}

/** Tells whether a dose was expected on `date`, which has no log. One that was taken a few days late counts on that day. */
function isOpenDoseDay(intake: Intake, schedule: IntakeSchedule, logs: readonly DoseLog[], date: LocalDate): boolean {
  const followingDate = addDays(date, schedule.everyNDays);
  let lastLoggedDate = '';
  for (const log of logs) {
    if (log.localDate > date && log.localDate < followingDate) return false;
    const isLaterAnchor = log.localDate < date && log.localDate > lastLoggedDate;
    if (isLaterAnchor && isScheduleAnchor(intake, schedule, log)) lastLoggedDate = log.localDate;
  }
  const overdueDayCount = countDaysBetween(getFollowingDoseDate(schedule, lastLoggedDate || null), date);
  return date >= schedule.startDate && overdueDayCount >= 0 && overdueDayCount % schedule.everyNDays === 0;
}

function getDayStatus(counts: DoseCounts, slotCount: number): AdherenceStatus {
  if (counts.takenCount + counts.unscheduledCount > 0) return counts.takenCount === slotCount ? 'taken' : 'partial';
  if (slotCount === 0) return 'none';
  if (counts.skippedCount === slotCount) return 'skipped';
  return counts.notLoggedCount > 0 ? 'notLogged' : 'due';
}

/** Counts the doses of each day in `range`, under the schedule of that day. `logs` are all of the intake's logs. */
export function computeAdherence(
  intake: Intake,
  logs: readonly DoseLog[],
  range: { from: LocalDate; to: LocalDate },
  today: LocalDate,
): Adherence {
  const logsByDate = groupItems(logs, (log) => log.localDate);
  const days = listDates(range.from, range.to).map((date): AdherenceDay => {
    const dayLogs = logsByDate.get(date) ?? [];
    const schedule = getScheduleOnDate(intake, date);
    const isDoseDay = schedule && (dayLogs.length > 0 || isOpenDoseDay(intake, schedule, logs, date));
    const slots = isDoseDay ? matchSlots(schedule, dayLogs) : [];
    const takenCount = slots.filter(({ log }) => log?.status === 'taken').length;
    const counts = {
      takenCount,
      skippedCount: slots.filter(({ log }) => log?.status === 'skipped').length,
      notLoggedCount: date < today ? slots.filter(({ log }) => !log).length : 0,
      unscheduledCount: dayLogs.filter(isTaken).length - takenCount,
    };
    return { date, status: getDayStatus(counts, slots.length), ...counts };
  });

  const sumCounts = (name: keyof DoseCounts): number => sumValues(days.map((day) => day[name]));
  return {
    takenCount: sumCounts('takenCount'),
    skippedCount: sumCounts('skippedCount'),
    notLoggedCount: sumCounts('notLoggedCount'),
    unscheduledCount: sumCounts('unscheduledCount'),
    scheduledCount: sumCounts('takenCount') + sumCounts('skippedCount') + sumCounts('notLoggedCount'),
    days,
  };
}

/** Returns one day's status across several intakes. */
export function combineStatuses(statuses: readonly AdherenceStatus[]): AdherenceStatus {
  const doseStatuses = new Set(statuses.filter((status) => status !== 'none'));
  if (doseStatuses.size <= 1) return [...doseStatuses][0] ?? 'none';
  if (doseStatuses.has('taken') || doseStatuses.has('partial')) return 'partial';
  return doseStatuses.has('due') ? 'due' : 'notLogged';
}
