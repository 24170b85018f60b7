import { formatNumber } from '@core/units/formatNumber';
import type { ReactElement } from 'react';

import { getRangeStart } from '@/components/charts/chartRange';
import { LineChart } from '@/components/charts/LineChart';
import { SyncedScroll } from '@/components/shell/SyncedScroll';
import { Skeleton } from '@/components/ui/feedback/Skeleton';
import { Card, ListCard } from '@/components/ui/layout/Card';
import { Text } from '@/components/ui/Text';
import { useReadinessScores } from '@/hooks/body/useReadiness';
import { useToday } from '@/hooks/useNow';
import { useIsHistoryLoaded } from '@/hooks/useRecords';

import { HealthSourcesRow } from '../health/HealthSourcesRow';
import { MuscleRecoveryCard } from './MuscleRecoveryCard';
import { ReadinessCard } from './ReadinessCard';

function ReadinessHistoryCard(): ReactElement | null {
  const today = useToday();
  const from = getRangeStart('1M', today, undefined);
  const points = useReadinessScores(from, today);
  if (!useIsHistoryLoaded()) return <Skeleton height={240} />;
  if (points.length < 2) return null;
  return (
    <Card>
      <Text variant="overline" color="textTertiary" role="heading">
        Readiness · last 30 days
      </Text>
      <LineChart
        label="Readiness"
        series={[{ label: 'Readiness', points, color: 'body' }]}
        from={from}
        to={today}
        valueRange={{ min: 0, max: 100 }}
        formatValue={formatNumber}
        height={120}
      />
      <Text variant="caption" color="textTertiary">
        An ordinary day scores 50. HRV over your 14-day usual, a resting heart rate under it, and sleep past 8 hours add
        points.
      </Text>
    </Card>
  );
}

export function RecoverySegment(): ReactElement {
  return (
    <SyncedScroll>
      <ReadinessCard />
      <MuscleRecoveryCard />
      <ReadinessHistoryCard />
      <ListCard>
        <HealthSourcesRow />
      </ListCard>
    </SyncedScroll>
  );
}
