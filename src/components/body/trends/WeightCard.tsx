import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import type { ChartRange } from '@/components/charts/chartRange';
import { RangeSelector } from '@/components/charts/RangeSelector';
import { Touchable } from '@/components/ui/controls/Touchable';
import { Badge } from '@/components/ui/feedback/Badge';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { Skeleton } from '@/components/ui/feedback/Skeleton';
import { Icon } from '@/components/ui/Icon';
import { Card } from '@/components/ui/layout/Card';
import { Row } from '@/components/ui/layout/Flex';
import { Text } from '@/components/ui/Text';
import { useKindMetrics, useMetricSummary } from '@/hooks/body/useMetrics';
import { useIsHistoryLoaded } from '@/hooks/useRecords';

import { LOG_ACTION_LABELS, METRIC_KIND_HINTS, METRIC_KIND_ICONS } from '../metricAppearance';
import { MetricChart } from './MetricChart';
import { SummaryValue } from './SummaryValue';
import { useMetricSeries } from './useMetricSeries';

export interface RangeProps {
  range: ChartRange;
  onRangeChange: (range: ChartRange) => void;
}

export function WeightCard({ range, onRangeChange }: RangeProps): ReactElement {
  // The moving average depends on every earlier weight.
  const weights = useKindMetrics('weight');
  const summary = useMetricSummary('weight', weights);
  const series = useMetricSeries('weight', weights, range);
  if (!useIsHistoryLoaded()) return <Skeleton height={300} />;
  if (weights.length === 0) {
    return (
      <EmptyState
        icon={METRIC_KIND_ICONS.weight}
        color="body"
        title="See your true weight"
        message={METRIC_KIND_HINTS.weight}
        action={{ label: LOG_ACTION_LABELS.weight, onPress: () => router.push('/metrics/add?kind=weight') }}
      />
    );
  }
  return (
    <Card testID="metric-card-weight">
      <Touchable accessibilityHint="Opens your weight history" onPress={() => router.push('/metrics/weight')}>
        <Row gap={4}>
          <Text variant="overline" color="textTertiary" fill>
            True weight
          </Text>
          <Badge label={summary.readingText} color="body" />
          <Icon icon={ChevronRight} color="textTertiary" size={18} />
        </Row>
        <SummaryValue summary={summary} variant="numberLarge" />
      </Touchable>
      <MetricChart kind="weight" series={series} range={range} isCompact />
      <RangeSelector value={range} onChange={onRangeChange} />
    </Card>
  );
}
