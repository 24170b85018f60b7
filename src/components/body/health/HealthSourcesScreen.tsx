import { sortItems } from '@core/collections/lists';
import { addDays } from '@core/dates/localDate';
import { HEALTH_DATA_KINDS, HEALTH_HISTORY_DAYS, HEALTH_SOURCES, type HealthSource } from '@core/health/healthSamples';
import { listRecordActivity, mergeSourceActivity, type SourceActivity } from '@core/health/sourceActivity';
import { type ReactElement, useMemo, useState } from 'react';

import { Button } from '@/components/ui/controls/Button';
import { Badge } from '@/components/ui/feedback/Badge';
import { Icon } from '@/components/ui/Icon';
import { Card } from '@/components/ui/layout/Card';
import { Row } from '@/components/ui/layout/Flex';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenHeader } from '@/components/ui/layout/ScreenHeader';
import { ScreenScroll } from '@/components/ui/layout/ScreenScroll';
import { Section } from '@/components/ui/layout/Section';
import { ConfirmSheet } from '@/components/ui/overlays/ConfirmSheet';
import { Text } from '@/components/ui/Text';
import { useHealthConnection } from '@/hooks/body/useHealthConnection';
import { useAdapters } from '@/hooks/useAdapters';
import { useToday } from '@/hooks/useNow';
import { useRecordsBetween } from '@/hooks/useRecords';

import { getSourceLabel } from '../metricAppearance';
import { ConnectionCard } from './ConnectionCard';
import { formatRelativeInstant, HEALTH_KIND_ICONS, HEALTH_KIND_LABELS } from './describeConnection';

function SourceCard({ source, activity }: { source: HealthSource; activity: readonly SourceActivity[] }): ReactElement {
  const today = useToday();
  const { displayName } = useAdapters().healthStore;
  const name = getSourceLabel(source, displayName);
  return (
    <Card gap={8} testID={`health-source-${source}`}>
      <Row>
        <Text variant="titleSmall" role="heading" fill>
          {source === 'health' ? 'Phone, watch and apps' : name}
        </Text>
        {activity.length === 0 && <Badge label="Nothing yet" />}
      </Row>
      {activity.length === 0 && (
        <Text variant="caption" color="textTertiary">
          {source === 'health'
            ? `Anything else that writes to ${displayName}.`
            : `Arrives when ${name} shares its data with ${displayName}.`}
        </Text>
      )}
      {sortItems(activity, ({ kind }) => HEALTH_DATA_KINDS.indexOf(kind)).map(({ kind, timeMs }) => (
        <Row key={kind} accessible>
          <Icon icon={HEALTH_KIND_ICONS[kind]} color="body" size={16} />
          <Text variant="label" fill>
            {HEALTH_KIND_LABELS[kind]}
          </Text>
          <Text variant="caption" color="textTertiary">
            {formatRelativeInstant(new Date(timeMs), today)}
          </Text>
        </Row>
      ))}
    </Card>
  );
}

export function HealthSourcesScreen(): ReactElement {
  const today = useToday();
  const { displayName } = useAdapters().healthStore;
  const { connection, disconnectStore } = useHealthConnection();
  const [isConfirming, setIsConfirming] = useState(false);
  const from = addDays(today, -HEALTH_HISTORY_DAYS);
  const metrics = useRecordsBetween('metrics', from, today);
  const sessions = useRecordsBetween('workout-sessions', from, today);
  const activity = useMemo(
    () => mergeSourceActivity([...listRecordActivity(metrics, sessions), ...(connection?.activity ?? [])]),
    [metrics, sessions, connection],
  );

  function confirmDisconnect(): void {
    setIsConfirming(false);
    disconnectStore();
  }

  return (
    <Screen header={<ScreenHeader title="Health sources" />}>
      <ScreenScroll>
        <ConnectionCard />
        <Section title="Latest from each source">
          {HEALTH_SOURCES.map((source) => (
            <SourceCard key={source} source={source} activity={activity.filter((entry) => entry.source === source)} />
          ))}
        </Section>
        {connection && <Button label="Disconnect" variant="danger" onPress={() => setIsConfirming(true)} />}
      </ScreenScroll>
      <ConfirmSheet
        visible={isConfirming}
        title={`Disconnect ${displayName}?`}
        message="Quotient stops reading new data on this phone. Everything already brought in stays in your history."
        confirmLabel="Disconnect"
        cancelLabel="Stay connected"
        isDestructive
        onConfirm={confirmDisconnect}
        onCancel={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
