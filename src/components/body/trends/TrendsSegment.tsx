import { splitIntoChunks } from '@core/collections/lists';
import { addDays } from '@core/dates/localDate';
import { METRIC_KIND_LABELS, METRIC_KINDS } from '@core/recovery/metricKinds';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactElement, useState } from 'react';

import { SyncedScroll } from '@/components/shell/SyncedScroll';
import { SwitchRow } from '@/components/ui/controls/SwitchRow';
import { ListCard } from '@/components/ui/layout/Card';
import { Row } from '@/components/ui/layout/Flex';
import { ListRow } from '@/components/ui/layout/ListRow';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { useHealthConnection } from '@/hooks/body/useHealthConnection';
import { useVisibleMetricKinds } from '@/hooks/body/useVisibleMetricKinds';
import { useToday } from '@/hooks/useNow';
import { useRecordsBetween } from '@/hooks/useRecords';

import { HealthSourcesRow } from '../health/HealthSourcesRow';
import { MetricCard } from './MetricCard';
import { type RangeProps, WeightCard } from './WeightCard';

/** Long enough for the usual of a metric that is logged only now and then. */
const CARD_HISTORY_DAYS = 365;

export function TrendsSegment(rangeProps: RangeProps): ReactElement {
  const today = useToday();
  const metrics = useRecordsBetween('metrics', addDays(today, -CARD_HISTORY_DAYS), today);
  const { visibleKinds, toggleKind } = useVisibleMetricKinds(metrics);
  const [isChoosingCards, setIsChoosingCards] = useState(false);
  const gridKinds = visibleKinds.filter((kind) => kind !== 'weight');
  const suggestsHealthStore =
    useHealthConnection().connection === null && metrics.every(({ type }) => type === 'weight');

  return (
    <SyncedScroll>
      {suggestsHealthStore && (
        <ListCard>
          <HealthSourcesRow />
        </ListCard>
      )}
      {visibleKinds.includes('weight') && <WeightCard {...rangeProps} />}
      {splitIntoChunks(gridKinds, 2).map((rowKinds) => (
        <Row key={rowKinds.join()} gap={10} align="stretch">
          {rowKinds.map((kind) => (
            <MetricCard key={kind} kind={kind} metrics={metrics} />
          ))}
        </Row>
      ))}
      <ListCard>
        {!suggestsHealthStore && <HealthSourcesRow />}
        <ListRow
          icon={SlidersHorizontal}
          title="Choose cards"
          subtitle={`${visibleKinds.length} of ${METRIC_KINDS.length} shown`}
          onPress={() => setIsChoosingCards(true)}
        />
      </ListCard>
      <Sheet visible={isChoosingCards} title="Choose cards" onClose={() => setIsChoosingCards(false)}>
        <ListCard>
          {METRIC_KINDS.map((kind) => (
            <SwitchRow
              key={kind}
              title={METRIC_KIND_LABELS[kind]}
              value={visibleKinds.includes(kind)}
              onChange={() => toggleKind(kind)}
            />
          ))}
        </ListCard>
      </Sheet>
    </SyncedScroll>
  );
}
