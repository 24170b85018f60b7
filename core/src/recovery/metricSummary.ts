import { addDays, listDates, type LocalDate } from '../dates/localDate';
import { roundToStep } from '../math/rounding';
import type { Metric } from '../records/schemas/metric';
import { WATER_GOAL_ML } from '../score/computeQScore';
import { convertToDisplay, type DisplayUnit } from '../units/conversions';
import {
  formatCount,
  formatMinutes,
  formatNumber,
  formatQuantity,
  formatSignedNumber,
  MISSING_VALUE_TEXT,
} from '../units/formatNumber';
import { isInRange } from '../units/ranges';
import { computeUsualCycleLength, getCycleDay } from './cycle';
import { type DailyValue, indexByDate, limitToLatestDays, listDailyValues, listValues } from './dailyValues';
import { formatMetricValue, getMetricUnit, type UnitPreferences } from './metricDisplay';
import { formatPressure, listComparableMetrics, listMetricEntries } from './metricEntries';
import { METRIC_KIND_TYPES, type MetricKind } from './metricKinds';
import type { MetricType } from './metricOptions';
import { computeWeeklyRateKg, listTrueWeights, TRUE_WEIGHT_LOOKBACK_DAY_COUNT } from './trueWeight';
import { computeUsualRange, USUAL_DAY_COUNT, type UsualRange } from './usualRange';

const RECENT_VALUE_COUNT = 7;
const LITER_UNIT: DisplayUnit = { symbol: 'L', storedPerUnit: 1000, decimalCount: 2 };
/** These change within a day, so their card shows the latest reading in place of the day's median. */
const MOMENTARY_KINDS: readonly MetricKind[] = ['mood', 'blood_pressure', 'glucose'];
/** These types are formatted as words or durations, which include their unit. */
const UNITLESS_TYPES: readonly MetricType[] = ['sleep_min', 'mood', 'cycle_day'];

/** The texts of a metric's card. They compare the member only with themselves, and name no diagnosis. */
export interface MetricSummary {
  valueText: string;
  unitText: string;
  /** The day of the value; null when there is none. */
  date: LocalDate | null;
  readingText: string;
  usualText: string | null;
  /** The last seven daily values, oldest first, padded with null. */
  recentValues: (number | null)[];
}

interface SummaryInput {
  metrics: readonly Metric[];
  today: LocalDate;
  preferences: UnitPreferences;
}

interface LatestValue extends DailyValue {
  type: MetricType;
  usual: UsualRange | null;
  recentValues: (number | null)[];
}

function listRecentValues(dailyValues: readonly DailyValue[]): (number | null)[] {
  const padding = Array.from({ length: RECENT_VALUE_COUNT }, () => null);
  return [...padding, ...listValues(dailyValues)].slice(-RECENT_VALUE_COUNT);
}

function listRecentDates(today: LocalDate): LocalDate[] {
  return listDates(addDays(today, 1 - RECENT_VALUE_COUNT), today);
}

function createEmptySummary(readingText: string): MetricSummary {
  const recentValues = listRecentValues([]);
  return { valueText: MISSING_VALUE_TEXT, unitText: '', date: null, readingText, usualText: null, recentValues };
}

function formatInUnit(value: number, unit: DisplayUnit): string {
  return formatNumber(convertToDisplay(value, unit), unit.decimalCount);
}

function formatWithoutUnit(type: MetricType, value: number, preferences: UnitPreferences): string {
  if (UNITLESS_TYPES.includes(type)) return formatMetricValue(type, value, preferences);
  return formatInUnit(value, getMetricUnit(type, preferences));
}

function describeUsual(latestValues: readonly LatestValue[], preferences: UnitPreferences): string | null {
  const [first, ...others] = latestValues.flatMap(({ type, usual }) =>
    usual ? [{ type, value: usual.mean, usual }] : [],
  );
  if (!first) return null;
  if (others.length > 0) return `Usually around ${formatPressure([first, ...others])}`;
  const { type, usual } = first;
  const minText = formatWithoutUnit(type, usual.min, preferences);
  const maxText = formatMetricValue(type, usual.max, preferences);
  return minText === maxText ? `Usually ${maxText}` : `Usually ${minText} to ${maxText}`;
}

function compareWithUsual(latestValues: readonly LatestValue[]): string {
  for (const { type, value, usual } of latestValues) {
    if (!usual) return 'Still learning your usual';
    if (isInRange(value, usual)) continue;
    const isAbove = value > usual.mean;
    if (type === 'sleep_min')
      return `${formatMinutes(Math.abs(value - usual.mean))} ${isAbove ? 'over' : 'under'} your usual`;
    return `${isAbove ? 'Above' : 'Below'} your usual`;
  }
  return 'In your usual range';
}

