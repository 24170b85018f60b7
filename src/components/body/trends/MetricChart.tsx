import { formatDate } from '@core/dates/formatDate';
import { countDaysBetween, listDates, type LocalDate } from '@core/dates/localDate';
import { type DailyValue, indexByDate } from '@core/recovery/dailyValues';
import { formatMetricValue, getChartUnit } from '@core/recovery/metricDisplay';
import { METRIC_KIND_LABELS, METRIC_KIND_TYPES, type MetricKind } from '@core/recovery/metricKinds';
import { METRIC_RANGES } from '@core/recovery/metricOptions';
import { WATER_GOAL_ML } from '@core/score/computeQScore';
import { convertToDisplay, convertToStored, type DisplayUnit } from '@core/units/conversions';
import { formatNumber } from '@core/units/formatNumber';
import { type ReactElement, useMemo } from 'react';

import { BarChart, type ChartBar } from '@/components/charts/BarChart';
import { type ChartRange, getRangeStart } from '@/components/charts/chartRange';
import { LineChart } from '@/components/charts/LineChart';
import type { LineSeries } from '@/components/charts/lineLayout';
import { useToday } from '@/hooks/useNow';
import { useProfile } from '@/hooks/useProfile';

/** Amounts and counts are bars, as long as a bar a day fits. */
const BAR_KINDS: readonly MetricKind[] = ['sleep', 'water', 'cycle'];
const MAX_BAR_COUNT = 31;

interface MetricChartProps {
  kind: MetricKind;
  /** From `useMetricSeries`. */
  series: readonly LineSeries[];
  range: ChartRange;
  /** Lower, and without a legend. */
  isCompact?: boolean;
}

function convertPoints(points: readonly DailyValue[], unit: DisplayUnit): DailyValue[] {
  return points.map(({ date, value }) => ({ date, value: convertToDisplay(value, unit) }));
}

function createBars(points: readonly DailyValue[], dates: readonly LocalDate[], target: number | null): ChartBar[] {
  const valuesByDate = indexByDate(points);
  return dates.map((date) => {
    const value = valuesByDate.get(date) ?? null;
    const label = formatDate(date, dates.length > 7 ? 'MMM d' : 'EEE');
    return { label, title: formatDate(date, 'EEE, MMM d'), value, target, isMuted: (value ?? 0) < (target ?? 0) };
  });
}

export function MetricChart({ kind, series: storedSeries, range, isCompact }: MetricChartProps): ReactElement {
  const profile = useProfile();
  const today = useToday();
  const [type] = METRIC_KIND_TYPES[kind];
  const unit = getChartUnit(type, profile);
  const series = useMemo(
    () => storedSeries.map((entry) => ({ ...entry, points: convertPoints(entry.points, unit) })),
    [storedSeries, unit],
  );
  const dailyPoints = series[0]?.points ?? [];
  const from = getRangeStart(range, today, dailyPoints[0]?.date);

  function formatValue(value: number): string {
    return formatMetricValue(type, convertToStored(value, unit), profile);
  }

  function formatTick(value: number): string {
    if (kind === 'mood') return formatValue(value);
    return formatNumber(value, 1) + (kind === 'sleep' ? ' h' : '');
  }

  const chartProps = { label: METRIC_KIND_LABELS[kind], height: isCompact ? 130 : 170, formatValue, formatTick };
  if (BAR_KINDS.includes(kind) && countDaysBetween(from, today) < MAX_BAR_COUNT) {
    const target = kind === 'water' ? convertToDisplay(WATER_GOAL_ML, unit) : null;
    return <BarChart {...chartProps} color="body" bars={createBars(dailyPoints, listDates(from, today), target)} />;
  }
  return (
    <LineChart
      {...chartProps}
      series={series}
      hasLegend={!isCompact && series.length > 1}
      from={from}
      to={today}
      valueRange={kind === 'mood' ? METRIC_RANGES.mood : undefined}
    />
  );
}
