import type { Metric } from '@core/records/schemas/metric';
import { type DailyValue, filterByDate, listValues } from '@core/recovery/dailyValues';
import { formatMetricValue } from '@core/recovery/metricDisplay';
import { listComparableMetrics } from '@core/recovery/metricEntries';
import { METRIC_KIND_TYPES, type MetricKind } from '@core/recovery/metricKinds';
import type { MetricType } from '@core/recovery/metricOptions';
import { formatNumber } from '@core/units/formatNumber';
import { type ReactElement, useMemo, useState } from 'react';

import { type ChartRange, getRangeStart } from '@/components/charts/chartRange';
import { RangeSelector } from '@/components/charts/RangeSelector';
import { Badge } from '@/components/ui/feedback/Badge';
import { Card } from '@/components/ui/layout/Card';
import { Column, Row } from '@/components/ui/layout/Flex';
import { Text } from '@/components/ui/Text';
import { useMetricSummary } from '@/hooks/body/useMetrics';
import { useToday } from '@/hooks/useNow';
import { useProfile } from '@/hooks/useProfile';

import { StatRow } from '../StatRow';
import { MetricChart } from './MetricChart';
import { SummaryValue } from './SummaryValue';
import { useMetricSeries } from './useMetricSeries';

const VALUE_TITLES: Partial<Record<MetricKind, string>> = { weight: 'True weight', water: 'Today', cycle: 'Today' };
const PRESSURE_SUFFIXES: Partial<Record<MetricType, string>> = { bp_sys: 'sys', bp_dia: 'dia' };

function RangeStatistics({
  type,
  dailyValues,
  range,
}: {
  type: MetricType;
  dailyValues: readonly DailyValue[];
  range: ChartRange;
}): ReactElement {
  const profile = useProfile();
  const today = useToday();
  const suffix = PRESSURE_SUFFIXES[type];
  return (
    <StatRow
      values={listValues(filterByDate(dailyValues, getRangeStart(range, today, dailyValues[0]?.date), today))}
      formatValue={(value) => (suffix ? `${formatNumber(value)} ${suffix}` : formatMetricValue(type, value, profile))}
    />
  );
}

export function MetricOverviewCard({ kind, metrics }: { kind: MetricKind; metrics: readonly Metric[] }): ReactElement {
  const [range, setRange] = useState<ChartRange>('1M');
  const comparableMetrics = useMemo(() => listComparableMetrics(metrics, kind), [metrics, kind]);
  const summary = useMetricSummary(kind, comparableMetrics);
  const series = useMetricSeries(kind, comparableMetrics, range);
  return (
    <Card gap={12} testID="metric-overview">
      <Column>
        <Row justify="space-between">
          <Text variant="overline" color="textTertiary">
            {VALUE_TITLES[kind] ?? 'Latest'}
          </Text>
          <Badge label={summary.readingText} color="body" />
        </Row>
        <SummaryValue summary={summary} variant="numberLarge" />
        {summary.usualText && (
          <Text variant="caption" color="textTertiary">
            {summary.usualText}
          </Text>
        )}
      </Column>
      <MetricChart kind={kind} series={series} range={range} />
      <RangeSelector value={range} onChange={setRange} />
      {kind !== 'cycle' &&
        METRIC_KIND_TYPES[kind].map((type, index) => (
          <RangeStatistics key={type} type={type} dailyValues={series[index]?.points ?? []} range={range} />
        ))}
      {comparableMetrics.length < metrics.length && (
        <Text variant="caption" color="textTertiary">
          The chart leaves out readings that were measured another way.
        </Text>
      )}
    </Card>
  );
}
