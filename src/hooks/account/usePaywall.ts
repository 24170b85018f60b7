import { useCallback, useState } from 'react';

import type { SubscriptionOffer, SubscriptionStatus } from '@/lib/adapters/billing';
import { showToast } from '@/lib/toasts';

import { useAdapters } from '../useAdapters';
import { type AsyncAction, useAsyncAction } from '../useAsyncAction';
import { useForegroundEffect } from '../useForegroundEffect';

interface Paywall {
  /** Null until the store has answered. */
  offers: SubscriptionOffer[] | null;
  isStoreUnreachable: boolean;
  retry: () => Promise<void>;
  purchase: AsyncAction<[offerId: string]>;
  restore: AsyncAction<[]>;
}

export function usePaywall(onStatusChange: (status: SubscriptionStatus) => void): Paywall {
  const { billing } = useAdapters();
  const [offers, setOffers] = useState<SubscriptionOffer[] | null>(null);
  const [hasLoadFailed, setHasLoadFailed] = useState(false);
  const loadOffers = useCallback(() => billing.getOffers().then(setOffers, () => setHasLoadFailed(true)), [billing]);
  useForegroundEffect(loadOffers);

  const purchase = useAsyncAction(async (offerId: string) => {
    const outcome = await billing.purchase(offerId);
    if (outcome !== 'cancelled') onStatusChange(outcome);
  });
  const restore = useAsyncAction(async () => {
    const status = await billing.restore();
    onStatusChange(status);
    showToast({
      message: status === 'active' ? 'Your subscription is back.' : 'The store has no active subscription for you.',
    });
  });

  return {
    offers,
    purchase,
    restore,
    isStoreUnreachable: Boolean((hasLoadFailed && !offers) || purchase.error || restore.error),
    retry() {
      purchase.clearError();
      restore.clearError();
      setHasLoadFailed(false);
      return loadOffers();
    },
  };
}
