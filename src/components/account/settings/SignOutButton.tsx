import { formatCount } from '@core/units/formatNumber';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/controls/Button';
import { ConfirmSheet } from '@/components/ui/overlays/ConfirmSheet';
import { useAccountManager } from '@/hooks/useAccountManager';
import { useSyncStatus } from '@/hooks/useSyncStatus';

export function SignOutButton(): ReactElement {
  const accountManager = useAccountManager();
  const [isConfirming, setIsConfirming] = useState(false);
  const { pendingCount, failedCount } = useSyncStatus();
  const unsyncedCount = pendingCount + failedCount;
  const confirmation =
    unsyncedCount > 0
      ? {
          title: `${formatCount(unsyncedCount, 'change')} not synced`,
          message:
            'Signing out clears this phone, so anything that hasn’t synced is lost. Connect and sync first to keep it.',
          confirmLabel: 'Sign out anyway',
          isDestructive: true,
        }
      : {
          title: 'Sign out?',
          message: 'Everything is synced. Your data is cleared from this phone and returns when you sign in.',
          confirmLabel: 'Sign out',
        };
  return (
    <>
      <Button label="Sign out" variant="secondary" onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        {...confirmation}
        visible={isConfirming}
        onConfirm={accountManager.signOut}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
