import { type LocalDate, MINUTE_MS } from '../../dates/localDate';
import { getMinuteOfDay } from '../../doses/slots';
import { roundToDecimals } from '../../math/rounding';
import { findLatestWeightKg } from '../../plan/memberFacts';
import { formatMetricValue, getMetricUnit, METRIC_LABELS, type UnitPreferences } from '../../recovery/metricDisplay';
import { getMetricKind, METRIC_KIND_LABELS } from '../../recovery/metricKinds';
import { DEFAULT_WAKE_TIME, METRIC_RANGES, type MetricType } from '../../recovery/metricOptions';
import { getSafetyNotice, type MetricReading } from '../../recovery/safetyNotice';
import { formatQuantity } from '../../units/formatNumber';
import { isInRange } from '../../units/ranges';
import { type CoachReply, createPreviewRow, createProposalReply, createTextReply, lowercaseLabel } from '../coachReply';
import type { CommandOf } from '../commands/coachCommand';
import { convertQuantity } from '../commands/quantity';
import { type CoachMember, getLogInstant, getPreferences } from '../memberRecords';

/** A smaller number without a unit could be glasses or liters. */
const MIN_UNITLESS_WATER_AMOUNT = 8;

function findReadingsProblem(readings: readonly MetricReading[], preferences: UnitPreferences): string | null {
  const invalidType = readings.find(({ type, value }) => !isInRange(value, METRIC_RANGES[type]))?.type;
  if (invalidType) {
    const { min, max } = METRIC_RANGES[invalidType];
    const [minText, maxText] = [min, max].map((limit) =>
      formatQuantity(limit, getMetricUnit(invalidType, preferences)).trim(),
    );
    return `${METRIC_LABELS[invalidType]} needs to be between ${minText} and ${maxText}. Check the number and its unit, and tell me again.`;
  }
  const systolic = readings.find(({ type }) => type === 'bp_sys');
  const diastolic = readings.find(({ type }) => type === 'bp_dia');
  const isValidPressure = systolic && diastolic ? systolic.value > diastolic.value : !systolic && !diastolic;
  return isValidPressure ? null : 'Blood pressure needs two numbers with the higher one first, like 120/80.';
}

/** A sleep ends at the usual wake time, so that it overlaps a device's record of that night and is not added to it. */
function getReadingInstant(member: CoachMember, type: MetricType, date: LocalDate): string {
  const minutesAwake = getMinuteOfDay(member.getLocalTime(member.now)) - getMinuteOfDay(DEFAULT_WAKE_TIME);
  const offsetMs = type === 'sleep_min' ? Math.max(0, minutesAwake) * MINUTE_MS : 0;
  return new Date(getLogInstant(member, date).getTime() - offsetMs).toISOString();
}

export function proposeReadings(member: CoachMember, command: CommandOf<'log_metric'>): CoachReply {
  if (
    command.readings.some(({ type, unit, value }) => type === 'water_ml' && !unit && value < MIN_UNITLESS_WATER_AMOUNT)
  )
    return createTextReply('Is that glasses or liters? Tell me again with the unit, like “2 glasses of water”.');
  const preferences = getPreferences(member);
  const readings = command.readings.map(({ type, ...quantity }) => ({
    type,
    value: roundToDecimals(convertQuantity(quantity, getMetricUnit(type, preferences)), 8),
    at: getReadingInstant(member, type, command.date),
  }));
  const problem = findReadingsProblem(readings, preferences);
  if (problem) return createTextReply(problem);

  const lastWeightKg = findLatestWeightKg(member.weights.filter(({ localDate }) => localDate <= command.date));
  const rows = readings.map(({ type, value }) => {
    const before =
      type === 'weight' && lastWeightKg !== null ? formatMetricValue(type, lastWeightKg, preferences) : null;
    return createPreviewRow(METRIC_LABELS[type], formatMetricValue(type, value, preferences), before);
  });
  const [kind, otherKind] = new Set(readings.map(({ type }) => getMetricKind(type)));
  const preview =
    kind && !otherKind
      ? { title: `Log ${lowercaseLabel(METRIC_KIND_LABELS[kind])}`, path: `/metrics/${kind}` }
      : { title: 'Log readings', path: '/body?segment=trends' };
  return createProposalReply(
    {
      action: 'log_metric',
      payload: { localDate: command.date, readings },
      preview: { ...preview, date: command.date, rows, notes: [] },
    },
    getSafetyNotice(readings) ?? undefined,
  );
}
