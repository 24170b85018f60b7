import type { LocalDate } from '@core/dates/localDate';
import type { Metric } from '@core/records/schemas/metric';
import { listCycleDays } from '@core/recovery/cycle';
import { limitToLatestDays, listDailyValues, listMovingAverages } from '@core/recovery/dailyValues';
import { METRIC_LABELS } from '@core/recovery/metricDisplay';
import { METRIC_KIND_TYPES, type MetricKind } from '@core/recovery/metricKinds';
import { smoothWeights, TRUE_WEIGHT_LOOKBACK_DAY_COUNT } from '@core/recovery/trueWeight';
import { useMemo } from 'react';

import { type ChartRange, RANGE_DAY_COUNTS } from '@/components/charts/chartRange';
import type { LineSeries } from '@/components/charts/lineLayout';
import { useToday } from '@/hooks/useNow';

function listSeries(kind: MetricKind, history: readonly Metric[], range: ChartRange, today: LocalDate): LineSeries[] {
  const windowDays = range === '1M' || range === '3M' ? 7 : 30;
  const lookbackDayCount = kind === 'weight' ? TRUE_WEIGHT_LOOKBACK_DAY_COUNT : windowDays;
  const metrics = limitToLatestDays(history, RANGE_DAY_COUNTS[range] + lookbackDayCount);
  const [type] = METRIC_KIND_TYPES[kind];
  const points = kind === 'cycle' ? listCycleDays(metrics, today) : listDailyValues(metrics, type);
  const dailySeries: LineSeries = { label: METRIC_LABELS[type], points, color: 'body' };
  if (kind === 'weight') {
    return [
      { ...dailySeries, label: 'Scale', variant: 'dots' },
      { label: 'True weight', points: smoothWeights(points), color: 'body' },
    ];
  }
  if (kind === 'blood_pressure')
    return [
      dailySeries,
      { label: METRIC_LABELS.bp_dia, points: listDailyValues(metrics, 'bp_dia'), color: 'nutrition' },
    ];
  if (kind === 'cycle' || range === '1W') return [dailySeries];
  return [
    { ...dailySeries, variant: 'dots' },
    { label: `${windowDays}-day average`, points: listMovingAverages(points, windowDays), color: 'body' },
  ];
}

/** Returns, in stored units, the daily values of each of the types of `kind`, followed by any smoothed series. */
export function useMetricSeries(kind: MetricKind, metrics: readonly Metric[], range: ChartRange): LineSeries[] {
  const today = useToday();
  return useMemo(() => listSeries(kind, metrics, range, today), [kind, metrics, range, today]);
}
