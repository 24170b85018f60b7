import { HEALTH_DATA_KINDS, HEALTH_HISTORY_DAYS, type HealthDataKind } from '@core/health/healthSamples';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/controls/Button';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { Notice } from '@/components/ui/feedback/Notice';
import { Skeleton } from '@/components/ui/feedback/Skeleton';
import { IconTile } from '@/components/ui/Icon';
import { Card } from '@/components/ui/layout/Card';
import { Column, Row } from '@/components/ui/layout/Flex';
import { Text } from '@/components/ui/Text';
import { useHealthAvailability, useHealthConnection } from '@/hooks/body/useHealthConnection';
import { useAdapters } from '@/hooks/useAdapters';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useMember } from '@/hooks/useMember';
import { useToday } from '@/hooks/useNow';
import { connectHealthStore, type HealthConnection, refreshHealthData } from '@/lib/body/healthConnection';

import { describeConnection, HEALTH_KIND_LABELS } from './describeConnection';

function joinKindLabels(kinds: readonly HealthDataKind[]): string {
  return kinds.map((kind) => HEALTH_KIND_LABELS[kind]).join(', ');
}

function FailureNotice({ message }: { message: string }): ReactElement {
  return <Notice role="alert" icon={CircleAlert} color="danger" message={message} />;
}

function OpenSettingsButton({ label, variant }: { label: string; variant?: 'secondary' }): ReactElement {
  const { healthStore } = useAdapters();
  const openSettings = useAsyncAction(healthStore.openSettings);
  return (
    <>
      <Button label={label} variant={variant} onPress={openSettings.run} />
      {openSettings.error ? (
        <FailureNotice message={`Couldn’t open ${healthStore.displayName}. Look for it in your phone’s settings.`} />
      ) : null}
    </>
  );
}

function ConnectedCard({ connection }: { connection: HealthConnection }): ReactElement {
  const member = useMember();
  const { healthStore } = useAdapters();
  const refresh = useAsyncAction(() => refreshHealthData(member, healthStore));
  const { readableKinds, failedKinds, activity, checkedAt } = connection;
  // HealthKit reports a refusal as an empty store.
  const isStoreEmpty = checkedAt !== null && readableKinds.length > 0 && failedKinds.length + activity.length === 0;
  const refusedKinds = HEALTH_DATA_KINDS.filter((kind) => !readableKinds.includes(kind));
  const failedSubject = failedKinds.length === readableKinds.length ? 'your data' : joinKindLabels(failedKinds);
  return (
    <Card>
      <Row gap={10}>
        <IconTile icon={HeartPulse} color="body" />
        <Column fill gap={1}>
          <Text variant="titleSmall">{healthStore.displayName}</Text>
          <Text variant="caption" color="textTertiary">
            {describeConnection(connection, useToday())}
          </Text>
        </Column>
      </Row>
      {failedKinds.length > 0 && (
        <FailureNotice message={`Couldn’t bring in ${failedSubject}. Nothing was lost. Check again in a moment.`} />
      )}
      {refusedKinds.length > 0 && (
        <Notice
          icon={Lock}
          color="warning"
          message={
            readableKinds.length === 0
              ? 'Quotient isn’t allowed to read anything yet. Allow it under Manage access, or keep logging by hand.'
              : `Not shared with Quotient: ${joinKindLabels(refusedKinds)}.`
          }
        />
      )}
      {isStoreEmpty && (
        <Notice
          icon={Lock}
          color="body"
          message="Nothing has arrived yet. If you expected data, look at what Quotient may read under Manage access."
        />
      )}
      <Button label="Check now" isLoading={refresh.isPending || checkedAt === null} onPress={refresh.run} />
      <OpenSettingsButton label="Manage access" variant="secondary" />
    </Card>
  );
}

export function ConnectionCard(): ReactElement {
  const member = useMember();
  const { healthStore } = useAdapters();
  const availability = useHealthAvailability();
  const { connection } = useHealthConnection();
  const connect = useAsyncAction(() => connectHealthStore(member, healthStore));
  const name = healthStore.displayName;

  if (availability === null) return <Skeleton height={180} />;
  if (availability === 'unavailable')
    return (
      <EmptyState
        icon={HeartPulse}
        title={`${name} isn’t on this phone`}
        message="You can still log every reading by hand on the Body tab."
      />
    );
  if (availability === 'needs_install') {
    return (
      <EmptyState
        icon={HeartPulse}
        color="body"
        title={`Get ${name} first`}
        message="Install or update it, then come back here to connect."
      >
        <OpenSettingsButton label={`Get ${name}`} />
      </EmptyState>
    );
  }
  if (connection) return <ConnectedCard connection={connection} />;
  return (
    <EmptyState
      icon={HeartPulse}
      color="body"
      title={`Connect ${name}`}
      message={`Bring in up to ${HEALTH_HISTORY_DAYS} days of sleep, heart data, weight, water, blood pressure, glucose, periods and workouts. Quotient only reads, and saves what it reads to your account.`}
    >
      {connect.error ? <FailureNotice message={`Couldn’t connect to ${name}. Try again.`} /> : null}
      <Button label="Connect" isLoading={connect.isPending} onPress={connect.run} />
    </EmptyState>
  );
}
