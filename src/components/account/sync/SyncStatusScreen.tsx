import { formatRelativeDate, formatTime } from '@core/dates/formatDate';
import { getLocalDate } from '@core/dates/localDate';
import { router } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/controls/Button';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { Text } from '@/components/ui/Text';
import { useMember } from '@/hooks/useMember';
import { useToday } from '@/hooks/useNow';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { getRecordKey } from '@/storage/recordIndex';

import { SettingsPage } from '../settings/SettingsPage';
import { describeSyncStatus } from './describeSyncStatus';
import { FailedWriteCard } from './FailedWriteCard';

/** Further failed writes appear as these are resolved. */
const MAX_LISTED_WRITES = 20;

export function SyncStatusScreen(): ReactElement {
  const { syncEngine, recordStore } = useMember();
  const today = useToday();
  const status = useSyncStatus();
  const { isSyncing, lastSyncedAt } = useStore(syncEngine.state);
  const failedWrites = useStore(recordStore.state, (state) => state.queuedWrites).filter((write) => write.error);
  return (
    <SettingsPage title="Sync">
      <EmptyState icon={RefreshCw} {...describeSyncStatus(status)}>
        {status.isSessionExpired ? (
          <Button label="Sign in again" onPress={() => router.push('/renew-session')} />
        ) : (
          <Button label="Sync now" variant="secondary" isLoading={isSyncing} onPress={syncEngine.syncNow} />
        )}
        {lastSyncedAt && (
          <Text variant="caption" color="textTertiary" align="center">
            Last synced: {formatRelativeDate(getLocalDate(new Date(lastSyncedAt)), today)}, {formatTime(lastSyncedAt)}
          </Text>
        )}
      </EmptyState>
      {failedWrites.length > 1 && (
        <Button
          label="Retry all"
          variant="secondary"
          onPress={() => Promise.all(failedWrites.map(recordStore.retryWrite))}
        />
      )}
      {failedWrites.slice(0, MAX_LISTED_WRITES).map((write) => (
        <FailedWriteCard key={getRecordKey(write.entity, write.record.id)} write={write} />
      ))}
    </SettingsPage>
  );
}
