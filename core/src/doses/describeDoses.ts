import { formatDate, formatRelativeDate, formatTime, formatTimeOfDay } from '../dates/formatDate';
import { addDays, countDaysBetween, getLocalDate, type LocalDate } from '../dates/localDate';
import type { DoseLog, Intake } from '../records/schemas/intake';
import { formatNumber } from '../units/formatNumber';
import { getNextDose } from './getNextDose';
import { INJECTION_SITE_LABELS } from './intakeOptions';
import type { DoseSlot } from './slots';

/** Joins the parts that are present with a middle dot. */
export function joinDetails(parts: readonly (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Returns "today", "yesterday", "tomorrow" or "Thu, Jan 14", for use inside a sentence. */
export function describeDay(date: LocalDate, today: LocalDate): string {
  const label = formatRelativeDate(date, today);
  return Math.abs(countDaysBetween(today, date)) <= 1 ? label.toLowerCase() : label;
}

/** Returns "Today, 8:00 PM". */
export function describeSlot({ date, time }: DoseSlot, today: LocalDate): string {
  return `${formatRelativeDate(date, today)}, ${formatTimeOfDay(time)}`;
}

/** Returns "3 left", with a no-break space. */
export function describeDosesLeft(dosesLeft: number): string {
  return `${formatNumber(dosesLeft)}\u00A0left`;
}

/** Returns "yesterday at 8:02 PM". */
export function describeTakenAt({ takenAt }: DoseLog, today: LocalDate): string {
  return `${describeDay(getLocalDate(new Date(takenAt)), today)} at ${formatTime(takenAt)}`;
}

/** Returns "0.5 mg · Left thigh · Felt tired, sore". */
export function describeLogDetails({ doseText, site, feeling }: DoseLog): string {
  return joinDetails([doseText, site && INJECTION_SITE_LABELS[site], feeling && `Felt ${feeling.toLowerCase()}`]);
}

export function describeSiteUse(lastDoseAtSite: DoseLog | null, today: LocalDate): string {
  return lastDoseAtSite ? `Last used ${describeDay(lastDoseAtSite.localDate, today)}` : 'Not used yet';
}

/** Words the question that precedes a dose which may repeat `repeatedLog`. */
export function describeRepeat({ name }: Intake, repeatedLog: DoseLog, today: LocalDate): string {
  return repeatedLog.status === 'taken'
    ? `You logged ${name} ${describeTakenAt(repeatedLog, today)}. Did you take another dose?`
    : `You marked this dose of ${name} as skipped. Did you take it after all?`;
}

/** Returns a sentence if a dose on `date` moves the following dose days, and null otherwise. */
export function describeScheduleShift(
  intake: Intake,
  logs: readonly DoseLog[],
  date: LocalDate,
  today: LocalDate,
): string | null {
  const nextDose = getNextDose(intake, logs, today);
  if (!nextDose || !intake.schedule || logs.some((log) => log.localDate >= date)) return null;
  const { everyNDays } = intake.schedule;
  if (countDaysBetween(nextDose.date, date) % everyNDays === 0) return null;
  return everyNDays === 7
    ? `Your weekly dose moves to ${formatDate(date, 'EEEE')}s.`
    : `Your next dose moves to ${describeDay(addDays(date, everyNDays), today)}.`;
}
