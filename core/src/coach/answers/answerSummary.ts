import { countDaysBetween } from '../../dates/localDate';
import { computeMean } from '../../math/statistics';
import { computeUsualCycleLength, getCycleDay } from '../../recovery/cycle';
import { type DailyValue, filterByDate, listValues } from '../../recovery/dailyValues';
import { computeWeeklyRateKg, listTrueWeights } from '../../recovery/trueWeight';
import { convertToDisplay, type DisplayUnit } from '../../units/conversions';
import { formatCount, formatNumber, formatSignedNumber } from '../../units/formatNumber';
import { type CoachReply, createCardReply, createTextReply, joinSentences } from '../coachReply';
import { CYCLE_NOT_SHARED_REPLY } from '../cyclePrivacy';
import type { MemberRecords } from '../memberRecords';
import { createDailyChart, createLineChart } from './answerCharts';
import { describeDate, describePeriod, formatPeriod, type Period, type SeriesName } from './coachQuery';
import { createDailySeries, type DailySeries, listCompleteDays } from './dailySeries';

const MIN_TREND_DAY_COUNT = 3;
const TOO_FEW_DAYS_TEXT = 'That’s too little data to call a trend.';

export function formatWeeklyRate(rateKg: number, unit: DisplayUnit): string {
  return `${formatSignedNumber(convertToDisplay(rateKg, unit), 2)} ${unit.symbol} a week`;
}

function describeTarget(series: DailySeries, days: readonly DailyValue[]): string {
  const target = computeMean(days.flatMap(({ date }) => series.getTarget(date) ?? []));
  return target === null ? '' : ` against your ${series.formatValue(target)} target`;
}

function describeSingleDay(series: DailySeries, day: DailyValue, { today }: MemberRecords): string {
  const isToday = day.date === today;
  const dayText = isToday && series.isCumulative ? 'so far today' : describeDate(day.date, today);
  return `${series.label} ${dayText}: ${series.formatValue(day.value)}${describeTarget(series, [day])}.`;
}

function summarizeDays(records: MemberRecords, name: SeriesName, series: DailySeries, period: Period): CoachReply {
  const days = listCompleteDays(series, records.today);
  const values = listValues(days);
  const reachedCount = days.filter(
    ({ date, value }) => Math.round(value) >= (series.getTarget(date) ?? Infinity),
  ).length;
  const targetText = describeTarget(series, days);
  const hasMinimumTarget = targetText !== '' && (name === 'proteinG' || name === 'water_ml');
  const text = joinSentences(
    `${series.label} averaged ${series.formatValue(computeMean(values) ?? 0)}${targetText}, over ${formatCount(days.length, 'logged day')} ${describePeriod(period, records.today)}.`,
    hasMinimumTarget && `You reached it on ${formatCount(reachedCount, 'day')}.`,
    days.length < MIN_TREND_DAY_COUNT
      ? TOO_FEW_DAYS_TEXT
      : `The range was ${series.formatValue(Math.min(...values))} to ${series.formatValue(Math.max(...values))}.`,
  );
  return createCardReply(text, {
    title: `${series.label} · ${formatPeriod(period)}`,
    path: series.path,
    chart: createDailyChart(series, period),
  });
}

function summarizeWeight(records: MemberRecords, series: DailySeries, period: Period): CoachReply {
  const trueWeights = filterByDate(listTrueWeights(records.weights), period.from, period.to);
  const [startText, endText] = [trueWeights[0], trueWeights.at(-1)].map((day) => series.formatValue(day?.value ?? 0));
  const rateKg = computeWeeklyRateKg(series.values, period.to, countDaysBetween(period.from, period.to) + 1);
  const text = joinSentences(
    `Your true weight went from ${startText} to ${endText} ${describePeriod(period, records.today)}.`,
    rateKg === null
      ? TOO_FEW_DAYS_TEXT
      : `The trend of your weigh-ins is ${formatWeeklyRate(rateKg, series.chartUnit)}.`,
  );
  const chart = createLineChart(series, period, [
    { label: 'Scale', variant: 'dots', points: series.values },
    { label: 'True weight', variant: 'line', points: trueWeights },
  ]);
  return createCardReply(text, { title: `Weight · ${formatPeriod(period)}`, path: series.path, chart });
}

function summarizeBloodPressure(records: MemberRecords, period: Period): CoachReply {
  const systolic = createDailySeries(records, 'bp_sys', period);
  const bothSeries = [systolic, createDailySeries(records, 'bp_dia', period)];
  const periodText = describePeriod(period, records.today);
  if (systolic.values.length === 0)
    return createTextReply(`I don’t have enough data to say: there’s no blood pressure logged ${periodText}.`);
  const meanText = bothSeries.map(({ values }) => formatNumber(computeMean(listValues(values)))).join('/');
  const lines = bothSeries.map(({ label, values }) => ({ label, variant: 'line' as const, points: values }));
  return createCardReply(
    `Blood pressure averaged ${meanText} mmHg, over ${formatCount(systolic.values.length, 'logged day')} ${periodText}.`,
    {
      title: `Blood pressure · ${formatPeriod(period)}`,
      path: systolic.path,
      chart: createLineChart(systolic, period, lines),
    },
  );
}

/** The text of an answer goes to the model for wording, so it holds cycle data only after the member opts in. */
function summarizeCycle({ profile, metrics, today }: MemberRecords): CoachReply {
  if (!profile?.sharesCycleDataWithCoach) return CYCLE_NOT_SHARED_REPLY;
  const usualLength = computeUsualCycleLength(metrics);
  const cycleDay = getCycleDay(metrics, today);
  const text =
    cycleDay === null
      ? 'I don’t have enough data to say: there’s no recent period logged.'
      : joinSentences(
          `Today is day ${cycleDay} of your cycle.`,
          usualLength !== null && `It’s usually ${formatCount(Math.round(usualLength), 'day')} long.`,
        );
  return createCardReply(text, { title: 'Cycle', path: '/metrics/cycle' });
}

export function answerSummary(records: MemberRecords, name: SeriesName, period: Period): CoachReply {
  if (name === 'cycle_day') return summarizeCycle(records);
  if (name === 'bp_sys' || name === 'bp_dia') return summarizeBloodPressure(records, period);

  const series = createDailySeries(records, name, period);
  const [firstDay, secondDay] = series.values;
  if (!firstDay)
    return createTextReply(
      `I don’t have enough data to say: ${series.label} has nothing logged ${describePeriod(period, records.today)}.`,
    );
  if (!secondDay) {
    return createCardReply(
      joinSentences(describeSingleDay(series, firstDay, records), period.from !== period.to && TOO_FEW_DAYS_TEXT),
      {
        title: formatPeriod({ from: firstDay.date, to: firstDay.date }),
        path: series.path,
        rows: [{ label: series.label, value: series.formatValue(firstDay.value) }],
      },
    );
  }
  return name === 'weight' ? summarizeWeight(records, series, period) : summarizeDays(records, name, series, period);
}
