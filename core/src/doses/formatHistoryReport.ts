import { formatDate, formatTime, formatTimeOfDay } from '../dates/formatDate';
import { addDays, type LocalDate } from '../dates/localDate';
import type { DoseLog, Intake } from '../records/schemas/intake';
import { formatCount } from '../units/formatNumber';
import { type Adherence, computeAdherence } from './computeAdherence';
import { describeLogDetails, joinDetails } from './describeDoses';
import { describeSchedule } from './describeSchedule';
import { isTaken, sortNewestFirst } from './doseLogs';
import { getNextDose } from './getNextDose';
import { INTAKE_KIND_LABELS } from './intakeOptions';
import type { IntakeWithLogs } from './intakeSummary';

/** Above this count, an item lists only its notable doses. */
const MAX_FULL_LIST_LENGTH = 30;
const FULL_DATE_PATTERN = 'MMM d, yyyy';

/** Returns "Taken 11 of 13 · 1 skipped · 1 not logged". */
export function describeAdherence(adherence: Adherence): string {
  const { scheduledCount, takenCount, skippedCount, notLoggedCount, unscheduledCount } = adherence;
  if (scheduledCount === 0)
    return unscheduledCount > 0 ? `${formatCount(unscheduledCount, 'dose')} taken` : 'No doses logged';
  return joinDetails([
    `Taken ${takenCount} of ${scheduledCount}`,
    skippedCount > 0 && `${skippedCount} skipped`,
    notLoggedCount > 0 && `${notLoggedCount} not logged`,
    unscheduledCount > 0 && `${unscheduledCount} extra`,
  ]);
}

function formatLogLine(log: DoseLog): string {
  const details = isTaken(log)
    ? [formatTime(log.takenAt), describeLogDetails(log)]
    : [log.slotTime && formatTimeOfDay(log.slotTime), 'Skipped'];
  const note = log.note && `“${log.note.replace(/\s+/g, ' ')}”`;
  return `• ${joinDetails([formatDate(log.localDate, 'EEE, MMM d'), ...details, note])}`;
}

/** Keeps the latest and the earliest dose, each change of `doseText`, and every log with a skip, site, feeling or note. */
function selectNotableLogs(newestFirstLogs: DoseLog[]): DoseLog[] {
  const doses = newestFirstLogs.filter(isTaken);
  const boundaryDoses = new Set(
    doses.filter((log, index) => index === 0 || log.doseText !== doses[index + 1]?.doseText),
  );
  return newestFirstLogs.filter(
    (log) => boundaryDoses.has(log) || !isTaken(log) || log.site || log.feeling || log.note,
  );
}

function describeState({ active, archivedAt }: Intake): string | null {
  if (archivedAt) return 'No longer taken';
  return active ? null : 'Paused';
}

function formatSection({ intake, logs }: IntakeWithLogs, from: LocalDate, today: LocalDate): string | null {
  const periodLogs = sortNewestFirst(logs.filter(({ localDate }) => localDate >= from && localDate <= today));
  if (intake.archivedAt && periodLogs.length === 0) return null;
  const listedLogs = periodLogs.length > MAX_FULL_LIST_LENGTH ? selectNotableLogs(periodLogs) : periodLogs;
  const omittedCount = periodLogs.length - listedLogs.length;
  const scheduleText = describeSchedule(intake.schedule, getNextDose(intake, logs, today)?.date);
  return [
    `${intake.name} (${INTAKE_KIND_LABELS[intake.kind].toLowerCase()})`,
    joinDetails([intake.doseText, scheduleText, describeState(intake)]),
    intake.note,
    describeAdherence(computeAdherence(intake, logs, { from, to: today }, today)),
    ...listedLogs.map(formatLogLine),
    omittedCount > 0 && `• And ${formatCount(omittedCount, 'more dose')} with nothing noted`,
  ]
    .filter(Boolean)
    .join('\n');
}

/** Returns the last `dayCount` days of `items` as plain text, to take to an appointment. */
export function formatHistoryReport(items: readonly IntakeWithLogs[], dayCount: number, today: LocalDate): string {
  const from = addDays(today, 1 - dayCount);
  return [
    `Dose history\n${formatDate(from, FULL_DATE_PATTERN)} – ${formatDate(today, FULL_DATE_PATTERN)}`,
    ...items.flatMap((item) => formatSection(item, from, today) ?? []),
    'Self-reported in Quotient. A dose that was not logged may still have been taken.',
  ].join('\n\n');
}
