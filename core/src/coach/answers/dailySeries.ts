import { groupItems } from '../../collections/lists';
import { listDates, type LocalDate } from '../../dates/localDate';
import { listDailyNutrition } from '../../nutrition/trends/dailyNutrition';
import { getTargetsOnDate } from '../../plan/goalHistory';
import type { AnswerChart } from '../../records/schemas/chat';
import type { Targets } from '../../records/schemas/goal';
import { type DailyValue, listDailyValues } from '../../recovery/dailyValues';
import { formatMetricValue, getChartUnit, METRIC_LABELS } from '../../recovery/metricDisplay';
import { getMetricKind } from '../../recovery/metricKinds';
import type { MetricType } from '../../recovery/metricOptions';
import { listReadinessScores } from '../../recovery/readiness';
import { WATER_GOAL_ML } from '../../score/computeQScore';
import { listQScores } from '../../score/dailyScores';
import type { DisplayUnit } from '../../units/conversions';
import { formatNumber } from '../../units/formatNumber';
import { getPreferences, type MemberRecords } from '../memberRecords';
import { formatTargetAmount, TARGET_LABELS } from '../proposals/proposeTargets';
import { listLogsInPeriod, type NutrientSeriesName, type Period, type SeriesName } from './coachQuery';

const NUTRIENT_COLORS = { kcal: 'nutrition', proteinG: 'training', carbG: 'nutrition', fatG: 'intake' } as const;

export interface DailySeries {
  label: string;
  color: AnswerChart['color'];
  path: string;
  chartUnit: DisplayUnit;
  /** In stored units, oldest first. Days without a value are absent. */
  values: DailyValue[];
  /** True when today's value grows until the day is over. */
  isCumulative: boolean;
  /** False for a level, such as HRV, whose changes would not show in bars from zero. */
  isAmount: boolean;
  formatValue: (value: number) => string;
  getTarget: (date: LocalDate) => number | null;
}

export function getTargetName(nutrient: NutrientSeriesName): keyof Targets {
  return nutrient === 'kcal' ? 'targetKcal' : nutrient;
}

function createNutrientSeries(records: MemberRecords, nutrient: NutrientSeriesName, period: Period): DailySeries {
  const target = getTargetName(nutrient);
  const days = listDailyNutrition(
    listLogsInPeriod(records.foodEntries, period).filter((entry) => entry[nutrient] !== null),
  );
  return {
    label: TARGET_LABELS[target],
    color: NUTRIENT_COLORS[nutrient],
    path: '/food?segment=trends',
    chartUnit: { symbol: nutrient === 'kcal' ? 'kcal' : 'g', storedPerUnit: 1, decimalCount: 0 },
    values: days.map((day) => ({ date: day.date, value: day[nutrient] })),
    isCumulative: true,
    isAmount: true,
    formatValue: (value) => formatTargetAmount(target, value),
    getTarget: (date) => getTargetsOnDate(records.goals, date)?.[target] ?? null,
  };
}

function createMetricSeries(records: MemberRecords, type: MetricType, period: Period): DailySeries {
  const preferences = getPreferences(records);
  return {
    label: METRIC_LABELS[type],
    color: 'body',
    path: `/metrics/${getMetricKind(type)}`,
    chartUnit: getChartUnit(type, preferences),
    values: listDailyValues(listLogsInPeriod(records.metrics, period), type),
    isCumulative: type === 'water_ml',
    isAmount: type === 'water_ml' || type === 'sleep_min',
    formatValue: (value) =>
      type === 'mood' ? `${formatNumber(value, 1)}/5` : formatMetricValue(type, value, preferences),
    getTarget: () => (type === 'water_ml' ? WATER_GOAL_ML : null),
  };
}

function createUnitlessSeries(
  fields: Pick<DailySeries, 'label' | 'color' | 'path' | 'values' | 'isCumulative'>,
): DailySeries {
  const chartUnit = { symbol: '', storedPerUnit: 1, decimalCount: 0 };
  return {
    ...fields,
    isAmount: true,
    chartUnit,
    formatValue: (value) => formatNumber(value, value < 10 ? 1 : 0),
    getTarget: () => null,
  };
}

export function createDailySeries(records: MemberRecords, name: SeriesName, period: Period): DailySeries {
  const { from, to } = period;
  switch (name) {
    case 'kcal':
    case 'proteinG':
    case 'carbG':
    case 'fatG':
      return createNutrientSeries(records, name, period);
    case 'readiness': {
      const values = listReadinessScores(records.metrics, from, to);
      return createUnitlessSeries({
        label: 'Readiness',
        color: 'body',
        path: '/body?segment=recovery',
        values,
        isCumulative: false,
      });
    }
    case 'q_score': {
      const values = listQScores(records, from, to).map(({ date, qScore }) => ({ date, value: qScore }));
      return createUnitlessSeries({ label: 'Q-Score', color: 'nutrition', path: '/score', values, isCumulative: true });
    }
    case 'workout_count': {
      const sessionsByDate = groupItems(records.sessions, (session) => session.localDate);
      const values = listDates(from, to).map((date) => ({ date, value: sessionsByDate.get(date)?.length ?? 0 }));
      return createUnitlessSeries({
        label: 'Workouts',
        color: 'training',
        path: '/training?segment=history',
        values,
        isCumulative: true,
      });
    }
    default:
      return createMetricSeries(records, name, period);
  }
}

/** Omits today from a cumulative series, because part of a day would lower an average. */
export function listCompleteDays({ values, isCumulative }: DailySeries, today: LocalDate): DailyValue[] {
  return values.filter(({ date }) => !isCumulative || date < today);
}