function summarizeReadings(kind: MetricKind, { metrics, preferences }: SummaryInput): MetricSummary {
  const [latestEntry] = MOMENTARY_KINDS.includes(kind) ? listMetricEntries(metrics, kind) : [];
  const latestValues = METRIC_KIND_TYPES[kind].flatMap((type): LatestValue[] => {
    const dailyValues = listDailyValues(metrics, type);
    const latest = dailyValues.at(-1);
    if (!latest) return [];
    const value = latestEntry?.find((record) => record.type === type)?.value ?? latest.value;
    return [
      {
        date: latest.date,
        value,
        type,
        usual: computeUsualRange(dailyValues, type),
        recentValues: listRecentValues(dailyValues),
      },
    ];
  });
  const [primary] = latestValues;
  if (!primary) return createEmptySummary('Nothing logged yet');
  return {
    valueText:
      kind === 'blood_pressure'
        ? formatPressure(latestValues)
        : formatWithoutUnit(primary.type, primary.value, preferences),
    unitText: UNITLESS_TYPES.includes(primary.type) ? '' : getMetricUnit(primary.type, preferences).symbol,
    date: primary.date,
    readingText: compareWithUsual(latestValues),
    usualText: describeUsual(latestValues, preferences),
    recentValues: primary.recentValues,
  };
}

function summarizeWeight({ metrics, today, preferences }: SummaryInput): MetricSummary {
  const weights = listDailyValues(metrics, 'weight');
  const scaleWeight = weights.at(-1);
  const trueWeight = listTrueWeights(metrics).at(-1);
  if (!scaleWeight || !trueWeight) return createEmptySummary('Nothing logged yet');
  const unit = getMetricUnit('weight', preferences);
  const rateKg = computeWeeklyRateKg(weights, today);
  return {
    valueText: formatInUnit(trueWeight.value, unit),
    unitText: `${unit.symbol} · scale said ${formatInUnit(scaleWeight.value, unit)}`,
    date: scaleWeight.date,
    readingText:
      rateKg === null
        ? 'No trend yet'
        : `${formatSignedNumber(convertToDisplay(rateKg, unit), 1)} ${unit.symbol} a week`,
    usualText: null,
    recentValues: listRecentValues(weights),
  };
}

function summarizeWater({ metrics, today, preferences }: SummaryInput): MetricSummary {
  const dailyValues = listDailyValues(metrics, 'water_ml');
  const totalsByDate = indexByDate(dailyValues);
  const totalMl = totalsByDate.get(today) ?? null;
  const unit = getMetricUnit('water_ml', preferences);
  const totalUnit = preferences.units === 'metric' ? LITER_UNIT : unit;
  // Rounded up, so that an unmet goal never reads "0 to go".
  const remainingAmount = Math.ceil(convertToDisplay(WATER_GOAL_ML - (totalMl ?? 0), unit));
  const earlierDays = dailyValues.filter(({ date }) => date < today);
  const usual = computeUsualRange([...earlierDays, { date: today, value: totalMl ?? 0 }], 'water_ml');
  return {
    valueText: totalMl === null ? MISSING_VALUE_TEXT : formatInUnit(totalMl, totalUnit),
    unitText: `of ${formatInUnit(WATER_GOAL_ML, totalUnit)} ${totalUnit.symbol}`,
    date: today,
    readingText: remainingAmount > 0 ? `${formatNumber(remainingAmount)} ${unit.symbol} to go` : 'Goal met',
    usualText: usual && `Usually about ${formatQuantity(roundToStep(usual.mean, 100), totalUnit)} a day`,
    recentValues: listRecentDates(today).map((date) => totalsByDate.get(date) ?? null),
  };
}

function summarizeCycle({ metrics, today, preferences }: SummaryInput): MetricSummary {
  const cycleDay = getCycleDay(metrics, today);
  if (cycleDay === null) return createEmptySummary('Log a period start');
  const usualLength = computeUsualCycleLength(metrics);
  return {
    valueText: formatMetricValue('cycle_day', cycleDay, preferences),
    unitText: '',
    date: today,
    readingText:
      usualLength === null ? 'Since your period began' : `Usually ${formatCount(Math.round(usualLength), 'day')} long`,
    usualText: null,
    recentValues: listRecentDates(today).map((date) => getCycleDay(metrics, date)),
  };
}

export function summarizeMetric(kind: MetricKind, { metrics, today, preferences }: SummaryInput): MetricSummary {
  const records = listComparableMetrics(metrics, kind);
  if (kind === 'cycle') return summarizeCycle({ metrics: records, today, preferences });
  const dayCount = kind === 'weight' ? TRUE_WEIGHT_LOOKBACK_DAY_COUNT : USUAL_DAY_COUNT + 1;
  const input = { metrics: limitToLatestDays(records, dayCount), today, preferences };
  if (kind === 'weight') return summarizeWeight(input);
  return kind === 'water' ? summarizeWater(input) : summarizeReadings(kind, input);
}
