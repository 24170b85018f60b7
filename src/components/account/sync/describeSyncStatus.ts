import { formatCount } from '@core/units/formatNumber';

import type { SyncStatus } from '@/hooks/useSyncStatus';
import type { ColorName } from '@/theme/tokens';

interface SyncSummary {
  title: string;
  message: string;
  color: ColorName;
}

export function describeSyncStatus({ failure, isSessionExpired, pendingCount, failedCount }: SyncStatus): SyncSummary {
  const waitingText =
    pendingCount > 0
      ? `Saved on this phone and waiting: ${formatCount(pendingCount, 'change')}.`
      : 'Anything you log is saved on this phone.';
  if (isSessionExpired) return { title: 'Sign in again to sync', message: waitingText, color: 'danger' };
  if (failedCount > 0)
    return {
      title: `${formatCount(failedCount, 'change')} didn’t sync`,
      message: 'Each stays on this phone until you fix or discard it.',
      color: 'danger',
    };
  if (failure === 'storage')
    return {
      title: 'Your phone is full',
      message: `Free up some space so that sync can finish. ${waitingText}`,
      color: 'danger',
    };
  if (failure)
    return {
      title: failure === 'network' ? 'You’re offline' : 'Sync is delayed',
      message: `${waitingText} Sync continues by itself.`,
      color: 'warning',
    };
  if (pendingCount > 0) return { title: 'Syncing', message: waitingText, color: 'body' };
  return {
    title: 'Everything is synced',
    message: 'Your logs are on this phone and in your account.',
    color: 'success',
  };
}
