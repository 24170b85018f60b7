import { useCallback, useEffect } from 'react';

import type { SubscriptionStatus } from '@/lib/adapters/billing';

import { useAdapters } from '../useAdapters';
import { useDraft } from '../useDraft';
import { useForegroundEffect } from '../useForegroundEffect';
import { useMember } from '../useMember';
import { useRecords } from '../useRecords';

const STATUS_DRAFT_NAME = 'subscription-status';

/** Returns the last known status, or null until this phone's first check ends. */
export function useSubscriptionStatus(): [SubscriptionStatus | null, (status: SubscriptionStatus) => void] {
  const [knownStatus, setKnownStatus] = useDraft<SubscriptionStatus>(STATUS_DRAFT_NAME);
  const [wasActive, setWasActive] = useDraft<boolean>('subscription-was-active');
  const setStatus = useCallback(
    (status: SubscriptionStatus) => {
      setKnownStatus(status);
      if (status === 'active') setWasActive(true);
    },
    [setKnownStatus, setWasActive],
  );
  // The stores stop listing a subscription when it ends.
  return [knownStatus === 'none' && wasActive ? 'expired' : knownStatus, setStatus];
}

/** Asks the store at start, on foreground and after a purchase. An unreachable store leaves a known status unchanged. */
export function useSubscriptionCheck(): void {
  const { billing } = useAdapters();
  const { draftStore } = useMember();
  const [, setStatus] = useSubscriptionStatus();
  const checkStatus = useCallback(
    () =>
      billing.getStatus().then(setStatus, () => {
        if (!draftStore.state.getState()[STATUS_DRAFT_NAME]) setStatus('none');
      }),
    [billing, draftStore, setStatus],
  );
  useForegroundEffect(checkStatus);
  useEffect(() => billing.subscribeToActivation(checkStatus), [billing, checkStatus]);
}

/** True when the member has a profile and an active subscription, which the routes under `(subscribed)` require. */
export function useIsOnboarded(): boolean {
  const [status] = useSubscriptionStatus();
  return useRecords('profiles').length > 0 && status === 'active';
}
