import type { Metric } from '@core/records/schemas/metric';
import { limitToLatestDays } from '@core/recovery/dailyValues';
import { listMetricEntries } from '@core/recovery/metricEntries';
import { METRIC_KIND_LABELS, type MetricKind } from '@core/recovery/metricKinds';
import { getSafetyNotice } from '@core/recovery/safetyNotice';
import { router } from 'expo-router';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { type ReactElement, useMemo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/controls/Button';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { Notice } from '@/components/ui/feedback/Notice';
import { Skeleton } from '@/components/ui/feedback/Skeleton';
import { ListCard } from '@/components/ui/layout/Card';
import { Column } from '@/components/ui/layout/Flex';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenHeader } from '@/components/ui/layout/ScreenHeader';
import { ScreenScroll } from '@/components/ui/layout/ScreenScroll';
import { Section } from '@/components/ui/layout/Section';
import { useKindMetrics } from '@/hooks/body/useMetrics';
import { useToday } from '@/hooks/useNow';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useIsHistoryLoaded } from '@/hooks/useRecords';
import { GUTTER } from '@/theme/tokens';

import { HealthSourcesRow } from '../health/HealthSourcesRow';
import { LOG_ACTION_LABELS, METRIC_KIND_HINTS, METRIC_KIND_ICONS } from '../metricAppearance';
import { MetricHistoryRow } from './MetricHistoryRow';
import { MetricOverviewCard } from './MetricOverviewCard';

const PAGE_DAY_COUNT = 90;

function MetricHistory({ kind, metrics }: { kind: MetricKind; metrics: readonly Metric[] }): ReactElement {
  const today = useToday();
  const refreshProps = usePullToRefresh();
  const [dayCount, setDayCount] = useState(PAGE_DAY_COUNT);
  const entries = useMemo(
    () => listMetricEntries(limitToLatestDays(metrics, dayCount), kind),
    [metrics, dayCount, kind],
  );
  const safetyNotice = getSafetyNotice(entries[0]?.filter((record) => record.localDate === today) ?? []);
  return (
    <FlatList
      {...refreshProps}
      data={entries}
      keyExtractor={([{ id }]) => id}
      renderItem={({ item, index }) => (
        <MetricHistoryRow entry={item} today={today} isFirst={index === 0} isLast={index === entries.length - 1} />
      )}
      onEndReached={() => setDayCount(dayCount + PAGE_DAY_COUNT)}
      windowSize={5}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <Column gap={10} style={styles.header}>
          {safetyNotice && <Notice icon={Stethoscope} color="warning" message={safetyNotice} />}
          <MetricOverviewCard kind={kind} metrics={metrics} />
          <Section title="History" />
        </Column>
      }
    />
  );
}

export function MetricDetailScreen({ kind }: { kind: MetricKind }): ReactElement {
  const metrics = useKindMetrics(kind);
  const isHistoryLoaded = useIsHistoryLoaded();
  return (
    <Screen
      header={<ScreenHeader title={METRIC_KIND_LABELS[kind]} />}
      footer={<Button label={LOG_ACTION_LABELS[kind]} onPress={() => router.push(`/metrics/add?kind=${kind}`)} />}
    >
      {!isHistoryLoaded && (
        <ScreenScroll>
          <Skeleton height={400} />
        </ScreenScroll>
      )}
      {isHistoryLoaded && metrics.length > 0 && <MetricHistory kind={kind} metrics={metrics} />}
      {isHistoryLoaded && metrics.length === 0 && (
        <ScreenScroll>
          <EmptyState
            icon={METRIC_KIND_ICONS[kind]}
            color="body"
            title="Nothing logged yet"
            message={METRIC_KIND_HINTS[kind]}
          />
          {kind !== 'mood' && (
            <ListCard>
              <HealthSourcesRow />
            </ListCard>
          )}
        </ScreenScroll>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingBottom: GUTTER },
  header: { paddingBottom: 8 },
});
