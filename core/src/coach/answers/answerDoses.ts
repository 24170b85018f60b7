import { formatDate, formatTimeOfDay } from '../../dates/formatDate';
import { computeAdherence } from '../../doses/computeAdherence';
import { joinPhrases } from '../../doses/describeSchedule';
import { findLastTakenDose } from '../../doses/doseLogs';
import { getNextDose } from '../../doses/getNextDose';
import { INJECTION_SITE_LABELS } from '../../doses/intakeOptions';
import { groupLogsByIntake, type IntakeWithLogs } from '../../doses/intakeSummary';
import { getDosesLeft } from '../../doses/stock';
import { normalizeText } from '../../text/normalizeText';
import { formatCount, formatNumber, MISSING_VALUE_TEXT } from '../../units/formatNumber';
import { type CoachReply, createCardReply, joinSentences, mergeReplies } from '../coachReply';
import type { MemberRecords } from '../memberRecords';
import { describeDate, describePeriod, formatPeriod, type Period } from './coachQuery';

const MAX_DETAILED_INTAKE_COUNT = 2;
const LIST_CARD = { title: 'Supplements and meds', path: '/body?segment=meds' };

/** Reports the log only. It leaves out `doseText`, and calls an overdue dose "not logged". */
function describeIntake(
  { today, getLocalTime }: MemberRecords,
  { intake, logs }: IntakeWithLogs,
  period: Period,
): CoachReply {
  const lastDose = findLastTakenDose(logs);
  const nextDose = getNextDose(intake, logs, today);
  const isOverdue = nextDose !== null && nextDose.date < today;
  const dosesLeft = getDosesLeft(intake, logs);
  const { takenCount, scheduledCount } = computeAdherence(intake, logs, period, today);
  const siteText = lastDose?.site ? ` (${INJECTION_SITE_LABELS[lastDose.site].toLowerCase()})` : '';

  const text = joinSentences(
    lastDose
      ? `You last logged ${intake.name} ${describeDate(lastDose.localDate, today)} at ${formatTimeOfDay(getLocalTime(new Date(lastDose.takenAt)))}${siteText}.`
      : `You haven’t logged ${intake.name} yet.`,
    nextDose &&
      (isOverdue
        ? `The one ${describeDate(nextDose.date, today)} is not logged.`
        : `Your schedule has the next one ${describeDate(nextDose.date, today)}.`),
    scheduledCount > 0 && `You logged ${takenCount} of ${scheduledCount} ${describePeriod(period, today)}.`,
    dosesLeft !== null && `You have ${formatCount(dosesLeft, 'dose')} left.`,
  );
  const rows = [
    { label: 'Last logged', value: lastDose ? formatDate(lastDose.localDate, 'EEE, MMM d') : MISSING_VALUE_TEXT },
    ...(nextDose
      ? [
          {
            label: isOverdue ? 'Not logged' : 'Next',
            value: `${formatDate(nextDose.date)}, ${formatTimeOfDay(nextDose.time)}`,
          },
        ]
      : []),
    ...(scheduledCount > 0 ? [{ label: formatPeriod(period), value: `${takenCount} of ${scheduledCount}` }] : []),
    ...(dosesLeft === null ? [] : [{ label: 'Doses left', value: formatNumber(dosesLeft) }]),
  ];
  return createCardReply(text, { title: intake.name, path: `/intakes/${intake.id}`, rows });
}

function describeIntakeList({ today }: MemberRecords, intakes: readonly IntakeWithLogs[], period: Period): CoachReply {
  const rows = intakes.map(({ intake, logs }) => {
    const { takenCount, scheduledCount, unscheduledCount } = computeAdherence(intake, logs, period, today);
    return {
      label: intake.name,
      value: scheduledCount > 0 ? `${takenCount} of ${scheduledCount}` : formatCount(unscheduledCount, 'time'),
    };
  });
  const text = `You logged these ${describePeriod(period, today)}: ${joinPhrases(rows.map(({ label, value }) => `${label} (${value})`))}.`;
  return createCardReply(text, { ...LIST_CARD, rows });
}

/** `name` is part of an intake's name, or its kind; null selects every current intake. */
export function answerDoses(records: MemberRecords, name: string | null, period: Period): CoachReply {
  const searchText = normalizeText(name ?? '');
  const namedIntakes = records.intakes.filter(
    (intake) => name !== null && normalizeText(intake.name).includes(searchText),
  );
  const intakesOfKind = records.intakes.filter(
    ({ kind, archivedAt }) => !archivedAt && (name === null || searchText.startsWith(kind)),
  );
  const intakes = groupLogsByIntake(
    intakesOfKind.length > 0 && !searchText.includes(' ') ? intakesOfKind : namedIntakes,
    records.doseLogs,
  );
  if (intakes.length === 0)
    return createCardReply(`I don’t see ${name ? `“${name}”` : 'anything'} on your list.`, LIST_CARD);
  return intakes.length > MAX_DETAILED_INTAKE_COUNT
    ? describeIntakeList(records, intakes, period)
    : mergeReplies(intakes.map((intake) => describeIntake(records, intake, period)));
}
