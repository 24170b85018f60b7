import { useCallback, useEffect, useState } from 'react';

import type { SubscriptionStatus } from '@/lib/adapters/billing';

import { useAdapters } from '../useAdapters';
import { useDraft } from '../useDraft';
import { useForegroundEffect } from '../useForegroundEffect';

/** Returns the last known status, which an unreachable store leaves unchanged, or null until the first check ends. */
export function useSubscriptionStatus(): [SubscriptionStatus | null, (status: SubscriptionStatus) => void] {
  const { billing } = useAdapters();
  const [knownStatus, setKnownStatus] = useDraft<SubscriptionStatus>('subscription-status');
  const [wasActive, setWasActive] = useDraft<boolean>('subscription-was-active');
  const [hasCheckFailed, setHasCheckFailed] = useState(false);

  const setStatus = useCallback(
    (status: SubscriptionStatus) => {
      setKnownStatus(status);
      if (status === 'active') setWasActive(true);
    },
    [setKnownStatus, setWasActive],
  );
  const checkStatus = useCallback(
    () => billing.getStatus().then(setStatus, () => setHasCheckFailed(true)),
    [billing, setStatus],
  );
  useForegroundEffect(checkStatus);
  useEffect(() => billing.subscribeToActivation(checkStatus), [billing, checkStatus]);

  // The stores stop listing a subscription when it ends.
  if (knownStatus === 'none' && wasActive) return ['expired', setStatus];
  return [knownStatus ?? (hasCheckFailed ? 'none' : null), setStatus];
}
