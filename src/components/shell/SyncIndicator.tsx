import { formatCount } from '@core/units/formatNumber';
import { router } from 'expo-router';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/controls/IconButton';
import { useSyncStatus } from '@/hooks/useSyncStatus';

function openSyncStatus(): void {
  router.push('/sync');
}

/** Appears only while the phone is offline or sync needs the member. */
export function SyncIndicator(): ReactElement | null {
  const { failure, isSessionExpired, failedCount } = useSyncStatus();
  if (isSessionExpired || failedCount > 0) {
    const label = isSessionExpired ? 'Sign in again to sync' : `${formatCount(failedCount, 'change')} didn’t sync`;
    return <IconButton icon={CloudAlert} color="danger" label={label} onPress={openSyncStatus} />;
  }
  if (!failure) return null;
  return (
    <IconButton
      icon={CloudOff}
      variant="plain"
      color="textTertiary"
      label={failure === 'network' ? 'Offline' : 'Sync is delayed'}
      onPress={openSyncStatus}
    />
  );
}
