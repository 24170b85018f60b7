import { sortItems } from '../../collections/lists';
import { addDays } from '../../dates/localDate';
import { indexByDate, listValues } from '../../recovery/dailyValues';
import { computeDispersion } from '../../recovery/dispersion';
import { formatCount } from '../../units/formatNumber';
import { type CoachReply, createCardReply, createTextReply, joinSentences, lowercaseLabel } from '../coachReply';
import type { MemberRecords } from '../memberRecords';
import { createBarChart } from './answerCharts';
import { type CoachQuery, describePeriod } from './coachQuery';
import { createDailySeries, listCompleteDays } from './dailySeries';

const MIN_GROUP_SIZE = 4;
/** A difference under this many standard errors is reported as ordinary variation. */
const CLEAR_DIFFERENCE_ERROR_COUNT = 2;

type ComparisonQuery = Extract<CoachQuery, { type: 'comparison' }>;

/** Returns the value that best halves `factors` into those under it and the rest. A median fails when most are equal. */
function findThreshold(factors: readonly number[]): number {
  const sortedFactors = sortItems(factors, (factor) => factor);
  const getImbalance = (threshold: number): number => Math.abs(sortedFactors.indexOf(threshold) - factors.length / 2);
  return sortItems(new Set(sortedFactors), getImbalance)[0] ?? 0;
}

function labelGroups(
  query: ComparisonQuery,
  factorLabel: string,
  thresholdText: string,
): Record<'low' | 'high', { label: string; phrase: string }> {
  if (query.factor === 'workout_count') {
    const preposition = query.lagDays > 0 ? 'after' : 'on';
    return {
      low: { label: 'Rest', phrase: `${preposition} rest days` },
      high: { label: 'Training', phrase: `${preposition} training days` },
    };
  }
  const lagText = query.lagDays > 0 ? ` ${formatCount(query.lagDays, 'day')} earlier` : '';
  return {
    low: { label: 'Under', phrase: `with ${lowercaseLabel(factorLabel)} under ${thresholdText}${lagText}` },
    high: { label: 'Over', phrase: 'otherwise' },
  };
}

export function answerComparison(records: MemberRecords, query: ComparisonQuery): CoachReply {
  const { period, lagDays } = query;
  const series = createDailySeries(records, query.series, period);
  const factorSeries = createDailySeries(records, query.factor, { ...period, from: addDays(period.from, -lagDays) });
  const factorsByDate = indexByDate(listCompleteDays(factorSeries, records.today));
  const pairs = listCompleteDays(series, records.today).flatMap(({ date, value }) => {
    const factor = factorsByDate.get(addDays(date, -lagDays));
    return factor === undefined ? [] : [{ factor, value }];
  });

  const threshold = query.factor === 'workout_count' ? 1 : findThreshold(pairs.map(({ factor }) => factor));
  const lowValues = listValues(pairs.filter(({ factor }) => factor < threshold));
  const highValues = listValues(pairs.filter(({ factor }) => factor >= threshold));
  const [low, high] = [lowValues, highValues].map(computeDispersion);
  if (!low || !high || Math.min(lowValues.length, highValues.length) < MIN_GROUP_SIZE) {
    return createTextReply(
      `I don’t have enough data to say. I need at least ${MIN_GROUP_SIZE} days of each kind, and you have both logged on ${formatCount(pairs.length, 'day')} ${describePeriod(period, records.today)}.`,
    );
  }

  const standardError = Math.sqrt(low.deviation ** 2 / lowValues.length + high.deviation ** 2 / highValues.length);
  const isClear = Math.abs(low.mean - high.mean) > CLEAR_DIFFERENCE_ERROR_COUNT * standardError;
  const groups = labelGroups(query, factorSeries.label, factorSeries.formatValue(threshold));
  const text = joinSentences(
    `${series.label} averaged ${series.formatValue(low.mean)} ${groups.low.phrase} (${lowValues.length} days), and ${series.formatValue(high.mean)} ${groups.high.phrase} (${highValues.length} days).`,
    isClear
      ? 'That’s a clear difference, though it doesn’t prove that one causes the other.'
      : 'That’s within your usual day-to-day variation, so I see no pattern.',
  );
  const chart = createBarChart(series, [
    { label: groups.low.label, title: groups.low.label, value: low.mean, target: null, isMuted: false },
    { label: groups.high.label, title: groups.high.label, value: high.mean, target: null, isMuted: true },
  ]);
  return createCardReply(text, { title: `${series.label} ${groups.low.phrase}`, path: series.path, chart });
}
